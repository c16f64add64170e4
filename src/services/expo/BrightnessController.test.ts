import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';
import { spyOnAppState } from '../../../test/support/spyOnAppState';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { BrightnessController } from './BrightnessController';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));

let brightness;
let controller;
let setAppState;

async function getSettledBrightness() {
  await yieldToEventLoop();
  return brightness;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  setAppState = spyOnAppState();
  brightness = 0.8;
  getBrightnessAsync.mockImplementation(async () => brightness);
  setBrightnessAsync.mockImplementation(async (level) => (brightness = level));
  controller = new BrightnessController();
});

test('reduces the brightness', async () => {
  controller.reduceBrightness();
  expect(await getSettledBrightness()).toBe(0.15);
});

test('never brightens a screen that is already dim', async () => {
  brightness = 0.05;
  controller.reduceBrightness();
  expect(await getSettledBrightness()).toBe(0.05);
});

test('iOS returns to the original level after rapid changes', async () => {
  controller.reduceBrightness()();
  controller.reduceBrightness()();
  expect(await getSettledBrightness()).toBe(0.8);
});

test('iOS restores the level while the app is inactive', async () => {
  controller.reduceBrightness();
  setAppState('inactive');
  expect(await getSettledBrightness()).toBe(0.8);
  setAppState('active');
  expect(await getSettledBrightness()).toBe(0.15);
});

test('Android returns to the system brightness', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  controller.reduceBrightness()();
  await yieldToEventLoop();
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test('a failed change does not block the next one', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  getBrightnessAsync.mockRejectedValueOnce(new Error('Missing activity'));
  controller.reduceBrightness();
  setAppState('active');
  expect(await getSettledBrightness()).toBe(0.15);
});
