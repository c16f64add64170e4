import type { ReadonlyVec3 } from 'gl-matrix';

import { STATE_COUNT } from './errorState';

/** A reusable sparse vector over the error state: a measurement Jacobian or a noise direction. */
export class SparseRow {
  readonly indices = new Uint8Array(STATE_COUNT);
  readonly values = new Float64Array(STATE_COUNT);
  termCount = 0;

  clear(): this {
    this.termCount = 0;
    return this;
  }

  addTerm(index: number, value: number): this {
    this.indices[this.termCount] = index;
    this.values[this.termCount] = value;
    this.termCount += 1;
    return this;
  }

  addVector(firstIndex: number, vector: ReadonlyVec3): this {
    return this.addTerm(firstIndex, vector[0])
      .addTerm(firstIndex + 1, vector[1])
      .addTerm(firstIndex + 2, vector[2]);
  }
}
