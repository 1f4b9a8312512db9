import { selectToday } from '../device/selectors.js';
import { queueImage } from '../media/index.js';

export const shareProgressImage =
  viewRef =>
  async (dispatch, getState, { captureView, sharing }) => {
    const image = { type: 'image/png', base64: await captureView(viewRef) };
    await Promise.all([
      sharing.shareFile({ ...image, name: `tercet-${selectToday(getState())}.png` }),
      dispatch(queueImage({ ...image, purpose: 'progress' })),
    ]);
  };
