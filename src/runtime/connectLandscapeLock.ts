import type { AttitudeState } from '../estimation/attitude/types';
import { i18n } from '../i18n';
import { combineSubscriptions, type Unsubscribe } from '../utils/EventChannel';
import type { CoreRuntime } from './coreRuntime';

const MINIMUM_INVERTED_ROLL_DEG = 135;

/** Lets the screen follow a phone that is mounted the other way up after its side was locked. */
export function connectLandscapeLock(runtime: CoreRuntime): Unsubscribe {
  return combineSubscriptions([releaseLockWhileHandled(runtime), offerRotationInFlight(runtime)]);
}

function releaseLockWhileHandled({ flightSession, services }: CoreRuntime): Unsubscribe {
  const { display } = services;
  return flightSession.stateStore.subscribe((state, previousState) => {
    const isHandled = isDeviceHandled(state.attitude);
    if (isHandled === isDeviceHandled(previousState.attitude)) return;
    void (isHandled ? display.allowBothLandscapeSides() : display.lockCurrentLandscapeSide());
  });
}

/**
 * In flight the sensors cannot tell a turned phone from a slow roll to inverted, where a turned
 * screen would show the aircraft upright. The pilot therefore decides.
 */
function offerRotationInFlight({ flightSession, services, toastStore }: CoreRuntime): Unsubscribe {
  const { display } = services;
  let hasDeviceMoved = false;
  return flightSession.stateStore.subscribe(({ attitude }) => {
    const isMoving = attitude.reason === 'deviceMoved' || attitude.reason === 'abruptMotion';
    hasDeviceMoved ||= isMoving;
    if (!hasDeviceMoved || isMoving || attitude.rollDeg === null) return;
    hasDeviceMoved = false;
    if (display.isTablet || !attitude.isInFlight || !isInverted(attitude)) return;
    toastStore.getState().showToast({
      message: i18n.t('launch.rotation.question'),
      action: {
        label: i18n.t('launch.rotation.action'),
        onPress: () => void display.lockCurrentLandscapeSide(),
      },
    });
  });
}

function isDeviceHandled(attitude: AttitudeState): boolean {
  if (attitude.status === 'aligning') return attitude.alignment.hasMotionWarning;
  return !attitude.isInFlight && isInverted(attitude);
}

function isInverted({ rollDeg }: AttitudeState): boolean {
  return rollDeg !== null && Math.abs(rollDeg) > MINIMUM_INVERTED_ROLL_DEG;
}
