import { groupBy, sumBy } from 'es-toolkit';

const blockTimeS = ({ repeat, durationS, recovery }) =>
  repeat * (durationS + (recovery?.durationS ?? 0));

function sportShares({ sport, blocks }) {
  if (sport !== 'brick') return [[sport, 1]];
  const totalS = sumBy(blocks, blockTimeS);
  return Object.entries(groupBy(blocks, block => block.sport)).map(([legSport, leg]) => [
    legSport,
    sumBy(leg, blockTimeS) / totalS,
  ]);
}

const effortsOfSession = session =>
  sportShares(session).map(([sport, share]) => ({
    sport,
    localDate: session.date,
    durationS: session.doneS * share,
    tss: session.plannedTss * (session.doneS / session.plannedDurationS) * share,
  }));

const isDoneByHand = ({ status, activityId }) => status === 'done' && !activityId;

/**
 * All the training that was done, each in an activity's shape: the activities, and the sessions
 * marked Done that no activity has replaced yet.
 */
export const effortsOf = (activities, sessions) =>
  activities.concat(sessions.filter(isDoneByHand).flatMap(effortsOfSession));
