import dayjs from 'dayjs';
import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { Refusal } from '../model/Refusal.js';
import { sourceId } from './sourceId.js';

const LIMITS = {
  durationS: { code: 'entryDuration', min: MINUTE_S, max: 24 * HOUR_S, required: true },
  distanceM: { code: 'entryDistance', min: 0, max: 1_200_000 },
  elevationM: { code: 'entryElevation', min: 0, max: 25_000 },
  avgHr: { code: 'entryHeartRate', min: 30, max: 230 },
  avgPowerW: { code: 'entryPower', min: 0, max: 1000 },
  calories: { code: 'entryCalories', min: 0, max: 25_000 },
};

/** `HH:mm` on the clock where a source or an activity began, or null when that is unknown. */
export function startClockOf({ startAt, startHidden, utcOffsetS }) {
  if (startHidden) return null;
  if (utcOffsetS == null) return dayjs(startAt).format('HH:mm');
  return new Date(Date.parse(startAt) + utcOffsetS * 1000).toISOString().slice(11, 16);
}

/** A Refusal for each field of an entry that is at fault; `values.field` names it. */
export function manualEntryRefusals(entry, today) {
  const refusals = Object.entries(LIMITS)
    .filter(([field, { required }]) => required || entry[field] != null)
    .filter(([field, { min, max }]) => !(entry[field] >= min && entry[field] <= max))
    .map(([field, { code, min, max }]) => new Refusal(code, { field, min, max }));
  if (entry.date > today) refusals.push(new Refusal('entryInFuture', { field: 'date' }));
  return refusals;
}

function startOf({ date, time = null }, previous) {
  // An edit made in another time zone must not move the workout.
  if (previous?.localDate === date && startClockOf(previous) === time) return {};
  const start = dayjs(`${date}T${time ?? '12:00'}`);
  return {
    startAt: start.toISOString(),
    localDate: date,
    utcOffsetS: start.utcOffset() * MINUTE_S || 0,
    startHidden: !time,
  };
}

const whole = value => Math.round(value) || null;

/** The records of a typed entry. To edit one, pass the source that it had. */
export function manualRecords(entry, { externalId, ...previous }) {
  const id = sourceId('manual', externalId);
  const source = {
    ...previous,
    ...startOf(entry, previous),
    id,
    provider: 'manual',
    externalId,
    sport: entry.sport,
    durationS: whole(entry.durationS),
    elapsedS: whole(entry.durationS),
    distanceM: whole(entry.distanceM),
    elevationM: entry.elevationM ?? null,
    avgHr: whole(entry.avgHr),
    avgPowerW: entry.sport === 'bike' ? whole(entry.avgPowerW) : null,
  };
  return { source, detail: { id, calories: whole(entry.calories), bests: {}, hasCurve: false } };
}
