import { MOUNT_YAW_SIGMA_RAD } from './filter/DeferredPriors';
import { MOUNT_YAW } from './filter/errorState';
import type { NavigationFilter } from './filter/NavigationFilter';

/** Most mounts face within a few degrees of straight aft; the rest are turned toward the pilot. */
const STRAIGHT_MOUNT_SIGMA_RAD = 0.03;
const STRAIGHT_MOUNT_ODDS = 3;
/** A steady sideslip that the filter cannot tell from a mount yaw. */
const YAW_FLOOR = 0.02;

/**
 * Returns the mount yaw to apply to the horizon. The filter's wide prior suits a turned mount but
 * lets the estimate for a straight one wander. This is the posterior mean over both kinds.
 */
export function estimateMountYawRad(filter: NavigationFilter): number {
  const yawRad = filter.mountYawRad;
  const straightVariance =
    filter.covariance.getVariance(MOUNT_YAW) + YAW_FLOOR ** 2 + STRAIGHT_MOUNT_SIGMA_RAD ** 2;
  const straightOdds =
    STRAIGHT_MOUNT_ODDS *
    (MOUNT_YAW_SIGMA_RAD / Math.sqrt(straightVariance)) *
    Math.exp(-(yawRad ** 2) / (2 * straightVariance));
  const straightYawRad = (yawRad * STRAIGHT_MOUNT_SIGMA_RAD ** 2) / straightVariance;
  return (yawRad + straightOdds * straightYawRad) / (1 + straightOdds);
}
