import {
  type BatteryPayload,
  type ChargerPayload,
  DEFAULT_BATTERY_SETTINGS,
  type DeviceAction,
  type Instruction,
  instructionSchema,
} from '../contract/index.ts';
import { columnOf, energyWh, meanPowerW } from '../energy/index.ts';
import { forecast, forecastSpans, type Report } from '../forecast/index.ts';
import {
  type CarStay,
  type ChargerSetup,
  type DeviceSetup,
  type Holds,
  nextPlanAt,
  NO_HOLDS,
  type Override,
  type Plan,
  plan,
  type SavedRule,
  type Schedule,
  type SiteSetup,
} from '../planning/index.ts';
import { cheapQuarters } from '../tariffs/index.ts';
import {
  addDays,
  daysInterval,
  HOUR,
  type Instant,
  instantAt,
  localDateAt,
  localTimeAt,
  MINUTE,
  minutesOf,
  QUARTER_HOUR,
  SECOND,
  wallClockReader,
} from '../time/index.ts';
import {
  decide,
  type Decision,
  INITIAL_CONTROL_STATE,
  instructionsOf,
} from './index.ts';

export const ZONE = 'Europe/Brussels';
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const wallClockAt = wallClockReader(ZONE);

let lastId = 0;
export const newId = () =>
  `${String(++lastId).padStart(8, '0')}-0000-4000-8000-000000000000`;

/** Reads a local time such as `2026-01-14 22:00`. */
export const local = (text: string) =>
  instantAt(text.slice(0, 10), text.slice(11), ZONE);

export type Course = (at: Instant) => number;

/** A value that goes by the local clock: `daily(0.3, {'01:00-02:00': 0.1})`. */
export function daily(
  usual: number,
  bands: Record<string, number> = {},
): Course {
  const table = Object.entries(bands).map(([band, value]) => ({
    from: minutesOf(band.slice(0, 5)),
    to: minutesOf(band.slice(6)),
    value,
  }));
  return at => {
    const minute = (wallClockAt(at) % (24 * HOUR)) / MINUTE;
    return (
      table.find(({ from, to }) => from <= minute && minute < to)?.value ??
      usual
    );
  };
}

export interface TrialOptions {
  now?: string;
  importPrice?: Course;
  exportPrice?: Course;
  solarW?: Course;
  houseW?: Course;
  charger?: Partial<ChargerSetup>;
  battery?: Partial<SiteSetup['battery']> & { soc: number };
  stepMs?: number;
}

interface TrialDevice extends DeviceSetup {
  drawW: number;
  action: DeviceAction;
}

/** A site that obeys at once, run by `forecast`, `plan` and `decide`. */
export class Trial {
  now: Instant;
  importPrice = daily(0.3);
  exportPrice = daily(0.05);
  solarW = daily(0);
  houseW = daily(0);
  /** What the car takes of what it is offered. */
  carDrawW = (offerW: number) => offerW;
  stepMs = 30 * SECOND;

  setup: SiteSetup & { devices: TrialDevice[] };
  holds: Holds = structuredClone(NO_HOLDS);
  stay: CarStay | null = null;
  soc: number | undefined;
  state = INITIAL_CONTROL_STATE;
  decision!: Decision;

  /** Each instruction that differed from the one before it. */
  readonly commands: (Instruction & { at: Instant })[] = [];
  carCost = 0;
  peakGridW = 0;
  lowestSoc = 100;

  private told: { charger?: ChargerPayload; battery?: BatteryPayload } = {};
  private lastSent = new Map<string, string>();
  private planned: (Plan & { until: Instant }) | null = null;

  constructor({
    now = '2026-01-14 22:00',
    charger,
    battery,
    ...world
  }: TrialOptions = {}) {
    Object.assign(this, world);
    this.now = local(now);
    this.soc = battery?.soc;
    this.setup = {
      id: newId(),
      timezone: ZONE,
      optimisationMode: 'auto',
      charger: {
        id: newId(),
        priority: 'solar_only',
        minPowerW: 1380,
        maxPowerW: 10_000,
        gridLimitW: null,
        powerConfirmed: true,
        schedules: [],
        ...charger,
      },
      battery: {
        ...DEFAULT_BATTERY_SETTINGS,
        capacityKwh: 10,
        maxPowerW: 5000,
        ...battery,
      },
      devices: [],
      overrides: [],
    };
  }

