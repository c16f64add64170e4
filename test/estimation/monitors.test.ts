import {
  AT_REST,
  COCKPIT_SENSORS,
  FLAT_MOUNT,
  NO_GPS,
  TURNING_FLIGHT,
  UPRIGHT_MOUNT,
} from './support/flightPlans';
import { SimulatedFlight } from './support/SimulatedFlight';

const STRAIGHT_FLIGHT = { sensorErrors: COCKPIT_SENSORS };
const RECOVERY_STATUSES = ['failed:realigning', 'degraded:converging', 'valid'];

/** Repeats the last value before `startS` until `endS`. */
function createFreeze(startS, endS = Infinity) {
  let frozenSample;
  return (sample) => {
    if (sample.timestampS < startS || sample.timestampS > endS) frozenSample = sample;
    return { ...frozenSample, timestampS: sample.timestampS };
  };
}

describe.each(['gyro', 'accelerometer'])('a frozen %s', (sensor) => {
  test('fails within 1 s and stays failed', () => {
    const faults = { [sensor]: createFreeze(30) };
    const flight = new SimulatedFlight(TURNING_FLIGHT, { faults }).flyUntil(90);
    expect(flight.getStatuses(31)).toEqual(['failed:frozenSensor']);
  });

  test('fails when it is frozen from launch', () => {
    const faults = { [sensor]: createFreeze(0.015) };
    const flight = new SimulatedFlight(TURNING_FLIGHT, { faults }).flyUntil(40);
    expect(flight.getStatuses(10)).toEqual(['failed:frozenSensor']);
  });

  test('realigns when it recovers', () => {
    const faults = { [sensor]: createFreeze(30, 45) };
    const flight = new SimulatedFlight(TURNING_FLIGHT, { faults }).flyUntil(75);
    expect(flight.getStatuses(44)).toEqual(['failed:frozenSensor', ...RECOVERY_STATUSES]);
    expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  });
});

test('a stopped accelerometer removes the horizon within 0.6 s', () => {
  const outages = [{ sensor: 'accelerometer', startS: 20 }];
  const flight = new SimulatedFlight({ ...STRAIGHT_FLIGHT, outages }).flyUntil(30);
  expect(flight.getStatuses(20.6)).toEqual(['failed:noAccelerometerData']);
});

describe('a suspension of the app from 30 s to 50 s', () => {
  const outages = ['gyro', 'accelerometer', 'gps'].map((sensor) => ({
    sensor,
    startS: 30,
    endS: 50,
  }));

  test('ends with a realignment in place', () => {
    const flight = new SimulatedFlight({ ...TURNING_FLIGHT, outages }).flyUntil(80);
    expect(flight.getStatuses(31)).toEqual(['failed:noGyroData', ...RECOVERY_STATUSES]);
    expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  });

  test('may hide a change of mount', () => {
    const maneuvers = [
      { durationS: 35 },
      { durationS: 2, mount: UPRIGHT_MOUNT },
      { durationS: 60 },
    ];
    const flight = new SimulatedFlight({
      ...STRAIGHT_FLIGHT,
      mount: FLAT_MOUNT,
      maneuvers,
      outages,
    }).flyUntil(80);
    expect(flight.getWorstErrorDeg(60)).toBeLessThan(2);
  });

  test('may hide a take-off, with no GPS to show it', () => {
    const flight = new SimulatedFlight({
      initialState: AT_REST,
      outages: [...outages, ...NO_GPS],
      maneuvers: [
        { durationS: 31 },
        { durationS: 13, speedKt: 90, accelerationG: 0.4 },
        { durationS: 60, isOnGround: false, rollDeg: 20 },
      ],
    }).flyUntil(100);
    expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  });
});

test('one corrupt timestamp far in the future does not block the gyro', () => {
  const gyro = (sample) =>
    sample.timestampS > 30 && sample.timestampS < 30.012 ? { ...sample, timestampS: 1e9 } : sample;
  const flight = new SimulatedFlight(TURNING_FLIGHT, { faults: { gyro } }).flyUntil(60);
  expect(flight.getRow(60).status).toBe('valid');
  expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
});

