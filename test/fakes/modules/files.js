import { jest } from '@jest/globals';
import { Platform } from 'react-native';
import { install, nativeError } from './install.js';

export const shareSheet = install('RNShare', {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  open: jest.fn(),
});
// react-native-share looks at the storage permission, though it needs none.
install('PermissionsAndroid', { checkPermission: async () => true });

export const viewShot = install('RNViewShot', { captureRef: jest.fn() });
export const documentPicker = install('RNDocumentPicker', { pick: jest.fn() });
export const imagePicker = install('ImagePicker', { launchImageLibrary: jest.fn() });

/** The bytes of each file on the phone, by path or, on Android, by `content:` address. */
export const disk = new Map();

const pathOf = uri => (uri.startsWith('file://') ? decodeURI(uri.slice('file://'.length)) : uri);
const folders = new Set();

install('FileAccess', {
  getConstants: () => ({ CacheDir: '/app/Library/Caches' }),
  mkdir: async path => folders.add(path),
  async mv(source, target) {
    const hasFolder = folders.has(target.replace(/\/[^/]+$/, ''));
    if (!hasFolder || !disk.has(pathOf(source))) throw nativeError('ERR');
    disk.set(target, disk.get(pathOf(source))).delete(pathOf(source));
  },
  async readFileChunk(uri, offset, length, encoding) {
    if (!disk.has(pathOf(uri))) throw nativeError('ERR');
    return Buffer.from(disk.get(pathOf(uri))).toString(encoding, offset, offset + length);
  },
  async unlink(path) {
    const files = [...disk.keys()].filter(file => `${file}/`.startsWith(`${path}/`));
    if (!folders.delete(path) && !files.length) throw nativeError('ERR');
    files.forEach(file => disk.delete(file));
  },
});

// React Native's fetch reads the phone's own files too.
global.fetch = async uri => {
  if (!disk.has(pathOf(uri))) throw new TypeError('Network request failed');
  return { arrayBuffer: async () => Uint8Array.from(disk.get(pathOf(uri))).buffer };
};

const INBOX_LIFE_MS = 60_000;

function handOver([name, bytes]) {
  const isCopy = Platform.OS === 'ios';
  const uri = isCopy
    ? `file:///app/tmp/Inbox/${encodeURI(name)}`
    : `content://documents/${encodeURIComponent(`primary:Download/${name}`)}`;
  disk.set(pathOf(uri), bytes);
  if (isCopy) setTimeout(() => disk.delete(pathOf(uri)), INBOX_LIFE_MS);
  return { uri, name, size: bytes.length };
}

/** What the athlete will choose in the document picker: the bytes of each file, by name. */
export const chooseFiles = (files, overrides) =>
  documentPicker.pick.mockImplementation(async () =>
    Object.entries(files).map(file => ({ ...handOver(file), ...overrides })),
  );
