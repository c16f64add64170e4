import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import { createVector } from '../vectors';

/** Together these cover over 2.5 s, which exceeds any GPS latency. */
const CAPACITY = 32;
const MIN_ENTRY_DURATION_S = 0.08;
const ORIGIN: ReadonlyVec3 = [0, 0, 0];

/** A ring buffer of recent accelerations, for comparing a delayed GPS fix with a past velocity. */
export class VelocityHistory {
  private readonly entries = Array.from({ length: CAPACITY }, () => ({
    durationS: 0,
    accelerationNedMPerS2: createVector(),
  }));
  private newestIndex = 0;

  /** Replaces the history by `durationS` of constant acceleration. */
  reset(durationS: number, accelerationNedMPerS2: ReadonlyVec3): void {
    for (const entry of this.entries) entry.durationS = 0;
    this.addStep(durationS, accelerationNedMPerS2);
  }

  addStep(durationS: number, accelerationNedMPerS2: ReadonlyVec3): void {
    if (this.entries[this.newestIndex].durationS >= MIN_ENTRY_DURATION_S) {
      this.newestIndex = (this.newestIndex + 1) % CAPACITY;
      this.entries[this.newestIndex].durationS = 0;
    }
    const entry = this.entries[this.newestIndex];
    entry.durationS += durationS;
    const mean = entry.accelerationNedMPerS2;
    vec3.lerp(mean, mean, accelerationNedMPerS2, durationS / entry.durationS);
  }

  /** Sets `out` to the change in NED velocity over the last `ageS`. */
  getVelocityChange(out: vec3, ageS: number): vec3 {
    vec3.zero(out);
    let remainingS = ageS;
    for (let offset = 0; offset < CAPACITY && remainingS > 0; offset++) {
      const entry = this.entries[(this.newestIndex - offset + CAPACITY) % CAPACITY];
      const durationS = Math.min(entry.durationS, remainingS);
      vec3.scaleAndAdd(out, out, entry.accelerationNedMPerS2, durationS);
      remainingS -= durationS;
    }
    return out;
  }

  rotateHeading(angleRad: number): void {
    for (const { accelerationNedMPerS2 } of this.entries) {
      vec3.rotateZ(accelerationNedMPerS2, accelerationNedMPerS2, ORIGIN, angleRad);
    }
  }
}
