import type { RecordingServices } from '../services/recordingServices';

const MINIMUM_FREE_STORAGE_BYTES = 100e6;

/** True if less than 100 MB would remain after writing `additionalBytes`. Unknown is not low. */
export function isStorageLow(
  services: Pick<RecordingServices, 'getFreeStorageBytes'>,
  additionalBytes = 0,
): boolean {
  try {
    const freeBytes = services.getFreeStorageBytes();
    return freeBytes !== null && freeBytes - additionalBytes < MINIMUM_FREE_STORAGE_BYTES;
  } catch {
    return false;
  }
}
