import { formatDuration, formatElapsedTime, formatFileSize } from './recordingText';

test.each([
  [9600, '10 s'],
  [59_600, '1 min'],
  [3_590_000, '1 h 00 min'],
  [7_500_000, '2 h 05 min'],
])('a duration of %d ms reads %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [7900, '0:07'],
  [761_000, '12:41'],
  [3_723_000, '1:02:03'],
])('an elapsed time of %d ms reads %s', (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});

test.each([
  [120, '1\u00a0kB'],
  [999_500, '1.0\u00a0MB'],
  [21_400_000, '21\u00a0MB'],
  [999_700_000, '1.0\u00a0GB'],
])('a size of %d bytes reads %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
