import { z } from 'zod';
import { stopReasonSchema } from '../recording';

export const FORMAT_VERSION = 1;
/** One year. A larger `t` is the result of an edit, and can exceed the range of `Date`. */
export const MAXIMUM_ELAPSED_MS = 365 * 24 * 3600 * 1000;

const recordedSettingsSchema = z.object({
  units: z.enum(['ft_kt', 'ft_mph', 'm_kmh']),
  headingRef: z.enum(['magnetic', 'true']),
  /** The source in use, which differs from the setting if the device lacks the sensor. */
  headingSource: z.enum(['gps', 'magnetometer']),
  /** The source in use, which differs from the setting if the device lacks the sensor. */
  altSource: z.enum(['gps', 'baro']),
  qnhHpa: z.number(),
  windFromDeg: z.number(),
  /** In knots. */
  windSpeed: z.number(),
  pitchZeroDeg: z.number(),
  rollOffsetDeg: z.number(),
  magHeadingOffsetDeg: z.number(),
  /** East-positive, in whole degrees. */
  magVarDeg: z.number().nullable(),
});

/** The settings that give a row's values their meaning. */
export type RecordedSettings = Readonly<z.infer<typeof recordedSettingsSchema>>;

/** Milliseconds since the start, as in the data file. */
const t = z.number().min(0).max(MAXIMUM_ELAPSED_MS);

// The user can edit the file, so a path in it must not lead to any other file.
const fileName = z.string().regex(/^[^/\\]+\.(aac|caf)$/);
const capturePath = z.string().regex(/^\w+\/recording-[\w-]+\.(aac|caf)$/);

const metadataEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('start'),
    formatVersion: z.int(),
    id: z.string(),
    name: z.string(),
    startedAt: z.iso.datetime(),
  }),
  z.object({ type: z.literal('settings'), t, settings: recordedSettingsSchema }),
  z.object({
    type: z.literal('attitude'),
    t,
    status: z.enum(['aligning', 'valid', 'degraded', 'failed']),
    reason: z.string().nullable(),
  }),
  z.object({ type: z.literal('peakG'), peakG: z.number() }),
  z.object({ type: z.literal('audioStart'), t, fileName, capturePath }),
  z.object({ type: z.literal('audioEnd'), t, fileName }),
  z.object({
    type: z.literal('end'),
    t,
    state: z.enum(['complete', 'interrupted']),
    stopReason: stopReasonSchema.nullable(),
    peakG: z.number().nullable(),
    trackOutline: z.string(),
  }),
  z.object({ type: z.literal('rename'), name: z.string() }),
]);

/** One line of the metadata file. The file is only appended to, so a kill damages one line at most. */
export type MetadataEvent = Readonly<z.infer<typeof metadataEventSchema>>;

export type MetadataEventOf<Type extends MetadataEvent['type']> = Extract<
  MetadataEvent,
  { type: Type }
>;

export function formatEventLines(events: readonly MetadataEvent[]): string {
  return events.map((event) => `${JSON.stringify(event)}\n`).join('');
}

/** Skips every line that is incomplete, invalid or of an unknown type. */
export function parseEventLines(text: string): MetadataEvent[] {
  return text.split('\n').flatMap((line) => parseEventLine(line.trim()) ?? []);
}

function parseEventLine(line: string): MetadataEvent | undefined {
  if (line === '') return undefined;
  try {
    return metadataEventSchema.safeParse(JSON.parse(line)).data;
  } catch {
    return undefined;
  }
}
