import type { FileStorage } from '../../services/recordingServices';
import { getMetadataFilePath } from '../format/fileNames';
import {
  chooseDirectoryPath,
  getRecordingDirectory,
  listRecordingFiles,
} from '../format/recordingDirectory';
import type { Recording } from '../recording';
import { listAudioCaptures } from './audioCaptures';

export const MAXIMUM_NAME_LENGTH = 80;

/** Collapses the white space of a typed name. The result is empty if nothing else was typed. */
export function normalizeName(typedName: string): string {
  return typedName.trim().replace(/\s+/g, ' ');
}

/** Gives the directory the recording's name. One atomic move renames every file's path. */
export function moveRecordingDirectory(files: FileStorage, recording: Recording): Recording {
  const currentPath = getRecordingDirectory(recording);
  const newPath = chooseDirectoryPath(files, recording, currentPath);
  if (newPath !== currentPath) files.move(currentPath, newPath);
  const replaceDirectory = (path: string) => newPath + path.slice(currentPath.length);
  return {
    ...recording,
    dataFilePath: replaceDirectory(recording.dataFilePath),
    audioFilePath: recording.audioFilePath && replaceDirectory(recording.audioFilePath),
  };
}

/** Removes the recording's own files, and its directory unless the user has added to it. */
export function removeRecordingFiles(files: FileStorage, recording: Recording): void {
  const directoryPath = getRecordingDirectory(recording);
  const metadataPath = getMetadataFilePath(directoryPath, recording.startedAt);
  for (const { capturePath } of listAudioCaptures(files, recording)) files.remove(capturePath);
  const ownPaths = listRecordingFiles(files, recording);
  // The metadata goes last, so whatever an interruption leaves is still listed under its name.
  for (const path of ownPaths.filter((ownPath) => ownPath !== metadataPath)) files.remove(path);
  const isOnlyMetadataLeft = files
    .listDirectory(directoryPath)
    .every(({ name }) => `${directoryPath}/${name}` === metadataPath);
  files.remove(isOnlyMetadataLeft ? directoryPath : metadataPath);
}
