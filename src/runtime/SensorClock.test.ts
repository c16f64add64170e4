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
  expect(clock.getTimeS() - timestampS).toBeCloseTo(1);
});

/** Delivers a sample every second for `durationS`, and returns the age of the last one. */
function measureFinalAgeS({ sensorSecondsPerSecond, durationS }) {
  const { clock, monotonic } = createClock();
  let timestampS = 0;
  while (monotonic.timeS < durationS) {
    monotonic.timeS += 1;
    timestampS = clock.convertTimestamp(SENSOR_ORIGIN_S + monotonic.timeS * sensorSecondsPerSecond);
  }
  return clock.getTimeS() - timestampS;
}

test('a delivery delay that grows to 2 s over 100 s shows as age', () => {
  expect(measureFinalAgeS({ sensorSecondsPerSecond: 0.98, durationS: 100 })).toBeGreaterThan(1.9);
});

test('a sensor clock that is 100 ppm slow adds no age in 6 h', () => {
  expect(measureFinalAgeS({ sensorSecondsPerSecond: 0.9999, durationS: 21_600 })).toBeCloseTo(0);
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

describe('an auxiliary stream', () => {
  test('with the inertial origin keeps its timestamps', () => {
    const { clock, monotonic } = createClock();
    monotonic.timeS = 2;
    expect(clock.createAuxiliaryConverter()(SENSOR_ORIGIN_S + 1.5)).toBe(1.5);
  });

  test('with another origin gets its arrival times', () => {
    const { clock, monotonic } = createClock();
    monotonic.timeS = 2;
    expect(clock.createAuxiliaryConverter()(8e8)).toBe(2);
  });

  test('does not move the clock', () => {
    const { clock } = createClock();
    clock.createAuxiliaryConverter()(SENSOR_ORIGIN_S + 1);
    expect(clock.getTimeS()).toBe(0);
  });
});
