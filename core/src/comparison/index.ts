export { CAR, EVERYTHING_ELSE } from './breakdown/parts.ts';
export {
  type BaseChoice,
  baseChoices,
  periodLike,
  periodsAt,
  stepBoth,
  withUsualBase,
} from './choices.ts';
export { compare } from './compare.ts';
export { answerOf, shortNames } from './display/answer.ts';
export { basisNote, lengthNote } from './display/basis-words.ts';
export {
  billSentence,
  type BillStepName,
  billWalkOf,
} from './display/bill-steps.ts';
export { comparisonTable, MEASURE_NAMES } from './display/csv-rows.ts';
export { runningTotals } from './display/running-total.ts';
export {
  isNoticeable,
  ownShareOf,
  roundedAlike,
  type ShownChange,
  shownChange,
  shownParts,
  wholeTotals,
} from './display/shown-figures.ts';
export { timingSentence } from './display/timing-words.ts';
export {
  comparedPeriodsOf,
  overlaySteps,
  queryOf,
  withSharedUnit,
} from './periods.ts';
export {
  type Both,
  differenceOf,
  forBoth,
  percentChange,
  type Side,
  SIDES,
  swapped,
} from './sides.ts';
