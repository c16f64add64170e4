import { vec3 } from 'gl-matrix';
import { DEGREES_PER_RADIAN } from '../../utils/angles';
import type { AttitudeFrames } from '../attitude/types';
import type { SourceStatus } from '../flightState';
import type { MagnetometerSample } from '../samples';
import { computeLowPassGain } from './smoothing';
import { StreamAge } from './StreamAge';

const MAGNETOMETER_TIMEOUT_S = 3;
const SMOOTHING_TIME_CONSTANT_S = 0.3;
/** The Earth's field is 22 to 67 µT. */
const MINIMUM_FIELD_UT = 20;
const MAXIMUM_FIELD_UT = 70;

export interface CompassReading {
  readonly status: SourceStatus;
  readonly headingMagneticDeg: number | null;
  readonly isFieldImplausible: boolean;
}

/** Magnetic heading, tilt-compensated with the filter's attitude. */
export class Compass {
  private readonly age = new StreamAge(MAGNETOMETER_TIMEOUT_S);
  private readonly fieldLevelUt: vec3 = [0, 0, 0];
  private readonly smoothedFieldLevelUt: vec3 = [0, 0, 0];
  private latestSample: MagnetometerSample | null = null;
  private smoothedUntilS = -Number.MAX_SAFE_INTEGER;

  addSample(sample: MagnetometerSample): void {
    if (!Number.isFinite(sample.timestampS + sample.x + sample.y + sample.z)) return;
    this.latestSample = sample;
    this.age.recordSample(sample.timestampS);
  }

  getReading(nowS: number, { deviceToAircraft, aircraftToLevel }: AttitudeFrames): CompassReading {
    const status = this.age.getStatus(nowS);
    const sample = status === 'ready' ? this.latestSample : null;
    if (sample === null || deviceToAircraft === null || aircraftToLevel === null) {
      return { status, headingMagneticDeg: null, isFieldImplausible: false };
    }

    // Smoothing follows the tilt compensation, so its lag does not turn a roll into a heading.
    const { fieldLevelUt, smoothedFieldLevelUt } = this;
    if (sample.timestampS > this.smoothedUntilS) {
      vec3.set(fieldLevelUt, sample.x, sample.y, sample.z);
      vec3.transformQuat(fieldLevelUt, fieldLevelUt, deviceToAircraft);
      vec3.transformQuat(fieldLevelUt, fieldLevelUt, aircraftToLevel);
      const intervalS = sample.timestampS - this.smoothedUntilS;
      const gain = computeLowPassGain(intervalS, SMOOTHING_TIME_CONSTANT_S);
      vec3.lerp(smoothedFieldLevelUt, smoothedFieldLevelUt, fieldLevelUt, gain);
      this.smoothedUntilS = sample.timestampS;
    }

    const strengthUt = vec3.length(smoothedFieldLevelUt);
    return {
      status,
      headingMagneticDeg:
        Math.atan2(-smoothedFieldLevelUt[1], smoothedFieldLevelUt[0]) * DEGREES_PER_RADIAN,
      isFieldImplausible: strengthUt < MINIMUM_FIELD_UT || strengthUt > MAXIMUM_FIELD_UT,
    };
  }
}
