// Strava exports each activity as a .gz, and Garmin Connect as a .zip of one FIT file.
import { Gunzip, Unzip, UnzipInflate } from 'fflate';
import { Refusal } from '../model/Refusal.js';
import { checkFileSize } from './fileSize.js';

// A slice can unpack to a thousand times its size before the limit is checked again.
const SLICE_BYTES = 8000;
const FOLDER_OR_HIDDEN = /\/$|(^|\/)\.[^/]+$/;

function unzipper(take) {
  let fileCount = 0;
  const unzip = new Unzip(file => {
    if (FOLDER_OR_HIDDEN.test(file.name)) return;
    if (++fileCount > 1) throw new Refusal('filePacked');
    file.ondata = (error, chunk) => {
      if (error) throw error;
      take(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  return unzip;
}

const UNPACKERS = new Map([
  ['\x1f\x8b', take => new Gunzip(take)],
  ['PK', unzipper],
]);

/** The one file in an archive. Any other bytes come back as they are. */
export async function unpacked(bytes, pause) {
  const chunks = [];
  let size = 0;
  const unpacker = UNPACKERS.get(String.fromCharCode(bytes[0], bytes[1]))?.(chunk => {
    chunks.push({ chunk, at: size });
    size += chunk.length;
    checkFileSize(size);
  });
  if (!unpacker) return bytes;

  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    try {
      unpacker.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length);
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal('fileDamaged');
    }
    await pause();
  }
  const whole = new Uint8Array(size);
  chunks.forEach(({ chunk, at }) => whole.set(chunk, at));
  return whole;
}
