import type { FileStorage } from '../../services/recordingServices';
import { readSampleRows } from '../debrief/readSampleRows';
import { FORMAT_VERSION } from '../format/metadataEvents';
import { applyEndEvent } from '../format/recordingDirectory';
import { appendMetadataEvents } from '../format/recordingMetadata';
import { RecordingTotals } from '../format/RecordingTotals';
import type { Recording, StopReason } from '../recording';

/**
 * Ends a recording whose metadata has no end, with the figures of its rows. The data file is
 * never changed. If it cannot be read, `endedAt` stays null and a later call can try again.
 */
export async function recoverRecording(
  files: FileStorage,
  recording: Recording,
  stopReason: StopReason | null,
): Promise<Recording> {
  const totals = new RecordingTotals();
  totals.addGLoad(recording.peakG ?? 0);
  try {
    await readSampleRows(files, recording.dataFilePath, (row) => totals.addRow(row));
  } catch {
    return { ...applyEndEvent(recording, totals.createEndEvent(stopReason)), endedAt: null };
  }

  const endEvent = totals.createEndEvent(stopReason);
  const { id, name, startedAt } = recording;
  try {
    // Readers take the first start event, so this one counts only if the original is lost.
    appendMetadataEvents(files, recording, [
      { type: 'start', formatVersion: FORMAT_VERSION, id, name, startedAt },
      endEvent,
    ]);
  } catch {
    // On a full disk the recording is still listed, and the index keeps its figures.
  }
  return applyEndEvent(recording, endEvent);
}
