import type { FileStorage } from '../../services/recordingServices';
import { getRecordingDirectory } from '../format/recordingDirectory';
import { readMetadataEvents, selectEvents } from '../format/recordingMetadata';
import type { Recording } from '../recording';

/** Returns the recording's audio files that still lie where the system wrote them. */
export function listAudioCaptures(files: FileStorage, recording: Recording) {
  const events = readMetadataEvents(files, getRecordingDirectory(recording), recording.startedAt);
  return selectEvents(events, 'audioStart').filter(({ capturePath }) => files.exists(capturePath));
}

/** Moves the captures into the recording's directory, and returns the bytes that it could not. */
export function collectAudioCaptures(files: FileStorage, recording: Recording): number {
  let uncollectedBytes = 0;
  for (const { capturePath, fileName } of listAudioCaptures(files, recording)) {
    try {
      files.move(capturePath, `${getRecordingDirectory(recording)}/${fileName}`);
    } catch {
      uncollectedBytes += files.getFileSize(capturePath) ?? 0;
    }
  }
  return uncollectedBytes;
}
