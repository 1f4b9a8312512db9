import { readRecords } from 'react-native-health-connect';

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
