import { addDays, mondayOf, planWeeks } from '@tercet/core';
import { selectWeek } from '../training/index.js';
import { selectSeasonPlans } from './selectors.js';

/** Most of the week is eased, after time off or a race. */
export const isWeekOfReturn = ({ sessions }) =>
  sessions.filter(each => [each.adjustment, each.excused].includes('comeback')).length >
  sessions.length / 2;

/** Every week from the followed plan's first to the last race: its time, its `theme` and its races. */
export function selectSeasonChart(state) {
  const plans = selectSeasonPlans(state);
  const races = plans.flatMap(plan => [
    ...(plan.tuneUps ?? []).map(({ id, date }) => ({ id, date, isTuneUp: true })),
    ...(plan.noRace ? [] : [{ id: plan.id, date: plan.raceDate }]),
  ]);
  return plans.flatMap((plan, index) => {
    const from = index ? addDays(mondayOf(plans[index - 1].raceDate), 7) : '';
    return planWeeks(plan)
      .filter(({ monday }) => monday >= from)
      .map(({ monday, phase, kind }) => {
        const { plannedS, sessions } = selectWeek(state, monday);
        const isRecovery = kind === 'recovery' || isWeekOfReturn({ sessions });
        return {
          monday,
          plannedS,
          theme: isRecovery ? 'recovery' : phase,
          races: races.filter(({ date }) => mondayOf(date) === monday),
        };
      });
  });
}
