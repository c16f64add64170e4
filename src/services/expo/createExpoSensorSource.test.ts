import { Accelerometer, Barometer, Gyroscope, Magnetometer, Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { createExpoSensorSource } from './createExpoSensorSource';

jest.mock('expo-sensors', () => {
  const { createMockEmitter } = jest.requireActual('../../../test/support/createMockEmitter');
  return {
    Accelerometer: createMockEmitter(),
    Barometer: createMockEmitter(),
    Gyroscope: createMockEmitter(),
    Magnetometer: createMockEmitter(),
    Pedometer: { requestPermissionsAsync: jest.fn(async () => ({})) },
  };
});

const SENSORS = [Accelerometer, Barometer, Gyroscope, Magnetometer];

function subscribeOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = {
    onGyroSample: jest.fn(),
    onAccelerometerSample: jest.fn(),
    onMagnetometerSample: jest.fn(),
    onBarometerSample: jest.fn(),
  };
  return { ...listener, unsubscribe: createExpoSensorSource().subscribe(listener) };
}

afterEach(() => {
  for (const sensor of SENSORS) sensor.listeners.clear();
  jest.clearAllMocks();
});

test.each([
  ['ios', { x: -0.01, y: 0.02, z: -1 }],
  ['android', { x: 0.01, y: -0.02, z: 1 }],
])('a face-up device reads +1 g on %s', (platform, rawVector) => {
  const { onAccelerometerSample } = subscribeOn(platform);
  Accelerometer.emit({ ...rawVector, timestamp: 5 });
  expect(onAccelerometerSample).toHaveBeenCalledWith({ timestampS: 5, x: 0.01, y: -0.02, z: 1 });
});

test.each([
  ['ios', 10],
  ['android', 4],
])('the inertial interval on %s is %i ms', (platform, intervalMs) => {
  subscribeOn(platform);
  expect(Gyroscope.setUpdateInterval).toHaveBeenCalledWith(intervalMs);
  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(intervalMs);
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each([
    ['onGyroSample', Gyroscope],
    ['onMagnetometerSample', Magnetometer],
  ])('%s keeps the signs', (callbackName, sensor) => {
    const listener = subscribeOn(platform);
    sensor.emit({ x: 1, y: -2, z: 3, timestamp: 5 });
    expect(listener[callbackName]).toHaveBeenCalledWith({ timestampS: 5, x: 1, y: -2, z: 3 });
  });

  test('the pressure is in hPa', () => {
    const { onBarometerSample } = subscribeOn(platform);
    Barometer.emit({ pressure: 1013.2, timestamp: 5 });
    expect(onBarometerSample).toHaveBeenCalledWith({ timestampS: 5, pressureHpa: 1013.2 });
  });
});

test('reordered and repeated timestamps are discarded', () => {
  const { onGyroSample } = subscribeOn('ios');
  for (const timestamp of [1, 3, 2, 3, NaN, 4]) Gyroscope.emit({ x: 0, y: 0, z: 0, timestamp });
  expect(onGyroSample.mock.calls.map(([sample]) => sample.timestampS)).toEqual([1, 3, 4]);
});

test('unsubscribing releases every sensor', () => {
  subscribeOn('android').unsubscribe();
  expect(SENSORS.map((sensor) => sensor.listeners.size)).toEqual([0, 0, 0, 0]);
});

test.each([
  ['ios', 1],
  ['android', 0],
])('requestAccess on %s shows %i prompts', async (platform, promptCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await createExpoSensorSource().requestAccess();
  expect(Pedometer.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
});
