/**
 * Indices into the error state and its covariance. A vector takes consecutive indices.
 *
 * With the attitude error `a`, true attitude = exp(a) · estimate and true air velocity =
 * exp(a) · estimate + velocity error. In this right-invariant form the airflow measurements do not
 * depend on the heading, so the filter cannot wrongly learn it from them. All other errors are
 * plain differences: true value − estimate.
 */
export const ATTITUDE = 0; // rad, about north, east and down
export const HEADING = 2;
export const AIR_VELOCITY = 3; // m/s, NED
export const GYRO_BIAS = 6; // rad/s, device axes
export const ACCELEROMETER_BIAS = 9; // m/s², device axes
export const ALTITUDE = 12; // m
export const GROUND_VELOCITY = 13; // m/s, north and east
export const GPS_LATENCY = 15; // s
export const MOUNT_YAW = 16; // rad
export const MOUNT_PITCH = 17; // rad
export const MEAN_AIRSPEED = 18; // m/s
export const MAGNETIC_BEARING = 19; // rad
export const STATE_COUNT = 20;
