import { vec3 } from 'gl-matrix';

import { DEGREES_PER_RADIAN } from '../../src/utils/angles';
import { M_PER_S_PER_KNOT } from '../../src/utils/units';
import { SCENARIOS } from '../scenarios';
import { DEFAULT_MOUNT } from './flightPlan';
import { FlightSimulator } from './FlightSimulator';
import { applyAngularRate, getDeviceToAircraft, rotateInversely } from './rotations';

const PARKED = { speedKt: 0, isOnGround: true };
const STANDARD_RATE_TURN = { maneuvers: [{ durationS: 120, turnRateDegPerS: 3 }] };

function fly(plan, durationS) {
  const samples = { gyro: [], accelerometer: [], barometer: [], gps: [] };
  const simulator = new FlightSimulator(plan, {
    onGyroSample: (sample) => samples.gyro.push(sample),
    onAccelerometerSample: (sample) => samples.accelerometer.push(sample),
    onBarometerSample: (sample) => samples.barometer.push(sample),
    onGpsSample: (sample) => samples.gps.push(sample),
  });
  simulator.advanceTo(durationS);
  return { ...samples, truth: simulator.getTruth() };
}

function expectVectorCloseTo(sample, [x, y, z]) {
  expect(vec3.distance([sample.x, sample.y, sample.z], [x, y, z])).toBeLessThan(0.01);
}

test.each([
  ['flat', 90, [0, 0, 1]],
  ['upright', 0, [0, 1, 0]],
  ['upright', 90, [1, 0, 0]],
  ['upright', 180, [0, -1, 0]],
  ['upright', 270, [-1, 0, 0]],
])('the %s mount at rotation %i reads +1 g upward', (kind, screenRotationDeg, expectedG) => {
  const { accelerometer } = fly({ initialState: PARKED, mount: { kind, screenRotationDeg } }, 1);
  expectVectorCloseTo(accelerometer.at(-1), expectedG);
});

test('the nose is behind the screen of an upright mount', () => {
  const plan = {
    initialState: PARKED,
    maneuvers: [{ durationS: 14, speedKt: 99, accelerationG: 0.2 }],
  };
  expectVectorCloseTo(fly(plan, 5).accelerometer.at(-1), [1, 0, -0.2]);
});

test('a right roll lowers the right edge of a flat device', () => {
  const { accelerometer } = fly(SCENARIOS.tableRoll.flight, 20);
  expectVectorCloseTo(accelerometer.at(-1), [-0.342, 0, 0.94]);
});

test('a standard-rate turn at 100 kt has 15.4° of bank with the ball centered', () => {
  const { truth, accelerometer } = fly(STANDARD_RATE_TURN, 30);
  expect(truth.rollDeg).toBeCloseTo(15.4, 1);
  expectVectorCloseTo(accelerometer.at(-1), [1.037, 0, 0]);
});

test('a headwind reduces the ground speed', () => {
  const { gps } = fly({ wind: { fromTrueDeg: 360, speedKt: 20 } }, 2);
  expect(gps.at(-1).groundSpeedMPerS / M_PER_S_PER_KNOT).toBeCloseTo(80, 0);
});

test('the integrated gyro follows the true attitude through loops and rolls', () => {
  const sensorErrors = { gyroBiasDegPerS: [0, 0, 0], gyroNoiseDegPerS: 0 };
  const { gyro, truth } = fly({ ...SCENARIOS.aerobatics.flight, sensorErrors }, 70);
  const deviceToNed = getDeviceToAircraft(DEFAULT_MOUNT);
  for (const { x, y, z } of gyro) applyAngularRate(deviceToNed, [x, y, z], 0.01);
  const downDevice = rotateInversely([0, 0, 1], deviceToNed);
  const rollDeg = Math.atan2(-downDevice[1], -downDevice[0]) * DEGREES_PER_RADIAN;
  expect(rollDeg).toBeCloseTo(truth.rollDeg, 1);
});

test('the G spike is 3.5 g for 0.3 s', () => {
  const { accelerometer } = fly(SCENARIOS.gSpike.flight, 30);
  expect(accelerometer.filter(({ x }) => Math.abs(x - 3.5) < 0.02)).toHaveLength(30);
});

test('a pressurized cabin holds the pressure of the cabin altitude', () => {
  const { barometer } = fly(SCENARIOS.pressurizedCabin.flight, 1);
  expect(barometer.at(-1).pressureHpa).toBeCloseTo(753, 0);
});

test('an outage silences its sensor for its period', () => {
  const { gps } = fly({ outages: [{ sensor: 'gps', startS: 1, endS: 3 }] }, 4);
  expect(gps.map(({ timestampS }) => Math.floor(timestampS))).toEqual([0, 3]);
});

test('the seed determines the samples', () => {
  expect(fly({ seed: 7 }, 1).gyro).toEqual(fly({ seed: 7 }, 1).gyro);
  expect(fly({ seed: 7 }, 1).gyro).not.toEqual(fly({ seed: 8 }, 1).gyro);
});

test.each(Object.keys(SCENARIOS))('scenario %s stays below 4 g', (name) => {
  const { accelerometer } = fly(SCENARIOS[name].flight, 80);
  expect(accelerometer.every(({ x, y, z }) => Math.hypot(x, y, z) < 4)).toBe(true);
});
