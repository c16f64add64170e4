import { vec3 } from 'gl-matrix';

import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import type { InertialStep } from '../filter/StrapdownIntegrator';
import { createVector } from '../vectors';
import { computeLowPassGain } from '../../airData/smoothing';

const FAST_TIME_CONSTANT_S = 0.3;
const SLOW_TIME_CONSTANT_S = 1.5;
const TURBULENCE_TIME_CONSTANT_S = 10;
/** A larger deviation comes from maneuvers. */
const MAX_TURBULENCE_G = 0.12;

/** Low-passed inertial measurements in device axes. They do not depend on the attitude. */
export class MotionStatistics {
  readonly forceMPerS2 = createVector();
  readonly rateRadPerS = createVector();
  readonly slowForceMPerS2 = createVector();
  readonly slowRateRadPerS = createVector();
  /** Magnitude of `forceMPerS2` in g. */
  loadG = 1;
  slowLoadG = 1;
  /** Unfiltered vibration, RMS per axis. */
  gyroRmsRadPerS = 0;
  accelerometerRmsG = 0;
  /** Rotation about the specific force, which is the turn rate in level or shallow-bank flight. */
  slowVerticalRateRadPerS = 0;

  private elapsedS = 0;
  private loadVariance = 0;
  private rateVariance = 0;
  private swayVariance = 0;
  private turbulenceVariance = 0;

  addStep(step: InertialStep): void {
    this.elapsedS += step.durationS;
    const fastGain = this.getGain(step.durationS, FAST_TIME_CONSTANT_S);
    const slowGain = this.getGain(step.durationS, SLOW_TIME_CONSTANT_S);
    const turbulenceGain = this.getGain(step.durationS, TURBULENCE_TIME_CONSTANT_S);

    const { forceMPerS2, rateRadPerS, slowForceMPerS2, slowRateRadPerS } = this;
    vec3.lerp(forceMPerS2, forceMPerS2, step.forceDeviceMPerS2, fastGain);
    vec3.lerp(rateRadPerS, rateRadPerS, step.rateDeviceRadPerS, fastGain);
    vec3.lerp(slowForceMPerS2, slowForceMPerS2, step.forceDeviceMPerS2, slowGain);
    vec3.lerp(slowRateRadPerS, slowRateRadPerS, step.rateDeviceRadPerS, slowGain);
    const slowMagnitudeMPerS2 = vec3.length(slowForceMPerS2) || 1;
    this.slowVerticalRateRadPerS =
      -vec3.dot(slowRateRadPerS, slowForceMPerS2) / slowMagnitudeMPerS2;
    this.loadG = vec3.length(forceMPerS2) / STANDARD_GRAVITY_M_PER_S2;
    this.slowLoadG += slowGain * (this.loadG - this.slowLoadG);

    const squaredRateChange = vec3.squaredDistance(rateRadPerS, slowRateRadPerS);
    const alongLiftG =
      vec3.dot(forceMPerS2, slowForceMPerS2) / slowMagnitudeMPerS2 / STANDARD_GRAVITY_M_PER_S2;
    const rotationLagRad = vec3.length(slowRateRadPerS) * SLOW_TIME_CONSTANT_S;
    const acrossLiftG = Math.sqrt(Math.max(this.loadG ** 2 - alongLiftG ** 2, 0));
    const squaredSwayG = Math.max(acrossLiftG - rotationLagRad * this.loadG, 0) ** 2;
    this.rateVariance += slowGain * (squaredRateChange - this.rateVariance);
    this.swayVariance += slowGain * (squaredSwayG - this.swayVariance);
    this.loadVariance += slowGain * ((this.loadG - this.slowLoadG) ** 2 - this.loadVariance);
    this.turbulenceVariance += turbulenceGain * (this.loadVariance - this.turbulenceVariance);
  }

  getLoadDeviationG(): number {
    return Math.sqrt(this.loadVariance);
  }

  /** Returns the longer-term mean of the load deviation. */
  getTurbulenceG(): number {
    return Math.min(Math.sqrt(this.turbulenceVariance), MAX_TURBULENCE_G);
  }

  /** Returns the deviation of the force at right angles to its mean, less what rotation explains. */
  getSwayG(): number {
    return Math.sqrt(this.swayVariance);
  }

  getRateDeviationRadPerS(): number {
    return Math.sqrt(this.rateVariance);
  }

  /** A plain mean at first, so that the initial values have no effect. */
  private getGain(durationS: number, timeConstantS: number): number {
    return computeLowPassGain(durationS, Math.min(timeConstantS, this.elapsedS - durationS));
  }
}
