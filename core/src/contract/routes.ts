import { accountRoutes } from './accounts.ts';
import { batteryRoutes } from './battery.ts';
import { chargerRoutes } from './charger.ts';
import { commandRoutes } from './commands.ts';
import { comparisonRoutes } from './comparison.ts';
import { correctionRoutes } from './corrections.ts';
import { deviceRoutes } from './devices.ts';
import { gatewayReplacementRoutes } from './gateway-replacement.ts';
import { gatewayRoutes } from './gateways.ts';
import { historyRoutes } from './history.ts';
import { importRoutes } from './imports.ts';
import { liveRoutes } from './live.ts';
import { memberRoutes } from './members.ts';
import { notificationRoutes } from './notifications.ts';
import { planRoutes } from './plan.ts';
import { privacyRoutes } from './privacy.ts';
import { ruleRoutes } from './rules.ts';
import { savingsRoutes } from './savings.ts';
import { siteRoutes } from './sites.ts';
import { supportRoutes } from './support.ts';
import { tariffRoutes } from './tariffs.ts';

/** Every call of the API. It types the server, the app and the in-memory API. */
export const routes = {
  ...accountRoutes,
  ...batteryRoutes,
  ...chargerRoutes,
  ...commandRoutes,
  ...comparisonRoutes,
  ...correctionRoutes,
  ...deviceRoutes,
  ...gatewayReplacementRoutes,
  ...gatewayRoutes,
  ...historyRoutes,
  ...importRoutes,
  ...liveRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...planRoutes,
  ...privacyRoutes,
  ...ruleRoutes,
  ...savingsRoutes,
  ...siteRoutes,
  ...supportRoutes,
  ...tariffRoutes,
} as const;
