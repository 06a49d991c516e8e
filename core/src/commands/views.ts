import {
  type MeteredStay,
  newSchedule,
  openStay,
  priorityForSchedules,
  scheduleAt,
} from '../charging/index.ts';
import type {
  ChargePlan,
  Charger,
  ChargeSession,
  GatewayMessage,
  PlanTimeline,
  ScheduleDraft,
  SchedulePreview,
  SitePlan,
} from '../contract/index.ts';
import type { Decision } from '../control/index.ts';
import { forecast, type ForecastInput } from '../forecast/index.ts';
import {
  type Plan,
  plan,
  planTimeline,
  type SiteSetup,
} from '../planning/index.ts';
import { DAY, type Instant, QUARTER_HOUR, toIso } from '../time/index.ts';
import { holdsInForce, type Ledger, situationOf } from './ledger.ts';
import { type Brief, carPowerW } from './steer.ts';

const PREVIEW_ID = '00000000-0000-0000-0000-000000000000';
/** Long enough that a tariff without cheap time at weekends still shows its own. */
const CHEAP_TIME_MEMORY_MS = 3 * DAY;

export interface PlanSources {
  setup: SiteSetup;
  ledger: Ledger;
  /** The newest, however old. */
  report: GatewayMessage | null;
  conditions: ForecastInput;
}

/** What users see of a plan, and control does not need. */
export interface PlanDisplay extends Pick<Plan, 'blocks'> {
  madeAt: Instant;
  timeline: PlanTimeline;
  hasCheapTime: boolean;
}

export interface MadePlan {
  brief: Brief;
  display: PlanDisplay;
}

export function makePlan(sources: PlanSources): MadePlan {
  const { setup, ledger, report, conditions } = sources;
  const { now, prices } = conditions;
  const ahead = forecast(conditions);
  const { agenda, outlook, blocks } = plan({
    ...situationOf(ledger, setup, now),
    forecast: ahead,
    report,
    observed: ledger.decider,
  });
  const recent = (now - CHEAP_TIME_MEMORY_MS - prices.start) / QUARTER_HOUR;
  return {
    brief: { setup, agenda, outlook },
    display: {
      madeAt: now,
      blocks,
      timeline: planTimeline(ahead, blocks),
      hasCheapTime: prices.isCheap.includes(true, Math.max(0, recent)),
    },
  };
}

export function sitePlanOf({ brief, display }: MadePlan): SitePlan {
  return {
    madeAt: toIso(display.madeAt),
    optimisationMode: brief.setup.optimisationMode,
    blocks: display.blocks,
    outlook: brief.outlook,
  };
}

function chargePlanOf({ brief, display }: MadePlan): ChargePlan {
  return {
    outlook: brief.outlook,
    blocks: display.blocks.filter(({ target }) => target === 'charger'),
    timeline: display.timeline,
  };
}

/** The plan that a schedule would give if it were the only one. */
export function previewSchedule(
  draft: ScheduleDraft,
  sources: PlanSources,
): SchedulePreview {
  const {
    setup,
    conditions: { now },
  } = sources;
  const schedule = newSchedule(
    { ...draft, enabled: true },
    now,
    setup.timezone,
  );
  const charger = {
    ...setup.charger,
    priority: priorityForSchedules(setup.charger.priority),
    schedules: [{ ...schedule, id: PREVIEW_ID }],
  };
  return {
    ...chargePlanOf(makePlan({ ...sources, setup: { ...setup, charger } })),
    nextDueAt: scheduleAt(schedule, now, setup.timezone).nextDueAt,
  };
}

/** The stay of the car that is plugged in, if there is one. */
export function runningStays(
  ledger: Ledger,
  brief: Brief | null,
): MeteredStay[] {
  const stay = openStay(ledger.meter);
  return stay ? [{ ...stay, fullPowerW: carPowerW(ledger, brief) }] : [];
}

export function chargerOf(site: {
  plan: MadePlan;
  ledger: Ledger;
  report: GatewayMessage | null;
  decision: Decision | null;
  session: ChargeSession | null;
}): Charger {
  const { ledger, report, decision, session } = site;
  const { setup } = site.plan.brief;
  const { schedules, marginMs, ...settings } = setup.charger;
  const verdict = decision?.charger;
  return {
    ...settings,
    siteId: setup.id,
    state: report?.charger?.state ?? null,
    reason: verdict?.reason ?? null,
    powerW: report?.charger?.powerW ?? 0,
    sessionWh: session?.energyWh ?? 0,
    hold: holdsInForce(ledger).charger,
    shouldCharge:
      session !== null && verdict?.instruction?.payload.action === 'start',
    isLimited: verdict?.isLimited ?? false,
    optimisationMode: setup.optimisationMode,
    hasCheapTime: site.plan.display.hasCheapTime,
    session,
    plan: chargePlanOf(site.plan),
  };
}
