import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { FakeFileStorage } from '../../../dev/fakes/FakeFileStorage';
import {
  ADTS_FRAME_DURATION_MS,
  createAdtsAudio,
  readAdtsFrameIndex,
} from '../../../test/support/createAdtsAudio';
import { createMockEmitter } from '../../../test/support/createMockEmitter';
import { ExpoAudioPlayer } from './ExpoAudioPlayer';
import { AUDIO_MODE } from './ExpoAudioRecorder';

const mockClips = new Map();

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  AudioQuality: {},
  IOSOutputFormat: {},
}));

jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    exists = true;
    create() {}
    delete() {
      mockClips.clear();
    }
  },
  File: class {
    constructor(_directory, name) {
      this.uri = name;
    }
    get exists() {
      return mockClips.has(this.uri);
    }
    write(bytes) {
      mockClips.set(this.uri, bytes);
    }
    delete() {
      mockClips.delete(this.uri);
    }
  },
}));

/** 464 s: one whole clip and a part of another. */
const AUDIO = createAdtsAudio(20_000);

let nativePlayers;
let listener;

function createNativePlayer({ uri }) {
  const statusUpdates = createMockEmitter();
  const nativePlayer = {
    uri,
    addListener: (_eventName, onStatus) => statusUpdates.addListener(onStatus),
    async emitStatus(status) {
      statusUpdates.emit(status);
      await jest.runAllTimersAsync();
    },
  };
  for (const name of ['play', 'pause', 'remove', 'release', 'setPlaybackRate']) {
    nativePlayer[name] = jest.fn();
  }
  nativePlayer.seekTo = jest.fn(async () => {});
  nativePlayers.push(nativePlayer);
  return nativePlayer;
}

function requestPlayback(filePath, positionMs, rate = 1) {
  const files = new FakeFileStorage('file:///documents');
  files.setFile('audio.aac', AUDIO);
  files.setFile('other.aac', 'not audio');
  return new ExpoAudioPlayer(files).playFile({ filePath, positionMs, rate }, listener);
}

async function startPlayback(filePath, positionMs, rate) {
  const stop = requestPlayback(filePath, positionMs, rate);
  await jest.runAllTimersAsync();
  return stop;
}

function getFirstFrameIndex({ uri }) {
  return readAdtsFrameIndex(mockClips.get(uri));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  mockClips.clear();
  nativePlayers = [];
  listener = { onPosition: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  createAudioPlayer.mockImplementation(createNativePlayer);
});

test('uses the audio mode of the recorder and keeps its session active', async () => {
  await startPlayback('audio.aac', 0);
  expect(setAudioModeAsync.mock.calls).toEqual([[AUDIO_MODE]]);
  expect(createAudioPlayer.mock.calls[0][1]).toMatchObject({ keepAudioSessionActive: true });
});

test('plays ADTS from the frame at the position, without a native seek', async () => {
  await startPlayback('audio.aac', 100_000);
  const [nativePlayer] = nativePlayers;
  expect(getFirstFrameIndex(nativePlayer)).toBe(Math.floor(100_000 / ADTS_FRAME_DURATION_MS));
  expect(nativePlayer.play).toHaveBeenCalled();
  expect(nativePlayer.seekTo).not.toHaveBeenCalled();
});

test('reports positions in the file, not in the clip', async () => {
  await startPlayback('audio.aac', 100_000);
  await nativePlayers[0].emitStatus({ playing: true, currentTime: 2 });
  expect(listener.onPosition.mock.lastCall[0]).toBeCloseTo(102_000, -2);
});

test('continues with the next frame when a clip ends', async () => {
  await startPlayback('audio.aac', 0);
  await nativePlayers[0].emitStatus({ didJustFinish: true });
  expect(getFirstFrameIndex(nativePlayers[1])).toBe(Math.floor(300_000 / ADTS_FRAME_DURATION_MS));
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('reports the end of the last clip', async () => {
  await startPlayback('audio.aac', 400_000);
  await nativePlayers[0].emitStatus({ didJustFinish: true });
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('seeks exactly in a PCM file', async () => {
  await startPlayback('audio.caf', 1500);
  expect(nativePlayers[0].uri).toBe('file:///documents/audio.caf');
  expect(nativePlayers[0].seekTo).toHaveBeenCalledWith(1.5, 0, 0);
});

test('plays at the requested rate', async () => {
  await startPlayback('audio.aac', 0, 2);
  expect(nativePlayers[0].setPlaybackRate).toHaveBeenCalledWith(2);
});

test('releases the player and removes the clip when it is stopped', async () => {
  const stop = await startPlayback('audio.aac', 0);
  stop();
  await jest.runAllTimersAsync();
  expect(nativePlayers[0].release).toHaveBeenCalled();
  expect(mockClips.size).toBe(0);
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('creates no player when it is stopped while loading', async () => {
  requestPlayback('audio.aac', 100_000)();
  await jest.runAllTimersAsync();
  expect(nativePlayers).toEqual([]);
  expect(listener.onError).not.toHaveBeenCalled();
});

test('removes the clips that a kill left behind', async () => {
  mockClips.set('clip-7.aac', AUDIO);
  await startPlayback('audio.aac', 0);
  expect(mockClips.has('clip-7.aac')).toBe(false);
});

test('reports an error of the native player', async () => {
  await startPlayback('audio.aac', 0);
  await nativePlayers[0].emitStatus({ error: 'Source error' });
  expect(listener.onError).toHaveBeenCalledTimes(1);
});

test.each(['other.aac', 'missing.aac'])('reports that %s cannot be played', async (filePath) => {
  await startPlayback(filePath, 0);
  expect(listener.onError).toHaveBeenCalledTimes(1);
});
