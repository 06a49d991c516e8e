import {
  CSV_FILE,
  errorReplySchema,
  pathOf,
  type Route,
  type RouteName,
  routes,
} from '@noonwatt/core/contract';
import {
  requestRoute,
  startTestServer,
  type TestServer,
} from '@noonwatt/dev/harness/index';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type FurnishedSite, furnishSite } from './furnished-site.ts';
import { dumpTables } from './tables.ts';

const RANDOM_TRIES_A_ROUTE = 15;

const ODD_ANYWHERE = [undefined, null, true, [], { toString: 1 }];
const ODD_NUMBERS = ['1', -1, 0, 0.5, 1e-300, 2 ** 15, 2 ** 31, 1e308];
const ODD_TEXTS = [
  7,
  '',
  '\0',
  '__proto__',
  "'; --%_\\",
  '🌞',
  'x'.repeat(3000),
];
const ODD_TIMES = [
  '24:00',
  '2026-02-30',
  '0000-01-01',
  '1970-01-01',
  '2199-12-31',
  '1970-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.9999999999Z',
];

function oddValuesFor(value: unknown) {
  if (typeof value === 'number') return [...ODD_ANYWHERE, ...ODD_NUMBERS];
  if (typeof value !== 'string') return ODD_ANYWHERE;
  const isTime = /^(\d{4}-\d\d-|\d\d:)/.test(value);
  return [...ODD_ANYWHERE, ...ODD_TEXTS, ...(isTime ? ODD_TIMES : [])];
}

/** Copies of a value, each with one part at any depth replaced. */
function* damaged(
  whole: unknown,
  replacements = oddValuesFor,
): Generator<unknown> {
  if (!(whole instanceof Object)) return;
  for (const [key, part] of Object.entries(whole)) {
    for (const other of [
      ...replacements(part),
      ...damaged(part, replacements),
    ]) {
      yield Object.assign(structuredClone(whole), { [key]: other });
    }
  }
}

/** Not every value can be written into a URL or a file. */
function canBeSent(name: RouteName, request: unknown) {
  if (routes[name].body === CSV_FILE && request.body instanceof Object)
    return false;
  try {
    // Long polls rightly take their time, and dots would lead to another route.
    return !/wait=(?!0$)\d|\/\.+(\/|$)/.test(pathOf(name, request));
  } catch {
    return false;
  }
}

let server: TestServer;
let home: FurnishedSite;
beforeAll(async () => {
  server = await startTestServer();
  home = await furnishSite(server);
});
afterAll(() => server.stop());

const tokenFor = ({ access }: Route) =>
  access === 'gateway' ? home.gateway.secret : home.owner.token;

const isClearRefusal = (status: number, text: string) =>
  status >= 400 &&
  status < 500 &&
  errorReplySchema.parse(JSON.parse(text)).message !== '';

async function usersData() {
  // Mail from an earlier request must not leave between two looks.
  await server.runJobs('send-mail');
  return { ...(await dumpTables(server)), attempts: 'counted' };
}

const allRoutes = Object.entries(routes) as [RouteName, Route][];

it('refuses a body that cannot be read, on every route, and changes nothing', async () => {
  const bodies: [type: string, body: BodyInit][] = [
    ['application/json', '{"cut": "sho'],
    ['application/json', ''],
    ['application/json', 'null'],
    ['application/json', '"text"'],
    ['application/json', '{"__proto__": {"role": "owner"}}'],
    ['application/json', '['.repeat(30_000) + ']'.repeat(30_000)],
    ['application/json', JSON.stringify({ padding: 'x'.repeat(100_000) })],
    ['application/xml', '<a/>'],
    ['not a type', '{}'],
    ...fc.sample(
      fc.tuple(
        fc.constantFrom('application/json', CSV_FILE),
        fc.uint8Array({ minLength: 50 }),
      ),
      4,
    ),
  ];
  await server.runJobs();
  const before = await dumpTables(server);

  for (const [name, route] of allRoutes.filter(([, { body }]) => body)) {
    for (const [type, body] of bodies) {
      const reply = await fetch(
        `${server.url}/v1/${pathOf(name, home.requestFor(name))}`,
        {
          method: route.method,
          headers: {
            authorization: `Bearer ${tokenFor(route)}`,
            'content-type': type,
          },
          body,
        },
      );
      const text = await reply.text();
      expect(
        isClearRefusal(reply.status, text),
        `${name}, ${type}: ${text}`,
      ).toBe(true);
    }
  }
  expect(await dumpTables(server)).toEqual(before);
});

describe('odd and random values get an answer that keeps the contract, or a clear refusal that writes nothing', () => {
  const takingInput = allRoutes.filter(
    ([, { query, body, path }]) => query || body || /:(?!siteId)/.test(path),
  );
  // It leaves the site without the gateway that other routes need.
  takingInput.sort(
    ([a], [b]) =>
      Number(a === 'replaceGateway') - Number(b === 'replaceGateway'),
  );

  it.each(takingInput)('from %s', async (name, route) => {
    const good = home.requestFor(name);
    const randomValues = fc.sample(
      fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
      RANDOM_TRIES_A_ROUTE,
    );
    const random = fc.sample(
      fc.constantFrom(...damaged(good, () => randomValues)),
      RANDOM_TRIES_A_ROUTE,
    );

    const send = async request => {
      const reply = await requestRoute(
        server.url,
        name,
        request,
        tokenFor(route),
      );
      return { reply, text: await reply.text() };
    };

    const faults = [];
    // A wrong clock is noted on purpose, for the app to show.
    const checkedCodes = new Set(['clock_fault']);
    for (const request of [...damaged(good), ...random]) {
      if (!canBeSent(name, request)) continue;
      const { reply, text } = await send(request);
      const code = reply.ok ? undefined : JSON.parse(text).code;
      if (code && !checkedCodes.has(code)) {
        // Once more, this time between two looks at the whole database.
        const before = await usersData();
        await send(request);
        expect(await usersData(), code).toEqual(before);
        checkedCodes.add(code);
      }
      const isSound = reply.ok
        ? typeof route.reply !== 'object' ||
          route.reply.safeParse(JSON.parse(text)).success
        : isClearRefusal(reply.status, text);
      if (!isSound)
        faults.push(
          `${JSON.stringify(request).slice(0, 400)} → ${reply.status} ${text.slice(0, 200)}`,
        );
      if (reply.status === 429) await server.sql('DELETE FROM attempts');
    }
    expect(faults).toEqual([]);
  });

  it('and leave nothing behind that trips up the periodic work', async () => {
    await expect(server.runJobs()).resolves.toBeUndefined();
  });
});
