import type { FileStorage } from '../../services/recordingServices';
import { getAudioMimeType, isAudioFileName } from '../format/fileNames';
import { listRecordingFiles } from '../format/recordingDirectory';
import { readRecordingMetadata } from '../format/recordingMetadata';
import type { Recording } from '../recording';

export interface AudioFile {
  readonly filePath: string;
  readonly mimeType: string;
  /** Null for a file that the metadata does not list. */
  readonly startMs: number | null;
}

/** Includes audio whose metadata the user has deleted: it cannot be replayed, but can be shared. */
export function listAudioFiles(files: FileStorage, recording: Recording): AudioFile[] {
  const { audioSegments } = readRecordingMetadata(files, recording);
  const unlistedFiles = listRecordingFiles(files, recording)
    .filter((path) => isAudioFileName(path) && files.getFileSize(path) !== 0)
    .filter((path) => !audioSegments.some(({ filePath }) => filePath === path))
    // The paths differ only in their segment number, so this puts 9 before 10.
    .sort((first, second) => first.length - second.length)
    .map((filePath) => ({ filePath, mimeType: getAudioMimeType(filePath), startMs: null }));
  return [...audioSegments, ...unlistedFiles];
}
