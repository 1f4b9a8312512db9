import { randomUUID } from 'node:crypto';
import { IMAGE_TYPES, MAX_IMAGE_BYTES } from '@tercet/core';
import { sumBy } from 'es-toolkit';
import { Router } from 'express';
import { fileTypeFromBuffer } from 'file-type';
import multer from 'multer';
import * as z from 'zod';
import { deleteProgressImages, listMedia, readMedia, saveMedia } from '../db/media.js';
import { inTransaction } from '../db/pool.js';
import { lockAthlete } from '../db/users.js';
import { HttpError } from '../HttpError.js';

const MAX_IMAGES = 1000;

const fieldsSchema = z.object({
  id: z.uuid().default(randomUUID),
  purpose: z.enum(['avatar', 'progress']),
});

const readForm = multer({
  limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 5, fieldSize: 100 },
}).single('file');

const readUpload = (request, response, next) =>
  readForm(request, response, error => {
    if (error?.code === 'LIMIT_FILE_SIZE') next(new HttpError(413, 'too_large'));
    else if (error || !request.file) next(new HttpError(400, 'invalid_request'));
    else next();
  });

async function imageTypeOf(content) {
  const { mime } = (await fileTypeFromBuffer(content)) ?? {};
  if (!IMAGE_TYPES.includes(mime)) throw new HttpError(415, 'not_an_image');
  return mime;
}

export function mediaRoutes({ pool, clock, settings }) {
  const quotaBytes = settings.MEDIA_QUOTA_MB * 1024 * 1024;

  async function upload({ userId, body, file }, response) {
    const fields = fieldsSchema.parse(body);
    const image = { ...fields, type: await imageTypeOf(file.buffer), content: file.buffer };
    await inTransaction(pool, async db => {
      await lockAthlete(db, userId);
      await saveMedia(db, userId, image, clock.now());
      const images = await listMedia(db, userId);
      if (images.length > MAX_IMAGES || sumBy(images, each => each.bytes) > quotaBytes) {
        throw new HttpError(413, 'quota_exceeded');
      }
    });
    response.status(201).json({ id: image.id, url: `/media/${image.id}` });
  }

  return Router()
    .post('/media', readUpload, upload)
    .get('/media', async ({ userId }, response) => {
      response.json({ images: await listMedia(pool, userId), quotaBytes });
    })
    .get('/media/:id', async ({ userId, params }, response) => {
      const image = await readMedia(pool, userId, z.uuid().parse(params.id));
      if (!image) throw new HttpError(404, 'not_found');
      response.type(image.type).send(image.content);
    })
    .delete('/media/progress', async ({ userId }, response) => {
      await deleteProgressImages(pool, userId);
      response.sendStatus(204);
    });
}
