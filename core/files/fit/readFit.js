import { startCase } from 'es-toolkit';
import { getFitGarminProductDisplayName } from 'fit-file-parser/profile';
import { sportNamed } from '../sportNames.js';
import { readFitMessages } from './messages.js';

// Before this, a FIT time counts from when the device was switched on.
const FIRST_REAL_TIME_MS = Date.parse('1998-07-03T21:24:16Z');

const otherUnlessGeneric = ({ sport = 'generic' }) => (sport === 'generic' ? null : 'other');

function deviceOf({ manufacturer, product, product_name: productName }) {
  const model = manufacturer === 'garmin' && getFitGarminProductDisplayName(product);
  if (model) return `Garmin ${model}`;
  return productName ?? (typeof manufacturer === 'string' ? startCase(manufacturer) : null);
}

/** A pool watch knows distance by lengths; its records hold little or none. */
function pointsOfLengths(lengths, poolM) {
  return lengths.flatMap((length, index) => [
    { atMs: Number(length.start_time), distanceM: index * poolM },
    {
      atMs: Number(length.start_time) + length.total_elapsed_time * 1000,
      distanceM: (index + 1) * poolM,
    },
  ]);
}

function pointsOf(session, { sessions, lengths, points }) {
  // A session's own timestamp may be its end, its start or the start of the whole race.
  const startMs = Number(session.start_time);
  const endMs = startMs + session.total_elapsed_time * 1000;
  const isWithin = atMs => sessions.length <= 1 || (atMs >= startMs && atMs <= endMs);
  const swum = lengths.filter(each => each.length_type === 'active' && isWithin(each.start_time));
  if (swum.length && session.pool_length) return pointsOfLengths(swum, session.pool_length);
  return points.filter(point => isWithin(point.atMs));
}

function clockOf(activity) {
  const aheadMs = activity?.local_timestamp - activity?.timestamp;
  return activity?.timestamp < FIRST_REAL_TIME_MS
    ? { wallClockAheadMs: aheadMs }
    : { utcOffsetS: aheadMs / 1000 };
}

/** One track for each leg. A device that died before writing its summary still gives one. */
export async function readFit(bytes, onProgress) {
  const messages = await readFitMessages(bytes, onProgress);
  if (messages.fileId?.type !== 'activity') return [];
  return (messages.sessions.length ? messages.sessions : [{}])
    .filter(session => session.sport !== 'transition')
    .map(session => ({
      sport: sportNamed(`${session.sport} ${session.sub_sport}`) ?? otherUnlessGeneric(session),
      device: deviceOf(messages.fileId),
      virtual: session.sub_sport === 'virtual_activity',
      startMs: Number(session.start_time),
      ...clockOf(messages.activity),
      totals: {
        durationS: session.total_timer_time,
        elapsedS: session.total_elapsed_time,
        distanceM: session.total_distance,
        elevationM: session.total_ascent,
        calories: session.total_calories,
        avgHr: session.avg_heart_rate,
        avgPowerW: session.avg_power,
      },
      points: pointsOf(session, messages),
    }));
}
