import { addDays, outingsOf, mondayOf } from '@tercet/core';
import { groupBy, orderBy } from 'es-toolkit';
import { selectLatestWeeks } from '../activities/index.js';
import { selectToday } from '../device/selectors.js';
import { selectPlans, selectSessionsBetween } from '../training/index.js';

const firstPlannedDay = state =>
  selectPlans(state)
    .flatMap(({ createdAt, startDate }) => [createdAt.slice(0, 10), startDate])
    .sort()[0];

/**
 * The latest weeks' activities and sessions that were only marked Done, of one sport or of all:
 * whole weeks, newest first, until there are `count`.
 */
export function selectLogWeeks(state, sport, count) {
  const today = selectToday(state);
  const recorded = selectLatestWeeks(state, sport, count).flat();
  const since = recorded.length < count ? firstPlannedDay(state) : recorded.at(-1).localDate;
  const marked = [];
  let monday = addDays(mondayOf(today), 7);
  while (monday > (since ?? today) && marked.length < count) {
    monday = addDays(monday, -7);
    const outings = outingsOf([], selectSessionsBetween(state, monday, addDays(monday, 6)));
    marked.push(...outings.filter(outing => !sport || outing.sport === sport));
  }
  const isInReach = ({ localDate }) => marked.length < count || localDate >= monday;
  const log = orderBy([...recorded.filter(isInReach), ...marked], ['localDate'], ['desc']);
  return Object.values(groupBy(log, ({ localDate }) => mondayOf(localDate)));
}
