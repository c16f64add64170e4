/** Inclusive limits of a value that the pilot sets. */
export interface NumberRange {
  readonly minimum: number;
  readonly maximum: number;
}

export const WIND_DIRECTION_RANGE_DEG: NumberRange = { minimum: 0, maximum: 360 };
export const WIND_SPEED_RANGE_KT: NumberRange = { minimum: 0, maximum: 99 };
export const QNH_RANGE_HPA: NumberRange = { minimum: 900, maximum: 1080 };
export const PITCH_SLIDER_RANGE_DEG: NumberRange = { minimum: -10, maximum: 10 };
export const MAGNETIC_OFFSET_RANGE_DEG: NumberRange = { minimum: -30, maximum: 30 };

/** The steepest mount whose pitch can be zeroed, nose up or down. */
export const MAXIMUM_TAPPED_PITCH_ZERO_DEG = 90;
/** A larger tilt is a surface that is not level, not an error of the sensor or the mount. */
export const MAXIMUM_LEVEL_TILT_DEG = 10;
