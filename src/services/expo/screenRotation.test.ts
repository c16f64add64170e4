import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';
import { Accelerometer, DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';
import { createMockEmitter } from '../../../test/support/createMockEmitter';
import { spyOnAppState } from '../../../test/support/spyOnAppState';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { subscribeToRotation } from './screenRotation';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  addOrientationChangeListener: jest.fn(),
  getOrientationAsync: jest.fn(),
}));

jest.mock('expo-sensors', () => {
  const { createMockEmitter } = jest.requireActual('../../../test/support/createMockEmitter');
  return {
    ...jest.requireActual('expo-sensors'),
    Accelerometer: createMockEmitter(),
    DeviceMotion: createMockEmitter(),
  };
});

const LANDSCAPE_SCREEN = { width: 1180, height: 820 };
const PORTRAIT_SCREEN = { width: 820, height: 1180 };
const orientationChanges = createMockEmitter();
let unsubscribe;

/** Returns the list that collects the reported rotations. */
async function subscribeOn(platform, initialOrientation = Orientation.UNKNOWN) {
  jest.replaceProperty(Platform, 'OS', platform);
  getOrientationAsync.mockResolvedValue(initialOrientation);
  addOrientationChangeListener.mockImplementation(orientationChanges.addListener);
  const rotationsDeg = [];
  unsubscribe = subscribeToRotation((rotationDeg) => rotationsDeg.push(rotationDeg));
  await yieldToEventLoop();
  return rotationsDeg;
}

afterEach(() => unsubscribe());

describe('Android', () => {
  test('reports each change of the display rotation, with −90 as 270', async () => {
    const rotationsDeg = await subscribeOn('android');
    for (const orientation of [0, 0, 90, -90, -90, 180]) DeviceMotion.emit({ orientation });
    expect(rotationsDeg).toEqual([0, 90, 270, 180]);
  });
});

describe('iOS', () => {
  test.each([
    ['PORTRAIT_UP', 0],
    ['LANDSCAPE_RIGHT', 90],
    ['PORTRAIT_DOWN', 180],
    ['LANDSCAPE_LEFT', 270],
  ])('%s is rotation %i', async (orientationName, expectedDeg) => {
    expect(await subscribeOn('ios', Orientation[orientationName])).toEqual([expectedDeg]);
  });

  test('UNKNOWN keeps the last rotation', async () => {
    const rotationsDeg = await subscribeOn('ios', Orientation.LANDSCAPE_RIGHT);
    for (const orientation of [Orientation.UNKNOWN, Orientation.LANDSCAPE_LEFT]) {
      orientationChanges.emit({ orientationInfo: { orientation } });
    }
    expect(rotationsDeg).toEqual([90, 270]);
  });

  test.each([
    [{ x: 0, y: -1 }, PORTRAIT_SCREEN, [0]],
    [{ x: -1, y: 0 }, LANDSCAPE_SCREEN, [90]],
    [{ x: 0, y: 1 }, PORTRAIT_SCREEN, [180]],
    [{ x: 1, y: 0 }, LANDSCAPE_SCREEN, [270]],
    [{ x: 0.1, y: 0 }, LANDSCAPE_SCREEN, []],
  ])(
    'UNKNOWN at launch with gravity %j on screen %j gives %j',
    async (gravity, screen, expected) => {
      Dimensions.set({ window: screen, screen });
      const rotationsDeg = await subscribeOn('ios');
      Accelerometer.emit(gravity);
      expect(rotationsDeg).toEqual(expected);
    },
  );

  test('gravity gives the rotation after a turn that is reported as UNKNOWN', async () => {
    const rotationsDeg = await subscribeOn('ios', Orientation.LANDSCAPE_RIGHT);
    Dimensions.set({ window: PORTRAIT_SCREEN, screen: PORTRAIT_SCREEN });
    orientationChanges.emit({ orientationInfo: { orientation: Orientation.UNKNOWN } });
    Accelerometer.emit({ x: 0, y: -0.4 });
    expect(rotationsDeg).toEqual([90, 0]);
  });

  test('a turn in the background is reported on return', async () => {
    const setAppState = spyOnAppState();
    const rotationsDeg = await subscribeOn('ios', Orientation.LANDSCAPE_RIGHT);
    setAppState('background');
    getOrientationAsync.mockResolvedValue(Orientation.PORTRAIT_UP);
    setAppState('active');
    await yieldToEventLoop();
    expect(rotationsDeg).toEqual([90, 0]);
  });

  test('gravity never overrides a known rotation', async () => {
    Dimensions.set({ window: LANDSCAPE_SCREEN, screen: LANDSCAPE_SCREEN });
    const rotationsDeg = await subscribeOn('ios', Orientation.LANDSCAPE_RIGHT);
    Accelerometer.emit({ x: 1, y: 0 });
    expect(rotationsDeg).toEqual([90]);
  });
});
