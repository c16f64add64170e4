import type { SampleColumn } from '../format/sampleRow';

interface CellProblem {
  readonly column: SampleColumn;
  readonly value: string;
}

/** What is wrong with one line of a data file. */
export type LineProblem =
  | { readonly kind: 'missingColumn' | 'duplicateColumn'; readonly column: SampleColumn }
  | { readonly kind: 'fieldCount'; readonly expectedCount: number; readonly actualCount: number }
  | { readonly kind: 'notCsv' | 'unmatchedQuote' }
  | ({ readonly kind: 'notNumber' | 'ambiguousNumber' | 'timeOrder' } & CellProblem)
  | ({
      readonly kind: 'outOfRange';
      readonly minimum: number;
      readonly maximum: number;
    } & CellProblem);

export type DataFileProblem =
  | { readonly kind: 'missingFile' | 'tooLarge' | 'noRows' | 'noPositions' }
  | (LineProblem & { readonly lineNumber: number });

/** A data file cannot be used for a reason that the pilot can act on. */
export class DataFileError extends Error {
  constructor(readonly problem: DataFileProblem) {
    super(`Unusable data file: ${JSON.stringify(problem)}`);
  }
}
