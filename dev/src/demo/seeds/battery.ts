import type { Demo } from '../demo.ts';

/** The works' battery is left without a size, so that its Dashboard asks for one. */
export async function seedBattery({ newSites }: Demo): Promise<void> {
  for (const { key, siteId, owner, spec } of newSites) {
    if (!spec.battery || key === 'works') continue;
    const { capacityWh, maxPowerW } = spec.battery;
    const body = { capacityKwh: capacityWh / 1000, maxPowerW, reserveSoc: 20 };
    await owner.api.updateBattery({ siteId, body });
  }
}
