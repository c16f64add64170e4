import { computeModelVariationDeg } from '../../airports/variation';
import { getPosition, type PositionedRow } from '../debrief/rowValues';
import { findChangeAt } from '../debrief/timeSearch';
import type { RecordingMetadata } from '../format/recordingMetadata';
import { cacheByLocation } from './cacheByLocation';

const getModelVariationDeg = cacheByLocation(computeModelVariationDeg);

/** East-positive: the recorded value, or the magnetic model's if the metadata file lacks one. */
export function getVariationDeg(metadata: RecordingMetadata, row: PositionedRow): number {
  const recordedDeg = findChangeAt(metadata.settingsChanges, row.t)?.settings.magVarDeg;
  return recordedDeg ?? getModelVariationDeg(getPosition(row));
}

/** Not wrapped. Null without the metadata file, which alone tells a heading's reference. */
export function getRecordedHeadingTrueDeg(
  metadata: RecordingMetadata,
  row: PositionedRow,
): number | null {
  const reference = findChangeAt(metadata.settingsChanges, row.t)?.settings.headingRef;
  if (row.headingDeg === null || reference === undefined) return null;
  return row.headingDeg + (reference === 'magnetic' ? getVariationDeg(metadata, row) : 0);
}
