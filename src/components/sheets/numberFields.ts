import type { TFunction } from 'i18next';
import { QNH_RANGE_HPA } from '../../config/limits';
import type { Settings } from '../../stores/settingsStore';
import { wrapDegrees360 } from '../../utils/angles';
import { stepValue, type StepDirection } from '../../utils/stepValue';
import {
  getKnotsPerUnit,
  getWindSpeedRange,
  parseAltimeterSetting,
  parseWindDirectionDeg,
  parseWindSpeedKt,
  QNH_RANGE_INHG,
} from '../../utils/typedInput';
import { HPA_PER_INHG, UNIT_SETS } from '../../utils/units';
import { formatWindDirection } from '../formatValues';

const WIND_DIRECTION_STEP_DEG = 10;
const UNLIMITED_RANGE = { minimum: -Infinity, maximum: Infinity };

const PRESSURE_SCALES = {
  hpa: { hpaPerUnit: 1, step: 1, range: QNH_RANGE_HPA },
  inhg: { hpaPerUnit: HPA_PER_INHG, step: 0.01, range: QNH_RANGE_INHG },
} as const;

/** A numeric setting as the pilot reads and enters it, in the units of one `Settings` value. */
export interface NumberField {
  readonly label: string;
  readonly valueText: string;
  readonly unitText: string;
  readonly rangeMessage: string;
  /** The keypad moves to the next field after this many digits. */
  readonly digitCount?: number;
  /** Returns null if `text` is not a value in range. */
  parseText(text: string): Partial<Settings> | null;
  applyStep(direction: StepDirection): Partial<Settings>;
}

export type NumberFieldBuilder = (settings: Settings, t: TFunction) => NumberField;

export function buildWindDirectionField(settings: Settings, t: TFunction): NumberField {
  const { windFromDeg, headingRef } = settings;
  return {
    label: t('settings.wind.direction'),
    valueText: formatWindDirection(settings),
    unitText: t(`settings.wind.directionUnit.${headingRef}`),
    rangeMessage: t('settings.wind.directionRange'),
    digitCount: 3,
    parseText(text) {
      const directionDeg = parseWindDirectionDeg(text);
      return directionDeg === null ? null : { windFromDeg: directionDeg };
    },
    applyStep: (direction) => ({
      windFromDeg: wrapDegrees360(
        stepValue(windFromDeg, direction, WIND_DIRECTION_STEP_DEG, UNLIMITED_RANGE),
      ),
    }),
  };
}

export function buildWindSpeedField(settings: Settings, t: TFunction): NumberField {
  const unit = UNIT_SETS[settings.units].speed;
  const unitText = t(`common.units.${unit.id}`);
  const range = getWindSpeedRange(unit);
  const speed = Math.round(settings.windSpeed / getKnotsPerUnit(unit));
  return {
    label: t('settings.wind.speed'),
    valueText: String(speed),
    unitText,
    rangeMessage: t('settings.wind.speedRange', { maximum: range.maximum, unit: unitText }),
    parseText(text) {
      const speedKt = parseWindSpeedKt(text, unit);
      return speedKt === null ? null : { windSpeed: speedKt };
    },
    applyStep: (direction) => ({
      windSpeed: stepValue(speed, direction, 1, range) * getKnotsPerUnit(unit),
    }),
  };
}

export function buildAltimeterSettingField(settings: Settings, t: TFunction): NumberField {
  const { qnhHpa, pressureUnit } = settings;
  const { hpaPerUnit, step, range } = PRESSURE_SCALES[pressureUnit];
  const unitText = t(`common.units.${pressureUnit}`);
  const pressure = Number((qnhHpa / hpaPerUnit).toFixed(2));
  return {
    label: t('settings.altimeter.qnh'),
    valueText: pressureUnit === 'inhg' ? pressure.toFixed(2) : String(pressure),
    unitText,
    rangeMessage: t('settings.altimeter.range', { ...range, unit: unitText }),
    parseText: (text) => parseAltimeterSetting(text, pressureUnit),
    applyStep: (direction) => ({
      qnhHpa: stepValue(pressure, direction, step, range) * hpaPerUnit,
    }),
  };
}
