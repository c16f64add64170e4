import type { FileStorage } from '../../services/recordingServices';
import type { Recording } from '../recording';
import { getAudioMimeType, getMetadataFilePath } from './fileNames';
import {
  formatEventLines,
  parseEventLines,
  type MetadataEvent,
  type MetadataEventOf,
} from './metadataEvents';
import { getRecordingDirectory } from './recordingDirectory';

const NEWLINE_BYTE = 0x0a;

export interface AudioSegment {
  /** Relative to the documents directory. */
  readonly filePath: string;
  readonly mimeType: string;
  /** The data file's `t` at the segment's first audio sample. */
  readonly startMs: number;
  /** Null if the app was terminated during the segment. */
  readonly endMs: number | null;
}

/** What a recording holds besides its rows. Each list is in time order. */
export interface RecordingMetadata {
  /** Each entry applies from its `t` to the next entry. */
  readonly settingsChanges: readonly MetadataEventOf<'settings'>[];
  /** Each entry applies from its `t` to the next entry. */
  readonly attitudeChanges: readonly MetadataEventOf<'attitude'>[];
  /** Only the segments whose files exist. */
  readonly audioSegments: readonly AudioSegment[];
}

/** Returns empty lists if the user has deleted the metadata file. */
export function readRecordingMetadata(files: FileStorage, recording: Recording): RecordingMetadata {
  const directoryPath = getRecordingDirectory(recording);
  const events = readMetadataEvents(files, directoryPath, recording.startedAt);
  const audioEnds = selectEvents(events, 'audioEnd');
  const audioSegments = selectEvents(events, 'audioStart').map(({ t, fileName }) => ({
    filePath: `${directoryPath}/${fileName}`,
    mimeType: getAudioMimeType(fileName),
    startMs: t,
    endMs: audioEnds.find((audioEnd) => audioEnd.fileName === fileName)?.t ?? null,
  }));
  return {
    settingsChanges: selectEvents(events, 'settings'),
    attitudeChanges: selectEvents(events, 'attitude'),
    audioSegments: audioSegments.filter(({ filePath }) => (files.getFileSize(filePath) ?? 0) > 0),
  };
}

export function readMetadataEvents(
  files: FileStorage,
  directoryPath: string,
  startedAt: string,
): MetadataEvent[] {
  const filePath = getMetadataFilePath(directoryPath, startedAt);
  return files.getFileSize(filePath) === null ? [] : parseEventLines(files.readText(filePath));
}

export function appendMetadataEvents(
  files: FileStorage,
  recording: Recording,
  events: readonly MetadataEvent[],
): void {
  const filePath = getMetadataFilePath(getRecordingDirectory(recording), recording.startedAt);
  const sizeBytes = files.getFileSize(filePath) ?? 0;
  const isLastLineIncomplete =
    sizeBytes > 0 && files.readBytes(filePath, sizeBytes - 1, 1)[0] !== NEWLINE_BYTE;
  files.appendText(filePath, (isLastLineIncomplete ? '\n' : '') + formatEventLines(events));
}

export function selectEvents<Type extends MetadataEvent['type']>(
  events: readonly MetadataEvent[],
  type: Type,
): MetadataEventOf<Type>[] {
  return events.filter((event): event is MetadataEventOf<Type> => event.type === type);
}
