import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import type { AttitudeSolver } from '../AttitudeSolver';
import type { DegradedReason } from '../types';
import type { InertialSensorMonitor } from './InertialSensorMonitor';

/** Less than half of the 5° at which a horizon misleads. */
const MAX_CONVERGED_SIGMA_RAD = 2.4 * RADIANS_PER_DEGREE;
/** Once converged, the filter stays so up to this. */
const MIN_DIVERGED_SIGMA_RAD = 3 * RADIANS_PER_DEGREE;
/** A reason is shown for this long after its cause has ended, so that the flag cannot flicker. */
const HOLD_DURATION_S = 2;

/** Decides whether a horizon that can be shown needs a cross-check, and why. */
export class DegradationMonitor {
  reason: DegradedReason | null = 'converging';

  private holdRemainingS = 0;
  private hasConverged = false;
  private wasSaturated = false;

  constructor(
    private readonly solver: AttitudeSolver,
    private readonly sensors: InertialSensorMonitor,
  ) {}

  /** The flag stays until the filter has converged again. */
  registerSaturation(): void {
    this.wasSaturated = true;
    this.reason = 'gyroSaturated';
    this.holdRemainingS = HOLD_DURATION_S;
  }

  update(durationS: number): void {
    const { solver } = this;
    const limitRad = this.hasConverged ? MIN_DIVERGED_SIGMA_RAD : MAX_CONVERGED_SIGMA_RAD;
    this.hasConverged =
      !solver.isLeveling &&
      solver.getHorizonSigmaRad() < limitRad &&
      !solver.flightDirectionAiding.innovations.isHigh();
    if (this.hasConverged) this.wasSaturated = false;

    const cause = this.findCause();
    this.holdRemainingS -= durationS;
    if (cause === this.reason || this.reason === null || this.holdRemainingS <= 0) {
      this.reason = cause;
      this.holdRemainingS = HOLD_DURATION_S;
    }
  }

  private findCause(): DegradedReason | null {
    const { sensors, solver } = this;
    if (this.wasSaturated) return 'gyroSaturated';
    if (sensors.hasLowRate()) return 'lowSampleRate';
    if (sensors.hasExcessiveVibration()) return 'highVibration';
    if (solver.deviceMotion.isAbrupt) return 'abruptMotion';
    if (solver.gpsAiding.consistency.isInconsistent) return 'gpsInconsistent';
    if (this.hasConverged) return null;
    return solver.flightPhase.isInFlight && solver.groundSpeedMPerS === null
      ? 'unaided'
      : 'converging';
  }
}
