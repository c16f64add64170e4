import { Directory, File } from 'expo-file-system';
import type { ExternalDirectoryService, FileStorage } from '../recordingServices';

const PICKER_CANCELLED_CODE = 'ERR_PICKER_CANCELLED';

/** Android's Storage Access Framework. The picker makes its grant persistent. */
export class ExpoExternalDirectoryService implements ExternalDirectoryService {
  constructor(private readonly documentFiles: FileStorage) {}

  async pickDirectory(): Promise<string | null> {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if ((error as { code?: string }).code === PICKER_CANCELLED_CODE) return null;
      throw error;
    }
  }

  isAccessible(directoryUri: string): boolean {
    return new Directory(directoryUri).exists;
  }

  createDirectory(parentUri: string, name: string): string {
    return new Directory(parentUri).createDirectory(name).uri;
  }

  copyFile(path: string, directoryUri: string): Promise<void> {
    const file = new File(this.documentFiles.getUri(path));
    return file.copy(new Directory(directoryUri), { overwrite: true });
  }

  removeFiles(directoryUri: string, shouldRemove: (fileName: string) => boolean): void {
    const directory = new Directory(directoryUri);
    if (!directory.exists) return;
    // `info` reports display names. An entry's `name` comes from its URI, which can be opaque.
    if (directory.info().files?.every(shouldRemove)) {
      directory.delete();
      return;
    }
    for (const entry of directory.list()) {
      if (shouldRemove(entry.name)) entry.delete();
    }
  }
}
