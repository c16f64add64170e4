import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationFix } from '../../estimation/samples';
import type { Unsubscribe } from '../../utils/EventChannel';
import type { LocationAccess, LocationSource, SystemService } from '../deviceServices';
import { convertAndroidLocation, convertIosLocation } from './convertLocation';
import { warnOnRejection } from './warnOnRejection';

const RETRY_DELAY_MS = 2000;
/** A watch may begin with the system's cached position. */
const MAXIMUM_FIRST_FIX_AGE_MS = 3000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's network location dialog would pause the sensors.
  mayShowUserSettingsDialog: false,
};

type FixListener = (fix: LocationFix) => void;

export function createExpoLocationSource(system: SystemService): LocationSource {
  return {
    getAccess,

    async requestAccess() {
      const request = Location.requestForegroundPermissionsAsync();
      await warnOnRejection('Location permission request', request);
      return getAccess();
    },

    subscribe(listener) {
      let stopWatch = watchWithRetry(listener);
      // Access can change in the system settings, and Android reports no watch errors.
      const unsubscribeFromForeground = system.subscribeToForeground((isForeground) => {
        stopWatch();
        if (isForeground) stopWatch = watchWithRetry(listener);
      });
      return () => {
        unsubscribeFromForeground();
        stopWatch();
      };
    },
  };
}

async function getAccess(): Promise<LocationAccess> {
  const { status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  // iOS also reports `denied` while the system-wide switch is off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** Watches the position, and tries again after a refusal or an error. */
function watchWithRetry(listener: FixListener): Unsubscribe {
  let subscription: Location.LocationSubscription | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleRetry() {
    clearTimeout(retryTimer);
    if (!isStopped) retryTimer = setTimeout(restartWatch, RETRY_DELAY_MS);
  }

  function removeWatch() {
    subscription?.remove();
    subscription = null;
  }

  async function restartWatch() {
    removeWatch();
    subscription = await startWatch(listener, scheduleRetry).catch(() => null);
    if (isStopped) removeWatch();
    else if (subscription === null) scheduleRetry();
  }

  void restartWatch();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    removeWatch();
  };
}

/** Returns null without precise location access. */
async function startWatch(
  listener: FixListener,
  onError: () => void,
): Promise<Location.LocationSubscription | null> {
  if ((await getAccess()) !== 'granted') return null;

  let previousCoords: Location.LocationObjectCoords | null = null;
  const handleLocation = ({ coords, timestamp }: Location.LocationObject) => {
    // Later fixes skip this check, so a wrong device clock cannot disable GPS.
    const isCached = previousCoords === null && Date.now() - timestamp > MAXIMUM_FIRST_FIX_AGE_MS;
    const fix =
      Platform.OS === 'ios'
        ? convertIosLocation(coords)
        : convertAndroidLocation(coords, previousCoords);
    previousCoords = coords;
    if (fix !== null && !isCached) listener(fix);
  };
  return Location.watchPositionAsync(WATCH_OPTIONS, handleLocation, onError);
}
