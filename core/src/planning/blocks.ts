import type { PlanBlock } from '../contract/index.ts';
import { type Interval, toIso } from '../time/index.ts';

const ID_TIME_DIGITS = 12;

/** A block as its planner knows it. */
export interface BlockDraft
  extends
    Interval,
    Pick<PlanBlock, 'action' | 'reason' | 'energyWh'>,
    Partial<Pick<PlanBlock, 'ruleId' | 'endSoc'>> {
  overrideId?: string;
}

/** Made of the target's id and the start, so that it outlives replanning. */
function blockId(targetId: string, { start }: Interval): string {
  const time = start.toString(16).padStart(ID_TIME_DIGITS, '0');
  return targetId.slice(0, -ID_TIME_DIGITS) + time;
}

export function toBlocks(
  drafts: BlockDraft[],
  owner: Pick<PlanBlock, 'siteId' | 'target' | 'targetId'>,
): PlanBlock[] {
  return drafts.map(draft => ({
    id: draft.overrideId ?? blockId(owner.targetId, draft),
    ...owner,
    start: toIso(draft.start),
    end: toIso(draft.end),
    action: draft.action,
    energyWh: draft.energyWh,
    overridden: draft.overrideId !== undefined,
    reason: draft.reason,
    ruleId: draft.ruleId ?? null,
    endSoc: draft.endSoc ?? null,
  }));
}
