import { convertSourceAirport } from './sourceAirport';

const SOURCE_AIRPORT = {
  recordIdent: 'KPAO',
  gpsCode: 'KPAO',
  localCode: 'PAO',
  iataCode: 'PAO',
  name: 'Palo Alto Airport',
  type: 'medium_airport',
  latitudeDeg: 37.461102,
  longitudeDeg: -122.114998,
  elevationFt: 4,
  longestLandRunwayFt: 2441,
  longestWaterRunwayFt: null,
};

const convertWith = (overrides) => convertSourceAirport({ ...SOURCE_AIRPORT, ...overrides });

test.each([
  ['K4SD', 'KRTS', 'RTS', ['KRTS', 'RTS', 'K4SD']],
  ['K42J', null, '42J', ['42J', 'K42J']],
  ['BR-1744', 'SSKD', 'GO0106', ['SSKD']],
])('record %s lists its charted code first', (recordIdent, gpsCode, localCode, expectedCodes) => {
  expect(convertWith({ recordIdent, gpsCode, localCode, iataCode: null }).codes).toEqual(
    expectedCodes,
  );
});

test.each([
  { type: 'closed' },
  { type: 'heliport' },
  { name: 'Yuruf Airport [UNUSABLE]' },
  { name: 'MJD Airport (Closed?)' },
  { name: 'Surette Heliport' },
  { recordIdent: 'US-0001', gpsCode: null, localCode: null, iataCode: null },
])('leaves out a record with %j', (overrides) => {
  expect(convertWith(overrides)).toBeNull();
});

test('keeps an airport that also has a heliport', () => {
  expect(convertWith({ name: 'River Cess Airport and Heliport' })).not.toBeNull();
});

test('does not count a water lane as the runway of a land airport', () => {
  expect(convertWith({ longestWaterRunwayFt: 15_000 }).longestRunwayFt).toBe(2441);
});

test('classes an airport with only water lanes as a seaplane base', () => {
  const airport = convertWith({ longestLandRunwayFt: null, longestWaterRunwayFt: 15_000 });
  expect(airport.kind).toBe('seaplaneBase');
});
