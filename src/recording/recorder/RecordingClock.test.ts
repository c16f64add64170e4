import { RecordingClock } from './RecordingClock';

let monotonicMs;
let clock;

beforeEach(() => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  monotonicMs = 5000;
  clock = new RecordingClock(() => monotonicMs);
});

function advanceClocks(monotonicStepMs, wallStepMs) {
  monotonicMs += monotonicStepMs;
  jest.setSystemTime(Date.now() + wallStepMs);
}

test.each([
  ['the device sleeps', 2000, 60_000, 60_000],
  ['the device stays awake', 60_000, 60_000, 60_000],
  ['the wall clock is set back', 2000, -3_600_000, 2000],
])(
  'if %s in the background, the true time counts',
  (_, monotonicStepMs, wallStepMs, expectedMs) => {
    clock.setForeground(false);
    advanceClocks(monotonicStepMs, wallStepMs);
    clock.setForeground(true);
    expect(clock.getElapsedMs()).toBe(expectedMs);
  },
);

test('a wall clock that is set in the foreground has no effect', () => {
  advanceClocks(1000, 3_600_000);
  clock.setForeground(true);
  expect(clock.getElapsedMs()).toBe(1000);
});
