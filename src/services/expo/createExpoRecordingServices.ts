import type { RecordingServices } from '../recordingServices';

export function createExpoRecordingServices(): RecordingServices {
  return {};
}
