import { WorkoutActivityType, WorkoutEventType } from '@kingstinct/react-native-healthkit';
import { sortBy } from 'es-toolkit';
import { spanMs } from './samples.js';

const { lap, marker, segment } = WorkoutEventType;

/** A workout's steps where it followed a programme, a pool's sets, or else the athlete's own laps. */
export function lapSpans(proxy, { startDate, endDate }) {
  const isMultisport = proxy.workoutActivityType === WorkoutActivityType.swimBikeRun;
  if (!isMultisport && proxy.activities?.length > 1) return proxy.activities;

  const eventsOf = (...types) =>
    (proxy.events ?? []).filter(
      event => types.includes(event.type) && event.endDate > startDate && event.endDate <= endDate,
    );
  // In a pool every length is a lap. Outside it, segments are the watch's own kilometres and miles.
  if (proxy.metadata.HKLapLength) return eventsOf(segment).filter(spanMs);
  const pressed = sortBy(eventsOf(lap, marker), ['endDate']).map(event => event.endDate);
  return [...pressed, endDate].map((end, index) => ({
    startDate: pressed[index - 1] ?? startDate,
    endDate: end,
  }));
}
