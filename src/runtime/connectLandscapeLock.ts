import type { AttitudeState } from '../estimation/attitude/types';
import type { Unsubscribe } from '../utils/EventChannel';
import type { CoreRuntime } from './coreRuntime';

const MINIMUM_INVERTED_ROLL_DEG = 135;

/**
 * Releases the landscape side while the device is being handled, and locks it again afterwards.
 * A phone that is mounted the other way up after launch therefore turns its screen.
 */
export function connectLandscapeLock({ flightSession, services }: CoreRuntime): Unsubscribe {
  const { display } = services;
  return flightSession.stateStore.subscribe((state, previousState) => {
    const isHandled = isDeviceHandled(state.attitude);
    if (isHandled === isDeviceHandled(previousState.attitude)) return;
    void (isHandled ? display.allowBothLandscapeSides() : display.lockCurrentLandscapeSide());
  });
}

function isDeviceHandled(attitude: AttitudeState): boolean {
  const isInverted = Math.abs(attitude.rollDeg ?? 0) > MINIMUM_INVERTED_ROLL_DEG;
  return (
    (attitude.status === 'aligning' && attitude.alignment.hasMotionWarning) ||
    attitude.reason === 'deviceMoved' ||
    (isInverted && !attitude.isInFlight)
  );
}
