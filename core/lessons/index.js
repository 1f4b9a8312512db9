import { sortBy } from 'es-toolkit';
import { MINUTE_S, addDays, mondayOf } from '../calendar/index.js';
import { isTriathlon } from '../model/vocabulary.js';

const NEEDS_FOOD_S = 75 * MINUTE_S;
const ABOUT_RACING = ['openWater', 'raceWeek', 'transitions', 'pacing'];
const KITS = { run: 'kitRun', bike: 'kitBike', swim: 'kitSwim' };

/** `{name, due}`, the most needed first. One with no `due` fills a free week, unless it `expires`. */
function lessonsOf({ type, startDate, raceDate, noRace }, sessions) {
  const has = sport => type === sport || isTriathlon(type);
  const weeksOut = weeks => addDays(raceDate, -7 * weeks);
  const first = isIt => sessions.find(isIt)?.date;
  const lessons = [
    has('swim') && {
      name: 'openWater',
      due:
        first(({ title }) => ['swimOpenWater', 'tuneUpSwim', 'tuneUpTriathlon'].includes(title)) ??
        weeksOut(3),
    },
    { name: 'raceWeek', due: addDays(raceDate, -3) },
    { name: KITS[type] ?? 'kitTriathlon', due: startDate },
    { name: 'brick', due: first(({ sport }) => sport === 'brick'), expires: true },
    isTriathlon(type) && { name: 'transitions', due: weeksOut(2) },
    {
      name: 'food',
      due: first(({ plannedDurationS }) => plannedDurationS > NEEDS_FOOD_S) ?? weeksOut(4),
    },
    { name: 'test', due: first(({ test }) => test), expires: true },
    { name: 'pacing', due: weeksOut(1) },
    { name: 'easy' },
    { name: 'pain' },
    has('bike') && { name: 'road' },
    has('swim') && { name: 'pool' },
    { name: 'rest' },
    { name: 'missed' },
    has('bike') && { name: 'puncture' },
    { name: 'weather' },
  ];
  return lessons.filter(lesson => lesson && !(noRace && ABOUT_RACING.includes(lesson.name)));
}

/**
 * The name of a first-timer's lesson for this week, if any. Each takes the week in which it is
 * needed, or else the nearest free one before. One left unread comes back in a free week.
 */
export function lessonOfWeek({ plan, sessions, read }, today) {
  const thisWeek = mondayOf(today);
  const taken = new Set();
  const spare = [];
  for (const lesson of lessonsOf(plan, sortBy(sessions, ['date'])).filter(
    ({ name }) => !read.includes(name),
  )) {
    let week = lesson.due && mondayOf(lesson.due);
    while (taken.has(week)) week = addDays(week, -7);
    if (week === thisWeek) return lesson.name;
    if (week > thisWeek) taken.add(week);
    else if (!lesson.expires) spare.push(lesson.name);
  }
  return spare[0];
}
