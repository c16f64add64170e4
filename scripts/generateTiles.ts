/** Cuts Natural Earth and GeoNames into the bundled vector tiles. */
import { zlibSync } from 'fflate';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';
import { formatTileKey, MAXIMUM_TILE_ZOOM } from '../src/map/tileFormat';
import { encodeBase64 } from '../src/utils/base64';
import { readTileLayers } from './map/readTileLayers';
import { writeGeneratedJson } from './writeGeneratedJson';

/** Each tile below the maximum zoom keeps only its largest towns. */
const OVERVIEW_TOWN_COUNT = 30;

const layerIndexes = Object.entries(readTileLayers()).map(([name, features]) => ({
  name,
  index: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: MAXIMUM_TILE_ZOOM }),
}));

function encodeTile(z: number, x: number, y: number): string {
  const layers: Record<string, LegacyTile> = {};
  for (const { name, index } of layerIndexes) {
    const features = index.getTile(z, x, y)?.features ?? [];
    const limit = name === 'towns' && z < MAXIMUM_TILE_ZOOM ? OVERVIEW_TOWN_COUNT : Infinity;
    if (features.length > 0) layers[name] = { features: features.slice(0, limit) };
  }
  return encodeBase64(zlibSync(fromGeojsonVt(layers, { version: 2 }), { level: 9 }));
}

const archive: Record<string, string> = {};
for (let z = 0; z <= MAXIMUM_TILE_ZOOM; z++) {
  for (let x = 0; x < 2 ** z; x++) {
    for (let y = 0; y < 2 ** z; y++) archive[formatTileKey(z, x, y)] = encodeTile(z, x, y);
  }
}
writeGeneratedJson('src/map/generated/tiles.json', archive);
