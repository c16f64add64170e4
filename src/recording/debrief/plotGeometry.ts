import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import type { UnitSet } from '../../utils/units';
import type { PlotQuantity } from './FlightAnalyzer';
import type { PlotPoint, PlotSeries } from './PeakDownsampler';

/** In points. A plot too low for three ticks has them only at its limits. */
const TICK_SPACING = 26;
const MINUTE_MS = 60_000;
const TIME_STEPS_MS = [1 / 60, 1 / 12, 1 / 6, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 360, 1440].map(
  (minutes) => Math.round(minutes * MINUTE_MS),
);

interface ValueAxis {
  /** Size of one display unit in the series' unit. */
  readonly siPerUnit: number;
  /** In display units. Keeps a steady value from filling the plot with its noise. */
  readonly minimumRange: number;
  /** In display units. Always in range, and the area is filled toward it. Default: the bottom. */
  readonly baseline?: number;
}

export interface PlotBox {
  readonly width: number;
  readonly height: number;
  readonly durationMs: number;
}

export interface PlotGeometry {
  readonly linePath: string;
  readonly areaPath: string;
  readonly ticks: readonly { readonly value: number; readonly y: number }[];
}

export function getValueAxis(quantity: PlotQuantity, units: UnitSet): ValueAxis {
  switch (quantity) {
    case 'altitude':
      return { siPerUnit: units.altitude.siPerUnit, minimumRange: 200 };
    case 'speed':
      return { siPerUnit: units.speed.siPerUnit, minimumRange: 20 };
    case 'bank':
      return { siPerUnit: 1, minimumRange: 20, baseline: 0 };
    case 'gLoad':
      return { siPerUnit: 1, minimumRange: 0.5, baseline: 1 };
  }
}

/** Returns SVG paths for `series` in a box whose top left corner is the origin. */
export function buildPlotGeometry(series: PlotSeries, axis: ValueAxis, box: PlotBox): PlotGeometry {
  if (series.maximum === null) return { linePath: '', areaPath: '', ticks: [] };
  const { siPerUnit, baseline } = axis;
  const [low, high] = computeValueRange(series, axis);
  const scale = scaleLinear([low, high], [box.height, 0]).nice(5);
  const [bottom, top] = scale.domain();
  const shape = area<PlotPoint>()
    .defined(({ value }) => value !== null)
    .x(({ timeMs }) => (timeMs / box.durationMs) * box.width)
    .y0(scale(baseline ?? bottom))
    .y1(({ value }) => scale((value ?? 0) / siPerUnit));
  const linePath = shape.lineY1()(series.points) ?? '';
  const areaPath = shape(series.points) ?? '';
  const tickValues =
    box.height < 3 * TICK_SPACING ? [bottom, top] : scale.ticks(box.height / TICK_SPACING);
  return { linePath, areaPath, ticks: tickValues.map((value) => ({ value, y: scale(value) })) };
}

/** Returns round times from 0, at most `maximumCount` of them. */
export function getTimeTicksMs(durationMs: number, maximumCount: number): number[] {
  const stepMs = TIME_STEPS_MS.find((step) => durationMs / step < maximumCount) ?? durationMs;
  return Array.from({ length: Math.floor(durationMs / stepMs) + 1 }, (_, index) => index * stepMs);
}

function computeValueRange({ minimum, maximum }: PlotSeries, axis: ValueAxis): [number, number] {
  const { siPerUnit, minimumRange, baseline } = axis;
  const values = [minimum, maximum].map((point) => (point?.value ?? 0) / siPerUnit);
  if (baseline !== undefined) values.push(baseline);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(minimumRange - (high - low), 0) / 2;
  // A speed or an altitude that is never negative gets no negative ticks.
  const bottom = baseline === undefined && low >= 0 ? Math.max(low - margin, 0) : low - margin;
  return [bottom, Math.max(high, bottom + minimumRange)];
}
