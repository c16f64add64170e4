const MAXIMUM_G_LOAD = 3;
const MINIMUM_G_LOAD = -1;
const MINIMUM_DURATION_S = 0.2;
/** Nothing is known about the load during a longer gap between samples. */
const MAXIMUM_SAMPLE_GAP_S = 0.5;
const TIMESTAMP_TOLERANCE_S = 1e-6;

/** Detects a G load that stays above 3.0 or below −1.0 for 0.2 s. */
export class GLimitDetector {
  private exceedanceStartS: number | null = null;
  private previousTimestampS = -Infinity;

  /** Returns true once the limit has been exceeded for long enough. */
  addSample(timestampS: number, gLoad: number): boolean {
    const isContinuous = Math.abs(timestampS - this.previousTimestampS) <= MAXIMUM_SAMPLE_GAP_S;
    this.previousTimestampS = timestampS;
    if (gLoad <= MAXIMUM_G_LOAD && gLoad >= MINIMUM_G_LOAD) {
      this.exceedanceStartS = null;
      return false;
    }
    if (this.exceedanceStartS === null || !isContinuous) this.exceedanceStartS = timestampS;
    return timestampS - this.exceedanceStartS >= MINIMUM_DURATION_S - TIMESTAMP_TOLERANCE_S;
  }
}
