import type { FlightState } from '../../estimation/flightState';
import { combineSubscriptions, type Unsubscribe } from '../../utils/EventChannel';
import { SAMPLE_INTERVAL_MS } from '../format/sampleRow';
import { isStorageLow } from '../freeStorage';
import type { Recording, StopReason } from '../recording';
import { AudioTrack } from './AudioTrack';
import { GLimitDetector } from './GLimitDetector';
import type { RecorderDependencies } from './recorderDependencies';
import { RecordingClock } from './RecordingClock';
import { RecordingWriter } from './RecordingWriter';

const FLUSH_INTERVAL_MS = 1000;

export interface SessionListener {
  /** Asks for a call to `finish`. A `stopReason` of null stands for a write failure. */
  onStopCondition(stopReason: StopReason | null): void;
  /** Called once a second. */
  onElapsedTime(elapsedMs: number): void;
  onAudioMissing(isMissing: boolean): void;
}

/** One recording in progress: samples the flight, flushes, and watches for a reason to stop. */
export class RecordingSession {
  private readonly clock: RecordingClock;
  private readonly writer: RecordingWriter;
  private readonly audioTrack: AudioTrack;
  private readonly gLimitDetector = new GLimitDetector();
  private unsubscribe: Unsubscribe | null = null;
  private latestRowMs = -SAMPLE_INTERVAL_MS;

  /** Creates the files, or throws. */
  constructor(
    private readonly dependencies: RecorderDependencies,
    private readonly listener: SessionListener,
  ) {
    const { services } = dependencies;
    this.clock = new RecordingClock(() => services.system.getMonotonicTimeMs());
    this.writer = new RecordingWriter(services.documentFiles, {
      id: services.createUuid(),
      name: dependencies.getDefaultName(),
      startedAt: this.clock.startedAt,
    });
    this.audioTrack = new AudioTrack(services, this.clock, {
      onAudioMissing: listener.onAudioMissing,
      onEvent: (event) => {
        this.writer.addEvent(event);
        // Recovery finds the audio file only through this event.
        if (event.type === 'audioStart') this.flush();
      },
    });
  }

  get recording(): Recording {
    return this.writer.recording;
  }

  start(): void {
    const { flight, services } = this.dependencies;
    const flushTimer = setInterval(() => this.handleFlushTimer(), FLUSH_INTERVAL_MS);
    this.unsubscribe = combineSubscriptions([
      () => clearInterval(flushTimer),
      services.display.keepAwake('recording'),
      services.system.subscribeToForeground((isForeground) => this.setForeground(isForeground)),
      flight.stateStore.subscribe((state) => this.handleFlightState(state)),
      flight.subscribeToGLoad(({ timestampS, gLoad }) => this.handleGLoad(timestampS, gLoad)),
    ]);
    this.handleFlightState(flight.stateStore.getState());
  }

  /** Writes the last rows at once. `audioClosure` resolves when the audio file is closed too. */
  finish(stopReason: StopReason | null): { recording: Recording; audioClosure: Promise<void> } {
    this.unsubscribe?.();
    const elapsedMs = this.clock.getElapsedMs();
    if (stopReason !== null && this.clock.isForeground && elapsedMs > this.latestRowMs) {
      this.addRow(elapsedMs, this.dependencies.flight.stateStore.getState());
    }
    const audioClosure = this.audioTrack.stop();
    return { recording: this.writer.finish(stopReason), audioClosure };
  }

  /** Writes the first snapshot of each 100 ms interval, with its own time. */
  private handleFlightState(state: FlightState): void {
    if (!this.clock.isForeground) return;
    const elapsedMs = this.clock.getElapsedMs();
    if (getIntervalIndex(elapsedMs) === getIntervalIndex(this.latestRowMs)) return;
    this.addRow(elapsedMs, state);
    this.audioTrack.update(this.dependencies.isAudioEnabled());
  }

  private addRow(elapsedMs: number, state: FlightState): void {
    this.latestRowMs = elapsedMs;
    this.writer.addSample(elapsedMs, state, this.dependencies.getRecordedSettings(state));
  }

  private handleGLoad(timestampS: number, gLoad: number): void {
    this.writer.addGLoad(gLoad);
    if (this.gLimitDetector.addSample(timestampS, gLoad)) this.listener.onStopCondition('gLimit');
  }

  private handleFlushTimer(): void {
    this.listener.onElapsedTime(this.clock.getElapsedMs());
    if (isStorageLow(this.dependencies.services)) this.listener.onStopCondition('lowStorage');
    else this.flush();
  }

  private setForeground(isForeground: boolean): void {
    this.clock.setForeground(isForeground);
    if (isForeground) return;
    // The system pauses the audio in the background, and can end the process without notice.
    this.audioTrack.update(false);
    this.flush();
  }

  private flush(): void {
    if (!this.writer.flush()) this.listener.onStopCondition(null);
  }
}

function getIntervalIndex(elapsedMs: number): number {
  return Math.floor(elapsedMs / SAMPLE_INTERVAL_MS);
}
