import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes one array element or property to a line, so that a data update has a readable diff. */
export function writeGeneratedJson(filePath: string, value: unknown): void {
  const text = `${JSON.stringify(value, null, 1)}\n`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
  console.log(`${filePath}: ${(Buffer.byteLength(text) / 1e6).toFixed(2)} MB`);
}
