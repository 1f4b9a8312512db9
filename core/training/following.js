import { addDays } from '../calendar/index.js';

/** `completed` is never stored, so a phone that is behind can't undo a change of race date. */
export const withPlanStatus = (plan, today) =>
  plan.status === 'active' && today > plan.raceDate ? { ...plan, status: 'completed' } : plan;

/** The stretches of days on which a plan was, or will be, followed. `following` is oldest first. */
export function followedPeriods(plan, following) {
  return following.flatMap(({ planId, startDate: from }, index) => {
    if (planId !== plan.id) return [];
    const handover = following[index + 1]?.startDate;
    const to = handover && handover <= plan.raceDate ? addDays(handover, -1) : plan.raceDate;
    return from <= to ? [{ from, to }] : [];
  });
}

/** One record a day, so the last choice wins, also after a flight that turns the date back. */
export function nextFollowing(following, planId, today) {
  const latest = following.at(-1)?.startDate;
  const startDate = latest > today ? latest : today;
  return { id: startDate, planId, startDate };
}
