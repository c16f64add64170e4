import type {
  AltitudeSource,
  HeadingReference,
  HeadingSource,
  SpeedState,
} from '../../estimation/flightState';
import { wrapDegrees180, wrapDegrees360 } from '../../utils/angles';
import { interpolateLinearly } from '../../utils/numbers';
import type { SampleRow } from '../format/sampleRow';
import type { PlotQuantity } from './FlightAnalyzer';
import { getAltitudeSource, getAttitudeStatus, type FlightLog } from './flightLog';
import { getAltitudeM, getSpeedMPerS, hasPosition, MAXIMUM_ROW_INTERVAL_MS } from './rowValues';
import { findChangeAt } from './timeSearch';

/** GPS values are left out: they repeat one fix for a second. */
const LINEAR_COLUMNS = ['baroAltM', 'pitchDeg', 'vsFpm', 'slipG', 'gLoad'] as const;

/** What labels and flags show. It changes rarely, unlike the row. */
export interface ReplayStatus {
  readonly attitude: 'valid' | 'degraded' | 'failed' | 'gap';
  /** As recorded, so a later version of the app may have written an unknown value. */
  readonly attitudeReason: string | null;
  readonly isGpsLost: boolean;
  readonly speedKind: SpeedState['kind'];
  readonly altitudeSource: AltitudeSource;
  readonly headingSource: HeadingSource | undefined;
  readonly headingReference: HeadingReference | undefined;
}

export interface ReplayFrame {
  /** Null in a gap. Its angles are null while the attitude has failed. */
  readonly row: SampleRow | null;
  readonly status: ReplayStatus;
}

export function getReplayFrame(log: FlightLog, timeMs: number): ReplayFrame {
  const row = interpolateRow(log, timeMs);
  const attitude = row === null ? 'gap' : getAttitudeStatus(log, row);
  const rowTimeMs = row?.t ?? timeMs;
  const settings = findChangeAt(log.metadata.settingsChanges, rowTimeMs)?.settings;
  return {
    row: row !== null && attitude === 'failed' ? { ...row, rollDeg: null, pitchDeg: null } : row,
    status: {
      attitude,
      attitudeReason: findChangeAt(log.metadata.attitudeChanges, rowTimeMs)?.reason ?? null,
      isGpsLost: row !== null && !hasPosition(row),
      speedKind: row !== null && row.iasEstKt === null && row.gsKt !== null ? 'ground' : 'air',
      altitudeSource: getAltitudeSource(log, rowTimeMs),
      headingSource: settings?.headingSource,
      headingReference: settings?.headingRef,
    },
  };
}

/** In the unit of the quantity's series. */
export function getPlottedValue(
  { row, status }: ReplayFrame,
  quantity: PlotQuantity,
): number | null {
  if (row === null) return null;
  if (quantity === 'altitude') return getAltitudeM(row, status.altitudeSource);
  if (quantity === 'speed') return getSpeedMPerS(row);
  return quantity === 'bank' ? row.rollDeg : row.gLoad;
}

/** The result keeps the `t` of the row at or before `timeMs`. */
function interpolateRow({ samples }: FlightLog, timeMs: number): SampleRow | null {
  const rowIndex = samples.findRowIndex(timeMs);
  const row = samples.getRow(Math.max(rowIndex, 0));
  if (rowIndex < 0) return row.t > MAXIMUM_ROW_INTERVAL_MS ? null : row;
  if (row.t === timeMs || rowIndex === samples.rowCount - 1) return row;
  const nextRow = samples.getRow(rowIndex + 1);
  if (nextRow.t - row.t > MAXIMUM_ROW_INTERVAL_MS) return null;

  const fraction = (timeMs - row.t) / (nextRow.t - row.t);
  const result = { ...row };
  for (const column of LINEAR_COLUMNS) {
    const [start, end] = [row[column], nextRow[column]];
    if (start !== null && end !== null) {
      result[column] = interpolateLinearly(start, end, fraction);
    }
  }
  if (row.rollDeg !== null && nextRow.rollDeg !== null) {
    result.rollDeg = wrapDegrees180(interpolateAngle(row.rollDeg, nextRow.rollDeg, fraction));
  }
  if (row.headingDeg !== null && nextRow.headingDeg !== null) {
    const headingDeg = interpolateAngle(row.headingDeg, nextRow.headingDeg, fraction);
    result.headingDeg = wrapDegrees360(headingDeg);
  }
  return result;
}

function interpolateAngle(startDeg: number, endDeg: number, fraction: number): number {
  return startDeg + wrapDegrees180(endDeg - startDeg) * fraction;
}
