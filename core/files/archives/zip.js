/* eslint-disable no-bitwise -- an entry's flags */
// A zip is read from front to back, since Garmin's export holds zips too large to unpack at once.
// fflate's own reader gives no checksums, and takes a header inside such an entry for the next one.
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Inflate } from 'fflate';
import { Refusal } from '../../model/Refusal.js';
import { SLICE_BYTES, inflated, joined, uint32At } from './inflate.js';

const [ENTRY, SIZES, DIRECTORY, END] = [0x04034b50, 0x08074b50, 0x02014b50, 0x06054b50];
const [LOCKED, SIZES_FOLLOW] = [1, 8];
const [STORED, DEFLATED] = [0, 8];
const HEADER_BYTES = 30;
// The sizes after an entry take 16 or 24 bytes, and the next mark tells which.
const LOOK_AHEAD_BYTES = 28;

const uint16At = (bytes, at) => uint32At(bytes, at) & 0xffff;

export const isZip = bytes => [ENTRY, END].includes(uint32At(bytes, 0));

function readerOf(stream) {
  let held = new Uint8Array();
  return {
    async peek(count) {
      while (held.length < count) {
        const chunk = await stream();
        if (!chunk) throw new Refusal('fileDamaged');
        held = held.length ? joined([held, chunk]) : chunk;
      }
      return held;
    },
    take(count) {
      const taken = held.subarray(0, count);
      held = held.subarray(count);
      return taken;
    },
  };
}

/** The packed size, which a 64-bit zip keeps in an extra field. */
function statedSize(header, extras) {
  if (uint32At(header, 18) !== 0xffffffff) return uint32At(header, 18);
  let at = 0;
  while (at < extras.length && uint16At(extras, at) !== 1) at += 4 + uint16At(extras, at + 2);
  return uint32At(extras, at + 12);
}

const ofSize = (reader, size) => async () => {
  if (!size) return undefined;
  await reader.peek(1);
  const chunk = reader.take(Math.min(size, SLICE_BYTES));
  size -= chunk.length;
  return chunk;
};

/** An entry of unstated size ends at the first mark that is followed by its very size. */
function upToSizes(reader, onChecksum) {
  let size = 0;
  let hasEnded = false;
  return async () => {
    if (hasEnded) return undefined;
    const ahead = await reader.peek(LOOK_AHEAD_BYTES + 1);
    const searched = ahead.subarray(0, Math.min(ahead.length - LOOK_AHEAD_BYTES, SLICE_BYTES));
    const isEnd = at => uint32At(ahead, at) === SIZES && uint32At(ahead, at + 8) === size + at;
    let end = searched.indexOf(SIZES & 0xff);
    while (end >= 0 && !isEnd(end)) end = searched.indexOf(SIZES & 0xff, end + 1);
    size += searched.length;
    if (end < 0) return reader.take(searched.length);

    hasEnded = true;
    onChecksum(uint32At(ahead, end + 4));
    const isShort = [ENTRY, DIRECTORY].includes(uint32At(ahead, end + 16));
    return reader.take(end + (isShort ? 16 : 24)).subarray(0, end);
  };
}

async function nextEntry(reader) {
  const mark = uint32At(await reader.peek(4), 0);
  if (mark === DIRECTORY || mark === END) return null;
  if (mark !== ENTRY) throw new Refusal('fileDamaged');

  await reader.peek(HEADER_BYTES);
  const header = reader.take(HEADER_BYTES);
  const [flags, method, nameBytes, extraBytes] = [6, 8, 26, 28].map(at => uint16At(header, at));
  await reader.peek(nameBytes + extraBytes);
  const [path, extras] = [utf8toStringLoose(reader.take(nameBytes)), reader.take(extraBytes)];
  const entry = {
    path,
    checksum: uint32At(header, 14),
    packed:
      flags & SIZES_FOLLOW
        ? upToSizes(reader, checksum => (entry.checksum = checksum))
        : ofSize(reader, statedSize(header, extras)),
    unpack(stream) {
      if (flags & LOCKED || ![STORED, DEFLATED].includes(method)) throw new Refusal('filePacked');
      return method === STORED ? stream : inflated(stream, Inflate);
    },
  };
  return entry;
}

/**
 * Awaits `visit({path, packed, unpack, checksum})` for each entry. `checksum` is known once the
 * `packed` stream has been read to its end.
 */
export async function forEachEntry(stream, visit, pause) {
  const reader = readerOf(stream);
  for (let entry = await nextEntry(reader); entry; entry = await nextEntry(reader)) {
    await visit(entry);
    do await pause();
    while (await entry.packed());
  }
}
