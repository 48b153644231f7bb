import { ManualPairingCodeCodec, QrPairingCodeCodec } from '@matter/types';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatManualCode, parseSetupCode } from '.';

const RUN_OPTIONS = { seed: 2027, numRuns: 500 };

const payloadArbitrary = fc.record({
  version: fc.constant(0),
  vendorId: fc.integer({ min: 1, max: 0xfff4 }),
  productId: fc.integer({ min: 1, max: 0xffff }),
  flowType: fc.nat(2),
  discoveryCapabilities: fc.constantFrom(2, 4, 6),
  discriminator: fc.nat(4095),
  passcode: fc.integer({ min: 1, max: 99_999_998 }),
});

test.each(['34970112332', '3497-011-2332', '3497 011 2332', ' 3497–011–2332\r\n'])(
  '%j is accepted',
  (text) => {
    expect(parseSetupCode(text)).toEqual({ ok: true, passcode: 20202021, shortDiscriminator: 15 });
  },
);

test.each([
  ['34970112333', 'bad_check_digit'],
  ['20202021', 'bad_length'],
  ['https://example.com/menu', 'not_matter'],
  ['3497O112332', 'bad_character'],
  ['MT:0000', 'bad_payload'],
  ['36729949321', 'bad_payload'],
  ['  ', 'empty'],
])('%j is refused as %s', (text, reason) => {
  expect(parseSetupCode(text)).toEqual({ ok: false, reason });
});

test('QR codes that @matter/types encodes are read back', () => {
  fc.assert(
    fc.property(payloadArbitrary, (payload) => {
      const { passcode, discriminator } = payload;
      expect(parseSetupCode(QrPairingCodeCodec.encode([payload]))).toEqual({
        ok: true,
        passcode,
        discriminator,
        shortDiscriminator: discriminator >> 8,
      });
    }),
    RUN_OPTIONS,
  );
});

test('typed codes of both lengths that @matter/types encodes are read back', () => {
  fc.assert(
    fc.property(payloadArbitrary, (payload) => {
      expect(parseSetupCode(ManualPairingCodeCodec.encode(payload))).toEqual({
        ok: true,
        passcode: payload.passcode,
        shortDiscriminator: payload.discriminator >> 8,
      });
    }),
    RUN_OPTIONS,
  );
});

test('random 11-digit codes are accepted exactly when @matter/types accepts them', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{11}$/), (digits) => {
      // @matter/types does not enforce the limit of 65535 on digits 2 to 6.
      fc.pre(Number(digits.slice(1, 6)) <= 65_535);
      const [, decoded] = attempt(() => ManualPairingCodeCodec.decode(digits));
      expect(parseSetupCode(digits).passcode).toBe(decoded?.passcode);
    }),
    { ...RUN_OPTIONS, numRuns: 3000 },
  );
});

test('the typed form of a QR code is the one that @matter/types prints', () => {
  fc.assert(
    fc.property(payloadArbitrary, (payload) => {
      const { passcode, discriminator } = payload;
      const typedCode = formatManualCode(parseSetupCode(QrPairingCodeCodec.encode([payload])));
      expect(typedCode.replaceAll('-', '')).toBe(
        ManualPairingCodeCodec.encode({ passcode, discriminator }),
      );
    }),
    RUN_OPTIONS,
  );
});

test('fuzzed text gives a reason or a passcode in range, and never throws', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^MT:[0-9A-Z.*-]{0,40}$/),
    fc.stringMatching(/^MT:[0-9A-Z.-]{19}$/),
    fc.stringMatching(/^\d{21}$/),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const result = parseSetupCode(text);
      return result.ok
        ? result.passcode >= 1 && result.passcode <= 99_999_998
        : result.reason.length > 0;
    }),
    { ...RUN_OPTIONS, numRuns: 5000 },
  );
});
