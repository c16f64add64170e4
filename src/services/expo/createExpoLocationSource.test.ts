import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { FakeSystemService } from '../../../dev/fakes/FakeSystemService';
import { createExpoLocationSource } from './createExpoLocationSource';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const RETRY_DELAY_MS = 2000;
const COORDS = {
  latitude: 45.618,
  longitude: -74.649,
  altitude: 14,
  accuracy: 5,
  altitudeAccuracy: 8,
  speed: 50,
  heading: 90,
};

const watches = new Set();
let system;
let source;

function setPermission(permission) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
}

function emitLocation(ageMs = 0) {
  for (const { onLocation } of watches) {
    onLocation({ coords: COORDS, timestamp: Date.now() - ageMs });
  }
}

async function subscribe() {
  const listener = jest.fn();
  const unsubscribe = source.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  watches.clear();
  setPermission({ status: 'granted' });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockImplementation(async (options, onLocation, onError) => {
    const watch = { options, onLocation, onError };
    watches.add(watch);
    return { remove: () => watches.delete(watch) };
  });
  system = new FakeSystemService();
  source = createExpoLocationSource(system);
});

afterEach(() => jest.clearAllTimers());

describe('access', () => {
  test.each([
    [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
    [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted'],
    [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
    [{ status: 'denied' }, 'denied'],
    [{ status: 'undetermined' }, 'undetermined'],
  ])('%j is %s', async (permission, expectedAccess) => {
    setPermission(permission);
    expect(await source.getAccess()).toBe(expectedAccess);
  });

  test.each(['granted', 'denied'])(
    '%s with location switched off is servicesOff',
    async (status) => {
      setPermission({ status });
      Location.hasServicesEnabledAsync.mockResolvedValue(false);
      expect(await source.getAccess()).toBe('servicesOff');
    },
  );

  test('requestAccess returns the answer to the prompt', async () => {
    Location.requestForegroundPermissionsAsync.mockImplementation(async () =>
      setPermission({ status: 'denied' }),
    );
    expect(await source.requestAccess()).toBe('denied');
  });
});

describe('fixes', () => {
  test('the watch asks for every fix at 1 Hz without a dialog', async () => {
    await subscribe();
    expect([...watches][0].options).toEqual({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  test.each([
    ['ios', 14],
    ['android', 46],
  ])('a raw altitude of 14 m on %s is %i m', async (platform, expectedAltitudeM) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { listener } = await subscribe();
    emitLocation();
    expect(listener.mock.calls[0][0].altitudeMslM).toBeCloseTo(expectedAltitudeM, 0);
  });

  test('a cached first position is discarded', async () => {
    const { listener } = await subscribe();
    emitLocation(60_000);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a wrong device clock costs only the first fix', async () => {
    const { listener } = await subscribe();
    emitLocation(3_600_000);
    emitLocation(3_600_000);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('watch lifetime', () => {
  test('subscribing never prompts', async () => {
    setPermission({ status: 'undetermined' });
    await subscribe();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('an approximate grant starts no watch', async () => {
    setPermission({ status: 'granted', ios: { accuracy: 'reduced' } });
    await subscribe();
    expect(watches.size).toBe(0);
  });

  test('the watch starts when access is granted later', async () => {
    setPermission({ status: 'denied' });
    await subscribe();
    setPermission({ status: 'granted' });
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(watches.size).toBe(1);
  });

  test('an error replaces the watch', async () => {
    await subscribe();
    const [failedWatch] = watches;
    failedWatch.onError('Location unavailable');
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect([...watches].map((watch) => watch === failedWatch)).toEqual([false]);
  });

  test('a rejected start is retried', async () => {
    Location.watchPositionAsync.mockRejectedValueOnce(new Error('Unauthorized'));
    await subscribe();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(watches.size).toBe(1);
  });

  test('the watch stops in the background and restarts in the foreground', async () => {
    await subscribe();
    system.setForeground(false);
    expect(watches.size).toBe(0);
    system.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(watches.size).toBe(1);
  });

  test('unsubscribing during the start leaves no watch', async () => {
    source.subscribe(jest.fn())();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(watches.size).toBe(0);
  });

  test('unsubscribing cancels the retry', async () => {
    setPermission({ status: 'denied' });
    (await subscribe()).unsubscribe();
    expect(jest.getTimerCount()).toBe(0);
  });
});
