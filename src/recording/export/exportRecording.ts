import type { FileStorage, RecordingServices } from '../../services/recordingServices';
import { DataFileError } from '../debrief/DataFileError';
import { readSampleRows } from '../debrief/readSampleRows';
import { hasPosition } from '../debrief/rowValues';
import { createStepOptions, finishChunk, type TaskOptions } from '../debrief/task';
import { formatRecordingFileName } from '../format/fileNames';
import { readRecordingMetadata } from '../format/recordingMetadata';
import type { Recording } from '../recording';
import type { ExportedFlight, ExportFormat } from './exportFormat';
import { SecondSampler } from './SecondSampler';

const EXPORTS_DIRECTORY = 'exports';
/** On Android the receiving app can still be reading the file after the share sheet has closed. */
const REMOVAL_DELAY_MS = 5 * 60_000;
const READING_PROGRESS = 0.8;
const CHUNK_CHARACTER_COUNT = 32_768;

type ExportServices = Pick<RecordingServices, 'documentFiles' | 'temporaryFiles' | 'createUuid'>;

/**
 * Converts `recording` to a temporary file, passes its URI to `shareFile`, and removes it
 * afterwards. Rejects with a `DataFileError` if the recording has no position.
 */
export async function exportRecording(
  { documentFiles, temporaryFiles, createUuid }: ExportServices,
  recording: Recording,
  format: ExportFormat,
  shareFile: (uri: string) => Promise<void>,
  options: TaskOptions = {},
): Promise<void> {
  const readingOptions = createStepOptions(options, 0, READING_PROGRESS);
  const flight = await readFlight(documentFiles, recording, readingOptions);

  const directoryPath = `${EXPORTS_DIRECTORY}/${createUuid()}`;
  const baseName = formatRecordingFileName(recording.startedAt, recording.name);
  const filePath = `${directoryPath}/${baseName}${format.fileNameSuffix}`;
  try {
    temporaryFiles.createDirectory(directoryPath);
    const writingOptions = createStepOptions(options, READING_PROGRESS, 1);
    await writeFlight(temporaryFiles, filePath, flight, format, writingOptions);
    await shareFile(temporaryFiles.getUri(filePath));
    setTimeout(() => removeDirectory(temporaryFiles, directoryPath), REMOVAL_DELAY_MS);
  } catch (error) {
    removeDirectory(temporaryFiles, directoryPath);
    throw error;
  }
}

/** Removes the exports that remained when the app last closed. */
export function removeExportedFiles(temporaryFiles: FileStorage): void {
  removeDirectory(temporaryFiles, EXPORTS_DIRECTORY);
}

async function readFlight(
  files: FileStorage,
  recording: Recording,
  options: TaskOptions,
): Promise<ExportedFlight> {
  const startTimeMs = Date.parse(recording.startedAt);
  const sampler = new SecondSampler(startTimeMs);
  await readSampleRows(files, recording.dataFilePath, (row) => sampler.addRow(row), options);
  const { rows } = sampler;
  if (!rows.some(hasPosition)) throw new DataFileError({ kind: 'noPositions' });
  const metadata = readRecordingMetadata(files, recording);
  return { name: recording.name, startTimeMs, rows, metadata };
}

async function writeFlight(
  files: FileStorage,
  filePath: string,
  flight: ExportedFlight,
  format: ExportFormat,
  options: TaskOptions,
): Promise<void> {
  const expectedStringCount = flight.rows.length * format.stringCountPerRow;
  let stringCount = 0;
  let chunk = '';
  await finishChunk(options, 0);
  for (const text of format.generateText(flight)) {
    chunk += text;
    stringCount++;
    if (chunk.length < CHUNK_CHARACTER_COUNT) continue;
    files.appendText(filePath, chunk);
    chunk = '';
    await finishChunk(options, Math.min(stringCount / expectedStringCount, 1));
  }
  files.appendText(filePath, chunk);
  await finishChunk(options, 1);
}

function removeDirectory(files: FileStorage, path: string): void {
  try {
    files.remove(path);
  } catch (error) {
    // The next launch tries again.
    console.warn(`Removing the temporary directory "${path}" failed`, error);
  }
}
