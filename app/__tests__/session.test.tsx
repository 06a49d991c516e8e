import { APP_SIGN_IN_LINK } from '@noonwatt/core/contract';
import { LocalPushChannel } from '@noonwatt/dev/push/local-push-channel';
import { HOME } from '@noonwatt/dev/simulator/sites';
import { act, screen } from '@testing-library/react-native';
import { fill, launch, ownersPhone, pass, tap } from './support/phone';

const onFile = (files: Map<string, string>) => [...files.values()].join();

test('a 401 leads to sign-in, and leaves nothing on the phone', async () => {
  const { api, services, files } = await ownersPhone();
  await launch(services);
  expect(onFile(files)).toContain('gridW');

  api.state.usersByToken.clear();
  await pass(10_000);
  expect(screen.getByText('Sign in')).toBeOnTheScreen();
  expect(files.size).toBe(0);
  expect(await services.tokenVault.read()).toBeNull();
});

test('signing out works without a network', async () => {
  const { api, services, files } = await ownersPhone();
  await launch(services);
  await tap('Settings');
  api.airplaneMode = true;
  await tap('Sign out');
  await tap('Sign out');
  await launch(services);
  expect(screen.getByText('Sign in')).toBeOnTheScreen();
  expect(files.size).toBe(0);
});

test('a site that the user was removed from closes, and leaves the phone', async () => {
  const { api, session, site, services, files } = await ownersPhone(HOME, {
    name: 'Old house',
  });
  await api.addSite(session, HOME, { name: 'New house' });
  await launch(services);
  expect(onFile(files)).toContain('Old house');

  api.state.removeMembers(({ siteId }) => siteId === site.id);
  await pass(10_000);
  await pass();
  expect(screen.getByText('New house')).toBeOnTheScreen();
  expect(onFile(files)).not.toMatch(new RegExp(`Old house|${site.id}`));
});

test('a relaunch opens the site that was last switched to', async () => {
  const { api, session, services } = await ownersPhone();
  await api.addSite(session, HOME, { name: 'Cabin' });
  await launch(services);
  await tap('Home, switch site');
  await tap('Cabin');
  await launch(services);
  expect(screen.getByLabelText('Cabin, switch site')).toBeOnTheScreen();
});

test("the Site list opens on the sites' month, also before it begins in UTC", async () => {
  jest.setSystemTime(Date.parse('2026-07-01T00:30+02:00'));
  const { api, session, services } = await ownersPhone();
  await api.addSite(session, HOME, { name: 'Cabin' });
  await launch(services);
  await tap('Home, switch site');
  await tap('All sites');
  await pass();
  expect(screen.getByText('July 2026')).toBeOnTheScreen();
});

test('a forgotten password is a mailed code and then a new password', async () => {
  const { api, session, services } = await ownersPhone();
  await services.tokenVault.clear();
  await launch(services);
  await fill({ 'E-mail': ' Owner@Example.com', Password: 'not the password' });
  await tap('Sign in');
  expect(screen.getByText(/do not match/)).toBeOnTheScreen();

  await tap('Forgot password?');
  await tap('Send link');
  await fill({ Code: api.state.mailedCodes.get('owner@example.com')! });
  await fill({ 'New password': 'a better password' });
  await tap('Save password');
  expect(api.state.passwords.get(session.user)).toBe('a better password');
  expect(screen.getByText('Your sites')).toBeOnTheScreen();
});

test("a link from a sign-up made elsewhere does not bring that sign-up's password", async () => {
  const { api, services } = await ownersPhone();
  await services.tokenVault.clear();
  await launch(services);
  const body = { email: 'new@example.com', password: 'typed on another phone' };
  const { challengeId } = await api.calls.signUp({ body });
  const confirmCode = jest.spyOn(api.calls, 'confirmCode');

  const [openLink] = jest.mocked(services.links.onOpen).mock.lastCall!;
  const code = api.state.mailedCodes.get(body.email);
  await act(async () =>
    openLink(`${APP_SIGN_IN_LINK}?challengeId=${challengeId}&code=${code}`),
  );
  await pass();
  expect(confirmCode).toHaveBeenCalledWith({
    body: { challengeId, code, discardPassword: true },
  });
});

test('a site that does not load leaves a way to the others', async () => {
  const { api, services } = await ownersPhone();
  api.calls.getSite = () => new Promise(() => {});
  await launch(services);
  await tap('All sites');
  expect(screen.getByText('Your sites')).toBeOnTheScreen();
});

test('push messages show while signed in, and stop at sign-out', async () => {
  const { services } = await ownersPhone();
  const pushChannel = new LocalPushChannel();
  const unregister = jest.spyOn(pushChannel, 'unregister');
  await launch({ ...services, pushChannel });
  await act(async () =>
    pushChannel.emit({ title: 'Charging done', body: '20 kWh' }),
  );
  expect(screen.getByText('Charging done')).toBeOnTheScreen();

  await tap('Settings');
  await tap('Sign out');
  await tap('Sign out');
  expect(unregister).toHaveBeenCalledTimes(1);
});

test('a screen that fails to render is reported, and the others still work', async () => {
  const { api, session, services } = await ownersPhone();
  const crashReporter = { setUserId: jest.fn(), report: jest.fn() };
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const { getLive } = api.calls;
  api.calls.getLive = async request => ({
    ...(await getLive(request)),
    online: false,
    ts: 'no time',
  });
  await launch({ ...services, crashReporter });
  logged.mockRestore();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(crashReporter.setUserId).toHaveBeenCalledWith(session.user.id);
  expect(crashReporter.report).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'RangeError' }),
  );
  await tap('Settings');
  expect(screen.getByText('Export my data')).toBeOnTheScreen();
});
