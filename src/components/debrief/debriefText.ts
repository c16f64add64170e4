import { i18n } from '../../i18n';
import { DataFileError } from '../../recording/debrief/DataFileError';
import type { PlotQuantity } from '../../recording/debrief/FlightAnalyzer';
import { convertFromSi, type UnitSet } from '../../utils/units';
import { formatPeakG } from '../recordings/recordingText';

const MAXIMUM_QUOTED_LENGTH = 24;

/** For example "4520 ft", "112 kt", "45° R" or "1.4 g". `value` is in the series' unit. */
export function formatQuantity(
  quantity: PlotQuantity,
  value: number | null,
  units: UnitSet,
): string {
  if (value === null) return i18n.t('common.unknownValue');
  if (quantity === 'gLoad') return formatPeakG(value);
  if (quantity === 'bank') {
    return i18n.t(`debrief.bank.${getBankSide(value)}`, { degrees: Math.round(Math.abs(value)) });
  }
  const unit = units[quantity];
  return formatWithUnit(Math.round(convertFromSi(value, unit)), unit.id);
}

export function formatDistance(distanceM: number | null, { distance: unit }: UnitSet): string {
  if (distanceM === null) return i18n.t('common.unknownValue');
  const distance = convertFromSi(distanceM, unit);
  return formatWithUnit(distance.toFixed(distance < 100 ? 1 : 0), unit.id);
}

export function formatWithUnit(value: number | string, unitId: UnitSet[keyof UnitSet]['id']) {
  return i18n.t('debrief.valueWithUnit', { value, unit: i18n.t(`common.units.${unitId}`) });
}

export function formatTick(quantity: PlotQuantity, value: number): string {
  if (quantity !== 'bank') return String(value);
  return i18n.t(`debrief.plots.bankTick.${getBankSide(value)}`, { degrees: Math.abs(value) });
}

/** Names the cause and the remedy, or returns null unless `error` is a `DataFileError`. */
export function describeDataFileError(error: unknown): string | null {
  if (!(error instanceof DataFileError)) return null;
  const { problem } = error;
  if (!('lineNumber' in problem)) return i18n.t(`debrief.problems.${problem.kind}`);
  const key: string = `debrief.problems.${problem.kind}`;
  const value = 'value' in problem ? problem.value.slice(0, MAXIMUM_QUOTED_LENGTH) : '';
  // The types cannot pair each kind with its own placeholders, so the key is a plain string.
  return i18n.t(key, { ...problem, value, defaultValue: error.message });
}

function getBankSide(rollDeg: number): 'left' | 'right' | 'level' {
  if (Math.abs(rollDeg) < 0.5) return 'level';
  return rollDeg < 0 ? 'left' : 'right';
}
