import { z } from 'zod';
import { idSchema } from '../model';

export const homeParamsSchema = z.object({ homeId: idSchema });

export const memberSchema = z.object({
  userId: z.string(),
  email: z.string(),
  role: z.enum(['owner', 'member']),
});
export type Member = z.infer<typeof memberSchema>;
export const memberListSchema = z.array(memberSchema);

export const joinReplySchema = z.object({ homeId: idSchema });

export const bridgeReplySchema = z.object({ isLinked: z.boolean() });

export const bridgeGrantSchema = z.object({ homeId: idSchema, token: z.string() });
export type BridgeGrant = z.infer<typeof bridgeGrantSchema>;

export const HISTORY_RETENTION_DAYS = 35;
export const historyQuerySchema = z.object({
  days: z.coerce.number().int().min(1).max(HISTORY_RETENTION_DAYS).default(1),
});
