/** A null value interrupts the plotted line. */
export interface PlotPoint {
  readonly timeMs: number;
  readonly value: number | null;
}

export interface TimedValue extends PlotPoint {
  readonly value: number;
}

export interface PlotSeries {
  readonly points: readonly PlotPoint[];
  /** Both are null if the series has no value. */
  readonly minimum: TimedValue | null;
  readonly maximum: TimedValue | null;
}

/** Reduces a series to the lowest and highest value of each time bucket, so every peak remains. */
export class PeakDownsampler {
  private readonly points: PlotPoint[] = [];
  private bucketIndex = -1;
  private minimum: TimedValue | null = null;
  private maximum: TimedValue | null = null;
  private interruption: PlotPoint | null = null;

  constructor(private readonly bucketDurationMs: number) {}

  addValue(timeMs: number, value: number | null): void {
    const bucketIndex = Math.floor(timeMs / this.bucketDurationMs);
    if (bucketIndex !== this.bucketIndex) this.closeBucket();
    this.bucketIndex = bucketIndex;
    if (value === null) {
      this.interruption ??= { timeMs, value };
      return;
    }
    if (this.minimum === null || value < this.minimum.value) this.minimum = { timeMs, value };
    if (this.maximum === null || value > this.maximum.value) this.maximum = { timeMs, value };
  }

  finishSeries(): PlotSeries {
    this.closeBucket();
    let minimum: TimedValue | null = null;
    let maximum: TimedValue | null = null;
    for (const { timeMs, value } of this.points) {
      if (value === null) continue;
      if (minimum === null || value < minimum.value) minimum = { timeMs, value };
      if (maximum === null || value > maximum.value) maximum = { timeMs, value };
    }
    return { points: this.points, minimum, maximum };
  }

  private closeBucket(): void {
    const { minimum, maximum, interruption } = this;
    const distinctMaximum = maximum?.timeMs === minimum?.timeMs ? null : maximum;
    const points = [minimum, distinctMaximum, interruption].filter((point) => point !== null);
    this.points.push(...points.sort((first, second) => first.timeMs - second.timeMs));
    this.minimum = null;
    this.maximum = null;
    this.interruption = null;
  }
}
