import type { FileStorage } from '../../services/recordingServices';
import { isAudioFileName, parseStartTime } from '../format/fileNames';
import {
  applyEndEvent,
  createUnfinishedRecording,
  listRecordingFiles,
  type RecordingIdentity,
} from '../format/recordingDirectory';
import { readMetadataEvents, selectEvents } from '../format/recordingMetadata';
import type { Recording } from '../recording';

/**
 * Describes the recording in a directory from its file names and metadata, without reading its
 * rows. Its `state` is `recording` if the metadata has no end. Returns null for any other directory.
 *
 * `getFallbackIdentity` supplies what a deleted or damaged metadata file no longer holds.
 */
export function readRecording(
  files: FileStorage,
  directoryPath: string,
  getFallbackIdentity: (startedAt: string) => RecordingIdentity,
): Recording | null {
  const startedAt = findStartTime(files, directoryPath);
  if (startedAt === null) return null;

  const events = readMetadataEvents(files, directoryPath, startedAt);
  // The start time names the files, so an edited one would lead to files that do not exist.
  const startEvent = selectEvents(events, 'start').find((event) =>
    event.startedAt.startsWith(startedAt.slice(0, 19)),
  );
  const identity = startEvent ?? getFallbackIdentity(startedAt);
  const name = selectEvents(events, 'rename').at(-1)?.name ?? identity.name;
  const recording = createUnfinishedRecording(directoryPath, { ...identity, name });

  const endEvent = selectEvents(events, 'end').at(-1);
  if (endEvent !== undefined) return applyEndEvent(recording, endEvent);
  return { ...recording, peakG: selectEvents(events, 'peakG').at(-1)?.peakG ?? null };
}

/** Updates the size and audio path. Returns null if neither rows nor audio remain. */
export function measureRecording(files: FileStorage, recording: Recording): Recording | null {
  const filePaths = listRecordingFiles(files, recording);
  const audioFilePath = filePaths.find(isAudioFileName) ?? null;
  if (audioFilePath === null && !filePaths.includes(recording.dataFilePath)) return null;
  const sizeBytes = filePaths.reduce((sum, path) => sum + (files.getFileSize(path) ?? 0), 0);
  return { ...recording, audioFilePath, sizeBytes };
}

function findStartTime(files: FileStorage, directoryPath: string): string | null {
  const fileNames = files.listDirectory(directoryPath).map(({ name }) => name);
  // The directory's name decides if the user has added the files of another recording.
  const ownFileName = fileNames.find((name) => name.startsWith(directoryPath.slice(0, 15)));
  const startTimes = [ownFileName ?? '', ...fileNames].map(parseStartTime);
  return startTimes.find((startTime) => startTime !== null) ?? null;
}
