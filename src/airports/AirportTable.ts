import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { GeoPosition } from '../estimation/samples';
import { decodeBase64 } from '../utils/base64';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { AIRPORT_KINDS, getAirportPosition, type Airport, type AirportKind } from './airport';
import { hasIcaoFormat, normalizeAirportCode } from './airportCode';
import { decodeAirportRow, decodeAirportRowKeys } from './airportRow';
import { computeDistanceM } from './geodesy';

const ROWS_PER_INDEXING_STEP = 3000;

/** The content of `generated/airports.json`. */
export interface AirportTableData {
  /** In the format of `airportRow.ts`, ordered by kind and then by descending runway length. */
  readonly rows: readonly string[];
  /** A serialized KDBush index of the rows' positions, in base64. */
  readonly spatialIndex: string;
}

export interface NearestAirportsQuery {
  readonly maximumCount: number;
  readonly maximumDistanceM?: number;
  /** Excludes the kinds that follow this one in `AIRPORT_KINDS`. */
  readonly lastKind?: AirportKind;
}

export class AirportTable {
  /** A code of one airport maps to a number, which saves an array for each of 60,000 codes. */
  private readonly idsByCode = new Map<string, number | number[]>();
  private readonly kindIndexes: Uint8Array;

  private constructor(
    private readonly rows: readonly string[],
    private readonly spatialIndex: KDBush,
  ) {
    this.kindIndexes = new Uint8Array(rows.length);
  }

  /** Builds the table in short steps, between which sensor events run. */
  static async create({ rows, spatialIndex }: AirportTableData): Promise<AirportTable> {
    await yieldToEventLoop();
    const table = new AirportTable(rows, KDBush.from(decodeBase64(spatialIndex).buffer));
    for (let id = 0; id < rows.length; id++) {
      if (id % ROWS_PER_INDEXING_STEP === 0) await yieldToEventLoop();
      table.indexRow(id);
    }
    return table;
  }

  /**
   * Finds an airport by its ICAO, local or IATA code. An exact ICAO code wins. Among other matches
   * the nearest to `position` wins, or the largest if `position` is null.
   */
  find(text: string, position: GeoPosition | null = null): Airport | null {
    const code = normalizeAirportCode(text);
    const matches = [this.idsByCode.get(code) ?? []].flat().map((id) => this.getAirport(id));
    const icaoMatches = hasIcaoFormat(code) ? matches.filter(({ ident }) => ident === code) : [];
    const candidates = icaoMatches.length > 0 ? icaoMatches : matches;
    if (position !== null) sortByDistance(candidates, position);
    return candidates[0] ?? null;
  }

  /** Returns airports in the order of their distance from `position`. */
  findNearest(
    position: GeoPosition,
    { maximumCount, maximumDistanceM = Infinity, lastKind = 'seaplaneBase' }: NearestAirportsQuery,
  ): Airport[] {
    const lastKindIndex = AIRPORT_KINDS.indexOf(lastKind);
    return around(
      this.spatialIndex,
      position.longitudeDeg,
      position.latitudeDeg,
      maximumCount,
      maximumDistanceM / 1000,
      (id) => this.kindIndexes[id] <= lastKindIndex,
    ).map((id) => this.getAirport(id));
  }

  private getAirport(id: number): Airport {
    return decodeAirportRow(this.rows[id], id);
  }

  private indexRow(id: number): void {
    const { codes, kindIndex } = decodeAirportRowKeys(this.rows[id]);
    this.kindIndexes[id] = kindIndex;
    for (const code of codes) {
      const otherIds = this.idsByCode.get(code);
      this.idsByCode.set(code, otherIds === undefined ? id : [otherIds, id].flat());
    }
  }
}

function sortByDistance(airports: Airport[], position: GeoPosition): void {
  const getDistanceM = (airport: Airport) =>
    computeDistanceM(position, getAirportPosition(airport));
  airports.sort((first, second) => getDistanceM(first) - getDistanceM(second));
}
