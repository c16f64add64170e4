import { captureState } from '../support/captureState';
import { pressButtons } from '../support/pressButtons';
import { openPanel } from '../support/preview';

const STORED_SETTINGS = {
  windFromDeg: 270,
  windSpeed: 12,
  altSource: 'baro',
  pressureUnit: 'inhg',
};

/** The scenario of each state, and the buttons that lead to it from Settings. */
const STATES = {
  settings: ['track360'],
  'settings-no-barometer': ['noBarometer'],
  'settings-wind': ['track360', /^Direction/, '3', '1', '0', '1', '8'],
  'settings-wind-refused': ['track360', /^Direction/, '4', '0', '0', 'Set'],
  'settings-wind-discard': ['track360', /^Direction/, '3', 'Close'],
  'settings-altimeter': ['track360', /^Altimeter setting/],
  'settings-altimeter-refused': ['track360', /^Altimeter setting/, '9', '9', '2', 'Set'],
  'settings-realign': ['track360', 'Realign'],
  about: ['track360', 'About'],
};

for (const [stateName, [scenario, ...buttonNames]] of Object.entries(STATES)) {
  captureState(stateName, async (page, colorMode) => {
    await openPanel(page, { scenario, settings: { ...STORED_SETTINGS, colorMode } });
    await pressButtons(page, 'Settings', ...buttonNames);
  });
}

captureState('settings-microphone-denied', async (page, colorMode) => {
  await openPanel(page, { scenario: 'microphoneDenied', settings: { colorMode } });
  await pressButtons(page, 'Settings');
  await page.getByText(/^The microphone is not allowed/).scrollIntoViewIfNeeded();
});
