// An activity that is opened gets what it lacks at once, ahead of any backfill.
import { Refusal } from '@tercet/core';
import { inTurn, tryStep } from './connection.js';
import { saveWorkouts } from './health/saveWorkouts.js';
import { workoutIdOf } from './health/toSource.js';
import { selectConnection } from './selectors.js';
import { importSourceDetails } from './strava/details.js';
import { selectFollowedSources } from './strava/selectors.js';
import { withStrava } from './strava/withStrava.js';

const lacking = ({ records }, ids) =>
  ids.filter(id => {
    const { hasRecording, retryAt } = records.sourceDetail[id] ?? {};
    return hasRecording === undefined || retryAt;
  });

const fromStrava = ids => async (dispatch, getState) => {
  const wanted = () =>
    lacking(getState(), ids).flatMap(
      id => selectFollowedSources(getState()).find(source => source.id === id) ?? [],
    );
  const fetchAll = strava => async () => {
    for (const source of wanted()) await dispatch(importSourceDetails(strava, source));
  };
  if (wanted().length) await dispatch(tryStep('strava', withStrava(fetchAll)));
};

const fromHealth =
  ids =>
  async (dispatch, getState, { health, crashReports }) => {
    const wanted = () =>
      lacking(getState(), ids)
        .map(id => getState().records.source[id])
        .filter(source => source?.provider === 'health');
    async function readAll() {
      if (selectConnection(getState(), 'health').status !== 'connected') return;
      for (const source of wanted()) {
        const workouts = await health.findWorkout(workoutIdOf(source), source.startAt);
        await dispatch(saveWorkouts({ workouts }));
      }
    }
    if (!wanted().length) return;
    // A workout too old to be read says nothing of the connection.
    await dispatch(inTurn('health', readAll)).catch(error => {
      if (!(error instanceof Refusal)) crashReports.record(error);
    });
  };

export const importDetails = sourceIds => dispatch =>
  Promise.all([dispatch(fromStrava(sourceIds)), dispatch(fromHealth(sourceIds))]);
