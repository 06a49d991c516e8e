import { expect, test } from 'vitest';
import {
  fileOf,
  steady,
  useHistoryServer,
} from '../history/history.fixture.ts';

const world = useHistoryServer();
const THE_DAY = ['2026-06-14', '2026-06-15'] as const;

test('days that 1.0.0 cached from uneven flows come to agree with their hours', async () => {
  const { server } = world;
  const site = await world.newSite();
  const sunny = { solarW: 4000, gridW: -3000 };
  await site.report(steady('2026-06-14T10:00Z', '2026-06-14T10:20Z', sunny));
  await site.store(
    fileOf('2026-06-14T10:00Z', { importWh: [0, 0], exportWh: [750, 750] }),
  );
  // As 1.0.0 left it, with a whole quarter-hour's export taken from 5 minutes of sun.
  await server.sql('UPDATE days SET consumption_wh = -167');
  await server.sql("DELETE FROM migrations WHERE name LIKE 'SumDaysAnew%'");

  await server.restart();
  await server.runJobs('follow-zone-changes');

  for (const resolution of ['hour', 'day', 'month'] as const) {
    expect((await site.read(resolution, ...THE_DAY)).totals).toMatchObject({
      consumptionWh: 250,
      exportWh: 1500,
    });
  }
});
