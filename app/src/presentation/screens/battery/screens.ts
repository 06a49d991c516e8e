export type BatteryParams = {
  Battery: undefined;
};

export const batteryScreens = {};
