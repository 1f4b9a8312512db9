import { toByteArray } from 'base64-js';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as uuid } from 'uuid';

// Caches are left out of the phone's backups.
const COPIES = `${Dirs.CacheDir}/picked`;

// It fails where there is nothing to remove. Whatever else it leaves goes at the next launch.
const remove = path => FileSystem.unlink(path).catch(noop);

/** Clears what an import that was cut short left behind: an activity's file holds a GPS track. */
export const discardCopies = () => remove(COPIES);

/** iOS hands over a copy, and removes it within minutes unless it is moved. */
async function keepCopy(uri) {
  const path = `${COPIES}/${uuid()}`;
  await FileSystem.mkdir(COPIES);
  await FileSystem.mv(uri, path);
  return { uri: `file://${encodeURI(path)}`, discard: () => remove(path) };
}

const readWhole = async uri => new Uint8Array(await (await fetch(uri)).arrayBuffer());

/** An account's export can be larger than the phone's memory. */
const readRange = async (uri, start, end) =>
  toByteArray(await FileSystem.readFileChunk(uri, start, end - start, 'base64'));

/** A picked file, which can be read until it is discarded. Android lends us the original. */
export async function holdFile({ uri, name, size }) {
  const asGiven = { uri, discard: noop };
  const held = Platform.OS === 'ios' ? await keepCopy(uri).catch(() => asGiven) : asGiven;
  return {
    name: name ?? decodeURIComponent(uri).split('/').pop(),
    size,
    read: (start, end) => (end ? readRange(held.uri, start, end) : readWhole(held.uri)),
    discard: held.discard,
  };
}
