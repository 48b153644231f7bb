export type SetupCodeFailure =
  'empty' | 'not_matter' | 'bad_character' | 'bad_length' | 'bad_check_digit' | 'bad_payload';

export interface SetupCode {
  ok: true;
  /** A secret: never log, store or sync it. */
  passcode: number;
  /** The top 4 bits of the discriminator. */
  shortDiscriminator: number;
  /** All 12 bits. Only a QR code has them. */
  discriminator?: number;
}

export type SetupCodeResult = SetupCode | { ok: false; reason: SetupCodeFailure };

const MAX_PASSCODE = 99_999_998;
const EQUAL_DIGITS_STEP = 11_111_111;
const SEQUENTIAL_PASSCODES = [12_345_678, 87_654_321];
const MAX_VENDOR_ID = 0xfff4;
const MAX_PRODUCT_ID = 0xffff;

export function createFailure(reason: SetupCodeFailure): SetupCodeResult {
  return { ok: false, reason };
}

export function isPayloadValid(passcode: number, vendorId: number, productId: number): boolean {
  return (
    passcode <= MAX_PASSCODE &&
    passcode % EQUAL_DIGITS_STEP !== 0 &&
    !SEQUENTIAL_PASSCODES.includes(passcode) &&
    vendorId <= MAX_VENDOR_ID &&
    productId <= MAX_PRODUCT_ID &&
    (productId !== 0 || vendorId === 0)
  );
}

export function getShortDiscriminator(discriminator: number): number {
  return discriminator >> 8;
}

export function matchesDiscriminator(code: SetupCode, announcedDiscriminator: number): boolean {
  return code.discriminator === undefined
    ? code.shortDiscriminator === getShortDiscriminator(announcedDiscriminator)
    : code.discriminator === announcedDiscriminator;
}
