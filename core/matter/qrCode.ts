import { chunk } from 'es-toolkit';
import { createFailure, getShortDiscriminator, isPayloadValid } from './setupCode';
import type { SetupCodeResult } from './setupCode';

export const QR_PREFIX = 'MT:';

const BASE38_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-.';
const BYTE_COUNT_BY_GROUP_LENGTH: Partial<Record<number, number>> = { 5: 3, 4: 2, 2: 1 };
const PAYLOAD_BYTE_COUNT = 11;

function decodeBase38(text: string): number[] | null {
  const digits = [...text].map((character) => BASE38_ALPHABET.indexOf(character));
  if (digits.includes(-1)) return null;
  const bytes: number[] = [];
  for (const group of chunk(digits, 5)) {
    const byteCount = BYTE_COUNT_BY_GROUP_LENGTH[group.length];
    const value = group.reduceRight((total, digit) => total * BASE38_ALPHABET.length + digit, 0);
    if (byteCount === undefined || value >= 256 ** byteCount) return null;
    for (let index = 0; index < byteCount; index++) bytes.push((value >> (8 * index)) & 0xff);
  }
  return bytes;
}

/** Reads `width` bits from bit `offset`, least significant first. */
function readBits(bytes: number[], offset: number, width: number): number {
  let value = 0;
  for (let bit = offset + width - 1; bit >= offset; bit--) {
    value = value * 2 + (((bytes[bit >> 3] ?? 0) >> (bit & 7)) & 1);
  }
  return value;
}

function parsePayload(text: string): SetupCodeResult {
  const bytes = decodeBase38(text);
  if (!bytes || bytes.length < PAYLOAD_BYTE_COUNT) return createFailure('bad_payload');
  const version = readBits(bytes, 0, 3);
  const vendorId = readBits(bytes, 3, 16);
  const productId = readBits(bytes, 19, 16);
  const discriminator = readBits(bytes, 45, 12);
  const passcode = readBits(bytes, 57, 27);
  if (version !== 0 || !isPayloadValid(passcode, vendorId, productId)) {
    return createFailure('bad_payload');
  }
  return {
    ok: true,
    passcode,
    shortDiscriminator: getShortDiscriminator(discriminator),
    discriminator,
  };
}

/** A code can join several payloads with `*`. One bad payload fails all, and the first is used. */
export function parseQrCode(code: string): SetupCodeResult {
  const results = code.slice(QR_PREFIX.length).split('*').map(parsePayload);
  return results.find((result) => !result.ok) ?? results[0] ?? createFailure('bad_payload');
}
