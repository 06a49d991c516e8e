import { type MeteredStay, openStay } from '../charging/index.ts';
import type { Charger, ChargeSession } from '../contract/index.ts';
import type { Decision } from '../control/index.ts';
import type { Holds } from '../planning/index.ts';
import type { Instant } from '../time/index.ts';
import { holdsInForce, type Ledger } from './ledger.ts';
import { chargePlanOf, type MadePlan, type PlanSources } from './made-plan.ts';
import { type Brief, carPowerW, decisionAt } from './steer.ts';

/** The stay of the car that is plugged in, if there is one. */
export function runningStays(
  ledger: Ledger,
  brief: Brief | null,
): MeteredStay[] {
  const stay = openStay(ledger.meter);
  return stay ? [{ ...stay, fullPowerW: carPowerW(ledger, brief) }] : [];
}

/** What each target should be doing, and why. */
export interface ControlStatus extends Pick<PlanSources, 'ledger' | 'report'> {
  plan: MadePlan;
  holds: Holds;
  decision: Decision | null;
}

export function statusAt(
  now: Instant,
  made: MadePlan,
  { ledger, report }: Pick<PlanSources, 'ledger' | 'report'>,
): ControlStatus {
  const decision =
    report && decisionAt({ now, ledger, brief: made.brief, report });
  return { plan: made, ledger, report, holds: holdsInForce(ledger), decision };
}

export function chargerOf(
  status: ControlStatus,
  session: ChargeSession | null,
): Charger {
  const { holds, report, decision } = status;
  const { setup } = status.plan.brief;
  const { schedules, marginMs, ...settings } = setup.charger;
  const verdict = decision?.charger;
  return {
    ...settings,
    siteId: setup.id,
    state: report?.charger?.state ?? null,
    reason: verdict?.reason ?? null,
    powerW: report?.charger?.powerW ?? 0,
    sessionWh: session?.energyWh ?? 0,
    hold: holds.charger,
    shouldCharge:
      session !== null && verdict?.instruction?.payload.action === 'start',
    isLimited: verdict?.isLimited ?? false,
    optimisationMode: setup.optimisationMode,
    hasCheapTime: status.plan.display.hasCheapTime,
    session,
    plan: chargePlanOf(status.plan),
  };
}
