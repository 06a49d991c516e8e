import { BatteryScreen } from './BatteryScreen';
import { BatterySizeScreen } from './BatterySizeScreen';

export type BatteryParams = {
  Battery: undefined;
  BatterySize: undefined;
};

export const batteryScreens = {
  Battery: BatteryScreen,
  BatterySize: BatterySizeScreen,
};
