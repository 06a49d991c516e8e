import {
  describeBatteryFlow,
  whyNoGridCharge,
} from '../../src/presentation/screens/battery/battery-words';
import {
  describeDevice,
  summariseDevices,
} from '../../src/presentation/screens/devices/device-words';
import {
  overridesFor,
  timeBlock,
} from '../../src/presentation/screens/optimisation/block-words';
import { planHeadline } from '../../src/presentation/screens/optimisation/plan-headline';
import { format, inHours, NOON, plain } from '../support/formats';

describe('the plan', () => {
  const wording = { format, now: NOON, devices: [], rules: [] };
  const car = {
    target: 'charger',
    action: 'charge',
    reason: 'cheapest',
    start: inHours(-1),
    end: inHours(2),
  };
  const battery = {
    target: 'battery',
    action: 'auto',
    reason: 'own_use',
    start: inHours(8),
    end: inHours(18),
  };
  const headline = (blocks, charger, optimisationMode = 'auto') =>
    planHeadline({ optimisationMode, blocks }, { ...wording, charger });

  test('opens with what runs now, or says that it is not run', () => {
    const charger = { state: 'charging' };
    expect(headline([car, battery], charger).title).toBe(
      'Car charges until 14:00',
    );
    expect(headline([car], charger, 'manual').title).toBe(
      'The plan is shown, not run',
    );
  });

  test('with nothing planned, advises only on what the site has', () => {
    const advice = site =>
      planHeadline(
        { optimisationMode: 'auto', blocks: [] },
        { ...wording, site },
      ).detail;
    expect(advice({})).not.toMatch(/charging|battery/);
    expect(advice({ hasCharger: true, hasBattery: true })).toMatch(
      /charging schedule.*battery/,
    );
  });

  test.each([
    [{ state: 'idle' }, /plugged in/],
    [{ state: 'fault' }, /fault clears/],
    [{ state: 'paused', hold: 'stop' }, /back to automatic/],
  ])('does not claim that the car charges with %j', (charger, condition) => {
    expect(headline([car, battery], charger).title).toBe(
      'Battery covers your use from 20:00',
    );
    expect(headline([car], charger).detail).toMatch(condition);
  });

  test('names the last day only of a block that lasts a day or more', () => {
    expect(timeBlock(battery, wording)).toBe('20:00–06:00');
    expect(timeBlock({ ...car, end: inHours(25) }, wording)).toBe(
      'Now–13:00 tomorrow',
    );
  });

  test('offers a boost for a heat pump, and not for a socket', () => {
    const actionsOf = kind =>
      overridesFor({ target: 'device', targetId: 'a' }, [
        { id: 'a', kind },
      ]).map(({ action }) => action);
    expect(actionsOf('heat_pump')).toContain('boost');
    expect(actionsOf('socket')).toEqual(['on', 'off']);
  });
});

describe('the battery', () => {
  test.each([
    [-2000, 'Charging at 2 kW'],
    [400, 'Discharging at 400 W'],
    [12, 'Resting'],
    [null, 'Power not reported'],
  ])('at %d W reads "%s"', (powerW, words) => {
    expect(plain(describeBatteryFlow(powerW, format))).toBe(words);
  });

  test('charges from the grid only with a known level, short of full', () => {
    expect(whyNoGridCharge(0)).toBeNull();
    expect(whyNoGridCharge(99)).toMatch(/full/);
    expect(whyNoGridCharge(null)).toMatch(/reports its level/);
  });
});

describe('devices', () => {
  const socket = {
    kind: 'socket',
    controllable: true,
    isOn: true,
    powerW: 1800,
  };

  test.each([
    [{}, 'On at 1.8 kW'],
    [{ isOn: false }, 'Off'],
    [{ isOn: null }, 'Not reporting'],
    [{ kind: 'heat_pump', action: 'boost' }, 'Boosted at 1.8 kW'],
    [{ controllable: false, powerW: 0 }, 'Idle'],
  ])('%j reads "%s"', (fields, words) => {
    expect(plain(describeDevice({ ...socket, ...fields }, format))).toBe(words);
  });

  test('unmeasured use is not summed to zero', () => {
    expect(summariseDevices([{ ...socket, todayWh: null }], format).title).toBe(
      'No use measured yet today',
    );
  });
});
