import type { Device, DeviceAction } from '@noonwatt/core/contract';
import { type Commander, useCommand } from '../../hooks';
import { devicesStore } from '../../store/devices.store';
import { ACTION_WORDS, presentActionOf } from './device-words';

interface DeviceSwitch extends Pick<Commander, 'failure'> {
  /** What is on its way to the device, or else what it is doing. */
  position: DeviceAction | null;
  isPending: boolean;
  isDisabled: boolean;
  switchTo: (action: DeviceAction) => Promise<boolean>;
}

export function useDeviceSwitch(device: Device): DeviceSwitch {
  const { id: deviceId, name } = device;
  const { send, pending, failure, isDisabled } = useCommand(deviceId, () =>
    devicesStore.refresh(),
  );
  return {
    position:
      pending?.target === 'device'
        ? pending.payload.action
        : presentActionOf(device),
    failure,
    isPending: pending !== undefined,
    isDisabled: isDisabled || device.isOn === null,
    switchTo: action =>
      send(
        { target: 'device', payload: { action, deviceId } },
        {
          done: `${name} ${ACTION_WORDS[action].done}`,
          failed: `Could not switch ${name}`,
        },
      ),
  };
}