  plugIn(wh = 0) {
    this.stay = { pluggedInAt: this.now, energyWh: wh };
    return this;
  }

  schedule(targetKwh: number, readyBy: string, more: Partial<Schedule> = {}) {
    this.setup.charger.schedules.push({
      id: newId(),
      targetKwh,
      readyBy,
      days: EVERY_DAY,
      mode: 'cheap',
      enabled: true,
      onceOn: null,
      skippedOn: null,
      editedAt: this.now,
      ...more,
    });
    return this;
  }

  addDevice(drawW: number, kind: DeviceSetup['kind'] = 'socket') {
    const id = newId();
    const device: TrialDevice = {
      id,
      key: id.slice(0, 8),
      kind,
      rules: [],
      drawW,
      action: 'off',
    };
    this.setup.devices.push(device);
    return device;
  }

  addRule(device: DeviceSetup, terms: Partial<SavedRule>) {
    const rule = savedRule(terms);
    device.rules.push(rule);
    return rule;
  }

  override(from: string, to: string, what: object) {
    const start = this.next(from);
    const override = {
      id: newId(),
      start,
      end: this.next(to, start),
      ...what,
    } as Override;
    this.setup.overrides.push(override);
    return override;
  }

  /** When the local clock next shows a time. */
  next(time: string, from = this.now) {
    const today = localDateAt(from, ZONE);
    const at = instantAt(today, time, ZONE);
    return at >= from ? at : instantAt(addDays(today, 1), time, ZONE);
  }

  get chargedWh() {
    return this.stay?.energyWh ?? 0;
  }

  report(): Report {
    const { charger } = this.told;
    const offerW = charger?.action === 'start' ? (charger.powerW ?? 11_000) : 0;
    const carW = this.stay && offerW ? this.carDrawW(offerW) : 0;
    const devices = this.setup.devices.map(({ key, drawW, action }) => ({
      id: key,
      isOn: action !== 'off',
      powerW: action === 'on' || action === 'boost' ? drawW : 0,
    }));
    const solarW = this.solarW(this.now);
    const loadW = devices.reduce(
      (sum, each) => sum + each.powerW,
      this.houseW(this.now) + carW,
    );
    const batteryW = this.batteryW(loadW - solarW);
    const pluggedState = carW > 0 ? 'charging' : 'paused';
    return {
      gridW: loadW - solarW - (batteryW ?? 0),
      solarW,
      loadW,
      batteryW,
      soc: this.soc,
      devices,
      charger: {
        state: this.stay ? pluggedState : 'idle',
        powerW: carW,
        sessionWh: this.chargedWh,
      },
    };
  }

  forecastInput() {
    const { now } = this;
    const { record } = forecastSpans(now);
    const today = localDateAt(now, ZONE);
    const days = daysInterval(addDays(today, -7), addDays(today, 4), ZONE);
    const sample = ({ start, end }: typeof days, course: Course) =>
      columnOf((end - start) / QUARTER_HOUR, index =>
        course(start + index * QUARTER_HOUR),
      );
    const importPrice = sample(days, this.importPrice);
    const prices = {
      start: days.start,
      length: importPrice.length,
      importPrice,
      exportPrice: sample(days, this.exportPrice),
    };
    return {
      now,
      // On the equator the seasons leave the recorded yield as it is.
      site: { lat: 0, lon: 4, pvKwp: 0, tilt: 0, azimuth: 180, timezone: ZONE },
      record: {
        start: record.start,
        solarWh: sample(record, at => this.solarW(at) / 4),
        consumptionWh: sample(record, at => this.houseW(at) / 4),
        chargerWh: sample(record, () => 0),
        deviceWh: new Map<string, Float64Array>(),
      },
      prices: { ...prices, isCheap: cheapQuarters(prices, ZONE) },
      report: this.report(),
    };
  }

  plan() {
    const { now, setup, holds, stay } = this;
    const input = this.forecastInput();
    const made = plan({
      now,
      setup,
      holds,
      stay,
      forecast: forecast(input),
      report: input.report,
      observed: this.state,
    });
    this.planned = JSON.parse(
      JSON.stringify({ ...made, until: nextPlanAt(now, made) }),
    );
    return made;
  }

  /** The blocks of a fresh plan, as `charge 01:00-02:00`. */
  blocks(target: Instruction['target'] = 'charger') {
    const time = (iso: string) => localTimeAt(Date.parse(iso), ZONE);
    return this.plan()
      .blocks.filter(block => block.target === target)
      .map(({ action, start, end }) => `${action} ${time(start)}-${time(end)}`);
  }

