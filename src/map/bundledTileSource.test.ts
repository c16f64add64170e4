import { unzlibSync } from 'fflate';
import { statSync } from 'node:fs';
import { bundledTileSource } from './bundledTileSource';
import { MAXIMUM_TILE_ZOOM } from './tileFormat';

async function readTileText(z, x, y) {
  return Buffer.from(unzlibSync(await bundledTileSource.get(z, x, y))).toString();
}

test('the tiles take at most 5 MB as bundled', () => {
  expect(statSync(require.resolve('./generated/tiles.json')).size).toBeLessThanOrEqual(5e6);
});

test('every tile of the maximum zoom exists', async () => {
  const sideLength = 2 ** MAXIMUM_TILE_ZOOM;
  const tiles = await Promise.all(
    Array.from({ length: sideLength ** 2 }, (_, index) =>
      bundledTileSource.get(MAXIMUM_TILE_ZOOM, index % sideLength, Math.floor(index / sideLength)),
    ),
  );
  expect(tiles).not.toContain(null);
});

test.each(['land', 'lakes', 'rivers', 'countryBorders', 'Genève'])(
  'the tile of the western Alps contains %s',
  async (text) => expect(await readTileText(6, 33, 22)).toContain(text),
);

test('the open Pacific at the latitude of Fiji contains no land', async () => {
  expect(await readTileText(6, 12, 34)).not.toContain('land');
});

test('a tile beyond the maximum zoom is null', async () => {
  expect(await bundledTileSource.get(MAXIMUM_TILE_ZOOM + 1, 0, 0)).toBeNull();
});