test('a saturated gyro is flagged until the horizon has recovered', () => {
  const flight = new SimulatedFlight({
    sensorErrors: { ...COCKPIT_SENSORS, gyroRangeDegPerS: 250 },
    maneuvers: [
      { durationS: 30 },
      { durationS: 1.2, bodyRatesDegPerS: { roll: 300 } },
      { durationS: 60 },
    ],
  }).flyUntil(70);
  expect(flight.getStatuses(30)).toContain('degraded:gyroSaturated');
  expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  expect(flight.getRow(70).status).toBe('valid');
});

test.each([
  { vibrationAmplitudeG: 0.15, isVibrationHigh: false, status: 'valid' },
  { vibrationAmplitudeG: 0.6, isVibrationHigh: true, status: 'valid' },
  { vibrationAmplitudeG: 1.5, isVibrationHigh: true, status: 'degraded', reason: 'highVibration' },
])('vibration of $vibrationAmplitudeG g is $status', ({ vibrationAmplitudeG, ...expected }) => {
  const sensorErrors = { ...COCKPIT_SENSORS, vibrationAmplitudeG };
  expect(new SimulatedFlight({ sensorErrors }).flyUntil(40).getRow(40)).toMatchObject(expected);
});

test('a flight without GPS is unaided until straight flight has been seen', () => {
  const flight = new SimulatedFlight({ ...STRAIGHT_FLIGHT, outages: NO_GPS }).flyUntil(90);
  expect(flight.getStatuses(10.1)).toEqual(['degraded:unaided', 'valid']);
});

test('a cause that comes and goes gives one steady flag', () => {
  const accelerometer = (sample) =>
    sample.timestampS > 30 &&
    sample.timestampS % 1.5 < 0.5 &&
    Math.floor(sample.timestampS * 100) % 25 > 0
      ? []
      : sample;
  const flight = new SimulatedFlight(STRAIGHT_FLIGHT, { faults: { accelerometer } }).flyUntil(70);
  expect(flight.getStatuses(25).length).toBeLessThanOrEqual(2);
});

describe.each([2, 3, 6])('a false GPS turn of %d°/s from 60 s to 120 s', (rateDegPerS) => {
  const gps = (fix) =>
    fix.timestampS > 60 && fix.timestampS < 120
      ? { ...fix, trackTrueDeg: (fix.trackTrueDeg + rateDegPerS * (fix.timestampS - 60)) % 360 }
      : fix;
  let flight;
  beforeAll(() => {
    flight = new SimulatedFlight(STRAIGHT_FLIGHT, { faults: { gps } }).flyUntil(170);
  });

  test('does not drag the horizon', () => {
    expect(flight.getWorstErrorDeg(30)).toBeLessThan(3);
  });

  test('is flagged until the true GPS returns', () => {
    expect(flight.getStatuses(66, 120)).toEqual(['degraded:gpsInconsistent']);
    expect(flight.getStatuses(150)).toEqual(['valid']);
  });
});

test('a GPS receiver that is up to 10 m/s wrong in a steep turn does not mislead', () => {
  const gps = (fix) => {
    const share = Math.max(0, 1 - Math.abs(fix.timestampS - 60) / 10);
    return { ...fix, groundSpeedMPerS: fix.groundSpeedMPerS - 10 * share };
  };
  const maneuvers = [{ durationS: 45 }, { durationS: 30, rollDeg: 39 }, { durationS: 60 }];
  const flight = new SimulatedFlight(
    { ...STRAIGHT_FLIGHT, maneuvers },
    { faults: { gps } },
  ).flyUntil(120);
  expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  expect(flight.getRow(120).status).toBe('valid');
});

