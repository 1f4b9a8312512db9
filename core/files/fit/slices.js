/* eslint-disable no-bitwise -- message headers are bit fields */
// The FIT library decodes a file in one go, which takes a phone over a second for a long ride.
// So a file is cut between messages into small FIT files, and the screen can draw between them.
import { FitEncoder } from 'fit-file-parser/encoder';
import { Refusal } from '../../model/Refusal.js';

const SLICE_BYTES = 12_000;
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
  return { ...definition, bytes: bytes.subarray(start, at) };
}

/** Runs of whole messages, each with the definitions in force where it starts. */
function* messageRuns(bytes, first, last) {
  const definitions = [];
  let run = { start: first, definitions: [] };
  for (let at = first; at < last;) {
    const header = bytes[at];
    const compressed = header & COMPRESSED;
    const slot = compressed ? (header >> 5) & 3 : header & 15;
    if (!compressed && header & DEFINITION) {
      definitions[slot] = definitionAt(bytes, at);
      at += definitions[slot].bytes.length;
      continue;
    }
    const definition = definitions[slot];
    if (!definition) throw new Refusal('fileDamaged');
    // A compressed time counts from the last full one, so a run must open with a full one.
    if (at - run.start >= SLICE_BYTES && definition.timed && !compressed) {
      yield { ...run, end: at };
      run = { start: at, definitions: definitions.filter(Boolean) };
    }
    at += 1 + definition.dataBytes - (compressed && definition.timeFirst ? definition.bytes[7] : 0);
  }
  yield { ...run, end: last };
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

/** Yields `{file, share}`: each slice as a file of its own, and how far along it ends. */
export function* fitSlices(bytes) {
  const last = bytes[0] + new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
  if (last + CHECKSUM_BYTES > bytes.length) throw new Refusal('fileDamaged');
  let checksum = FitEncoder.calculateCRC(bytes.subarray(0, bytes[0]));
  for (const run of messageRuns(bytes, bytes[0], last)) {
    const checkedEnd = run.end === last ? last + CHECKSUM_BYTES : run.end;
    checksum = continueChecksum(checksum, bytes.subarray(run.start, checkedEnd));
    yield { file: fileOf(bytes, run), share: run.end / last };
  }
  // Bytes followed by their own CRC have a CRC of zero.
  if (checksum !== 0) throw new Refusal('fileDamaged');
}
