import type Feature from 'ol/Feature';
import LineString from 'ol/geom/LineString';
import Point from 'ol/geom/Point';
import Polygon from 'ol/geom/Polygon';
import CircleStyle from 'ol/style/Circle';
import Fill from 'ol/style/Fill';
import Stroke from 'ol/style/Stroke';
import {
  computeBearingTrueDeg,
  computeDestination,
  computeDistanceM,
} from '../../airports/geodesy';
import type { GeoPosition } from '../../estimation/samples';
import { RADIANS_PER_DEGREE } from '../../utils/angles';
import type { MapAppearance, MapColors, MapOwnship } from '../mapUpdate';
import { createFeature } from './createFeature';
import { projectPath, projectPosition } from './projection';
import { createLabel, mixColors } from './styleParts';

const CURVE_SEGMENT_COUNT = 96;
/** Clockwise from the top of the screen. */
const RANGE_LABEL_DIRECTION_DEG = -50;
const NORTH_LABEL_DISTANCE_IN_RANGES = 1.1;

/** The right half of an aircraft seen from above, from nose to tail, in pixels. */
// prettier-ignore
const AIRCRAFT_HALF_OUTLINE_PX = [
  [0, 17], [3, 13], [3.5, 6], [19, 2], [19, -3], [3.5, -2], [2.5, -11], [8, -13.5], [8, -17], [0, -16],
];

function listCurveFractions(): number[] {
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => index / CURVE_SEGMENT_COUNT);
}

/** `newestFirst` starts at or near `center`. */
export function createTrackFeature(
  newestFirst: readonly GeoPosition[],
  center: GeoPosition,
  colors: MapColors,
): Feature {
  return createFeature(new LineString(projectPath([center, ...newestFirst], center)), {
    stroke: new Stroke({ color: colors.textSecondary, width: 2.5 }),
  });
}

/** Follows the great circle, in segments that are shortest near the aircraft. */
export function createBearingLine(from: GeoPosition, to: GeoPosition, colors: MapColors): Feature {
  const bearingTrueDeg = computeBearingTrueDeg(from, to);
  const distanceM = computeDistanceM(from, to);
  const path = listCurveFractions().map((fraction) =>
    computeDestination(from, bearingTrueDeg, distanceM * fraction ** 2),
  );
  return createFeature(
    new LineString(projectPath(path, from)),
    { stroke: new Stroke({ color: colors.background, width: 8 }) },
    { stroke: new Stroke({ color: colors.textPrimary, width: 4 }) },
  );
}

/** The ring, and a line ahead of the aircraft to compare with the bearing line. */
export function createRangeLines(
  { position, headingTrueDeg }: MapOwnship,
  { colors, rangeM }: MapAppearance,
): Feature[] {
  const ring = listCurveFractions().map((fraction) =>
    computeDestination(position, 360 * fraction, rangeM),
  );
  const ringFeature = createFeature(new LineString(projectPath(ring, position)), {
    stroke: new Stroke({ color: mixColors(colors, 0.55), width: 1.25 }),
  });
  if (headingTrueDeg === null) return [ringFeature];
  const headingLine = [position, computeDestination(position, headingTrueDeg, rangeM)];
  const headingFeature = createFeature(new LineString(projectPath(headingLine, position)), {
    stroke: new Stroke({ color: colors.textPrimary, width: 1.5, lineDash: [5, 7] }),
  });
  return [ringFeature, headingFeature];
}

export function createRangeLabels(
  position: GeoPosition,
  { colors, rangeM, rangeLabel, northLabel }: MapAppearance,
  upTrueDeg: number,
): Feature[] {
  const createLabelFeature = (text: string, bearingTrueDeg: number, distanceM: number) => {
    const labelPosition = computeDestination(position, bearingTrueDeg, distanceM);
    return createFeature(new Point(projectPosition(labelPosition, position)), {
      text: createLabel(colors, {
        text,
        color: colors.textPrimary,
        sizePx: 14,
        backgroundFill: new Fill({ color: colors.background }),
        backgroundStroke: new Stroke({ color: colors.background, width: 6, lineJoin: 'round' }),
        padding: [0, 1, 0, 3],
        declutterMode: 'obstacle',
      }),
    });
  };
  return [
    createLabelFeature(northLabel, 0, rangeM * NORTH_LABEL_DISTANCE_IN_RANGES),
    createLabelFeature(rangeLabel, upTrueDeg + RANGE_LABEL_DIRECTION_DEG, rangeM),
  ];
}

/** An aircraft along its heading, or a dot without one. `resolution` is in map units a pixel. */
export function createOwnshipFeature(
  { position, headingTrueDeg }: MapOwnship,
  colors: MapColors,
  resolution: number,
): Feature {
  const [x, y] = projectPosition(position, position);
  const fill = new Fill({ color: colors.textPrimary });
  const stroke = new Stroke({ color: colors.background, width: 4 });
  if (headingTrueDeg === null) {
    const image = new CircleStyle({ radius: 10, fill, stroke });
    return createFeature(new Point([x, y]), { image });
  }
  const leftHalf = AIRCRAFT_HALF_OUTLINE_PX.map(([right, ahead]) => [-right, ahead]).reverse();
  const outline = new Polygon([
    [...AIRCRAFT_HALF_OUTLINE_PX, ...leftHalf].map(([right, ahead]) => [
      x + right * resolution,
      y + ahead * resolution,
    ]),
  ]);
  outline.rotate(-headingTrueDeg * RADIANS_PER_DEGREE, [x, y]);
  return createFeature(outline, { stroke }, { fill, zIndex: 1 });
}
