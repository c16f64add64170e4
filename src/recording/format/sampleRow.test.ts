import { formatSampleLine, SAMPLE_COLUMNS } from './sampleRow';

const BLANK_ROW = Object.fromEntries(SAMPLE_COLUMNS.map((column) => [column, null]));

test('unknown and non-finite values are blank', () => {
  expect(formatSampleLine({ ...BLANK_ROW, t: 100, lat: NaN, gLoad: 1 })).toBe(
    '100,,,,,,,,,,,,,1.00\n',
  );
});

test('a small negative value is written without a sign', () => {
  expect(formatSampleLine({ ...BLANK_ROW, t: 0, rollDeg: -0.04 })).toBe('0,,,,,,,,0.0,,,,,\n');
});

test('a direction that rounds up to north is written as 0', () => {
  expect(formatSampleLine({ ...BLANK_ROW, t: 0, trackDeg: 359.97, headingDeg: 359.94 })).toBe(
    '0,,,,,,0.0,,,359.9,,,,\n',
  );
});
