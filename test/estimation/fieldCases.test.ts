/** Faults that pilots have reported against other attitude apps and sensor libraries. */
import {
  AT_REST,
  BIASED_SENSORS,
  COCKPIT_SENSORS,
  FLAT_MOUNT,
  NO_GPS,
  NOISE_FREE_SENSORS,
  SENSOR_GRADES,
  STANDARD_RATE_BANK_DEG,
  UPRIGHT_MOUNT,
} from './support/flightPlans';
import { SimulatedFlight } from './support/SimulatedFlight';

const LONG_TURN = [{ durationS: 20 }, { durationS: 120, turnRateDegPerS: 3 }];
const START_IN_TURN = {
  initialState: { rollDeg: STANDARD_RATE_BANK_DEG },
  maneuvers: [{ durationS: 40, turnRateDegPerS: 3 }, { durationS: 100 }],
};

describe.each(SENSOR_GRADES)('with $sensors sensors', ({ sensorErrors }) => {
  describe.each([0, 30])('in a 120 s standard-rate turn in %d kt of wind', (speedKt) => {
    const wind = { fromTrueDeg: 300, speedKt };
    let flight;
    beforeAll(() => {
      flight = new SimulatedFlight({ sensorErrors, wind, maneuvers: LONG_TURN }).flyUntil(140);
    });

    test('the horizon holds the bank', () => {
      const errorsDeg = flight
        .getRows(25)
        .map((row) => Math.abs(row.rollDeg - STANDARD_RATE_BANK_DEG));
      expect(Math.max(...errorsDeg)).toBeLessThan(2);
    });

    test('the ball is centered', () => {
      const slipsG = flight.getRows(25).map((row) => Math.abs(row.state.load.slipG));
      expect(Math.max(...slipsG)).toBeLessThan(0.035);
    });
  });

  describe('when GPS is lost from 30 s to 90 s in a turn', () => {
    const outages = [{ sensor: 'gps', startS: 30, endS: 90 }];
    let flight;
    beforeAll(() => {
      flight = new SimulatedFlight({ sensorErrors, outages, maneuvers: LONG_TURN }).flyUntil(140);
    });

    test('GPS and speed are removed', () => {
      const { gps, speed } = flight.getRow(34).state;
      expect([gps.status, speed.speedMPerS]).toEqual(['unavailable', null]);
    });

    test('the horizon stays within 3°', () => {
      expect(flight.getWorstErrorDeg(20)).toBeLessThan(3);
    });

    test('the roll does not jump when fixes return', () => {
      const rows = flight.getRows(89, 110);
      const stepsDeg = rows
        .slice(1)
        .map((row, index) => Math.abs(row.rollDeg - rows[index].rollDeg));
      expect(Math.max(...stepsDeg)).toBeLessThan(1);
    });
  });

  test.each([
    { gps: 'with', outages: [] },
    { gps: 'without', outages: NO_GPS },
  ])('0.2 g on a level runway is not nose-up, $gps GPS', ({ gps, outages }) => {
    const engineOff = gps === 'without' && { vibrationAmplitudeG: 0, accelerometerNoiseG: 0.002 };
    const flight = new SimulatedFlight({
      sensorErrors: { ...sensorErrors, ...engineOff },
      outages,
      initialState: AT_REST,
      maneuvers: [{ durationS: 15 }, { durationS: 14, speedKt: 60, accelerationG: 0.2 }],
    }).flyUntil(29);
    expect(flight.getWorstErrorDeg(15)).toBeLessThan(2.5);
  });

  describe('after a launch in a turn', () => {
    let flight;
    beforeAll(() => {
      flight = new SimulatedFlight({ sensorErrors, ...START_IN_TURN }).flyUntil(70);
    });

    test('alignment warns of motion', () => {
      expect(flight.getRow(11).alignment.hasMotionWarning).toBe(true);
    });

    test('the turn rate is not stored as gyro bias', () => {
      expect(Math.abs(flight.getRow(30).turnRateDegPerS - 3)).toBeLessThan(0.5);
      expect(Math.abs(flight.getRow(60).turnRateDegPerS)).toBeLessThan(0.5);
    });
  });

  describe.each([
    { compass: 'with', outages: NO_GPS },
    { compass: 'without', outages: [...NO_GPS, { sensor: 'magnetometer' }] },
  ])('after a launch in a turn without GPS, $compass a magnetometer', ({ outages }) => {
    let flight;
    beforeAll(() => {
      flight = new SimulatedFlight({ sensorErrors, outages, ...START_IN_TURN }).flyUntil(120);
    });

    test('the horizon is never valid while 5° wrong', () => {
      expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
    });

    test('the horizon is within 3° 60 s after rolling level', () => {
      expect(flight.getWorstErrorDeg(100)).toBeLessThan(3);
    });
  });
});

