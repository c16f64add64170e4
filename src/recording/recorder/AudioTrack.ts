import type { AudioCapture, RecordingServices } from '../../services/recordingServices';
import { getAudioFileName } from '../format/fileNames';
import type { MetadataEvent } from '../format/metadataEvents';
import type { RecordingClock } from './RecordingClock';

const RETRY_INTERVAL_MS = 2000;

export interface AudioTrackListener {
  onEvent(event: MetadataEvent): void;
  /** Reports after every attempt whether requested audio is missing. */
  onAudioMissing(isMissing: boolean): void;
}

/**
 * Records audio in segments. Whatever interrupts the audio ends the segment, and the next one
 * has its own offset, so the audio stays in step with the rows. No method throws.
 */
export class AudioTrack {
  private segment: { capture: AudioCapture; fileName: string } | null = null;
  private segmentCount = 0;
  private isRequested = false;
  private isStarting = false;
  private nextAttemptMs = 0;
  /** The starts and stops in progress, in order. */
  private operations = Promise.resolve();

  constructor(
    private readonly services: Pick<RecordingServices, 'audioRecorder' | 'documentFiles'>,
    private readonly clock: RecordingClock,
    private readonly listener: AudioTrackListener,
  ) {}

  /** Call this often: the system reports an interruption only when it is polled. */
  update(isRequested: boolean): void {
    if (this.isRequested && !isRequested) this.listener.onAudioMissing(false);
    this.isRequested = isRequested;
    if (!isRequested || !this.isCapturing()) this.endSegment();

    if (!isRequested || this.segment !== null || this.isStarting) return;
    if (this.clock.getElapsedMs() < this.nextAttemptMs) return;
    this.isStarting = true;
    this.operations = this.operations.then(() => this.attemptSegment());
  }

  /** Adds the last event at once, and resolves when every audio file is closed. */
  stop(): Promise<void> {
    this.update(false);
    return this.operations;
  }

  private isCapturing(): boolean {
    try {
      return this.segment?.capture.isRecording() ?? false;
    } catch {
      return false;
    }
  }

  private async attemptSegment(): Promise<void> {
    const hasStarted = await this.startSegment().catch(() => false);
    this.isStarting = false;
    if (!this.isRequested) return;
    this.nextAttemptMs = this.clock.getElapsedMs() + RETRY_INTERVAL_MS;
    this.listener.onAudioMissing(!hasStarted);
  }

  private async startSegment(): Promise<boolean> {
    const { audioRecorder, documentFiles } = this.services;
    if ((await audioRecorder.getPermission()) !== 'granted') return false;
    const capture = await audioRecorder.prepareCapture();
    // The recording can end, or the app leave the foreground, during the preparation.
    if (!this.isRequested || !startCapture(capture)) {
      await stopCapture(capture);
      documentFiles.remove(capture.filePath);
      return false;
    }
    const capturePath = capture.filePath;
    const fileName = getAudioFileName(this.clock.startedAt, ++this.segmentCount, capturePath);
    const t = this.clock.getElapsedMs();
    this.segment = { capture, fileName };
    this.listener.onEvent({ type: 'audioStart', t, fileName, capturePath });
    return true;
  }

  private endSegment(): void {
    if (this.segment === null) return;
    const { capture, fileName } = this.segment;
    this.segment = null;
    this.operations = this.operations.then(() => stopCapture(capture));
    this.listener.onEvent({ type: 'audioEnd', t: this.clock.getElapsedMs(), fileName });
  }
}

function startCapture(capture: AudioCapture): boolean {
  try {
    capture.start();
    return capture.isRecording();
  } catch {
    return false;
  }
}

async function stopCapture(capture: AudioCapture): Promise<void> {
  try {
    await capture.stop();
  } catch {
    // The file is playable without being closed.
  }
}
