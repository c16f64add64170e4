/** Measures for how long a condition has held without interruption. */
export class ConditionTimer {
  durationS = 0;

  /** Returns the new `durationS`. */
  update(isMet: boolean, stepDurationS: number): number {
    this.durationS = isMet ? this.durationS + stepDurationS : 0;
    return this.durationS;
  }

  reset(): void {
    this.durationS = 0;
  }
}
