import { useEffect, useState } from 'react';
import {
  computeRollOffsetDeg,
  measureLevelTilt,
  ROLL_CORRECTION_DURATION_S,
  type LevelTiltFailure,
} from '../estimation/rollCorrection';
import type { AccelerometerSample } from '../estimation/samples';
import type { CoreRuntime } from '../runtime/coreRuntime';
import { useRuntime } from './useRuntime';

const PROGRESS_STEP_COUNT = 30;
const PROGRESS_INTERVAL_MS = (ROLL_CORRECTION_DURATION_S * 1000) / PROGRESS_STEP_COUNT;

export type RollCorrectionState =
  | { readonly phase: 'confirm' | 'inFlight' | LevelTiltFailure }
  | { readonly phase: 'measuring'; readonly progress: number }
  | { readonly phase: 'stored'; readonly rollOffsetDeg: number };

/** Runs the level roll correction. Unmounting during the measurement stores nothing. */
export function useRollCorrection() {
  const runtime = useRuntime();
  const isInFlight = () => runtime.flightSession.stateStore.getState().attitude.isInFlight;
  const [state, setState] = useState<RollCorrectionState>(() => ({
    phase: isInFlight() ? 'inFlight' : 'confirm',
  }));
  const isMeasuring = state.phase === 'measuring';

  useEffect(() => {
    if (!isMeasuring) return;
    const { sensors, haptics } = runtime.services;
    const samples: AccelerometerSample[] = [];
    const unsubscribe = sensors.subscribe({
      onAccelerometerSample: (sample) => samples.push(sample),
      onGyroSample: ignoreSample,
      onMagnetometerSample: ignoreSample,
      onBarometerSample: ignoreSample,
    });
    let stepCount = 0;
    const timer = setInterval(() => {
      stepCount += 1;
      if (stepCount < PROGRESS_STEP_COUNT) {
        setState({ phase: 'measuring', progress: stepCount / PROGRESS_STEP_COUNT });
        return;
      }
      clearInterval(timer);
      const result = storeMeasurement(samples, runtime);
      haptics.playEffect(result.phase === 'stored' ? 'success' : 'warning');
      setState(result);
    }, PROGRESS_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isMeasuring, runtime]);

  return { state, startMeasurement: () => setState({ phase: 'measuring', progress: 0 }) };
}

function ignoreSample(): void {}

function storeMeasurement(
  samples: readonly AccelerometerSample[],
  { flightSession, calibrationStore }: CoreRuntime,
): RollCorrectionState {
  const { mount, isInFlight } = flightSession.stateStore.getState().attitude;
  if (isInFlight) return { phase: 'inFlight' };
  if (mount === null) return { phase: 'noData' };
  const result = measureLevelTilt(samples, mount, calibrationStore.getState().levelTilt);
  if (typeof result === 'string') return { phase: result };
  const rollOffsetDeg = computeRollOffsetDeg(result, mount, 0);
  calibrationStore.setState({ levelTilt: result, rollOffsetDeg });
  return { phase: 'stored', rollOffsetDeg };
}
