import { z } from 'zod';
import type { ExternalCopyIndex } from '../recording/library/ExternalCopies';
import { createPersistedStore, type PersistenceOptions } from './createPersistedStore';

const copySchema = z.object({ uri: z.string(), sourcePath: z.string(), sizeBytes: z.int() });

const externalCopySchema: z.ZodType<ExternalCopyIndex> = z.object({
  directoryUri: z.string().nullable().catch(null),
  isOfferDeclined: z.boolean().catch(false),
  copiesById: z.record(z.string(), copySchema).catch({}),
  obsoleteUris: z.array(z.string()).catch([]),
});

export function createExternalCopyStore(options: PersistenceOptions) {
  return createPersistedStore(
    { storageKey: 'levelwing.externalCopies', formatVersion: 1, schema: externalCopySchema },
    options,
  );
}
