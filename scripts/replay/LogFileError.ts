/** A missing or malformed input file. The message names the file and, if known, the line. */
export class LogFileError extends Error {
  constructor(filePath: string, lineNumber: number | null, problem: string) {
    super(`${filePath}${lineNumber === null ? '' : `:${lineNumber}`}: ${problem}`);
  }
}
