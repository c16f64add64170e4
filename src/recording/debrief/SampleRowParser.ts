import { SAMPLE_COLUMNS, type SampleColumn, type SampleRow } from '../format/sampleRow';
import { DataFileError, type LineProblem } from './DataFileError';
import { createRow } from './rowValues';

/** Wide enough for any flight. They catch a decimal point that a spreadsheet has dropped. */
const VALUE_RANGES: Readonly<Record<SampleColumn, readonly [number, number]>> = {
  t: [0, 1e10],
  lat: [-90, 90],
  lon: [-180, 180],
  gpsAltM: [-100_000, 100_000],
  baroAltM: [-100_000, 100_000],
  gsKt: [0, 10_000],
  trackDeg: [0, 360],
  pitchDeg: [-90, 90],
  rollDeg: [-180, 180],
  headingDeg: [0, 360],
  vsFpm: [-1e7, 1e7],
  iasEstKt: [0, 10_000],
  slipG: [-1, 1],
  gLoad: [-100, 100],
};

/** Columns that commonly exceed 1,000 and are never written with three decimals. */
const GROUPABLE_COLUMNS: readonly SampleColumn[] = ['t', 'gpsAltM', 'baroAltM', 'vsFpm'];
/** "1,200" and "1.200" mean 1200 in one locale and 1.2 in another. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

interface ColumnLayout {
  readonly column: SampleColumn;
  readonly fieldIndex: number;
  readonly minimum: number;
  readonly maximum: number;
  readonly isGroupable: boolean;
}

/** Converts the fields of a data file's lines to rows. Extra columns are ignored. */
export class SampleRowParser {
  readonly fieldCount: number;
  private readonly layouts: readonly ColumnLayout[];
  private readonly values: (number | null)[] = [];
  private previousTimeMs = 0;

  /** `getLineNumber` is called only to report a problem in the current line. */
  constructor(
    headerFields: readonly string[],
    private readonly getLineNumber: () => number,
  ) {
    const names = headerFields.map((field) => field.trim().toLowerCase());
    this.layouts = SAMPLE_COLUMNS.map((column) => this.findColumn(names, column));
    this.fieldCount = names.findLastIndex((name) => name !== '') + 1;
  }

  parseRow(fields: readonly string[]): SampleRow {
    this.checkFieldCount(fields);
    const { layouts, values } = this;
    for (let index = 0; index < layouts.length; index++) {
      values[index] = this.parseValue(fields[layouts[index].fieldIndex], layouts[index]);
    }
    const t = values[0];
    if (t === null) this.throwProblem({ kind: 'notNumber', column: 't', value: '' });
    if (t < this.previousTimeMs) {
      this.throwProblem({ kind: 'timeOrder', column: 't', value: String(t) });
    }
    this.previousTimeMs = t;
    return createRow(values);
  }

  private findColumn(names: readonly string[], column: SampleColumn): ColumnLayout {
    const name = column.toLowerCase();
    const fieldIndex = names.indexOf(name);
    if (fieldIndex < 0) this.throwProblem({ kind: 'missingColumn', column });
    if (fieldIndex !== names.lastIndexOf(name)) {
      this.throwProblem({ kind: 'duplicateColumn', column });
    }
    const [minimum, maximum] = VALUE_RANGES[column];
    const isGroupable = GROUPABLE_COLUMNS.includes(column);
    return { column, fieldIndex, minimum, maximum, isGroupable };
  }

  private checkFieldCount(fields: readonly string[]): void {
    const { fieldCount } = this;
    if (fields.length === fieldCount) return;
    if (fields.length < fieldCount || fields.slice(fieldCount).join('').trim() !== '') {
      this.throwProblem({
        kind: 'fieldCount',
        expectedCount: fieldCount,
        actualCount: fields.length,
      });
    }
  }

  private parseValue(field: string, layout: ColumnLayout): number | null {
    const value = +field;
    // Most fields are plain numbers. A blank one also converts to 0.
    const isPlain = value !== 0 && !(layout.isGroupable && field[field.length - 4] === '.');
    if (isPlain && value >= layout.minimum && value <= layout.maximum) return value;
    return this.parseLocalizedValue(field.trim(), layout);
  }

  private parseLocalizedValue(text: string, layout: ColumnLayout): number | null {
    if (text === '') return null;
    const { column, minimum, maximum } = layout;
    if (layout.isGroupable && AMBIGUOUS_NUMBER.test(text)) {
      this.throwProblem({ kind: 'ambiguousNumber', column, value: text });
    }
    const value = Number(text.replace(',', '.').replace('−', '-'));
    if (value >= minimum && value <= maximum) return value;
    return this.throwProblem(
      Number.isNaN(value)
        ? { kind: 'notNumber', column, value: text }
        : { kind: 'outOfRange', column, value: text, minimum, maximum },
    );
  }

  private throwProblem(problem: LineProblem): never {
    throw new DataFileError({ ...problem, lineNumber: this.getLineNumber() });
  }
}
