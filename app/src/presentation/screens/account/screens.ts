import { AccountScreen } from './AccountScreen';
import { PasswordScreen } from './PasswordScreen';

export type AccountParams = {
  Account: undefined;
  Password: undefined;
};

export const accountScreens = {
  Account: AccountScreen,
  Password: PasswordScreen,
};
