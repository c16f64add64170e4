import { vec3 } from 'gl-matrix';

import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import { computeLowPassGain } from '../../airData/smoothing';
import { MEAN_AIRSPEED, MOUNT_PITCH } from './errorState';
import type { NavigationFilter } from './NavigationFilter';
import type { InertialStep } from './StrapdownIntegrator';

const TIME_CONSTANT_S = 3;
const MIN_AIRSPEED_M_PER_S = 15;
/** Noise in rad/√s per relative rate of change of the airspeed, in 1/s. */
const MOUNT_PITCH_NOISE_RAD_SQRT_S = 1;
/** Noise in m/s/√s per m/s² of acceleration. */
const MEAN_AIRSPEED_NOISE_SQRT_S = 5;

/**
 * Extra process noise while the aircraft changes speed: its mean airspeed moves, and so does the
 * angle of attack, which is part of the mount pitch.
 */
export class SpeedChangeNoise {
  private accelerationMPerS2 = 0;

  constructor(private readonly filter: NavigationFilter) {}

  update({ durationS, forceNedMPerS2 }: InertialStep): void {
    const { filter } = this;
    const velocity = filter.airVelocityNedMPerS;
    const speedMPerS = Math.max(vec3.length(velocity), MIN_AIRSPEED_M_PER_S);
    const accelerationMPerS2 =
      (vec3.dot(forceNedMPerS2, velocity) + STANDARD_GRAVITY_M_PER_S2 * velocity[2]) / speedMPerS;
    this.accelerationMPerS2 +=
      computeLowPassGain(durationS, TIME_CONSTANT_S) *
      (accelerationMPerS2 - this.accelerationMPerS2);

    // A pitch error also looks like an acceleration; that part does not count.
    const pitchSigmaRad = Math.SQRT1_2 * filter.getTiltSigmaRad();
    const certainMPerS2 =
      Math.abs(this.accelerationMPerS2) - STANDARD_GRAVITY_M_PER_S2 * pitchSigmaRad;
    if (certainMPerS2 <= 0) return;
    const pitchNoiseRad = (MOUNT_PITCH_NOISE_RAD_SQRT_S * certainMPerS2) / speedMPerS;
    const speedNoiseMPerS = MEAN_AIRSPEED_NOISE_SQRT_S * certainMPerS2;
    filter.covariance.addVariance(MOUNT_PITCH, 1, pitchNoiseRad ** 2 * durationS);
    filter.covariance.addVariance(MEAN_AIRSPEED, 1, speedNoiseMPerS ** 2 * durationS);
  }
}
