export type SettingsParams = {
  Settings: undefined;
};

export const settingsScreens = {};
