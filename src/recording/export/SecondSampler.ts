import type { SampleRow } from '../format/sampleRow';

/**
 * Keeps one row of each UTC second: the first that holds a new GPS fix, or else the first. Rows
 * repeat the latest fix, so any other choice would give the position a wrong time.
 */
export class SecondSampler {
  readonly rows: SampleRow[] = [];
  private previousRow: SampleRow | null = null;
  private currentSecond = -Infinity;
  private hasFixInCurrentSecond = false;

  constructor(private readonly startTimeMs: number) {}

  addRow(row: SampleRow): void {
    const second = Math.floor((this.startTimeMs + row.t) / 1000);
    const { previousRow } = this;
    const isNewFix =
      row.lat !== null && (row.lat !== previousRow?.lat || row.lon !== previousRow.lon);
    this.previousRow = row;
    if (second !== this.currentSecond) {
      this.rows.push(row);
      this.currentSecond = second;
      this.hasFixInCurrentSecond = isNewFix;
    } else if (isNewFix && !this.hasFixInCurrentSecond) {
      this.rows[this.rows.length - 1] = row;
      this.hasFixInCurrentSecond = true;
    }
  }
}
