import { type Instruction, instructionSchema } from '../contract/index.ts';
import { energyWh } from '../energy/index.ts';
import { forecast } from '../forecast/index.ts';
import {
  type DeviceSetup,
  nextPlanAt,
  type Plan,
  plan,
} from '../planning/index.ts';
import { type Instant, localTimeAt } from '../time/index.ts';
import {
  decide,
  type Decision,
  INITIAL_CONTROL_STATE,
  instructionsOf,
} from './index.ts';
import { ZONE } from './builders.fixture.ts';
import { PretendSite } from './pretend-site.fixture.ts';

export { daily, local, savedRule, ZONE } from './builders.fixture.ts';
export type { TrialOptions } from './pretend-site.fixture.ts';

const keyOf = ({ target, payload }: Instruction) =>
  target === 'device' ? payload.deviceId : target;

/** Runs a site by `forecast`, `plan` and `decide`, and notes what happens. */
export class Trial extends PretendSite {
  state = INITIAL_CONTROL_STATE;
  decision!: Decision;

  /** Each instruction that differed from the one before it. */
  readonly commands: (Instruction & { at: Instant })[] = [];
  carCost = 0;
  peakGridW = 0;
  lowestSoc = 100;

  private lastSent = new Map<string, string>();
  private planned: (Plan & { until: Instant }) | null = null;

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
}
