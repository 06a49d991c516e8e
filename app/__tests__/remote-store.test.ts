import { accountErrors } from '@noonwatt/core/contract';
import { HOUR } from '@noonwatt/core/time';
import { RemoteStore, serverNow } from '../src/presentation/store';
import { launch } from '../src/presentation/store/launch';
import { useReplies } from '../src/presentation/store/remote/replies';
import {
  endSession,
  keepSession,
  useSession,
} from '../src/presentation/store/session.store';
import { ownersPhone } from './support/phone';

const contacts = (phone: string) => ({ phone, sms: '', email: '' });
const written = () => jest.advanceTimersByTimeAsync(0);
const shownBy = (store, request = {}) =>
  useReplies.getState().get(store.keyOf(request))?.data;

/** A store whose calls wait until the test answers them. */
async function slowStore() {
  const phone = await ownersPhone();
  await launch(phone.services);
  const calls = [];
  phone.api.calls.getSupportContacts = () =>
    new Promise((answer, refuse) => calls.push({ answer, refuse }));
  const store = new RemoteStore('getSupportContacts');
  store.hold({});
  return { ...phone, store, calls };
}

test('two screens that ask at once make one call', async () => {
  const { store, calls } = await slowStore();
  void store.load({});
  void store.load({});
  expect(calls).toHaveLength(1);
});

test('a reply that set out before a save never replaces a later one', async () => {
  const { store, calls } = await slowStore();
  const loads = [store.load({}), store.refresh()];
  calls[1].answer(contacts('new'));
  calls[0].answer(contacts('old'));
  await Promise.all(loads);
  expect(shownBy(store)).toEqual(contacts('new'));
});

test('a reply that arrives after signing out is kept nowhere', async () => {
  const { store, calls, files } = await slowStore();
  void store.load({});
  endSession();
  calls[0].answer(contacts('late'));
  await written();
  expect(shownBy(store)).toBeUndefined();
  expect(files.size).toBe(0);
});

test('a late 401 for an earlier session does not end the next one', async () => {
  const { api, store, calls } = await slowStore();
  void store.load({});
  endSession();
  keepSession(api.addUser('next@example.com'));
  calls[0].refuse(accountErrors.signedOut());
  await written();
  expect(useSession.getState().session?.user.email).toBe('next@example.com');
});

test('after a cold start the copy on file shows while the reply is awaited', async () => {
  const { store, services } = await slowStore();
  store.set({}, contacts('saved'));
  await launch(services);
  void store.load({});
  await written();
  expect(shownBy(store)).toEqual(contacts('saved'));
});

test.each([
  ['cut short', (text: string) => text.slice(0, -5)],
  [
    "in an older version's shape",
    (text: string) => text.replace('"sms"', '"text"'),
  ],
])('a file that is %s counts as not there', async (_, spoil) => {
  const { store, services, files } = await slowStore();
  store.set({}, contacts('saved'));
  await launch(services);
  files.set('1.json', spoil(files.get('1.json')!));
  void store.load({});
  await written();
  expect(shownBy(store)).toBeUndefined();
});

test('memory and files keep only the newest requests of a route', async () => {
  const { store: other, files } = await slowStore();
  other.set({}, contacts('kept'));
  const store = new RemoteStore('findPostcode', { keep: 3 });
  const request = (index: number) => ({
    query: { country: 'BE', postcode: `${index}` },
  });
  for (let index = 0; index < 20; index++) {
    store.set(request(index), { name: 'Ghent', lat: index, lon: 0 });
  }
  await written();
  expect([16, 17].map(index => shownBy(store, request(index))?.lat)).toEqual([
    undefined,
    17,
  ]);
  expect(shownBy(other)).toEqual(contacts('kept'));
  expect(
    [...files.values()].filter(text => text.includes('Ghent')),
  ).toHaveLength(3);
});

test("the app follows the server's clock when the phone's is wrong", async () => {
  const { api, services, site } = await ownersPhone();
  api.state.clock.now = () => Date.now() + 5 * HOUR;
  await launch(services);
  await new RemoteStore('getLive').load({ siteId: site.id });
  expect(serverNow()).toBe(Date.now() + 5 * HOUR);
});
