import { openAirportSheet, typeOnKeypad } from '../support/airports';
import { captureState } from '../support/captureState';
import { pressButtons } from '../support/pressButtons';
import { openPanel } from '../support/preview';

const PHONE_SIZES = ['smallPhone', 'phone'];

function captureSheet(stateName, { scenario, settings, enterText, sizeNames }) {
  const reachState = async (page, colorMode) => {
    await openPanel(page, { scenario, settings: { colorMode, ...settings } });
    await openAirportSheet(page);
    await enterText?.(page);
  };
  captureState(stateName, reachState, sizeNames);
}

captureState('airport-chip', (page, colorMode) =>
  openPanel(page, { settings: { colorMode, lastAirportCode: 'KSJC' } }),
);
captureSheet('airport-sheet', {});
captureSheet('airport-sheet-selected', { settings: { lastAirportCode: 'KPAO' } });
captureSheet('airport-sheet-metric', {
  settings: { lastAirportCode: 'EGLL', units: 'm_kmh', headingRef: 'true' },
  sizeNames: PHONE_SIZES,
});
captureSheet('airport-sheet-no-position', {
  scenario: 'locationDenied',
  settings: { lastAirportCode: 'KPAO' },
});
captureSheet('airport-keypad', { enterText: (page) => typeOnKeypad(page, 'SFO') });
captureSheet('airport-keypad-digits', {
  async enterText(page) {
    await typeOnKeypad(page, 'E');
    await pressButtons(page, '123', '1');
  },
  sizeNames: PHONE_SIZES,
});
captureSheet('airport-not-found', {
  enterText: (page) => typeOnKeypad(page, 'ZZZZ'),
  sizeNames: PHONE_SIZES,
});
