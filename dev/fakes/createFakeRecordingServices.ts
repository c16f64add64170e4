import type { RecordingServices } from '../../src/services/recordingServices';
import type { Scenario } from '../scenarios';

export function createFakeRecordingServices(_scenario: Scenario): RecordingServices {
  return {};
}
