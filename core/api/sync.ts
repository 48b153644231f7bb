import { z } from 'zod';
import {
  deviceSchema,
  groupSchema,
  homeSchema,
  roomSchema,
  routineSchema,
  timestampSchema,
} from '../model';

export const pullQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^([0-9a-f-]{36}:\d{1,9},?)*$/, 'Expected the cursor of an earlier reply.')
    .default(''),
});

/** `homes` always lists every home of the account. The other lists hold changes since the cursor. */
export const pullReplySchema = z.object({
  homes: z.array(homeSchema),
  rooms: z.array(roomSchema),
  devices: z.array(deviceSchema),
  groups: z.array(groupSchema),
  routines: z.array(routineSchema),
  cursor: z.string(),
  serverTime: timestampSchema,
});
export type PullReply = z.infer<typeof pullReplySchema>;

export function formatCursor(revisionByHome: Map<string, number>): string {
  return [...revisionByHome].map(([homeId, revision]) => `${homeId}:${revision}`).join(',');
}

export function parseCursor(cursor: string): Map<string, number> {
  const matches = [...cursor.matchAll(/([0-9a-f-]{36}):(\d+)/g)];
  return new Map(matches.map(([, homeId = '', revision]) => [homeId, Number(revision)]));
}
