// A kind that isn't named here merges field by field, and a removal takes the whole record.
import { DAY_MS } from '../calendar/index.js';
import { joinDays } from '../training/dayVersions.js';
import { withDoneIds } from './done.js';
import { keepingEveryDone } from './repeats.js';

export const DEFAULT_REMINDERS = {
  id: 'reminders',
  dailyTime: '07:00',
  sessionReminders: true,
  progressNotifications: true,
};

const isOnItsDate = ({ startAt, localDate, utcOffsetS }) => {
  const sinceMidnightMs = Date.parse(startAt) + utcOffsetS * 1000 - Date.parse(localDate);
  return !Number.isInteger(utcOffsetS) || (sinceMidnightMs >= 0 && sinceMidnightMs < DAY_MS);
};

/** Where two edits together make no sense, the later one stands alone. */
const laterUnless = makesSense => (merged, _earlier, later) =>
  makesSense(merged) ? merged : later;

/** Each phone upgrades a released plan under the same id, with what it has heard by then. */
const knewMore = ({ lastTrained = '', changeCount }, other) =>
  lastTrained === (other.lastTrained ?? '')
    ? changeCount > other.changeCount
    : lastTrained > (other.lastTrained ?? '');

const WHOLE = { standsWhole: () => true };

/**
 * - `sets`: lists of ids that merge id by id.
 * - `defaults`: values that a new record has without anyone choosing them.
 * - `standsWhole(later, earlier)`: the fields belong together, so one record stands as it is: the
 *   later if this holds.
 * - `gathers`: the record collects separate remarks, so a removal takes only those its phone knew.
 * - `prepare(record)` and `settle(merged, earlier, later)` run before and after the merge.
 */
const RULES = {
  profile: { sets: ['lessonsRead'] },
  reminders: { defaults: DEFAULT_REMINDERS },
  session: WHOLE,
  mark: {
    sets: ['doneIds', 'linkedSourceIds', 'unlinkedSourceIds'],
    gathers: true,
    prepare: withDoneIds,
    settle: keepingEveryDone,
  },
  day: { settle: (_merged, earlier, later) => joinDays(earlier, later) },
  planChange: {
    standsWhole: (later, earlier) => later.reason !== 'upgrade' || knewMore(later, earlier),
  },
  ownWeek: WHOLE,
  raceResult: WHOLE,
  timeOff: { settle: laterUnless(({ startDate, endDate }) => !endDate || startDate <= endDate) },
  source: { settle: laterUnless(isOnItsDate) },
  sourceCurve: WHOLE,
  sourceDecision: { sets: ['separateFrom', 'sameAs'], gathers: true },
};

export const mergeRuleOf = kind => RULES[kind] ?? {};
