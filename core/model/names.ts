import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// Bounds the storage of a name: one grapheme can hold any number of combining marks.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

// PostgreSQL's jsonb rejects NUL and unpaired surrogates.
const UNSTORABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;

function createOptionalNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((name) => name.replace(/\s+/g, ' ').trim())
    .refine((name) => !UNSTORABLE_CHARACTER.test(name), 'Remove the hidden characters.')
    .refine(
      (name) =>
        name.length <= maxLength ||
        (name.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME &&
          countGraphemes(name) <= maxLength),
      `Use ${maxLength} characters or fewer.`,
    );
}

function createNameSchema(maxLength: number): z.ZodString {
  return createOptionalNameSchema(maxLength).min(1, 'Enter a name.');
}

export const homeNameSchema = createNameSchema(40);
export const roomNameSchema = createNameSchema(30);
export const optionalRoomNameSchema = createOptionalNameSchema(30);
export const deviceNameSchema = createNameSchema(40);
export const groupNameSchema = createNameSchema(40);
export const socketNameSchema = createOptionalNameSchema(30);
