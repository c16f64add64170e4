import { NEUTRAL_PIPELINE_SETTINGS } from '../FlightPipeline';
import { computeHeadingState } from './heading';

const GPS = { trackTrueDeg: 5 };
const COMPASS = { status: 'ready', headingMagneticDeg: 350, isFieldImplausible: false };

function buildSettings(headingSource, headingReference) {
  return { ...NEUTRAL_PIPELINE_SETTINGS, headingSource, headingReference, magneticOffsetDeg: 2 };
}

test.each([
  ['gps', 'true', 5],
  ['gps', 'magnetic', 354],
  ['magnetometer', 'magnetic', 352],
  ['magnetometer', 'true', 5],
])('%s heading, %s, with 13° east variation and a 2° offset', (source, reference, expectedDeg) => {
  const state = computeHeadingState(GPS, COMPASS, 13, buildSettings(source, reference));
  expect(state.headingDeg).toBe(expectedDeg);
});

test('a true heading from the magnetometer is unknown without a variation', () => {
  const state = computeHeadingState(GPS, COMPASS, null, buildSettings('magnetometer', 'true'));
  expect(state.headingDeg).toBeNull();
});

test('an unavailable magnetometer forces the GPS source', () => {
  const compass = { ...COMPASS, status: 'unavailable', headingMagneticDeg: null };
  const state = computeHeadingState(GPS, compass, 13, buildSettings('magnetometer', 'true'));
  expect(state).toMatchObject({ source: 'gps', headingDeg: 5 });
});
