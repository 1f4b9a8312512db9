import { jest } from '@jest/globals';
import { install } from './install.js';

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
