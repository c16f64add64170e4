import { act, screen } from '@testing-library/react-native';
import {
  readAttitude,
  readDigits,
  readFlags,
  readPanelText,
  readPanelTransform,
  readTape,
  readTapeLabels,
} from '../support/readPanel';
import { advanceTime, renderPanel } from '../support/renderApp';
import { pressButtons } from '../support/userActions';

async function renderPanelWithoutGps(flight = {}) {
  const services = await renderPanel({ scenario: { flight } });
  services.simulator.setSensorEnabled('gps', false);
  await advanceTime(3.5);
  return services;
}

test('steady flight raises no flag', async () => {
  await renderPanel({ scenario: 'track360' });
  await advanceTime(10);

  expect(readFlags()).toEqual([]);
});

describe('CROSS-CHECK', () => {
  test('a degraded horizon stays, with the flag and its reason', async () => {
    await renderPanel({ scenario: { flight: { sensorErrors: { sampleRateHz: 5 } } } });

    expect(readAttitude()).not.toBeNull();
    expect(readFlags()).toEqual(['CROSS-CHECK Slow sensors']);
  });

  test('a failed horizon replaces the flag at once', async () => {
    const scenario = { flight: { sensorErrors: { sampleRateHz: 5 } } };
    const { simulator } = await renderPanel({ scenario });
    simulator.setSensorEnabled('gyro', false);
    await advanceTime(0.6);

    expect(readFlags()).toEqual([]);
  });
});

describe('NO GPS', () => {
  test('the flag shows and the GPS values are removed, while the horizon stays', async () => {
    await renderPanelWithoutGps();

    expect(readFlags()).toContain('NO GPS');
    for (const name of ['speed', 'altitude', 'vertical-speed', 'heading']) {
      expect(readDigits(name)).toBe('---');
    }
    expect(['speed', 'altitude', 'heading'].flatMap(readTapeLabels)).toEqual([]);
    expect(readAttitude()).not.toBeNull();
  });

  test('the flag clears with the next fix', async () => {
    const { simulator } = await renderPanelWithoutGps();
    simulator.setSensorEnabled('gps', true);
    await advanceTime(1.5);

    expect(readFlags()).not.toContain('NO GPS');
    expect(readDigits('speed')).toBe('100');
  });

  test('the turn-rate bar stays', async () => {
    await renderPanelWithoutGps({ maneuvers: [{ durationS: 10 }, { durationS: 60, rollDeg: 15 }] });

    expect(readPanelTransform('turn-rate-bar', 'translateX')).toBeGreaterThan(30);
  });

  test('Use BARO restores the altitude', async () => {
    await renderPanelWithoutGps();
    await pressButtons('Use BARO');

    expect(readTape('altitude')).toMatchObject({ value: '3500', source: 'BARO' });
    expect(screen.queryByRole('button', { name: 'Use BARO' })).toBeNull();
  });

  test('Use compass restores the heading', async () => {
    await renderPanelWithoutGps();
    await pressButtons('Use compass');

    expect(Math.abs(readDigits('heading') - 347)).toBeLessThanOrEqual(2);
    expect(readPanelText('heading-tags')).toBe('HDG MAG');
  });

  test('Use compass selects magnetic while no position gives the variation', async () => {
    await renderPanel({ scenario: 'locationDenied', settings: { headingRef: 'true' } });
    await pressButtons('Use compass');

    expect(readDigits('heading')).toMatch(/^\d{3}$/);
    expect(readPanelText('heading-tags')).toBe('HDG MAG');
  });

  test('an absent sensor is not offered', async () => {
    await renderPanelWithoutGps({ outages: [{ sensor: 'barometer' }, { sensor: 'magnetometer' }] });

    expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();
  });
});

describe('location banner', () => {
  test.each([
    ['locationDenied', /^Location denied/],
    ['approximateLocation', /^Precise location off/],
    ['locationServicesOff', /^Location is off/],
  ])('%s names the cause and opens the system settings', async (scenario, name) => {
    const { system } = await renderPanel({ scenario });
    await pressButtons(name);

    expect(system.openAppSettingsCount).toBe(1);
  });

  test('it is removed on return from granting access', async () => {
    const { system, location } = await renderPanel({ scenario: 'locationDenied' });
    await act(async () => system.setForeground(false));
    location.access = 'granted';
    await act(async () => system.setForeground(true));

    expect(screen.queryByRole('button', { name: /^Location/ })).toBeNull();
  });

  test('it prompts when access has not been asked for', async () => {
    const flight = { initialState: { speedKt: 0, isOnGround: true } };
    await renderPanel({ scenario: { flight, locationAccess: 'undetermined' } });
    await pressButtons('Location needed. Allow');
    await advanceTime(2);

    expect(readDigits('speed')).toBe('0');
  });
});

test('a pressurised cabin reads its own altitude, with CHECK ALT', async () => {
  const flight = { initialState: { altitudeFt: 20_000 }, cabinAltitudeFt: 7990 };
  await renderPanel({ scenario: { flight }, settings: { altSource: 'baro' } });

  expect(Math.abs(readDigits('altitude') - 7990)).toBeLessThanOrEqual(10);
  expect(readFlags()).toContain('CHECK ALT BARO and GPS disagree');
});

test('a magnet beside the compass raises CHECK HDG', async () => {
  const flight = { sensorErrors: { magnetometerBiasUt: [150, 0, 0] } };
  await renderPanel({ scenario: { flight }, settings: { headingSource: 'magnetometer' } });

  expect(readFlags()).toContain('CHECK HDG Magnetic interference');
});

test.each([
  [{ level: 0.82, isCharging: false }, 'Battery 82%'],
  [{ level: 0.08, isCharging: false }, 'Battery low, 8%'],
  [{ level: 0.08, isCharging: true }, 'Battery 8%, charging'],
  [{ level: null, isCharging: false }, 'Battery ---'],
])('battery state %j reads "%s"', async (batteryState, name) => {
  const { battery } = await renderPanel({ scenario: 'parked' });
  await act(async () => battery.setState(batteryState));

  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});
