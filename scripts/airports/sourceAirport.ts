import type { AirportKind } from '../../src/airports/airport';
import { hasIcaoFormat, isValidAirportCode } from '../../src/airports/airportCode';
import type { AirportRowFields } from '../../src/airports/airportRow';
import { computeModelVariationDeg } from '../../src/airports/variation';

/** An OurAirports record. */
export interface SourceAirport {
  /** The record's permanent identifier: often the ICAO code, or a former or invented one. */
  readonly recordIdent: string;
  /** The current code in navigation databases: the ICAO code where there is one. */
  readonly gpsCode: string | null;
  readonly localCode: string | null;
  readonly iataCode: string | null;
  readonly name: string;
  readonly type: string;
  readonly latitudeDeg: number;
  readonly longitudeDeg: number;
  readonly elevationFt: number;
  readonly longestLandRunwayFt: number | null;
  readonly longestWaterRunwayFt: number | null;
}

const KINDS_BY_TYPE: Readonly<Record<string, AirportKind | undefined>> = {
  large_airport: 'large',
  medium_airport: 'medium',
  small_airport: 'small',
  seaplane_base: 'seaplaneBase',
};

/** Some records keep an open type and carry their status in the name: "Yuruf [UNUSABLE]". */
const NOT_OPEN_NAME_PATTERN = /[([][^)\]]*\b(closed|duplicate|unusable|in-?active)\b/i;
/** Some heliports have an airport's type. "Airport and Heliport" is an airport. */
const HELIPORT_NAME_PATTERN = /^(?!.*\bAirport\b).*\bHeli(port|pad)$/i;

/** Returns null unless `source` is an open airport or seaplane base with a valid code. */
export function convertSourceAirport(source: SourceAirport): AirportRowFields | null {
  const kind = getKind(source);
  const codes = listCodes(source);
  if (kind === undefined || codes.length === 0) return null;
  if (NOT_OPEN_NAME_PATTERN.test(source.name) || HELIPORT_NAME_PATTERN.test(source.name)) {
    return null;
  }
  const runwayFt =
    kind === 'seaplaneBase' ? source.longestWaterRunwayFt : source.longestLandRunwayFt;
  return {
    codes,
    kind,
    name: source.name.replace(/\s+/g, ' ').replace(/ Airport$/, ''),
    lat: Number(source.latitudeDeg.toFixed(4)),
    lon: Number(source.longitudeDeg.toFixed(4)),
    elevationFt: source.elevationFt,
    magVarDeg: Number(computeModelVariationDeg(source).toFixed(1)),
    // The source has 0 for an unknown length.
    longestRunwayFt: runwayFt || null,
  };
}

function getKind(source: SourceAirport): AirportKind | undefined {
  const kind = KINDS_BY_TYPE[source.type];
  const hasOnlyWaterRunways =
    source.longestWaterRunwayFt !== null && source.longestLandRunwayFt === null;
  return kind !== undefined && hasOnlyWaterRunways ? 'seaplaneBase' : kind;
}

/** Puts first the code that a chart shows: KPAO for Palo Alto, but 42J and not K42J. */
function listCodes({ recordIdent, gpsCode, localCode, iataCode }: SourceAirport): string[] {
  const currentCode = gpsCode ?? recordIdent;
  const icaoCode = hasIcaoFormat(currentCode) ? currentCode : null;
  const codes = [icaoCode, localCode, gpsCode, recordIdent, iataCode]
    .filter((code) => code !== null)
    .filter(isValidAirportCode);
  return [...new Set(codes)];
}
