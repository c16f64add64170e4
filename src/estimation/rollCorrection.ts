import { vec3, type ReadonlyVec3 } from 'gl-matrix';
import { MAXIMUM_LEVEL_TILT_DEG } from '../config/limits';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../utils/angles';
import { getScreenTiltRad } from './attitude/MountModel';
import type { Mount } from './attitude/types';
import { createVector } from './attitude/vectors';
import type { AccelerometerSample } from './samples';

export const ROLL_CORRECTION_DURATION_S = 3;

/** Movement is judged on the means of blocks of 0.25 s, in which engine vibration cancels. */
const BLOCK_COUNT = 12;
const MAXIMUM_BLOCK_DEVIATION_G = 0.02;
const MINIMUM_COVERED_DURATION_S = 2.5;
const MAXIMUM_FLAT_TILT_RAD = 15 * RADIANS_PER_DEGREE;
/** Near a pitch zero of 90° the roll axis is vertical, and no roll offset removes a tilt. */
const MINIMUM_PITCH_COSINE = 0.5;

/** The angle by which each device axis reads above the horizontal when it is level. */
export interface LevelTilt {
  readonly xDeg: number;
  readonly yDeg: number;
}

export type LevelTiltFailure = 'noData' | 'moved' | 'notLevel';

/**
 * Measures the tilt from `samples` of a level device at rest. A flat device gives both axes. An
 * upright one gives the lateral axis of `mount`, and the other keeps its `previousTilt`.
 */
export function measureLevelTilt(
  samples: readonly AccelerometerSample[],
  mount: Mount,
  previousTilt: LevelTilt | null,
): LevelTilt | LevelTiltFailure {
  if (!coversMeasurement(samples)) return 'noData';
  const forceG = computeMeanForceG(samples);
  if (hasMoved(samples, forceG)) return 'moved';

  const isFlat = getScreenTiltRad(forceG) <= MAXIMUM_FLAT_TILT_RAD;
  const measureAxisDeg = (axisIndex: number, previousDeg = 0) =>
    isFlat || mount.rightAxisDevice[axisIndex] !== 0
      ? Math.asin(forceG[axisIndex] / vec3.length(forceG)) * DEGREES_PER_RADIAN
      : previousDeg;
  const xDeg = measureAxisDeg(0, previousTilt?.xDeg);
  const yDeg = measureAxisDeg(1, previousTilt?.yDeg);
  const isLevel = Math.max(Math.abs(xDeg), Math.abs(yDeg)) <= MAXIMUM_LEVEL_TILT_DEG;
  return isLevel ? { xDeg, yDeg } : 'notLevel';
}

/** Returns the roll that `mount`, leaning by `pitchZeroDeg`, shows because of `tilt`. */
export function computeRollOffsetDeg(tilt: LevelTilt, mount: Mount, pitchZeroDeg: number): number {
  const [rightX, rightY] = mount.rightAxisDevice;
  const rightWingDownRad = -(tilt.xDeg * rightX + tilt.yDeg * rightY) * RADIANS_PER_DEGREE;
  const pitchCosine = Math.max(Math.cos(pitchZeroDeg * RADIANS_PER_DEGREE), MINIMUM_PITCH_COSINE);
  return Math.asin(Math.sin(rightWingDownRad) / pitchCosine) * DEGREES_PER_RADIAN;
}

function coversMeasurement(samples: readonly AccelerometerSample[]): boolean {
  if (samples.length < BLOCK_COUNT) return false;
  const durationS = samples[samples.length - 1].timestampS - samples[0].timestampS;
  return durationS >= MINIMUM_COVERED_DURATION_S;
}

function hasMoved(samples: readonly AccelerometerSample[], meanForceG: ReadonlyVec3): boolean {
  const blockLength = samples.length / BLOCK_COUNT;
  return Array.from({ length: BLOCK_COUNT }, (_, blockIndex) =>
    samples.slice(Math.round(blockIndex * blockLength), Math.round((blockIndex + 1) * blockLength)),
  ).some(
    (block) => vec3.distance(computeMeanForceG(block), meanForceG) > MAXIMUM_BLOCK_DEVIATION_G,
  );
}

function computeMeanForceG(samples: readonly AccelerometerSample[]): ReadonlyVec3 {
  const meanG = createVector();
  for (const { x, y, z } of samples) vec3.scaleAndAdd(meanG, meanG, [x, y, z], 1 / samples.length);
  return meanG;
}
