import { SAMPLE_COLUMNS, type SampleRow } from '../format/sampleRow';
import { createRow } from './rowValues';
import { findIndexAt } from './timeSearch';

const COLUMN_COUNT = SAMPLE_COLUMNS.length;
const BLOCK_ROW_COUNT = 4096;
const UNKNOWN_VALUE = Infinity;

/**
 * The rows of a recording in typed arrays, 40 MB for 10 hours. It grows a block at a time, so no
 * row is ever copied. A block holds its rows one after another.
 */
export class SampleTable {
  rowCount = 0;
  private readonly blocks: Float64Array[] = [];
  private readonly values: (number | null)[] = [];

  appendRow(row: SampleRow): void {
    const offset = getRowOffset(this.rowCount++);
    if (offset === 0) this.blocks.push(new Float64Array(BLOCK_ROW_COUNT * COLUMN_COUNT));
    const block = this.blocks[this.blocks.length - 1];
    for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++) {
      block[offset + columnIndex] = row[SAMPLE_COLUMNS[columnIndex]] ?? UNKNOWN_VALUE;
    }
  }

  getRow(rowIndex: number): SampleRow {
    const block = this.getBlock(rowIndex);
    const offset = getRowOffset(rowIndex);
    const { values } = this;
    for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++) {
      const value = block[offset + columnIndex];
      values[columnIndex] = value === UNKNOWN_VALUE ? null : value;
    }
    return createRow(values);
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
