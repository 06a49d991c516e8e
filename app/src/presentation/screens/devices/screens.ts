import type { Device, Rule } from '@noonwatt/core/contract';
import { AddDeviceScreen } from './AddDeviceScreen';
import { EditDeviceScreen, NameDeviceScreen } from './DeviceFormScreens';
import { DeviceScreen } from './DeviceScreen';
import { DevicesScreen } from './DevicesScreen';
import { RuleEditorScreen } from './RuleEditorScreen';

export type DeviceParams = {
  Devices: undefined;
  AddDevice: undefined;
  NameDevice: { deviceId: string; reportedAs: string };
  Device: { deviceId: string };
  EditDevice: { device: Device };
  RuleEditor: { device: Device; rule?: Rule };
};

export const deviceScreens = {
  Devices: DevicesScreen,
  AddDevice: AddDeviceScreen,
  NameDevice: NameDeviceScreen,
  Device: DeviceScreen,
  EditDevice: EditDeviceScreen,
  RuleEditor: RuleEditorScreen,
};
