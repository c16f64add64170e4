import { Paths } from 'expo-file-system';
import type { PlaybackServices } from '../playbackServices';
import { ExpoAudioPlayer } from './ExpoAudioPlayer';
import { ExpoFileStorage } from './ExpoFileStorage';

export function createExpoPlaybackServices(): PlaybackServices {
  return { audioPlayer: new ExpoAudioPlayer(new ExpoFileStorage(Paths.document)) };
}
