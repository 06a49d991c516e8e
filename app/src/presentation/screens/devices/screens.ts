export type DeviceParams = {
  Devices: undefined;
};

export const deviceScreens = {};
