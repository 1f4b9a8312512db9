import { attemptAsync } from 'es-toolkit';
import { Refusal } from '../../model/Refusal.js';
import { LARGEST_BYTES, checked, collected, streamOf, tooLarge } from './inflate.js';
import { forEachEntry, isZip } from './zip.js';

const LARGEST_ARCHIVE_GB = 4;
const READ_BYTES = 2 ** 17;
const ACTIVITY = /^[^.].*\.(fit|tcx|gpx)(\.gz)?$/i;
const ZIP = /^[^.].*\.zip$/i;

const readFrom = (file, ...range) =>
  file.read(...range).catch(() => {
    throw new Refusal('fileUnreadable');
  });

const failedFile = (name, error) => ({ name, isPacked: true, read: () => Promise.reject(error) });

/** It stays packed until it is read, and can be read again. */
async function packedFile(name, entry, pause) {
  const packed = await collected(entry.packed, pause);
  const unpack = () => collected(entry.unpack(streamOf(packed)), pause);
  return { name, isPacked: true, read: async () => checked(await unpack(), entry.checksum, pause) };
}

function visitArchive(stream, visit, pause, isNested) {
  async function open(name, entry) {
    if (ACTIVITY.test(name)) return packedFile(name, entry, pause);
    if (!ZIP.test(name)) return undefined;
    if (isNested) throw new Refusal('filePacked');
    return visitArchive(entry.unpack(entry.packed), visit, pause, true);
  }
  async function visitEntry(entry) {
    const name = entry.path.split(/[/\\]/).pop();
    const [error, file] = await attemptAsync(() => open(name, entry));
    if (error || file) await visit(file ?? failedFile(name, error));
  }
  return forEachEntry(stream, visitEntry, pause);
}

/**
 * Awaits `visit({name, read, isPacked})` for a picked file or, where that is a zip, for each activity
 * file in it and in the zips that it holds.
 * @param file `{name, size, read(start?, end?)}`
 * @param onProgress is told the share of the zip that has been read, and awaited
 */
export async function forEachFile(file, visit, onProgress) {
  const isLarge = file.size > LARGEST_BYTES;
  if (isLarge && !ZIP.test(file.name)) throw tooLarge();
  if (file.size >= LARGEST_ARCHIVE_GB * 2 ** 30) {
    throw new Refusal('archiveTooLarge', { largestGb: LARGEST_ARCHIVE_GB });
  }
  const bytes = isLarge ? null : await readFrom(file);
  if (bytes && !isZip(bytes)) return visit({ name: file.name, read: async () => bytes });

  const size = bytes?.length ?? file.size;
  let reached = 0;
  async function stream() {
    if (reached >= size) return undefined;
    const range = [reached, (reached = Math.min(size, reached + READ_BYTES))];
    return bytes?.subarray(...range) ?? readFrom(file, ...range);
  }
  return visitArchive(stream, visit, () => onProgress(reached / size));
}
