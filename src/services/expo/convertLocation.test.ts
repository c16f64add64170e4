import { convertAndroidLocation, convertIosLocation } from './convertLocation';

const COORDS = {
  latitude: 45.618,
  longitude: -74.649,
  altitude: 47.4,
  accuracy: 5,
  altitudeAccuracy: 8,
  speed: 50,
  heading: 90,
};
const COORDS_50_M_SOUTH = { ...COORDS, latitude: 45.61755 };
const COORDS_50_M_WEST = { ...COORDS, longitude: -74.64964 };

describe('iOS', () => {
  test('a valid fix keeps its values, with the altitude above mean sea level', () => {
    expect(convertIosLocation(COORDS)).toEqual({
      latitudeDeg: 45.618,
      longitudeDeg: -74.649,
      altitudeMslM: 47.4,
      groundSpeedMPerS: 50,
      trackTrueDeg: 90,
      horizontalAccuracyM: 5,
    });
  });

  test.each([
    ['heading', 'trackTrueDeg'],
    ['speed', 'groundSpeedMPerS'],
    ['altitudeAccuracy', 'altitudeMslM'],
  ])('%s −1 makes %s unknown', (rawField, fixField) => {
    expect(convertIosLocation({ ...COORDS, [rawField]: -1 })[fixField]).toBeNull();
  });

  test('a track of 0 is north', () => {
    expect(convertIosLocation({ ...COORDS, heading: 0 }).trackTrueDeg).toBe(0);
  });

  test('a negative accuracy is no fix', () => {
    expect(convertIosLocation({ ...COORDS, accuracy: -1 })).toBeNull();
  });
});

describe('Android', () => {
  test.each([8, null, undefined])(
    '14 m above the ellipsoid is 47 m above mean sea level with altitudeAccuracy %s',
    (altitudeAccuracy) => {
      const fix = convertAndroidLocation({ ...COORDS, altitude: 14, altitudeAccuracy }, null);
      expect(Math.abs(fix.altitudeMslM - 47)).toBeLessThan(2);
    },
  );

  test.each([
    [14, 0],
    [0, null],
  ])('altitude %i with altitudeAccuracy %s is unknown', (altitude, altitudeAccuracy) => {
    const fix = convertAndroidLocation({ ...COORDS, altitude, altitudeAccuracy }, null);
    expect(fix.altitudeMslM).toBeNull();
  });

  test('a positive speed and track are kept', () => {
    expect(convertAndroidLocation(COORDS, null)).toMatchObject({
      groundSpeedMPerS: 50,
      trackTrueDeg: 90,
    });
  });

  test('speed 0 at an unchanged position is a standstill without a track', () => {
    expect(convertAndroidLocation({ ...COORDS, speed: 0, heading: 0 }, COORDS)).toMatchObject({
      groundSpeedMPerS: 0,
      trackTrueDeg: null,
    });
  });

  test.each([
    ['a moving position', COORDS_50_M_WEST],
    ['the first fix', null],
  ])('speed 0 with %s is unknown', (_, previousCoords) => {
    const fix = convertAndroidLocation({ ...COORDS, speed: 0 }, previousCoords);
    expect(fix.groundSpeedMPerS).toBeNull();
  });

  test('track 0 is north when the position moves north', () => {
    const fix = convertAndroidLocation({ ...COORDS, heading: 0 }, COORDS_50_M_SOUTH);
    expect(fix.trackTrueDeg).toBe(0);
  });

  test('track 0 is unknown when the position moves east', () => {
    const fix = convertAndroidLocation({ ...COORDS, heading: 0 }, COORDS_50_M_WEST);
    expect(fix.trackTrueDeg).toBeNull();
  });

  test('accuracy 0 is no fix', () => {
    expect(convertAndroidLocation({ ...COORDS, accuracy: 0 }, null)).toBeNull();
  });
});
