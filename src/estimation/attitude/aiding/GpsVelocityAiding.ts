import { vec3 } from 'gl-matrix';

import { clampNumber } from '../../../utils/numbers';
import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import { ATTITUDE, GPS_LATENCY, GROUND_VELOCITY, GYRO_BIAS, HEADING } from '../filter/errorState';
import type { FilterInitializer } from '../filter/FilterInitializer';
import type { NavigationFilter } from '../filter/NavigationFilter';
import { SparseRow } from '../filter/SparseRow';
import type { InertialStep } from '../filter/StrapdownIntegrator';
import { DriftMonitor } from '../monitors/DriftMonitor';
import { GpsConsistencyMonitor } from '../monitors/GpsConsistencyMonitor';
import { InnovationMonitor } from '../monitors/InnovationMonitor';
import { createVector } from '../vectors';
import type { GpsVelocityFeed } from './GpsVelocityFeed';

const SIGMA_M_PER_S = 0.3;
/** A receiver smooths its velocity and its latency varies, so acceleration adds error. */
const SIGMA_PER_ACCELERATION_S = 0.08;
const GATE_SIGMAS = 4;
const MAX_LATENCY_S = 2;
const ACCELERATION_WINDOW_S = 0.5;
/** Below this speed on the ground, the track says little about the heading. */
const MIN_GROUND_SPEED_M_PER_S = 4;
const MAX_HEADING_SIGMA_RAD = 0.4;
/** Added to the gyro bias per fix while the innovations are raised: the bias may have changed. */
const BIAS_ADAPTATION_RAD_PER_S = 0.002;
const FIX_INTERVAL_S = 1;
const AIDING_TIMEOUT_S = 3.5;

/** Compares the GPS velocity with the filter's velocity one latency ago. */
export class GpsVelocityAiding {
  readonly consistency = new GpsConsistencyMonitor();
  readonly innovations = new InnovationMonitor();
  readonly drift = new DriftMonitor();

