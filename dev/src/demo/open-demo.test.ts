import { HOUR } from '@noonwatt/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../harness/index.ts';
import { openDemo } from './open-demo.ts';

test('a second start keeps the demo, and puts back what was deleted', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const [home, flat] = (await openDemo(server)).sites;
  const { api, password: currentPassword } = home.owner;
  await api.updateSite({ siteId: home.siteId, body: { name: 'Renamed' } });
  await api.deleteSite({ siteId: flat.siteId });
  await api.setPassword({ body: { password: 'forgotten', currentPassword } });

  server.clock.advance(2 * HOUR);
  const { users, newSites } = await openDemo(server);

  expect(newSites.map(site => site.key)).toEqual(['flat']);
  expect(await users.owner.api.listSites({ query: {} })).toMatchObject([
    { name: 'City flat', online: true },
    { name: 'Renamed', online: true, id: home.siteId },
  ]);
}, 180_000);
