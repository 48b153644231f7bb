import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDefaultState, deviceStateSchema } from '../model';
import { applyReportToState } from './mirror';
import { parseFrame } from './reports';
import { CALLBACK } from './requests';

test('fuzzed payloads never throw and never produce an invalid state', () => {
  const number = fc.oneof(fc.nat(7), fc.nat(400), fc.double());
  const colorEntry = fc.tuple(
    fc.nat(1),
    fc.nat(110),
    fc.oneof(number, fc.tuple(fc.nat(370), fc.nat(110))),
    number,
  );
  const args = fc.oneof(
    fc.jsonValue(),
    fc.array(number, { maxLength: 3 }),
    fc.tuple(fc.constant(5), fc.nat(8), fc.array(colorEntry), fc.nat(20), fc.nat(1), fc.nat(110)),
  );
  fc.assert(
    fc.property(fc.constantFrom(...Object.values(CALLBACK)), args, (callbackName, callbackArgs) => {
      const { report } = parseFrame({ payload: { callbackName, callbackArgs } });
      const state = report
        ? applyReportToState(createDefaultState(), report)
        : createDefaultState();
      expect(deviceStateSchema.safeParse(state).error).toBeUndefined();
    }),
    { seed: 2027, numRuns: 10_000 },
  );
});
