import { attempt } from 'es-toolkit';
import type { z } from 'zod';

/** Returns undefined if `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  const [, json] = attempt((): unknown => JSON.parse(text));
  return schema.safeParse(json).data;
}
