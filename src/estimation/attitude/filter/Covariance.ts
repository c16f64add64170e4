import { STATE_COUNT } from './errorState';
import type { SparseRow } from './SparseRow';

/** The symmetric error covariance P, with the sparse operations that the filter needs. */
export class Covariance {
  private readonly rows = Array.from({ length: STATE_COUNT }, () => new Float64Array(STATE_COUNT));
  /** P · h for the row h of the latest `projectOnto` call. */
  readonly projection = new Float64Array(STATE_COUNT);

  getVariance(index: number): number {
    return this.rows[index][index];
  }

  addVariance(firstIndex: number, stateCount: number, variance: number): void {
    for (let index = firstIndex; index < firstIndex + stateCount; index++) {
      this.rows[index][index] += variance;
    }
  }

  /** Makes `stateCount` states from `firstIndex` independent, with standard deviation `sigma`. */
  resetStates(firstIndex: number, stateCount: number, sigma: number): void {
    for (let index = firstIndex; index < firstIndex + stateCount; index++) {
      this.rows[index].fill(0);
      this.rows[index][index] = sigma * sigma;
      this.mirrorRow(index);
    }
  }

  /** Adds one noise source of `variance` that enters the states along `direction`. */
  addNoise(direction: SparseRow, variance: number): void {
    const { indices, values, termCount } = direction;
    for (let first = 0; first < termCount; first++) {
      const row = this.rows[indices[first]];
      const scale = values[first] * variance;
      for (let second = 0; second < termCount; second++) {
        row[indices[second]] += scale * values[second];
      }
    }
  }

  /** Applies the transition `state[index] += terms · state`. */
  applyTransition(index: number, terms: SparseRow): void {
    const termsVariance = this.projectOnto(terms);
    const { projection, rows } = this;
    const row = rows[index];
    for (let column = 0; column < STATE_COUNT; column++) {
      rows[column][index] = row[column] += projection[column];
    }
    row[index] += projection[index] + termsVariance;
  }

  /** Rotates the north and east states at `northIndex` clockwise by `angleRad`. */
  rotateHorizontalStates(northIndex: number, angleRad: number): void {
    const cosine = Math.cos(angleRad);
    const sine = Math.sin(angleRad);
    const northRow = this.rows[northIndex];
    const eastRow = this.rows[northIndex + 1];
    for (let column = 0; column < STATE_COUNT; column++) {
      const north = northRow[column];
      northRow[column] = cosine * north - sine * eastRow[column];
      eastRow[column] = sine * north + cosine * eastRow[column];
    }
    for (const row of this.rows) {
      const north = row[northIndex];
      row[northIndex] = cosine * north - sine * row[northIndex + 1];
      row[northIndex + 1] = sine * north + cosine * row[northIndex + 1];
    }
  }

  /** Stores P · `row` in `projection` and returns the variance of `row` · state. */
  projectOnto(row: SparseRow): number {
    const { indices, values, termCount } = row;
    const { projection, rows } = this;
    projection.fill(0);
    // Three terms a pass, because without a JIT each pass costs more than its arithmetic.
    for (let term = 0; term < termCount; term += 3) {
      const firstRow = rows[indices[term]];
      const secondRow = rows[indices[term + 1]];
      const thirdRow = rows[indices[term + 2]];
      const first = values[term];
      const second = term + 1 < termCount ? values[term + 1] : 0;
      const third = term + 2 < termCount ? values[term + 2] : 0;
      for (let column = 0; column < STATE_COUNT; column++) {
        projection[column] +=
          first * firstRow[column] + second * secondRow[column] + third * thirdRow[column];
      }
    }
    let variance = 0;
    for (let term = 0; term < termCount; term++) {
      variance += values[term] * projection[indices[term]];
    }
    return variance;
  }

  /** The Kalman update for the row of the latest `projectOnto` call. */
  applyMeasurement(innovationVariance: number): void {
    const { projection, rows } = this;
    for (let index = 0; index < STATE_COUNT; index++) {
      const gain = projection[index] / innovationVariance;
      if (gain === 0) continue;
      const row = rows[index];
      for (let column = index; column < STATE_COUNT; column++) {
        rows[column][index] = row[column] -= gain * projection[column];
      }
    }
  }

  private mirrorRow(index: number): void {
    for (let column = 0; column < STATE_COUNT; column++) {
      this.rows[column][index] = this.rows[index][column];
    }
  }
}
