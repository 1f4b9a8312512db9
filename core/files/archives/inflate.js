/* eslint-disable no-bitwise -- checksums */
// A stream is a function that resolves to its next bytes, and to nothing at its end.
import { crc32 } from '@exodus/bytes/crc.js';
import { sumBy } from 'es-toolkit';
import { Gunzip } from 'fflate';
import { Refusal } from '../../model/Refusal.js';

const LARGEST_MB = 25;
export const LARGEST_BYTES = LARGEST_MB * 2 ** 20;
// A slice can unpack to a thousand times its size before the limit is checked again.
export const SLICE_BYTES = 4000;
const CHECKED_BYTES = 2 ** 19;

export const tooLarge = () => new Refusal('fileTooLarge', { largestMb: LARGEST_MB });

export const uint32At = (bytes, at) =>
  (bytes[at] | (bytes[at + 1] << 8) | (bytes[at + 2] << 16) | (bytes[at + 3] << 24)) >>> 0;

export function joined(chunks) {
  const whole = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}

export function streamOf(bytes) {
  let at = 0;
  return async () => (at < bytes.length ? bytes.subarray(at, (at += SLICE_BYTES)) : undefined);
}

/** @param Unpacker one of fflate's streaming classes */
export function inflated(stream, Unpacker) {
  const ready = [];
  const unpacker = new Unpacker(chunk => ready.push(chunk));
  let hasEnded = false;
  return async () => {
    while (!ready.length && !hasEnded) {
      const chunk = await stream();
      hasEnded = !chunk;
      try {
        unpacker.push(chunk ?? new Uint8Array(), hasEnded);
      } catch {
        throw new Refusal('fileDamaged');
      }
    }
    return ready.shift();
  };
}

/** All of a stream, unless that is more than one file may hold. */
export async function collected(stream, pause) {
  const chunks = [];
  let size = 0;
  for (let chunk = await stream(); chunk; chunk = await stream()) {
    size += chunk.length;
    if (size > LARGEST_BYTES) throw tooLarge();
    chunks.push(chunk);
    await pause();
  }
  return joined(chunks);
}

/** fflate checks no checksum, and a flipped bit often unpacks to other figures. */
export async function checked(bytes, stated, pause) {
  const firstEnd = (bytes.length % CHECKED_BYTES) + CHECKED_BYTES;
  let checksum = crc32(bytes.subarray(0, firstEnd));
  for (let at = firstEnd; at < bytes.length; at += CHECKED_BYTES) {
    await pause();
    // A CRC carries on from an earlier one when that is folded into the next four bytes.
    const part = bytes.slice(at, at + CHECKED_BYTES);
    new DataView(part.buffer).setUint32(0, uint32At(part, 0) ^ checksum, true);
    checksum = crc32(part);
  }
  if (checksum !== stated) throw new Refusal('fileDamaged');
  await pause();
  return bytes;
}

/** The file in a .gz, as Strava exports each activity. Any other bytes come back as they are. */
export async function gunzipped(bytes, pause) {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return bytes;
  const content = await collected(inflated(streamOf(bytes), Gunzip), pause);
  return checked(content, uint32At(bytes, bytes.length - 8), pause);
}
