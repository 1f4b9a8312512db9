import {
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  queryStatisticsForQuantity,
} from '@kingstinct/react-native-healthkit';
import { round, sumBy, uniqBy } from 'es-toolkit';
import { HEART_RATE, isReadable, statisticOf, unitOf } from './types.js';

const LONGEST_PLAIN_SAMPLE_MS = 120_000;
// Garmin writes a beat rate every two minutes. A watch that isn't recording looks every five or so.
const LONGEST_HEART_GAP_MS = 180_000;

export const spanMs = ({ startDate, endDate }) => endDate - startDate;

/** Only the workout's own samples count: the phone measures the same steps as the watch. */
export const ownedBy = (proxy, { startDate, endDate }) => ({
  workout: proxy,
  date: { startDate, endDate },
});

/** The sum or the average, whichever suits the type. */
export async function readStatistic(type, filter) {
  if (!isReadable(type)) return null;
  const { option, field } = statisticOf(type);
  const result = await queryStatisticsForQuantity(type, [option], { filter, unit: unitOf(type) });
  return result[field]?.quantity;
}

async function readMinutes(type, filter) {
  const { option, field } = statisticOf(type);
  const minutes = await queryStatisticsCollectionForQuantity(
    type,
    [option],
    filter.date.startDate,
    { minute: 1 },
    { filter, unit: unitOf(type) },
  );
  return minutes
    .filter(minute => minute[field])
    .map(minute => ({
      startDate: minute.startDate,
      endDate: new Date(Math.min(minute.endDate, filter.date.endDate)),
      quantity: minute[field].quantity,
    }));
}

function isCondensed(samples) {
  const long = samples.filter(sample => spanMs(sample) > LONGEST_PLAIN_SAMPLE_MS);
  return sumBy(long, spanMs) > sumBy(samples, spanMs) / 2;
}

/**
 * `{startDate, endDate, quantity}` samples. After some months HealthKit packs a workout's samples
 * into a few long series. The library can't open those, but its statistics see each minute of them.
 */
export async function readSamples(type, filter) {
  if (!isReadable(type)) return [];
  const options = { limit: 0, ascending: true, filter, unit: unitOf(type) };
  const samples = await queryQuantitySamples(type, options);
  if (!isCondensed(samples)) return samples;

  const minutes = await readMinutes(type, filter);
  const values = uniqBy(minutes.slice(0, -1), ({ quantity }) => round(quantity, 1));
  const wasOnlyATotal = samples.length === 1 && values.length <= 1;
  return wasOnlyATotal ? samples : minutes;
}

/** For apps that attach no heart rate to their workouts: what anything recorded throughout. */
export async function readHeartRateDuring({ startDate, endDate }) {
  const samples = await readSamples(HEART_RATE, { date: { startDate, endDate } });
  return samples.length * LONGEST_HEART_GAP_MS >= endDate - startDate ? samples : [];
}
