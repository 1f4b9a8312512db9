import { range, sumBy } from 'es-toolkit';
import { dateOfDay } from '../../calendar/index.js';
import { ALL_SPORTS } from './logbook.js';

const WINDOW_DAYS = 14;
const LEAST_PLAN_DAYS = 7;
const CUT = { below: 0.7, factor: 0.9 };
const RAISE = { above: 1.05, factor: 1.05 };
const FAR_TOO_MUCH = 1.25;

export function factorFor(doneS, plannedS) {
  if (doneS < CUT.below * plannedS) return CUT.factor;
  return doneS > RAISE.above * plannedS ? RAISE.factor : 1;
}

export const isTooMuch = ({ trainedS, plannedS }) => trainedS > FAR_TOO_MUCH * plannedS;

/** The time done and planned in the 14 days before a day, and the factor that they call for. */
function complianceOn({ athlete, logbook, comebacks }, day) {
  const followed = range(Math.max(day - WINDOW_DAYS, athlete.firstDay), day).filter(each =>
    logbook.isFollowedOn(each),
  );
  const [from = day] = followed;
  const nothing = { date: dateOfDay(day), days: day - from, factor: 1, doneS: 0, plannedS: 0 };
  if (day > logbook.openDay) return { ...nothing, isUnread: true };

  const stops = comebacks.filter(({ isFullStop }) => isFullStop);
  const planDays = followed.filter(
    each => !stops.some(stop => stop.from <= each && each <= stop.to),
  );
  const bySport = ALL_SPORTS.map(sport => ({
    dueS: logbook.due.total([sport], from, day),
    doneS: logbook.done.total([sport], from, day),
    trainedS: sumBy(followed, each => logbook.trained.on(sport, each)),
  }));
  const plannedS = Math.round(sumBy(bySport, sport => sport.dueS));
  if (planDays.length < LEAST_PLAN_DAYS || !plannedS) return nothing;

  // Unplanned training makes up for its own sport only: commuting never replaces swims.
  const doneS = Math.round(sumBy(bySport, s => Math.max(s.doneS, Math.min(s.trainedS, s.dueS))));
  const trainedS = Math.round(sumBy(bySport, sport => sport.trainedS));
  const missedHard = logbook.hardWork.missedDays.some(missed => from <= missed && missed < day);
  // Doing more than a return asks earns no bigger week.
  const wasAway = comebacks.some(away => away.days > 1 && away.from < day && away.to >= from - 1);
  const factor = Math.min(factorFor(doneS, plannedS), missedHard || wasAway ? 1 : Infinity);
  return { ...nothing, factor, doneS, plannedS, trainedS };
}

/** Next week is judged from today, and one that has begun as it was on its eve. Later ones aren't. */
export function adaptationOf(season, { monday }) {
  const { logbook, athlete } = season;
  if (monday > logbook.today + 7 || monday <= athlete.firstDay) return undefined;
  const weekStart = dateOfDay(monday);
  const id = `${athlete.plan.id}:${weekStart}`;
  const compliance = complianceOn(season, Math.min(logbook.today, monday - 1));
  // An answer is to one factor: declining a cut says nothing about a later rise of that week.
  const { factor, keepOriginal } = logbook.facts.replies[id] ?? {};
  return {
    id,
    weekStart,
    ...compliance,
    keepOriginal: factor === compliance.factor && keepOriginal,
  };
}
