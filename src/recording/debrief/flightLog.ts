import type { AltitudeSource } from '../../estimation/flightState';
import type { FileStorage } from '../../services/recordingServices';
import { readRecordingMetadata, type RecordingMetadata } from '../format/recordingMetadata';
import type { SampleRow } from '../format/sampleRow';
import type { Recording } from '../recording';
import { DataFileError } from './DataFileError';
import { readSampleRows } from './readSampleRows';
import { SampleTable } from './SampleTable';
import type { TaskOptions } from './task';
import { findChangeAt } from './timeSearch';

/** A recording in memory. It has at least two rows. */
export interface FlightLog {
  readonly samples: SampleTable;
  readonly metadata: RecordingMetadata;
  /** The last row's `t`, which is positive. */
  readonly durationMs: number;
  /** The only source that has values, or null if both or neither have. */
  readonly soleAltitudeSource: AltitudeSource | null;
}

export async function readFlightLog(
  files: FileStorage,
  recording: Recording,
  options: TaskOptions,
): Promise<FlightLog> {
  const samples = new SampleTable();
  const hasAltitude = { gps: false, baro: false };
  let durationMs = 0;
  const addRow = (row: SampleRow) => {
    samples.appendRow(row);
    hasAltitude.gps ||= row.gpsAltM !== null;
    hasAltitude.baro ||= row.baroAltM !== null;
    durationMs = row.t;
  };
  await readSampleRows(files, recording.dataFilePath, addRow, options);
  if (samples.rowCount < 2 || durationMs === 0) throw new DataFileError({ kind: 'noRows' });

  const firstSource = hasAltitude.gps ? 'gps' : 'baro';
  return {
    samples,
    metadata: readRecordingMetadata(files, recording),
    durationMs,
    soleAltitudeSource: hasAltitude.gps === hasAltitude.baro ? null : firstSource,
  };
}

/** The source that the panel used at `timeMs`, unless that source has no value in the whole log. */
export function getAltitudeSource(log: FlightLog, timeMs: number): AltitudeSource {
  return (
    log.soleAltitudeSource ??
    findChangeAt(log.metadata.settingsChanges, timeMs)?.settings.altSource ??
    'gps'
  );
}

/** A row without angles has failed, whatever the metadata says. */
export function getAttitudeStatus(log: FlightLog, row: SampleRow): 'valid' | 'degraded' | 'failed' {
  if (row.rollDeg === null || row.pitchDeg === null) return 'failed';
  const status = findChangeAt(log.metadata.attitudeChanges, row.t)?.status ?? 'valid';
  return status === 'aligning' ? 'failed' : status;
}
