import { formatStartDay, formatStartTime, groupByDay } from './recordingDates';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T00:30:00Z') }));

test.each([
  ['2027-01-10T00:10:00.000Z', 'Today'],
  ['2027-01-09T23:50:00.000Z', 'Yesterday'],
  ['2027-01-08T12:00:00.000Z', 'Friday 8 January'],
  ['2026-12-24T12:00:00.000Z', '24 December 2026'],
])('in UTC the day of %s is %s', (startedAt, expectedDay) => {
  expect(formatStartDay({ startedAt }, 'utc')).toBe(expectedDay);
});

test('a local start time has no UTC label', () => {
  const startedAt = new Date(2027, 0, 9, 14, 2).toISOString();
  expect(formatStartTime({ startedAt }, 'local')).toBe('14:02');
});

test('local days divide at local midnight', () => {
  const recordings = [
    new Date(2027, 0, 9, 23, 50),
    new Date(2027, 0, 9, 0, 10),
    new Date(2027, 0, 8, 23, 50),
  ].map((startTime) => ({ startedAt: startTime.toISOString() }));
  expect(groupByDay(recordings, 'local').map(({ data }) => data.length)).toEqual([2, 1]);
});