// Without GPS or vibration nothing shows flight, and tilting a flat device is a valid bank.
describe.each([
  { label: 'with GPS', sensorErrors: COCKPIT_SENSORS, outages: [] },
  { label: 'with GPS and noise-free sensors', sensorErrors: NOISE_FREE_SENSORS, outages: [] },
  { label: 'without GPS', sensorErrors: COCKPIT_SENSORS, outages: NO_GPS },
  { label: 'without GPS or vibration', sensorErrors: NOISE_FREE_SENSORS, outages: NO_GPS },
])('when the device is lifted from the lap into a mount, $label', ({ sensorErrors, outages }) => {
  let flight;
  beforeAll(() => {
    flight = new SimulatedFlight(
      {
        sensorErrors,
        outages,
        mount: FLAT_MOUNT,
        maneuvers: [{ durationS: 40 }, { durationS: 2, mount: UPRIGHT_MOUNT }, { durationS: 60 }],
      },
      { rowIntervalS: 0.02 },
    ).flyUntil(90);
  });

  test('the horizon is never valid while wrongly mapped', () => {
    expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
  });

  test('the failure names the move', () => {
    expect(flight.getStatuses(40)).toContain('failed:deviceMoved');
  });

  test('the horizon is right again within 30 s', () => {
    expect(flight.getRow(72).mount.kind).toBe('upright');
    expect(flight.getWorstErrorDeg(72)).toBeLessThan(3);
  });
});

describe('in level flight', () => {
  test.each([
    { frequencyHz: 40, outages: [] },
    { frequencyHz: 99.8, outages: [] },
    { frequencyHz: 99.8, outages: NO_GPS },
  ])('0.5 g at $frequencyHz Hz is within 2.5° or flagged (%#)', ({ frequencyHz, outages }) => {
    const flight = new SimulatedFlight({
      outages,
      sensorErrors: { vibrationAmplitudeG: 0.5, vibrationFrequencyHz: frequencyHz },
    }).flyUntil(120);
    expect(flight.getWorstValidErrorDeg()).toBeLessThan(2.5);
  });

  test('0.5 g at 40 Hz leaves the horizon valid', () => {
    const flight = new SimulatedFlight({ sensorErrors: { vibrationAmplitudeG: 0.5 } }).flyUntil(60);
    expect(flight.getStatuses(20)).toEqual(['valid']);
  });

  test('one 4 g sample does not disturb the horizon', () => {
    const accelerometer = (sample) =>
      Math.abs(sample.timestampS - 30) < 0.005 ? { ...sample, y: 4 } : sample;
    const flight = new SimulatedFlight({}, { faults: { accelerometer } }).flyUntil(45);
    expect(flight.getWorstErrorDeg(20)).toBeLessThan(1);
  });

  test('a stopped gyro removes the horizon within 0.6 s', () => {
    const outages = [{ sensor: 'gyro', startS: 20 }];
    const flight = new SimulatedFlight({ sensorErrors: COCKPIT_SENSORS, outages }).flyUntil(30);
    expect(flight.getStatuses(20.6)).toEqual(['failed:noGyroData']);
    expect(flight.getRow(20.6).rollDeg).toBeNull();
  });
});

describe('a 20° right bank on the ground', () => {
  const maneuvers = [{ durationS: 12 }, { durationS: 10, rollDeg: 20 }];
  const mounts = [0, 90, 180, 270].flatMap((screenRotationDeg) => [
    { kind: 'upright', screenRotationDeg },
    { kind: 'flat', screenRotationDeg },
  ]);

  test.each(mounts)('reads +20° $kind at screen rotation $screenRotationDeg', (mount) => {
    const plan = { initialState: AT_REST, sensorErrors: BIASED_SENSORS, mount, maneuvers };
    const flight = new SimulatedFlight(plan).flyUntil(22);
    expect(Math.abs(flight.getRow(22).rollDeg - 20)).toBeLessThan(2);
  });

  test.each([
    { sampleRateHz: 200, jitterFraction: 0.6, expectedStatus: 'valid' },
    { sampleRateHz: 100, jitterFraction: 0, expectedStatus: 'valid' },
    { sampleRateHz: 50, jitterFraction: 0.5, expectedStatus: 'valid' },
    { sampleRateHz: 5, jitterFraction: 0, expectedStatus: 'degraded:lowSampleRate' },
  ])('at 10°/s and $sampleRateHz Hz is 20° and $expectedStatus', ({ expectedStatus, ...rate }) => {
    const flight = new SimulatedFlight({
      initialState: AT_REST,
      sensorErrors: { ...NOISE_FREE_SENSORS, ...rate },
      maneuvers: [
        { durationS: 15 },
        { durationS: 2, bodyRatesDegPerS: { roll: 10 } },
        { durationS: 5, bodyRatesDegPerS: {} },
      ],
    }).flyUntil(20);
    expect(Math.abs(flight.getRow(17.2).rollDeg - 20)).toBeLessThan(2);
    expect(flight.getStatuses(13)).toEqual([expectedStatus]);
  });
});
