import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { RecordingServices } from '../recordingServices';
import { ExpoAudioRecorder } from './ExpoAudioRecorder';
import { ExpoExternalDirectoryService } from './ExpoExternalDirectoryService';
import { ExpoFileStorage } from './ExpoFileStorage';

export function createExpoRecordingServices(): RecordingServices {
  const documentFiles = new ExpoFileStorage(Paths.document);
  return {
    audioRecorder: new ExpoAudioRecorder(),
    documentFiles,
    temporaryFiles: new ExpoFileStorage(Paths.cache),
    sharing: { shareFile: ({ uri, mimeType, anchor }) => shareAsync(uri, { mimeType, anchor }) },
    externalDirectory:
      Platform.OS === 'android' ? new ExpoExternalDirectoryService(documentFiles) : null,
    // iOS returns null when it cannot read the figure, although the type is `number`.
    getFreeStorageBytes: () => Paths.availableDiskSpace ?? null,
    createUuid: randomUUID,
  };
}
