import { sourceId } from '../activities/sourceId.js';

/**
 * The records for one leg of a file. Its id comes from when it was recorded, so a file that was
 * renamed, or exported again, adds nothing.
 */
export function fileRecords({ calories, bests, speedSeries, ...summary }) {
  const externalId = `${Math.floor(Date.parse(summary.startAt) / 1000)}-${summary.elapsedS}`;
  const id = sourceId('file', externalId);
  const hasCurve = speedSeries.length > 0;
  return {
    source: { id, provider: 'file', externalId, ...summary },
    detail: { id, calories, bests, hasCurve },
    curve: hasCurve ? { id, speedSeries } : undefined,
  };
}
