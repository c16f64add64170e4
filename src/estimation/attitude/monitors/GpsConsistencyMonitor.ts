import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import { createVector } from '../vectors';

const MAX_REJECTION_COUNT = 3;
/** The acceleration that a tilt error of about 7° causes. */
const MAX_ACCELERATION_ERROR_M_PER_S2 = 1.2;
/** Fixes are compared over at least this, so that their noise does not dominate. */
const MIN_COMPARISON_INTERVAL_S = 0.7;
const MIN_AGREEMENT_COUNT = 5;

export type FixVerdict = 'fuse' | 'reject' | 'realign';

/**
 * Excludes GPS after persistent rejection. The gate widens while nothing is fused and would admit a
 * false velocity in the end, so GPS returns only when its accelerations match the inertial ones.
 */
export class GpsConsistencyMonitor {
  isInconsistent = false;

  private rejectionCount = 0;
  private agreementCount = 0;
  private previousTimestampS = 0;
  private readonly previousInnovationMPerS = createVector();

  reset(): void {
    this.isInconsistent = false;
    this.rejectionCount = 0;
    this.agreementCount = 0;
  }

  judgeFix(isWithinGate: boolean, innovationMPerS: ReadonlyVec3, timestampS: number): FixVerdict {
    if (!this.isInconsistent) {
      this.rejectionCount = isWithinGate ? 0 : this.rejectionCount + 1;
      this.isInconsistent = this.rejectionCount >= MAX_REJECTION_COUNT;
      this.storeInnovation(innovationMPerS, timestampS);
      return isWithinGate ? 'fuse' : 'reject';
    }
    const intervalS = Math.abs(timestampS - this.previousTimestampS);
    if (intervalS < MIN_COMPARISON_INTERVAL_S) return 'reject';
    const errorMPerS2 = vec3.distance(innovationMPerS, this.previousInnovationMPerS) / intervalS;
    this.agreementCount =
      errorMPerS2 < MAX_ACCELERATION_ERROR_M_PER_S2 ? this.agreementCount + 1 : 0;
    this.storeInnovation(innovationMPerS, timestampS);
    if (this.agreementCount < MIN_AGREEMENT_COUNT) return 'reject';
    this.reset();
    return isWithinGate ? 'fuse' : 'realign';
  }

  private storeInnovation(innovationMPerS: ReadonlyVec3, timestampS: number): void {
    vec3.copy(this.previousInnovationMPerS, innovationMPerS);
    this.previousTimestampS = timestampS;
  }
}
