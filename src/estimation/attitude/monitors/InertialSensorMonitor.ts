import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import type { FailedReason } from '../types';
import { SensorStreamMonitor } from './SensorStreamMonitor';

/** A gyro's range is 250°/s or more. */
const GYRO_SATURATION_RAD_PER_S = 240 * RADIANS_PER_DEGREE;
const MAX_PLAUSIBLE_RATE_RAD_PER_S = 5000 * RADIANS_PER_DEGREE;
const MAX_PLAUSIBLE_LOAD_G = 40;

const MOVING_VIBRATION_RAD_PER_S = 0.5 * RADIANS_PER_DEGREE;
/** Vibration of the accelerometer, RMS per axis. */
const MOVING_VIBRATION_G = 0.03;
const HIGH_VIBRATION_G = 0.35;
const EXCESSIVE_VIBRATION_G = 1;
const VIBRATION_HYSTERESIS = 0.8;

/** At rest, a quiet or quantized sensor may repeat a value for any length of time. */
function isStuck(stream: SensorStreamMonitor, isInFlight: boolean, isVibrating: boolean): boolean {
  if (!stream.isRepeating()) return false;
  return stream.wasNoisy() ? isInFlight || isVibrating : isInFlight && isVibrating;
}

/** The health of the gyro and accelerometer streams. */
export class InertialSensorMonitor {
  readonly gyro = new SensorStreamMonitor(GYRO_SATURATION_RAD_PER_S, MAX_PLAUSIBLE_RATE_RAD_PER_S);
  readonly accelerometer = new SensorStreamMonitor(Infinity, MAX_PLAUSIBLE_LOAD_G);
  /** A better mount is advisable. */
  isVibrationHigh = false;

  private isGyroFrozen = false;
  private isAccelerometerFrozen = false;

  update(isInFlight: boolean): void {
    const { accelerometer, gyro } = this;
    const vibrationG = accelerometer.getVibrationRms();
    this.isVibrationHigh =
      vibrationG > HIGH_VIBRATION_G * (this.isVibrationHigh ? VIBRATION_HYSTERESIS : 1);

    const isVibrating =
      vibrationG > MOVING_VIBRATION_G || gyro.getVibrationRms() > MOVING_VIBRATION_RAD_PER_S;
    // A frozen accelerometer looks like rest, so only a new value clears it.
    this.isAccelerometerFrozen = this.isAccelerometerFrozen
      ? accelerometer.isRepeating()
      : isStuck(accelerometer, isInFlight, isVibrating);
    this.isGyroFrozen = isStuck(gyro, isInFlight, isVibrating);
  }

  getFailure(nowS: number): FailedReason | null {
    if (this.gyro.isStale(nowS)) return 'noGyroData';
    if (this.accelerometer.isStale(nowS)) return 'noAccelerometerData';
    return this.isGyroFrozen || this.isAccelerometerFrozen ? 'frozenSensor' : null;
  }

  hasLowRate(): boolean {
    return this.gyro.hasLowRate() || this.accelerometer.hasLowRate();
  }

  hasExcessiveVibration(): boolean {
    return this.accelerometer.getVibrationRms() > EXCESSIVE_VIBRATION_G;
  }
}
