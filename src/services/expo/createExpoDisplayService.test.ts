import * as Device from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
} from 'expo-screen-orientation';
import { createExpoDisplayService } from './createExpoDisplayService';

jest.mock('expo-device', () => ({ __esModule: true, ...jest.requireActual('expo-device') }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
  lockAsync: jest.fn(),
}));

function createDisplay(deviceTypeName) {
  Object.assign(Device, { deviceType: Device.DeviceType[deviceTypeName] });
  return createExpoDisplayService();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test.each([
  ['LANDSCAPE_LEFT', 'LANDSCAPE_LEFT'],
  ['LANDSCAPE_RIGHT', 'LANDSCAPE_RIGHT'],
  ['UNKNOWN', 'LANDSCAPE_RIGHT'],
])('a phone that turns from portrait to %s locks %s', async (orientationName, lockName) => {
  getOrientationAsync.mockResolvedValue(Orientation.PORTRAIT_UP);
  await createDisplay('PHONE').lockCurrentLandscapeSide();
  getOrientationAsync.mockResolvedValue(Orientation[orientationName]);
  await jest.runAllTimersAsync();
  expect(lockAsync.mock.calls).toEqual([[OrientationLock.LANDSCAPE], [OrientationLock[lockName]]]);
});

test('allowing both sides cancels a pending side lock', async () => {
  const display = createDisplay('PHONE');
  await display.lockCurrentLandscapeSide();
  await display.allowBothLandscapeSides();
  await jest.runAllTimersAsync();
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);
});

test('a refused lock does not reject', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  lockAsync.mockRejectedValueOnce(new Error('Unsupported orientation lock'));
  await expect(createDisplay('PHONE').allowBothLandscapeSides()).resolves.toBeUndefined();
});

test('a tablet is never locked', async () => {
  const display = createDisplay('TABLET');
  await display.allowBothLandscapeSides();
  await display.lockCurrentLandscapeSide();
  await jest.runAllTimersAsync();
  expect(lockAsync).not.toHaveBeenCalled();
});

test('keep-awake tags are released separately', () => {
  const display = createDisplay('PHONE');
  const releasePanel = display.keepAwake('panel');
  display.keepAwake('recording');
  releasePanel();
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['panel'], ['recording']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['panel']]);
});
