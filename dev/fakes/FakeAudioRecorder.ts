import type { PermissionStatus } from '../../src/services/deviceServices';
import type {
  AudioCapture,
  AudioRecorder,
  FileStorage,
} from '../../src/services/recordingServices';

const CAPTURE_DIRECTORY = 'ExpoAudio';
/** 64 kbit/s. */
export const AUDIO_BYTES_PER_SECOND = 8000;
const AUDIO_SECOND = '~'.repeat(AUDIO_BYTES_PER_SECOND);

/** Writes placeholder bytes at the real rate, to a directory of its own as expo-audio does. */
export class FakeAudioRecorder implements AudioRecorder {
  /** The user's answer to the prompt that shows while `permission` is `undetermined`. */
  promptResult: PermissionStatus = 'granted';
  requestCount = 0;
  private isCallActive = false;
  private captureCount = 0;
  private readonly activeTimers = new Map<string, ReturnType<typeof setInterval>>();

  constructor(
    public permission: PermissionStatus,
    private readonly files: FileStorage,
  ) {}

  get isMicrophoneInUse(): boolean {
    return this.activeTimers.size > 0;
  }

  /** A phone call ends every capture and keeps the microphone until it ends. */
  setCallActive(isCallActive: boolean): void {
    this.isCallActive = isCallActive;
    if (isCallActive) [...this.activeTimers.keys()].forEach((path) => this.endCapture(path));
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.requestCount++;
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async prepareCapture(): Promise<AudioCapture> {
    if (this.permission !== 'granted' || this.isCallActive) {
      throw new Error('The simulated microphone is unavailable');
    }
    const filePath = `${CAPTURE_DIRECTORY}/recording-${Date.now()}-${++this.captureCount}.aac`;
    this.files.createDirectory(CAPTURE_DIRECTORY);
    this.files.appendText(filePath, '');
    return {
      filePath,
      start: () => {
        this.activeTimers.set(
          filePath,
          setInterval(() => this.writeAudio(filePath), 1000),
        );
        this.writeAudio(filePath);
      },
      isRecording: () => this.activeTimers.has(filePath),
      stop: async () => this.endCapture(filePath),
    };
  }

  private writeAudio(filePath: string): void {
    try {
      this.files.appendText(filePath, AUDIO_SECOND);
    } catch {
      this.endCapture(filePath);
    }
  }

  private endCapture(filePath: string): void {
    clearInterval(this.activeTimers.get(filePath));
    this.activeTimers.delete(filePath);
  }
}
