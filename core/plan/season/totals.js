import { dayNumber, mondayOfDay } from '../../calendar/index.js';

const plusSession = (sumS, session) => sumS + session.plannedDurationS;
export const totalS = sessions => sessions.reduce(plusSession, 0);

/** The function that gives those of these sessions in the week of a Monday, by its day number. */
export function byWeek(sessions) {
  const weeks = new Map();
  for (const session of sessions) {
    const monday = mondayOfDay(dayNumber(session.date));
    const week = weeks.get(monday);
    if (week) week.push(session);
    else weeks.set(monday, [session]);
  }
  return monday => weeks.get(monday) ?? [];
}
