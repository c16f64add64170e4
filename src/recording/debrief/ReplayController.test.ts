import { FakeAudioPlayer } from '../../../dev/fakes/FakeAudioPlayer';
import { loadSyntheticDebrief } from '../../../test/support/loadSyntheticDebrief';
import { ReplayController } from './ReplayController';

const FRAME_INTERVAL_MS = 16;
const AUDIO_SPANS_MS = [
  [400, 20_000],
  [30_000, 120_000],
];

let player;
let replay;
let isRecordingInProgress;

async function createReplay(audioSpansMs) {
  jest.useRealTimers();
  const { log } = await loadSyntheticDebrief({ durationS: 120, audioSpansMs });
  jest.useFakeTimers();
  player = new FakeAudioPlayer();
  isRecordingInProgress = false;
  replay = new ReplayController(log, {
    audioPlayer: player,
    getTimeMs: () => performance.now(),
    isRecordingInProgress: () => isRecordingInProgress,
  });
}

function runFrames(durationS, onFrame = () => {}) {
  for (let elapsedMs = 0; elapsedMs < durationS * 1000; elapsedMs += FRAME_INTERVAL_MS) {
    jest.advanceTimersByTime(FRAME_INTERVAL_MS);
    replay.advanceClock();
    onFrame();
  }
}

function playFrom(positionMs, durationS) {
  replay.seekTo(positionMs);
  replay.play();
  runFrames(durationS);
}

function getState() {
  return replay.store.getState();
}

describe('without audio', () => {
  beforeEach(() => createReplay([]));

  test.each([1, 4])('advances at %i times real time', (rate) => {
    replay.setRate(rate);
    playFrom(0, 8);
    expect(getState()).toMatchObject({ positionMs: 8000 * rate, audioStatus: 'notRecorded' });
  });

  test('holds its position while paused', () => {
    playFrom(0, 2);
    replay.pause();
    runFrames(5);
    expect(getState().positionMs).toBe(2000);
  });

  test('stops at the end', () => {
    playFrom(119_000, 2);
    expect(getState()).toMatchObject({ positionMs: 120_000, isPlaying: false });
  });

  test('plays again from the start after the end', () => {
    playFrom(120_000, 2);
    expect(getState().positionMs).toBe(2000);
  });

  test('limits a seek to the recording', () => {
    replay.seekBy(-10_000);
    expect(getState().positionMs).toBe(0);
  });
});

describe('with audio', () => {
  beforeEach(() => createReplay(AUDIO_SPANS_MS));

  test.each([
    { rate: 1, clockRatio: 1 },
    { rate: 1, clockRatio: 0.97 },
    { rate: 2, clockRatio: 1.03 },
  ])('stays within 0.2 s across segments at rate $rate, audio clock $clockRatio', (options) => {
    player.clockRatio = options.clockRatio;
    const errorsMs = [[], []];
    replay.setRate(options.rate);
    replay.play();
    runFrames(55, () => {
      if (player.currentPlayback === null) return;
      const segmentIndex = player.currentPlayback.filePath.endsWith('1.aac') ? 0 : 1;
      const audioPositionMs = AUDIO_SPANS_MS[segmentIndex][0] + player.currentPlayback.positionMs;
      errorsMs[segmentIndex].push(Math.abs(getState().positionMs - audioPositionMs));
    });
    for (const segmentErrorsMs of errorsMs) {
      expect(segmentErrorsMs.length).toBeGreaterThan(500);
      expect(Math.max(...segmentErrorsMs)).toBeLessThan(200);
    }
  });

  test('starts a segment at the offset of a seek', () => {
    playFrom(50_000, 0.1);
    expect(player.currentPlayback.positionMs).toBeCloseTo(20_000, -2);
  });

  test('is silent between segments', () => {
    playFrom(19_000, 3);
    expect(player.currentPlayback).toBeNull();
    expect(getState().audioStatus).toBe('betweenSegments');
  });

  test('is silent and waits while the user scrubs', () => {
    playFrom(5000, 1);
    replay.setScrubbing(true);
    replay.seekTo(8000);
    runFrames(1);
    expect(player.currentPlayback).toBeNull();
    expect(getState()).toMatchObject({ positionMs: 8000, isPlaying: true });
  });

  test('is muted above twice real time', () => {
    replay.setRate(4);
    playFrom(5000, 1);
    expect(player.currentPlayback).toBeNull();
    expect(getState().audioStatus).toBe('mutedByRate');
  });

  test('is muted while a recording is in progress', () => {
    isRecordingInProgress = true;
    playFrom(5000, 1);
    expect(player.currentPlayback).toBeNull();
    expect(getState().audioStatus).toBe('mutedByRecording');
  });

  test('continues without restarting a file that ends early', () => {
    player.fileDurationMs = 6000;
    const playFile = jest.spyOn(player, 'playFile');
    playFrom(5000, 8);
    expect(getState().positionMs).toBeGreaterThan(12_000);
    expect(playFile).toHaveBeenCalledTimes(1);
  });

  test.each(['shouldFail', 'isPausedBySystem'])(
    'continues and reports a player that %s',
    (fault) => {
      player[fault] = true;
      playFrom(5000, 8);
      expect(getState().positionMs).toBeGreaterThan(9000);
      expect(getState().audioStatus).toBe('failed');
    },
  );

  test('tries the audio again after a pause', () => {
    player.shouldFail = true;
    playFrom(5000, 1);
    player.shouldFail = false;
    replay.pause();
    playFrom(5000, 1);
    expect(player.currentPlayback).not.toBeNull();
  });
});
