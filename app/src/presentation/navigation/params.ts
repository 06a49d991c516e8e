import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParams } from '../screens/account/screens';
import type { BatteryParams } from '../screens/battery/screens';
import type { ChargerParams } from '../screens/charger/screens';
import type { ComparisonParams } from '../screens/comparison/screens';
import type { CorrectionParams } from '../screens/corrections/screens';
import type { DashboardParams } from '../screens/dashboard/screens';
import type { DeviceParams } from '../screens/devices/screens';
import type { GatewayParams } from '../screens/gateway/screens';
import type { HistoryParams } from '../screens/history/screens';
import type { ImportParams } from '../screens/imports/screens';
import type { MemberParams } from '../screens/members/screens';
import type { NotificationParams } from '../screens/notifications/screens';
import type { OptimisationParams } from '../screens/optimisation/screens';
import type { SavingsParams } from '../screens/savings/screens';
import type { SettingsParams } from '../screens/settings/screens';
import type { SiteParams } from '../screens/sites/screens';
import type { SupportParams } from '../screens/support/screens';
import type { TariffParams } from '../screens/tariffs/screens';

/** Every screen of a signed-in user, and what it is opened with. */
export type ScreenParams = AccountParams &
  BatteryParams &
  ChargerParams &
  ComparisonParams &
  CorrectionParams &
  DashboardParams &
  DeviceParams &
  GatewayParams &
  HistoryParams &
  ImportParams &
  MemberParams &
  NotificationParams &
  OptimisationParams &
  SavingsParams &
  SettingsParams &
  SiteParams &
  SupportParams &
  TariffParams;

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  ScreenParams,
  Name
>;
