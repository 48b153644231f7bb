import { normalizeSetupCode, parseSetupCode } from '@sconce/core/matter';
import type { SetupCode, SetupCodeFailure } from '@sconce/core/matter';
import { z } from 'zod';

/** It holds the passcode, so it lives only in a screen's state. */
export type EnteredCode = SetupCode & { text: string };

const FAILURE_MESSAGES: Record<SetupCodeFailure, string> = {
  empty: 'Enter the 11-digit code.',
  not_matter: 'That isn’t a Matter code. Look for the one beside the Matter logo.',
  bad_character: 'A Matter code has digits only.',
  bad_length: 'A Matter code has 11 digits, or sometimes 21. Check that none is missing.',
  bad_check_digit: 'One of the digits is wrong. Check the code and try again.',
  bad_payload: 'That code can’t be used for Matter setup.',
};

export const enteredCodeSchema = z.string().transform((text, context): EnteredCode => {
  const result = parseSetupCode(text);
  if (result.ok) return { ...result, text: normalizeSetupCode(text) };
  context.addIssue(FAILURE_MESSAGES[result.reason]);
  return z.NEVER;
});
