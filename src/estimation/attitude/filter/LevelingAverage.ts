import { quat, vec3, type ReadonlyQuat } from 'gl-matrix';

import { createRotation, createVector } from '../vectors';
import type { InertialStep } from './StrapdownIntegrator';

/** Averages force and rate in gyro-stabilized axes, so that the device may turn meanwhile. */
export class LevelingAverage {
  durationS = 0;

  private readonly forceSumMPerS = createVector();
  private readonly rateSumRad = createVector();
  private readonly rateRadPerS = createVector();

  reset(): void {
    this.durationS = 0;
    vec3.zero(this.forceSumMPerS);
    vec3.zero(this.rateSumRad);
  }

  addStep(step: InertialStep, deviceToNed: ReadonlyQuat): void {
    this.durationS += step.durationS;
    vec3.scaleAndAdd(this.forceSumMPerS, this.forceSumMPerS, step.forceNedMPerS2, step.durationS);
    vec3.transformQuat(this.rateRadPerS, step.rateDeviceRadPerS, deviceToNed);
    vec3.scaleAndAdd(this.rateSumRad, this.rateSumRad, this.rateRadPerS, step.durationS);
  }

  /** Returns the means in the present device axes. */
  getMeans(deviceToNed: ReadonlyQuat): { forceMPerS2: vec3; rateRadPerS: vec3 } {
    const nedToDevice = quat.conjugate(createRotation(), deviceToNed);
    const getMean = (sum: vec3) => {
      const mean = vec3.transformQuat(createVector(), sum, nedToDevice);
      return vec3.scale(mean, mean, 1 / this.durationS);
    };
    return { forceMPerS2: getMean(this.forceSumMPerS), rateRadPerS: getMean(this.rateSumRad) };
  }
}
