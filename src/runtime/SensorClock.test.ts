import { SensorClock } from './SensorClock';

const SENSOR_ORIGIN_S = 5000;

function createClock() {
  const monotonic = { timeS: 0 };
  const clock = new SensorClock(() => monotonic.timeS * 1000);
  clock.convertTimestamp(SENSOR_ORIGIN_S);
  return { clock, monotonic };
}

test('timestamps start at 0 and keep their differences', () => {
  expect(createClock().clock.convertTimestamp(SENSOR_ORIGIN_S + 0.25)).toBe(0.25);
});

test('time advances while no sample arrives', () => {
  const { clock, monotonic } = createClock();
  monotonic.timeS = 2;
  expect(clock.getTimeS()).toBe(2);
});

test('a sample that was queued for 1 s is 1 s old', () => {
  const { clock, monotonic } = createClock();
  monotonic.timeS = 1.5;
  const timestampS = clock.convertTimestamp(SENSOR_ORIGIN_S + 0.5);
  expect(clock.getTimeS() - timestampS).toBe(1);
});

test('time follows a sensor clock that counted sleep', () => {
  const { clock, monotonic } = createClock();
  monotonic.timeS = 1;
  clock.convertTimestamp(SENSOR_ORIGIN_S + 600);
  expect(clock.getTimeS()).toBe(600);
});

test('after resynchronize, time follows a sensor clock that did not count sleep', () => {
  const { clock, monotonic } = createClock();
  monotonic.timeS = 600;
  clock.resynchronize();
  clock.convertTimestamp(SENSOR_ORIGIN_S + 1);
  expect(clock.getTimeS()).toBe(1);
});
