import { addBatteryStateListener, BatteryState, getPowerStateAsync } from 'expo-battery';
import { createMockEmitter } from '../../../test/support/createMockEmitter';
import { createExpoBatterySource } from './createExpoBatterySource';

jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  addBatteryStateListener: jest.fn(),
  getPowerStateAsync: jest.fn(),
}));

const batteryStateChanges = createMockEmitter();
let unsubscribe;

function setPowerState(batteryLevel, stateName) {
  getPowerStateAsync.mockResolvedValue({ batteryLevel, batteryState: BatteryState[stateName] });
}

async function subscribeWith(batteryLevel, stateName) {
  jest.useFakeTimers();
  setPowerState(batteryLevel, stateName);
  addBatteryStateListener.mockImplementation(batteryStateChanges.addListener);
  const listener = jest.fn();
  unsubscribe = createExpoBatterySource().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

afterEach(() => unsubscribe());

test.each([
  [0.5, 'UNPLUGGED', { level: 0.5, isCharging: false }],
  [0.5, 'CHARGING', { level: 0.5, isCharging: true }],
  [1, 'FULL', { level: 1, isCharging: true }],
  [-1, 'UNKNOWN', { level: null, isCharging: false }],
])('level %d and state %s is %j', async (batteryLevel, stateName, expectedState) => {
  expect(await subscribeWith(batteryLevel, stateName)).toHaveBeenCalledWith(expectedState);
});

test('polling reports a new level once', async () => {
  const listener = await subscribeWith(0.5, 'UNPLUGGED');
  setPowerState(0.49, 'UNPLUGGED');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(listener.mock.calls.map(([state]) => state.level)).toEqual([0.5, 0.49]);
});

test('connecting a charger is reported at once', async () => {
  const listener = await subscribeWith(0.5, 'UNPLUGGED');
  setPowerState(0.5, 'CHARGING');
  batteryStateChanges.emit();
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenLastCalledWith({ level: 0.5, isCharging: true });
});

test('unsubscribing stops the polling', async () => {
  await subscribeWith(0.5, 'UNPLUGGED');
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});
