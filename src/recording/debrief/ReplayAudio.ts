import type { AudioPlayer } from '../../services/playbackServices';
import type { Unsubscribe } from '../../utils/EventChannel';
import type { AudioSegment } from '../format/recordingMetadata';

/** The longest that the replay waits for a player that has stalled, as it does for a phone call. */
const STALL_TIMEOUT_MS = 3000;

interface ActivePlayback {
  readonly segment: AudioSegment;
  readonly stop: Unsubscribe;
}

/** Plays the audio segment that covers the replay's position. Positions are the data file's `t`. */
export class ReplayAudio {
  /** The position that the player last reported, or null while no audio plays. */
  positionMs: number | null = null;
  hasFailed = false;
  private playback: ActivePlayback | null = null;
  /** It has ended or failed, and is not started again until `stop` is called. */
  private finishedSegment: AudioSegment | null = null;
  private progressTimeMs = 0;

  constructor(
    private readonly segments: readonly AudioSegment[],
    private readonly player: AudioPlayer,
    private readonly getTimeMs: () => number,
  ) {}

  findSegment(positionMs: number): AudioSegment | null {
    const segment = this.segments.findLast(({ startMs }) => startMs <= positionMs);
    return segment !== undefined && positionMs < (segment.endMs ?? Infinity) ? segment : null;
  }

  /** Starts, changes or stops the segment as `positionMs` requires. */
  followPosition(positionMs: number, rate: number): void {
    const segment = this.findSegment(positionMs);
    if (segment !== null && segment === this.playback?.segment) {
      if (this.getTimeMs() - this.progressTimeMs > STALL_TIMEOUT_MS) this.finishSegment(true);
    } else if (segment === null || segment !== this.finishedSegment) {
      this.stop();
      if (segment !== null) this.startSegment(segment, positionMs, rate);
    }
  }

  stop(): void {
    this.playback?.stop();
    this.playback = null;
    this.positionMs = null;
    this.finishedSegment = null;
    this.hasFailed = false;
  }

  private startSegment(segment: AudioSegment, positionMs: number, rate: number): void {
    const { filePath, startMs } = segment;
    const reportPosition = (filePositionMs: number) => {
      this.positionMs = startMs + filePositionMs;
      this.progressTimeMs = this.getTimeMs();
    };
    reportPosition(positionMs - startMs);
    const stop = this.player.playFile(
      { filePath, positionMs: positionMs - startMs, rate },
      {
        onPosition: reportPosition,
        onEnd: () => this.finishSegment(false),
        onError: () => this.finishSegment(true),
      },
    );
    this.playback = { segment, stop };
  }

  private finishSegment(hasFailed: boolean): void {
    const segment = this.playback?.segment ?? null;
    this.stop();
    this.finishedSegment = segment;
    this.hasFailed = hasFailed;
  }
}
