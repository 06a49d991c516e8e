import { Notifier } from '@noonwatt/server/notifications/notifier';
import type { Demo } from '../demo.ts';

/** Beside these, the bell holds the answers to the demo's tickets. */
export async function seedNotifications({
  server,
  newSites,
}: Demo): Promise<void> {
  for (const { siteId } of newSites.filter(({ spec }) => spec.charger)) {
    await server.get(Notifier).raise({
      siteId,
      kind: 'charging_done',
      key: 'demo',
      title: 'Charging done',
      body: 'The car took 21.4 kWh.',
    });
  }
}
