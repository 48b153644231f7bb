import { JSONParser } from '@streamparser/json';
import { LIMITS } from '../model';

// The size limit is checked between slices, so a single large chunk cannot bypass it.
const SLICE_BYTES = 1024;

/**
 * Splits a TCP stream into JSON values, which may arrive split or joined with no separator.
 * The returned function throws on malformed or oversized input. The stream is unusable after that.
 */
export function createFrameReader(onFrame: (frame: unknown) => void): (chunk: Uint8Array) => void {
  const parser = new JSONParser({ separator: '', paths: ['$'] });
  let pendingByteCount = 0;
  parser.onValue = ({ value }) => {
    pendingByteCount = 0;
    onFrame(value);
  };
  return (chunk) => {
    for (let offset = 0; offset < chunk.length; offset += SLICE_BYTES) {
      const slice = chunk.subarray(offset, offset + SLICE_BYTES);
      pendingByteCount += slice.length;
      if (pendingByteCount > LIMITS.outletFrameBytes) {
        throw new RangeError(`Frame exceeds ${LIMITS.outletFrameBytes} bytes`);
      }
      parser.write(slice);
    }
  };
}
