import dayjs from 'dayjs';
import { readRecords } from 'react-native-health-connect';

const ALL_TIME = new Date(0).toISOString();
const DAYS_WITHOUT_HISTORY_PERMISSION = 30;

/** Only what the workout's own app wrote: a watch and a phone both measure the same run. */
export const duringWorkout = ({ startAt, endAt, origin }) => ({
  timeRangeFilter: { operator: 'between', startTime: startAt, endTime: endAt },
  dataOriginFilter: [origin],
});

export const since = startTime => ({
  timeRangeFilter: { operator: 'after', startTime },
  ascendingOrder: false,
});

export async function readAllRecords(recordType, options) {
  const { records, pageToken } = await readRecords(recordType, options);
  if (!pageToken) return records;
  return records.concat(await readAllRecords(recordType, { ...options, pageToken }));
}

export async function fromEarliestAllowed(read, wanted = ALL_TIME) {
  try {
    return await read(wanted);
  } catch (error) {
    // The library never reports the history permission, so only trying tells.
    if (error.code !== 'PERMISSION_ERROR') throw error;
    return read(dayjs().subtract(DAYS_WITHOUT_HISTORY_PERMISSION, 'day').toISOString());
  }
}

/** The sessions since an instant, or as far back as may be read, newest first. */
export const readSessions = wanted =>
  fromEarliestAllowed(from => readAllRecords('ExerciseSession', since(from)), wanted);

/** A day either side takes in the whole of a triathlon, from any of its legs. */
export function readSessionsAround(instant) {
  const [startTime, endTime] = [-1, 1].map(days => dayjs(instant).add(days, 'day').toISOString());
  return readAllRecords('ExerciseSession', {
    timeRangeFilter: { operator: 'between', startTime, endTime },
  });
}
