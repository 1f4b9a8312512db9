import { createSelector } from '@reduxjs/toolkit';
import {
  addDays,
  forecastOn,
  raceOfSession,
  recentTrainingStart,
  recordedResult,
  thresholdsOn,
} from '@tercet/core';
import { sortBy } from 'es-toolkit';
import { selectActivitiesBetween } from '../activities/index.js';
import { selectToday } from '../device/selectors.js';
import { selectAll } from '../records/selectors.js';
import { writeUndoable } from '../records/write.js';
import { selectPlans, selectSessionsBetween } from '../training/index.js';

const RESULT_NEWS_DAYS = 6;

/** Every plan's race and tune-ups by date. A plan's own race has the plan's id. */
export const selectRaces = createSelector([selectPlans], plans => {
  const races = plans.flatMap(plan => [
    ...(plan.noRace ? [] : [{ ...plan, plan, date: plan.raceDate }]),
    ...(plan.tuneUps ?? []).map(({ id, name }) => ({
      ...raceOfSession({ tuneUpId: id }, plan),
      plan,
      raceName: name,
    })),
  ]);
  return sortBy(races, ['date']);
});

export const selectRace = (state, raceId) => selectRaces(state).find(({ id }) => id === raceId);

export function selectRaceJustRun(state) {
  const today = selectToday(state);
  return selectRaces(state).findLast(
    ({ date, plan }) =>
      plan.status !== 'archived' && date <= today && today <= addDays(date, RESULT_NEWS_DAYS),
  );
}

/** The races that have a `result`, from a date on. */
export const selectFinishedRaces = createSelector(
  [selectRaces, state => state.records.raceResult, (_state, since) => since],
  (races, results, since) =>
    races
      .filter(({ id, date }) => results[id] && date >= since)
      .map(race => ({ ...race, result: results[race.id] })),
);

const selectRecordedResult = createSelector(
  [(_state, race) => race, (state, { date }) => selectActivitiesBetween(state, date, date)],
  recordedResult,
);

/** The athlete's own result, which has an `id`, or until then what the recordings say. */
export const selectRaceResult = (state, race) =>
  state.records.raceResult[race.id] ?? selectRecordedResult(state, race);

const leadingUp =
  selectBetween =>
  (state, { date }) =>
    selectBetween(state, recentTrainingStart(addDays(date, -1)), addDays(date, -1));

/** The forecast as it stood on the eve, which nothing learnt from the race can flatter. */
export const selectEveForecast = createSelector(
  [
    (_state, race) => race,
    selectAll('test'),
    leadingUp(selectActivitiesBetween),
    leadingUp(selectSessionsBetween),
  ],
  (race, tests, activities, sessions) => {
    const { plan, date } = race;
    const eve = addDays(date, -1);
    const thresholds = thresholdsOn(
      tests.filter(test => test.date < date),
      eve,
      plan,
    );
    return forecastOn(eve, race, { plan, activities, sessions, thresholds });
  },
);

export const saveRaceResult = (id, { finishS, partsS }) =>
  writeUndoable({ put: { raceResult: [{ id, finishS, partsS }] } });

export const removeRaceResult = id => writeUndoable({ remove: { raceResult: [id] } });
