import { MemoryApi } from '@noonwatt/dev/memory/memory-api';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Modal, Text } from 'react-native';
import {
  fill,
  launch,
  ownersPhone,
  pass,
  phoneWith,
  tap,
} from './support/phone';

const listeners = new Set<() => unknown>();
jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

/** As on Android: an open modal gets the press, else the newest listener that takes it. */
async function pressBack() {
  const modal = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(({ props }) => props.visible);
  await act(async () => {
    if (modal) modal.props.onRequestClose();
    else [...listeners].reverse().some(listener => listener());
  });
  await pass();
}

test('back closes a sheet, then a screen, then returns to the first tab', async () => {
  await launch((await ownersPhone()).services);
  await tap('Settings');
  await tap('Import history');
  await tap('From anywhere else');

  await pressBack();
  expect(screen.queryByText('The plain layout')).toBeNull();
  expect(screen.getByText('Choose a file')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByText('Export my data')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});

test('back asks before typed text is lost, and a second press keeps it', async () => {
  await launch((await ownersPhone()).services);
  await tap('Support');
  await tap('Open a ticket');
  await fill({ Subject: 'A question' });

  await pressBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByDisplayValue('A question')).toBeOnTheScreen();
});

test('back turns the camera off, and leaves the pairing form as it was', async () => {
  const api = new MemoryApi();
  const { services } = phoneWith(api, api.addUser('new@example.com'));
  const codeScanner = {
    requestPermission: async () => true,
    Viewfinder: () => <Text>The camera</Text>,
  };
  await launch({ ...services, codeScanner });
  await fill({ 'Site name': 'Cottage' });
  await tap('Scan');
  expect(screen.getByText('The camera')).toBeOnTheScreen();

  await pressBack();
  expect(screen.queryByText('The camera')).toBeNull();
  expect(screen.getByDisplayValue('Cottage')).toBeOnTheScreen();
});
