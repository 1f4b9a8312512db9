import { sportsOfSession, sportSeconds, startTimer } from '@tercet/core';
import dayjs from 'dayjs';
import { pick } from 'es-toolkit';
import { shownBlocks } from '../../format/shownBlocks.js';
import { saveManualEntry } from '../activities/index.js';
import { selectToday } from '../device/selectors.js';
import { write, writeFrom } from '../records/write.js';
import { markDone, selectSession } from '../training/index.js';
import { selectCueSettings, selectLive, selectLiveSteps } from './selectors.js';

const KEPT = [
  'id',
  'planId',
  'date',
  'sport',
  'title',
  'raceName',
  'tuneUpId',
  'plannedDurationS',
  'regular',
];

export const startSession =
  session =>
  (dispatch, _getState, { clock }) => {
    const startedMs = clock.now().getTime();
    const kept = { ...pick(session, KEPT), blocks: shownBlocks(session) };
    const live = { session: kept, startedMs, timer: startTimer(startedMs) };
    return dispatch(writeFrom(state => ({ local: { live: selectLive(state) ?? live } })));
  };

/** `press(timer, nowMs, steps)` gives the next timer, as core's `pauseTimer` and `stepOn` do. */
export const pressTimer =
  press =>
  (dispatch, _getState, { clock }) => {
    const nowMs = clock.now().getTime();
    return dispatch(
      writeFrom(state => {
        const live = selectLive(state);
        return {
          local: {
            live: live && { ...live, timer: press(live.timer, nowMs, selectLiveSteps(state)) },
          },
        };
      }),
    );
  };

export const changeCueSettings = changes =>
  writeFrom(state => ({ local: { cueSettings: { ...selectCueSettings(state), ...changes } } }));

export const discardSession = () => write({ local: { live: null } });

const saveAsActivities =
  ({ session, startedMs }, durationS) =>
  async dispatch => {
    let start = dayjs(startedMs);
    for (const sport of sportsOfSession(session)) {
      const legS = (durationS * sportSeconds(session, sport)) / session.plannedDurationS;
      const [date, time] = start.format('YYYY-MM-DD HH:mm').split(' ');
      await dispatch(saveManualEntry({ sport, date, time, durationS: legS }));
      start = start.add(legS, 'second');
    }
  };

/** If the session has left the plan or the day meanwhile, the training is kept as an activity. */
export const finishSession = durationS => async (dispatch, getState) => {
  const live = selectLive(getState());
  if (!live) return;
  const planned = selectSession(getState(), live.session.id);
  const isStillDue = planned?.followed && planned.date <= selectToday(getState());
  await dispatch(isStillDue ? markDone(planned.id, durationS) : saveAsActivities(live, durationS));
  await dispatch(discardSession());
};
