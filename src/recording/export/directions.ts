import { computeModelVariationDeg } from '../../airports/variation';
import { getPosition, hasPosition } from '../debrief/rowValues';
import { findChangeAt } from '../debrief/timeSearch';
import type { RecordingMetadata } from '../format/recordingMetadata';
import type { SampleRow } from '../format/sampleRow';
import { cacheByLocation } from './cacheByLocation';

const getModelVariationDeg = cacheByLocation(computeModelVariationDeg);

/** East-positive: the recorded value, or the magnetic model's if the metadata file lacks one. */
export function getVariationDeg(metadata: RecordingMetadata, row: SampleRow): number | null {
  const recordedDeg = findChangeAt(metadata.settingsChanges, row.t)?.settings.magVarDeg;
  return recordedDeg ?? (hasPosition(row) ? getModelVariationDeg(getPosition(row)) : null);
}

/** Not wrapped. Null without the metadata file, which alone tells a heading's reference. */
export function getHeadingTrueDeg(metadata: RecordingMetadata, row: SampleRow): number | null {
  const reference = findChangeAt(metadata.settingsChanges, row.t)?.settings.headingRef;
  if (row.headingDeg === null || reference === undefined) return null;
  if (reference === 'true') return row.headingDeg;
  const variationDeg = getVariationDeg(metadata, row);
  return variationDeg === null ? null : row.headingDeg + variationDeg;
}
