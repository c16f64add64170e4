import { UNIT_SETS } from '../../utils/units';
import { PeakDownsampler } from './PeakDownsampler';
import { buildPlotGeometry, getTimeTicksMs, getValueAxis } from './plotGeometry';

function buildGeometry(quantity, values, units = UNIT_SETS.ft_kt) {
  const downsampler = new PeakDownsampler(1);
  values.forEach((value, index) => downsampler.addValue(index, value));
  const box = { width: 100, height: 40, durationMs: values.length - 1 };
  return buildPlotGeometry(downsampler.finishSeries(), getValueAxis(quantity, units), box);
}

function getTickValues({ ticks }) {
  return ticks.map(({ value }) => value);
}

test.each([
  ['ft_kt', [0, 3500]],
  ['m_kmh', [0, 1000]],
])('labels altitude in %s', (unitSetName, expectedValues) => {
  const geometry = buildGeometry('altitude', [0, 1000], UNIT_SETS[unitSetName]);
  expect(getTickValues(geometry)).toEqual(expectedValues);
});

test('does not magnify the noise of a parked aircraft, or label a negative speed', () => {
  expect(getTickValues(buildGeometry('speed', [0, 0.1]))).toEqual([0, 20]);
});

test('keeps wings level in the range of the bank plot', () => {
  expect(getTickValues(buildGeometry('bank', [40, 45]))).toEqual([0, 50]);
});

test('draws no line across an unknown value', () => {
  const { linePath } = buildGeometry('bank', [0, 20, null, 20, 0]);
  expect(linePath).toBe('M0,40L25,0M75,0L100,40');
});

test('has no ticks without values', () => {
  expect(buildGeometry('speed', [null, null]).ticks).toEqual([]);
});

test.each([
  [12_000, [0, 5000, 10_000]],
  [50 * 60_000, [0, 900_000, 1_800_000, 2_700_000]],
])('puts round time ticks on %i ms', (durationMs, expectedTicksMs) => {
  expect(getTimeTicksMs(durationMs, 4)).toEqual(expectedTicksMs);
});
