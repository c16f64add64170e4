import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import type { InertialStep } from '../filter/StrapdownIntegrator';
import { getScreenTiltRad, MAX_FLAT_TILT_RAD, type MountModel } from '../MountModel';
import { ConditionTimer } from './ConditionTimer';
import type { MotionStatistics } from './MotionStatistics';

/** A flat device may be tilted this far, to try the instrument, and still count as flat. */
const MIN_UPRIGHT_TILT_RAD = 55 * RADIANS_PER_DEGREE;
const MAX_UPRIGHT_ROLL_RAD = 30 * RADIANS_PER_DEGREE;
const MAX_SETTLED_RATE_RAD_PER_S = 8 * RADIANS_PER_DEGREE;
/** Lifting a flat device into a mount tilts it faster than this. */
const MIN_LIFT_RATE_RAD_PER_S = 20 * RADIANS_PER_DEGREE;
const MIN_SETTLED_DURATION_S = 1;

/** Detects on the ground that a flat device was put upright, or an upright one laid flat. */
export class GroundMountMonitor {
  /** The device is being lifted from flat, or has not yet settled in the other kind of mount. */
  isChangeSuspected = false;

  private readonly timer = new ConditionTimer();

  constructor(
    private readonly mountModel: MountModel,
    private readonly motion: MotionStatistics,
  ) {}

  reset(): void {
    this.isChangeSuspected = false;
    this.timer.reset();
  }

  /** Returns true once the device has settled in the other kind of mount. */
  detectChange(step: InertialStep): boolean {
    const isInOtherMount = this.isInOtherMount();
    this.isChangeSuspected = isInOtherMount || this.isBeingLifted(step);
    const hasSettled =
      isInOtherMount && vec3.length(this.motion.rateRadPerS) < MAX_SETTLED_RATE_RAD_PER_S;
    return this.timer.update(hasSettled, step.durationS) >= MIN_SETTLED_DURATION_S;
  }

  private isBeingLifted({ rateDeviceRadPerS: rate }: InertialStep): boolean {
    return (
      this.mountModel.mount?.kind === 'flat' &&
      Math.hypot(rate[0], rate[1]) > MIN_LIFT_RATE_RAD_PER_S
    );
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
