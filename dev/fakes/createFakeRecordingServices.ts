import type { RecordingServices } from '../../src/services/recordingServices';
import type { Scenario } from '../scenarios';
import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakeExternalDirectoryService } from './FakeExternalDirectoryService';
import { FakeFileStorage } from './FakeFileStorage';
import { FakeSharingService } from './FakeSharingService';
import { writeIncompleteRecordings } from './incompleteRecordings';
import { writeSampleRecordings } from './sampleRecordings';

const DEFAULT_FREE_STORAGE_BYTES = 32e9;

/** The recording services with the controls and records that tests use. */
export interface FakeRecordingServices extends RecordingServices {
  readonly audioRecorder: FakeAudioRecorder;
  readonly documentFiles: FakeFileStorage;
  readonly temporaryFiles: FakeFileStorage;
  readonly sharing: FakeSharingService;
  readonly externalDirectory: FakeExternalDirectoryService | null;
  readonly disk: { freeBytes: number | null };
}

export function createFakeRecordingServices(scenario: Scenario): FakeRecordingServices {
  const documentFiles = new FakeFileStorage('memory://documents');
  const temporaryFiles = new FakeFileStorage('memory://cache');
  const microphonePermission = scenario.isMicrophoneDenied ? 'denied' : 'granted';
  const disk = { freeBytes: scenario.freeStorageBytes ?? DEFAULT_FREE_STORAGE_BYTES };
  if (scenario.hasSampleRecordings) writeSampleRecordings(documentFiles);
  if (scenario.hasIncompleteRecordings) writeIncompleteRecordings(documentFiles);
  documentFiles.shouldFailReads = scenario.recordingStorage === 'unreadable';
  return {
    audioRecorder: new FakeAudioRecorder(microphonePermission, documentFiles),
    documentFiles,
    temporaryFiles,
    sharing: new FakeSharingService([documentFiles, temporaryFiles]),
    externalDirectory: createExternalDirectory(scenario, documentFiles),
    disk,
    getFreeStorageBytes: () => disk.freeBytes,
    createUuid: () => `${Date.now().toString(16)}-${Math.random().toString(16).slice(2)}`,
  };
}

function createExternalDirectory({ recordingStorage }: Scenario, documentFiles: FakeFileStorage) {
  if (recordingStorage !== 'android' && recordingStorage !== 'androidRevoked') return null;
  const externalDirectory = new FakeExternalDirectoryService(documentFiles);
  externalDirectory.isGrantRevoked = recordingStorage === 'androidRevoked';
  return externalDirectory;
}
