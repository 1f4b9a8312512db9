import dayjs from 'dayjs';
import { round } from 'es-toolkit';
import { MINUTE_S } from '../calendar/index.js';
import { sourceId } from './sourceId.js';

/** `HH:mm` on the clock where a source or an activity began, or null when that is unknown. */
export function startClockOf({ startAt, startHidden, utcOffsetS }) {
  if (startHidden) return null;
  if (utcOffsetS == null) return dayjs(startAt).format('HH:mm');
  return new Date(Date.parse(startAt) + utcOffsetS * 1000).toISOString().slice(11, 16);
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
// Tenths of a metre bring typed yards and feet back unchanged.
const length = metres => round(metres, 1) || null;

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
    distanceM: length(entry.distanceM),
    elevationM: length(entry.elevationM),
    avgHr: whole(entry.avgHr),
    avgPowerW: entry.sport === 'bike' ? whole(entry.avgPowerW) : null,
  };
  return { source, detail: { id, calories: whole(entry.calories), bests: {}, hasCurve: false } };
}
