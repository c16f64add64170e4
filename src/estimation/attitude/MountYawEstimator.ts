import { RADIANS_PER_DEGREE } from '../../utils/angles';
import { MOUNT_YAW_SIGMA_RAD } from './filter/DeferredPriors';
import { MOUNT_YAW } from './filter/errorState';
import type { NavigationFilter } from './filter/NavigationFilter';

/** Most mounts face within a few degrees of straight aft; the rest are turned toward the pilot. */
const STRAIGHT_MOUNT_SIGMA_RAD = 0.03;
const STRAIGHT_MOUNT_ODDS = 3;
/** The filter cannot tell a steady sideslip of this size from a mount yaw. */
const SIDESLIP_SIGMA_RAD = 0.02;

/**
 * The mount yaw that the horizon applies. The filter's wide prior suits a turned mount but lets
 * the estimate for a straight one wander, so this is the posterior mean over both kinds.
 */
export class MountYawEstimator {
  yawRad = 0;
  /** Mean squared error of `yawRad` if the mount is a turned one. */
  variance = 0;

  /** On the ground there is no direction of flight. */
  reset(): void {
    this.yawRad = 0;
    this.variance = 0;
  }

  update(filter: NavigationFilter, rollOffsetDeg: number): void {
    // To the filter, which knows no trims, the roll of a leaning mount looks like a yaw.
    const learnedRad =
      filter.mountYawRad + rollOffsetDeg * RADIANS_PER_DEGREE * Math.sin(filter.mountPitchRad);
    const learnedVariance = filter.covariance.getVariance(MOUNT_YAW);
    const straightVariance =
      learnedVariance + SIDESLIP_SIGMA_RAD ** 2 + STRAIGHT_MOUNT_SIGMA_RAD ** 2;
    const straightOdds =
      STRAIGHT_MOUNT_ODDS *
      (MOUNT_YAW_SIGMA_RAD / Math.sqrt(straightVariance)) *
      Math.exp(-(learnedRad ** 2) / (2 * straightVariance));
    const straightYawRad = (learnedRad * STRAIGHT_MOUNT_SIGMA_RAD ** 2) / straightVariance;
    this.yawRad = (learnedRad + straightOdds * straightYawRad) / (1 + straightOdds);
    this.variance = learnedVariance + (this.yawRad - learnedRad) ** 2;
  }
}
