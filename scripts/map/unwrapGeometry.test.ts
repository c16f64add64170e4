import { unwrapGeometry } from './unwrapGeometry';

/** Pairs up `longitude, latitude, longitude, …`. */
const toRing = (...values) =>
  values.flatMap((value, index) => (index % 2 === 0 ? [[value, values[index + 1]]] : []));
const unwrapRings = (...coordinates) =>
  unwrapGeometry({ type: 'Polygon', coordinates }).coordinates;

const ISLAND_ON_ANTIMERIDIAN = toRing(178, 0, -176, 0, -176, 5, 178, 0);

test('continues a ring across the antimeridian', () => {
  expect(unwrapRings(ISLAND_ON_ANTIMERIDIAN)).toEqual([toRing(178, 0, 184, 0, 184, 5, 178, 0)]);
});

test('keeps a hole in the same copy of the world as its outer ring', () => {
  const [, hole] = unwrapRings(ISLAND_ON_ANTIMERIDIAN, toRing(-178, 1, -177, 1, -177, 2, -178, 1));
  expect(hole).toEqual(toRing(182, 1, 183, 1, 183, 2, 182, 1));
});

test('closes a ring around the globe through the South Pole', () => {
  const [ring] = unwrapRings(toRing(-180, -70, -60, -70, 60, -70, -180, -70));
  expect(ring.slice(3)).toEqual(toRing(180, -70, 180, -90, -180, -90, -180, -70));
});
