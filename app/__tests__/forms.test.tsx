import { MemoryApi } from '@noonwatt/dev/memory/memory-api';
import { FLAT } from '@noonwatt/dev/simulator/sites';
import { fireEvent, screen } from '@testing-library/react-native';
import { NetworkError } from '../src/domain';
import {
  fill,
  launch,
  ownersPhone,
  pass,
  phoneWith,
  tap,
} from './support/phone';

async function openPairing() {
  const api = new MemoryApi();
  const gateway = api.addGateway();
  await gateway.simulator.reportNow();
  await launch(phoneWith(api, api.addUser('new@example.com')).services);
  await tap('Use my location');
  const code = gateway.pairingCode.toLowerCase().replace(/.{4}/, '$& - ');
  await fill({
    'Pairing code': code,
    'Site name': 'Cottage',
    'Solar capacity': '5,2',
  });
  const sites = () => [...api.state.sites.values()].map(site => site.details);
  return { api, sites };
}

async function writeTicket() {
  const phone = await ownersPhone();
  await launch(phone.services);
  await tap('Support');
  await tap('Open a ticket');
  await fill({ Subject: 'A question', 'How can we help?': 'Is this normal?' });
  return phone;
}

test('pairing takes a decimal comma, and a code as people type it', async () => {
  const { sites } = await openPairing();
  await tap('Pair');
  expect(sites()).toMatchObject([
    { name: 'Cottage', pvKwp: 5.2, lat: 51.054, lon: 3.717, azimuth: 180 },
  ]);
  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});

test('figures out of range are explained, until there are no panels at all', async () => {
  const { sites } = await openPairing();
  await fill({ 'Solar capacity': 'lots', Tilt: '91', Azimuth: '360' });
  await tap('Pair');
  expect(
    screen.getAllByText(/^Enter a number from 0 to (1000|90|359)$/),
  ).toHaveLength(3);
  expect(screen.getByDisplayValue('lots')).toBeOnTheScreen();
  expect(sites()).toEqual([]);

  fireEvent(screen.getByLabelText('No solar panels'), 'valueChange', true);
  await tap('Pair');
  expect(sites()).toMatchObject([{ pvKwp: 0 }]);
});

test('a field that was only passed through is not marked', async () => {
  const api = new MemoryApi();
  await launch(phoneWith(api, api.addUser('new@example.com')).services);
  const capacity = screen.getByLabelText('Solar capacity');
  fireEvent(capacity, 'blur');
  expect(screen.queryByText(/^Enter a number/)).toBeNull();
  await fill({ 'Solar capacity': '1001' });
  expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
});

test('a refused claim says why, and can be tried again as it is', async () => {
  const { api, sites } = await openPairing();
  api.state.rejectClaims = 'gatewayOffline';
  await tap('Pair');
  expect(screen.getByText('Gateway offline')).toBeOnTheScreen();
  api.state.rejectClaims = 'codeUnknown';
  await tap('Pair');
  expect(screen.getByText('Code unknown')).toBeOnTheScreen();

  api.state.rejectClaims = undefined;
  await tap('Pair');
  expect(sites()).toHaveLength(1);
});

test('typed text outlives a failed save, and is not dropped unasked', async () => {
  const { api } = await writeTicket();
  api.airplaneMode = true;
  await tap('Send ticket');
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();

  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Is this normal?')).toBeOnTheScreen();
  await tap('Back');
  await tap('Discard');
  expect(screen.getByText('Your tickets')).toBeOnTheScreen();
});

test('another site opens only once an unsaved form in any tab is given up', async () => {
  const { api, session } = await writeTicket();
  await api.addSite(session, FLAT, { name: 'Cabin' });
  await tap('Settings');
  await tap('Home, switch site');
  await tap('Cabin');
  await tap('Stay here');
  await tap(/^Home$/);
  expect(screen.getByDisplayValue('Is this normal?')).toBeOnTheScreen();

  await tap('Settings');
  await tap('Home, switch site');
  await tap('Cabin');
  await tap('Discard');
  expect(screen.getByLabelText('Cabin, switch site')).toBeOnTheScreen();
});

test('a site that is paired beside an unsaved form need not open', async () => {
  const { api } = await writeTicket();
  const gateway = api.addGateway();
  await gateway.simulator.reportNow();
  await tap('Settings');
  await tap('Pair another installation');
  await tap('Use my location');
  await fill({
    'Pairing code': gateway.pairingCode,
    'Site name': 'Cabin',
    'Solar capacity': '4',
  });
  await tap('Pair');
  await tap('Stay here');
  expect(screen.getByText('Cabin is paired')).toBeOnTheScreen();
  await tap(/^Home$/);
  expect(screen.getByDisplayValue('Is this normal?')).toBeOnTheScreen();
});

test('a file that the picker gives no name is imported without one', async () => {
  const { services } = await ownersPhone();
  const file = { name: 'copy.csv', uri: '', sizeBytes: 12, isNameless: true };
  services.filePicker.pick = async () => file;
  await launch(services);
  await tap('Settings');
  await tap('Import history');
  await tap('Choose a file');
  expect(screen.getByText(/ in your file$/)).toBeOnTheScreen();
  await tap('Import this file');
  await tap('Done');
  expect(screen.getByText('Plain CSV')).toBeOnTheScreen();
});

test('a save that fails after its form was left is still told of', async () => {
  const { api } = await writeTicket();
  api.calls.createTicket = () =>
    new Promise((_, reject) => setTimeout(reject, 5000, new NetworkError()));
  await tap('Send ticket');
  await tap('Back');
  await pass(5000);
  expect(screen.getByText('That did not go through')).toBeOnTheScreen();
});

test("a double tap sends one ticket, with the app's version and the phone's model", async () => {
  const { api } = await writeTicket();
  const createTicket = jest.spyOn(api.calls, 'createTicket');
  fireEvent.press(screen.getByText('Send ticket'));
  fireEvent.press(screen.getByText('Send ticket'));
  await pass();
  expect(createTicket.mock.calls).toMatchObject([
    [{ body: { appVersion: '1.2.3', deviceModel: 'Test phone' } }],
  ]);
  expect(screen.getByText('A question')).toBeOnTheScreen();
});
