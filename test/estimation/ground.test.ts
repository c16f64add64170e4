import { FlightPipeline } from '../../src/estimation/FlightPipeline';
import {
  AT_REST,
  BIASED_SENSORS,
  COCKPIT_SENSORS,
  FLAT_MOUNT,
  NO_GPS,
  NOISE_FREE_SENSORS,
} from './support/flightPlans';
import { SimulatedFlight } from './support/SimulatedFlight';

const GPS_CASES = [
  { gps: 'with', outages: [] },
  { gps: 'without', outages: NO_GPS },
];

function createQuantizer(step) {
  const quantize = (value) => Math.round(value / step) * step;
  return ({ timestampS, x, y, z }) => ({
    timestampS,
    x: quantize(x),
    y: quantize(y),
    z: quantize(z),
  });
}

describe.each(GPS_CASES)('on a table $gps GPS', ({ outages }) => {
  const onTable = { initialState: AT_REST, mount: FLAT_MOUNT, outages };

  test('noise-free samples read a roll of 20° and stay valid', () => {
    const flight = new SimulatedFlight({
      ...onTable,
      sensorErrors: NOISE_FREE_SENSORS,
      maneuvers: [{ durationS: 12 }, { durationS: 60, rollDeg: 20 }],
    }).flyUntil(70);
    expect(flight.getRow(70).rollDeg).toBeCloseTo(20, 0);
    expect(flight.getStatuses(10.1)).toEqual(['valid']);
  });

  test('a slow tilt is not taken for gyro bias', () => {
    const maneuvers = [{ durationS: 12 }, { durationS: 30, rollDeg: 20, rollRateDegPerS: 1 }];
    const flight = new SimulatedFlight({ ...onTable, maneuvers }).flyUntil(42);
    expect(flight.getWorstErrorDeg(11)).toBeLessThan(1);
  });

  test('a coarsely quantized sensor is not frozen', () => {
    const faults = { gyro: createQuantizer(0.006), accelerometer: createQuantizer(0.016) };
    const flight = new SimulatedFlight(onTable, { faults }).flyUntil(60);
    expect(flight.getStatuses(10.1)).toEqual(['valid']);
  });

  test('a gyro that reports exact zeros at rest is not frozen', () => {
    const gyro = (sample) => (sample.timestampS > 15 ? { ...sample, x: 0, y: 0, z: 0 } : sample);
    const flight = new SimulatedFlight(onTable, { faults: { gyro } }).flyUntil(40);
    expect(flight.getStatuses(10.1)).toEqual(['valid']);
  });

  test('a gyro bias of 3°/s on every axis is learned', () => {
    const sensorErrors = { gyroBiasDegPerS: [3, -3, 3] };
    const flight = new SimulatedFlight({ ...onTable, sensorErrors }).flyUntil(60);
    expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
    expect(flight.getWorstErrorDeg(30)).toBeLessThan(1);
  });

  test('the horizon stays within 1° for 30 min while the gyro bias drifts by 0.6°/s', () => {
    const sensorErrors = { ...BIASED_SENSORS, gyroBiasDriftDegPerSPerMinute: [0.02, -0.02, 0.02] };
    const flight = new SimulatedFlight({ ...onTable, sensorErrors }, { rowIntervalS: 1 }).flyUntil(
      1800,
    );
    expect(flight.getWorstErrorDeg(11)).toBeLessThan(1);
    expect(flight.getStatuses(11)).toEqual(['valid']);
  });
});

test('a tilt that the gyro missed is corrected from gravity', () => {
  const pipeline = new FlightPipeline();
  for (let index = 0; index <= 1600; index++) {
    const timestampS = index / 100;
    const rollRad = timestampS < 12 ? 0 : (20 * Math.PI) / 180;
    pipeline.addAccelerometerSample({
      timestampS,
      x: -Math.sin(rollRad),
      y: 0,
      z: Math.cos(rollRad),
    });
    pipeline.addGyroSample({ timestampS, x: 0, y: 0, z: 0 });
  }
  expect(pipeline.getFlightState(16).attitude.rollDeg).toBeCloseTo(20, 0);
});

