import { FakeFileStorage } from '../../../dev/fakes/FakeFileStorage';
import {
  ADTS_FRAME_DURATION_MS,
  createAdtsAudio,
  readAdtsFrameIndex,
} from '../../../test/support/createAdtsAudio';
import { AdtsIndex } from './AdtsIndex';

/** 232 s, in four chunks. */
const AUDIO = createAdtsAudio(10_000);

function createIndex(bytes) {
  const files = new FakeFileStorage('memory://documents');
  files.setFile('audio.aac', bytes);
  return { files, index: new AdtsIndex(files, 'audio.aac') };
}

test('finds the frame at each time, in any order', async () => {
  const { index } = createIndex(AUDIO);
  for (const timeMs of [200_000, 0, 30, 75_000, 231_000]) {
    const frame = await index.findFrame(timeMs);
    const frameIndex = Math.floor(timeMs / ADTS_FRAME_DURATION_MS);
    expect(readAdtsFrameIndex(AUDIO, frame.byteOffset)).toBe(frameIndex);
    expect(frame.timeMs).toBeCloseTo(frameIndex * ADTS_FRAME_DURATION_MS);
  }
});

test('ends before a frame that a kill has truncated', async () => {
  const { index } = createIndex(AUDIO.slice(0, -3));
  const { byteOffset } = await index.findFrame(3600e3);
  expect(readAdtsFrameIndex(AUDIO, byteOffset)).toBe(9999);
});

test('finds no frame in a file of another format', async () => {
  const { index } = createIndex(new Uint8Array(1000));
  expect(await index.findFrame(1000)).toEqual({ byteOffset: 0, timeMs: 0 });
});

test('does not read the start of the file again', async () => {
  const { files, index } = createIndex(AUDIO);
  await index.findFrame(200_000);
  const readBytes = jest.spyOn(files, 'readBytes');
  await index.findFrame(190_000);
  expect(readBytes.mock.calls[0][1]).toBeGreaterThan(1e6);
});
