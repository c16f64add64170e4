import type { FeatureLike } from 'ol/Feature';
import Fill from 'ol/style/Fill';
import Stroke from 'ol/style/Stroke';
import Style, { type StyleFunction } from 'ol/style/Style';
import type { MapColors } from '../mapUpdate';
import { TILE_LAYER_NAMES, type TileLayerName, type TownProperties } from '../tileFormat';
import { createLabel, mixColors } from './styleParts';

/** A town is named if it has this many thousand inhabitants at a resolution of 100 m a pixel. */
const TOWN_THRESHOLD_THOUSANDS = 6;
/** The threshold rises with the resolution to this power. */
const TOWN_THRESHOLD_EXPONENT = 1.2;

export function createBaseMapStyle(colors: MapColors): StyleFunction {
  const water = new Fill({ color: colors.background });
  const landColor = mixColors(colors, 0.13);
  const shore = new Stroke({ color: mixColors(colors, 0.42), width: 1 });
  const styles: Record<Exclude<TileLayerName, 'towns'>, Style> = {
    sea: new Style({ fill: water }),
    land: new Style({ fill: new Fill({ color: landColor }), stroke: shore }),
    // Covers the shoreline that the antimeridian would otherwise draw across land.
    landCuts: new Style({ stroke: new Stroke({ color: landColor, width: 3, lineCap: 'butt' }) }),
    rivers: new Style({ stroke: new Stroke({ color: colors.background, width: 2.5 }) }),
    lakes: new Style({ fill: water, stroke: shore }),
    regionBorders: new Style({
      stroke: new Stroke({ color: mixColors(colors, 0.32), width: 1, lineDash: [5, 5] }),
    }),
    countryBorders: new Style({
      stroke: new Stroke({ color: mixColors(colors, 0.5), width: 1.5, lineDash: [9, 4, 2, 4] }),
    }),
  };
  return (feature, resolution) => {
    const layerName = feature.get('layer') as TileLayerName;
    const style =
      layerName === 'towns' ? createTownStyle(feature, resolution, colors) : styles[layerName];
    style?.setZIndex(TILE_LAYER_NAMES.indexOf(layerName));
    return style;
  };
}

function createTownStyle(town: FeatureLike, resolution: number, colors: MapColors) {
  const { name, populationThousands } = town.getProperties() as TownProperties;
  if (
    populationThousands <
    TOWN_THRESHOLD_THOUSANDS * (resolution / 100) ** TOWN_THRESHOLD_EXPONENT
  )
    return undefined;
  return new Style({
    text: createLabel(colors, {
      text: name,
      color: colors.textSecondary,
      sizePx: 12,
      // Lighter than an airport's code, and with a margin that keeps a conurbation sparse.
      font: '12px sans-serif',
      padding: [10, 12, 10, 12],
    }),
  });
}
