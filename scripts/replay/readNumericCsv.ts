import Papa from 'papaparse';

import { LogFileError } from './LogFileError';
import { readTextFile } from './readTextFile';

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** How loggers write a value that the sensor did not deliver. */
const NON_FINITE_NUMBER = /^[+-]?(nan|inf|infinity)$/i;

export interface CsvSchema {
  readonly columnNames: readonly string[];
  /** Columns whose cells may be empty. An empty cell is read as NaN. */
  readonly nullableColumnNames?: readonly string[];
}

function isBlankRow(cells: readonly string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function parseRows(filePath: string): string[][] {
  const text = readTextFile(filePath).replace(/\r\n?/g, '\n');
  const { delimiter } = Papa.parse(text, { preview: 10, skipEmptyLines: 'greedy' }).meta;
  // Empty lines are kept, so that a row's index gives its line number.
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  if (error) throw new LogFileError(filePath, (error.row ?? 0) + 1, error.message);
  return data;
}

/** Returns one array per row, in the order of `schema.columnNames`. Other columns are ignored. */
export function readNumericCsv(filePath: string, schema: CsvSchema): number[][] {
  const rows = parseRows(filePath);
  const firstFilledIndex = rows.findIndex((cells) => !isBlankRow(cells));
  const headerIndex = Math.max(firstFilledIndex, 0);
  const header = (rows[headerIndex] ?? []).map((name) => name.trim().toLowerCase());
  const columns = schema.columnNames.map((name) => {
    const index = header.indexOf(name);
    if (index < 0 || index !== header.lastIndexOf(name)) {
      const problem = `the header must have exactly one column "${name}"`;
      throw new LogFileError(filePath, headerIndex + 1, problem);
    }
    return { name, index, isNullable: schema.nullableColumnNames?.includes(name) ?? false };
  });

  const table: number[][] = [];
  for (let rowIndex = headerIndex + 1; rowIndex < rows.length; rowIndex++) {
    const cells = rows[rowIndex];
    if (isBlankRow(cells)) continue;
    if (cells.length < header.length || !isBlankRow(cells.slice(header.length))) {
      const problem = `expected ${header.length} fields, found ${cells.length}`;
      throw new LogFileError(filePath, rowIndex + 1, problem);
    }
    table.push(
      columns.map(({ name, index, isNullable }) => {
        const text = cells[index].trim();
        if (DECIMAL_NUMBER.test(text)) return Number(text);
        if (NON_FINITE_NUMBER.test(text) || (isNullable && text === '')) return NaN;
        const problem = `${name} must be a number such as -1.25, found "${text}"`;
        throw new LogFileError(filePath, rowIndex + 1, problem);
      }),
    );
  }
  return table;
}
