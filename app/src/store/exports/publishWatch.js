import { watchWorkout } from '@tercet/core';
import { difference, groupBy } from 'es-toolkit';
import { v5 as uuidOf } from 'uuid';
import { phoneChanged } from '../reminders/phoneSlice.js';
import { selectReminderSettings } from '../settings/index.js';
import { comingWorkouts } from './workouts.js';

const NAMESPACE = '7d0c9a54-3b1e-4f6a-9c52-8e41b7a0d6f3';

export const selectSendsToWatch = state => Boolean(state.local.sendsToWatch);

/** An id follows from all that the workout holds, so one that changes is replaced. */
function watchSchedule(state, i18n, status) {
  // A session has no time of day, so it takes the reminder's hour.
  const hour = parseInt(selectReminderSettings(state).dailyTime, 10);
  const days = groupBy(comingWorkouts(state, i18n).slice(0, status.limit), ({ date }) => date);
  return Object.entries(days).flatMap(([date, workouts]) => {
    const [year, month, day] = date.split('-').map(Number);
    return workouts.map((workout, minute) => {
      const scheduled = {
        ...watchWorkout(workout, status),
        date: { year, month, day, hour, minute },
      };
      return { ...scheduled, id: uuidOf(JSON.stringify(scheduled), NAMESPACE) };
    });
  });
}

/** Makes what the Apple Watch holds agree with the plan, touching only what differs. */
export const publishWatch =
  () =>
  async (dispatch, getState, { appleWatch, i18n }) => {
    const status = await appleWatch.status();
    const { authorization, ids = [] } = status;
    const isOn = authorization === 'granted' && selectSendsToWatch(getState());
    const wanted = isOn ? watchSchedule(getState(), i18n, status) : [];
    const remove = difference(
      ids,
      wanted.map(({ id }) => id),
    );
    const add = wanted.filter(({ id }) => !ids.includes(id));
    if (remove.length + add.length > 0) await appleWatch.change({ remove, add });
    dispatch(phoneChanged({ watchAuthorization: authorization, watchCount: wanted.length }));
  };
