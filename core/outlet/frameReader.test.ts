import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFrameReader } from './frameReader';

const RUN_OPTIONS = { seed: 2027, numRuns: 300 };
const frameArbitrary = fc.record({
  packetID: fc.nat(),
  text: fc.string({ unit: 'grapheme' }),
  braces: fc.stringMatching(/^[{}"\\]*$/),
});

test('frames are read back however they are split and joined', () => {
  fc.assert(
    fc.property(
      fc.array(frameArbitrary),
      fc.constantFrom('', '\n', '\r\n'),
      fc.integer({ min: 1, max: 200 }),
      (frames, separator, chunkLength) => {
        const bytes = Buffer.from(frames.map((frame) => JSON.stringify(frame)).join(separator));
        const readFrames = [];
        const readChunk = createFrameReader((frame) => readFrames.push(frame));
        for (let offset = 0; offset < bytes.length; offset += chunkLength)
          readChunk(bytes.subarray(offset, offset + chunkLength));
        expect(readFrames).toEqual(frames);
      },
    ),
    RUN_OPTIONS,
  );
});

test('random bytes after a frame do not damage it', () => {
  fc.assert(
    fc.property(frameArbitrary, fc.uint8Array(), (frame, noise) => {
      const readFrames = [];
      attempt(() =>
        createFrameReader((value) => readFrames.push(value))(
          Buffer.concat([Buffer.from(JSON.stringify(frame)), noise]),
        ),
      );
      expect(readFrames[0]).toEqual(frame);
    }),
    RUN_OPTIONS,
  );
});

test('a frame that never ends is refused at 64 kB', () => {
  expect(() => createFrameReader(() => {})(Buffer.from('['.repeat(70_000)))).toThrow(RangeError);
});
