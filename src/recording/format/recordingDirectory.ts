import type { FileStorage } from '../../services/recordingServices';
import type { Recording } from '../recording';
import {
  formatRecordingFileName,
  getDataFilePath,
  getDirectoryPath,
  isFileOfRecording,
} from './fileNames';
import type { MetadataEventOf } from './metadataEvents';

export type RecordingIdentity = Pick<Recording, 'id' | 'name' | 'startedAt'>;

export function createUnfinishedRecording(
  directoryPath: string,
  { id, name, startedAt }: RecordingIdentity,
): Recording {
  return {
    id,
    name,
    startedAt,
    endedAt: null,
    state: 'recording',
    stopReason: null,
    peakG: null,
    dataFilePath: getDataFilePath(directoryPath, startedAt),
    audioFilePath: null,
    sizeBytes: 0,
    trackOutline: '',
  };
}

export function applyEndEvent(
  recording: Recording,
  { t, state, stopReason, peakG, trackOutline }: MetadataEventOf<'end'>,
): Recording {
  const endedAt = new Date(Date.parse(recording.startedAt) + t).toISOString();
  return { ...recording, endedAt, state, stopReason, peakG, trackOutline };
}

export function getRecordingDirectory(recording: Recording): string {
  return getDirectoryPath(recording.dataFilePath);
}

/** Returns the sorted paths of the recording's own files, without those that the user added. */
export function listRecordingFiles(files: FileStorage, recording: Recording): string[] {
  const directoryPath = getRecordingDirectory(recording);
  return files
    .listDirectory(directoryPath)
    .filter(({ name, isDirectory }) => !isDirectory && isFileOfRecording(name, recording.startedAt))
    .map(({ name }) => `${directoryPath}/${name}`)
    .sort();
}

/** Returns a directory name for the recording that is either unused or `currentPath`. */
export function chooseDirectoryPath(
  files: FileStorage,
  { startedAt, name }: RecordingIdentity,
  currentPath?: string,
): string {
  const preferredPath = formatRecordingFileName(startedAt, name);
  let path = preferredPath;
  for (let counter = 2; path !== currentPath && files.exists(path); counter++) {
    path = `${preferredPath} (${counter})`;
  }
  return path;
}
