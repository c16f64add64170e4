import { vec3 } from 'gl-matrix';

import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import type { InertialStep } from '../filter/StrapdownIntegrator';
import { createVector } from '../vectors';
import { computeLowPassGain } from '../../airData/smoothing';

const FAST_TIME_CONSTANT_S = 0.3;
const SLOW_TIME_CONSTANT_S = 1.5;
const TURBULENCE_TIME_CONSTANT_S = 10;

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
  private turbulenceVariance = 0;

  addStep(step: InertialStep): void {
    // A plain mean at first, so that the initial values have no effect.
    this.elapsedS += step.durationS;
    const meanGain = step.durationS / this.elapsedS;
    const fastGain = Math.max(meanGain, computeLowPassGain(step.durationS, FAST_TIME_CONSTANT_S));
    const slowGain = Math.max(meanGain, computeLowPassGain(step.durationS, SLOW_TIME_CONSTANT_S));

    const { forceMPerS2, rateRadPerS, slowForceMPerS2, slowRateRadPerS } = this;
    vec3.lerp(forceMPerS2, forceMPerS2, step.forceDeviceMPerS2, fastGain);
    vec3.lerp(rateRadPerS, rateRadPerS, step.rateDeviceRadPerS, fastGain);
    vec3.lerp(slowForceMPerS2, slowForceMPerS2, step.forceDeviceMPerS2, slowGain);
    vec3.lerp(slowRateRadPerS, slowRateRadPerS, step.rateDeviceRadPerS, slowGain);

    this.loadG = vec3.length(forceMPerS2) / STANDARD_GRAVITY_M_PER_S2;
    this.slowLoadG += slowGain * (this.loadG - this.slowLoadG);
    this.loadVariance += slowGain * ((this.loadG - this.slowLoadG) ** 2 - this.loadVariance);
    this.turbulenceVariance +=
      Math.max(meanGain, computeLowPassGain(step.durationS, TURBULENCE_TIME_CONSTANT_S)) *
      (this.loadVariance - this.turbulenceVariance);
    this.rateVariance +=
      slowGain * (vec3.squaredDistance(rateRadPerS, slowRateRadPerS) - this.rateVariance);
    this.slowVerticalRateRadPerS =
      -vec3.dot(slowRateRadPerS, slowForceMPerS2) / (vec3.length(slowForceMPerS2) || 1);
  }

  getLoadDeviationG(): number {
    return Math.sqrt(this.loadVariance);
  }

  /** The longer-term mean of the load deviation. */
  getTurbulenceG(): number {
    return Math.sqrt(this.turbulenceVariance);
  }

  getRateDeviationRadPerS(): number {
    return Math.sqrt(this.rateVariance);
  }
}
