import { IMAGE_TYPES, MAX_IMAGE_BYTES, Refusal } from '@tercet/core';
import { byteLength } from 'base64-js';
import { v4 as uuid } from 'uuid';
import { storedImagesQuery, uploadImage } from '../../api/media.js';
import { changeQueued } from '../records/recordsSlice.js';
import { write } from '../records/write.js';
import { syncRecords } from '../sync/syncRecords.js';
import { avatarLoaded, imagesListed, photoChosen } from './mediaSlice.js';
import { wholeImageType } from './wholeImage.js';

// Too large, over the quota, or not an image.
const REFUSING_STATUSES = [413, 415];

/** A new photo replaces the old one only once the server has it. Until then it has this purpose. */
export const CHOSEN_PHOTO = 'chosenPhoto';

/** Stores an 'avatar' or 'progress' image for upload. An avatar shows at once. */
export const queueImage =
  ({ purpose, type, base64 }) =>
  async (dispatch, _getState, { db }) => {
    if (!IMAGE_TYPES.includes(type)) throw new Refusal('notAnImage');
    if (byteLength(base64) > MAX_IMAGE_BYTES) throw new Refusal('imageTooLarge');
    if (purpose !== 'avatar')
      return dispatch(write({ image: { id: uuid(), purpose, type, base64 } }));

    const image = { id: uuid(), purpose: CHOSEN_PHOTO, type: wholeImageType(base64), base64 };
    if (!image.type) throw new Refusal('imageDamaged');
    await dispatch(write({ image }));
    await db.images.removeAll(CHOSEN_PHOTO, image.id);
    dispatch(photoChosen(image.id));
    dispatch(avatarLoaded(image));
  };

const upload =
  image =>
  async (dispatch, _getState, { db, backend }) => {
    if (image.purpose !== CHOSEN_PHOTO) return uploadImage(backend, image);
    const photo = { ...image, purpose: 'avatar' };
    await uploadImage(backend, photo);
    const isStillWanted = await db.images.read(image.id);
    const avatar = [{ id: 'avatar', mediaId: image.id }];
    if (isStillWanted) await dispatch(write({ image: photo, put: { avatar } }));
  };

export const uploadImages =
  () =>
  async (dispatch, _getState, { db }) => {
    for (const { id } of await db.images.list('unsent')) {
      const image = await db.images.read(id);
      try {
        if (image) await dispatch(upload(image));
        await db.images.mark(id, 'sent');
      } catch (error) {
        if (!REFUSING_STATUSES.includes(error.response?.status)) throw error;
        await db.images.mark(id, 'refused');
      }
      if (image?.purpose === CHOSEN_PHOTO) await dispatch(syncRecords());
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
