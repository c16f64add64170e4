import { Directory, File, FileMode, type FileHandle } from 'expo-file-system';
import type { DirectoryEntry, FileStorage } from '../recordingServices';

export class ExpoFileStorage implements FileStorage {
  constructor(private readonly root: Directory) {}

  getUri(path: string): string {
    return this.getFile(path).uri;
  }

  exists(path: string): boolean {
    return this.findEntry(path) !== null;
  }

  getFileSize(path: string): number | null {
    const file = this.getFile(path);
    return file.exists ? file.size : null;
  }

  listDirectory(path: string): DirectoryEntry[] {
    const directory = this.getDirectory(path);
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({
      // iOS lists decomposed accents, whatever form the name was created in.
      name: entry.name.normalize('NFC'),
      isDirectory: entry instanceof Directory,
    }));
  }

  readText(path: string): string {
    return this.getFile(path).textSync();
  }

  readBytes(path: string, byteOffset: number, byteCount: number): Uint8Array {
    return accessFile(this.getFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = byteOffset;
      return handle.readBytes(byteCount);
    });
  }

  createDirectory(path: string): void {
    this.getDirectory(path).create({ intermediates: true, idempotent: true });
  }

  appendText(path: string, text: string): void {
    const file = this.getFile(path);
    if (!file.exists) file.create();
    // On a full disk a handle throws, whereas iOS's `File.write` with `append` ends the process.
    accessFile(file, FileMode.Append, (handle) =>
      handle.writeBytes(new TextEncoder().encode(text)),
    );
  }

  move(sourcePath: string, destinationPath: string): void {
    // `moveSync` would move a directory into an existing destination instead of failing.
    if (this.exists(destinationPath)) {
      throw new Error(`destinationPath "${destinationPath}" exists`);
    }
    const source = this.findEntry(sourcePath);
    if (source === null) throw new Error(`sourcePath "${sourcePath}" does not exist`);
    source.moveSync(
      source instanceof File ? this.getFile(destinationPath) : this.getDirectory(destinationPath),
    );
  }

  remove(path: string): void {
    this.findEntry(path)?.delete();
  }

  private findEntry(path: string): File | Directory | null {
    return [this.getFile(path), this.getDirectory(path)].find((entry) => entry.exists) ?? null;
  }

  private getFile(path: string): File {
    return new File(this.root, path);
  }

  private getDirectory(path: string): Directory {
    return path === '' ? this.root : new Directory(this.root, path);
  }
}

function accessFile<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}
