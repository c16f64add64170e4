import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import type { AttitudeSolver } from '../AttitudeSolver';
import type { DegradedReason } from '../types';
import type { InertialSensorMonitor } from './InertialSensorMonitor';

/** Less than half of the 5° at which a horizon misleads. */
const MAX_CONVERGED_SIGMA_RAD = 2.4 * RADIANS_PER_DEGREE;
/** Once converged, the filter stays so up to this. */
const MIN_DIVERGED_SIGMA_RAD = 3 * RADIANS_PER_DEGREE;
/** Stricter, because a mount that is turned toward the pilot lies in the tail of the yaw's prior. */
const MAX_MOUNT_YAW_TILT_SIGMA_RAD = 1.6 * RADIANS_PER_DEGREE;
const MAX_LIGHT_TURBULENCE_G = 0.06;
const UNAIDED_SIGMA_GAIN_PER_G = 15;
const MIN_UNAIDED_AIRSPEED_M_PER_S = 13;
const MAX_SWAY_G = 0.12;
const MAX_SWAY_RATE_DEVIATION_RAD_PER_S = 5 * RADIANS_PER_DEGREE;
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

  update(durationS: number, mountYawVariance: number): void {
    const { solver } = this;
    const mountYawSigmaRad = solver.getMountYawTiltSigmaRad(mountYawVariance);
    const horizonSigmaRad = Math.hypot(this.getTiltSigmaRad(), mountYawSigmaRad);
    const limitRad = this.hasConverged ? MIN_DIVERGED_SIGMA_RAD : MAX_CONVERGED_SIGMA_RAD;
    this.hasConverged =
      !solver.isLeveling &&
      !this.isTooSlowToFlyUnaided() &&
      horizonSigmaRad < limitRad &&
      mountYawSigmaRad < MAX_MOUNT_YAW_TILT_SIGMA_RAD &&
      !solver.flightDirectionAiding.innovations.isHigh() &&
      !solver.gpsAiding.drift.isDrifting &&
      !solver.gpsAiding.innovations.isHigh();
    if (this.hasConverged) this.wasSaturated = false;

    const cause = this.findCause();
    this.holdRemainingS -= durationS;
    const isHeld = this.reason !== null && this.holdRemainingS > 0 && !solver.isLeveling;
    if (cause === this.reason || !isHeld) {
      this.reason = cause;
      this.holdRemainingS = HOLD_DURATION_S;
    }
  }

  /** Until GPS has shown the flight, gusts mislead the filter by more than its covariance admits. */
  private getTiltSigmaRad(): number {
    const { filter, flightPhase, motion } = this.solver;
    const sigmaRad = filter.getTiltSigmaRad();
    if (!flightPhase.isInFlight || flightPhase.isConfirmedByGps) return sigmaRad;
    const excessTurbulenceG = Math.max(motion.getTurbulenceG() - MAX_LIGHT_TURBULENCE_G, 0);
    return sigmaRad * (1 + UNAIDED_SIGMA_GAIN_PER_G * excessTurbulenceG);
  }

  /** The flight direction, which is then the only aid, holds only at flying speed. */
  private isTooSlowToFlyUnaided(): boolean {
    const { filter, flightPhase, groundSpeedMPerS } = this.solver;
    return (
      flightPhase.isInFlight &&
      groundSpeedMPerS === null &&
      vec3.length(filter.airVelocityNedMPerS) < MIN_UNAIDED_AIRSPEED_M_PER_S
    );
  }

  /** Without GPS, smooth straight flight passes for the ground. */
  private isUnaidedMountChangeSuspected(): boolean {
    const { groundMount, groundSpeedMPerS } = this.solver;
    return groundSpeedMPerS === null && groundMount.isChangeSuspected;
  }

  /** Vibration near the sample rate appears as a slow swaying force that no rotation goes with. */
  private hasAliasedVibration(): boolean {
    const { motion } = this.solver;
    return (
      motion.getSwayG() > MAX_SWAY_G &&
      motion.getRateDeviationRadPerS() < MAX_SWAY_RATE_DEVIATION_RAD_PER_S
    );
  }

  private findCause(): DegradedReason | null {
    const { sensors, solver } = this;
    if (this.wasSaturated) return 'gyroSaturated';
    if (sensors.hasLowRate()) return 'lowSampleRate';
    if (sensors.hasExcessiveVibration() || this.hasAliasedVibration()) return 'highVibration';
    if (solver.deviceMotion.isAbrupt || this.isUnaidedMountChangeSuspected()) return 'abruptMotion';
    if (solver.gpsAiding.consistency.isInconsistent) return 'gpsInconsistent';
    if (this.hasConverged) return null;
    return solver.flightPhase.isInFlight && solver.groundSpeedMPerS === null
      ? 'unaided'
      : 'converging';
  }
}
