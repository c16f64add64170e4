import { SAMPLE_COLUMNS, type SampleRow } from '../format/sampleRow';
import { findIndexAt } from './timeSearch';

const COLUMN_COUNT = SAMPLE_COLUMNS.length;
const BLOCK_ROW_COUNT = 4096;

/**
 * The rows of a recording in typed arrays, 40 MB for 10 hours. It grows a block at a time, so no
 * row is ever copied. A block holds its rows one after another, with NaN for an unknown value.
 */
export class SampleTable {
  rowCount = 0;
  private readonly blocks: Float64Array[] = [];

  appendRow(row: SampleRow): void {
    const offset = getRowOffset(this.rowCount++);
    if (offset === 0) this.blocks.push(new Float64Array(BLOCK_ROW_COUNT * COLUMN_COUNT));
    const block = this.blocks[this.blocks.length - 1];
    for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++) {
      block[offset + columnIndex] = row[SAMPLE_COLUMNS[columnIndex]] ?? NaN;
    }
  }

  getRow(rowIndex: number): SampleRow {
    const block = this.getBlock(rowIndex);
    const offset = getRowOffset(rowIndex);
    const row: Record<string, number | null> = {};
    for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++) {
      const value = block[offset + columnIndex];
      row[SAMPLE_COLUMNS[columnIndex]] = Number.isNaN(value) ? null : value;
    }
    return row as SampleRow;
  }

  /** Returns the index of the last row at or before `timeMs`, or -1. */
  findRowIndex(timeMs: number): number {
    const getTimeMs = (rowIndex: number) => this.getBlock(rowIndex)[getRowOffset(rowIndex)];
    return findIndexAt(this.rowCount, getTimeMs, timeMs);
  }

  private getBlock(rowIndex: number): Float64Array {
    return this.blocks[Math.floor(rowIndex / BLOCK_ROW_COUNT)];
  }
}

/** The row's first column is `t`. */
function getRowOffset(rowIndex: number): number {
  return (rowIndex % BLOCK_ROW_COUNT) * COLUMN_COUNT;
}
