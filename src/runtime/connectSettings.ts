import { resolveTrims } from '../stores/calibrationStore';
import { combineSubscriptions, type Unsubscribe } from '../utils/EventChannel';
import { M_PER_S_PER_KNOT } from '../utils/units';
import type { CoreRuntime } from './coreRuntime';

/** Keeps the pipeline's settings equal to the stored settings and calibration. */
export function connectSettings({
  flightSession,
  settingsStore,
  calibrationStore,
}: CoreRuntime): Unsubscribe {
  const applySettings = () => {
    const settings = settingsStore.getState();
    const calibration = calibrationStore.getState();
    flightSession.setSettings({
      trims: resolveTrims(calibration, flightSession.stateStore.getState().attitude.mount),
      altitudeSource: settings.altSource,
      qnhHpa: settings.qnhHpa,
      windFromDeg: settings.windFromDeg,
      windSpeedMPerS: settings.windSpeed * M_PER_S_PER_KNOT,
      headingSource: settings.headingSource,
      headingReference: settings.headingRef,
      magneticOffsetDeg: calibration.magHeadingOffsetDeg,
    });
  };
  applySettings();
  return combineSubscriptions([
    settingsStore.subscribe(applySettings),
    calibrationStore.subscribe(applySettings),
    flightSession.stateStore.subscribe((state, previousState) => {
      if (state.attitude.mount !== previousState.attitude.mount) applySettings();
    }),
  ]);
}
