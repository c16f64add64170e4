import { act, screen } from '@testing-library/react-native';
import { readTape } from '../support/readPanel';
import {
  advanceTime,
  readStoredState,
  renderPanel,
  restartApp,
  waitForAlignment,
} from '../support/renderApp';
import { pressButtons, selectOption } from '../support/userActions';

const getOption = (name) => screen.getByRole('radio', { name });

async function openSettings(options = {}) {
  const services = await renderPanel({ scenario: 'track360', ...options });
  await pressButtons('Settings');
  return services;
}

describe('stored settings', () => {
  const CHANGED_OPTIONS = [
    'Night',
    'm · km/h',
    'True',
    'Magnetic sensor',
    'Local',
    'Barometric',
    'Ground',
    'Audio off',
  ];

  test('keeps every option across a restart', async () => {
    const services = await openSettings();
    for (const name of CHANGED_OPTIONS) await selectOption(name);

    await restartApp(services);
    await waitForAlignment();
    await pressButtons('Settings');

    for (const name of CHANGED_OPTIONS) expect(getOption(name)).toBeChecked();
  });

  test('applies a change whose write fails, and says that it is not saved', async () => {
    const { keyValueStorage } = await openSettings();
    keyValueStorage.shouldFailWrites = true;

    await selectOption('ft · mph');

    expect(readTape('speed').unit).toBe('mph');
    expect(screen.getByText(/^Not saved on this device/)).toBeOnTheScreen();
  });

  test('resets only an invalid stored field', async () => {
    await openSettings({ settings: { colorMode: 'night', qnhHpa: 'high' } });

    expect(getOption('Night')).toBeChecked();
    expect(screen.getByText('1013.25 hPa')).toBeOnTheScreen();
  });
});

describe('missing sensors', () => {
  test.each([
    ['noBarometer', { altSource: 'baro' }, 'Barometric', 'GPS', /No barometer data/],
    [
      'noMagnetometer',
      { headingSource: 'magnetometer' },
      'Magnetic sensor',
      'GPS track',
      /No data from a magnetic sensor/,
    ],
  ])('forces GPS in scenario %s', async (scenario, settings, disabledName, forcedName, reason) => {
    await openSettings({ scenario, settings });

    expect(getOption(disabledName)).toBeDisabled();
    expect(getOption(forcedName)).toBeChecked();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });
});

describe('brightness', () => {
  test('is reduced only while NVC is selected', async () => {
    const { display } = await openSettings();

    await selectOption('NVC');
    expect(display.isBrightnessReduced).toBe(true);
    await selectOption('Night');
    expect(display.isBrightnessReduced).toBe(false);
  });
});

describe('audio recording', () => {
  async function openWithoutMicrophone(scenario, permission) {
    const services = await renderPanel({ scenario, settings: { audioEnabled: false } });
    services.audioRecorder.permission = permission;
    await pressButtons('Settings');
    await selectOption('Audio on');
    return services;
  }

  test('asks for the microphone when switched on while parked', async () => {
    const { audioRecorder } = await openWithoutMicrophone('parked', 'undetermined');

    expect(audioRecorder.requestCount).toBe(1);
  });

  test('is switched on without a prompt in flight', async () => {
    const services = await openWithoutMicrophone('track360', 'undetermined');

    expect(services.audioRecorder.requestCount).toBe(0);
    expect(readStoredState(services, 'settings').audioEnabled).toBe(true);
    expect(screen.getByText(/Allow it after landing/)).toBeOnTheScreen();
  });

  test('links to the system settings after a refusal', async () => {
    const { system } = await openWithoutMicrophone('parked', 'denied');

    await pressButtons('Open device settings');

    expect(system.openAppSettingsCount).toBe(1);
  });

  test('removes the notice when the permission is granted outside the app', async () => {
    const { audioRecorder, system } = await openWithoutMicrophone('parked', 'denied');

    audioRecorder.permission = 'granted';
    await act(async () => {
      system.setForeground(false);
      system.setForeground(true);
    });

    expect(screen.queryByText(/The microphone is not allowed/)).toBeNull();
  });
});

describe('Realign', () => {
  const queryAlignment = () => screen.queryByText('Hold the device still');

  test('aligns for 10 s and returns to the panel', async () => {
    await openSettings({ scenario: 'parked' });

    await pressButtons('Realign');
    await advanceTime(9);
    expect(queryAlignment()).toBeOnTheScreen();
    await advanceTime(1.5);
    expect(screen.getByTestId('instrument-panel')).toBeOnTheScreen();
  });

  test('asks first in flight', async () => {
    await openSettings();

    await pressButtons('Realign');
    expect(queryAlignment()).toBeNull();
    await pressButtons('Realign now');
    expect(queryAlignment()).toBeOnTheScreen();
  });
});

describe('About', () => {
  test('shows the version, the disclaimer and the data credits', async () => {
    const { system } = await openSettings();

    await pressButtons('About');

    for (const text of [`Version ${system.appVersion}`, /^Not certified/, /OurAirports.*ODbL/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});
