import { FlightPipeline } from '../../src/estimation/FlightPipeline';
import {
  AT_REST,
  BIASED_SENSORS,
  COCKPIT_SENSORS,
  NO_GPS,
  STANDARD_RATE_BANK_DEG,
  TURNING_FLIGHT,
} from './support/flightPlans';
import { SimulatedFlight } from './support/SimulatedFlight';

function hasMotionWarning(plan) {
  return new SimulatedFlight(plan).flyUntil(11).getRow(11).alignment.hasMotionWarning;
}

test('alignment takes 10 s and shows no horizon', () => {
  const flight = new SimulatedFlight({ initialState: AT_REST }).flyUntil(12);
  expect(flight.getRow(5).alignment.progress).toBeCloseTo(0.5, 1);
  expect(flight.getRow(9.9)).toMatchObject({ status: 'aligning', reason: null, rollDeg: null });
  expect(flight.getRow(10.1)).toMatchObject({ status: 'valid', alignment: { progress: 1 } });
});

test('alignment is timed from the first sample, whatever the origin of the sensor clock', () => {
  const pipeline = new FlightPipeline();
  pipeline.getFlightState(0);
  pipeline.addGyroSample({ timestampS: 86_400, x: 0, y: 0, z: 0 });
  expect(pipeline.getFlightState(86_400).attitude.alignment.progress).toBe(0);
});

test('alignment ends as failed on a device without a gyro', () => {
  const flight = new SimulatedFlight({ outages: [{ sensor: 'gyro' }] }).flyUntil(11);
  expect(flight.getRow(11)).toMatchObject({ reason: 'noGyroData', alignment: { progress: 1 } });
});

test('a realignment in a turn takes 10 s and finds the horizon again', () => {
  const flight = new SimulatedFlight(TURNING_FLIGHT).flyUntil(25);
  flight.pipeline.restartAlignment();
  flight.flyUntil(60);
  expect(flight.getStatuses(25.1, 34.9)).toEqual(['aligning']);
  expect(flight.getWorstErrorDeg(45)).toBeLessThan(2);
});

describe('the motion warning', () => {
  test('is not raised by engine vibration', () => {
    const sensorErrors = { ...COCKPIT_SENSORS, vibrationAmplitudeG: 0.5 };
    expect(hasMotionWarning({ initialState: AT_REST, sensorErrors })).toBe(false);
  });

  test('is not raised in smooth straight flight', () => {
    expect(hasMotionWarning({ sensorErrors: COCKPIT_SENSORS })).toBe(false);
  });

  test('is not raised by a large gyro bias at rest', () => {
    const sensorErrors = { gyroBiasDegPerS: [2, -2, 2] };
    expect(hasMotionWarning({ initialState: AT_REST, sensorErrors })).toBe(false);
  });

  test('is raised by tilting the device', () => {
    const maneuvers = [{ durationS: 4 }, { durationS: 2, rollDeg: 12 }, { durationS: 9 }];
    expect(
      hasMotionWarning({ initialState: AT_REST, sensorErrors: BIASED_SENSORS, maneuvers }),
    ).toBe(true);
  });

  test('is raised by a steady turn without GPS', () => {
    const plan = {
      sensorErrors: COCKPIT_SENSORS,
      outages: NO_GPS,
      initialState: { rollDeg: STANDARD_RATE_BANK_DEG },
      maneuvers: [{ durationS: 20, turnRateDegPerS: 3 }],
    };
    expect(hasMotionWarning(plan)).toBe(true);
  });
});
