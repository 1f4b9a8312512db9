import { attempt } from 'es-toolkit';

const NUMERIC = 'numeric';

// dayjs's time zone plugin parses `toLocaleString`, which Hermes's Date can't read.
const wallClock = (date, timeZone) =>
  new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hourCycle: 'h23',
    year: NUMERIC,
    month: NUMERIC,
    day: NUMERIC,
    hour: NUMERIC,
    minute: NUMERIC,
  }).format(date);

/** The offset of a named zone at an instant, or null where the name is missing or unknown. */
export function utcOffsetAt(date, timeZone) {
  const [, text] = timeZone ? attempt(() => wallClock(date, timeZone)) : [];
  if (!text) return null;
  const [day, month, year, hour, minute] = text.match(/\d+/g).map(Number);
  return (Date.UTC(year, month - 1, day, hour, minute) / 60_000 - Math.floor(date / 60_000)) * 60;
}
