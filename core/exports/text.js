/** Without line breaks, and without the characters that XML forbids or that end a FIT string. */
export const oneLine = text => text.replace(/[\s\p{Cc}\p{Cs}\ufffe\uffff]+/gu, ' ').trim();

function utf8Bytes(character) {
  const code = character.codePointAt(0);
  if (code < 0x80) return 1;
  if (code < 0x800) return 2;
  return code < 0x10000 ? 3 : 4;
}

/** Cuts a text between characters, into pieces that each fit `mostBytes` of UTF-8. */
export function piecesWithin(mostBytes, text) {
  const pieces = [''];
  let bytes = 0;
  for (const character of text) {
    const size = utf8Bytes(character);
    if (bytes + size > mostBytes) {
      pieces.push('');
      bytes = 0;
    }
    pieces[pieces.length - 1] += character;
    bytes += size;
  }
  return pieces;
}
