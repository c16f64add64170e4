import { unzlibSync } from 'fflate';
import MVT from 'ol/format/MVT';
import Graticule from 'ol/layer/Graticule';
import VectorTileLayer from 'ol/layer/VectorTile';
import type RenderFeature from 'ol/render/Feature';
import VectorTileSource from 'ol/source/VectorTile';
import Stroke from 'ol/style/Stroke';
import type VectorTile from 'ol/VectorTile';
import { decodeBase64 } from '../../utils/base64';
import type { MapColors, TileResponse } from '../mapUpdate';
import { MAXIMUM_TILE_ZOOM } from '../tileFormat';
import { sendToApp } from './appBridge';
import { createBaseMapStyle } from './baseMapStyle';
import { mixColors } from './styleParts';

type FeatureReceiver = (tileBase64: string | null) => void;

/** The app's tiles over a grid, which shows wherever a tile is late, absent or unreadable. */
export class BaseMap {
  private readonly format = new MVT();
  private readonly receiversByRequestId = new Map<number, FeatureReceiver>();
  private nextRequestId = 0;
  private readonly gridStroke = new Stroke({ width: 1 });

  readonly gridLayer = new Graticule({ strokeStyle: this.gridStroke, targetSize: 70 });
  readonly tileLayer = new VectorTileLayer({
    visible: false,
    declutter: true,
    // Keeps lines sharp when the map is rotated.
    renderMode: 'vector',
    renderBuffer: 150,
    source: new VectorTileSource({
      format: this.format,
      maxZoom: MAXIMUM_TILE_ZOOM,
      // OpenLayers requires a URL as the key of each tile. Nothing is fetched from it.
      url: '{z}/{x}/{y}',
      tileLoadFunction: (tile) => this.setTileLoader(tile as VectorTile<RenderFeature>),
    }),
  });

  setColors(colors: MapColors): void {
    this.gridStroke.setColor(mixColors(colors, 0.2));
    this.gridLayer.changed();
    this.tileLayer.setStyle(createBaseMapStyle(colors));
  }

  receiveTile({ requestId, tileBase64 }: TileResponse): void {
    this.receiversByRequestId.get(requestId)?.(tileBase64);
    this.receiversByRequestId.delete(requestId);
  }

  private setTileLoader(tile: VectorTile<RenderFeature>): void {
    tile.setLoader((extent, _resolution, featureProjection) => {
      const [z, x, y] = tile.getTileCoord();
      const requestId = this.nextRequestId++;
      this.receiversByRequestId.set(requestId, (tileBase64) => {
        tile.setFeatures(this.readFeatures(tileBase64, { extent, featureProjection }));
      });
      sendToApp({ type: 'tileRequest', requestId, z, x, y });
    });
  }

  private readFeatures(
    tileBase64: string | null,
    options: Parameters<MVT['readFeatures']>[1],
  ): RenderFeature[] {
    if (tileBase64 === null) return [];
    try {
      return this.format.readFeatures(unzlibSync(decodeBase64(tileBase64)).buffer, options);
    } catch {
      // A corrupt tile is drawn like a missing one.
      return [];
    }
  }
}
