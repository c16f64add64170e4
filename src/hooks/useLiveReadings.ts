import { useCallback, useEffect, useState } from 'react';
import { useDerivedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { UNKNOWN_READINGS, type ReadingsSource } from '../components/instruments/readings';
import { ReadingsSmoother } from '../components/panel/ReadingsSmoother';
import { combineSubscriptions } from '../utils/EventChannel';
import { useRuntime } from './useRuntime';

const WATCHDOG_TIMEOUT_MS = 500;

/**
 * The flight session's readings, updated without a render.
 *
 * A watchdog on the UI thread makes them all unknown when no snapshot has arrived for
 * `WATCHDOG_TIMEOUT_MS`, so a blocked JavaScript thread cannot leave a frozen horizon. It uses
 * `Date.now` because both threads share that clock, and it also counts the device's sleep.
 */
export function useLiveReadings(): ReadingsSource {
  const { flightSession, services, settingsStore, calibrationStore } = useRuntime();
  const [firstSnapshot] = useState(() => ({
    readings: new ReadingsSmoother().computeReadings(flightSession.stateStore.getState()),
    receivedAtMs: Date.now(),
  }));
  const snapshot = useSharedValue(firstSnapshot);
  const isStale = useSharedValue(false);

  useEffect(() => {
    const smoother = new ReadingsSmoother();
    let isInForeground = true;
    return combineSubscriptions([
      flightSession.stateStore.subscribe((state) => {
        if (!isInForeground) return;
        snapshot.set({ readings: smoother.computeReadings(state), receivedAtMs: Date.now() });
      }),
      // The system shows the last drawn frame while the app resumes; it must hold no horizon.
      services.system.subscribeToForeground((isForeground) => {
        isInForeground = isForeground;
        if (!isForeground) snapshot.set({ readings: UNKNOWN_READINGS, receivedAtMs: Date.now() });
      }),
      settingsStore.subscribe(() => smoother.reset()),
      calibrationStore.subscribe(() => smoother.reset()),
    ]);
  }, [flightSession, services, settingsStore, calibrationStore, snapshot]);

  useFrameCallback(
    useCallback(() => {
      'worklet';
      // The absolute value covers a backward step of the wall clock.
      isStale.set(Math.abs(Date.now() - snapshot.get().receivedAtMs) > WATCHDOG_TIMEOUT_MS);
    }, [isStale, snapshot]),
  );

  return useDerivedValue(() => (isStale.get() ? UNKNOWN_READINGS : snapshot.get().readings));
}
