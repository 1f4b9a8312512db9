import { IMAGE_TYPES, MAX_IMAGE_BYTES, Refusal } from '@tercet/core';
import { byteLength } from 'base64-js';
import { v4 as uuid } from 'uuid';
import { storedImagesQuery, uploadImage } from '../../api/media.js';
import { changeQueued } from '../records/recordsSlice.js';
import { write } from '../records/write.js';
import { avatarLoaded, imagesListed } from './mediaSlice.js';

// Too large, over the quota, or not an image.
const REFUSING_STATUSES = [413, 415];

/** Stores an 'avatar' or 'progress' image for upload. An avatar shows at once. */
export const queueImage =
  ({ purpose, type, base64 }) =>
  async dispatch => {
    const image = { id: uuid(), purpose, type, base64 };
    if (!IMAGE_TYPES.includes(type)) throw new Refusal('notAnImage');
    if (byteLength(base64) > MAX_IMAGE_BYTES) throw new Refusal('imageTooLarge');

    const put = purpose === 'avatar' ? { avatar: [{ id: 'avatar', mediaId: image.id }] } : {};
    await dispatch(write({ image, put }));
    if (put.avatar) dispatch(avatarLoaded(image));
  };

export const uploadImages =
  () =>
  async (_dispatch, _getState, { db, backend }) => {
    for (const { id } of await db.images.list('unsent')) {
      const image = await db.images.read(id);
      try {
        if (image) await uploadImage(backend, image);
        await db.images.mark(id, 'sent');
      } catch (error) {
        if (!REFUSING_STATUSES.includes(error.response?.status)) throw error;
        await db.images.mark(id, 'refused');
      }
    }
  };

/** Offline, the list is the last one seen. */
export const listStoredImages =
  () =>
  async (dispatch, _getState, { backend, queryClient }) => {
    const query = storedImagesQuery(backend);
    await queryClient.prefetchQuery(query);
    dispatch(imagesListed(queryClient.getQueryData(query.queryKey) ?? []));
  };

export const deleteProgressImages =
  () =>
  async (dispatch, _getState, { db, backend }) => {
    await backend.delete('/media/progress');
    await db.images.removeAll('progress');
    // There is room now for a photo that was refused.
    await db.images.requeueRefused();
    dispatch(changeQueued());
    await dispatch(listStoredImages());
  };
