/**
 * Whole milliseconds since a recording's start. It never decreases, and includes device sleep.
 *
 * The monotonic clock pauses during sleep and the wall clock can be set, so the wall clock is
 * used only to measure how long the app was in the background.
 */
export class RecordingClock {
  readonly startedAt = new Date().toISOString();
  private originMs: number;
  private backgroundStart: { monotonicMs: number; wallMs: number } | null = null;

  constructor(private readonly getMonotonicTimeMs: () => number) {
    this.originMs = getMonotonicTimeMs();
  }

  get isForeground(): boolean {
    return this.backgroundStart === null;
  }

  getElapsedMs(): number {
    return Math.floor(this.getMonotonicTimeMs() - this.originMs);
  }

  setForeground(isForeground: boolean): void {
    const monotonicMs = this.getMonotonicTimeMs();
    const wallMs = Date.now();
    if (!isForeground) {
      this.backgroundStart ??= { monotonicMs, wallMs };
    } else if (this.backgroundStart !== null) {
      const wallDurationMs = wallMs - this.backgroundStart.wallMs;
      const monotonicDurationMs = monotonicMs - this.backgroundStart.monotonicMs;
      this.originMs -= Math.max(wallDurationMs - monotonicDurationMs, 0);
      this.backgroundStart = null;
    }
  }
}
