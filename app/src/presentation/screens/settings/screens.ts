import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsScreens = { Settings: SettingsScreen };
