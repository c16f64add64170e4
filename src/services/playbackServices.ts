import type { Unsubscribe } from '../utils/EventChannel';

/** Both platforms limit the player to this rate. */
export const MAXIMUM_AUDIO_RATE = 2;
export const POSITION_REPORT_INTERVAL_MS = 50;

export interface PlaybackRequest {
  /** A path in `documentFiles`. */
  readonly filePath: string;
  readonly positionMs: number;
  readonly rate: number;
}

/** No callback runs before `playFile` has returned, or after the playback has been stopped. */
export interface PlaybackListener {
  /**
   * Reports the position in the file every `POSITION_REPORT_INTERVAL_MS`, and repeats the start
   * position while the file loads. Reports cease if the system pauses the player.
   */
  onPosition(positionMs: number): void;
  onEnd(): void;
  onError(): void;
}

export interface AudioPlayer {
  /** Returns the function that stops the playback and releases the player. Always call it. */
  playFile(request: PlaybackRequest, listener: PlaybackListener): Unsubscribe;
}

export interface PlaybackServices {
  readonly audioPlayer: AudioPlayer;
}
