import { createStore } from 'zustand/vanilla';
import {
  MAXIMUM_AUDIO_RATE,
  POSITION_REPORT_INTERVAL_MS,
  type AudioPlayer,
} from '../../services/playbackServices';
import { clampNumber } from '../../utils/numbers';
import type { FlightLog } from './flightLog';
import { ReplayAudio } from './ReplayAudio';
import { getReplayFrame, type ReplayFrame } from './replayFrame';

/** How far the instruments may run ahead of the last reported audio position, in real time. */
const MAXIMUM_AUDIO_LEAD_MS = 1.5 * POSITION_REPORT_INTERVAL_MS;
/** The audio starts up to this long after the data, which is not worth a notice. */
const MICROPHONE_DELAY_MS = 2000;

export type AudioStatus =
  'available' | 'notRecorded' | 'betweenSegments' | 'mutedByRate' | 'mutedByRecording' | 'failed';

export interface ReplayState {
  readonly positionMs: number;
  readonly frame: ReplayFrame;
  readonly isPlaying: boolean;
  readonly isScrubbing: boolean;
  readonly rate: number;
  readonly audioStatus: AudioStatus;
}

export interface ReplayOptions {
  readonly audioPlayer: AudioPlayer;
  /** A monotonic clock. */
  readonly getTimeMs: () => number;
  /** The microphone would pick up the replayed audio, so it is muted while this returns true. */
  readonly isRecordingInProgress: () => boolean;
}

/** The clock of a replay. While audio plays, the audio sets the pace. */
export class ReplayController {
  readonly store;
  private readonly audio: ReplayAudio;
  private positionMs = 0;
  private rate = 1;
  private isPlaying = false;
  private isScrubbing = false;
  private previousTimeMs = 0;

  constructor(
    readonly log: FlightLog,
    private readonly options: ReplayOptions,
  ) {
    const { audioPlayer, getTimeMs } = options;
    this.audio = new ReplayAudio(log.metadata.audioSegments, audioPlayer, getTimeMs);
    this.store = createStore<ReplayState>()(() => this.createState());
  }

  play(): void {
    if (this.positionMs >= this.log.durationMs) this.positionMs = 0;
    this.isPlaying = true;
    // A drag reports no end if its view unmounts, as it does when a tablet window is resized.
    this.isScrubbing = false;
    this.restartClock();
  }

  pause(): void {
    this.isPlaying = false;
    this.restartClock();
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.restartClock();
  }

  seekTo(positionMs: number): void {
    this.positionMs = clampNumber(positionMs, 0, this.log.durationMs);
    this.restartClock();
  }

  seekBy(offsetMs: number): void {
    this.seekTo(this.positionMs + offsetMs);
  }

  /** While the user drags the cursor, the clock and the audio wait. */
  setScrubbing(isScrubbing: boolean): void {
    this.isScrubbing = isScrubbing;
    this.restartClock();
  }

  /** Call it on every animation frame while the replay plays. */
  advanceClock(): void {
    if (!this.isPlaying || this.isScrubbing) return;
    const timeMs = this.options.getTimeMs();
    const clockPositionMs = this.positionMs + (timeMs - this.previousTimeMs) * this.rate;
    this.previousTimeMs = timeMs;
    this.positionMs = Math.min(this.limitToAudio(clockPositionMs), this.log.durationMs);
    if (this.positionMs === this.log.durationMs) this.isPlaying = false;

    if (this.isPlaying && this.getMuteStatus() === null) {
      this.audio.followPosition(this.positionMs, this.rate);
    } else {
      this.audio.stop();
    }
    this.store.setState(this.createState());
  }

  private limitToAudio(positionMs: number): number {
    const audioPositionMs = this.audio.positionMs;
    if (audioPositionMs === null) return positionMs;
    const maximumMs = audioPositionMs + MAXIMUM_AUDIO_LEAD_MS * this.rate;
    // The position never moves back, so it cannot leave the segment that it has just entered.
    return Math.max(this.positionMs, clampNumber(positionMs, audioPositionMs, maximumMs));
  }

  /** The next `advanceClock` starts the audio again at the current position and rate. */
  private restartClock(): void {
    this.audio.stop();
    this.previousTimeMs = this.options.getTimeMs();
    this.store.setState(this.createState());
  }

  private createState(): ReplayState {
    const { positionMs, isPlaying, isScrubbing, rate } = this;
    const frame = getReplayFrame(this.log, positionMs);
    return { positionMs, frame, isPlaying, isScrubbing, rate, audioStatus: this.getAudioStatus() };
  }

  private getAudioStatus(): AudioStatus {
    const { audioSegments } = this.log.metadata;
    if (audioSegments.length === 0) return 'notRecorded';
    if (this.audio.hasFailed) return 'failed';
    const isBeforeAudio = this.positionMs < Math.min(audioSegments[0].startMs, MICROPHONE_DELAY_MS);
    const hasAudio = isBeforeAudio || this.audio.findSegment(this.positionMs) !== null;
    return this.getMuteStatus() ?? (hasAudio ? 'available' : 'betweenSegments');
  }

  private getMuteStatus(): AudioStatus | null {
    if (this.options.isRecordingInProgress()) return 'mutedByRecording';
    return this.rate > MAXIMUM_AUDIO_RATE ? 'mutedByRate' : null;
  }
}
