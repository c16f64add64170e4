/** The page magnifies tiles of this zoom level for closer views. */
export const MAXIMUM_TILE_ZOOM = 6;

/** In drawing order. `sea` fills every tile, so the grid shows only where a tile is absent. */
export const TILE_LAYER_NAMES = [
  'sea',
  'land',
  'landCuts',
  'rivers',
  'lakes',
  'regionBorders',
  'countryBorders',
  'towns',
] as const;

export type TileLayerName = (typeof TILE_LAYER_NAMES)[number];

export interface TownProperties {
  readonly name: string;
  readonly populationThousands: number;
}

/** The content of `generated/tiles.json`: the base64 bytes of each tile, by `formatTileKey`. */
export type TileArchive = Readonly<Record<string, string | undefined>>;

export function formatTileKey(z: number, x: number, y: number): string {
  return `${z}/${x}/${y}`;
}
