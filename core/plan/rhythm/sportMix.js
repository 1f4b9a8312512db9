import { mapValues, maxBy, sortBy, without } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { LEVELS } from '../../model/vocabulary.js';
import { fewestSessions, sportsWithoutRegular } from '../goal/regulars.js';
import { besideRegulars, countSports, fitWithin, isWeekend, placesOf } from './availability.js';

export const FEWEST_SESSIONS_WITH_STRENGTH = 4;
const FEWEST_SESSIONS_WITH_TWO_STRENGTH = 10;

const TRIATHLON_WEIGHTS = { swim: 0.25, bike: 0.4, run: 0.35 };
const FOCUS_WEIGHT = 0.5;

// The weakest sport gets the odd session, where its weight gives it a quarter of one or more.
const WEAKEST = { leastOwed: 0.25, claim: 0.55 };

// From this length, one on a long day is the week's long one, even where the race asks for more.
const LONG_REGULAR_MINUTES = { bike: 120, run: 75 };

// The job of each sport's first, second, third… session of the week.
const ROLES = {
  triathlon: ['long', 'quality', 'easy', 'recovery'],
  swim: ['long', 'quality', 'easy', 'quality', 'easy', 'recovery', 'quality', 'recovery'],
  bike: ['long', 'quality', 'quality', 'medium', 'easy', 'recovery', 'quality', 'recovery'],
  run: ['long', 'quality', 'easy', 'quality', 'easy', 'recovery', 'medium'],
};
const ROLES_BY_IMPORTANCE = ['long', 'quality', 'medium', 'easy', 'recovery'];

function strengthCount({ strength }, count) {
  if (!strength || count < FEWEST_SESSIONS_WITH_STRENGTH) return 0;
  return count < FEWEST_SESSIONS_WITH_TWO_STRENGTH ? 1 : 2;
}

function weightOf({ focusSport }, sport) {
  if (!focusSport) return TRIATHLON_WEIGHTS[sport];
  return sport === focusSport ? FOCUS_WEIGHT : (1 - FOCUS_WEIGHT) / 2;
}

/** Among beginners' sports it is swimming, which is learned by doing it often. */
function weakestSport({ sports, disciplines }) {
  if (disciplines.swim.level === 'beginner') return 'swim';
  const rank = sport => LEVELS.indexOf(disciplines[sport].level);
  return sports.find(sport => sports.every(other => other === sport || rank(other) > rank(sport)));
}

/** Gives each session in turn to the sport furthest below its share that still has a day for it. */
function shareSessions(athlete, days, count) {
  const { sports } = athlete;
  if (sports.length === 1) return { [sports[0]]: count };
  const others = countSports(sportsWithoutRegular(athlete.plan));
  const regulars = countSports(athlete.regulars.map(({ sport }) => sport));
  const weakest = athlete.plan.focusSport ?? weakestSport(athlete);
  const owed = sport => {
    const share = weightOf(athlete.plan, sport) * count - others[sport] - regulars[sport];
    return sport === weakest && share >= WEAKEST.leastOwed ? share + WEAKEST.claim : share;
  };
  const spread = placesOf(
    days.map(day => besideRegulars(day, true)),
    1,
  );
  const doubled = placesOf(days.map(day => besideRegulars(day, false)));
  const mostOwedWithin = places =>
    maxBy(
      sports.filter(sport => fitWithin(places, { ...others, [sport]: others[sport] + 1 })),
      owed,
    );
  for (let given = fewestSessions(athlete.plan); given < count; given += 1) {
    others[mostOwedWithin(spread) ?? mostOwedWithin(doubled)] += 1;
  }
  return mapValues(others, (own, sport) => own + regulars[sport]);
}

/** A club's swim or track evening is made of repeats, and leaves the distance to the athlete. */
function servesAsLong({ plan, longS }, { sport, weekday, durationS, intensity }) {
  if (sport === 'swim' || (sport === 'run' && intensity === 'hard')) return false;
  const chosenDay = plan.longDays?.[sport];
  const isLongDay = chosenDay == null ? isWeekend(weekday) : weekday === chosenDay;
  return (
    durationS >=
    Math.min(longS[sport], isLongDay ? LONG_REGULAR_MINUTES[sport] * MINUTE_S : Infinity)
  );
}

/** Each regular session takes the job that suits it, the longest first. */
function withRegulars(athlete, sport, jobs) {
  const own = sortBy(
    athlete.regulars.filter(each => each.sport === sport),
    [each => -each.durationS],
  );
  let open = jobs;
  const taken = own.map((regular, place) => {
    const others = open.filter(({ role }) => role !== 'long');
    const isQuality = regular.intensity !== 'easy';
    const alike = others.find(({ role }) => (role === 'quality') === isQuality) ?? others.at(-1);
    const job =
      place === 0 && (servesAsLong(athlete, regular) || own.length === jobs.length)
        ? open[0]
        : alike;
    open = without(open, job);
    const otherRole = isQuality ? 'quality' : 'easy';
    return { ...job, regular, role: job.role === 'long' ? 'long' : otherRole };
  });
  return [...taken, ...open];
}

/** A week's sessions by sport and role, the most important first. */
export function sportMix(athlete, days, count) {
  const { plan } = athlete;
  const strength = Math.min(strengthCount(plan, count), count - fewestSessions(plan));
  const counts = shareSessions(athlete, days, count - strength);
  const roles = ROLES[plan.type] ?? ROLES.triathlon;
  const slots = [];
  for (const sport of ['bike', 'run', 'swim']) {
    const own = counts[sport];
    const jobs = [];
    for (let index = 0; index < own; index += 1) {
      jobs.push({
        sport,
        role: roles[index] ?? (index % 2 ? 'recovery' : 'easy'),
        isAlone: own === 1,
        sharesTechnique:
          sport === 'swim' &&
          own <= (athlete.racesFast && athlete.disciplines.swim.level === 'advanced' ? 1 : 2) &&
          index === own - 1,
      });
    }
    slots.push(...withRegulars(athlete, sport, jobs));
  }
  const importance = slot => ROLES_BY_IMPORTANCE.indexOf(slot.role);
  return [
    ...slots.sort((a, b) => importance(a) - importance(b)),
    ...Array(strength).fill({ sport: 'strength', role: 'easy' }),
  ];
}
