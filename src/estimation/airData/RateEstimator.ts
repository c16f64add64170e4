import { computeLowPassGain } from './smoothing';

/** 2 s, plus a margin that keeps three 1 Hz samples in the window despite jitter. */
const WINDOW_S = 2.25;
const MINIMUM_SPAN_S = 0.75;
const MAXIMUM_GAP_S = 3;
const SMOOTHING_TIME_CONSTANT_S = 1;

interface TimedValue {
  readonly timestampS: number;
  readonly value: number;
}

/** The smoothed 2 s derivative of a sampled value. */
export class RateEstimator {
  private samples: TimedValue[] = [];
  private ratePerS: number | null = null;

  addSample(timestampS: number, value: number): void {
    const previous = this.samples.at(-1);
    const intervalS = previous === undefined ? Infinity : timestampS - previous.timestampS;
    if (intervalS <= 0) return;
    if (intervalS > MAXIMUM_GAP_S) this.reset();

    this.samples.push({ timestampS, value });
    while (this.samples.length > 2 && timestampS - this.samples[0].timestampS > WINDOW_S) {
      this.samples.shift();
    }
    if (timestampS - this.samples[0].timestampS < MINIMUM_SPAN_S) return;

    const slopePerS = computeLeastSquaresSlope(this.samples);
    this.ratePerS ??= slopePerS;
    this.ratePerS +=
      (slopePerS - this.ratePerS) * computeLowPassGain(intervalS, SMOOTHING_TIME_CONSTANT_S);
  }

  getRatePerS(): number | null {
    return this.ratePerS;
  }

  reset(): void {
    this.samples = [];
    this.ratePerS = null;
  }
}

function computeLeastSquaresSlope(samples: readonly TimedValue[]): number {
  let timeSumS = 0;
  for (const sample of samples) timeSumS += sample.timestampS;
  const meanTimeS = timeSumS / samples.length;

  let covariance = 0;
  let timeVariance = 0;
  for (const sample of samples) {
    const offsetS = sample.timestampS - meanTimeS;
    covariance += offsetS * (sample.value - samples[0].value);
    timeVariance += offsetS * offsetS;
  }
  return covariance / timeVariance;
}
