import { AccountsModule } from './accounts/accounts.module.ts';
import { BatteryModule } from './battery/battery.module.ts';
import { ChargerModule } from './charger/charger.module.ts';
import { CommandsModule } from './commands/commands.module.ts';
import { ComparisonModule } from './comparison/comparison.module.ts';
import { ControlModule } from './control/control.module.ts';
import { CorrectionsModule } from './corrections/corrections.module.ts';
import { DevicesModule } from './devices/devices.module.ts';
import { GatewayReplacementModule } from './gateway-replacement/gateway-replacement.module.ts';
import { GatewaysModule } from './gateways/gateways.module.ts';
import { HistoryModule } from './history/history.module.ts';
import { ImportsModule } from './imports/imports.module.ts';
import { IngestModule } from './ingest/ingest.module.ts';
import { LiveModule } from './live/live.module.ts';
import { MembersModule } from './members/members.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { PlanningModule } from './planning/planning.module.ts';
import { PostcodesModule } from './postcodes/postcodes.module.ts';
import { PricesModule } from './prices/prices.module.ts';
import { PrivacyModule } from './privacy/privacy.module.ts';
import { RulesModule } from './rules/rules.module.ts';
import { SavingsModule } from './savings/savings.module.ts';
import { SitesModule } from './sites/sites.module.ts';
import { SupportModule } from './support/support.module.ts';
import { TariffsModule } from './tariffs/tariffs.module.ts';

export const FEATURE_MODULES = [
  AccountsModule,
  BatteryModule,
  ChargerModule,
  CommandsModule,
  ComparisonModule,
  ControlModule,
  CorrectionsModule,
  DevicesModule,
  GatewayReplacementModule,
  GatewaysModule,
  HistoryModule,
  ImportsModule,
  IngestModule,
  LiveModule,
  MembersModule,
  NotificationsModule,
  PlanningModule,
  PostcodesModule,
  PricesModule,
  PrivacyModule,
  RulesModule,
  SavingsModule,
  SitesModule,
  SupportModule,
  TariffsModule,
];
