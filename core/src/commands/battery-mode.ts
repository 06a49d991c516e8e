import {
  type Battery,
  type BatteryChange,
  batteryErrors,
  type CommandRequest,
} from '../contract/index.ts';

/** The command that a change of mode or level comes down to, if it is a change. */
export function commandForMode(
  battery: Battery,
  change: BatteryChange,
): CommandRequest | null {
  const action = change.mode ?? battery.mode;
  if (action !== 'grid_charge') {
    return action === battery.mode
      ? null
      : { target: 'battery', payload: { action } };
  }
  const targetSoc = change.targetSoc ?? battery.targetSoc;
  if (targetSoc === null) throw batteryErrors.targetMissing();
  return targetSoc === battery.targetSoc
    ? null
    : { target: 'battery', payload: { action, targetSoc } };
}
