import type { FileStorage } from '../../services/recordingServices';
import { finishChunk, type TaskOptions } from './task';

/** About a minute of audio. */
const CHUNK_SIZE_BYTES = 512 * 1024;
const HEADER_SIZE_BYTES = 7;
const SAMPLES_PER_BLOCK = 1024;
/** By the header's sampling frequency index. */
const SAMPLE_RATES_HZ = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];

export interface FrameBoundary {
  readonly byteOffset: number;
  readonly timeMs: number;
}

/** Locates times in an ADTS AAC file, whose frames vary in size, by reading the frame headers. */
export class AdtsIndex {
  /** One for each chunk that has been read, so that no chunk is read twice to get past it. */
  private readonly checkpoints: FrameBoundary[] = [{ byteOffset: 0, timeMs: 0 }];

  constructor(
    private readonly files: FileStorage,
    readonly filePath: string,
  ) {}

  /** Returns the start of the frame at `timeMs`, or the end of the last whole frame. */
  async findFrame(timeMs: number, options: TaskOptions = {}): Promise<FrameBoundary> {
    const { checkpoints } = this;
    let boundary = checkpoints.findLast((point) => point.timeMs <= timeMs) ?? checkpoints[0];
    for (;;) {
      const nextBoundary = this.skipFrames(boundary, timeMs);
      if (nextBoundary.byteOffset === boundary.byteOffset) return boundary;
      boundary = nextBoundary;
      if (boundary.timeMs > checkpoints[checkpoints.length - 1].timeMs) checkpoints.push(boundary);
      await finishChunk(options, boundary.timeMs / timeMs);
    }
  }

  /** Skips the whole frames of one chunk that end no later than `limitMs`. */
  private skipFrames(start: FrameBoundary, limitMs: number): FrameBoundary {
    const bytes = this.files.readBytes(this.filePath, start.byteOffset, CHUNK_SIZE_BYTES);
    let index = 0;
    let { timeMs } = start;
    while (index + HEADER_SIZE_BYTES <= bytes.length) {
      const hasSyncWord = bytes[index] === 0xff && (bytes[index + 1] & 0xf6) === 0xf0;
      const sampleRateHz = SAMPLE_RATES_HZ[(bytes[index + 2] >> 2) & 0x0f];
      const frameSizeBytes =
        ((bytes[index + 3] & 0x03) << 11) | (bytes[index + 4] << 3) | (bytes[index + 5] >> 5);
      if (!hasSyncWord || !sampleRateHz || frameSizeBytes < HEADER_SIZE_BYTES) break;

      const blockCount = (bytes[index + 6] & 0x03) + 1;
      const endMs = timeMs + (1000 * blockCount * SAMPLES_PER_BLOCK) / sampleRateHz;
      if (endMs > limitMs || index + frameSizeBytes > bytes.length) break;
      index += frameSizeBytes;
      timeMs = endMs;
    }
    return { byteOffset: start.byteOffset + index, timeMs };
  }
}
