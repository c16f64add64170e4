import { act, screen } from '@testing-library/react-native';
import { PALETTES } from '../../src/theme/palettes';
import {
  getPanelElement,
  INCLUDE_HIDDEN,
  isDrawn,
  readAttitude,
  readAttitudeFailure,
  readDigits,
  readStyle,
  readTransform,
} from '../support/readPanel';
import { advanceTime, renderPanel } from '../support/renderApp';
import { pressButtons } from '../support/userActions';

/** Stops all samples and snapshots, as a blocked JavaScript thread does. Frames continue. */
function blockSnapshots({ system }) {
  return jest.spyOn(system, 'getMonotonicTimeMs').mockReturnValue(system.getMonotonicTimeMs());
}

describe('attitude failure', () => {
  test('a stopped gyro removes the horizon within 0.6 s and names the cause', async () => {
    const { simulator } = await renderPanel({ scenario: 'track360' });
    expect(readAttitudeFailure()).toBeNull();
    simulator.setSensorEnabled('gyro', false);
    await advanceTime(0.6);

    expect(readAttitude()).toBeNull();
    expect(readAttitudeFailure()).toBe('ATTITUDE FAIL No data from the gyro');
    expect(screen.getByRole('alert', { name: /ATTITUDE FAIL/ })).toBeOnTheScreen();
  });

  test('the roll scale is removed with the horizon', async () => {
    await renderPanel({ scenario: 'noGyro' });

    expect(isDrawn(getPanelElement('roll-indicator'))).toBe(false);
  });

  test('a device without a gyro keeps its other instruments', async () => {
    await renderPanel({ scenario: { flight: { outages: [{ sensor: 'gyro' }] } } });

    expect(readAttitudeFailure()).toBe('ATTITUDE FAIL No data from the gyro');
    expect(readDigits('speed')).toBe('100');
    expect(readDigits('altitude')).toBe('3500');
  });

  test('a moved device fails the horizon, which then returns by itself', async () => {
    await renderPanel({ scenario: 'deviceMoved' });
    await advanceTime(11.5);
    expect(readAttitudeFailure()).toMatch(/^ATTITUDE FAIL Device moved/);

    await advanceTime(25);
    expect(Math.abs(readAttitude().rollDeg)).toBeLessThan(3);
  });
});

test('a moved device shows neither slip nor G load', async () => {
  await renderPanel({ scenario: 'deviceMoved' });
  await advanceTime(11.5);

  expect(isDrawn(getPanelElement('slip-ball'))).toBe(false);
  expect(readDigits('current-load')).toBe('---');
});

describe('watchdog', () => {
  test('it blanks every instrument 0.5 s after the last snapshot', async () => {
    blockSnapshots(await renderPanel({ scenario: 'track360' }));
    await advanceTime(0.4);
    expect(readAttitude()).not.toBeNull();

    await advanceTime(0.15);
    expect(readAttitude()).toBeNull();
    expect(readAttitudeFailure()).toBe('ATTITUDE FAIL The display is not updating');
    expect(['speed', 'altitude', 'heading'].map(readDigits)).toEqual(['---', '---', '---']);
  });

  test('the instruments return when snapshots resume', async () => {
    const clockSpy = blockSnapshots(await renderPanel({ scenario: 'track360' }));
    await advanceTime(1);
    expect(readAttitude()).toBeNull();

    clockSpy.mockRestore();
    await advanceTime(0.1);

    expect(readAttitude()).not.toBeNull();
    expect(readDigits('speed')).toBe('100');
  });

  test('the horizon is removed on entering the background', async () => {
    const { system } = await renderPanel({ scenario: 'track360' });
    await act(async () => system.setForeground(false));
    await advanceTime(0.1);

    expect(readAttitude()).toBeNull();
  });

  test('no old horizon shows on return from the background', async () => {
    const services = await renderPanel({ scenario: 'track360' });
    blockSnapshots(services);
    await act(async () => services.system.setForeground(false));
    await act(async () => services.system.setForeground(true));
    await advanceTime(0.1);

    expect(readAttitude()).toBeNull();
  });
});

describe('horizon chip', () => {
  const getChipElement = (testID) => screen.getByTestId(testID, INCLUDE_HIDDEN);

  async function renderSettings(scenario) {
    const services = await renderPanel({ scenario });
    await pressButtons('Settings');
    return services;
  }

  test('it follows the roll', async () => {
    await renderSettings('tableRoll');
    await advanceTime(8);

    expect(isDrawn(getChipElement('chip-attitude'))).toBe(true);
    expect(readTransform(getChipElement('chip-horizon'), 'rotate')).toBeCloseTo(-20, 0);
  });

  test('a stopped gyro removes its horizon', async () => {
    const { simulator } = await renderSettings('track360');
    simulator.setSensorEnabled('gyro', false);
    await advanceTime(0.6);

    expect(isDrawn(getChipElement('chip-attitude'))).toBe(false);
  });

  test('the watchdog removes its horizon', async () => {
    blockSnapshots(await renderSettings('track360'));
    await advanceTime(0.55);

    expect(isDrawn(getChipElement('chip-attitude'))).toBe(false);
  });

  test('a degraded attitude gives it an amber ring', async () => {
    await renderSettings({ flight: { sensorErrors: { sampleRateHz: 5 } } });

    expect(readStyle(getChipElement('chip-ring')).borderColor).toBe(PALETTES.day.cautionFlag);
  });

  test('one tap returns to the panel from two screens above it', async () => {
    await renderSettings('track360');
    await pressButtons(/^About/);
    await pressButtons('Panel');

    expect(screen.getByRole('button', { name: 'Zero the pitch' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back', includeHiddenElements: true })).toBeNull();
  });
});
