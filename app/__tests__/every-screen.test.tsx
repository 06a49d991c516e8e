// The Chromium tests run a production build in a browser. These run React's
// development build on the phone's components, which warn of more.
import { randomUUID } from 'node:crypto';
import { NIGHT_TARIFF } from '@noonwatt/dev/demo/tariffs';
import { BOILER, HOME } from '@noonwatt/dev/simulator/sites';
import { screen } from '@testing-library/react-native';
import type { ReactTestRendererNode } from 'react-test-renderer';
import { SITE_SCREENS } from '../src/presentation/navigation/all-screens';
import { launch, ownersPhone, tap } from './support/phone';

type Name = keyof typeof SITE_SCREENS;

/** From the Dashboard: what to tap, and the screen that this opens, if any. */
const WALKS: Record<string, [tap: string | RegExp, opens?: Name][]> = {
  Home: [
    [/^Battery, /, 'Battery'],
    ['Size', 'BatterySize'],
    ['Back'],
    ['Back', 'Dashboard'],
    ['Optimisation', 'Optimisation'],
    ['Back'],
    ['Savings', 'Savings'],
    ['Back'],
    ['Support', 'Support'],
    ['A question', 'Ticket'],
    ['Back'],
    ['Open a ticket', 'NewTicket'],
    ['Back'],
    ['Back'],
    [/^Notifications/, 'Notifications'],
    ['Notification settings', 'MailSettings'],
  ],
  History: [['History', 'History'], ['By device'], ['Compare', 'Compare']],
  Charger: [
    [/^Charger$/, 'Charger'],
    ['Add schedule', 'Schedule'],
    ['Save schedule'],
    ['Charger settings', 'ChargerSettings'],
    ['Back'],
    ['Charging sessions', 'ChargeSessions'],
    ['June', 'ChargeMonth'],
  ],
  Devices: [
    ['Devices', 'Devices'],
    ['Add device', 'AddDevice'],
    ['heat-pump', 'NameDevice'],
    ['Back'],
    ['Back'],
    [BOILER.name, 'Device'],
    ['Edit device', 'EditDevice'],
    ['Back'],
    ['Add rule', 'RuleEditor'],
  ],
  Settings: [
    ['Settings', 'Settings'],
    ['Site details', 'SiteDetails'],
    ['Back'],
    ['Tariff and currency', 'Tariffs'],
    ['Edit', 'TariffForm'],
    ['Back'],
    ['Back'],
    ['Members', 'Members'],
    ['Back'],
    ['Import history', 'Imports'],
    ['Choose a file', 'ImportFile'],
    ['Back'],
    ['Back'],
    ['Corrections', 'Corrections'],
    ['Add a correction', 'CorrectionForm'],
    ['Back'],
    ['Back'],
    ['Replace the gateway', 'ReplaceGateway'],
    ['Match devices', 'MatchDevices'],
    ['Back'],
    ['Back'],
    ['Pair another installation', 'Pair'],
    ['Account', 'Account'],
    ['Change password', 'Password'],
  ],
};

/** A home with something on every screen. */
async function furnishedPhone() {
  const { api, session, site, services } = await ownersPhone(HOME, {
    daysOfHistory: 3,
    prepare: house => house.charger!.plugIn(),
  });
  const siteId = site.id;
  const owner = api.callsAs(() => session.token);
  await owner.addTariff({ siteId, body: NIGHT_TARIFF });
  await owner.createTicket({
    siteId,
    body: { subject: 'A question', body: 'Is this normal?' },
  });
  const { key, name, kind } = BOILER;
  const body = { id: site.deviceId(key), name, kind };
  await owner.addDevice({ siteId, body });
  api.calls.listSilentDevices = async () => [
    { id: randomUUID(), name: 'Dryer', kind, lastKey: 'old-dryer' },
  ];
  api.state.notifications.push({
    id: randomUUID(),
    siteId,
    siteName: 'Home',
    kind: 'charging_done',
    title: 'Charging done',
    body: 'The car has its 20 kWh.',
    createdAt: new Date().toISOString(),
    read: false,
  });
  const file = { name: 'meter.csv', uri: '', sizeBytes: 12 };
  services.filePicker.pick = async () => file;
  return services;
}

/** A browser shows text that lies outside a `Text`. A phone cannot. */
function strayTextIn(node: ReactTestRendererNode): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(strayTextIn);
}

// The banner library imports a deprecated view, for looks that we do not use.
const NOT_OURS = /^SafeAreaView has been deprecated/;

afterEach(() => jest.restoreAllMocks());

test('the walks lead to every screen of a site', () => {
  const opened = Object.values(WALKS).flatMap(steps =>
    steps.flatMap(([, opens]) => opens ?? []),
  );
  expect(opened.sort()).toEqual(Object.keys(SITE_SCREENS).sort());
});

test.each(Object.entries(WALKS))(
  'the screens under %s open on a phone without a warning',
  async (_tab, steps) => {
    const complaints = [
      jest.spyOn(console, 'warn'),
      jest.spyOn(console, 'error'),
    ];
    await launch(await furnishedPhone());
    for (const [control, opens] of steps) {
      await tap(control);
      if (opens) screen.UNSAFE_getByType(SITE_SCREENS[opens]);
      expect(screen.queryByText(/went wrong|did not load/)).toBeNull();
      expect([screen.toJSON()].flat().flatMap(strayTextIn)).toEqual([]);
    }
    const logged = complaints.flatMap(({ mock }) => mock.calls);
    expect(logged.filter(([message]) => !NOT_OURS.test(message))).toEqual([]);
  },
);
