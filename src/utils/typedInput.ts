import {
  QNH_RANGE_HPA,
  WIND_DIRECTION_RANGE_DEG,
  WIND_SPEED_RANGE_KT,
  type NumberRange,
} from '../config/limits';
import { wrapDegrees360 } from './angles';
import { HPA_PER_INHG, M_PER_S_PER_KNOT, type UnitSet } from './units';

export type PressureUnit = 'hpa' | 'inhg';
type SpeedUnit = UnitSet['speed'];

export interface AltimeterSetting {
  readonly qnhHpa: number;
  readonly pressureUnit: PressureUnit;
}

/** Digits with an optional decimal point or comma, then an optional unit symbol. */
const QUANTITY_PATTERN = /^(\d+(?:[.,]\d*)?|[.,]\d+)\s*([a-z°/]*)$/;
/** Pilots abbreviate 29.92 inHg as "992", which is also a pressure in hPa. */
const MINIMUM_UNAMBIGUOUS_HPA = 1000;

export const QNH_RANGE_INHG: NumberRange = {
  minimum: Math.ceil((QNH_RANGE_HPA.minimum / HPA_PER_INHG) * 100) / 100,
  maximum: Math.floor((QNH_RANGE_HPA.maximum / HPA_PER_INHG) * 100) / 100,
};

/** Returns whole degrees in [0, 360), or null unless `text` is a direction from 0 to 360. */
export function parseWindDirectionDeg(text: string): number | null {
  const directionDeg = parseQuantity(text, '°', WIND_DIRECTION_RANGE_DEG);
  return directionDeg === null ? null : wrapDegrees360(Math.round(directionDeg));
}

/** Returns knots, or null unless `text` is a speed in `unit` within `getWindSpeedRange(unit)`. */
export function parseWindSpeedKt(text: string, unit: SpeedUnit): number | null {
  const speed = parseQuantity(text, unit.id, getWindSpeedRange(unit));
  return speed === null ? null : speed * getKnotsPerUnit(unit);
}

/** Returns the whole speeds in `unit` that lie within `WIND_SPEED_RANGE_KT`. */
export function getWindSpeedRange(unit: SpeedUnit): NumberRange {
  return { minimum: 0, maximum: Math.floor(WIND_SPEED_RANGE_KT.maximum / getKnotsPerUnit(unit)) };
}

export function getKnotsPerUnit(unit: SpeedUnit): number {
  return unit.siPerUnit / M_PER_S_PER_KNOT;
}

/**
 * Reads "1013", "29.92" or "2992". The ranges of these forms do not overlap, so the value gives
 * the unit. Returns null if `text` is out of range, or ambiguous under `selectedUnit`.
 */
export function parseAltimeterSetting(
  text: string,
  selectedUnit: PressureUnit,
): AltimeterSetting | null {
  const pressureHpa = parseQuantity(text, 'hpa', QNH_RANGE_HPA);
  if (pressureHpa !== null) {
    const isAmbiguous = selectedUnit === 'inhg' && pressureHpa < MINIMUM_UNAMBIGUOUS_HPA;
    return isAmbiguous ? null : { qnhHpa: pressureHpa, pressureUnit: 'hpa' };
  }
  const textWithPoint = text.replace(/^\s*0*(\d\d)(\d\d)(?![\d.,])/, '$1.$2');
  const pressureInHg = parseQuantity(textWithPoint, 'inhg', QNH_RANGE_INHG);
  if (pressureInHg === null) return null;
  return { qnhHpa: pressureInHg * HPA_PER_INHG, pressureUnit: 'inhg' };
}

/** Returns null unless `text` is a number in `range` with no unit other than `unitSymbol`. */
function parseQuantity(text: string, unitSymbol: string, range: NumberRange): number | null {
  const match = QUANTITY_PATTERN.exec(text.trim().toLowerCase());
  if (match === null) return null;
  const [, digits, typedSymbol] = match;
  if (typedSymbol !== '' && typedSymbol.replace('/', '') !== unitSymbol) return null;
  const value = Number(digits.replace(',', '.'));
  return value >= range.minimum && value <= range.maximum ? value : null;
}
