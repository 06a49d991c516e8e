// What the car, the battery and the devices should do over the next 48 hours.

export { isUncapped, surePowerW } from './car/car-power.ts';
export {
  type ChargeTarget,
  isUnmet,
  keyOfTargets,
  latestStart,
  targetsOfStay,
  TRACE_WH,
} from './car/targets.ts';
export {
  changeRule,
  type DeviceRule,
  listOfRules,
  newRule,
  type RuleEdit,
  ruleOf,
} from './devices/rule-edits.ts';
export {
  drawsPower,
  latestEditedFirst,
  surplusLoadsOf,
  surplusQueue,
} from './devices/rule-order.ts';
export {
  allowedMs,
  ruleDayAt,
  type Runtime,
  usedMsOn,
} from './devices/rule-times.ts';
export { runningAt } from './intervals.ts';
export { newOverride, overridesOf, replacedBy } from './overrides.ts';
export { nextPlanAt, plan } from './plan.ts';
export { planTimeline } from './timeline.ts';
export {
  type CarRates,
  type CarStay,
  type ChargerSetup,
  type ChargeSlot,
  type DeviceSetup,
  type DispatchSchedule,
  type Holds,
  NO_HOLDS,
  type Override,
  type Plan,
  type SavedRule,
  type Schedule,
  type SiteSetup,
  type Situation,
} from './types.ts';
