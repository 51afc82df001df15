export const NOTIFICATION_CHANNEL = 'duru_live';

/** What servers tell each other. `LIMITS.membersPerTrip` keeps it under NOTIFY's 8,000 bytes. */
export type Notification =
  | { type: 'trip'; tripId: string; version: number; accountIds: string[] }
  | { type: 'disconnect'; accountId: string };
