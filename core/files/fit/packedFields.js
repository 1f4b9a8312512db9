/* eslint-disable no-bitwise -- the FIT library leaves fields of twelve bits as bytes */
const TWELVE_BITS = 0xfff;
const TICKS_PER_S = 1024;

/** The library gives a byte of 255 as null. */
function twelveBitsAt(bytes, index) {
  const at = (index * 3) >> 1;
  const pair = (bytes[at] ?? 255) | ((bytes[at + 1] ?? 255) << 8);
  return (pair >> (index % 2 ? 4 : 0)) & TWELVE_BITS;
}

/** A count of which only the last twelve bits were written. */
const countedOn = (count, lastBits) => count + ((lastBits - count) & TWELVE_BITS);

/** Reads, record by record, the speed and distance that foot pods pack into one field. */
export function packedMotionReader() {
  let sixteenthsM = 0;
  return bytes => {
    if (!bytes?.some?.(Number.isFinite)) return null;
    sixteenthsM = countedOn(sixteenthsM, twelveBitsAt(bytes, 1));
    return { speedMps: twelveBitsAt(bytes, 0) / 100, distanceM: sixteenthsM / 16 };
  };
}

/** A strap's stored beats as points. A message with a timestamp ties the strap's clock to the watch's. */
export function pointsOfBeats(messages) {
  let [ticks, zeroMs] = [0, NaN];
  return messages.flatMap(message => {
    const [times, rates] = [message.event_timestamp, message.filtered_bpm].map(each =>
      [each ?? []].flat(),
    );
    if (message.timestamp) {
      zeroMs = Number(message.timestamp) + ((message.fractional_timestamp ?? 0) - times[0]) * 1000;
    }
    return rates.map((hr, index) => {
      const packed = message.event_timestamp12;
      ticks = packed ? countedOn(ticks, twelveBitsAt(packed, index)) : times[index] * TICKS_PER_S;
      return { atMs: zeroMs + (ticks / TICKS_PER_S) * 1000, hr };
    });
  });
}
