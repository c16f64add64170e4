import { openAirportSheet, typeOnKeypad } from '../support/airports';
import { captureState } from '../support/captureState';
import { pressButtons } from '../support/pressButtons';
import { openPanel } from '../support/preview';

function captureSheet(stateName, { scenario, settings, enterText }) {
  const reachState = async (page, colorMode) => {
    await openPanel(page, { scenario, settings: { colorMode, ...settings } });
    await openAirportSheet(page);
    await enterText?.(page);
  };
  captureState(stateName, reachState);
}

captureState('airport-chip', (page, colorMode) =>
  openPanel(page, { settings: { colorMode, lastAirportCode: 'KSJC' } }),
);
captureSheet('airport-sheet', {});
captureSheet('airport-sheet-selected', { settings: { lastAirportCode: 'KPAO' } });
captureSheet('airport-sheet-metric', {
  settings: { lastAirportCode: 'EGLL', units: 'm_kmh', headingRef: 'true' },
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
});
captureSheet('airport-not-found', {
  enterText: (page) => typeOnKeypad(page, 'ZZZZ'),
});
