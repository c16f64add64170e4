import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import { clampNumber } from '../../../utils/numbers';
import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import type { MotionStatistics } from '../monitors/MotionStatistics';

/** Assumed in flight until GPS or a turn shows the airspeed. */
export const TYPICAL_AIRSPEED_M_PER_S = 50;
const MAX_AIRSPEED_M_PER_S = 130;
const MIN_TURN_RATE_RAD_PER_S = 0.7 * RADIANS_PER_DEGREE;
/** The part of the load that may come from sensor errors, and from gusts per unit of deviation. */
const LOAD_ERROR_G = 0.015;
const GUST_LOAD_FACTOR = 4;

/**
 * Returns the airspeed to start from without GPS. In a level turn the centripetal acceleration is
 * both airspeed × turn rate and g × √(load² − 1), so a high load in a slow turn shows a fast
 * aircraft. From the typical airspeed, the filter would take that load for a pull-up and diverge.
 */
export function estimateInitialAirspeedMPerS(motion: MotionStatistics): number {
  const loadG = motion.slowLoadG - LOAD_ERROR_G - GUST_LOAD_FACTOR * motion.getLoadDeviationG();
  const turnRateRadPerS = Math.abs(motion.slowVerticalRateRadPerS) * loadG;
  if (loadG <= 1 || turnRateRadPerS < MIN_TURN_RATE_RAD_PER_S) return TYPICAL_AIRSPEED_M_PER_S;
  const airspeedMPerS = (STANDARD_GRAVITY_M_PER_S2 * Math.sqrt(loadG ** 2 - 1)) / turnRateRadPerS;
  return clampNumber(airspeedMPerS, TYPICAL_AIRSPEED_M_PER_S, MAX_AIRSPEED_M_PER_S);
}
