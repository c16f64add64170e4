import { createStore } from 'zustand/vanilla';
import { EventChannel } from '../../utils/EventChannel';
import { isStorageLow } from '../freeStorage';
import type { RecordingLibrary } from '../library/RecordingLibrary';
import type { StopReason } from '../recording';
import type { RecorderDependencies } from './recorderDependencies';
import { RecordingSession } from './RecordingSession';

export interface RecorderState {
  /** `starting` lasts while permissions are read or requested. */
  readonly status: 'idle' | 'starting' | 'recording';
  readonly recordingId: string | null;
  /** Changes once a second at most. */
  readonly elapsedS: number;
  /** Audio is switched on, but the microphone is denied or unavailable. */
  readonly isAudioMissing: boolean;
}

export type StartRefusal = 'locationDenied' | 'locationOff' | 'lowStorage' | 'startFailed';

export type RecorderEvent =
  | { readonly type: 'started' }
  | { readonly type: 'refused'; readonly refusal: StartRefusal }
  | { readonly type: 'audioMissing' }
  /** A `stopReason` of null stands for a write failure. */
  | { readonly type: 'stopped'; readonly stopReason: StopReason | null };

const IDLE_STATE: RecorderState = {
  status: 'idle',
  recordingId: null,
  elapsedS: 0,
  isAudioMissing: false,
};

/** Starts and stops recordings, one at a time. */
export class Recorder {
  private readonly events = new EventChannel<RecorderEvent>();
  private session: RecordingSession | null = null;
  private isCheckingAccess = false;

  readonly stateStore = createStore<RecorderState>()(() => IDLE_STATE);
  readonly subscribeToEvents = this.events.subscribe;

  constructor(
    private readonly dependencies: RecorderDependencies,
    private readonly library: RecordingLibrary,
  ) {}

  toggleRecording(): void {
    if (this.stateStore.getState().status === 'idle') void this.startRecording();
    else this.stopRecording('user');
  }

  /** Also cancels a start that waits for a permission. Null stands for a write failure. */
  stopRecording(stopReason: StopReason | null): void {
    const { session } = this;
    this.session = null;
    const result = session?.finish(stopReason);
    this.stateStore.setState(IDLE_STATE);
    if (result === undefined) return;

    const { recording, audioClosure } = result;
    this.events.emit({ type: 'stopped', stopReason: recording.stopReason });
    void audioClosure.then(() => this.library.finishRecording(recording));
  }

  private get isStarting(): boolean {
    return this.stateStore.getState().status === 'starting';
  }

  private async startRecording(): Promise<void> {
    this.stateStore.setState({ status: 'starting' });
    // After a start and a stop during a prompt, the answer to that prompt serves this start.
    if (this.isCheckingAccess) return;
    this.isCheckingAccess = true;
    const accessRefusal = await this.checkAccess().catch(() => 'startFailed' as const);
    this.isCheckingAccess = false;
    if (!this.isStarting) return;

    const refusal = accessRefusal ?? this.openSession();
    if (refusal === null) return;
    this.stateStore.setState(IDLE_STATE);
    this.events.emit({ type: 'refused', refusal });
  }

  private async checkAccess(): Promise<StartRefusal | null> {
    const { services } = this.dependencies;
    if (isStorageLow(services)) return 'lowStorage';

    let access = await services.location.getAccess();
    if (access === 'undetermined' && this.canPrompt()) {
      access = await services.location.requestAccess();
    }
    if (access === 'servicesOff') return 'locationOff';
    // Approximate access is a permission: it records without positions, as after a loss of GPS.
    if (access !== 'granted' && access !== 'approximate') return 'locationDenied';

    // The audio track reports a missing microphone, which never prevents the recording.
    await this.requestMicrophone().catch(() => {});
    return null;
  }

  private async requestMicrophone(): Promise<void> {
    const { audioRecorder } = this.dependencies.services;
    if (!this.dependencies.isAudioEnabled() || !this.canPrompt()) return;
    if ((await audioRecorder.getPermission()) === 'undetermined') {
      await audioRecorder.requestPermission();
    }
  }

  /** A system prompt can pause the sensors, so none is shown in flight. */
  private canPrompt(): boolean {
    return this.isStarting && !this.dependencies.flight.stateStore.getState().attitude.isInFlight;
  }

  private openSession(): StartRefusal | null {
    try {
      this.session = new RecordingSession(this.dependencies, {
        onStopCondition: (stopReason) => this.stopRecording(stopReason),
        onElapsedTime: (elapsedMs) => {
          this.stateStore.setState({ elapsedS: Math.round(elapsedMs / 1000) });
        },
        onAudioMissing: (isMissing) => this.setAudioMissing(isMissing),
      });
    } catch {
      return 'startFailed';
    }
    this.library.addActiveRecording(this.session.recording);
    this.stateStore.setState({ status: 'recording', recordingId: this.session.recording.id });
    this.session.start();
    this.events.emit({ type: 'started' });
    return null;
  }

  private setAudioMissing(isAudioMissing: boolean): void {
    if (isAudioMissing === this.stateStore.getState().isAudioMissing) return;
    this.stateStore.setState({ isAudioMissing });
    if (isAudioMissing) this.events.emit({ type: 'audioMissing' });
  }
}
