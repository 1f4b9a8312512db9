import { sortBy } from 'es-toolkit';
import { addDays } from '../calendar/index.js';

/** A flight can turn the date back by a day. Anything later was chosen under a wrong clock. */
const isAhead = ({ startDate }, today) => startDate > addDays(today, 1);

/** The athlete's choices of plan that count today, oldest first. */
export const choicesOfPlan = (following, today) =>
  sortBy(
    following.filter(each => !each.withdrawn && !isAhead(each, today)),
    ['startDate'],
  );

/** The stretches of days on which a plan was, or will be, followed. */
export function followedPeriods(plan, choices) {
  return choices.flatMap(({ planId, startDate: from }, index) => {
    if (planId !== plan.id) return [];
    const handover = choices[index + 1]?.startDate;
    const to = handover && handover <= plan.raceDate ? addDays(handover, -1) : plan.raceDate;
    return from <= to ? [{ from, to }] : [];
  });
}

export const isFollowedOn = (periods, date) =>
  periods.some(({ from, to }) => from <= date && date <= to);

/** To its eve at least, since the next plan may be made on the evening of the race. */
export const isFollowedToRace = (plan, choices) =>
  followedPeriods(plan, choices).at(-1)?.to >= addDays(plan.raceDate, -1);

/** `completed` is never stored, so a phone that is behind can't undo a change of race date. */
export function withPlanStatus(plan, choices, today) {
  if (plan.status !== 'active' || today <= plan.raceDate) return plan;
  return { ...plan, status: isFollowedToRace(plan, choices) ? 'completed' : 'archived' };
}

/** The records that take back what was stored under a clock that ran ahead. */
export const withdrawnIfAhead = (following, today) =>
  following
    .filter(each => isAhead(each, today) && !each.withdrawn)
    .map(each => ({ ...each, withdrawn: true }));

/** The records for following a plan, or none, from today. There is one a day: the last choice. */
export function followingFromToday(following, planId, today) {
  const latest = choicesOfPlan(following, today).at(-1)?.startDate;
  const startDate = latest > today ? latest : today;
  return [{ id: startDate, planId, startDate }, ...withdrawnIfAhead(following, today)];
}
