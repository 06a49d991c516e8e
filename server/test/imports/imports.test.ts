import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { MAX_IMPORT_BYTES } from '@noonwatt/core/contract';
import { HOUR, MINUTE, QUARTER_HOUR, SECOND, toIso } from '@noonwatt/core/time';
import {
  requestRoute,
  startTestServer,
  type TestServer,
} from '@noonwatt/dev/harness/index';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { UploadBudget } from '../../src/imports/upload-budget.ts';
import {
  ENERGY_FILES,
  HOMEWIZARD_HEADER,
  lines,
} from '../tables/files.fixture.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.stop());

const NOON = Date.parse('2025-01-20T11:00Z');
const THAT_DAY = { from: '2025-01-20', to: '2025-01-21' };

/** The plain layout, with the same cells in each row. */
function steadyFile(
  cells: Record<string, number>,
  count = 4,
  start = NOON,
  step = QUARTER_HOUR,
) {
  const rows = Array.from({ length: count }, (_, row) =>
    [toIso(start + row * step), ...Object.values(cells)].join(),
  );
  return lines(['start_utc', ...Object.keys(cells)].join(), ...rows);
}

async function newSite(details = {}) {
  const paired = await server.pairSite(undefined, details);
  const { siteId } = paired;
  const { api } = paired.owner;
  const read = (query = {}) =>
    api.getReadings({
      siteId,
      query: { resolution: 'day', ...THAT_DAY, ...query },
    });
  return {
    ...paired,
    api,
    read,
    totals: async (query = {}) => (await read(query)).totals,
    upload: (body, query = {}) => api.importFile({ siteId, query, body }),
  };
}

async function measureLastQuarterHour({ gateway }, gridW) {
  const start = server.clock.now();
  server.clock.advance(QUARTER_HOUR);
  await gateway.send(
    Array.from({ length: 90 }, (_, index) => ({
      ts: start + index * 10 * SECOND,
      gridW,
    })),
  );
  server.clock.advance(HOUR - QUARTER_HOUR);
  await server.runJobs();
  return start;
}

test('a preview tells what a file holds, and stores nothing', async () => {
  const { api, siteId, owner, totals } = await newSite();
  const body = steadyFile(
    { import_wh: 100, ev_wh: 60, dryer_wh: 5 },
    3,
    NOON,
    HOUR,
  );
  const reply = await requestRoute(
    server.url,
    'importFile',
    { siteId, query: { preview: true }, body },
    owner.token,
  );

  expect(reply.status).toBe(200);
  expect(await reply.json()).toMatchObject({
    layout: 'Plain CSV',
    start: toIso(NOON),
    end: toIso(NOON + 3 * HOUR),
    rows: 3,
    stepMinutes: 60,
    totals: { importWh: 300, solarWh: null },
    loads: [
      { name: 'Car', wh: 180 },
      { name: 'Dryer', wh: 15 },
    ],
    gatewayShare: 0,
    importedShare: 0,
  });
  expect(await api.listImports({ siteId })).toEqual([]);
  expect((await totals()).importWh).toBeNull();
});

test('an interval counts once, however many files hold it, and each can be undone', async () => {
  const { api, siteId, upload, totals } = await newSite();
  const first = steadyFile({ import_wh: 100 });
  await upload(first, { fileName: 'first.csv' });
  await upload(first);
  expect((await totals()).importWh).toBe(400);

  const later = steadyFile({ import_wh: 10 }, 4, NOON + 30 * MINUTE);
  expect((await upload(later, { preview: true })).importedShare).toBe(0.5);
  const { id: importId } = await upload(later);
  expect((await totals()).importWh).toBe(240);

  await api.undoImport({ siteId, importId });
  expect((await totals()).importWh).toBe(400);
  expect(await api.listImports({ siteId })).toMatchObject([
    { fileName: null },
    { fileName: 'first.csv' },
  ]);
});