describe('the flight phase', () => {
  const TAKE_OFF = [
    { durationS: 15 },
    { durationS: 16, speedKt: 70, accelerationG: 0.2 },
    { durationS: 20, isOnGround: false, verticalSpeedFpm: 700 },
    { durationS: 40, turnRateDegPerS: -3 },
  ];

  test.each(GPS_CASES)('becomes flight on take-off $gps GPS', ({ outages }) => {
    const plan = {
      initialState: AT_REST,
      sensorErrors: BIASED_SENSORS,
      maneuvers: TAKE_OFF,
      outages,
    };
    const flight = new SimulatedFlight(plan).flyUntil(90);
    expect([14, 30, 90].map((timeS) => flight.getRow(timeS).isInFlight)).toEqual([
      false,
      true,
      true,
    ]);
    expect(flight.getWorstErrorDeg(11)).toBeLessThan(3.5);
  });

  test('stays flight when GPS is lost in perfectly smooth air', () => {
    const outages = [{ sensor: 'gps', startS: 15 }];
    const flight = new SimulatedFlight({ sensorErrors: NOISE_FREE_SENSORS, outages }).flyUntil(90);
    expect(flight.getRows(5).every((row) => row.isInFlight)).toBe(true);
  });

  test('becomes ground 10 s after the aircraft has stopped', () => {
    const flight = new SimulatedFlight({
      sensorErrors: COCKPIT_SENSORS,
      initialState: { speedKt: 60 },
      maneuvers: [
        { durationS: 20 },
        { durationS: 60, isOnGround: true, speedKt: 0, accelerationG: 0.2 },
      ],
    }).flyUntil(70);
    expect([42, 50].map((timeS) => flight.getRow(timeS).isInFlight)).toEqual([true, false]);
    expect(flight.getWorstErrorDeg(20)).toBeLessThan(2);
  });

  test('taxiing in after a landing in wind leaves the horizon valid', () => {
    const flight = new SimulatedFlight({
      sensorErrors: COCKPIT_SENSORS,
      wind: { fromTrueDeg: 0, speedKt: 20 },
      initialState: { speedKt: 70 },
      maneuvers: [
        { durationS: 20, rollDeg: 20 },
        { durationS: 20, rollDeg: -20 },
        { durationS: 10 },
        { durationS: 15, isOnGround: true, speedKt: 12, accelerationG: 0.2 },
        { durationS: 10, turnRateDegPerS: 10 },
        { durationS: 40 },
      ],
    }).flyUntil(115);
    expect(flight.getStatuses(45)).toEqual(['valid']);
    expect(flight.getWorstErrorDeg(45)).toBeLessThan(2);
  });

  test('smooth flight without GPS is found by its first turn', () => {
    const flight = new SimulatedFlight({
      sensorErrors: BIASED_SENSORS,
      outages: NO_GPS,
      maneuvers: [{ durationS: 30 }, { durationS: 90, turnRateDegPerS: 3 }],
    }).flyUntil(120);
    expect(flight.getWorstErrorDeg(11)).toBeLessThan(3);
  });

  test('a slow roll into a turn in smooth flight without GPS does not level the horizon', () => {
    const flight = new SimulatedFlight({
      sensorErrors: BIASED_SENSORS,
      outages: NO_GPS,
      maneuvers: [{ durationS: 30 }, { durationS: 150, rollDeg: 15, rollRateDegPerS: 0.15 }],
    }).flyUntil(180);
    expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  });

  test.each(GPS_CASES)('taxiing $gps GPS is never valid while wrong', ({ outages }) => {
    const flight = new SimulatedFlight({
      initialState: AT_REST,
      sensorErrors: COCKPIT_SENSORS,
      outages,
      isLooping: true,
      maneuvers: [
        { durationS: 20, speedKt: 0 },
        { durationS: 15, speedKt: 12 },
        { durationS: 8, speedKt: 6, turnRateDegPerS: 12 },
        { durationS: 15, speedKt: 15 },
      ],
    }).flyUntil(170);
    expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  });
});
