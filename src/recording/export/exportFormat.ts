import type { RecordingMetadata } from '../format/recordingMetadata';
import type { SampleRow } from '../format/sampleRow';

/** A recording, reduced to one row a second. */
export interface ExportedFlight {
  readonly name: string;
  /** The epoch time at which `t` is 0. */
  readonly startTimeMs: number;
  readonly rows: readonly SampleRow[];
  readonly metadata: RecordingMetadata;
}

export interface ExportFormat {
  /** Follows the recording's name in the file name, and includes the extension. */
  readonly fileNameSuffix: string;
  readonly mimeType: string;
  /** Lazy, so that the writer can yield between any two parts. */
  readonly generateText: (flight: ExportedFlight) => Iterable<string>;
  /** The number of strings that `generateText` yields for each row, to estimate progress. */
  readonly stringCountPerRow: number;
}

export function formatRowTime(flight: ExportedFlight, row: SampleRow): string {
  return new Date(flight.startTimeMs + row.t).toISOString();
}
