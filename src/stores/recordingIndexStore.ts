import { z } from 'zod';
import { recordingSchema, type RecordingIndex } from '../recording/recording';
import { createPersistedStore, type PersistenceOptions } from './createPersistedStore';

// The index only caches what the files hold, so an invalid entry is dropped and then rebuilt.
const recordingIndexSchema: z.ZodType<RecordingIndex> = z.object({
  recordings: z
    .array(recordingSchema.nullable().catch(null))
    .transform((entries) => entries.filter((entry) => entry !== null))
    .catch([]),
});

export function createRecordingIndexStore(options: PersistenceOptions) {
  return createPersistedStore(
    { storageKey: 'levelwing.recordings', formatVersion: 1, schema: recordingIndexSchema },
    options,
  );
}
