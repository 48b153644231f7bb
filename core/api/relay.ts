import { z } from 'zod';
import { commandSchema, idSchema } from '../model';
import type { Command } from '../model';

const routingSchema = z.object({
  /** Required only if several of the account's homes hold the device. */
  homeId: idSchema.optional(),
  /** Epoch milliseconds on the server's clock after which the command must not be written. */
  deadline: z.number().optional(),
});
export type RelayBody = Command & z.infer<typeof routingSchema>;

function addRoutingFields(option: z.ZodObject): z.ZodObject {
  return option.extend(routingSchema.shape);
}

const [firstOption, ...otherOptions] = commandSchema.options;

// `commandSchema.and(routingSchema)` accepts the same, but is the relay's largest cost per command.
export const relayBodySchema = z.discriminatedUnion('property', [
  addRoutingFields(firstOption),
  ...otherOptions.map(addRoutingFields),
]) as z.ZodType as z.ZodType<RelayBody>;