test.each([0.3, 0.6, 1])('a step of %d°/s in the gyro bias is learned in flight', (stepDegPerS) => {
  const gyro = (sample) =>
    sample.timestampS > 100 ? { ...sample, z: sample.z + (stepDegPerS * Math.PI) / 180 } : sample;
  const flight = new SimulatedFlight(TURNING_FLIGHT, { faults: { gyro } }).flyUntil(240);
  expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  expect(flight.getWorstErrorDeg(200)).toBeLessThan(2);
});

test.each([
  { fault: 'frozen', magnetometer: createFreeze(60) },
  {
    fault: 'switched by 15 µT',
    magnetometer: (sample) => ({ ...sample, y: sample.y + (sample.timestampS % 40 < 20 ? 15 : 0) }),
  },
  { fault: 'beside a magnet', magnetometer: (sample) => ({ ...sample, y: sample.y + 40 }) },
])('a magnetometer that is $fault does not mislead without GPS', ({ magnetometer }) => {
  const flight = new SimulatedFlight(
    { ...TURNING_FLIGHT, outages: NO_GPS },
    { faults: { magnetometer } },
  ).flyUntil(240);
  expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  expect(flight.getWorstErrorDeg(100)).toBeLessThan(3.5);
});

test('a pressurized cabin does not disturb the horizon in a climb', () => {
  const flight = new SimulatedFlight({
    ...STRAIGHT_FLIGHT,
    initialState: { altitudeFt: 15_000, speedKt: 220 },
    cabinAltitudeFt: 8000,
    maneuvers: [
      { durationS: 40 },
      { durationS: 60, verticalSpeedFpm: 2000 },
      { durationS: 60, rollDeg: 25, verticalSpeedFpm: 2000 },
      { durationS: 40 },
    ],
  }).flyUntil(200);
  expect(flight.getWorstErrorDeg(30)).toBeLessThan(2);
});

test.each([45, 140, 250])('the horizon converges without GPS at %d kt', (speedKt) => {
  const flight = new SimulatedFlight({
    ...TURNING_FLIGHT,
    outages: NO_GPS,
    initialState: { speedKt },
  }).flyUntil(240);
  expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  expect(flight.getWorstErrorDeg(160)).toBeLessThan(3.5);
});

test('a start in a turn at 240 kt without GPS does not mislead', () => {
  const flight = new SimulatedFlight({
    ...STRAIGHT_FLIGHT,
    outages: NO_GPS,
    initialState: { speedKt: 240, rollDeg: 25 },
    maneuvers: [{ durationS: 70, rollDeg: 25 }, { durationS: 60 }],
  }).flyUntil(130);
  expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  expect(flight.getRow(130).status).toBe('valid');
});

test('a slow roll into a shallow turn at 200 kt without GPS does not mislead', () => {
  const flight = new SimulatedFlight({
    ...STRAIGHT_FLIGHT,
    outages: NO_GPS,
    initialState: { speedKt: 200 },
    maneuvers: [{ durationS: 40 }, { durationS: 120, rollDeg: 12, rollRateDegPerS: 0.15 }],
  }).flyUntil(160);
  expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  expect(flight.getRow(160).status).toBe('valid');
});

test.each([
  { gapS: 300, isInFlight: true },
  { gapS: 900, isInFlight: false },
])(
  'at rest without GPS after a $gapS s suspension, isInFlight is $isInFlight',
  ({ gapS, isInFlight }) => {
    const endS = 20 + gapS;
    const flight = new SimulatedFlight(
      {
        maneuvers: [{ durationS: 30 }, { durationS: 60, speedKt: 0, isOnGround: true }],
        outages: [
          { sensor: 'gyro', startS: 20, endS },
          { sensor: 'accelerometer', startS: 20, endS },
          { sensor: 'gps', startS: 20 },
        ],
      },
      { rowIntervalS: 1 },
    ).flyUntil(endS + 150);
    expect(flight.getRow(endS + 150).isInFlight).toBe(isInFlight);
  },
);
