import type { PlaybackServices } from '../../src/services/playbackServices';
import type { Scenario } from '../scenarios';

export function createFakePlaybackServices(_scenario: Scenario): PlaybackServices {
  return {};
}
