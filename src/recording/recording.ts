import { z } from 'zod';

export const stopReasonSchema = z.enum(['user', 'gLimit', 'lowStorage', 'appTerminated']);

export type StopReason = z.infer<typeof stopReasonSchema>;

/** One entry of the recording index. Paths are relative to the documents directory. */
export const recordingSchema = z.object({
  id: z.string(),
  name: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  state: z.enum(['recording', 'complete', 'interrupted']),
  /** Null while recording, and after a write failure. */
  stopReason: stopReasonSchema.nullable(),
  /** The G load of the largest magnitude, with its sign. Null if none was measured. */
  peakG: z.number().nullable(),
  /** The user can delete this file in the Files app while the audio remains. */
  dataFilePath: z.string(),
  /** The first audio segment. */
  audioFilePath: z.string().nullable(),
  sizeBytes: z.int(),
  /** SVG polyline points in a 100 × 100 box, north up. Empty without a ground track. */
  trackOutline: z.string(),
});

export type Recording = Readonly<z.infer<typeof recordingSchema>>;

/** Returns null until the recording has ended. */
export function getDurationMs({ startedAt, endedAt }: Recording): number | null {
  return endedAt === null ? null : Date.parse(endedAt) - Date.parse(startedAt);
}

export interface RecordingIndex {
  /** Newest first. */
  readonly recordings: readonly Recording[];
}
