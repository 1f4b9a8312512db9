// How much hard work a week takes, and which of its sessions could carry it.
import { MINUTE_S } from '../../calendar/index.js';
import { levelInSport } from '../../zones/thresholds.js';
import { isSettling } from '../goal/athlete.js';

const HARD_SESSIONS = {
  beginner: { base: 0, build: 1, peak: 2, taper: 1, recovery: 0 },
  intermediate: { base: 1, build: 2, peak: 2, taper: 1, recovery: 1 },
  advanced: { base: 2, build: 3, peak: 3, taper: 2, recovery: 1 },
};
export const HARD_SESSION_S = { min: 30 * MINUTE_S, max: 90 * MINUTE_S };
const LONGEST_HARD_BRICK_RIDE_S = 200 * MINUTE_S;
const BIG_DAY_S = 150 * MINUTE_S;
// A sport's only session of the week is hard every other week at most.
const DAYS_BETWEEN_HARD_LONG = 10;

export function hardQuota({ plan, sports }, week, sessionCount) {
  const quota = HARD_SESSIONS[plan.level][week.kind === 'recovery' ? 'recovery' : week.phase];
  // A triathlete's other sessions are mostly long ones, so fewer of the week's can be hard.
  const share = sports.length > 1 || plan.level === 'beginner' ? 0.45 : 0.7;
  return Math.min(quota, Math.max(1, Math.floor(sessionCount * share)));
}

/**
 * The slots that could take hard work, the sport that has waited longest first. Before a short
 * triathlon, the brick comes first of all and is the week's hard ride.
 */
export function candidatesOf({ athlete, logbook }, week, { slots, days }) {
  const racesOffTheBike =
    week.phase === 'peak' &&
    athlete.raceZones.run >= 'Z4' &&
    slots.some(slot => slot.runOff && slot.durationS <= LONGEST_HARD_BRICK_RIDE_S);
  const lastHardWeek = slot => {
    if (racesOffTheBike && slot.sport === 'bike') return slot.runOff ? -Infinity : 0;
    return Math.floor(((logbook.lastHardDay[slot.sport] ?? 0) - week.monday) / 7);
  };
  return slots
    .filter(
      slot =>
        (slot.runOff ? racesOffTheBike : slot.isQuality || slot.isAlone) &&
        !days[slot.index].isQuiet &&
        !isSettling(athlete, slot.sport, week) &&
        !(slot.runOff && isSettling(athlete, 'run', week)),
    )
    .sort((a, b) => lastHardWeek(a) - lastHardWeek(b) || b.tires - a.tires);
}

export function suitsHardWork({ athlete, logbook }, week, slot, slots) {
  if (!HARD_SESSIONS[levelInSport(athlete.plan, slot.sport)][week.phase]) return false;
  if (slot.runOff) return true;
  const followsBigDay = slots.some(
    other => other.index === slot.index - 1 && other.durationS >= BIG_DAY_S,
  );
  if (slot.tires && followsBigDay) return false;
  const daysSince = week.monday + slot.index - (logbook.lastHardDay[slot.sport] ?? 0);
  return (
    slot.durationS <= HARD_SESSION_S.max && (slot.isQuality || daysSince >= DAYS_BETWEEN_HARD_LONG)
  );
}
