import { existsSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { LogFileError } from './LogFileError';

/** Reads UTF-8 text, and decompresses it if `filePath` ends in `.gz`. */
export function readTextFile(filePath: string): string {
  if (!existsSync(filePath)) throw new LogFileError(filePath, null, 'the file does not exist');
  const isCompressed = filePath.endsWith('.gz');
  try {
    const bytes = readFileSync(filePath);
    return new TextDecoder('utf-8', { fatal: true }).decode(
      isCompressed ? gunzipSync(bytes) : bytes,
    );
  } catch (error) {
    const format = isCompressed ? 'gzip-compressed UTF-8 text' : 'UTF-8 text';
    const cause = error instanceof Error ? error.message : String(error);
    throw new LogFileError(filePath, null, `cannot be read as ${format} (${cause})`);
  }
}
