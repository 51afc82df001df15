import { z } from 'zod';

import { idSchema } from '../schemas';

// The WebSocket protocol, described in docs/sync.md.

export const LIVE_PATH = '/v1/live';
export const HEARTBEAT_INTERVAL_MS = 20_000;

export const CLOSE_CODES = {
  /** The client may have missed a change: it must reconnect and sync. */
  resync: 4000,
  unauthorized: 4401,
} as const;

/** The client's first and only message. A URL would leak the token into proxy logs. */
export const authenticateMessageSchema = z.object({
  type: z.literal('authenticate'),
  token: z.string(),
});
export type AuthenticateMessage = z.infer<typeof authenticateMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('trip'), tripId: idSchema, version: z.int() }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
