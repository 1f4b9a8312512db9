import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

export const sharing = {
  async shareFile({ name, type, base64 }) {
    // Given one `url`, Android adds the extension of the MIME type, and knows none for FIT or ZWO.
    await Share.open({
      urls: [`data:${type};base64,${base64}`],
      filenames: [name.replaceAll('/', '-')],
      type,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};

export const captureView = ref => captureRef(ref, { format: 'png', result: 'base64' });
