/** The messages from the app to the page, sent as JSON. */
import type { AirportKind } from '../airports/airport';
import type { GeoPosition } from '../estimation/samples';

export interface MapColors {
  readonly background: string;
  readonly textPrimary: string;
  readonly textSecondary: string;
}

/** What the pilot's settings decide. */
export interface MapAppearance {
  readonly colors: MapColors;
  readonly isHeadingUp: boolean;
  /** The radius of the range ring, which sets the zoom. */
  readonly rangeM: number;
  readonly rangeLabel: string;
  readonly northLabel: string;
}

export interface MapAirport {
  readonly ident: string;
  readonly kind: AirportKind;
  readonly position: GeoPosition;
}

export interface MapOwnship {
  readonly position: GeoPosition;
  readonly headingTrueDeg: number | null;
}

export interface MapScene {
  readonly appearance: MapAppearance;
  /** Own position, else the last one, else the destination. Null shows only the grid. */
  readonly center: GeoPosition | null;
  /** Null without a current fix. */
  readonly ownship: MapOwnship | null;
  readonly destination: MapAirport | null;
}

/** Replaces the page's track from `startIndex` on. */
export interface TrackChange {
  readonly startIndex: number;
  readonly points: readonly GeoPosition[];
}

export interface TileResponse {
  readonly requestId: number;
  readonly tileBase64: string | null;
}

/** A part that is absent has not changed. The page answers every update with `updateApplied`. */
export interface MapUpdate {
  readonly scene?: MapScene;
  readonly nearbyAirports?: readonly MapAirport[];
  readonly track?: TrackChange;
  readonly tiles?: readonly TileResponse[];
}
