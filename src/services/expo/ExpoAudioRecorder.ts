import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioMode,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { PermissionStatus } from '../deviceServices';
import type { AudioCapture, AudioRecorder } from '../recordingServices';

/**
 * Playback sets the same mode, because iOS stops a capture when `allowsRecording` is omitted.
 * Mixing keeps the alerts of other cockpit apps audible.
 */
export const AUDIO_MODE: Partial<AudioMode> = {
  allowsRecording: true,
  playsInSilentMode: true,
  interruptionMode: 'mixWithOthers',
};

/** AAC in ADTS frames has no index, so it stays playable if the app is killed. */
const ADTS_OPTIONS: RecordingOptions = {
  extension: '.aac',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  directory: 'document',
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: {},
};

/** Linear PCM in CAF also has no index. The lower sample rate limits it to 115 MB an hour. */
const IOS_PCM_OPTIONS: RecordingOptions = {
  ...ADTS_OPTIONS,
  extension: '.caf',
  sampleRate: 16_000,
  bitRate: 256_000,
  ios: {
    outputFormat: IOSOutputFormat.LINEARPCM,
    audioQuality: AudioQuality.MEDIUM,
    linearPCMBitDepth: 16,
    linearPCMIsBigEndian: false,
    linearPCMIsFloat: false,
  },
};

export class ExpoAudioRecorder implements AudioRecorder {
  async getPermission(): Promise<PermissionStatus> {
    return (await getRecordingPermissionsAsync()).status;
  }

  async requestPermission(): Promise<PermissionStatus> {
    return (await requestRecordingPermissionsAsync()).status;
  }

  async prepareCapture(): Promise<AudioCapture> {
    await setAudioModeAsync(AUDIO_MODE);
    try {
      return await prepareCaptureWith(ADTS_OPTIONS);
    } catch (error) {
      if (Platform.OS !== 'ios') throw error;
      return prepareCaptureWith(IOS_PCM_OPTIONS);
    }
  }
}

async function prepareCaptureWith(options: RecordingOptions): Promise<AudioCapture> {
  // The constructor reads the platform's options from the top level.
  const platformOptions = Platform.OS === 'ios' ? options.ios : options.android;
  const recorder = new AudioModule.AudioRecorder({ ...options, ...platformOptions });
  try {
    await recorder.prepareToRecordAsync();
    return {
      filePath: getCapturePath(recorder.uri),
      start: () => recorder.record(),
      isRecording: () => recorder.isRecording,
      stop: () => recorder.stop().finally(() => recorder.release()),
    };
  } catch (error) {
    recorder.release();
    throw error;
  }
}

/** expo-audio writes to `ExpoAudio/` on iOS and `Audio/` on Android, directly below documents. */
function getCapturePath(uri: string | null): string {
  if (!uri) throw new Error('The prepared audio recorder has no uri');
  return uri.split('/').slice(-2).join('/');
}
