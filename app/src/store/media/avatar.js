import { downloadImage } from '../../api/media.js';
import { write } from '../records/write.js';
import { countOutbox } from '../sync/countOutbox.js';
import { CHOSEN_PHOTO, queueImage } from './images.js';
import { avatarLoaded, photoChosen, selectAvatarId, selectAvatarUri } from './mediaSlice.js';

const missingAvatarId = state => !selectAvatarUri(state) && selectAvatarId(state);

export const showStoredAvatar =
  () =>
  (dispatch, getState, { db }) =>
    db.inTurn(async () => {
      const chosen = (await db.images.list('unsent')).find(each => each.purpose === CHOSEN_PHOTO);
      dispatch(photoChosen(chosen?.id ?? null));
      const id = missingAvatarId(getState());
      const image = id && (await db.images.read(id));
      if (image) dispatch(avatarLoaded(image));
    });

export const downloadAvatar =
  () =>
  async (dispatch, getState, { db, backend }) => {
    await dispatch(showStoredAvatar());
    const id = missingAvatarId(getState());
    const image = id && (await downloadImage(backend, id));
    if (!image) return;
    await db.images.keepCopy({ ...image, purpose: 'avatar' });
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
    await db.images.removeAll(CHOSEN_PHOTO);
    dispatch(photoChosen(null));
    await dispatch(write({ remove: { avatar: ['avatar'] } }));
    await dispatch(countOutbox());
    // The server deletes a removed photo, so undoing uploads it anew.
    return image && { undo: queueImage({ ...image, purpose: 'avatar' }) };
  };
