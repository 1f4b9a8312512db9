import { randomUUID } from 'node:crypto';
import { MAX_IMAGE_BYTES } from '@tercet/core';
import { range } from 'es-toolkit';
import { SAMPLE_PNG } from '../support/sampleRecords.js';
import { startTestServer } from '../support/server.js';
import { entryPutting, sync } from './syncCalls.js';

let server;
let athlete;
beforeAll(async () => {
  server = await startTestServer({ settings: { MEDIA_QUOTA_MB: 11 } });
});
beforeEach(async () => {
  athlete = await server.signIn();
});
afterAll(() => server.close());

const pngOf = bytes => Buffer.concat([SAMPLE_PNG], bytes);

const upload = (content, fields) =>
  athlete.api
    .post('/media')
    .field({ purpose: 'progress', ...fields })
    .attach('file', content, 'picture.jpg');

const storedIds = async () => (await athlete.api.get('/media')).body.images.map(({ id }) => id);

test('an image is served at the address given, as the type that its content has', async () => {
  const { body } = await upload(SAMPLE_PNG).expect(201);
  const image = await athlete.api.get(body.url);
  expect([image.type, image.body]).toEqual(['image/png', SAMPLE_PNG]);
});

test('a repeated upload is stored once', async () => {
  const id = randomUUID();
  await Promise.all(range(2).map(() => upload(SAMPLE_PNG, { id }).expect(201)));
  expect(await storedIds()).toEqual([id]);
});

test.each([
  ['a page', '<html><script>alert(1)</script>'],
  ['a drawing', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['a document', '%PDF-1.7'],
  ['an archive cut short', 'PK\x03\x04'],
  ['nothing', ''],
])('%s with the name of an image is refused', async (_, content) => {
  const { status, body } = await upload(Buffer.from(content));
  expect([status, body.error]).toEqual([415, 'not_an_image']);
});

test('an image may have 5 MB and no more', async () => {
  expect((await upload(pngOf(MAX_IMAGE_BYTES))).status).toBe(201);
  expect((await upload(pngOf(MAX_IMAGE_BYTES + 1))).body).toEqual({ error: 'too_large' });
});

test('a form that is damaged or lacks a part is a bad request', async () => {
  const replies = await Promise.all([
    upload(SAMPLE_PNG, { purpose: 'wallpaper' }),
    athlete.api.post('/media').field({ purpose: 'avatar' }),
    athlete.api.post('/media').send({ purpose: 'avatar' }),
    athlete.api.post('/media').type('multipart/form-data; boundary=b').send('--b\r\nbroken'),
  ]);
  expect(replies.map(reply => reply.status)).toEqual([400, 400, 400, 400]);
});

test('the quota holds against uploads made at once, and deleting makes room', async () => {
  const { body: photo } = await upload(SAMPLE_PNG, { purpose: 'avatar' });
  const replies = await Promise.all(range(3).map(() => upload(pngOf(MAX_IMAGE_BYTES))));
  expect(replies.map(({ body }) => body.error).filter(Boolean)).toEqual(['quota_exceeded']);

  await athlete.api.delete('/media/progress').expect(204);
  expect(await storedIds()).toEqual([photo.id]);
});

test('a photo is deleted when it is replaced or removed', async () => {
  const ids = [randomUUID(), randomUUID()];
  for (const id of ids) {
    await upload(SAMPLE_PNG, { id, purpose: 'avatar' });
    await sync(athlete, { entries: [entryPutting('avatar', { mediaId: id })] });
  }
  expect(await storedIds()).toEqual([ids[1]]);

  await sync(athlete, { entries: [{ id: randomUUID(), remove: { avatar: ['avatar'] } }] });
  expect(await storedIds()).toEqual([]);
});
