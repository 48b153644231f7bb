import { z } from 'zod';

export const resultReasonSchema = z.enum([
  // With `ok`.
  'kept_on',
  // With `offline`.
  'outlet_unreachable',
  'signed_out',
  'other_account',
  'no_internet',
  'server_unreachable',
  'no_bridge',
  // With `failed`.
  'timeout',
  'refused',
  'unsupported',
  'faceplate_offline',
  'updating',
  'up_to_date',
  'removed',
  'empty_group',
]);
export type ResultReason = z.infer<typeof resultReasonSchema>;

export const commandResultSchema = z.object({
  result: z.enum(['ok', 'offline', 'failed']),
  reason: resultReasonSchema.optional(),
});
export type CommandResult = z.infer<typeof commandResultSchema>;

export const OK_RESULT: CommandResult = { result: 'ok' };

export function createFailedResult(reason: ResultReason): CommandResult {
  return { result: 'failed', reason };
}

export function createOfflineResult(reason: ResultReason): CommandResult {
  return { result: 'offline', reason };
}
