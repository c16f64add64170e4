import type { VectorSample } from '../../samples';

/** A longer interval between two samples is a gap that is never integrated across. */
export const MAX_SAMPLE_INTERVAL_S = 0.5;
const MIN_SAMPLE_RATE_HZ = 20;
/** After this many consecutive samples from the past, the clock is taken to have been reset. */
const MAX_OUTDATED_SAMPLE_COUNT = 20;
const STATISTICS_TIME_CONSTANT_S = 1;
/** Caps one sample's weight in the statistics, so that one gap is not a low sample rate. */
const MAX_STATISTICS_GAIN = 0.05;
const MIN_REPEAT_DURATION_S = 0.5;
const MIN_REPEAT_COUNT = 4;
/** Noise reverses the sample-to-sample change in about 80 % of samples; smooth motion, in none. */
const MIN_NOISY_REVERSAL_SHARE = 0.3;

function getPeak({ x, y, z }: VectorSample): number {
  return Math.max(Math.abs(x), Math.abs(y), Math.abs(z));
}

/** Validates one three-axis stream, and measures its age, rate, vibration and repetition. */
export class SensorStreamMonitor {
  /** Time from the previous to the latest accepted sample. 0 at the start and after a gap. */
  intervalS = 0;
  /** The latest two samples have the same large peak, so the sensor is clipping. */
  isSaturated = false;

  private latest: VectorSample | null = null;
  private changeX = 0;
  private changeY = 0;
  private changeZ = 0;
  private outdatedSampleCount = 0;
  private elapsedS = 0;
  private meanIntervalS = 0;
  private meanSquaredChange = 0;
  private reversalShare = 0;
  private reversalShareBeforeRepeat = 0;
  private repeatDurationS = 0;
  private repeatCount = 0;

  /**
   * @param saturationLimit The smallest range that the sensor may have.
   * @param plausibleLimit A sample of this magnitude is corrupt.
   */
  constructor(
    private readonly saturationLimit: number,
    private readonly plausibleLimit: number,
  ) {}

  /** Returns false for a sample that is non-finite, implausible, repeated or out of order. */
  acceptSample(sample: VectorSample): boolean {
    const { x, y, z, timestampS } = sample;
    const squaredLength = x * x + y * y + z * z;
    if (!(squaredLength < this.plausibleLimit * this.plausibleLimit && Number.isFinite(timestampS)))
      return false;
    const previous = this.latest;
    const intervalS = previous ? timestampS - previous.timestampS : Infinity;
    if (intervalS <= 0 && !this.detectClockReset(intervalS)) return false;

    this.outdatedSampleCount = 0;
    this.latest = sample;
    this.isSaturated =
      squaredLength >= this.saturationLimit * this.saturationLimit &&
      previous !== null &&
      this.isClipping(sample, previous);
    this.intervalS = intervalS > 0 && intervalS <= MAX_SAMPLE_INTERVAL_S ? intervalS : 0;
    if (previous && this.intervalS > 0) this.updateStatistics(sample, previous);
    return true;
  }

  isStale(nowS: number): boolean {
    return this.latest === null || nowS - this.latest.timestampS > MAX_SAMPLE_INTERVAL_S;
  }

  hasLowRate(): boolean {
    return this.meanIntervalS > 1 / MIN_SAMPLE_RATE_HZ;
  }

  /** Returns the RMS per axis of the part of the signal that changes from sample to sample. */
  getVibrationRms(): number {
    return Math.sqrt(this.meanSquaredChange / 6);
  }

  isRepeating(): boolean {
    return this.repeatDurationS >= MIN_REPEAT_DURATION_S && this.repeatCount >= MIN_REPEAT_COUNT;
  }

  /** Whether the stream showed noise before its present run of identical values. */
  wasNoisy(): boolean {
    return this.reversalShareBeforeRepeat > MIN_NOISY_REVERSAL_SHARE;
  }

  private isClipping(sample: VectorSample, previous: VectorSample): boolean {
    const peak = getPeak(sample);
    return peak >= this.saturationLimit && peak === getPeak(previous);
  }

  private detectClockReset(intervalS: number): boolean {
    if (intervalS < -MAX_SAMPLE_INTERVAL_S) this.outdatedSampleCount += 1;
    return this.outdatedSampleCount > MAX_OUTDATED_SAMPLE_COUNT;
  }

  private updateStatistics(sample: VectorSample, previous: VectorSample): void {
    const { intervalS } = this;
    const changeX = sample.x - previous.x;
    const changeY = sample.y - previous.y;
    const changeZ = sample.z - previous.z;
    const squaredChange = changeX * changeX + changeY * changeY + changeZ * changeZ;
    const isReversal = changeX * this.changeX + changeY * this.changeY + changeZ * this.changeZ < 0;
    this.changeX = changeX;
    this.changeY = changeY;
    this.changeZ = changeZ;

    // A plain mean until one time constant has passed.
    this.elapsedS += intervalS;
    const gain =
      this.elapsedS < STATISTICS_TIME_CONSTANT_S
        ? intervalS / this.elapsedS
        : Math.min(intervalS / STATISTICS_TIME_CONSTANT_S, MAX_STATISTICS_GAIN);
    this.meanIntervalS += gain * (intervalS - this.meanIntervalS);
    this.meanSquaredChange += gain * (squaredChange - this.meanSquaredChange);
    this.reversalShare += gain * ((isReversal ? 1 : 0) - this.reversalShare);

    if (squaredChange === 0) {
      this.repeatDurationS += intervalS;
      this.repeatCount += 1;
    } else {
      this.repeatDurationS = 0;
      this.repeatCount = 0;
      this.reversalShareBeforeRepeat = this.reversalShare;
    }
  }
}
