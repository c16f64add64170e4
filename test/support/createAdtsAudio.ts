export const ADTS_FRAME_DURATION_MS = 1024 / 44.1;

/** Frames of 44.1 kHz mono AAC in varying sizes. Each payload starts with the frame's index. */
export function createAdtsAudio(frameCount) {
  const frames = Array.from({ length: frameCount }, (_, frameIndex) => {
    const size = 20 + ((frameIndex * 37) % 300);
    const frame = Buffer.alloc(size, 0xff);
    frame.set([0xff, 0xf1, 0x50, 0x40, size >> 3, ((size & 7) << 5) | 0x1f, 0xfc]);
    frame.writeUInt32BE(frameIndex, 7);
    return frame;
  });
  return new Uint8Array(Buffer.concat(frames));
}

export function readAdtsFrameIndex(bytes, byteOffset = 0) {
  return Buffer.from(bytes).readUInt32BE(byteOffset + 7);
}
