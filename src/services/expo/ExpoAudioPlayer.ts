import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { AdtsIndex } from '../../recording/debrief/AdtsIndex';
import type { Unsubscribe } from '../../utils/EventChannel';
import {
  POSITION_REPORT_INTERVAL_MS,
  type AudioPlayer,
  type PlaybackListener,
  type PlaybackRequest,
} from '../playbackServices';
import type { FileStorage } from '../recordingServices';
import { AUDIO_MODE } from './ExpoAudioRecorder';

/** 2.4 MB, which is copied in a few milliseconds. */
const CLIP_DURATION_MS = 5 * 60_000;
const CLIP_DIRECTORY = 'replay';

/** A request in progress. */
interface Playback {
  readonly rate: number;
  readonly signal: AbortSignal;
  readonly reportPosition: (positionMs: number) => void;
}

/**
 * expo-audio cannot seek accurately in ADTS: it leaves ExoPlayer's constant-bitrate seeking off,
 * and does not ask AVFoundation for precise timing. So the frames from the requested position on
 * are copied to a clip in the cache, and the clip is played from its start.
 */
export class ExpoAudioPlayer implements AudioPlayer {
  private index: AdtsIndex | null = null;
  private clipCount = 0;

  constructor(private readonly documentFiles: FileStorage) {}

  playFile(request: PlaybackRequest, listener: PlaybackListener): Unsubscribe {
    const controller = new AbortController();
    const { signal } = controller;
    const reportPosition = (positionMs: number) => {
      if (!signal.aborted) listener.onPosition(positionMs);
    };
    this.playToEnd(request, { rate: request.rate, signal, reportPosition }).then(
      () => {
        if (!signal.aborted) listener.onEnd();
      },
      (error: unknown) => {
        if (signal.aborted) return;
        console.warn(`Playing "${request.filePath}" failed`, error);
        listener.onError();
      },
    );
    return () => controller.abort();
  }

  private async playToEnd({ filePath, positionMs }: PlaybackRequest, playback: Playback) {
    // Any other mode would stop a capture on iOS. This one also takes no audio focus on Android.
    await setAudioModeAsync(AUDIO_MODE);
    if (filePath.endsWith('.aac')) await this.playClips(filePath, positionMs, playback);
    else await playUri(this.documentFiles.getUri(filePath), positionMs, playback);
  }

  private async playClips(filePath: string, positionMs: number, playback: Playback) {
    if (this.index?.filePath !== filePath) this.index = new AdtsIndex(this.documentFiles, filePath);
    const { index } = this;
    const findFrame = (timeMs: number, reportedPositionMs: number) =>
      index.findFrame(timeMs, {
        signal: playback.signal,
        onProgress: () => playback.reportPosition(reportedPositionMs),
      });

    let start = await findFrame(positionMs, positionMs);
    while (!playback.signal.aborted) {
      const { byteOffset, timeMs } = start;
      const end = await findFrame(timeMs + CLIP_DURATION_MS, timeMs);
      if (end.byteOffset === 0) throw new Error(`filePath "${filePath}" has no ADTS frame`);
      if (end.byteOffset === byteOffset) return;
      const bytes = this.documentFiles.readBytes(filePath, byteOffset, end.byteOffset - byteOffset);
      await this.playClip(bytes, {
        ...playback,
        reportPosition: (clipPositionMs) => playback.reportPosition(timeMs + clipPositionMs),
      });
      start = end;
    }
  }

  private async playClip(bytes: Uint8Array, playback: Playback) {
    const directory = new Directory(Paths.cache, CLIP_DIRECTORY);
    // The app may have been killed during a replay.
    if (this.clipCount === 0 && directory.exists) directory.delete();
    directory.create({ idempotent: true });
    const clip = new File(directory, `clip-${++this.clipCount}.aac`);
    try {
      clip.write(bytes);
      await playUri(clip.uri, 0, playback);
    } finally {
      if (clip.exists) clip.delete();
    }
  }
}

/** Resolves when the file ends or `signal` aborts. */
async function playUri(uri: string, positionMs: number, playback: Playback): Promise<void> {
  const { rate, signal, reportPosition } = playback;
  if (signal.aborted) return;
  const player = createAudioPlayer(
    { uri },
    // Without `keepAudioSessionActive`, iOS deactivates the session that a capture also uses.
    { updateInterval: POSITION_REPORT_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let stopWaiting = () => {};
  try {
    await new Promise<void>((resolve, reject) => {
      stopWaiting = () => resolve();
      signal.addEventListener('abort', stopWaiting);
      player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) reject(new Error(status.error));
        else if (status.didJustFinish) resolve();
        else if (status.playing) reportPosition(status.currentTime * 1000);
      });
      player.setPlaybackRate(rate);
      // On iOS a seek's tolerances default to infinity.
      const seeking = positionMs > 0 ? player.seekTo(positionMs / 1000, 0, 0) : Promise.resolve();
      seeking.then(() => signal.aborted || player.play()).catch(reject);
    });
  } finally {
    signal.removeEventListener('abort', stopWaiting);
    player.pause();
    // `release` alone leaves the player registered on Android, which resumes it on foreground.
    player.remove();
    player.release();
  }
}
