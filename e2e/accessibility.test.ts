import { DAY } from '@noonwatt/core/time';
import type { Phone } from '@noonwatt/dev/chromium/phone';
import { pickFile } from '@noonwatt/dev/chromium/pick-file';
import type { Stage } from '@noonwatt/dev/chromium/stage';
import { seedBattery } from '@noonwatt/dev/demo/seeds/battery';
import { seedCharger } from '@noonwatt/dev/demo/seeds/charger';
import { seedDevices } from '@noonwatt/dev/demo/seeds/devices';
import { seedHistory } from '@noonwatt/dev/demo/seeds/history';
import { seedImports } from '@noonwatt/dev/demo/seeds/imports';
import { seedPostcodes } from '@noonwatt/dev/demo/seeds/postcodes';
import { seedSupport } from '@noonwatt/dev/demo/seeds/support';
import { NIGHT_TARIFF } from '@noonwatt/dev/demo/tariffs';
import { HOME } from '@noonwatt/dev/simulator/sites';
import { PLAIN_LAYOUT_EXAMPLE } from '@noonwatt/core/contract';
import { expect, test } from './support/test.ts';

const SEEDS = [
  seedPostcodes,
  seedHistory,
  seedImports,
  seedDevices,
  seedBattery,
  seedCharger,
  seedSupport,
];

/** What to tap, starting at the Dashboard. Together they open every screen of a site. */
const WALKS = {
  Home: [
    ['Battery', 'Size', 'Back', 'Reserve', 'Close', 'Back'],
    ['Optimisation', 'Back'],
    ['Savings', 'Back'],
    ['Support', 'Answered', 'Open a new ticket', 'Back', 'Back'],
    [/^Notifications/, 'Notification settings', 'Back', 'Back'],
    [
      'Home',
      /switch site/,
      'All sites',
      'Add site',
      'Account',
      'Change password',
    ],
  ],
  History: [['History', 'Today', 'Close', 'Previous day', 'Compare']],
  Charger: [
    ['Charger', 'Add schedule', 'Back'],
    ['Charger settings', 'Back'],
    ['Charging sessions', 'June'],
  ],
  Devices: [
    ['Devices', 'Add device', 'dishwasher', 'Back', 'Back'],
    ['Boiler', 'Edit device', 'Back', 'Add rule'],
  ],
  Settings: [
    ['Settings', 'Site details', 'Back'],
    ['Tariff and currency', 'Edit', 'Back', 'Back'],
    ['Members', 'Back'],
    ['Replace the gateway', 'Match devices', 'Back', 'Back'],
    ['Corrections', 'Add a correction', 'Back', 'Back'],
    ['Delete site'],
  ],
};
const WAYS_BACK = ['Back', 'Close'];

/** The demo's home with a fortnight of history, so that no screen is empty. */
async function furnishHome(stage: Stage) {
  const { server } = stage;
  const site = await stage.addSite(HOME, {
    name: 'Cottage',
    prepare: house => house.charger!.plugIn(),
  });
  const { owner, siteId } = site;
  await server.pairSite(owner, { name: 'Cabin' });
  await owner.api.addTariff({ siteId, body: NIGHT_TARIFF });
  const lastSeenAt = server.clock.now() - 14 * DAY;
  const sites = [{ ...site, key: 'home', spec: HOME, lastSeenAt }];
  for (const seed of SEEDS) await seed({ server, sites, newSites: sites });
  // Leaves Match devices a device to match.
  await server.sql(
    "UPDATE devices SET former_key = key, key = NULL WHERE name = 'Dryer'",
  );
  await stage.pass();
  return { user: owner, siteId, reducedMotion: 'reduce' };
}

let home: ReturnType<typeof furnishHome> | undefined;
const openHome = async (stage: Stage) =>
  stage.openPhone(await (home ??= furnishHome(stage)));

async function checkBothThemes(phone: Phone, where: string | RegExp) {
  const { page } = phone;
  // A sheet gets its role, and its full contrast, only when it has faded in.
  await page
    .locator('[aria-modal]:not([role=dialog])')
    .waitFor({ state: 'detached' });
  const isDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  const [shown, other] = isDark ? ['dark', 'light'] : ['light', 'dark'];
  await expect.soft(page, `${where}, ${shown}`).toBeAccessible();
  // A theme changes only colours. It stays on for the next screen, to save a redraw.
  await page.emulateMedia({ colorScheme: other });
  await phone.settled();
  await expect
    .soft(page, `${where}, ${other}`)
    .toBeAccessible(['color-contrast']);
}

async function walk(phone: Phone, taps: (string | RegExp)[]) {
  for (const tap of taps) {
    await phone.tap(tap);
    if (!WAYS_BACK.includes(tap)) await checkBothThemes(phone, tap);
  }
}

test('the sign-in screens are accessible in both themes', async ({ stage }) => {
  const { email } = await stage.server.signUp();
  const phone = await stage.openPhone();
  await walk(phone, ['Sign in', 'Create an account', 'Back']);
  await phone.page.getByLabel('E-mail').fill(email);
  await walk(phone, ['Forgot password?', 'Send link']);
  const { code } = await stage.server.mail.next(email);
  await phone.page.getByLabel('Code').fill(code!);
  await walk(phone, ['Save password']);
});

test.for(Object.entries(WALKS))(
  'the screens under %s are accessible in both themes',
  async ([, taps], { stage }) => {
    await walk(await openHome(stage), taps.flat());
  },
);

test('the import screens are accessible in both themes', async ({ stage }) => {
  const phone = await openHome(stage);
  await phone.tap('Settings');
  await walk(phone, ['Import history']);
  await pickFile(phone, 'Choose a file', {
    name: 'meter.csv',
    text: PLAIN_LAYOUT_EXAMPLE,
  });
  await expect(phone.text('Import this file')).toBeVisible();
  await checkBothThemes(phone, 'the preview');
});
