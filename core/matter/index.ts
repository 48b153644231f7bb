import { parseManualCode } from './manualCode';
import { parseQrCode, QR_PREFIX } from './qrCode';
import { createFailure } from './setupCode';
import type { SetupCodeResult } from './setupCode';

export { formatManualCode } from './manualCode';
export { matchesDiscriminator } from './setupCode';
export type { SetupCode, SetupCodeFailure, SetupCodeResult } from './setupCode';

/** The capacity of the largest QR code. */
const MAX_TEXT_LENGTH = 4296;

/** Removes what people add when they type or paste a code. Dashes are digits in a QR payload. */
export function normalizeSetupCode(text: string): string {
  const code = text.trim().toUpperCase();
  return code.startsWith(QR_PREFIX) ? code : code.replace(/[\s\p{Pd}−]/gu, '');
}

/** Parses a Matter QR payload, or a typed code of 11 or 21 digits. Never throws. */
export function parseSetupCode(text: string): SetupCodeResult {
  if (text.length > MAX_TEXT_LENGTH) return createFailure('bad_length');
  const code = normalizeSetupCode(text);
  if (code === '') return createFailure('empty');
  if (code.startsWith(QR_PREFIX)) return parseQrCode(code);
  if (/^\d+$/.test(code)) return parseManualCode(code);
  return createFailure(/^\d/.test(code) ? 'bad_character' : 'not_matter');
}
