// A week's days, and the slots that each holds.
import { daysOfWeek, isNearRace } from './days.js';
import { hasWholeRhythm, slotsOfWeek } from './slots.js';

function layOut(season, week, { rhythm, booked, volume, openS }) {
  const days = daysOfWeek(season, week, booked);
  const slots = slotsOfWeek(season, week, { days, rhythm, booked, volume, openS });
  for (const slot of slots) {
    slot.day = days[slot.index];
    slot.day.slots.push(slot);
  }
  return { slots, days: days.filter(day => day.slots.length) };
}

/** The `slots`, and the `days` that have any. Ordinary weeks are alike, and so share theirs. */
export function layoutOf(season, week, draft) {
  const isOrdinary = hasWholeRhythm(season, week, draft) && !isNearRace(season.athlete, week);
  if (!isOrdinary) return layOut(season, week, draft);
  const { ordinaryLayouts } = season;
  ordinaryLayouts[draft.rhythm.length] ??= layOut(season, week, draft);
  return ordinaryLayouts[draft.rhythm.length];
}