  private isHeadingAligned = false;
  private fusionAgeS = Infinity;
  private readonly jacobian = new SparseRow();
  private readonly innovationMPerS = createVector();
  private readonly velocityChangeMPerS = createVector();
  private readonly accelerationMPerS2 = createVector();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly initializer: FilterInitializer,
    private readonly feed: GpsVelocityFeed,
  ) {}

  reset(): void {
    this.isHeadingAligned = false;
    this.fusionAgeS = Infinity;
    this.consistency.reset();
  }

  isActive(): boolean {
    return this.fusionAgeS < AIDING_TIMEOUT_S;
  }

  update(step: InertialStep, isInFlight: boolean): void {
    const { consistency, feed } = this;
    this.fusionAgeS += step.durationS;
    if (!this.isActive()) {
      this.innovations.reset();
      this.drift.reset();
    }
    if (!feed.takePendingFix(step.endTimestampS)) return;
    if (!isInFlight && vec3.length(feed.velocityNedMPerS) < MIN_GROUND_SPEED_M_PER_S) {
      this.reset();
      return;
    }
    const waitS = step.endTimestampS - feed.timestampS;
    if (!this.isHeadingAligned || this.hasLostHeading()) {
      this.alignToFix(waitS, isInFlight);
      return;
    }
    const innovationSigmas = this.getInnovationSigmas(waitS);
    this.innovations.addInnovation(innovationSigmas, FIX_INTERVAL_S);
    const isWithinGate = innovationSigmas <= GATE_SIGMAS;
    const verdict = consistency.judgeFix(isWithinGate, this.innovationMPerS, feed.timestampS);
    if (verdict === 'fuse') {
      this.drift.addInnovation(this.innovationMPerS, innovationSigmas);
      if (this.innovations.isRaised()) {
        this.filter.covariance.addVariance(GYRO_BIAS, 3, BIAS_ADAPTATION_RAD_PER_S ** 2);
      }
      this.fuseFix(waitS);
    } else if (verdict === 'realign') {
      // The inertial solution may have been the one at fault.
      this.initializer.increaseUncertainty();
      this.alignToFix(waitS, isInFlight);
    } else if (!isInFlight && consistency.isInconsistent) {
      this.reset();
    }
  }

  /** After a long outage the heading error may be too large for a linear correction. */
  private hasLostHeading(): boolean {
    return (
      !this.isActive() && this.filter.covariance.getVariance(HEADING) > MAX_HEADING_SIGMA_RAD ** 2
    );
  }

  /** Takes heading and speed from the fix, as if there were no wind. */
  private alignToFix(waitS: number, isInFlight: boolean): void {
    const { initializer } = this;
    const velocity = this.feed.velocityNedMPerS;
    initializer.resetHeading(Math.atan2(velocity[1], velocity[0]));
    initializer.resetAirVelocity(vec3.length(velocity), 'gps');
    if (isInFlight) initializer.resetWindToUnknown();
    else initializer.resetWindToCalm();
    this.isHeadingAligned = true;
    this.fuseFix(waitS);
  }

  private getInnovationSigmas(waitS: number): number {
    const { filter, innovationMPerS } = this;
    const ageS = this.predictFix(waitS);
    const sigmaMPerS = this.getSigmaMPerS();
    return Math.hypot(
      filter.getInnovationSigmas(this.getJacobian(0, ageS), innovationMPerS[0], sigmaMPerS),
      filter.getInnovationSigmas(this.getJacobian(1, ageS), innovationMPerS[1], sigmaMPerS),
    );
  }

  private fuseFix(waitS: number): void {
    const { filter } = this;
    for (let axis = 0; axis < 2; axis++) {
      const jacobian = this.getJacobian(axis, this.predictFix(waitS));
      filter.fuseMeasurement(jacobian, this.innovationMPerS[axis], this.getSigmaMPerS(), Infinity);
    }
    filter.gpsLatencyS = clampNumber(filter.gpsLatencyS, 0, MAX_LATENCY_S);
    this.fusionAgeS = 0;
  }

  /** Updates the innovation and the acceleration at the time of the fix, and returns its age. */
  private predictFix(waitS: number): number {
    const { accelerationMPerS2, filter, innovationMPerS, velocityChangeMPerS } = this;
    const history = filter.velocityHistory;
    const ageS = Math.max(waitS + filter.gpsLatencyS, 0);
    const windowEndAgeS = Math.max(ageS - ACCELERATION_WINDOW_S / 2, 0);
    history.getVelocityChange(accelerationMPerS2, windowEndAgeS + ACCELERATION_WINDOW_S);
    history.getVelocityChange(velocityChangeMPerS, windowEndAgeS);
    vec3.subtract(accelerationMPerS2, accelerationMPerS2, velocityChangeMPerS);
    vec3.scale(accelerationMPerS2, accelerationMPerS2, 1 / ACCELERATION_WINDOW_S);

    history.getVelocityChange(velocityChangeMPerS, ageS);
    vec3.add(innovationMPerS, this.feed.velocityNedMPerS, velocityChangeMPerS);
    vec3.subtract(innovationMPerS, innovationMPerS, filter.groundVelocityNedMPerS);
    innovationMPerS[2] = 0;
    return ageS;
  }

  private getSigmaMPerS(): number {
    const accelerationMPerS2 = Math.hypot(this.accelerationMPerS2[0], this.accelerationMPerS2[1]);
    return Math.hypot(SIGMA_M_PER_S, SIGMA_PER_ACCELERATION_S * accelerationMPerS2);
  }

  /** An attitude error turns the specific force that was integrated since the fix. */
  private getJacobian(axis: number, ageS: number): SparseRow {
    const { velocityChangeMPerS: change } = this;
    const otherAxis = 1 - axis;
    const sign = axis === 0 ? 1 : -1;
    return this.jacobian
      .clear()
      .addTerm(GROUND_VELOCITY + axis, 1)
      .addTerm(ATTITUDE + otherAxis, sign * (STANDARD_GRAVITY_M_PER_S2 * ageS - change[2]))
      .addTerm(HEADING, sign * change[otherAxis])
      .addTerm(GPS_LATENCY, -this.accelerationMPerS2[axis]);
  }
}
