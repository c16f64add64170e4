import type { Airport } from '../airports/airport';
import type { AirportTable } from '../airports/AirportTable';
import { computeDistanceM } from '../airports/geodesy';
import type { GeoPosition } from '../estimation/samples';
import { convertToMapAirport, findMapAirports } from './mapAirports';
import type { MapAppearance, MapOwnship, MapScene, MapUpdate } from './mapUpdate';

/** Nearby airports are searched again after the centre has moved by this part of the range. */
const AIRPORT_REFRESH_DISTANCE_IN_RANGES = 0.2;

/** Everything that the map shows. */
export interface MapContent {
  readonly appearance: MapAppearance;
  readonly table: AirportTable | null;
  readonly selectedAirport: Airport | null;
  readonly ownship: MapOwnship | null;
  /** `TrackLine.points`. */
  readonly trackPoints: readonly GeoPosition[];
}

/** Remembers what one page has been sent, so that an update holds only the changes. */
export class MapChangeTracker {
  private sentSceneJson = '';
  private sentAirportArea: { center: GeoPosition; rangeM: number } | null = null;
  private sentTrack = { points: [] as readonly GeoPosition[], pointCount: 0 };

  takeChanges(content: MapContent): MapUpdate {
    const scene = buildScene(content);
    return {
      ...this.takeSceneChange(scene),
      ...this.takeAirportChange(content.table, scene),
      ...this.takeTrackChange(content.trackPoints),
    };
  }

  private takeSceneChange(scene: MapScene): MapUpdate {
    const sceneJson = JSON.stringify(scene);
    if (sceneJson === this.sentSceneJson) return {};
    this.sentSceneJson = sceneJson;
    return { scene };
  }

  private takeAirportChange(table: AirportTable | null, scene: MapScene): MapUpdate {
    const { center } = scene;
    const { rangeM } = scene.appearance;
    if (table === null || center === null) return {};
    const area = this.sentAirportArea;
    const isAreaCurrent =
      area?.rangeM === rangeM &&
      computeDistanceM(area.center, center) < rangeM * AIRPORT_REFRESH_DISTANCE_IN_RANGES;
    if (isAreaCurrent) return {};
    this.sentAirportArea = { center, rangeM };
    return { nearbyAirports: findMapAirports(table, center, rangeM) };
  }

  private takeTrackChange(points: readonly GeoPosition[]): MapUpdate {
    const startIndex = points === this.sentTrack.points ? this.sentTrack.pointCount : 0;
    if (startIndex === points.length) return {};
    this.sentTrack = { points, pointCount: points.length };
    return { track: { startIndex, points: points.slice(startIndex) } };
  }
}

function buildScene({ appearance, ownship, selectedAirport, trackPoints }: MapContent): MapScene {
  const destination = selectedAirport && convertToMapAirport(selectedAirport);
  const center = ownship?.position ?? trackPoints.at(-1) ?? destination?.position ?? null;
  return { appearance, center, ownship, destination };
}
