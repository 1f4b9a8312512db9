import { byId, oldestFirst } from './order.js';
import { overlap } from './twins.js';

// Far more than a real day yields, so the search is exact there and still ends on an absurd one.
const MOST_PAIRINGS = 200;
const DOUBTFUL_SHARE = 0.6;

export const canMatch = activity => activity.sport !== 'other';

const isAmong = (activity, sourceIds) =>
  sourceIds?.length > 0 && activity.sources.some(source => sourceIds.includes(source.id));

const totalS = activities => activities.reduce((sum, activity) => sum + activity.durationS, 0);

const longestFirst = (a, b) => b.durationS - a.durationS || byId(a, b);

/** Of two recordings of the same time, as when a merge has come apart, the longer counts. */
const withoutDoubles = activities =>
  activities.filter(a => !activities.some(b => longestFirst(b, a) < 0 && overlap(a, b)));

function brickOptions(activities) {
  const ordered = [...activities].sort(oldestFirst);
  const runs = ordered.filter(activity => activity.sport === 'run');
  return ordered
    .filter(activity => activity.sport === 'bike')
    .flatMap(ride => {
      const next = runs.find(run => !run.startHidden && oldestFirst(ride, run) < 0);
      const after = runs.filter(run => run === next || run.startHidden || ride.startHidden);
      return [[ride], ...after.map(run => [ride, run])];
    });
}

/** Each set of activities that could be this session. */
function optionsFor(session, activities) {
  const alone = sport => activities.filter(each => each.sport === sport).map(each => [each]);
  if (session.sport !== 'brick') return alone(session.sport);
  // A run alone is no brick, unless the athlete says that they did the brick.
  return brickOptions(activities).concat(session.status === 'done' ? alone('run') : []);
}

const bestFirst = (a, b) => b.taken.length - a.taken.length || a.misfit - b.misfit;

function extend(pairings, session, options) {
  const targetS = session.actualDurationS ?? session.plannedDurationS;
  // Between equal fits, a session marked Done goes first, or its training would count twice.
  const tieBreak = session.status === 'done' ? 0 : 0.1;
  const extended = pairings.slice();
  options.forEach(option => {
    const misfit = (totalS(option) - targetS) ** 2 + tieBreak;
    pairings.forEach(previous => {
      if (option.some(activity => previous.taken.includes(activity))) return;
      const taken = previous.taken.concat(option);
      extended.push({ taken, misfit: previous.misfit + misfit, session, option, previous });
    });
  });
  return extended.sort(bestFirst).slice(0, MOST_PAIRINGS);
}

/**
 * Pairs one date's sessions with its activities: the athlete's own links first, then the pairing
 * that places the most activities, with the closest durations.
 * @returns a Map from session id to activities, without the sessions that found none
 */
export function matchDay(sessions, activities) {
  const matches = new Map();
  if (!sessions.length || !activities.length) return matches;
  const ordered = sessions.slice().sort(byId);
  let free = activities.filter(canMatch).sort(byId);

  ordered.forEach(({ id, linkedSourceIds }) => {
    const linked = linkedSourceIds && free.filter(activity => isAmong(activity, linkedSourceIds));
    if (!linked?.length) return;
    matches.set(id, withoutDoubles(linked).sort(oldestFirst));
    free = free.filter(activity => !linked.includes(activity));
  });
  // What was unlinked waits for the athlete, or Unlink would tick off the day's other session.
  free = free.filter(activity => !sessions.some(each => isAmong(activity, each.unlinkedSourceIds)));

  let pairings = [{ taken: [], misfit: 0 }];
  ordered.forEach(session => {
    if (!matches.has(session.id)) pairings = extend(pairings, session, optionsFor(session, free));
  });
  for (let step = pairings[0]; step.session; step = step.previous) {
    matches.set(step.session.id, step.option);
  }
  return matches;
}

/** Whether a match is so short that it is more likely a warm-up or a commute. */
export const isDoubtfulMatch = (session, activities) =>
  totalS(activities) < DOUBTFUL_SHARE * session.plannedDurationS;
