import { createSlice } from '@reduxjs/toolkit';

const mediaSlice = createSlice({
  name: 'media',
  initialState: { avatar: null, chosenId: null, storedImages: [] },
  reducers: {
    avatarLoaded(state, { payload: { id, type, base64 } }) {
      state.avatar = { id, uri: `data:${type};base64,${base64}` };
    },
    photoChosen(state, { payload }) {
      state.chosenId = payload;
    },
    imagesListed(state, { payload }) {
      state.storedImages = payload;
    },
  },
});

export const mediaReducer = mediaSlice.reducer;
export const { avatarLoaded, imagesListed, photoChosen } = mediaSlice.actions;

export const selectAvatarId = state => state.media.chosenId ?? state.records.avatar.avatar?.mediaId;

export const selectAvatarUri = state =>
  state.media.avatar?.id === selectAvatarId(state) ? state.media.avatar?.uri : undefined;

export const selectProgressImageCount = state =>
  state.media.storedImages.filter(image => image.purpose === 'progress').length;
