import type { routes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';
import { accountHandlers } from './accounts.ts';
import { batteryHandlers } from './battery.ts';
import { chargerHandlers } from './charger.ts';
import { commandHandlers } from './commands.ts';
import { comparisonHandlers } from './comparison.ts';
import { correctionHandlers } from './corrections.ts';
import { deviceHandlers } from './devices.ts';
import { gatewayReplacementHandlers } from './gateway-replacement.ts';
import { historyHandlers } from './history.ts';
import { importHandlers } from './imports.ts';
import { liveHandlers } from './live.ts';
import { memberHandlers } from './members.ts';
import { notificationHandlers } from './notifications.ts';
import { planHandlers } from './plan.ts';
import { privacyHandlers } from './privacy.ts';
import { ruleHandlers } from './rules.ts';
import { savingsHandlers } from './savings.ts';
import { siteHandlers } from './sites.ts';
import { supportHandlers } from './support.ts';
import { tariffHandlers } from './tariffs.ts';

export const HANDLERS: HandlersOf<typeof routes> = {
  ...accountHandlers,
  ...batteryHandlers,
  ...chargerHandlers,
  ...commandHandlers,
  ...comparisonHandlers,
  ...correctionHandlers,
  ...deviceHandlers,
  ...gatewayReplacementHandlers,
  ...historyHandlers,
  ...importHandlers,
  ...liveHandlers,
  ...memberHandlers,
  ...notificationHandlers,
  ...planHandlers,
  ...privacyHandlers,
  ...ruleHandlers,
  ...savingsHandlers,
  ...siteHandlers,
  ...supportHandlers,
  ...tariffHandlers,
};
