// A plan is stored once. Each change to its goal is a record of its own, with a date.
import { isEqual, mapValues, partition, pick, sortBy, uniq } from 'es-toolkit';
import { addDays } from '../../calendar/index.js';

/** The fields that lay out a week. A change to them keeps every week's volume. */
export const SCHEDULE_FIELDS = [
  'sessionsPerWeek',
  'restDay',
  'sportDays',
  'dayMinutes',
  'longDays',
  'strength',
  'fixedSessions',
];

const undoing = ({ figures: { from, to } }) => mapValues(to, (_value, field) => from[field]);

/** A plan as it stood at the end of a date. */
export function goalOn(plan, date) {
  const [made, later] = partition(plan.changes ?? [], change => change.date <= date);
  return Object.assign({}, plan, ...later.reverse().map(undoing), ...made.map(c => c.figures.to));
}

/** A plan as it stands today, with its `changes` in order. A clock that ran ahead delays none. */
export function withChanges(plan, records, today) {
  const made = records
    .filter(({ figures }) => figures.to)
    .map(change => (change.date > today ? { ...change, date: today } : change));
  return goalOn(
    { ...plan, changes: sortBy(made, ['date', c => c.number ?? 0, 'at', 'id']) },
    today,
  );
}

const scheduleOn = (plan, date) =>
  Object.fromEntries(SCHEDULE_FIELDS.map(field => [field, goalOn(plan, date)[field]]));

/**
 * Each schedule that a plan has had, `since` when, and the `revision` that its sessions carry. A
 * change that was taken back on the same day leaves none.
 */
export function schedulesOf(plan) {
  const eve = addDays(plan.startDate, -1);
  const schedules = [{ since: eve, revision: 'first', fields: scheduleOn(plan, eve) }];
  const changes = (plan.changes ?? []).filter(
    ({ date, figures }) => date > eve && Object.keys(pick(figures.to, SCHEDULE_FIELDS)).length,
  );
  for (const since of uniq(changes.map(change => change.date))) {
    const fields = scheduleOn(plan, since);
    const {
      id: revision,
      lighter,
      keptWeeks,
      bookings,
    } = changes.findLast(change => change.date === since);
    if (!isEqual(fields, schedules.at(-1).fields)) {
      schedules.push({ since, revision, fields, lighter, keptWeeks, bookings });
    }
  }
  return schedules;
}

/** The plan as it would be if its schedule had never changed. */
export function onFirstSchedule(plan) {
  const [{ fields }] = schedulesOf(plan);
  const changes = plan.changes.map(({ sessions, ...change }) => {
    const { from, to } = change.figures;
    return { ...change, figures: { from: { ...from, ...fields }, to: { ...to, ...fields } } };
  });
  return { ...plan, ...fields, changes };
}
