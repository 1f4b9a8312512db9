import { downloadImage } from '../../api/media.js';
import { write } from '../records/write.js';
import { queueImage } from './images.js';
import { avatarLoaded, selectAvatarId, selectAvatarUri } from './mediaSlice.js';

const missingAvatarId = state => !selectAvatarUri(state) && selectAvatarId(state);

export const showStoredAvatar =
  () =>
  async (dispatch, getState, { db }) => {
    const id = missingAvatarId(getState());
    const image = id && (await db.images.read(id));
    if (image) dispatch(avatarLoaded(image));
  };

export const downloadAvatar =
  () =>
  async (dispatch, getState, { db, backend }) => {
    const id = missingAvatarId(getState());
    if (id && !(await db.images.read(id))) {
      const image = await downloadImage(backend, id);
      if (image) await db.images.keepCopy({ ...image, purpose: 'avatar' });
    }
    await dispatch(showStoredAvatar());
  };

export const chooseAvatar =
  () =>
  async (dispatch, _getState, { pickers }) => {
    const image = await pickers.image();
    if (image) await dispatch(queueImage({ ...image, purpose: 'avatar' }));
  };

export const removeAvatar =
  () =>
  async (dispatch, getState, { db }) => {
    const image = await db.images.read(selectAvatarId(getState()) ?? null);
    await dispatch(write({ remove: { avatar: ['avatar'] } }));
    // The server deletes a removed photo, so undoing uploads it anew.
    return image && { undo: queueImage(image) };
  };
