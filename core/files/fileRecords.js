import { pick } from 'es-toolkit';
import { sourceId } from '../activities/sourceId.js';
import { source } from '../model/activityRecords.js';
import { recordingRecords } from '../recordings/index.js';

/**
 * The records for one leg of a file. Its id comes from when it was recorded, so a file that was
 * renamed, or exported again, adds nothing. With `stored`, they take that source's place.
 */
export function fileRecords({ calories, bests, curve, ...leg }, stored) {
  const externalId =
    stored?.externalId ?? `${Math.floor(Date.parse(leg.startAt) / 1000)}-${leg.elapsedS}`;
  const id = sourceId('file', externalId);
  return {
    source: { id, provider: 'file', externalId, ...pick(leg, Object.keys(source.shape)) },
    ...recordingRecords(id, { calories, bests, curve }),
  };
}
