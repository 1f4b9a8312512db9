import { TextDecoder, getBOMEncoding, isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '../../model/Refusal.js';

const OPENING_BYTES = 200;
// A declaration that can be read a byte at a time is not in UTF-16, whatever it says.
const DECLARED = /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([\w.:-]+)/i;

/** XML's own rule for a file without a byte-order mark. */
function encodingOf(opening) {
  if (opening.startsWith('<\0')) return 'utf-16le';
  if (opening.startsWith('\0<')) return 'utf-16be';
  return DECLARED.exec(opening)?.[1] ?? 'utf-8';
}

/** Gives a function that turns an XML file's slices, one after another, into text. */
export function xmlDecoder(bytes) {
  const opening = isomorphicDecode(bytes.subarray(0, OPENING_BYTES));
  const encoding = getBOMEncoding(bytes) ?? encodingOf(opening);
  let decoder;
  return slice => {
    try {
      decoder ??= new TextDecoder(encoding, { fatal: true });
      return decoder.decode(slice, { stream: true });
    } catch {
      throw new Refusal(/^\W{0,9}<[?\w]/.test(opening) ? 'fileEncoding' : 'fileUnknown');
    }
  };
}
