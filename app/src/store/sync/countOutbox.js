import { touchedBy } from '@tercet/core';
import { uniq } from 'es-toolkit';
import { outboxCounted } from './syncSlice.js';

const kindsOf = entry => touchedBy(entry).map(({ kind }) => kind);

export const countOutbox =
  () =>
  (dispatch, _getState, { db }) =>
    db.inTurn(async () => {
      const [unsentCount, hasDoubts, unsentImages, refused, refusedImages] = await Promise.all([
        db.outbox.countUnsent(),
        db.doubts.exist(),
        db.images.list('unsent'),
        db.outbox.readRefused(),
        db.images.list('refused'),
      ]);
      // A new photo is an entry and an image, but one change to the athlete.
      const isOwnChange = image => image.purpose !== 'avatar' || unsentCount === 0;
      dispatch(
        outboxCounted({
          unsentCount: unsentCount + unsentImages.filter(isOwnChange).length,
          hasDoubts,
          refusedCount: refused.length + refusedImages.length,
          refusedKinds: uniq([...refused.flatMap(kindsOf), ...refusedImages.map(() => 'image')]),
        }),
      );
    });
