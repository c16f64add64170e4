import type { PermissionStatus } from './deviceServices';

export interface DirectoryEntry {
  readonly name: string;
  readonly isDirectory: boolean;
}

/**
 * Synchronous access to the files below one root directory. Every path is relative to that root
 * and uses `/`, because iOS moves the root when the app is updated. A failed operation throws.
 */
export interface FileStorage {
  /** The URI for sharing and playback. Never store it. */
  getUri(path: string): string;
  /** True for a file or a directory. */
  exists(path: string): boolean;
  /** Returns null if no file exists at `path`. */
  getFileSize(path: string): number | null;
  /** Returns no entries if the directory does not exist. The root's path is the empty string. */
  listDirectory(path: string): DirectoryEntry[];
  readText(path: string): string;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(path: string, byteOffset: number, byteCount: number): Uint8Array;
  /** Also creates the parents. Does nothing if the directory exists. */
  createDirectory(path: string): void;
  /** Appends UTF-8 and closes the file. Creates the file, but not its directory. */
  appendText(path: string, text: string): void;
  /** Moves a file or a directory atomically. Throws if `destinationPath` exists. */
  move(sourcePath: string, destinationPath: string): void;
  /** Removes a file, or a directory with its contents. Does nothing if `path` does not exist. */
  remove(path: string): void;
}

/** One prepared audio file. It is used once: `start`, then `stop`. */
export interface AudioCapture {
  /** The path in `documentFiles` at which the system writes the file. */
  readonly filePath: string;
  start(): void;
  /** False once the system has paused or ended the capture, as it does for a phone call. */
  isRecording(): boolean;
  /** Closes the file and releases the microphone, whether or not `start` was called. */
  stop(): Promise<void>;
}

export interface AudioRecorder {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system's microphone prompt if the system still allows it. */
  requestPermission(): Promise<PermissionStatus>;
  /** Never prompts. Rejects while the microphone is unavailable. */
  prepareCapture(): Promise<AudioCapture>;
}

export interface ShareRequest {
  /** From `FileStorage.getUri`. */
  readonly uri: string;
  readonly mimeType: string;
  /** The window rectangle at which an iPad's share popover points. */
  readonly anchor?: { x: number; y: number; width: number; height: number };
}

export interface SharingService {
  /** Resolves when the share sheet closes. Android's receiver may read the file after that. */
  shareFile(request: ShareRequest): Promise<void>;
}

/** Writes to a directory that the user picks outside the app's private storage. */
export interface ExternalDirectoryService {
  /** Shows the system's picker and returns the directory's URI, or null if it is cancelled. */
  pickDirectory(): Promise<string | null>;
  /** False if the directory was removed or its grant was revoked. */
  isAccessible(directoryUri: string): boolean;
  /** Returns the new directory's URI. The system changes `name` if it is in use. */
  createDirectory(parentUri: string, name: string): string;
  /** Copies the file at `path` in `documentFiles`, replacing a file of the same name. */
  copyFile(path: string, directoryUri: string): Promise<void>;
  /** Removes the files whose names `shouldRemove` accepts, then the directory if it is empty. */
  removeFiles(directoryUri: string, shouldRemove: (fileName: string) => boolean): void;
}

/** The capabilities that recording and exporting need. */
export interface RecordingServices {
  readonly audioRecorder: AudioRecorder;
  /** The documents directory, which holds the recordings. */
  readonly documentFiles: FileStorage;
  /** The cache directory, which the system may empty. */
  readonly temporaryFiles: FileStorage;
  readonly sharing: SharingService;
  /** Null where the system's Files app shows `documentFiles` itself, as on iOS. */
  readonly externalDirectory: ExternalDirectoryService | null;
  /** Returns null if the system does not report it. */
  getFreeStorageBytes(): number | null;
  createUuid(): string;
}
