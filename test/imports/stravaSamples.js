import { range } from 'es-toolkit';

/** A steady run as the local Strava holds it, at 3 m/s. */
export function stravaActivity(start, { durationS = 1800, ...fields } = {}) {
  const time = range(0, durationS + 1, 60);
  return {
    id: Date.parse(start) / 1000,
    name: 'Evening Run',
    sport_type: 'Run',
    start_date: start,
    start_date_local: start,
    moving_time: durationS,
    elapsed_time: durationS,
    distance: 3 * durationS,
    calories: 410,
    streams: { time, distance: time.map(t => 3 * t) },
    ...fields,
  };
}

/** One run a day, the newest on 6 January 2027. */
export const dailyRuns = count =>
  range(count).map(day => stravaActivity(new Date(Date.UTC(2027, 0, 6 - day, 7)).toISOString()));
