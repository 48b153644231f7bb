import { z } from 'zod';
import { commandSchema, idSchema } from '../model';

export const relayBodySchema = commandSchema.and(
  z.object({
    /** Required only if several of the account's homes hold the device. */
    homeId: idSchema.optional(),
    /** Epoch milliseconds on the server's clock after which the command must not be written. */
    deadline: z.number().optional(),
  }),
);
export type RelayBody = z.infer<typeof relayBodySchema>;
