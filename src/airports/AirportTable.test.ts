import { getAirportPosition } from './airport';
import { decodeAirportRow } from './airportRow';
import tableData from './generated/airports.json';
import { computeDistanceM } from './geodesy';
import { loadAirportTable } from './loadAirportTable';
import { restoreAirport } from './restoreAirport';
import { computeModelVariationDeg, findVariationDeg } from './variation';

const SAN_FRANCISCO = { latitudeDeg: 37.77, longitudeDeg: -122.42 };
const SOUTHERN_MEXICO = { latitudeDeg: 15, longitudeDeg: -92.4 };
const SEATTLE = { latitudeDeg: 47.62, longitudeDeg: -122.34 };
const MID_PACIFIC = { latitudeDeg: 32, longitudeDeg: -142 };
const ALL_AIRPORTS = tableData.rows.map(decodeAirportRow);

let table;
beforeAll(async () => {
  table = await loadAirportTable();
});

describe('find', () => {
  test('returns the whole record', () => {
    expect(table.find('KPAO')).toMatchObject({
      ident: 'KPAO',
      name: 'Palo Alto',
      lat: 37.4611,
      lon: -122.115,
      elevationFt: 4,
      magVarDeg: 12.7,
      longestRunwayFt: 2441,
    });
  });

  test.each([
    ['pao', 'KPAO', 'Palo Alto'],
    ['KPAO', 'KPAO', 'Palo Alto'],
    ['LIH', 'PHLI', 'Lihue'],
    ['ANC', 'PANC', 'Ted Stevens Anchorage International'],
    ['42J', '42J', 'Keystone Heights'],
    ['0Q5', '0Q5', 'Shelter Cove'],
    ['KAUN', 'KAUN', 'Auburn Municipal'],
    ['PAUN', 'PAUN', 'Unalakleet'],
  ])('assumes no K prefix: near San Francisco %s is %s', (code, ident, name) => {
    expect(table.find(code, SAN_FRANCISCO)).toMatchObject({ ident, name });
  });

  test.each([' kpao ', 'K PAO', 'kpao\n', '\u00a0KPAO', 'ＫＰＡＯ'])('accepts %j', (text) => {
    expect(table.find(text).ident).toBe('KPAO');
  });

  test.each(['ZZZZ', '', 'KP', 'KPAOX', 'constructor'])('returns null for %j', (text) => {
    expect(table.find(text)).toBeNull();
  });

  test('takes the nearest of several matches', () => {
    expect(table.find('PAO', SOUTHERN_MEXICO).name).toBe('El Paraiso Villalobos');
  });

  test('takes the largest of several matches without a position', () => {
    expect(table.find('LAX').ident).toBe('KLAX');
  });

  test('prefers an exact ICAO code to a nearer airport that has it as another code', () => {
    const icaoCodes = new Set(ALL_AIRPORTS.map(({ ident }) => ident));
    const conflicts = tableData.rows.flatMap((row, id) =>
      (row.split('|')[0].match(/(?<= )[A-Z]{4}\b/g) ?? [])
        .filter((code) => icaoCodes.has(code))
        .map((code) => ({ code, position: getAirportPosition(ALL_AIRPORTS[id]) })),
    );
    expect(conflicts.length).toBeGreaterThan(0);
    expect(conflicts.map(({ code, position }) => table.find(code, position).ident)).toEqual(
      conflicts.map(({ code }) => code),
    );
  });
});

describe('findNearest', () => {
  test.each([
    ['a city', SAN_FRANCISCO],
    ['the antimeridian', { latitudeDeg: -17, longitudeDeg: 180 }],
    ['the North Pole', { latitudeDeg: 90, longitudeDeg: 0 }],
  ])('agrees with a search of every airport at %s', (_, position) => {
    const listDistancesM = (airports) =>
      Float64Array.from(airports, (airport) =>
        computeDistanceM(position, getAirportPosition(airport)),
      );
    expect(listDistancesM(table.findNearest(position, { maximumCount: 10 }))).toEqual(
      listDistancesM(ALL_AIRPORTS).sort().slice(0, 10),
    );
  });

  test('can leave out seaplane bases', () => {
    const listKinds = (lastKind) =>
      table.findNearest(SEATTLE, { maximumCount: 10, lastKind }).map(({ kind }) => kind);
    expect(listKinds('seaplaneBase')).toContain('seaplaneBase');
    expect(listKinds('small')).not.toContain('seaplaneBase');
  });
});

describe('findVariationDeg', () => {
  test("is the nearest airport's", () => {
    const offshore = { latitudeDeg: 37.4, longitudeDeg: -124 };
    const [nearestAirport] = table.findNearest(offshore, { maximumCount: 1 });
    expect(findVariationDeg(offshore, table)).toBe(nearestAirport.magVarDeg);
  });

  test('is within 1° of the 3.0° that a Garmin G1000 logged over Switzerland in 2022', () => {
    const variationDeg = findVariationDeg({ latitudeDeg: 47.09, longitudeDeg: 7.85 }, table);
    expect(Math.abs(variationDeg - 3)).toBeLessThan(1);
  });

  test("is the model's beyond 100 NM from any airport", () => {
    expect(findVariationDeg(MID_PACIFIC, table)).toBe(computeModelVariationDeg(MID_PACIFIC));
  });

  test("is the model's until the table has loaded", () => {
    expect(findVariationDeg(SAN_FRANCISCO, null)).toBeCloseTo(12.8, 0);
  });
});

describe('restoreAirport', () => {
  test('returns the stored airport for every code that several airports show', () => {
    const lastIdsByIdent = new Map(ALL_AIRPORTS.map(({ ident, id }) => [ident, id]));
    const ambiguousAirports = ALL_AIRPORTS.filter(
      ({ ident, id }) => lastIdsByIdent.get(ident) !== id,
    );
    const misplacedAirports = ambiguousAirports.filter((airport) => {
      const restored = restoreAirport(table, airport.ident, getAirportPosition(airport));
      return restored?.lat !== airport.lat || restored.lon !== airport.lon;
    });
    expect(ambiguousAirports.length).toBeGreaterThan(0);
    expect(misplacedAirports).toEqual([]);
  });

  test('does not substitute another airport for one that has left the table', () => {
    expect(restoreAirport(table, 'PAO', SEATTLE)).toBeNull();
  });
});