test('a file fills only what the gateway did not measure in full', async () => {
  const site = await newSite();
  const start = await measureLastQuarterHour(site, 4000);
  const file = steadyFile({ import_wh: 7 }, 2, start);
  expect((await site.upload(file, { preview: true })).gatewayShare).toBe(0.5);

  await site.upload(file);
  const { importWh } = await site.read({
    resolution: 'quarter',
    from: toIso(start),
    to: toIso(start + 30 * MINUTE),
  });
  expect(importWh).toEqual([1000, 7]);
});

test('a counter that read zero once gives only its real rise', async () => {
  const { upload, totals } = await newSite();
  const rows = ['00,3.737', '15,0', '30,3.746'].map(
    row => `2025-01-20 12:${row},0,0,0,0`,
  );
  await upload(lines(HOMEWIZARD_HEADER, ...rows));
  expect((await totals()).importWh).toBe(9);
});

test("a meter's file leaves solar unknown until the inverter's joins it", async () => {
  const { upload, totals } = await newSite();
  await upload(steadyFile({ import_wh: 100, export_wh: 50 }));
  expect(await totals()).toMatchObject({
    importWh: 400,
    solarWh: null,
    consumptionWh: null,
  });
  await upload(steadyFile({ solar_wh: 250 }));
  expect(await totals()).toMatchObject({
    importWh: 400,
    solarWh: 1000,
    consumptionWh: 1200,
  });
});

test('days keep their totals, and their hours are marked as spread', async () => {
  const { upload, read } = await newSite();
  await upload(ENERGY_FILES.Tesla);
  const range = { from: '2025-10-25', to: '2025-10-27' };
  expect(await read(range)).toMatchObject({
    consumptionWh: [20_500, 10_000],
    batteryChargeWh: [4000, 1500],
    summary: { peak: null },
  });
  expect((await read({ ...range, resolution: 'hour' })).spread).toEqual(
    Array(49).fill(true),
  );
});

test("a site's full export gives a new site the same history, devices too", async () => {
  const [old, fresh] = [await newSite(), await newSite()];
  const cells = {
    import_wh: 310.5,
    export_wh: 20,
    solar_wh: 125,
    ev_wh: 70,
    heat_pump_wh: 91,
    '=cmd|wasmachine_wh': 3,
  };
  await old.upload(
    steadyFile(cells, 24 * 10, Date.parse('2025-10-24T05:00Z'), HOUR),
  );
  await measureLastQuarterHour(old, 1234);
  await fresh.upload(
    await old.api.exportReadings({ siteId: old.siteId, query: {} }),
  );

  // The two sites' devices have ids of their own.
  const comparable = readings =>
    JSON.stringify(readings, (key, value) =>
      key === 'deviceId' ? null : value,
    );
  for (const resolution of ['hour', 'day', 'month']) {
    const query = {
      resolution,
      from: '2025-10-01',
      to: '2026-07-01',
      loads: true,
    };
    const expected = await old.read(query);
    expect(expected.loads.map(({ name }) => name)).toContain('Heat pump');
    expect(JSON.parse(comparable(await fresh.read(query)))).toEqual(
      JSON.parse(comparable(expected)),
    );
  }
});

test('an export by month keeps its totals in a new site, spread over the days', async () => {
  const [old, fresh] = [await newSite(), await newSite()];
  const cells = { import_wh: 300, export_wh: 20, solar_wh: 125 };
  await old.upload(
    steadyFile(cells, 24 * 45, Date.parse('2025-09-24T05:00Z'), HOUR),
  );
  const query = { resolution: 'month', from: '2025-01-01', to: '2026-01-01' };
  await fresh.upload(
    await old.api.exportReadings({ siteId: old.siteId, query }),
  );

  const { consumptionWh, coverage } = await old.read(query);
  expect(await fresh.read(query)).toMatchObject({ consumptionWh, coverage });
  const day = await fresh.read({ from: '2025-10-05', to: '2025-10-06' });
  expect(day.spread).toEqual([true]);
});

