import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';
import { Accelerometer, DeviceMotion, DeviceMotionOrientation } from 'expo-sensors';
import { AppState, Dimensions, Platform } from 'react-native';
import type { ScreenRotationDeg } from '../../estimation/samples';
import type { Unsubscribe } from '../../utils/EventChannel';
import { warnOnRejection } from './warnOnRejection';

/** The horizon is drawn for the previous rotation until the next report. */
const ANDROID_POLL_INTERVAL_MS = 100;
/** The gravity along the screen's vertical axis at 15° from flat. */
const MINIMUM_UPRIGHT_GRAVITY_G = 0.26;

const IOS_ROTATIONS: Readonly<Record<Orientation, ScreenRotationDeg | null>> = {
  [Orientation.UNKNOWN]: null,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

const ANDROID_ROTATIONS: Readonly<Record<DeviceMotionOrientation, ScreenRotationDeg>> = {
  [DeviceMotionOrientation.Portrait]: 0,
  [DeviceMotionOrientation.RightLandscape]: 90,
  [DeviceMotionOrientation.UpsideDown]: 180,
  [DeviceMotionOrientation.LeftLandscape]: 270,
};

type RotationListener = (screenRotationDeg: ScreenRotationDeg) => void;

export function subscribeToRotation(listener: RotationListener): Unsubscribe {
  let latestRotationDeg: ScreenRotationDeg | null = null;
  const reportChange: RotationListener = (rotationDeg) => {
    if (rotationDeg === latestRotationDeg) return;
    latestRotationDeg = rotationDeg;
    listener(rotationDeg);
  };
  return Platform.OS === 'ios'
    ? subscribeToIosRotation(reportChange)
    : subscribeToAndroidRotation(reportChange);
}

/**
 * On Android, expo-screen-orientation misses 180° turns and is ambiguous on tablets whose natural
 * orientation is landscape. `DeviceMotion.orientation` is the display's true rotation.
 */
function subscribeToAndroidRotation(listener: RotationListener): Unsubscribe {
  DeviceMotion.setUpdateInterval(ANDROID_POLL_INTERVAL_MS);
  const subscription = DeviceMotion.addListener(({ orientation }) =>
    listener(ANDROID_ROTATIONS[orientation]),
  );
  return () => subscription.remove();
}

/**
 * expo-screen-orientation sends no event in the background, so it is queried on each return. It
 * reports `UNKNOWN` at launch and after a turn near flat; gravity then gives the rotation.
 */
function subscribeToIosRotation(listener: RotationListener): Unsubscribe {
  let isSubscribed = true;
  let gravitySubscription: { remove(): void } | null = null;

  function stopInference() {
    gravitySubscription?.remove();
    gravitySubscription = null;
  }

  function reportRotation(rotationDeg: ScreenRotationDeg | null) {
    if (!isSubscribed) return;
    if (rotationDeg === null) {
      gravitySubscription ??= Accelerometer.addListener(({ x, y }) =>
        reportRotation(inferIosRotation(x, y)),
      );
      return;
    }
    stopInference();
    listener(rotationDeg);
  }

  const reportOrientation = (orientation: Orientation) =>
    reportRotation(IOS_ROTATIONS[orientation]);
  const queryOrientation = () =>
    void warnOnRejection('Orientation query', getOrientationAsync().then(reportOrientation));

  const orientationSubscription = addOrientationChangeListener(({ orientationInfo }) =>
    reportOrientation(orientationInfo.orientation),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') queryOrientation();
  });
  queryOrientation();

  return () => {
    isSubscribed = false;
    stopInference();
    orientationSubscription.remove();
    appStateSubscription.remove();
  };
}

/** The screen's shape leaves two rotations, and the downward vector selects one. Null when flat. */
function inferIosRotation(downXG: number, downYG: number): ScreenRotationDeg | null {
  const { width, height } = Dimensions.get('screen');
  const isLandscape = width > height;
  const downG = isLandscape ? downXG : downYG;
  if (Math.abs(downG) < MINIMUM_UPRIGHT_GRAVITY_G) return null;
  if (isLandscape) return downG < 0 ? 90 : 270;
  return downG < 0 ? 0 : 180;
}
