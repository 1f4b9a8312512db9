import { Refusal } from '../model/Refusal.js';

const LARGEST_MB = 25;

/** Refuses by size alone, so that a huge file need never be opened. */
export function checkFileSize(byteCount, fileName = '') {
  if (!(byteCount > LARGEST_MB * 2 ** 20)) return;
  // A zip of that size is the export of a whole account.
  if (/\.zip$/i.test(fileName)) throw new Refusal('filePacked');
  throw new Refusal('fileTooLarge', { largestMb: LARGEST_MB });
}
