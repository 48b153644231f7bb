import { z } from 'zod';

/** Outlets send some numbers as strings. */
export const wireNumber = z.union([
  z.number(),
  z
    .string()
    .regex(/^-?\d{1,15}(\.\d+)?$/)
    .transform(Number),
]);

export const wireFlag = z.literal([0, 1, true, false, '0', '1']).transform((flag) => +flag === 1);

export const wirePercent = wireNumber.pipe(z.number().min(0).max(100)).transform(Math.round);

/** Reads an invalid optional field as absent, so that it does not discard the rest of its frame. */
export function ignoreInvalid<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}
