import type { ExternalDirectoryService, FileStorage } from '../../src/services/recordingServices';
import { FakeFileStorage } from './FakeFileStorage';

/** Android's shared storage in memory. A directory's URI is its path in `files`. */
export class FakeExternalDirectoryService implements ExternalDirectoryService {
  readonly files = new FakeFileStorage('memory://shared');
  /** The user's choice in the picker. Null cancels it. */
  pickerResult: string | null = 'Documents';
  pickerCount = 0;
  isGrantRevoked = false;

  constructor(private readonly documentFiles: FileStorage) {}

  async pickDirectory(): Promise<string | null> {
    this.pickerCount++;
    if (this.pickerResult !== null) this.files.createDirectory(this.pickerResult);
    return this.pickerResult;
  }

  isAccessible(directoryUri: string): boolean {
    return !this.isGrantRevoked && this.files.exists(directoryUri);
  }

  createDirectory(parentUri: string, name: string): string {
    let uri = `${parentUri}/${name}`;
    for (let counter = 1; this.files.exists(uri); counter++) {
      uri = `${parentUri}/${name} (${counter})`;
    }
    this.files.createDirectory(uri);
    return uri;
  }

  async copyFile(path: string, directoryUri: string): Promise<void> {
    if (!this.isAccessible(directoryUri) || this.files.shouldFailWrites) {
      throw new Error(`Simulated copy failure for "${directoryUri}"`);
    }
    const content = this.documentFiles.readBytes(
      path,
      0,
      this.documentFiles.getFileSize(path) ?? 0,
    );
    this.files.setFile(directoryUri + path.slice(path.lastIndexOf('/')), content);
  }

  removeFiles(directoryUri: string, shouldRemove: (fileName: string) => boolean): void {
    for (const { name } of this.files.listDirectory(directoryUri)) {
      if (shouldRemove(name)) this.files.remove(`${directoryUri}/${name}`);
    }
    if (this.files.listDirectory(directoryUri).length === 0) this.files.remove(directoryUri);
  }
}
