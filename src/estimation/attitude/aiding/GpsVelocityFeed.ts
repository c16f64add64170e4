import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import type { GpsSample } from '../../samples';
import { createVector } from '../vectors';

const FIX_TIMEOUT_S = 3;
const MAX_HORIZONTAL_ACCURACY_M = 100;
const MAX_GROUND_SPEED_M_PER_S = 500;
/** Receivers report no track at rest. */
const MAX_TRACKLESS_SPEED_M_PER_S = 2;

function isRepeatedFix(sample: GpsSample, previous: GpsSample): boolean {
  return (
    sample.latitudeDeg === previous.latitudeDeg &&
    sample.longitudeDeg === previous.longitudeDeg &&
    sample.groundSpeedMPerS === previous.groundSpeedMPerS &&
    sample.trackTrueDeg === previous.trackTrueDeg
  );
}

/** Holds the latest usable GPS velocity until the next filter step. */
export class GpsVelocityFeed {
  readonly velocityNedMPerS = createVector();
  timestampS = -Infinity;

  private latest: GpsSample | null = null;
  private isPending = false;

  /** Returns true for a usable fix that does not repeat the previous one. */
  addSample(sample: GpsSample): boolean {
    const { groundSpeedMPerS: speedMPerS, trackTrueDeg, timestampS } = sample;
    if (speedMPerS === null || !(speedMPerS >= 0 && speedMPerS < MAX_GROUND_SPEED_M_PER_S)) {
      return false;
    }
    if (trackTrueDeg === null && speedMPerS > MAX_TRACKLESS_SPEED_M_PER_S) return false;
    const trackRad = (trackTrueDeg ?? 0) * RADIANS_PER_DEGREE;
    if (!Number.isFinite(trackRad) || !Number.isFinite(timestampS)) return false;
    if (!(sample.horizontalAccuracyM <= MAX_HORIZONTAL_ACCURACY_M)) return false;

    const isNew = this.latest === null || !isRepeatedFix(sample, this.latest);
    this.latest = sample;
    if (!isNew) return false;
    const { velocityNedMPerS } = this;
    vec3.set(velocityNedMPerS, speedMPerS * Math.cos(trackRad), speedMPerS * Math.sin(trackRad), 0);
    this.timestampS = timestampS;
    this.isPending = true;
    return true;
  }

  /** Returns true once for each new velocity. */
  takePendingFix(nowS: number): boolean {
    const isUsable = this.isPending && Math.abs(nowS - this.timestampS) < FIX_TIMEOUT_S;
    this.isPending = false;
    return isUsable;
  }

  /** Returns null without a recent fix. */
  getGroundSpeedMPerS(nowS: number): number | null {
    const { latest } = this;
    const isRecent = latest !== null && Math.abs(nowS - latest.timestampS) < FIX_TIMEOUT_S;
    return isRecent ? latest.groundSpeedMPerS : null;
  }
}
