import type { TileSource } from '../services/mapServices';
import { decodeBase64 } from '../utils/base64';
import { formatTileKey, type TileArchive } from './tileFormat';

export const bundledTileSource: TileSource = {
  async get(z, x, y) {
    // An import statement would evaluate the tiles at launch, also on a phone, which has no map.
    const archive = require('./generated/tiles.json') as TileArchive;
    const encodedTile = archive[formatTileKey(z, x, y)];
    return encodedTile === undefined ? null : decodeBase64(encodedTile);
  },
};
