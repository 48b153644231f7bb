import { z } from 'zod';
import { timestampSchema } from '../model';

/** Crockford's base 32, which leaves out the letters that are misread as digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 8;

/** An invite, bridge or reset code, as a person types it. */
export const typedCodeSchema = z
  .string()
  .overwrite((text) =>
    text
      .toUpperCase()
      .replace(/[\s\p{Pd}−]/gu, '')
      .replace(/[IL]/g, '1')
      .replaceAll('O', '0'),
  )
  .regex(
    new RegExp(`^[0-9A-Z]{${CODE_LENGTH}}$`),
    `A code has ${CODE_LENGTH} letters and digits, like 7K2M-9QX4.`,
  );

export const codeBodySchema = z.object({ code: typedCodeSchema });

export const issuedCodeSchema = z.object({ code: z.string(), expiresAt: timestampSchema });
export type IssuedCode = z.infer<typeof issuedCodeSchema>;
