import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MAXIMUM_TAPPED_PITCH_ZERO_DEG } from '../config/limits';
import type { FlightState } from '../estimation/flightState';
import { resolvePitchZero } from '../stores/calibrationStore';
import type { ToastContent } from '../stores/toastStore';
import { M_PER_S_PER_FPM } from '../utils/units';
import { useRuntime } from './useRuntime';

const MAXIMUM_LEVEL_ROLL_DEG = 5;
const MAXIMUM_LEVEL_VERTICAL_SPEED_M_PER_S = 300 * M_PER_S_PER_FPM;

/** Returns a function that makes the present pitch read 0 and shows a toast with Undo. */
export function useZeroPitch(): () => void {
  const { t } = useTranslation();
  const { calibrationStore, flightSession, toastStore, services } = useRuntime();
  const latestToast = useRef<ToastContent | null>(null);

  return useCallback(() => {
    const state = flightSession.stateStore.getState();
    const { levelingPitchZeroDeg: pitchZeroDeg, mount } = state.attitude;
    const { toast: visibleToast, showToast } = toastStore.getState();
    if (pitchZeroDeg === null || mount === null) {
      return showToast({ message: t('trims.pitchZero.unavailable'), isCaution: true });
    }
    if (Math.abs(pitchZeroDeg) > MAXIMUM_TAPPED_PITCH_ZERO_DEG) {
      return showToast({ message: t('trims.pitchZero.inverted'), isCaution: true });
    }

    const calibration = calibrationStore.getState();
    const previous = resolvePitchZero(calibration, calibration.pitchZeroMount);
    const undoAction = {
      label: t('trims.undo'),
      onPress: () => calibrationStore.setState(previous),
    };
    // A finger bounces in turbulence, so Undo returns to the value before the first of several taps.
    const isRepeatedTap = visibleToast !== null && visibleToast === latestToast.current;
    const messageKey = selectMessageKey(state);
    const isCaution = messageKey !== 'zeroed';

    calibrationStore.setState({ pitchZeroDeg, pitchSliderDeg: 0, pitchZeroMount: mount.kind });
    services.haptics.playEffect(isCaution ? 'warning' : 'impact');
    latestToast.current = {
      message: t(`trims.pitchZero.${messageKey}`),
      isCaution,
      action: isRepeatedTap ? visibleToast.action : undoAction,
    };
    showToast(latestToast.current);
  }, [t, calibrationStore, flightSession, toastStore, services]);
}

function selectMessageKey({ attitude, altitude }: FlightState) {
  const verticalSpeedMPerS = attitude.isInFlight ? (altitude.verticalSpeedMPerS ?? 0) : 0;
  if (Math.abs(attitude.rollDeg ?? 0) > MAXIMUM_LEVEL_ROLL_DEG) return 'zeroedInBank';
  if (Math.abs(verticalSpeedMPerS) <= MAXIMUM_LEVEL_VERTICAL_SPEED_M_PER_S) return 'zeroed';
  return verticalSpeedMPerS > 0 ? 'zeroedInClimb' : 'zeroedInDescent';
}
