export { chooseAvatar, removeAvatar } from './avatar.js';
export { deleteProgressImages, listStoredImages, queueImage } from './images.js';
export { selectAvatarId, selectAvatarUri, selectProgressImageCount } from './mediaSlice.js';
