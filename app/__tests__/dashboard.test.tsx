import { createFormats } from '@noonwatt/core/format';
import { FLAT } from '@noonwatt/dev/simulator/sites';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  describeFlows,
  liveFlowsOf,
} from '../src/presentation/screens/dashboard/live-flows';
import { launch, ownersPhone, pass, tap } from './support/phone';

function setAppState(state) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
}

test.each([
  [{ solarW: 1700, gridW: -1200 }, 'Running on solar, exporting 1.2 kW'],
  [
    { solarW: 3000, batteryW: -2500, gridW: 8 },
    'Running on solar, charging the battery',
  ],
  [{ solarW: 300, batteryW: 900 }, 'Running on the battery and solar'],
  [{ solarW: 30, gridW: 7400 }, 'Running on the grid, importing 7.4 kW'],
  [{ solarW: -4, gridW: 12 }, 'Using next to nothing'],
])('%j reads "%s"', (watts, sentence) => {
  const format = createFormats({ timezone: 'UTC', currency: 'EUR' });
  expect(describeFlows(liveFlowsOf(watts), format).title).toBe(sentence);
});

test('a site shows only the parts that it has', async () => {
  await launch((await ownersPhone(FLAT)).services);
  expect(screen.getByText('Grid import')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Solar|Battery|Charger),/)).toBeNull();
});

test('it polls every ten seconds, and only while it can be seen', async () => {
  const { api, services } = await ownersPhone();
  const getLive = jest.spyOn(api.calls, 'getLive');
  await launch(services);
  await pass(9000);
  expect(getLive).toHaveBeenCalledTimes(1);
  await pass(1000);
  expect(getLive).toHaveBeenCalledTimes(2);

  setAppState('background');
  await pass(30_000);
  expect(getLive).toHaveBeenCalledTimes(2);
  setAppState('active');
  await pass();
  expect(getLive).toHaveBeenCalledTimes(3);

  await tap('Settings');
  await pass(30_000);
  expect(getLive).toHaveBeenCalledTimes(3);
});

test('the chosen power unit shows at once, and after a relaunch', async () => {
  const { services } = await ownersPhone(FLAT);
  await launch(services);
  await tap('Settings');
  await tap('kW');
  await tap('Home');
  expect(screen.getByLabelText(/^Grid import, [\d.]+ kW/)).toBeOnTheScreen();
  await launch(services);
  expect(screen.getByLabelText(/^Grid import, [\d.]+ kW/)).toBeOnTheScreen();
});

test('a gateway with a wrong clock is named as the cause', async () => {
  const { api, services } = await ownersPhone();
  const { getLive } = api.calls;
  api.calls.getLive = async request => ({
    ...(await getLive(request)),
    clockFault: true,
  });
  await launch(services);
  expect(screen.getByText("The gateway's clock is wrong")).toBeOnTheScreen();
});

test('on a slow network an old saved dashboard does not pass for live', async () => {
  const { api, services } = await ownersPhone();
  await launch(services);
  expect(screen.getByText('Live')).toBeOnTheScreen();

  api.calls.getLive = () => new Promise(() => {});
  jest.setSystemTime(Date.now() + 3_600_000);
  await launch(services);
  expect(screen.getByText(/^As of 12:0/)).toBeOnTheScreen();
});
