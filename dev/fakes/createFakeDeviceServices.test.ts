import { SCENARIOS } from '../scenarios';
import { createFakeDeviceServices } from './createFakeDeviceServices';

function subscribeToAll(services) {
  const listener = {
    onGyroSample: jest.fn(),
    onAccelerometerSample: jest.fn(),
    onMagnetometerSample: jest.fn(),
    onBarometerSample: jest.fn(),
    onFix: jest.fn(),
  };
  services.location.subscribe(listener.onFix);
  return { ...listener, unsubscribe: services.sensors.subscribe(listener) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('emits 100 gyro samples and one fix a second', () => {
  const listener = subscribeToAll(createFakeDeviceServices(SCENARIOS.default));
  jest.advanceTimersByTime(3000);
  expect(listener.onGyroSample).toHaveBeenCalledTimes(300);
  expect(listener.onFix).toHaveBeenCalledTimes(3);
});

test('is silent in the background', () => {
  const services = createFakeDeviceServices(SCENARIOS.default);
  const listener = subscribeToAll(services);
  services.system.setForeground(false);
  jest.advanceTimersByTime(3000);
  expect(listener.onGyroSample).not.toHaveBeenCalled();
  expect(listener.onFix).not.toHaveBeenCalled();
});

test('delivers no fix without location access', () => {
  const listener = subscribeToAll(createFakeDeviceServices(SCENARIOS.locationDenied));
  jest.advanceTimersByTime(3000);
  expect(listener.onFix).not.toHaveBeenCalled();
});

test('stops its timer when the last listener unsubscribes', () => {
  subscribeToAll(createFakeDeviceServices(SCENARIOS.default)).unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});
