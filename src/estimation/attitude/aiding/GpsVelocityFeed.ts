import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import { FIX_TIMEOUT_S } from '../../airData/GpsTracker';
import type { GpsSample } from '../../samples';
import { createVector } from '../vectors';

const MAX_GROUND_SPEED_M_PER_S = 500;
/** Receivers report no track at rest. */
const MAX_TRACKLESS_SPEED_M_PER_S = 2;

/** Holds the latest GPS velocity until the next filter step. */
export class GpsVelocityFeed {
  readonly velocityNedMPerS = createVector();
  timestampS = -Infinity;

  private speedMPerS = 0;
  private isPending = false;

  /** Ignores a fix without a velocity. */
  addSample({ groundSpeedMPerS: speedMPerS, trackTrueDeg, timestampS }: GpsSample): void {
    const maxSpeedMPerS =
      trackTrueDeg === null ? MAX_TRACKLESS_SPEED_M_PER_S : MAX_GROUND_SPEED_M_PER_S;
    if (speedMPerS === null || speedMPerS < 0 || speedMPerS > maxSpeedMPerS) return;
    const trackRad = (trackTrueDeg ?? 0) * RADIANS_PER_DEGREE;
    const { velocityNedMPerS } = this;
    vec3.set(velocityNedMPerS, speedMPerS * Math.cos(trackRad), speedMPerS * Math.sin(trackRad), 0);
    this.speedMPerS = speedMPerS;
    this.timestampS = timestampS;
    this.isPending = true;
  }

  /** Returns true once for each new velocity. */
  takePendingFix(nowS: number): boolean {
    const isUsable = this.isPending && this.isRecent(nowS);
    this.isPending = false;
    return isUsable;
  }

  /** Returns null without a recent fix. */
  getGroundSpeedMPerS(nowS: number): number | null {
    return this.isRecent(nowS) ? this.speedMPerS : null;
  }

  private isRecent(nowS: number): boolean {
    return Math.abs(nowS - this.timestampS) < FIX_TIMEOUT_S;
  }
}
