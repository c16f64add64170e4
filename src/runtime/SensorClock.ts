const OFFSET_WINDOW_S = 5;

/**
 * A clock that starts at 0, follows the sensors' timestamps and keeps running when they stop.
 *
 * It follows the sample with the least delivery delay in the last two windows. Samples that queue
 * behind a busy JavaScript thread therefore show their true age instead of looking current.
 */
export class SensorClock {
  private readonly startTimeMs: number;
  private sensorOriginS: number | null = null;
  private windowEndS = 0;
  private windowOffsetS = 0;
  private previousWindowOffsetS = 0;
  private isSynchronized = false;

  constructor(private readonly getMonotonicTimeMs: () => number) {
    this.startTimeMs = getMonotonicTimeMs();
  }

  /** Records the arrival of a sample and returns `sensorTimestampS` on this clock. */
  convertTimestamp(sensorTimestampS: number): number {
    if (!Number.isFinite(sensorTimestampS)) return sensorTimestampS;
    const elapsedS = this.getElapsedS();
    this.sensorOriginS ??= sensorTimestampS - elapsedS;
    const timestampS = sensorTimestampS - this.sensorOriginS;
    const offsetS = timestampS - elapsedS;

    if (!this.isSynchronized || elapsedS >= this.windowEndS) {
      this.previousWindowOffsetS = this.isSynchronized ? this.windowOffsetS : offsetS;
      this.windowOffsetS = offsetS;
      this.windowEndS = elapsedS + OFFSET_WINDOW_S;
      this.isSynchronized = true;
    }
    this.windowOffsetS = Math.max(this.windowOffsetS, offsetS);
    return timestampS;
  }

  getTimeS(): number {
    return this.getElapsedS() + Math.max(this.windowOffsetS, this.previousWindowOffsetS);
  }

  /** Follows the next sample at once. The two clocks may count the device's sleep differently. */
  resynchronize(): void {
    this.isSynchronized = false;
  }

  private getElapsedS(): number {
    return (this.getMonotonicTimeMs() - this.startTimeMs) / 1000;
  }
}
