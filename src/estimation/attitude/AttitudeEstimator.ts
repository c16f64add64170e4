import type {
  AccelerometerSample,
  BarometerSample,
  GpsSample,
  GyroSample,
  MagnetometerSample,
  ScreenRotationDeg,
} from '../samples';
import type { AttitudeFrames, AttitudeState, AttitudeTrims } from './types';

/** Public surface of the attitude filter. It reports `failed` until the filter is implemented. */
export class AttitudeEstimator {
  addGyroSample(_sample: GyroSample): void {}
  addAccelerometerSample(_sample: AccelerometerSample): void {}
  addMagnetometerSample(_sample: MagnetometerSample): void {}
  addBarometerSample(_sample: BarometerSample): void {}
  addGpsSample(_sample: GpsSample): void {}
  setScreenRotation(_screenRotationDeg: ScreenRotationDeg): void {}
  setTrims(_trims: AttitudeTrims): void {}
  /** Turns the nose of a flat mount 90° clockwise. */
  rotateFlatNose(): void {}
  /** Starts the 10 s alignment again. */
  restartAlignment(): void {}

  getState(_nowS: number): AttitudeState {
    return {
      status: 'failed',
      reason: 'noGyroData',
      rollDeg: null,
      pitchDeg: null,
      levelingPitchZeroDeg: null,
      turnRateDegPerS: null,
      isPitchZeroSuspect: false,
      isInFlight: false,
      isVibrationHigh: false,
      mount: null,
      alignment: { progress: 1, hasMotionWarning: false },
    };
  }

  /** The rotations behind the latest `getState` result. */
  getFrames(): AttitudeFrames {
    return { deviceToAircraft: null, aircraftToLevel: null };
  }
}
