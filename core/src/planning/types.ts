import type { ScheduleTiming } from '../charging/index.ts';
import type {
  BatteryMode,
  BatterySettings,
  ChargeOutlook,
  Charger,
  ChargerSettings,
  ChargeSchedule,
  DeviceAction,
  OptimisationMode,
  PlanBlock,
  RuleTerms,
} from '../contract/index.ts';
import type { DeviceKind } from '../energy/index.ts';
import type { Forecast, Report } from '../forecast/index.ts';
import type { Instant, Interval, TimeZone } from '../time/index.ts';
import type { Runtime } from './devices/rule-times.ts';

export type Schedule = ScheduleTiming &
  Pick<ChargeSchedule, 'id' | 'targetKwh' | 'mode'> & {
    /** A time that had passed by then is not caught up on. */
    editedAt: Instant;
  };

export interface ChargerSetup
  extends ChargerSettings, Pick<Charger, 'id' | 'powerConfirmed'> {
  schedules: Schedule[];
  /** How long before it is due a target should be met, if not the default. */
  marginMs?: number;
}

export interface SavedRule extends RuleTerms {
  id: string;
  createdAt: Instant;
  editedAt: Instant;
}

export interface DeviceSetup {
  id: string;
  /** The `id` under which the gateway reports it. */
  key: string;
  kind: DeviceKind;
  rules: SavedRule[];
  /** It is only here so that what a rule had switched is switched back. */
  isRemoved?: boolean;
}

export type Override = Interval & { id: string } & (
    | { target: 'charger'; action: 'charge' | 'pause' }
    | { target: 'battery'; action: BatteryMode }
    | { target: 'device'; targetId: string; action: DeviceAction }
  );

/** All that users have set. It changes only when one of them edits it. */
export interface SiteSetup {
  id: string;
  timezone: TimeZone;
  optimisationMode: OptimisationMode;
  /** A site that lacks the part has its defaults: the report says what exists. */
  charger: ChargerSetup;
  battery: BatterySettings;
  devices: DeviceSetup[];
  overrides: Override[];
}

/** The users' own commands that still stand. */
export interface Holds {
  charger: 'start' | 'stop' | null;
  battery: { action: BatteryMode; targetSoc?: number } | null;
  /** By device id. */
  devices: Record<string, { action: DeviceAction; at: Instant }>;
}

export const NO_HOLDS: Holds = { charger: null, battery: null, devices: {} };

export interface CarStay {
  pluggedInAt: Instant;
  /** Since plug-in. */
  energyWh: number;
}

/** What both planning and deciding start from. */
export interface Situation {
  now: Instant;
  setup: SiteSetup;
  holds: Holds;
  /** Null while the car is away. */
  stay: CarStay | null;
}

/** How fast cars have been seen to charge. A stored state may lack the last two. */
export interface CarRates {
  /** What the car takes when it is offered more; at first, what the last one took. */
  rateW: number | null;
  /** The highest such rate in this stay. Null until the car has shown one. */
  bestRateW: number | null;
  /** The most that it has drawn in this stay, held back by the charger or not. */
  mostDrawnW?: number | null;
  /** The best rate of each of the last stays, newest first. */
  earlierRatesW?: (number | null)[];
}

/** What live control has learned by watching. Its state is one of these. */
interface Observations {
  charger: CarRates;
  /** By device id: what each draws when it is switched on. */
  devices: Record<string, { drawW: number | null }>;
  /** By rule id. */
  runtimes: Record<string, Runtime>;
}

export interface PlanInput extends Situation {
  forecast: Forecast;
  /** The newest, however old. Null before the first. */
  report: Report | null;
  observed: Observations;
}

export interface ChargeSlot extends Interval {
  /** The least to charge at. Null buys nothing, and only follows the surplus. */
  powerW: number | null;
  /** The car counts on the sun here, and so gets it before the battery. */
  usesSun: boolean;
  /** Than the present. If not, an override or the grid limit put it here. */
  isCheaper: boolean;
}

export interface BatterySlot extends Interval {
  action: 'hold' | 'grid_charge';
  targetSoc: number;
}

/** What `decide` follows until the next plan. It is small, and plain JSON. */
export interface DispatchSchedule {
  charger: {
    /** Names the targets that the slots serve, so that stale ones are not run. */
    targetsKey: string;
    slots: ChargeSlot[];
    /** When surplus earns more exported than the car would save by taking it. */
    exportTimes: Interval[];
    /** The mean power that the grid limit leaves just before the deadline. */
    lastChanceW: number;
  } | null;
  battery: BatterySlot[];
  cheapTimes: Interval[];
  /** By rule id: when the published price is below the rule's. */
  lowPriceTimes: Record<string, Interval[]>;
}

/** Plain JSON throughout. All but `dispatch` is as the API gives it. */
export interface Plan {
  dispatch: DispatchSchedule;
  blocks: PlanBlock[];
  /** What the car is expected to take in each quarter-hour of the forecast. */
  chargerWh: number[];
  /** Null unless a target that is not yet met is due. */
  outlook: ChargeOutlook | null;
}
