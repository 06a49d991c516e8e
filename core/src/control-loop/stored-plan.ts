import { NEW_CHARGER } from '../charging/index.ts';
import {
  DEFAULT_BATTERY_SETTINGS,
  type GatewayMessage,
  type PlanTimeline,
} from '../contract/index.ts';
import { forecast, type ForecastInput } from '../forecast/index.ts';
import {
  type DispatchSchedule,
  type Plan,
  plan,
  planTimeline,
  type SiteSetup,
  surplusLoadsOf,
} from '../planning/index.ts';
import { DAY, type Instant, QUARTER_HOUR } from '../time/index.ts';
import { type ControlState, situationOf } from './control-state.ts';

/** Long enough that a tariff without cheap time at weekends still shows its own. */
const CHEAP_TIME_MEMORY_MS = 3 * DAY;

/** All that a plan is made from. */
export interface PlanSources {
  setup: SiteSetup;
  controlState: ControlState;
  /** The newest, however old. */
  report: GatewayMessage | null;
  conditions: ForecastInput;
}

/** The small part of a plan that is read for every message, with its settings. */
export interface ControlPlan extends Pick<Plan, 'outlook'> {
  setup: SiteSetup;
  dispatch: DispatchSchedule | null;
}

/** What users see of a plan, and control does not need. */
interface PlanDisplay extends Pick<Plan, 'blocks'> {
  madeAt: Instant;
  timeline: PlanTimeline;
  hasCheapTime: boolean;
}

export interface StoredPlan {
  controlPlan: ControlPlan;
  display: PlanDisplay;
}

export function makePlan(sources: PlanSources): StoredPlan {
  const { setup, controlState, report, conditions } = sources;
  const { now, prices } = conditions;
  const ahead = forecast({
    ...conditions,
    surplusLoads: surplusLoadsOf(setup.devices),
  });
  const { dispatch, outlook, blocks, chargerWh } = plan({
    ...situationOf(controlState, setup, now),
    forecast: ahead,
    report,
    observed: controlState.decisionState,
  });
  const recent = (now - CHEAP_TIME_MEMORY_MS - prices.start) / QUARTER_HOUR;
  return {
    controlPlan: { setup, dispatch, outlook },
    display: {
      madeAt: now,
      blocks,
      timeline: planTimeline(ahead, { chargerWh }),
      hasCheapTime: prices.isCheap.includes(true, Math.max(0, recent)),
    },
  };
}

/**
 * What control follows until a site's first plan. Every edit makes a plan, so the
 * site still has the defaults, none of which goes by its clock.
 */
export function defaultControlPlan(siteId: string): ControlPlan {
  return {
    setup: {
      id: siteId,
      timezone: 'UTC',
      optimisationMode: 'auto',
      charger: { ...NEW_CHARGER, id: siteId, schedules: [] },
      battery: DEFAULT_BATTERY_SETTINGS,
      devices: [],
      overrides: [],
    },
    dispatch: null,
    outlook: null,
  };
}
