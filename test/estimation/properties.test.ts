import fc from 'fast-check';

import { RandomGenerator } from '../../dev/simulator/RandomGenerator';
import { COCKPIT_SENSORS, NOISE_FREE_SENSORS, TURNING_FLIGHT } from './support/flightPlans';
import { SimulatedFlight } from './support/SimulatedFlight';

const RUNS = { seed: 20_270_110, numRuns: 25 };

const screenRotations = fc.constantFrom(0, 90, 180, 270);
const mounts = fc.oneof(
  fc.record({
    kind: fc.constant('upright'),
    screenRotationDeg: screenRotations,
    pitchDeg: fc.integer({ min: -70, max: 30 }),
    rollDeg: fc.integer({ min: -5, max: 5 }),
  }),
  fc.record({
    kind: fc.constant('flat'),
    screenRotationDeg: screenRotations,
    pitchDeg: fc.integer({ min: -10, max: 10 }),
    rollDeg: fc.integer({ min: -5, max: 5 }),
  }),
);

function findNonFiniteNumbers(value) {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [value];
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(findNonFiniteNumbers)
    : [];
}

/** Corrupts the share `probability` of a stream's samples, in every way that a platform might. */
function createCorruption(seed, probability, fieldNames) {
  const random = new RandomGenerator(seed);
  const selectItem = (items) => items[Math.floor(random.drawUniform() * items.length)];
  return (sample) => {
    if (random.drawUniform() >= probability) return sample;
    return selectItem([
      [],
      [sample, sample],
      [sample, { ...sample, timestampS: sample.timestampS - random.drawUniform() }],
      [
        {
          ...sample,
          [selectItem(['timestampS', ...fieldNames])]: selectItem([NaN, Infinity, -Infinity]),
        },
      ],
    ]);
  };
}

test('any mount and screen rotation gives the same aircraft attitude', () => {
  fc.assert(
    fc.property(mounts, (mount) => {
      const plan = { ...TURNING_FLIGHT, sensorErrors: NOISE_FREE_SENSORS, mount };
      expect(new SimulatedFlight(plan).flyUntil(70).getWorstErrorDeg(15)).toBeLessThan(1.5);
    }),
    RUNS,
  );
});

test('gaps and corrupt samples never give a non-finite or a wrong valid output', () => {
  const gaps = fc.record({
    sensors: fc.subarray(['gyro', 'accelerometer', 'gps', 'barometer'], { minLength: 1 }),
    startS: fc.integer({ min: 0, max: 700 }).map((tenths) => tenths / 10),
    durationS: fc.constantFrom(0.1, 0.3, 0.45, 0.6, 2, 15),
  });
  const probabilities = fc.constantFrom(0.001, 0.02, 0.2);
  fc.assert(
    fc.property(
      fc.nat(),
      probabilities,
      fc.array(gaps, { maxLength: 6 }),
      (seed, probability, gapList) => {
        const outages = gapList.flatMap(({ sensors, startS, durationS }) =>
          sensors.map((sensor) => ({ sensor, startS, endS: startS + durationS })),
        );
        const faults = {
          gyro: createCorruption(seed, probability, ['x', 'y', 'z']),
          accelerometer: createCorruption(seed + 1, probability, ['x', 'y', 'z']),
          magnetometer: createCorruption(seed + 2, probability, ['x', 'y', 'z']),
          gps: createCorruption(seed + 3, probability, [
            'groundSpeedMPerS',
            'trackTrueDeg',
            'altitudeMslM',
          ]),
        };
        const flight = new SimulatedFlight(
          { ...TURNING_FLIGHT, seed, outages },
          { faults },
        ).flyUntil(80);
        expect(flight.rows.flatMap((row) => findNonFiniteNumbers(row.state))).toEqual([]);
        expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
      },
    ),
    RUNS,
  );
});

test('the order and batching of the two inertial streams do not matter', () => {
  const createBatcher = (batchSize) => {
    const batch = [];
    return (sample) => (batch.push(sample) < batchSize ? [] : batch.splice(0));
  };
  const batchSizes = fc.integer({ min: 1, max: 8 });
  fc.assert(
    fc.property(batchSizes, batchSizes, (gyroBatchSize, accelerometerBatchSize) => {
      const faults = {
        gyro: createBatcher(gyroBatchSize),
        accelerometer: createBatcher(accelerometerBatchSize),
      };
      const flight = new SimulatedFlight(TURNING_FLIGHT, { faults }).flyUntil(80);
      expect(flight.getWorstErrorDeg(65)).toBeLessThan(1.5);
    }),
    { ...RUNS, numRuns: 10 },
  );
});

test('a loop passes through the vertical', () => {
  const pitchRatesDegPerS = fc.integer({ min: 15, max: 35 });
  fc.assert(
    fc.property(mounts, pitchRatesDegPerS, fc.nat(359), (mount, pitch, headingTrueDeg) => {
      const flight = new SimulatedFlight({
        sensorErrors: COCKPIT_SENSORS,
        initialState: { speedKt: 130, headingTrueDeg },
        mount,
        maneuvers: [
          { durationS: 20 },
          { durationS: 15, rollDeg: 30 },
          { durationS: 5 },
          { durationS: 360 / pitch, bodyRatesDegPerS: { pitch } },
          { durationS: 20 },
        ],
      }).flyUntil(70);
      expect(Math.max(...flight.getRows(40).map((row) => row.pitchDeg))).toBeGreaterThan(85);
      expect(flight.getWorstErrorDeg(40)).toBeLessThan(3);
    }),
    { ...RUNS, numRuns: 10 },
  );
});

test('a roll passes through inverted flight', () => {
  const rollRatesDegPerS = fc.integer({ min: 60, max: 200 });
  fc.assert(
    fc.property(mounts, rollRatesDegPerS, fc.constantFrom(-1, 1), (mount, rate, sign) => {
      const flight = new SimulatedFlight({
        sensorErrors: COCKPIT_SENSORS,
        initialState: { speedKt: 130 },
        mount,
        maneuvers: [
          { durationS: 20 },
          { durationS: 15, rollDeg: 30 },
          { durationS: 5 },
          { durationS: 360 / rate, bodyRatesDegPerS: { roll: sign * rate } },
          { durationS: 20 },
        ],
      }).flyUntil(60);
      expect(flight.getWorstErrorDeg(40)).toBeLessThan(4);
    }),
    { ...RUNS, numRuns: 10 },
  );
});
