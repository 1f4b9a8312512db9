/* eslint-disable no-bitwise -- message headers are bit fields */
// The FIT library decodes a file in one go, which takes a phone over a second for a long ride.
// So a file is cut between messages into small FIT files, and the screen can draw between them.
import { FitEncoder } from 'fit-file-parser/encoder';
import { Refusal } from '../../model/Refusal.js';

const SLICE_BYTES = 6000;
const BARE_HEADER_BYTES = 12;
const CHECKSUM_BYTES = 2;
const TIMESTAMP_FIELD = 253;
const COMPRESSED = 0x80;
const DEFINITION = 0x40;
const DEVELOPER_FIELDS = 0x20;

function definitionAt(bytes, start) {
  const definition = {
    dataBytes: 0,
    timed: false,
    timeFirst: bytes[start + 6] === TIMESTAMP_FIELD,
  };
  let at = start + 5;
  for (let lists = bytes[start] & DEVELOPER_FIELDS ? 2 : 1; lists > 0; lists--) {
    for (let fields = bytes[at++]; fields > 0; fields--, at += 3) {
      definition.dataBytes += bytes[at + 1];
      definition.timed ||= bytes[at] === TIMESTAMP_FIELD;
    }
  }
  return { ...definition, size: at - start, bytes: bytes.subarray(start, at) };
}

const dataSize = (definition, compressed) =>
  1 + definition?.dataBytes - (compressed && definition?.timeFirst ? definition.bytes[7] : 0);

/**
 * Runs of whole messages, each with the definitions in force where it starts. A file that was cut
 * ends at its last whole message.
 */
function* messageRuns({ bytes, last, isCut }) {
  const definitions = [];
  let run = { start: bytes[0], definitions: [] };
  let at = run.start;
  while (at < last) {
    const header = bytes[at];
    const compressed = header & COMPRESSED;
    const defines = !compressed && header & DEFINITION;
    const slot = compressed ? (header >> 5) & 3 : header & 15;
    const definition = defines ? definitionAt(bytes, at) : definitions[slot];
    const end = at + (defines ? definition.size : dataSize(definition, compressed));
    if (!(end <= last)) break;
    if (defines) definitions[slot] = definition;
    // A compressed time counts from the last full one, so a run must open with a full one.
    else if (at - run.start >= SLICE_BYTES && definition.timed && !compressed) {
      yield { ...run, end: at };
      run = { start: at, definitions: definitions.filter(Boolean) };
    }
    at = end;
  }
  if (at < last && !isCut) throw new Refusal('fileDamaged');
  yield { ...run, end: at };
}

function fileOf(bytes, { definitions, start, end }) {
  const lead = [bytes.subarray(0, BARE_HEADER_BYTES), ...definitions.map(each => each.bytes)];
  const opening = lead.flatMap(part => [...part]);
  const file = new Uint8Array(opening.length + end - start);
  file.set(opening);
  file.set(bytes.subarray(start, end), opening.length);
  file[0] = BARE_HEADER_BYTES;
  new DataView(file.buffer).setUint32(4, file.length - BARE_HEADER_BYTES, true);
  return file;
}

// A CRC carries on from an earlier one when that is folded into the next two bytes.
function continueChecksum(checksum, bytes) {
  const folded = new Uint8Array(bytes);
  folded[0] ^= checksum;
  folded[1] ^= checksum >> 8;
  return FitEncoder.calculateCRC(folded);
}

export const isFit = bytes =>
  bytes[0] >= BARE_HEADER_BYTES && String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';

/** The FIT files that lie end to end in `whole`. */
export function* fitParts(whole) {
  for (let start = 0; isFit(whole.subarray(start));) {
    const bytes = whole.subarray(start);
    // A device writes the size last, so one that died leaves 0.
    const size = new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
    const isCut = !size || bytes[0] + size + CHECKSUM_BYTES > bytes.length;
    const last = size ? Math.min(bytes[0] + size, bytes.length) : bytes.length;
    yield { bytes, start, last, isCut };
    start += last + CHECKSUM_BYTES;
  }
}

/** Yields `{file, reached}`: each slice of a part as a file of its own, and where it ends. */
export function* fitSlices(part) {
  const { bytes, last, isCut } = part;
  let checksum = FitEncoder.calculateCRC(bytes.subarray(0, bytes[0]));
  for (const run of messageRuns(part)) {
    const reached = run.end === last && !isCut ? last + CHECKSUM_BYTES : run.end;
    checksum = continueChecksum(checksum, bytes.subarray(run.start, reached));
    yield { file: fileOf(bytes, run), reached };
  }
  // Bytes followed by their own CRC have a CRC of zero.
  if (checksum !== 0 && !isCut) throw new Refusal('fileDamaged');
}
