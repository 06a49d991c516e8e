import {
  type ChargerNotice,
  chargerNotices,
  openStay,
} from '../charging/index.ts';
import type { Instant } from '../time/index.ts';
import type { ControlState } from './control-state.ts';
import type { StepResult } from './step.ts';
import type { ControlPlan } from './stored-plan.ts';

/** The notices that did not apply at the last look. */
export function takeNotices(
  { controlState, decision }: StepResult,
  { setup, outlook }: ControlPlan,
  now: Instant,
): { controlState: ControlState; notices: ChargerNotice[] } {
  if (!decision.charger) return { controlState, notices: [] };
  const applying = chargerNotices({
    now,
    reason: decision.charger.reason,
    stay: openStay(controlState.meter),
    outlook: setup.optimisationMode === 'auto' ? outlook : null,
    noticed: controlState.noticed,
  });
  const noticed = Object.fromEntries(
    applying.map(({ kind, key }) => [kind, key]),
  );
  return {
    controlState: { ...controlState, noticed },
    notices: applying.filter(
      ({ kind, key }) => controlState.noticed[kind] !== key,
    ),
  };
}
