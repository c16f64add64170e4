import type { UnitSet } from '../../utils/units';

/** A tape's graduation, in display units. */
export interface TapeGraduation {
  readonly visibleRange: number;
  readonly labelStep: number;
  readonly tickStep: number;
  /** The tape has no marks below this value. */
  readonly minimum?: number;
}

export interface VerticalTapeScale extends TapeGraduation {
  readonly readoutStep: number;
}

export interface VerticalSpeedScale {
  readonly fullScale: number;
  /** The labels at half and full scale. */
  readonly labels: readonly [string, string];
  readonly readoutStep: number;
  readonly fractionDigitCount: number;
}

const SPEED_DEFAULTS = { minimum: 0, readoutStep: 1 };

export const SPEED_SCALES: Record<UnitSet['speed']['id'], VerticalTapeScale> = {
  kt: { ...SPEED_DEFAULTS, visibleRange: 60, labelStep: 10, tickStep: 5 },
  mph: { ...SPEED_DEFAULTS, visibleRange: 66, labelStep: 10, tickStep: 5 },
  kmh: { ...SPEED_DEFAULTS, visibleRange: 120, labelStep: 20, tickStep: 10 },
};

export const ALTITUDE_SCALES: Record<UnitSet['altitude']['id'], VerticalTapeScale> = {
  ft: { visibleRange: 600, labelStep: 100, tickStep: 20, readoutStep: 10 },
  m: { visibleRange: 250, labelStep: 50, tickStep: 10, readoutStep: 1 },
};

export const VERTICAL_SPEED_SCALES: Record<UnitSet['verticalSpeed']['id'], VerticalSpeedScale> = {
  fpm: { fullScale: 2000, labels: ['1', '2'], readoutStep: 50, fractionDigitCount: 0 },
  mps: { fullScale: 10, labels: ['5', '10'], readoutStep: 0.1, fractionDigitCount: 1 },
};

export const HEADING_GRADUATION: TapeGraduation = { visibleRange: 70, labelStep: 10, tickStep: 5 };

/** A trend bar ends at the value expected after this time. */
export const TREND_DURATION_S = 6;
