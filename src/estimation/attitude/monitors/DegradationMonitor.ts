import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import type { AttitudeSolver } from '../AttitudeSolver';
import type { DegradedReason } from '../types';
import type { InertialSensorMonitor } from './InertialSensorMonitor';

const MAX_VALID_TILT_SIGMA_RAD = 2 * RADIANS_PER_DEGREE;
/** Once valid, the horizon stays so up to this. */
const DEGRADING_TILT_SIGMA_RAD = 2.5 * RADIANS_PER_DEGREE;
const MAX_MEAN_SQUARED_INNOVATION = 4;
/** A reason is shown for this long after its cause has ended, so that the flag cannot flicker. */
const HOLD_DURATION_S = 2;

/** Decides whether a horizon that can be shown needs a cross-check, and why. */
export class DegradationMonitor {
  reason: DegradedReason | null = 'converging';

  private holdRemainingS = 0;
  private hasConverged = false;
  private wasSaturated = false;

  reset(): void {
    this.reason = 'converging';
    this.holdRemainingS = 0;
    this.hasConverged = false;
  }

  /** The flag stays until the filter has converged again. */
  registerSaturation(): void {
    this.wasSaturated = true;
  }

  update(durationS: number, solver: AttitudeSolver, sensors: InertialSensorMonitor): void {
    const limitRad = this.hasConverged ? DEGRADING_TILT_SIGMA_RAD : MAX_VALID_TILT_SIGMA_RAD;
    this.hasConverged =
      solver.filter.getTiltSigmaRad() < limitRad &&
      solver.flightDirectionAiding.meanSquaredInnovation < MAX_MEAN_SQUARED_INNOVATION;
    if (this.hasConverged) this.wasSaturated = false;

    const cause = this.findCause(solver, sensors);
    this.holdRemainingS -= durationS;
    if (cause !== null && (cause === this.reason || this.reason === null)) {
      this.holdRemainingS = HOLD_DURATION_S;
    }
    if (this.reason === null || this.holdRemainingS <= 0) {
      this.reason = cause;
      this.holdRemainingS = HOLD_DURATION_S;
    }
  }

  private findCause(solver: AttitudeSolver, sensors: InertialSensorMonitor): DegradedReason | null {
    if (this.wasSaturated) return 'gyroSaturated';
    if (sensors.hasLowRate()) return 'lowSampleRate';
    if (sensors.hasExcessiveVibration()) return 'highVibration';
    if (solver.deviceMotion.isAbrupt) return 'abruptMotion';
    if (solver.gpsAiding.consistency.isInconsistent) return 'gpsInconsistent';
    if (this.hasConverged) return null;
    return solver.flightPhase.isInFlight && !solver.gpsAiding.isActive() ? 'unaided' : 'converging';
  }
}