test('an export is taken back with odd device names, and a flow worked out below zero', async () => {
  const [old, fresh] = [await newSite(), await newSite()];
  await old.upload(
    steadyFile({ consumption_wh: 99, import_wh: 100, export_wh: 0 }),
  );
  const keys = ['k'.repeat(64), 'two\nlines'];
  await old.gateway.send({
    devices: keys.map(id => ({ id, powerW: 120, isOn: true })),
  });
  await server.runJobs('roll-up');
  await fresh.upload(
    await old.api.exportReadings({ siteId: old.siteId, query: {} }),
  );

  expect((await fresh.read()).totals.consumptionWh).toBe(396);
  const { loads } = await fresh.read({ to: '2026-07-01', loads: true });
  expect(loads.filter(({ totalWh }) => totalWh === 1)).toHaveLength(2);
});

test.each([3, 20_000])(
  'a bad row on line %i is named, and nothing is stored',
  async line => {
    const { api, siteId, upload, totals } = await newSite();
    const rows = steadyFile({ import_wh: 1 }, 20_000).split('\n');
    rows[line - 1] += 'O';
    await expect(upload(rows.join('\n'))).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(`Line ${line}: “1O”`),
    });
    expect(await api.listImports({ siteId })).toEqual([]);
    expect((await totals()).importWh).toBeNull();
  },
);

test("only a site's owner imports and undoes", async () => {
  const [site, other] = [await newSite(), await newSite()];
  const { siteId } = site;
  const body = steadyFile({ import_wh: 1 });
  const { id: importId } = await site.upload(body);
  const { api } = await server.addMember(site);

  await expect(
    api.importFile({ siteId, query: {}, body }),
  ).rejects.toMatchObject({ status: 403 });
  await expect(api.undoImport({ siteId, importId })).rejects.toMatchObject({
    status: 403,
  });
  await expect(
    other.api.undoImport({ siteId: other.siteId, importId }),
  ).rejects.toMatchObject({ status: 404 });
  expect(await api.listImports({ siteId })).toHaveLength(1);
});

describe('an upload', () => {
  const begin = ({ owner, siteId }, bytes) =>
    request(`${server.url}/v1/sites/${siteId}/imports`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${owner.token}`,
        'content-type': 'text/csv',
        'content-length': bytes,
      },
    }).on('error', () => undefined);

  test('past the size limit is refused before it is sent', async () => {
    const upload = begin(await newSite(), MAX_IMPORT_BYTES + 1);
    upload.flushHeaders();
    const reply = await new Promise<Readable>(resolve =>
      upload.on('response', resolve),
    );
    expect(await json(reply)).toMatchObject({ code: 'too_large' });
    upload.destroy();
  });

  test('that breaks off stores nothing', async () => {
    const site = await newSite();
    const upload = begin(site, 1_000_000);
    await new Promise(resolve =>
      upload.write(steadyFile({ import_wh: 1 }, 5000), resolve),
    );
    await site.read();
    upload.destroy();

    await site.upload(steadyFile({ import_wh: 100 }));
    expect(await site.api.listImports({ siteId: site.siteId })).toHaveLength(1);
    expect((await site.totals()).importWh).toBe(400);
  });

  test("is put off while memory is taken, but one user cannot take another's share", async () => {
    const budget = new UploadBudget();
    const megabyte = Buffer.alloc(1024 * 1024);
    const send = (userId, megabytes, whileHeld = async () => {}) =>
      budget.admit(
        userId,
        Readable.from(Array(megabytes).fill(megabyte)),
        async file => {
          await file.forEach(() => undefined);
          await whileHeld();
        },
      );

    await send('first', 100, async () => {
      await expect(send('first', 1)).rejects.toMatchObject({ status: 429 });
      await expect(send('second', 60)).rejects.toMatchObject({ status: 503 });
      await send('second', 40);
    });
    await send('second', 60);
  });
});
