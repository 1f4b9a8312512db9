// What an athlete, or their watch, can do to their history.
import { addDays, sportSeconds, sportsOfSession } from '@tercet/core';
import * as activities from '../../app/src/store/activities/index.js';
import { saveRaceResult, selectRaceJustRun } from '../../app/src/store/race/index.js';
import {
  selectSessionOfActivity,
  selectSessionsBetween,
} from '../../app/src/store/training/index.js';
import { addTest, removeTest } from '../../app/src/store/zones/index.js';
import { aSource } from '../support/sources.js';

const SPORTS = ['swim', 'bike', 'run', 'strength'];
const RESULTS = [
  { type: 'css', values: { t400: 400, t200: 190 } },
  { type: 'css', values: { t400: 620, t200: 295 } },
  { type: 'ftp20', values: { avgPower20: 230 } },
  { type: 'threshold_pace', values: { distanceM: 5000, durationS: 1900 } },
];

const lately = ({ device }, random) => addDays(device.today, -random.oneOf([0, 0, 0, 1, 2, 9]));

/** The import of `[{sport, durationS}]`, done one after the other on a date. */
export function recording(legs, localDate, random) {
  let startMs = Date.parse(`${localDate}T05:00`) + Math.round(random.between(0, 660)) * 60_000;
  return activities.saveSources(
    legs.map(({ sport, durationS }) => {
      const fields = { sport, durationS, localDate, startAt: new Date(startMs).toISOString() };
      startMs += durationS * 1000;
      return { source: aSource(`file:${sport}${startMs}`, fields) };
    }),
  );
}

export const legsOf = (session, share = 1) =>
  sportsOfSession(session).map(sport => ({
    sport,
    durationS: Math.round(share * sportSeconds(session, sport)),
  }));

const onActivity = act => (state, random) => {
  const { today } = state.device;
  const activity = random.oneOf(
    activities.selectActivitiesBetween(state, addDays(today, -3), today),
  );
  if (!activity) return undefined;
  const { localDate } = activity;
  const sameDay = activities.selectActivitiesBetween(state, localDate, localDate);
  return {
    thunk: act(activity, random, sameDay),
    takesBack: true,
    touches: sameDay.flatMap(each => selectSessionOfActivity(state, each)?.id ?? []),
  };
};

export const ACTIVITY_WHIMS = {
  recordUnplanned(state, random) {
    const leg = { sport: random.oneOf([...SPORTS, 'other']), durationS: random.oneOf([600, 3600]) };
    return { thunk: recording([leg], lately(state, random), random) };
  },
  recordOnAnyDay(state, random) {
    const date = lately(state, random);
    const session = random.oneOf(selectSessionsBetween(state, addDays(date, -1), addDays(date, 2)));
    const legs = session && legsOf(session).filter(() => random.chance(0.8));
    return session && { thunk: recording(legs, date, random) };
  },
  type(state, random) {
    const entry = { sport: random.oneOf(SPORTS), date: lately(state, random), durationS: 2700 };
    return { thunk: activities.saveManualEntry(entry, undefined, { isSame: random.chance(0.5) }) };
  },
  recordTwice: onActivity(({ sport, durationS, startAt, localDate }) => {
    const fields = { sport, durationS, startAt, localDate };
    return activities.saveSources([{ source: aSource(`strava:${Date.parse(startAt)}`, fields) }]);
  }),
  delete: onActivity(activities.deleteActivity),
  unmerge: onActivity(each => each.sources.length > 1 && activities.unmergeActivity(each)),
  merge: onActivity(({ sport }, _random, sameDay) => {
    const alike = sameDay.filter(each => each.sport === sport).slice(0, 2);
    return alike.length === 2 && activities.mergeActivities(alike);
  }),
  correct: onActivity((activity, random) =>
    activities.correctActivity(activity, { sport: random.oneOf([...SPORTS, 'other']), name: '' }),
  ),

  addTest: (state, random) => ({
    thunk: addTest({ ...random.oneOf(RESULTS), date: lately(state, random) }),
  }),
  removeTest(state, random) {
    const id = random.oneOf(Object.keys(state.records.test));
    return id && { thunk: removeTest(id) };
  },
  raceResult(state) {
    const race = selectRaceJustRun(state);
    return race && { thunk: saveRaceResult(race.id, { finishS: 5400, partsS: {} }) };
  },
};
