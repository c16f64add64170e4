import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import { getScreenTiltRad, MAX_FLAT_TILT_RAD, type MountModel } from '../MountModel';
import { ConditionTimer } from './ConditionTimer';
import type { MotionStatistics } from './MotionStatistics';

/** A flat device may be tilted this far, to try the instrument, and still count as flat. */
const MIN_UPRIGHT_TILT_RAD = 55 * RADIANS_PER_DEGREE;
const MAX_UPRIGHT_ROLL_RAD = 30 * RADIANS_PER_DEGREE;
const MAX_SETTLED_RATE_RAD_PER_S = 8 * RADIANS_PER_DEGREE;
const MIN_SETTLED_DURATION_S = 1;

/** Detects on the ground that a flat device was put upright, or an upright one laid flat. */
export class GroundMountMonitor {
  private readonly timer = new ConditionTimer();

  constructor(
    private readonly mountModel: MountModel,
    private readonly motion: MotionStatistics,
  ) {}

  /** Returns true once the device has settled in the other kind of mount. */
  detectChange(durationS: number): boolean {
    const hasSettled =
      vec3.length(this.motion.rateRadPerS) < MAX_SETTLED_RATE_RAD_PER_S && this.isInOtherMount();
    if (this.timer.update(hasSettled, durationS) < MIN_SETTLED_DURATION_S) return false;
    this.timer.reset();
    return true;
  }

  private isInOtherMount(): boolean {
    const force = this.motion.forceMPerS2;
    const tiltRad = getScreenTiltRad(force);
    if (this.mountModel.mount?.kind !== 'flat') return tiltRad <= MAX_FLAT_TILT_RAD;
    return (
      tiltRad > MIN_UPRIGHT_TILT_RAD &&
      this.mountModel.getScreenRollRad(force) < MAX_UPRIGHT_ROLL_RAD
    );
  }
}
