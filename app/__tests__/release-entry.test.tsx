import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { fill, pass, tap } from './support/phone';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  setUser: jest.fn(),
  notify: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => false,
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('react-native-camera-kit', () => ({}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async () => false,
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-share', () => ({}));

test('the release entry opens at sign-in, and keeps the token in the keychain', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.spyOn(globalThis, 'fetch').mockImplementation(async url => {
    const reply = url.endsWith('/v1/auth/sign-in')
      ? { token: 'the-token', user: { id: '1' } }
      : [];
    return { status: 200, text: async () => JSON.stringify(reply) };
  });
  require('../index');
  const [name, provideRoot] = register.mock.lastCall!;
  const Root = provideRoot();
  render(<Root />);
  await pass();

  await fill({ 'E-mail': 'owner@example.com', Password: 'a long password' });
  await tap('Sign in');
  await pass();
  expect(name).toBe('Noonwatt');
  expect(screen.getByText('Pair installation')).toBeOnTheScreen();
  expect(
    require('react-native-keychain').setGenericPassword.mock.lastCall[1],
  ).toContain('the-token');
});
