import {
  ACTIONS_BY_KIND,
  deviceErrors,
  type OverrideDraft,
  planErrors,
  ruleErrors,
} from '../contract/index.ts';
import { HORIZON_MS } from '../forecast/index.ts';
import { overlapOf } from '../time/index.ts';
import type { Override, SiteSetup, Situation } from './types.ts';

type OverrideOf<Target> = Extract<Override, { target: Target }>;

export function overridesOf<Target extends Override['target']>(
  { overrides }: Pick<SiteSetup, 'overrides'>,
  target: Target,
  deviceId?: string,
): OverrideOf<Target>[] {
  return overrides.filter(
    (override): override is OverrideOf<Target> =>
      override.target === target && deviceIdOf(override) === deviceId,
  );
}

function deviceIdOf(override: Override): string | undefined {
  return override.target === 'device' ? override.targetId : undefined;
}

/** Checks a user's override. What lies in the past or past the plan is cut off. */
export function newOverride(
  draft: OverrideDraft,
  id: string,
  { now, setup }: Pick<Situation, 'now' | 'setup'>,
): Override {
  const start = Math.max(Date.parse(draft.start), now);
  const end = Math.min(Date.parse(draft.end), now + HORIZON_MS);
  if (start >= end) throw planErrors.outsidePlan();
  if (draft.target === 'device') {
    const device = setup.devices.find(each => each.id === draft.targetId);
    if (!device || device.isRemoved) throw deviceErrors.notFound();
    if (!ACTIONS_BY_KIND[device.kind].includes(draft.action)) {
      throw ruleErrors.wrongAction();
    }
  }
  return { ...draft, id, start, end };
}

/** The earlier overrides of the same target that a new one takes the place of. */
export function replacedBy(
  override: Override,
  overrides: Override[],
): Override[] {
  return overridesOf(
    { overrides },
    override.target,
    deviceIdOf(override),
  ).filter(earlier => overlapOf(earlier, override) > 0);
}
