import type { Coordinate } from 'ol/coordinate';
import type Feature from 'ol/Feature';
import Point from 'ol/geom/Point';
import CircleStyle from 'ol/style/Circle';
import Fill from 'ol/style/Fill';
import RegularShape from 'ol/style/RegularShape';
import Stroke from 'ol/style/Stroke';
import type { AirportKind } from '../../airports/airport';
import type { MapAirport, MapColors } from '../mapUpdate';
import { createFeature } from './createFeature';
import { createLabel } from './styleParts';

const SYMBOL_RADII_PX: Readonly<Record<AirportKind, number>> = {
  large: 7,
  medium: 6,
  small: 4.5,
  seaplaneBase: 5.5,
};
const DESTINATION_RADIUS_PX = 11;
const LABEL_GAP_PX = 6;

/** A circle, or a diamond for a seaplane base. In a crowd the label is dropped, not the symbol. */
export function createAirportFeature(
  { ident, kind }: MapAirport,
  coordinate: Coordinate,
  colors: MapColors,
): Feature {
  const isMajor = kind === 'large' || kind === 'medium';
  const color = isMajor ? colors.textPrimary : colors.textSecondary;
  const radius = SYMBOL_RADII_PX[kind];
  const symbolOptions = {
    radius,
    fill: new Fill({ color: colors.background }),
    stroke: new Stroke({ color, width: 2 }),
    declutterMode: 'obstacle',
  } as const;
  return createFeature(new Point(coordinate), {
    image:
      kind === 'seaplaneBase'
        ? new RegularShape({ ...symbolOptions, points: 4 })
        : new CircleStyle(symbolOptions),
    text: createLabel(colors, {
      text: ident,
      color,
      sizePx: isMajor ? 15 : 13,
      textAlign: 'left',
      offsetX: radius + LABEL_GAP_PX,
    }),
  });
}

export function createDestinationFeature(
  { ident }: MapAirport,
  coordinate: Coordinate,
  colors: MapColors,
): Feature {
  const ring = new CircleStyle({
    radius: DESTINATION_RADIUS_PX,
    fill: new Fill({ color: colors.background }),
    stroke: new Stroke({ color: colors.textPrimary, width: 3 }),
    declutterMode: 'obstacle',
  });
  const dot = new CircleStyle({
    radius: 4.5,
    fill: new Fill({ color: colors.textPrimary }),
    declutterMode: 'obstacle',
  });
  const label = createLabel(colors, {
    text: ident,
    color: colors.background,
    sizePx: 17,
    stroke: undefined,
    backgroundFill: new Fill({ color: colors.textPrimary }),
    backgroundStroke: new Stroke({ color: colors.textPrimary, width: 6, lineJoin: 'round' }),
    padding: [0, 1, 0, 3],
    textAlign: 'left',
    offsetX: DESTINATION_RADIUS_PX + 2 * LABEL_GAP_PX,
    declutterMode: 'obstacle',
  });
  return createFeature(
    new Point(coordinate),
    { image: ring, text: label },
    { image: dot, zIndex: 1 },
  );
}
