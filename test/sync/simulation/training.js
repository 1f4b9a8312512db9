// What an athlete does about their sessions. `hand` is `{world, phone, dice}`.
import { CREDIT_DAYS, addDays, daysBetween, sportsOfSession } from '@tercet/core';
import { deleteActivity, saveSources } from '../../../app/src/store/activities/index.js';
import * as training from '../../../app/src/store/training/index.js';
import { aSource } from '../../support/sources.js';
import { aboutSession, nameOf, outcomeOf, stemsFrom, viewOf } from './screens.js';
import { tap, tapOrSlip } from './tap.js';

const SHORT_S = 1200;

/** One of the sessions from yesterday to the day after tomorrow, so that phones often pick the same. */
export function nearbySession({ phone, dice }, isWanted) {
  const { sessions, today } = viewOf(phone);
  const isNear = ({ date }) => addDays(today, -1) <= date && date <= addDays(today, 2);
  return dice.oneOf(sessions.filter(session => isNear(session) && isWanted(session)));
}

const isOpen = ({ status }) => status === 'planned' || status === 'missed';

export const shorteningOf = session => ({
  ...aboutSession(session, 'the shortening', each => each.plannedDurationS <= SHORT_S + 300),
  whenGone: false,
  // A session may be short for other reasons too.
  agrees: (isShort, wasShortened) => isShort || !wasShortened,
});

const feelOf = session => ({
  ...aboutSession(session, 'the feel', each => each.feel ?? 'unsaid'),
  agrees: (_shown, said, { sessions }) =>
    sessions.some(each => stemsFrom(each, session) && each.feel === said),
});

export const standingOf = ({ id, localDate, sport }, completedIds = new Set()) => ({
  name: `activity ${id}`,
  read({ activities, sessions }) {
    if (!activities.some(activity => activity.id === id)) return 'absent';
    for (const each of sessions) if (each.activityId === id) completedIds.add(each.id);
    // Another phone may have had its session done on another day, or credited to a nearby activity.
    const isItsOwn = ({ id: ownId, date, linkedSourceIds }) =>
      date === localDate ||
      completedIds.has(ownId) ||
      (linkedSourceIds.length > 0 && Math.abs(daysBetween(date, localDate)) <= CREDIT_DAYS);
    const own = sessions.filter(each => sportsOfSession(each).includes(sport) && isItsOwn(each));
    return own.some(each => !isOpen(each)) ? 'in the plan' : 'listed';
  },
  agrees: (shown, said) => shown === said || (said === 'listed' && shown !== 'absent'),
});

export async function record(hand, { date, sport, plannedDurationS }) {
  const { world, dice } = hand;
  const at = `${10 + (world.recordings.length % 8)}:00:00`;
  const source = aSource(`strava:${world.recordings.length}`, {
    sport,
    localDate: date,
    at,
    durationS: Math.round(dice.around(plannedDurationS, 0.1)),
  });
  world.recordings.push(source);
  await tap(hand, saveSources([{ source }]), standingOf(source));
  return source;
}

/** Every phone of an account reads the same Strava. */
export const importAll = hand =>
  tap(hand, saveSources(hand.world.recordings.map(source => ({ source }))));

async function complete(hand, session) {
  const { world, dice } = hand;
  if (session.sport !== 'brick' && dice.chance(world.shareRecorded)) return record(hand, session);
  const minutes = dice.chance(0.3) ? dice.oneOf([25, 40, 70]) : null;
  await tapOrSlip(hand, training.markDone(session.id, minutes && minutes * 60), outcomeOf(session));
}

export async function trainToday(hand) {
  const { sessions, today } = viewOf(hand.phone);
  for (const session of sessions.filter(each => each.date === today && isOpen(each))) {
    // A recording may have completed another session than it was meant for.
    const isLeft = !viewOf(hand.phone).sessionNamed[nameOf(session)]?.activityId;
    if (hand.dice.chance(0.85) && isLeft) await complete(hand, session);
  }
}

const onSession = (isWanted, act) => hand => {
  const session = nearbySession(hand, isWanted);
  return session && act(hand, session);
};

export const TRAINING_TAPS = {
  markDone: onSession(isOpen, (hand, session) =>
    tapOrSlip(hand, training.markDone(session.id), outcomeOf(session)),
  ),
  skip: onSession(isOpen, (hand, session) =>
    tapOrSlip(hand, training.skipSession(session.id), outcomeOf(session)),
  ),
  reopen: onSession(
    session => !isOpen(session) && !session.activityId,
    (hand, session) => tapOrSlip(hand, training.reopenSession(session.id), outcomeOf(session)),
  ),
  shorten: onSession(
    ({ status }) => status === 'planned',
    (hand, session) =>
      tapOrSlip(hand, training.shortenSession(session.id, SHORT_S), shorteningOf(session)),
  ),
  move: onSession(isOpen, (hand, session) => {
    const date = addDays(hand.world.date, hand.dice.oneOf([0, 1, 2]));
    hand.world.log(`  ${nameOf(session)} to ${date}`);
    // A move gives a shortened session its length back.
    const topics = session.adjustment === 'shortened' ? [shorteningOf(session)] : [];
    return tapOrSlip(hand, training.moveSession(session.id, date), ...topics);
  }),
  sayHowItFelt: onSession(
    ({ status }) => status === 'done',
    (hand, session) => {
      const feel = hand.dice.oneOf(['easy', 'right', 'tooHard']);
      return tap(hand, training.saveFeel(session.id, feel), feelOf(session));
    },
  ),
  importAll,
  deleteActivity(hand) {
    const activity = hand.dice.oneOf(viewOf(hand.phone).activities);
    return activity && tapOrSlip(hand, deleteActivity(activity), standingOf(activity));
  },
};
