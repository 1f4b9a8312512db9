// What an athlete of the sync simulation does to their own week and season.
import { createPlan, deletePlan, selectSeasonPlans } from '../../../app/src/store/plans/index.js';
import { statusRead } from '../../../app/src/store/premium/premiumSlice.js';
import { removeRaceResult, saveRaceResult } from '../../../app/src/store/race/index.js';
import * as training from '../../../app/src/store/training/index.js';
import { anyOwnWeeks, anyPlacing } from '../../support/ownEdits.js';
import { OLYMPIC_GOAL } from '../../support/training.js';
import { aboutPlan } from './choices.js';
import { viewOf } from './screens.js';
import { tap, tapOrSlip } from './tap.js';
import { nearbySession, record, shorteningOf, standingOf } from './training.js';

const daysOf = monday => ({
  name: `the days of the week of ${monday}`,
  read({ state }) {
    const own = training.selectOwnWeek(state, monday);
    return own ? [own.minutes, own.poolDays] : 'usual';
  },
});

const placingOf = ({ id }) => ({
  name: `the workout of ${id}`,
  read({ state, sessions }) {
    const coached = sessions.find(session => session.id === id)?.coached;
    const { placed } = state.records.mark[id] ?? {};
    // Time off, or training on a phone that hadn't heard, rightly puts another workout in its place.
    if (placed && coached?.adjustment !== placed.adjustment) return undefined;
    return placed ? [coached.adjustment, coached.sport, coached.plannedDurationS] : 'the coach’s';
  },
});

const resultOf = ({ id }) => ({
  name: `the result of plan ${id.slice(0, 8)}`,
  read({ state }) {
    const result = state.records.raceResult[id];
    return result ? [result.finishS, result.partsS] : 'absent';
  },
});

const onPlan = act => hand => {
  const view = viewOf(hand.phone);
  return view.plan && act(hand, view);
};

export const SEASON_TAPS = {
  changeWeek: onPlan((hand, { state }) => {
    const wish = anyOwnWeeks(state, hand.dice);
    // Its preview says which placed workouts the new week gives up.
    const placings = Object.values(state.records.mark)
      .filter(mark => mark.placed)
      .map(placingOf);
    return tapOrSlip(hand, training.changeWeeks(wish), ...wish.mondays.map(daysOf), ...placings);
  }),
  place: onPlan((hand, { state }) => {
    const placing = anyPlacing(state, hand.dice);
    if (!placing) return undefined;
    const replaced = training.selectSession(state, placing.workout.id);
    const undone = replaced?.adjustment === 'shortened' ? [shorteningOf(replaced)] : [];
    return tapOrSlip(hand, training.placeSession(placing), placingOf(placing.workout), ...undone);
  }),
  async trainOnAnotherDay(hand) {
    const { world } = hand;
    const session = nearbySession(
      hand,
      ({ status, sport, date }) =>
        ['planned', 'missed'].includes(status) && sport !== 'brick' && date !== world.date,
    );
    if (!session) return;
    const source = await record(hand, { ...session, date: world.date });
    const activity = training
      .selectLinkableActivities(hand.phone.state(), session)
      .find(({ id }) => id === source.id);
    if (activity) await tap(hand, training.linkActivity(session.id, activity), standingOf(source));
  },
  changeResult: onPlan((hand, { plan, state }) => {
    const swim = 700 + hand.world.nextNumber();
    const partsS = hand.dice.oneOf([{}, { swim, t1: 120, bike: 2400, t2: 60, run: 1500 }]);
    const change =
      hand.dice.chance(0.8) || !state.records.raceResult[plan.id]
        ? saveRaceResult(plan.id, { finishS: swim + 4080, partsS })
        : removeRaceResult(plan.id);
    return tapOrSlip(hand, change, resultOf(plan));
  }),
  planNextRace: onPlan(async (hand, { state }) => {
    const [, waiting] = selectSeasonPlans(state);
    if (waiting) return tap(hand, deletePlan(waiting.id), aboutPlan(waiting, 'type'));
    for (const phone of hand.world.phones) phone.dispatch(statusRead({ premium: true }));
    const plan = await tap(
      hand,
      createPlan({ ...OLYMPIC_GOAL, raceDate: '2027-06-27' }, { follow: false }),
    );
    hand.world.memory.said(hand.phone, aboutPlan(plan, 'type'), plan.type);
  }),
};
