import fc from 'fast-check';
import { PeakDownsampler } from './PeakDownsampler';

function downsampleValues(values, bucketSize) {
  const downsampler = new PeakDownsampler(bucketSize);
  values.forEach((value, index) => downsampler.addValue(index, value));
  return downsampler.finishSeries();
}

test('keeps the lowest and highest value of each bucket, in time order', () => {
  const { points } = downsampleValues([1, 9, 2, -4, 5, 5, 5, 5], 4);
  expect(points).toEqual([
    { timeMs: 1, value: 9 },
    { timeMs: 3, value: -4 },
    { timeMs: 4, value: 5 },
  ]);
});

test('keeps the extremes of any series', () => {
  const values = fc.array(fc.integer(), { minLength: 1, maxLength: 300 });
  fc.assert(
    fc.property(values, fc.integer({ min: 1, max: 50 }), (series, bucketSize) => {
      const { minimum, maximum } = downsampleValues(series, bucketSize);
      expect([minimum.value, maximum.value]).toEqual([Math.min(...series), Math.max(...series)]);
    }),
  );
});

test('interrupts the line at a single unknown value', () => {
  const { points } = downsampleValues([1, null, 3], 10);
  expect(points.map(({ value }) => value)).toEqual([1, null, 3]);
});

test('has no extremes without values', () => {
  expect(downsampleValues([null, null], 1)).toMatchObject({ minimum: null, maximum: null });
});
