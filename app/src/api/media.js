import { IMAGE_TYPES } from '@tercet/core';
import { fromByteArray, toByteArray } from 'base64-js';
import { LONG_TIMEOUT_MS } from './backend.js';

const ascii = text => Uint8Array.from(text, character => character.charCodeAt(0));

// React Native's FormData takes a file only by its address, and these images are in SQLite.
function multipartBody({ id, purpose, base64 }, boundary) {
  const part = name => `--${boundary}\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
  const head = `${part('id')}${id}\r\n${part('purpose')}${purpose}\r\n${part('file; filename=image')}`;
  const tail = `\r\n--${boundary}--\r\n`;
  const content = toByteArray(base64);

  const body = new Uint8Array(head.length + content.length + tail.length);
  body.set(ascii(head));
  body.set(content, head.length);
  body.set(ascii(tail), head.length + content.length);
  return body.buffer;
}

export const uploadImage = (backend, image) =>
  backend.post('/media', multipartBody(image, image.id), {
    headers: { 'Content-Type': `multipart/form-data; boundary=${image.id}` },
    timeout: LONG_TIMEOUT_MS,
  });

/** Gives nothing while the phone that has the image has yet to upload it. */
export async function downloadImage(backend, id) {
  const { data, headers } = await backend.get(`/media/${id}`, {
    responseType: 'arraybuffer',
    timeout: LONG_TIMEOUT_MS,
    validateStatus: status => status === 200 || status === 404,
  });
  const type = headers['content-type'];
  if (IMAGE_TYPES.includes(type)) return { id, type, base64: fromByteArray(new Uint8Array(data)) };
}

export const storedImagesQuery = backend => ({
  queryKey: ['profile', 'images'],
  queryFn: async () => (await backend.get('/media')).data.images,
});
