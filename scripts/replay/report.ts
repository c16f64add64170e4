import Papa from 'papaparse';

import type { Estimate } from './replayFlight';
import type { FlightScore } from './scoreFlight';

const NAME_WIDTH = 28;
const GROUP_WIDTH = 10;
const VALUE_WIDTH = 14;

function formatLine(name: string, group: string, values: readonly string[]): string {
  const valueColumns = values.map((value) => value.padStart(VALUE_WIDTH)).join('');
  return `${name.padEnd(NAME_WIDTH)} ${group.padEnd(GROUP_WIDTH)}${valueColumns}`;
}

export const SCORE_HEADER = formatLine('flight', 'group', [
  'rms_deg',
  'worst_deg',
  'misleading_s',
  'availability',
]);

/** `score` is null for a flight without a truth file. */
export function formatScoreLine(name: string, group: string, score: FlightScore | null): string {
  if (score === null) return formatLine(name, group, ['no truth file']);
  return formatLine(name, group, [
    score.rmsErrorDeg?.toFixed(2) ?? '-',
    score.worstErrorDeg?.toFixed(2) ?? '-',
    score.misleadingS.toFixed(1),
    `${(100 * score.availability).toFixed(1)}%`,
  ]);
}

export function formatGroupLine(group: string, rmsErrorsDeg: readonly number[]): string {
  const meanDeg = rmsErrorsDeg.reduce((sum, errorDeg) => sum + errorDeg) / rmsErrorsDeg.length;
  return formatLine(`mean of ${rmsErrorsDeg.length}`, group, [meanDeg.toFixed(2)]);
}

/** The angles are empty while the panel shows no horizon. */
export function formatEstimatesCsv(estimates: readonly Estimate[]): string {
  const fields = ['time_s', 'roll_deg', 'pitch_deg', 'attitude_status'];
  const data = estimates.map(({ timestampS, rollDeg, pitchDeg, status }) => [
    timestampS,
    rollDeg?.toFixed(3),
    pitchDeg?.toFixed(3),
    status,
  ]);
  return `${Papa.unparse({ fields, data }, { newline: '\n' })}\n`;
}
