import { GpsTracker } from './GpsTracker';

const FIX = {
  timestampS: 0,
  latitudeDeg: 37.4,
  longitudeDeg: -122.1,
  altitudeMslM: 900,
  groundSpeedMPerS: 50,
  trackTrueDeg: 47,
  horizontalAccuracyM: 5,
};

function createTracker(fix) {
  const tracker = new GpsTracker();
  tracker.addSample(fix);
  return tracker;
}

test('a fix is shown for 3 s', () => {
  expect(createTracker(FIX).getState(3)).toMatchObject({ status: 'ready', trackTrueDeg: 47 });
});

test('a fix older than 3 s is removed', () => {
  expect(createTracker(FIX).getState(3.1)).toMatchObject({
    status: 'unavailable',
    position: null,
    groundSpeedMPerS: null,
    trackTrueDeg: null,
  });
});

test('track is unknown below 5 kt', () => {
  expect(createTracker({ ...FIX, groundSpeedMPerS: 2.5 }).getState(0).trackTrueDeg).toBeNull();
});

test('a moving fix at the previous position is rejected', () => {
  expect(createTracker(FIX).addSample({ ...FIX, timestampS: 1 })).toBe(false);
});

test('a stationary fix at the previous position is accepted', () => {
  const stationaryFix = { ...FIX, groundSpeedMPerS: 0 };
  expect(createTracker(stationaryFix).addSample({ ...stationaryFix, timestampS: 1 })).toBe(true);
});

test.each([{ horizontalAccuracyM: 1500 }, { latitudeDeg: NaN }, { groundSpeedMPerS: Infinity }])(
  'a fix with %p is rejected',
  (invalidFields) => {
    expect(new GpsTracker().addSample({ ...FIX, ...invalidFields })).toBe(false);
  },
);
