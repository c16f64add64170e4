import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { ExpoAudioRecorder } from './ExpoAudioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { MEDIUM: 64 },
  IOSOutputFormat: { MPEG4AAC: 'aac ', LINEARPCM: 'lpcm' },
  setAudioModeAsync: jest.fn(async () => {}),
}));

let nativeRecorders;
let unsupportedExtension;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  nativeRecorders = [];
  unsupportedExtension = null;
  AudioModule.AudioRecorder.mockImplementation((options) => {
    const recorder = {
      options,
      uri: `file:///private/var/Documents/ExpoAudio/recording-1${options.extension}`,
      prepareToRecordAsync: async () => {
        if (options.extension === unsupportedExtension) throw new Error('Failed to prepare');
      },
      stop: jest.fn(async () => {}),
      release: jest.fn(),
    };
    nativeRecorders.push(recorder);
    return recorder;
  });
});

const prepareCapture = () => new ExpoAudioRecorder().prepareCapture();

test.each([
  ['ios', 'aac '],
  ['android', 'aac_adts'],
])('%s captures streamable AAC into the documents directory', async (platform, outputFormat) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await prepareCapture();
  expect(nativeRecorders).toMatchObject([
    { options: { extension: '.aac', directory: 'document', outputFormat } },
  ]);
});

test('the audio mode has both fields that iOS needs for recording', async () => {
  await prepareCapture();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
  );
});

test('the capture path is relative to the documents directory', async () => {
  expect((await prepareCapture()).filePath).toBe('ExpoAudio/recording-1.aac');
});

test('iOS falls back to linear PCM and releases the failed recorder', async () => {
  unsupportedExtension = '.aac';
  expect((await prepareCapture()).filePath).toBe('ExpoAudio/recording-1.caf');
  expect(nativeRecorders[0].release).toHaveBeenCalled();
});

test('Android has no fallback format', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  unsupportedExtension = '.aac';
  await expect(prepareCapture()).rejects.toThrow('Failed to prepare');
});

test('a failed stop still releases the microphone', async () => {
  const capture = await prepareCapture();
  nativeRecorders[0].stop.mockRejectedValue(new Error('Permission revoked'));
  await expect(capture.stop()).rejects.toThrow();
  expect(nativeRecorders[0].release).toHaveBeenCalled();
});
