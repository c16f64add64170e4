import type { PlaybackServices } from '../playbackServices';

export function createExpoPlaybackServices(): PlaybackServices {
  return {};
}
