import { SAMPLE_SETTINGS } from '../../../dev/fakes/writeSampleRecording';
import { NO_GPS_VALUES } from '../../../dev/fakes/writeSyntheticRecording';
import { loadSyntheticDebrief } from '../../../test/support/loadSyntheticDebrief';
import { findPeak } from './loadDebrief';

const NO_ATTITUDE_VALUES = { pitchDeg: null, rollDeg: null };

function changeSpan(startS, endS, values) {
  return (t) => (t >= startS * 1000 && t < endS * 1000 ? values : {});
}

test('holds every row of a recording that spans several blocks', async () => {
  const { log } = await loadSyntheticDebrief({ durationS: 900 });
  expect(log.samples.rowCount).toBe(9001);
  expect(log.samples.getRow(log.samples.findRowIndex(819_250)).t).toBe(819_200);
});

test('keeps a peak of one row in a long plot', async () => {
  const changeRow = (t) => (t === 433_300 ? { gLoad: 2.9 } : {});
  const { series } = await loadSyntheticDebrief({ durationS: 900, changeRow });
  expect(series.gLoad.points.length).toBeLessThan(700);
  expect(series.gLoad.points).toContainEqual({ timeMs: 433_300, value: 2.9 });
});

test('finds the steepest bank on either side', async () => {
  const changeRow = changeSpan(5, 6, { rollDeg: -48 });
  const { series } = await loadSyntheticDebrief({ durationS: 30, changeRow });
  expect(findPeak(series.bank)).toEqual({ timeMs: 5000, value: -48 });
});

test('measures the distance flown', async () => {
  // One arcminute of latitude is one nautical mile.
  const changeRow = (t) => ({ lat: 37 + Math.floor(t / 1000) / 30 / 60, lon: -122 });
  const { track } = await loadSyntheticDebrief({ durationS: 60, changeRow });
  expect(track.distanceM / 1852).toBeCloseTo(2, 2);
});

test('counts no distance for the GPS noise of a parked aircraft', async () => {
  const changeRow = (t) => ({ lat: 37 + 5e-5 * Math.sin(t), lon: -122 });
  const { track } = await loadSyntheticDebrief({ durationS: 60, changeRow });
  expect(track.distanceM).toBe(0);
});

test('marks a gap and interrupts the plots and the track there', async () => {
  const debrief = await loadSyntheticDebrief({
    durationS: 30,
    changeRow: changeSpan(10, 20, null),
  });
  expect(debrief.spans.gap).toEqual([{ startMs: 9900, endMs: 20_000 }]);
  expect(debrief.series.speed.points).toContainEqual({ timeMs: 9901, value: null });
  expect(debrief.track.segments).toHaveLength(2);
});

test('marks a span without an attitude', async () => {
  const changeRow = changeSpan(10, 20, NO_ATTITUDE_VALUES);
  const { spans } = await loadSyntheticDebrief({ durationS: 30, changeRow });
  expect(spans.noAttitude).toEqual([{ startMs: 9900, endMs: 19_900 }]);
});

test('marks a span with a degraded attitude', async () => {
  const events = [
    { type: 'attitude', t: 5000, status: 'degraded', reason: 'unaided' },
    { type: 'attitude', t: 8000, status: 'valid', reason: null },
  ];
  const { spans } = await loadSyntheticDebrief({ durationS: 30, events });
  expect(spans.degradedAttitude).toEqual([{ startMs: 4900, endMs: 7900 }]);
});

test('plots the altitude source that the panel used at each time', async () => {
  const { series } = await loadSyntheticDebrief({
    durationS: 10,
    changeRow: () => ({ gpsAltM: 500, baroAltM: 520 }),
    events: [{ type: 'settings', t: 4000, settings: { ...SAMPLE_SETTINGS, altSource: 'baro' } }],
  });
  expect(series.altitude.maximum).toEqual({ timeMs: 4000, value: 520 });
});

test('plots the barometric altitude of a recording without GPS', async () => {
  const changeRow = () => ({ ...NO_GPS_VALUES, baroAltM: 520 });
  const { series, track } = await loadSyntheticDebrief({ durationS: 10, changeRow });
  expect(series.altitude.maximum.value).toBe(520);
  expect(track).toEqual({ segments: [], distanceM: null });
});

test('rejects a recording without rows', async () => {
  const loading = loadSyntheticDebrief({ durationS: 1, changeRow: () => null });
  await expect(loading).rejects.toMatchObject({ problem: { kind: 'noRows' } });
});

test('can be cancelled during the analysis', async () => {
  const controller = new AbortController();
  const onProgress = (progress) => progress > 0.75 && controller.abort();
  const loading = loadSyntheticDebrief(
    { durationS: 300 },
    { signal: controller.signal, onProgress },
  );
  await expect(loading).rejects.toThrow('cancelled');
});
