import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../utils/angles';
import { clampNumber } from '../../utils/numbers';
import { STANDARD_GRAVITY_M_PER_S2 } from '../../utils/units';
import type { MotionStatistics } from './monitors/MotionStatistics';
import type { AlignmentState } from './types';
import { createVector } from './vectors';

export const ALIGNMENT_DURATION_S = 10;
/** The low-passed force still contains vibration until then. */
const SETTLING_DURATION_S = 0.5;
const MAX_FORCE_DEVIATION_M_PER_S2 = 0.05 * STANDARD_GRAVITY_M_PER_S2;
/** Half a standard-rate turn is 1.5°/s; a gyro bias is usually less. */
const MAX_TURN_RATE_RAD_PER_S = 1.5 * RADIANS_PER_DEGREE;
const GYRO_BIAS_SETTLING_DURATION_S = 5;
const MIN_STATISTICS_DURATION_S = 1.5;

/** Times the alignment, and warns when the device moves or turns during it. */
export class Alignment {
  private state: AlignmentState = { progress: 0, hasMotionWarning: false };
  private startS: number | null = null;
  private isTimedBySamples = false;
  private hasMotionWarning = false;
  private durationS = 0;
  private stepCount = 0;
  private squaredDeviationSum = 0;
  private readonly meanForceMPerS2 = createVector();

  /** The first sample restarts the timer: the clock's origin may be unknown until then. */
  registerSample(timestampS: number): void {
    if (this.isTimedBySamples) return;
    this.isTimedBySamples = true;
    this.startS = timestampS;
  }

  isComplete(): boolean {
    return this.state.progress >= 1 || this.durationS >= ALIGNMENT_DURATION_S;
  }

  addStep(durationS: number, motion: MotionStatistics, isInFlight: boolean): void {
    this.durationS += durationS;
    if (this.durationS < SETTLING_DURATION_S) return;
    // Welford's running variance, summed over the three axes.
    const { meanForceMPerS2 } = this;
    this.stepCount += 1;
    const squaredDeviation = vec3.squaredDistance(motion.forceMPerS2, meanForceMPerS2);
    this.squaredDeviationSum += (squaredDeviation * (this.stepCount - 1)) / this.stepCount;
    vec3.lerp(meanForceMPerS2, meanForceMPerS2, motion.forceMPerS2, 1 / this.stepCount);
    if (this.durationS < MIN_STATISTICS_DURATION_S) return;

    const deviationMPerS2 = Math.sqrt(this.squaredDeviationSum / this.stepCount);
    const isTurning =
      isInFlight &&
      this.durationS > GYRO_BIAS_SETTLING_DURATION_S &&
      Math.abs(motion.slowVerticalRateRadPerS) > MAX_TURN_RATE_RAD_PER_S;
    if (deviationMPerS2 > MAX_FORCE_DEVIATION_M_PER_S2 || isTurning) this.hasMotionWarning = true;
  }

  getState(nowS: number): AlignmentState {
    if (this.state.progress >= 1) return this.state;
    this.startS ??= nowS;
    const elapsedS = Math.max(nowS - this.startS, this.durationS);
    this.state = {
      progress: clampNumber(elapsedS / ALIGNMENT_DURATION_S, 0, 1),
      hasMotionWarning: this.hasMotionWarning,
    };
    return this.state;
  }
}
