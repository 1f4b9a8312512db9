import { Refusal } from '@tercet/core';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

// Android offers a list only to apps that take several files, which leaves out Stories. To a single
// file it adds the extension of its MIME type, and it knows none for FIT or ZWO.
const attachment = (url, filename) =>
  Platform.OS === 'android' && filename.endsWith('.png')
    ? { url, filename: filename.replace(/\.png$/, '') }
    : { urls: [url], filenames: [filename] };

export const sharing = {
  async shareFile({ name, type, base64 }) {
    await Share.open({
      ...attachment(`data:${type};base64,${base64}`, name.replaceAll('/', '-')),
      type,
      useInternalStorage: true,
      failOnCancel: false,
    }).catch(() => {
      throw new Refusal('shareFailed');
    });
  },
};

export const captureView = ref => captureRef(ref, { format: 'png', result: 'base64' });
