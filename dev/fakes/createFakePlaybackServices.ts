import type { PlaybackServices } from '../../src/services/playbackServices';
import { FakeAudioPlayer } from './FakeAudioPlayer';

export function createFakePlaybackServices() {
  return { audioPlayer: new FakeAudioPlayer() } satisfies PlaybackServices;
}
