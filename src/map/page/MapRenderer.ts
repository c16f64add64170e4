import type Feature from 'ol/Feature';
import VectorLayer from 'ol/layer/Vector';
import OpenLayersMap from 'ol/Map';
import VectorSource from 'ol/source/Vector';
import View from 'ol/View';
import type { GeoPosition } from '../../estimation/samples';
import { RADIANS_PER_DEGREE } from '../../utils/angles';
import type { MapAirport, MapColors, MapScene, MapUpdate } from '../mapUpdate';
import { createAirportFeature, createDestinationFeature } from './airportFeatures';
import { BaseMap } from './BaseMap';
import {
  createBearingLine,
  createOwnshipFeature,
  createRangeLabels,
  createRangeLines,
  createTrackFeature,
} from './flightFeatures';
import { projectPosition } from './projection';

/** Fractions of the page's shorter side and of its height. The app's controls are at the top. */
const RING_RADIUS_FRACTION = 0.3;
const OWNSHIP_Y_FRACTIONS = { northUp: 0.55, headingUp: 0.67 };
/** Where the grid is drawn before there is any position. */
const DEFAULT_CENTER: GeoPosition = { latitudeDeg: 0, longitudeDeg: 0 };

export class MapRenderer {
  private readonly baseMap = new BaseMap();
  private readonly lineLayer = createOverlayLayer({ declutter: false });
  private readonly airportLayer = createOverlayLayer({ declutter: true });
  private readonly markerLayer = createOverlayLayer({ declutter: true });
  private readonly ownshipLayer = createOverlayLayer({ declutter: false });
  // `multiWorld` lets the view follow the aircraft beyond the edge of the tiles, at 85°.
  private readonly view = new View({ multiWorld: true, constrainRotation: false });
  private readonly map: OpenLayersMap;

  private scene: MapScene | null = null;
  private nearbyAirports: readonly MapAirport[] = [];
  private trackPoints: GeoPosition[] = [];
  /** In Heading-up it keeps its last value while the heading is unknown. */
  private upTrueDeg = 0;

  constructor(private readonly container: HTMLElement) {
    const { gridLayer, tileLayer } = this.baseMap;
    const overlays = [this.lineLayer, this.airportLayer, this.markerLayer, this.ownshipLayer];
    this.map = new OpenLayersMap({
      target: container,
      view: this.view,
      layers: [gridLayer, tileLayer, ...overlays],
      controls: [],
      interactions: [],
    });
    this.map.on('change:size', () => this.drawScene());
  }

  applyUpdate({ scene, nearbyAirports, track, tiles = [] }: MapUpdate): void {
    if (scene) this.applyColors(scene.appearance.colors);
    this.scene = scene ?? this.scene;
    this.nearbyAirports = nearbyAirports ?? this.nearbyAirports;
    if (track) this.trackPoints = this.trackPoints.slice(0, track.startIndex).concat(track.points);
    for (const tile of tiles) this.baseMap.receiveTile(tile);
    this.drawScene();
  }

  private applyColors(colors: MapColors): void {
    // A new style discards the rendered tiles.
    if (JSON.stringify(colors) === JSON.stringify(this.scene?.appearance.colors)) return;
    this.container.style.backgroundColor = colors.background;
    this.baseMap.setColors(colors);
  }

  private drawScene(): void {
    const [widthPx = 0, heightPx = 0] = this.map.getSize() ?? [];
    if (this.scene === null || widthPx * heightPx === 0) return;
    const { appearance, ownship } = this.scene;
    const center = this.scene.center ?? DEFAULT_CENTER;
    const resolution = this.updateView(this.scene, center, [widthPx, heightPx]);

    this.baseMap.tileLayer.setVisible(this.scene.center !== null);
    replaceFeatures(this.lineLayer, this.createLines(this.scene, center));
    replaceFeatures(this.airportLayer, this.createAirports(this.scene, center));
    replaceFeatures(this.markerLayer, this.createMarkers(this.scene, center));
    replaceFeatures(
      this.ownshipLayer,
      ownship ? [createOwnshipFeature(ownship, appearance.colors, resolution)] : [],
    );
  }

  /** Returns the resolution, in map units a pixel. */
  private updateView({ appearance, ownship }: MapScene, center: GeoPosition, size: number[]) {
    const [widthPx, heightPx] = size;
    const ringRadiusPx = Math.min(widthPx, heightPx) * RING_RADIUS_FRACTION;
    const mercatorScale = 1 / Math.cos(center.latitudeDeg * RADIANS_PER_DEGREE);
    const resolution = (appearance.rangeM / ringRadiusPx) * mercatorScale;
    const yFraction = OWNSHIP_Y_FRACTIONS[appearance.isHeadingUp ? 'headingUp' : 'northUp'];
    this.upTrueDeg = appearance.isHeadingUp ? (ownship?.headingTrueDeg ?? this.upTrueDeg) : 0;

    this.view.setResolution(resolution);
    this.view.setRotation(-this.upTrueDeg * RADIANS_PER_DEGREE);
    this.view.centerOn(projectPosition(center, center), size, [widthPx / 2, heightPx * yFraction]);
    return resolution;
  }

  private createLines({ appearance, ownship, destination }: MapScene, center: GeoPosition) {
    const { colors } = appearance;
    const lines = [createTrackFeature([...this.trackPoints].reverse(), center, colors)];
    if (ownship === null) return lines;
    lines.push(...createRangeLines(ownship, appearance));
    if (destination) lines.push(createBearingLine(ownship.position, destination.position, colors));
    return lines;
  }

  private createAirports({ appearance, destination }: MapScene, center: GeoPosition) {
    return this.nearbyAirports
      .filter((airport) => JSON.stringify(airport) !== JSON.stringify(destination))
      .map((airport) =>
        createAirportFeature(airport, projectPosition(airport.position, center), appearance.colors),
      );
  }

  private createMarkers({ appearance, ownship, destination }: MapScene, center: GeoPosition) {
    const markers = ownship ? createRangeLabels(ownship.position, appearance, this.upTrueDeg) : [];
    if (destination === null) return markers;
    const coordinate = projectPosition(destination.position, center);
    return [...markers, createDestinationFeature(destination, coordinate, appearance.colors)];
  }
}

function createOverlayLayer({ declutter }: { declutter: boolean }) {
  // The features are already projected around the centre, so the layer must not repeat them.
  return new VectorLayer({ declutter, source: new VectorSource<Feature>({ wrapX: false }) });
}

function replaceFeatures(layer: VectorLayer<VectorSource<Feature>>, features: Feature[]): void {
  layer.getSource()?.clear();
  layer.getSource()?.addFeatures(features);
}
