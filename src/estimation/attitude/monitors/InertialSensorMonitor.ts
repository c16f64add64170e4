import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import type { FailedReason } from '../types';
import { SensorStreamMonitor } from './SensorStreamMonitor';

/** A gyro's range is 250°/s or more. */
const GYRO_SATURATION_RAD_PER_S = 240 * RADIANS_PER_DEGREE;
const MAX_PLAUSIBLE_RATE_RAD_PER_S = 5000 * RADIANS_PER_DEGREE;
const MAX_PLAUSIBLE_LOAD_G = 40;

/** Vibration of the accelerometer, RMS per axis. */
const MOVING_VIBRATION_G = 0.03;
const HIGH_VIBRATION_G = 0.35;
const EXCESSIVE_VIBRATION_G = 1;
const VIBRATION_HYSTERESIS = 0.8;

/** The health of the gyro and accelerometer streams. */
export class InertialSensorMonitor {
  readonly gyro = new SensorStreamMonitor(GYRO_SATURATION_RAD_PER_S, MAX_PLAUSIBLE_RATE_RAD_PER_S);
  readonly accelerometer = new SensorStreamMonitor(Infinity, MAX_PLAUSIBLE_LOAD_G);
  isFrozen = false;
  /** A better mount is advisable. */
  isVibrationHigh = false;

  update(isInFlight: boolean): void {
    const { accelerometer, gyro } = this;
    const vibrationG = accelerometer.getVibrationRms();
    this.isVibrationHigh =
      vibrationG > HIGH_VIBRATION_G * (this.isVibrationHigh ? VIBRATION_HYSTERESIS : 1);

    // At rest, a quiet or quantized sensor may repeat a value for any length of time.
    const mustChange = this.isFrozen || isInFlight || vibrationG > MOVING_VIBRATION_G;
    const isStuck =
      (gyro.isRepeating() && gyro.wasNoisy()) ||
      (accelerometer.isRepeating() && accelerometer.wasNoisy());
    this.isFrozen = mustChange && isStuck;
  }

  getFailure(nowS: number): FailedReason | null {
    if (this.gyro.isStale(nowS)) return 'noGyroData';
    if (this.accelerometer.isStale(nowS)) return 'noAccelerometerData';
    return this.isFrozen ? 'frozenSensor' : null;
  }

  hasLowRate(): boolean {
    return this.gyro.hasLowRate() || this.accelerometer.hasLowRate();
  }

  hasExcessiveVibration(): boolean {
    return this.accelerometer.getVibrationRms() > EXCESSIVE_VIBRATION_G;
  }
}
