import fs from 'node:fs';
import nodePath from 'node:path';
import { pathToFileURL } from 'node:url';
import type { DirectoryEntry, FileStorage } from '../../src/services/recordingServices';

/** Real files, for tests and benchmarks. The dev entry cannot import it. */
export class NodeFileStorage implements FileStorage {
  constructor(private readonly rootDirectory: string) {}

  getUri(path: string): string {
    return pathToFileURL(this.resolvePath(path)).href;
  }

  exists(path: string): boolean {
    return fs.existsSync(this.resolvePath(path));
  }

  getFileSize(path: string): number | null {
    const stats = fs.statSync(this.resolvePath(path), { throwIfNoEntry: false });
    return stats?.isFile() ? stats.size : null;
  }

  listDirectory(path: string): DirectoryEntry[] {
    if (!this.exists(path)) return [];
    return fs
      .readdirSync(this.resolvePath(path), { withFileTypes: true })
      .map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
  }

  readText(path: string): string {
    return fs.readFileSync(this.resolvePath(path), 'utf8');
  }

  readBytes(path: string, byteOffset: number, byteCount: number): Uint8Array {
    const bytes = new Uint8Array(byteCount);
    const descriptor = fs.openSync(this.resolvePath(path), 'r');
    try {
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, byteOffset));
    } finally {
      fs.closeSync(descriptor);
    }
  }

  createDirectory(path: string): void {
    fs.mkdirSync(this.resolvePath(path), { recursive: true });
  }

  appendText(path: string, text: string): void {
    fs.appendFileSync(this.resolvePath(path), text);
  }

  move(sourcePath: string, destinationPath: string): void {
    if (this.exists(destinationPath)) throw new Error(`Destination "${destinationPath}" exists`);
    fs.renameSync(this.resolvePath(sourcePath), this.resolvePath(destinationPath));
  }

  remove(path: string): void {
    fs.rmSync(this.resolvePath(path), { recursive: true, force: true });
  }

  private resolvePath(path: string): string {
    return nodePath.join(this.rootDirectory, path);
  }
}
