import type { AppServices } from '../services/appServices';
import { combineSubscriptions, type Unsubscribe } from '../utils/EventChannel';
import { createAirportRuntime } from './airportRuntime';
import { connectLandscapeLock } from './connectLandscapeLock';
import { connectSettings } from './connectSettings';
import { createCoreRuntime } from './coreRuntime';
import { createRecordingRuntime } from './recordingRuntime';

/** Everything that outlives a screen. */
export type AppRuntime = ReturnType<typeof createAppRuntime>;

export function createAppRuntime(services: AppServices) {
  const core = createCoreRuntime(services);
  const airports = createAirportRuntime(core);
  const recordings = createRecordingRuntime(core, airports);
  return {
    ...core,
    airports,
    recordings,

    async loadStoredState(): Promise<void> {
      await Promise.all([core.settingsStore.load(), core.calibrationStore.load()]);
      // A failed read of the settings has the same effect through their defaults.
      if (core.settingsStore.isLoaded() && !core.calibrationStore.isLoaded()) {
        core.settingsStore.setState({ disclaimerAccepted: false });
      }
    },

    /** Starts the background work. Call it after `loadStoredState` and the first render. */
    start(): Unsubscribe {
      return combineSubscriptions([
        connectSettings(core),
        connectLandscapeLock(core),
        airports.start(),
        recordings.start(),
        () => core.flightSession.stop(),
      ]);
    },
  };
}
