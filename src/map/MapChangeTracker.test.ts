import { loadAirportTable } from '../airports/loadAirportTable';
import { MapChangeTracker } from './MapChangeTracker';

const toPosition = (latitudeDeg) => ({ latitudeDeg, longitudeDeg: -122.2 });
const toOwnship = (latitudeDeg) => ({ position: toPosition(latitudeDeg), headingTrueDeg: 0 });

let content;
let tracker;
let firstUpdate;
beforeAll(async () => {
  content = { table: await loadAirportTable(), selectedAirport: null, ownship: toOwnship(37.4) };
});
beforeEach(() => {
  content = { ...content, appearance: { rangeM: 18_520 }, trackPoints: [toPosition(37.3)] };
  tracker = new MapChangeTracker();
  firstUpdate = tracker.takeChanges(content);
});

const takeChangesWith = (overrides) => tracker.takeChanges({ ...content, ...overrides });

test('the first update holds everything', () => {
  expect(Object.keys(firstUpdate)).toEqual(['scene', 'nearbyAirports', 'track']);
});

test('unchanged content gives an empty update', () => {
  expect(takeChangesWith({})).toEqual({});
});

test('a short move sends only the scene', () => {
  expect(Object.keys(takeChangesWith({ ownship: toOwnship(37.401) }))).toEqual(['scene']);
});

test('a long move sends the airports of the new area', () => {
  const { nearbyAirports } = takeChangesWith({ ownship: toOwnship(40.5) });
  expect(nearbyAirports.map(({ ident }) => ident)).toContain('KRDD');
});

test('a wide range leaves out the smaller airports where they are many', () => {
  const { nearbyAirports } = takeChangesWith({ appearance: { rangeM: 370_400 } });
  expect(new Set(nearbyAirports.map(({ kind }) => kind))).toEqual(new Set(['large']));
});

test('a wide range keeps the smaller airports where they are few', () => {
  const ownship = { position: { latitudeDeg: 66, longitudeDeg: 160 }, headingTrueDeg: 0 };
  const { nearbyAirports } = takeChangesWith({ ownship, appearance: { rangeM: 370_400 } });
  expect(nearbyAirports.map(({ kind }) => kind)).toContain('medium');
});

test('a grown track sends only its new points', () => {
  content.trackPoints.push(toPosition(37.35));
  expect(takeChangesWith({}).track).toEqual({ startIndex: 1, points: [toPosition(37.35)] });
});

test('a thinned track is sent whole', () => {
  const trackPoints = [toPosition(37.2)];
  expect(takeChangesWith({ trackPoints }).track).toEqual({ startIndex: 0, points: trackPoints });
});

test('without a fix the map stays at the end of the track', () => {
  expect(takeChangesWith({ ownship: null }).scene.center).toEqual(toPosition(37.3));
});
