import { DeviceType, deviceType } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
} from 'expo-screen-orientation';
import type { DisplayService } from '../deviceServices';
import { BrightnessController } from './BrightnessController';
import { subscribeToRotation } from './screenRotation';
import { warnOnRejection } from './warnOnRejection';

/** `lockAsync` resolves before the system has turned the screen. */
const ROTATION_DURATION_MS = 1000;

export function createExpoDisplayService(): DisplayService {
  const isTablet = deviceType === DeviceType.TABLET;
  const brightness = new BrightnessController();
  let sideLockTimer: ReturnType<typeof setTimeout> | undefined;

  async function allowBothLandscapeSides(): Promise<void> {
    if (isTablet) return;
    clearTimeout(sideLockTimer);
    await warnOnRejection('Landscape lock', lockAsync(OrientationLock.LANDSCAPE));
  }

  return {
    isTablet,
    subscribeToRotation,
    allowBothLandscapeSides,

    // The system picks the side first: a launch in portrait could otherwise lock upside down.
    async lockCurrentLandscapeSide() {
      if (isTablet) return;
      const bothSidesLock = allowBothLandscapeSides();
      sideLockTimer = setTimeout(
        () => warnOnRejection('Landscape side lock', lockReportedSide()),
        ROTATION_DURATION_MS,
      );
      await bothSidesLock;
    },

    keepAwake(tag) {
      void warnOnRejection(`Keep-awake activation of "${tag}"`, activateKeepAwakeAsync(tag));
      return () => {
        void warnOnRejection(`Keep-awake deactivation of "${tag}"`, deactivateKeepAwake(tag));
      };
    },

    reduceBrightness: () => brightness.reduceBrightness(),
  };
}

/** An unknown orientation also locks a side, which makes the rotation known. */
async function lockReportedSide(): Promise<void> {
  const isLeft = (await getOrientationAsync()) === Orientation.LANDSCAPE_LEFT;
  await lockAsync(isLeft ? OrientationLock.LANDSCAPE_LEFT : OrientationLock.LANDSCAPE_RIGHT);
}
