import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { SCENARIOS } from '../../dev/scenarios';
import { advanceTime, renderApp } from './renderApp';

const RENDER_DELAY_S = 0.05;

/** Presses the buttons with these names, in order. */
export async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime(RENDER_DELAY_S);
  }
}

export async function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(RENDER_DELAY_S);
}

export function typeOnKeypad(text) {
  for (const key of text)
    fireEvent.press(screen.getByLabelText(key === '.' ? 'Decimal point' : key));
}

/** The stored `settings` or `calibration`. */
export function readStoredState(services, storeName) {
  return JSON.parse(services.keyValueStorage.items.get(`levelwing.${storeName}`)).state;
}

/** Starts the app again with new fakes and the storage of `services`. */
export function restartApp({ keyValueStorage }, scenario = 'parked') {
  screen.unmount();
  return renderApp({
    services: { ...createFakeServices(SCENARIOS[scenario] ?? scenario), keyValueStorage },
  });
}
