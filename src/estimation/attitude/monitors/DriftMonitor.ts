import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import { createVector } from '../vectors';

const MIN_LATEST_SIGMAS = 1.8;
/** The previous innovation's component along the latest one. */
const MIN_PREVIOUS_SIGMAS = 0.6;

/**
 * Detects that the inertial velocity is drifting away from GPS, as it does after a change of gyro
 * bias. Drift keeps its direction and noise does not, so two fixes suffice to tell them apart.
 */
export class DriftMonitor {
  isDrifting = false;

  private readonly direction = createVector();
  private readonly previousSigmas = createVector();

  reset(): void {
    this.isDrifting = false;
    vec3.zero(this.previousSigmas);
  }

  /** `innovationSigmas` is the length of `innovationMPerS` in standard deviations. */
  addInnovation(innovationMPerS: ReadonlyVec3, innovationSigmas: number): void {
    const direction = vec3.normalize(this.direction, innovationMPerS);
    this.isDrifting =
      innovationSigmas > MIN_LATEST_SIGMAS &&
      vec3.dot(direction, this.previousSigmas) > MIN_PREVIOUS_SIGMAS;
    vec3.scale(this.previousSigmas, direction, innovationSigmas);
  }
}
