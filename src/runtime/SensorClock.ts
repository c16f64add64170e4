/** Several times the tolerance of a crystal oscillator, in seconds per second. */
const MAXIMUM_CLOCK_DRIFT = 0.0005;
/** A first timestamp further than this from the clock has an origin of its own. */
const MAXIMUM_ORIGIN_ERROR_S = 5;

/**
 * A clock that starts at 0, follows the sensors' timestamps and keeps running when they stop.
 *
 * It follows the sample with the least delivery delay, and accepts a longer delay only at the rate
 * of `MAXIMUM_CLOCK_DRIFT`. Samples that queue behind a busy JavaScript thread therefore show their
 * true age instead of looking current, also when the queue grows slowly.
 */
export class SensorClock {
  private readonly startTimeMs: number;
  private sensorOriginS: number | null = null;
  private offsetS = 0;
  /** Null until the next sample sets `offsetS`. */
  private latestArrivalS: number | null = null;

  constructor(private readonly getMonotonicTimeMs: () => number) {
    this.startTimeMs = getMonotonicTimeMs();
  }

  /** Records the arrival of an inertial sample and returns `sensorTimestampS` on this clock. */
  convertTimestamp(sensorTimestampS: number): number {
    if (!Number.isFinite(sensorTimestampS)) return sensorTimestampS;
    const elapsedS = this.getElapsedS();
    this.sensorOriginS ??= sensorTimestampS - elapsedS;
    const timestampS = sensorTimestampS - this.sensorOriginS;

    const minimumOffsetS =
      this.latestArrivalS === null
        ? -Infinity
        : this.offsetS - MAXIMUM_CLOCK_DRIFT * (elapsedS - this.latestArrivalS);
    this.offsetS = Math.max(timestampS - elapsedS, minimumOffsetS);
    this.latestArrivalS = elapsedS;
    return timestampS;
  }

  /**
   * Returns a converter for one magnetometer or barometer stream. It never moves the clock, so
   * that stream cannot make the inertial samples look stale. expo-sensors promises no common
   * origin, so a stream with another origin gets its arrival times.
   */
  createAuxiliaryConverter(): (sensorTimestampS: number) => number {
    let hasCommonOrigin: boolean | null = null;
    return (sensorTimestampS) => {
      if (this.sensorOriginS === null) return this.getTimeS();
      const timestampS = sensorTimestampS - this.sensorOriginS;
      hasCommonOrigin ??= Math.abs(timestampS - this.getTimeS()) <= MAXIMUM_ORIGIN_ERROR_S;
      return hasCommonOrigin ? timestampS : this.getTimeS();
    };
  }

  getTimeS(): number {
    return this.getElapsedS() + this.offsetS;
  }

  /** Follows the next sample at once. The two clocks may count the device's sleep differently. */
  resynchronize(): void {
    this.latestArrivalS = null;
  }

  private getElapsedS(): number {
    return (this.getMonotonicTimeMs() - this.startTimeMs) / 1000;
  }
}
