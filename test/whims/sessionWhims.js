// What an athlete can do to one session, wherever the screens offer it. Each whim gives the `thunk`
// to run, the ids of the sessions that it `touches`, and what the first `becomes`.
import { FEELS, addDays, canEase, canMove, canStart, idsOf } from '@tercet/core';
import { finishSession, selectLiveSession, startSession } from '../../app/src/store/live/index.js';
import * as training from '../../app/src/store/training/index.js';
import { anyPlacing } from '../support/ownEdits.js';

const onSession = (suits, act) => (state, random) => {
  const { today } = state.device;
  const near = training.selectSessionsBetween(state, addDays(today, -4), addDays(today, 9));
  const suited = near.filter(session => suits(session, today));
  // Faults lie where two changes meet, so a session that was changed is changed again.
  const marked = suited.filter(({ id }) => state.records.mark[id]);
  const session = random.oneOf(marked.length && random.chance(0.5) ? marked : suited);
  return session && { touches: [session.id], ...act(session, random, state) };
};

const isOpen = ({ status, tuneUpId }) => status === 'planned' && !tuneUpId;

export const SESSION_WHIMS = {
  done: onSession(
    ({ date, status, activityId }, today) => date <= today && status !== 'skipped' && !activityId,
    ({ id, date }, random) => ({
      thunk: training.markDone(id, random.oneOf([null, null, 1500, 5400])),
      becomes: { date, status: 'done' },
    }),
  ),
  notDone: onSession(
    ({ status, activityId }) => status === 'done' && !activityId,
    ({ id }) => ({ thunk: training.reopenSession(id), takesBack: true }),
  ),
  skip: onSession(
    ({ status }) => ['planned', 'missed'].includes(status),
    ({ id, date }) => ({ thunk: training.skipSession(id), becomes: { date, status: 'skipped' } }),
  ),
  move: onSession(canMove, (session, random) => {
    const date = addDays(session.date, random.oneOf([-3, -1, 1, 2, 6]));
    return { thunk: training.moveSession(session.id, date), becomes: { date } };
  }),
  putBack: onSession(
    (session, today) => session.status === 'skipped' && session.date >= today && canMove(session),
    ({ id, date }) => ({ thunk: training.moveSession(id, date), becomes: { date } }),
  ),
  shorten: onSession(
    (session, today) =>
      isOpen(session) && session.date === today && session.plannedDurationS > 1200,
    ({ id, date }) => ({
      thunk: training.shortenSession(id, 1200),
      becomes: { date, plannedDurationS: 1200 },
    }),
  ),
  ease: onSession(canEase, ({ id, date }) => ({
    thunk: training.easeSession(id),
    becomes: { date, intensity: 'easy' },
  })),
  restore: onSession(
    session => isOpen(session) && session.adjustment === 'eased',
    ({ id, date }) => ({ thunk: training.restoreSession(id), becomes: { date } }),
  ),
  unplace: onSession(
    session => isOpen(session) && training.isOwnWorkout(session),
    ({ id }) => ({ thunk: training.unplaceSession(id), takesBack: true }),
  ),
  feel: onSession(
    ({ status }) => status === 'done',
    ({ id, date, doneS }, random) => ({
      thunk: training.saveFeel(id, random.oneOf(FEELS)),
      becomes: { date, doneS },
    }),
  ),
  link: onSession(
    () => true,
    (session, random, state) => {
      const activity = random.oneOf(training.selectLinkableActivities(state, session));
      return activity && linking(session, activity);
    },
  ),
  unlink: onSession(
    ({ activityId }) => activityId,
    ({ id }) => ({ thunk: training.unlinkActivity(id), takesBack: true }),
  ),
  start: onSession(canStart, session => ({ thunk: startSession(session) })),

  finish(state) {
    const session = selectLiveSession(state);
    return session && { thunk: finishSession(session.plannedDurationS), touches: [session.id] };
  },
  place(state, random) {
    const placing = anyPlacing(state, random);
    if (!placing) return undefined;
    const { id, title, plannedDurationS } = placing.workout;
    return {
      thunk: training.placeSession(placing),
      touches: [id],
      becomes: { date: placing.date, title, plannedDurationS },
      preview: training.previewPlacing(state, placing).after,
    };
  },
  credit(state) {
    const { session, activity } = training.selectCreditQuestion(state) ?? {};
    return session && linking(session, activity);
  },
  makeUp(state) {
    const offer = training.selectMakeUpOffer(state);
    if (!offer) return undefined;
    const touches = idsOf([offer.session, ...offer.replaced]);
    return { thunk: training.makeUpSession(offer), touches, becomes: { date: offer.date } };
  },
};

function linking({ id }, activity) {
  return {
    thunk: training.linkActivity(id, activity),
    touches: [id],
    becomes: { date: activity.localDate, status: 'done' },
  };
}
