import { NO_GPS_VALUES } from '../../../dev/fakes/writeSyntheticRecording';
import { loadSyntheticDebrief } from '../../../test/support/loadSyntheticDebrief';
import { getReplayFrame } from './replayFrame';

async function getFrameAt(timeMs, changeRow, events = []) {
  const { log } = await loadSyntheticDebrief({ durationS: 10, changeRow, events });
  return getReplayFrame(log, timeMs);
}

test('interpolates between two rows', async () => {
  const { row } = await getFrameAt(125, (t) => ({ pitchDeg: t / 200 }));
  expect(row.pitchDeg).toBeCloseTo(0.625);
});

test('interpolates angles along the shortest arc', async () => {
  const changeRow = (t) =>
    t === 0 ? { headingDeg: 358, rollDeg: 178 } : { headingDeg: 2, rollDeg: -178 };
  const { row } = await getFrameAt(75, changeRow);
  expect(row).toMatchObject({ headingDeg: 1, rollDeg: -179 });
});

test('has no row in a gap', async () => {
  const frame = await getFrameAt(4000, (t) => (t > 2000 && t < 6000 ? null : {}));
  expect(frame).toMatchObject({ row: null, status: { attitude: 'gap' } });
});

test('shows the first row at the start, if it follows within a second', async () => {
  const { row } = await getFrameAt(0, (t) => (t < 200 ? null : {}));
  expect(row.t).toBe(200);
});

test('has no angles where the metadata says that the attitude failed', async () => {
  const events = [{ type: 'attitude', t: 1000, status: 'failed', reason: 'deviceMoved' }];
  expect(await getFrameAt(2000, () => ({}), events)).toMatchObject({
    row: { rollDeg: null, pitchDeg: null },
    status: { attitude: 'failed', attitudeReason: 'deviceMoved' },
  });
});

test('labels a speed without an airspeed estimate as ground speed', async () => {
  const { status } = await getFrameAt(0, () => ({ gsKt: 12, iasEstKt: null }));
  expect(status.speedKind).toBe('ground');
});

test('reports lost GPS', async () => {
  const { status } = await getFrameAt(0, () => NO_GPS_VALUES);
  expect(status.isGpsLost).toBe(true);
});
