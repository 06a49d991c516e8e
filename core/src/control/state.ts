import type { Observations } from '../planning/index.ts';

/** What `decide` remembers. It is plain JSON, and changes only with events. */
export type ControlState = Observations;

export const INITIAL_CONTROL_STATE: ControlState = {
  charger: { rateW: null },
  devices: {},
};
