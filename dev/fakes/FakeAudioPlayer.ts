import {
  POSITION_REPORT_INTERVAL_MS,
  type AudioPlayer,
  type PlaybackListener,
  type PlaybackRequest,
} from '../../src/services/playbackServices';
import type { Unsubscribe } from '../../src/utils/EventChannel';

/** A silent player with the start-up delay, clock drift and failures of a real one. */
export class FakeAudioPlayer implements AudioPlayer {
  /** What is audible now, or null. */
  currentPlayback: PlaybackRequest | null = null;
  startDelayMs = 300;
  /** The speed of the audio clock relative to the system clock. */
  clockRatio = 1;
  fileDurationMs = Infinity;
  shouldFail = false;
  isPausedBySystem = false;

  playFile(request: PlaybackRequest, listener: PlaybackListener): Unsubscribe {
    const startTimeMs = performance.now() + this.startDelayMs;
    this.currentPlayback = request;
    const timer = setInterval(() => {
      if (this.shouldFail) return listener.onError();
      if (this.isPausedBySystem) return;
      const playedMs = Math.max(performance.now() - startTimeMs, 0) * this.clockRatio;
      const positionMs = request.positionMs + playedMs * request.rate;
      if (positionMs >= this.fileDurationMs) return listener.onEnd();
      this.currentPlayback = { ...request, positionMs };
      listener.onPosition(positionMs);
    }, POSITION_REPORT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      this.currentPlayback = null;
    };
  }
}
