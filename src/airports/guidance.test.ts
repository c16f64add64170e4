import { computeGuidance, getHeadingTrueDeg } from './guidance';

const AIRPORT_DUE_NORTH = { lat: 38, lon: -122 };
const OWNSHIP = {
  position: { latitudeDeg: 37, longitudeDeg: -122 },
  headingTrueDeg: 90,
  magneticVariationDeg: 13,
};

test.each([
  ['true', 0],
  ['magnetic', 347],
])('the %s bearing of an airport due north is %d°', (reference, expectedBearingDeg) => {
  const { bearingDeg } = computeGuidance(OWNSHIP, AIRPORT_DUE_NORTH, reference);
  expect(bearingDeg).toBeCloseTo(expectedBearingDeg);
});

test.each(['true', 'magnetic'])('the relative bearing ignores the %s reference', (reference) => {
  const { relativeBearingDeg } = computeGuidance(OWNSHIP, AIRPORT_DUE_NORTH, reference);
  expect(relativeBearingDeg).toBeCloseTo(-90);
});

test('there is no relative bearing without a heading', () => {
  const parkedOwnship = { ...OWNSHIP, headingTrueDeg: null };
  expect(computeGuidance(parkedOwnship, AIRPORT_DUE_NORTH, 'true').relativeBearingDeg).toBeNull();
});

test.each([
  ['gps', 'magnetic', 13, 100],
  ['magnetometer', 'true', 13, 350],
  ['magnetometer', 'magnetic', 13, 3],
  ['magnetometer', 'magnetic', null, null],
])(
  'source %s, reference %s and variation %p give the true heading %p',
  (source, reference, magneticVariationDeg, expectedHeadingDeg) => {
    const heading = { source, reference, magneticVariationDeg, headingDeg: 350 };
    expect(getHeadingTrueDeg({ gps: { trackTrueDeg: 100 }, heading })).toBe(expectedHeadingDeg);
  },
);
