import { clamp, difference, range } from 'es-toolkit';
import { outingsOf } from '../analysis/outings.js';
import { addDays, daysBetween, HOUR_S } from '../calendar/index.js';
import { roundToStepS, UNBROKEN_RUN_S } from '../workouts/limits.js';

const RECENT_DAYS = 42;
// A long session that ends a few minutes early prepares as well.
const ENOUGH_SHARE = 0.95;

// Nobody trains the whole of a long leg: past the hour, the long session that prepares for it
// grows more slowly than the leg. With no such session, the leg slows by `fadePerHour`.
const PREPARATION = {
  swim: { exponent: 0.5, mostHours: 1.25, fadePerHour: 0.04 },
  bike: { exponent: 0.85, mostHours: 5, fadePerHour: 0.015 },
  run: { exponent: 0.57, mostHours: 2.5, fadePerHour: 0.03 },
};

// A fortnight off costs little. Air slows a rider less than their lost power would.
const IDLE = { freeWeeks: 2, fadePerWeek: { swim: 0.025, bike: 0.012, run: 0.025 } };

const WALKING = { untilS: UNBROKEN_RUN_S, fade: 0.4 };

export const recentTrainingStart = today => addDays(today, -RECENT_DAYS);

/**
 * The longest time in each sport, among recent `activities`, recent `sessions` that were marked
 * done without one, and what the athlete told a plan that has only just begun.
 */
export function longestRecentS({ plan, activities, sessions, thresholds }, today) {
  const told = (plan.startDate >= recentTrainingStart(today) && plan.longestRecent) || {};
  const toldS = { swim: (told.swimM ?? 0) / thresholds.cssMps, bike: told.bikeS, run: told.runS };
  const outings = outingsOf(activities, sessions);
  const longestIn = sport =>
    Math.max(
      toldS[sport] ?? 0,
      ...outings.map(each => (each.sport === sport ? each.durationS : 0)),
    );
  return { swim: longestIn('swim'), bike: longestIn('bike'), run: longestIn('run') };
}

/** How many of the last six weeks went without each sport. Those before the plan aren't known. */
export function idleWeeksOf({ plan, activities, sessions }, today) {
  const known = Math.floor(clamp(daysBetween(plan.startDate, today), 0, RECENT_DAYS) / 7);
  const weeksAgo = ({ localDate }) =>
    Math.floor(Math.max(daysBetween(localDate, today) - 1, 0) / 7);
  const outings = outingsOf(activities, sessions);
  const idleIn = sport =>
    difference(range(known), outings.filter(each => each.sport === sport).map(weeksAgo)).length;
  return { swim: idleIn('swim'), bike: idleIn('bike'), run: idleIn('run') };
}

/** The share by which weeks without a sport have slowed the athlete from their thresholds. */
export const idleFade = (sport, weeks = 0) =>
  Math.max(weeks - IDLE.freeWeeks, 0) * IDLE.fadePerWeek[sport];

/** The long session that a leg calls for, and the share by which it may slow for want of one. */
export function enduranceFor({ sport, durationS }, longestS) {
  const { exponent, mostHours, fadePerHour } = PREPARATION[sport];
  const hours = durationS / HOUR_S;
  const neededS = roundToStepS(HOUR_S * Math.min(hours, hours ** exponent, mostHours));
  const isReady = longestS >= neededS * ENOUGH_SHARE;
  const shortfall = isReady ? 0 : 1 - longestS / neededS;
  return { longestS, neededS, isReady, fade: shortfall * fadePerHour * hours };
}

/** A new runner walks parts of any race until they can run for a while. */
export const walkingFade = longestS => WALKING.fade * Math.max(1 - longestS / WALKING.untilS, 0);
