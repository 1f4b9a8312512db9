import { Refusal, writeFitWorkout, writeFitWorkouts, writeZwiftWorkout } from '@tercet/core';
import { selectToday } from '../device/selectors.js';
import { selectTargetContext } from '../zones/index.js';
import { shareBytes, shareText } from './share.js';
import { comingWorkouts, workoutOf } from './workouts.js';

export const shareFitWorkout =
  (session, sport) =>
  (_dispatch, getState, { i18n, clock, sharing }) => {
    const workout = workoutOf(getState(), session, sport, i18n);
    const file = { name: `${workout.fileStem}.fit`, type: 'application/vnd.ant.fit' };
    return shareBytes(sharing, file, writeFitWorkout(workout, clock.now()));
  };

export const shareComingWorkouts =
  () =>
  (_dispatch, getState, { i18n, clock, sharing }) => {
    const workouts = comingWorkouts(getState(), i18n);
    if (workouts.length === 0) throw new Refusal('noComingWorkouts');
    const file = { name: `tercet-${selectToday(getState())}.zip`, type: 'application/zip' };
    return shareBytes(sharing, file, writeFitWorkouts(workouts, clock.now()));
  };

export const shareZwiftWorkout =
  session =>
  (_dispatch, getState, { i18n, sharing }) => {
    const workout = workoutOf(getState(), session, 'bike', i18n);
    const file = { name: `${workout.fileStem}.zwo`, type: 'application/octet-stream' };
    return shareText(
      sharing,
      file,
      writeZwiftWorkout(workout, selectTargetContext(getState(), session)),
    );
  };
