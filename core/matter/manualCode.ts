import { createFailure, isPayloadValid } from './setupCode';
import type { SetupCode, SetupCodeResult } from './setupCode';

const SHORT_LENGTH = 11;
const LONG_LENGTH = 21;
const PASSCODE_LOW_RANGE = 2 ** 14;

const VERHOEFF_PERMUTATION = '1576283094';

/** Multiplies in the dihedral group D5, where 0 to 4 are rotations and 5 to 9 reflections. */
function multiplyDihedral(left: number, right: number): number {
  const rotation = (left < 5 ? left + right : left - right + 10) % 5;
  return left < 5 === right < 5 ? rotation : rotation + 5;
}

function hasValidVerhoeffDigit(digits: string): boolean {
  const checksum = [...digits].reverse().reduce((product, digit, position) => {
    let permuted = Number(digit);
    for (let count = 0; count < position % 8; count++) {
      permuted = Number(VERHOEFF_PERMUTATION[permuted]);
    }
    return multiplyDihedral(product, permuted);
  }, 0);
  return checksum === 0;
}

export function parseManualCode(digits: string): SetupCodeResult {
  if (digits.length !== SHORT_LENGTH && digits.length !== LONG_LENGTH) {
    return createFailure('bad_length');
  }
  if (!hasValidVerhoeffDigit(digits)) return createFailure('bad_check_digit');

  const readNumber = (start: number, end: number): number => Number(digits.slice(start, end));
  const isLong = digits.length === LONG_LENGTH;
  const header = readNumber(0, 1);
  const packedBits = readNumber(1, 6);
  const passcode = readNumber(6, 10) * PASSCODE_LOW_RANGE + (packedBits % PASSCODE_LOW_RANGE);
  const vendorId = isLong ? readNumber(10, 15) : 0;
  const productId = isLong ? readNumber(15, 20) : 0;

  const hasLongFlag = header >= 4;
  const isWellFormed = header <= 7 && hasLongFlag === isLong && packedBits <= 0xffff;
  if (!isWellFormed || !isPayloadValid(passcode, vendorId, productId)) {
    return createFailure('bad_payload');
  }
  const shortDiscriminator = (header % 4) * 4 + Math.floor(packedBits / PASSCODE_LOW_RANGE);
  return { ok: true, passcode, shortDiscriminator };
}

/** Returns the 11-digit form of any code, grouped as it is printed. Home apps accept it typed. */
export function formatManualCode({ passcode, shortDiscriminator }: SetupCode): string {
  const packedBits =
    (shortDiscriminator % 4) * PASSCODE_LOW_RANGE + (passcode % PASSCODE_LOW_RANGE);
  const digits =
    String(Math.floor(shortDiscriminator / 4)) +
    String(packedBits).padStart(5, '0') +
    String(Math.floor(passcode / PASSCODE_LOW_RANGE)).padStart(4, '0');
  const checkDigit = [...'0123456789'].find((digit) => hasValidVerhoeffDigit(digits + digit));
  return `${digits.slice(0, 4)}-${digits.slice(4, 7)}-${digits.slice(7)}${checkDigit}`;
}
