import Papa from 'papaparse';
import type { FileStorage } from '../../services/recordingServices';
import { SAMPLE_COLUMNS, type SampleRow } from '../format/sampleRow';
import { DataFileError } from './DataFileError';
import { SampleRowParser } from './SampleRowParser';
import { finishChunk, type TaskOptions } from './task';

const MAXIMUM_FILE_SIZE_BYTES = 100e6;
/** About 400 rows, which take a few milliseconds. */
const CHUNK_SIZE_BYTES = 32_768;

/**
 * Passes each row of the data file at `path` to `onRow`, and yields between chunks. A last line
 * that a kill has truncated is dropped. Any other defect rejects with a `DataFileError`.
 */
export async function readSampleRows(
  files: FileStorage,
  path: string,
  onRow: (row: SampleRow) => void,
  options: TaskOptions = {},
): Promise<void> {
  const sizeBytes = files.getFileSize(path);
  if (sizeBytes === null) throw new DataFileError({ kind: 'missingFile' });
  if (sizeBytes > MAXIMUM_FILE_SIZE_BYTES) throw new DataFileError({ kind: 'tooLarge' });

  const decoder = new TextDecoder();
  const parser = new ChunkParser(onRow);
  for (let byteOffset = 0; byteOffset < sizeBytes; byteOffset += CHUNK_SIZE_BYTES) {
    await finishChunk(options, byteOffset / sizeBytes);
    const bytes = files.readBytes(path, byteOffset, CHUNK_SIZE_BYTES);
    parser.parseChunk(decoder.decode(bytes, { stream: true }));
  }
  parser.parseLastLine();
}

/** Feeds whole lines to papaparse, whose own streaming needs a browser's File or a Node stream. */
class ChunkParser {
  private rowParser: SampleRowParser | null = null;
  /** Undefined until papaparse has detected it. */
  private delimiter: string | undefined;
  private unterminatedText = '';
  /** The lines that are being parsed, and the index of the character after the current row. */
  private text = '';
  private rowEndIndex = 0;
  private precedingLineCount = 0;

  constructor(private readonly onRow: (row: SampleRow) => void) {}

  parseChunk(chunk: string): void {
    const text = this.unterminatedText + chunk;
    const endIndex = text.lastIndexOf('\n') + 1 || text.lastIndexOf('\r') + 1;
    this.parseLines(text.slice(0, endIndex));
    this.unterminatedText = text.slice(endIndex);
    if (this.unterminatedText.length > CHUNK_SIZE_BYTES) {
      throw new DataFileError({ kind: 'notCsv', lineNumber: this.precedingLineCount + 1 });
    }
  }

  /** A spreadsheet also ends its last line without a line break, but with every field. */
  parseLastLine(): void {
    const { unterminatedText, delimiter } = this;
    const [fields = []] = Papa.parse<string[]>(unterminatedText, { delimiter }).data;
    const hasEveryField = fields.length >= (this.rowParser?.fieldCount ?? SAMPLE_COLUMNS.length);
    // A kill can cut the last field after its sign, and a power failure can leave zero bytes.
    const isLastFieldTruncated = /[-\0]$/.test(unterminatedText);
    if (hasEveryField && !isLastFieldTruncated) this.parseLines(unterminatedText);
  }

  private parseLines(text: string): void {
    this.text = text.replace(/\r\n?/g, '\n');
    Papa.parse<string[]>(this.text, {
      delimiter: this.delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
      step: (result) => this.parseLine(result),
    });
    this.precedingLineCount += this.text.split('\n').length - 1;
  }

  private parseLine({ data: fields, errors, meta }: Papa.ParseStepResult<string[]>): void {
    if (errors.length > 0 && errors[0].type === 'Quotes') {
      this.rowEndIndex = errors[0].index ?? meta.cursor;
      throw new DataFileError({ kind: 'unmatchedQuote', lineNumber: this.getLineNumber() });
    }
    this.rowEndIndex = meta.cursor;
    if (this.rowParser !== null) {
      this.onRow(this.rowParser.parseRow(fields));
    } else {
      this.rowParser = new SampleRowParser(fields, () => this.getLineNumber());
      this.delimiter = meta.delimiter;
    }
  }

  private getLineNumber(): number {
    const parsedText = this.text.slice(0, this.rowEndIndex).trimEnd();
    return this.precedingLineCount + parsedText.split('\n').length;
  }
}
