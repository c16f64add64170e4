import { act, cleanup, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../App';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

const PHONE_WINDOW = { width: 844, height: 390 };
export const TABLET_PORTRAIT_WINDOW = { width: 820, height: 1180 };

const ALIGNMENT_DURATION_S = 10;
const TIME_STEP_MS = 250;

// Reanimated unregisters styles and frame callbacks on the next frame. Unless that frame runs
// before the next test replaces the fake clock, the watchdog's frame loop never starts again.
afterEach(() => {
  cleanup();
  jest.advanceTimersByTime(50);
});

/** Advances the fake clock in steps, so that promises and renders interleave with the samples. */
export async function advanceTime(durationS) {
  for (let remainingMs = durationS * 1000; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)));
  }
}

/**
 * Renders the whole app on fakes and a fake clock, and returns the fakes.
 * `scenario` is a name or an object, and has no effect if `services` is given.
 */
export async function renderApp({
  scenario = 'default',
  services = createFakeServices(scenario),
  settings = undefined,
  calibration = undefined,
  window = PHONE_WINDOW,
} = {}) {
  jest.useFakeTimers();
  Dimensions.set({ window: { ...window, scale: 2, fontScale: 1 } });
  for (const [name, state] of Object.entries({ settings, calibration })) {
    if (state === undefined) continue;
    const storedValue = JSON.stringify({ state, version: 1 });
    await services.keyValueStorage.setItem(`levelwing.${name}`, storedValue);
  }
  render(<App services={services} />);
  await advanceTime(0.25);
  return services;
}

/** Renders the app with the disclaimer accepted, and waits until alignment has ended. */
export async function renderPanel({ settings = {}, ...options } = {}) {
  const services = await renderApp({
    ...options,
    settings: { disclaimerAccepted: true, ...settings },
  });
  await waitForAlignment();
  return services;
}

export function waitForAlignment() {
  return advanceTime(ALIGNMENT_DURATION_S + 1);
}

/** Starts the app again with new fakes and the stored values of `services`. */
export function restartApp({ keyValueStorage }, scenario = 'parked') {
  screen.unmount();
  return renderApp({ services: { ...createFakeServices(scenario), keyValueStorage } });
}

/** The stored `settings`, `calibration` or `recordings`. */
export function readStoredState(services, storeName) {
  return JSON.parse(services.keyValueStorage.items.get(`levelwing.${storeName}`)).state;
}
