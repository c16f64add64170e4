import { strFromU8, strToU8 } from 'fflate';
import { getDirectoryPath } from '../../src/recording/format/fileNames';
import type { DirectoryEntry, FileStorage } from '../../src/services/recordingServices';

/** Files in memory. */
export class FakeFileStorage implements FileStorage {
  shouldFailReads = false;
  shouldFailWrites = false;
  /** Each file is a list of appended chunks, joined when it is read. */
  private readonly files = new Map<string, Uint8Array[]>();
  private readonly directories = new Set(['']);

  /** Changing `rootUri` simulates the move of the app's container in an iOS update. */
  constructor(public rootUri: string) {}

  listFilePaths(): string[] {
    return [...this.files.keys()].sort();
  }

  /** Creates or replaces a file and its directories, as another app would. */
  setFile(path: string, content: string | Uint8Array): void {
    this.createDirectory(getDirectoryPath(path));
    this.files.set(path, [typeof content === 'string' ? strToU8(content) : content]);
  }

  getUri(path: string): string {
    return `${this.rootUri}/${path}`;
  }

  exists(path: string): boolean {
    return this.files.has(path) || this.directories.has(path);
  }

  getFileSize(path: string): number | null {
    return this.files.get(path)?.reduce((sum, chunk) => sum + chunk.length, 0) ?? null;
  }

  listDirectory(path: string): DirectoryEntry[] {
    this.assertReadable(path);
    return [...this.directories, ...this.files.keys()]
      .filter((entryPath) => entryPath !== '' && getDirectoryPath(entryPath) === path)
      .map((entryPath) => ({
        name: entryPath.slice(entryPath.lastIndexOf('/') + 1),
        isDirectory: this.directories.has(entryPath),
      }));
  }

  readText(path: string): string {
    return strFromU8(this.readFile(path));
  }

  readBytes(path: string, byteOffset: number, byteCount: number): Uint8Array {
    return this.readFile(path).slice(byteOffset, byteOffset + byteCount);
  }

  createDirectory(path: string): void {
    if (this.directories.has(path)) return;
    this.createDirectory(getDirectoryPath(path));
    this.assertWritable(path);
    this.directories.add(path);
  }

  appendText(path: string, text: string): void {
    this.assertWritable(path);
    const chunks = this.files.get(path) ?? [];
    chunks.push(strToU8(text));
    this.files.set(path, chunks);
  }

  move(sourcePath: string, destinationPath: string): void {
    this.assertWritable(destinationPath);
    const movedPaths = this.listTree(sourcePath);
    if (movedPaths.length === 0) throw new Error(`Source "${sourcePath}" does not exist`);
    if (this.exists(destinationPath)) {
      throw new Error(`Destination "${destinationPath}" exists`);
    }
    for (const path of movedPaths) {
      const newPath = destinationPath + path.slice(sourcePath.length);
      const chunks = this.files.get(path);
      if (chunks) this.files.set(newPath, chunks);
      else this.directories.add(newPath);
    }
    this.remove(sourcePath);
  }

  remove(path: string): void {
    for (const removedPath of this.listTree(path)) {
      this.assertWritable(path);
      this.files.delete(removedPath);
    }
    for (const removedPath of this.listTree(path)) this.directories.delete(removedPath);
  }

  private listTree(rootPath: string): string[] {
    return [...this.directories, ...this.files.keys()].filter(
      (path) => path === rootPath || path.startsWith(`${rootPath}/`),
    );
  }

  private readFile(path: string): Uint8Array {
    this.assertReadable(path);
    const chunks = this.files.get(path);
    if (chunks === undefined) throw new Error(`File "${path}" does not exist`);
    if (chunks.length === 1) return chunks[0];
    const content = new Uint8Array(this.getFileSize(path) ?? 0);
    let byteOffset = 0;
    for (const chunk of chunks) {
      content.set(chunk, byteOffset);
      byteOffset += chunk.length;
    }
    this.files.set(path, [content]);
    return content;
  }

  private assertReadable(path: string): void {
    if (this.shouldFailReads) throw new Error(`Simulated read failure for "${path}"`);
  }

  private assertWritable(path: string): void {
    if (this.shouldFailWrites) throw new Error(`Simulated write failure for "${path}"`);
    if (!this.directories.has(getDirectoryPath(path))) {
      throw new Error(`The directory of "${path}" does not exist`);
    }
  }
}
