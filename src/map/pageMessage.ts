/** The messages from the page to the app, sent as JSON. */
import { z } from 'zod';

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('updateApplied') }),
  z.object({
    type: z.literal('tileRequest'),
    requestId: z.int(),
    z: z.int(),
    x: z.int(),
    y: z.int(),
  }),
]);

export type PageMessage = z.infer<typeof pageMessageSchema>;
export type TileRequest = Extract<PageMessage, { type: 'tileRequest' }>;

/** Returns null unless `text` is a `PageMessage`. */
export function parsePageMessage(text: string): PageMessage | null {
  try {
    return pageMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
