import { z } from 'zod';

interface NumberRules {
  min: number;
  max: number;
  unit: string;
  isInteger?: boolean;
}

/** Parses a number as people type it: decimal comma or point, any dash, spaces, and its unit. */
export function createNumberInputSchema({
  min,
  max,
  unit,
  isInteger,
}: NumberRules): z.ZodType<number, string> {
  return z.string().transform((typedText, context) => {
    const rejectInput = (message: string): never => {
      context.addIssue(message);
      return z.NEVER;
    };
    const text = typedText
      .replace(unit, '')
      .trim()
      .replace(/^[\p{Pd}−]\s*/u, '-')
      .replaceAll(',', '.');
    if (text.split('.').length > 2) return rejectInput('Use one decimal mark at most, like 1.5.');
    if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(text)) return rejectInput('Enter a number.');
    const value = Number(text);
    if (isInteger && !Number.isInteger(value)) return rejectInput('Use a whole number.');
    if (value < min || value > max)
      return rejectInput(`Use a number from ${min} to ${max} ${unit}.`);
    return value;
  });
}
