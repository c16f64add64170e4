import type { RecordingServices } from '../../src/services/recordingServices';
import type { Scenario } from '../scenarios';
import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakeFileStorage } from './FakeFileStorage';
import { FakeSharingService } from './FakeSharingService';

const DEFAULT_FREE_STORAGE_BYTES = 32e9;

/** The recording services with the controls and records that tests use. */
export interface FakeRecordingServices extends RecordingServices {
  readonly audioRecorder: FakeAudioRecorder;
  readonly documentFiles: FakeFileStorage;
  readonly temporaryFiles: FakeFileStorage;
  readonly sharing: FakeSharingService;
  readonly disk: { freeBytes: number | null };
}

export function createFakeRecordingServices(scenario: Scenario): FakeRecordingServices {
  const documentFiles = new FakeFileStorage('memory://documents');
  const temporaryFiles = new FakeFileStorage('memory://cache');
  const microphonePermission = scenario.isMicrophoneDenied ? 'denied' : 'granted';
  const disk = { freeBytes: scenario.freeStorageBytes ?? DEFAULT_FREE_STORAGE_BYTES };
  return {
    audioRecorder: new FakeAudioRecorder(microphonePermission, documentFiles),
    documentFiles,
    temporaryFiles,
    sharing: new FakeSharingService([documentFiles, temporaryFiles]),
    externalDirectory: null,
    disk,
    getFreeStorageBytes: () => disk.freeBytes,
    createUuid: () => `${Date.now().toString(16)}-${Math.random().toString(16).slice(2)}`,
  };
}
