import { toByteArray } from 'base64-js';

const hasAt = (bytes, at, text) =>
  [...text].every((each, n) => bytes[at + n] === each.charCodeAt(0));

function lastIndexOf(bytes, text) {
  let at = bytes.lastIndexOf(text.charCodeAt(0));
  while (at > 0 && !hasAt(bytes, at, text)) at = bytes.lastIndexOf(text.charCodeAt(0), at - 1);
  return at;
}

const numberAt = (bytes, at, isLittleEndian) =>
  new DataView(bytes.buffer).getUint32(at, isLittleEndian);

function boxesFit(bytes) {
  let end = 0;
  // Sizes 0 and 1 stand for "the rest" and for 64 bits.
  while (end + 8 <= bytes.length && numberAt(bytes, end) > 1) end += numberAt(bytes, end);
  return end <= bytes.length && lastIndexOf(bytes, 'mdat') > 0;
}

const IS_WHOLE = {
  'image/png': bytes =>
    hasAt(bytes, 0, '\x89PNG') && hasAt(bytes, 12, 'IHDR') && lastIndexOf(bytes, 'IEND') > 0,
  'image/jpeg': bytes =>
    hasAt(bytes, 0, '\xff\xd8\xff') &&
    lastIndexOf(bytes, '\xff\xd9') > Math.max(lastIndexOf(bytes, '\xff\xda'), 0),
  'image/gif': bytes => hasAt(bytes, 0, 'GIF8') && hasAt(bytes, bytes.length - 2, '\0;'),
  'image/webp': bytes => hasAt(bytes, 8, 'WEBP') && numberAt(bytes, 4, true) + 8 <= bytes.length,
  'image/heic': bytes => hasAt(bytes, 4, 'ftyp') && boxesFit(bytes),
};

/** An image's type by its content, or nothing unless it begins and ends as that type does. */
export function wholeImageType(base64) {
  const bytes = toByteArray(base64);
  return Object.keys(IS_WHOLE).find(type => IS_WHOLE[type](bytes));
}