  /** Each change of a target's action so far, as `01:00 start`. */
  switches(target: 'charger' | 'battery' | DeviceSetup = 'charger') {
    return this.commands
      .filter(
        command =>
          keyOf(command) === (typeof target === 'string' ? target : target.id),
      )
      .filter(
        (command, place, all) =>
          command.payload.action !== all[place - 1]?.payload.action,
      )
      .map(({ at, payload }) => `${localTimeAt(at, ZONE)} ${payload.action}`);
  }

  decide() {
    const { now, setup, holds, stay, state } = this;
    const agenda = this.planned?.agenda ?? null;
    const decision = decide({
      now,
      setup,
      holds,
      stay,
      state,
      agenda,
      report: this.report(),
    });
    this.decision = decision;
    this.state = decision.state;
    if (decision.endedHolds.charger) holds.charger = null;
    if (decision.endedHolds.battery) holds.battery = null;
    for (const id of decision.endedHolds.deviceIds)
      Reflect.deleteProperty(holds.devices, id);
    instructionsOf(decision).forEach(instruction => this.obey(instruction));
    return decision;
  }

  /** Plans afresh, as after any edit, and then lets time pass. */
  runFor(durationMs: number) {
    const end = this.now + durationMs;
    this.state = JSON.parse(JSON.stringify(this.state));
    this.plan();
    while (this.now < end) {
      if (this.now >= this.planned!.until) this.plan();
      this.step();
    }
    return this;
  }

  runUntil(time: string) {
    return this.runFor(this.next(time, this.now + 1) - this.now);
  }

  step() {
    this.decide();
    const { gridW, batteryW = 0, charger } = this.report();
    const carWh = energyWh(charger!.powerW, this.stepMs);
    if (this.stay) this.stay.energyWh += carWh;
    if (this.soc !== undefined) {
      this.soc -= energyWh(batteryW, this.stepMs) / this.whAPercent();
      this.lowestSoc = Math.min(this.lowestSoc, this.soc);
    }
    const boughtWh = Math.min(carWh, energyWh(Math.max(0, gridW), this.stepMs));
    this.carCost += (boughtWh * this.importPrice(this.now)) / 1000;
    this.peakGridW = Math.max(this.peakGridW, gridW);
    this.now += this.stepMs;
  }

  private obey(instruction: Instruction) {
    const text = JSON.stringify(instruction);
    if (this.lastSent.get(keyOf(instruction)) === text) return;
    this.lastSent.set(keyOf(instruction), text);
    this.commands.push({
      ...instructionSchema.parse(instruction),
      at: this.now,
    });
    const { target, payload } = instruction;
    if (target !== 'device') Object.assign(this.told, { [target]: payload });
    else
      this.setup.devices.find(({ id }) => id === payload.deviceId)!.action =
        payload.action;
  }

  private whAPercent() {
    return (this.setup.battery.capacityKwh ?? 10) * 10;
  }

  private batteryW(lackW: number) {
    if (this.soc === undefined) return undefined;
    const {
      action,
      reserveSoc,
      targetSoc = 100,
      powerW = 5000,
    } = this.told.battery ?? { action: 'hold', reserveSoc: 10 };
    const powerFor = (percent: number) =>
      Math.min(
        5000,
        meanPowerW(Math.max(0, percent) * this.whAPercent(), this.stepMs),
      );
    if (action === 'auto' && lackW > 0)
      return Math.min(lackW, powerFor(this.soc - reserveSoc));
    const boughtW =
      action === 'grid_charge'
        ? Math.min(powerW, powerFor(targetSoc - this.soc))
        : 0;
    return 0 - Math.max(boughtW, Math.min(-lackW, powerFor(100 - this.soc)));
  }
}

const keyOf = ({ target, payload }: Instruction) =>
  target === 'device' ? payload.deviceId : target;

/** Each rule is younger, and edited later, than the one before. */
export function savedRule(terms: Partial<SavedRule>): SavedRule {
  return {
    id: newId(),
    trigger: 'time',
    thresholdW: null,
    priceBelow: null,
    startTime: null,
    endTime: null,
    days: EVERY_DAY,
    action: 'on',
    maxRuntimeMin: null,
    enabled: true,
    createdAt: lastId,
    editedAt: lastId,
    ...terms,
  };
}
