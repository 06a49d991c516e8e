import {
  newSchedule,
  priorityForSchedules,
  scheduleAt,
} from '../charging/index.ts';
import type {
  ChargePlan,
  GatewayMessage,
  PlanTimeline,
  ScheduleDraft,
  SchedulePreview,
  SitePlan,
} from '../contract/index.ts';
import { forecast, type ForecastInput } from '../forecast/index.ts';
import {
  type Plan,
  plan,
  planTimeline,
  type SiteSetup,
  surplusLoadsOf,
} from '../planning/index.ts';
import { DAY, type Instant, QUARTER_HOUR, toIso } from '../time/index.ts';
import { type Ledger, situationOf } from './ledger.ts';
import type { Brief } from './steer.ts';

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
interface PlanDisplay extends Pick<Plan, 'blocks'> {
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
  const ahead = forecast({
    ...conditions,
    surplusLoads: surplusLoadsOf(setup.devices),
  });
  const { agenda, outlook, blocks, chargerWh } = plan({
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
      timeline: planTimeline(ahead, { chargerWh }),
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

export function chargePlanOf({ brief, display }: MadePlan): ChargePlan {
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
