import { groupBy, sumBy } from 'es-toolkit';
import { mondayOf } from '../calendar/index.js';
import { ENDURANCE_SPORTS } from '../model/index.js';

const PERIOD_STARTS = {
  week: mondayOf,
  month: today => `${today.slice(0, 7)}-01`,
  year: today => `${today.slice(0, 4)}-01-01`,
  all: () => '1970-01-01',
};

export const TOTAL_PERIODS = Object.keys(PERIOD_STARTS);

export const periodStart = (period, today) => PERIOD_STARTS[period](today);

const totalOf = outings => ({
  count: sumBy(outings, outing => outing.count ?? 1),
  durationS: sumBy(outings, outing => outing.durationS),
  distanceM: sumBy(outings, outing => outing.distanceM ?? 0),
  elevationM: sumBy(outings, outing => outing.elevationM ?? 0),
});

/** Totals overall and by sport. Strength is listed only where there was some. */
export function sportTotals(outings) {
  const bySport = groupBy(outings, outing => outing.sport);
  const listed = bySport.strength ? [...ENDURANCE_SPORTS, 'strength'] : ENDURANCE_SPORTS;
  const sports = listed.map(sport => ({ sport, ...totalOf(bySport[sport] ?? []) }));
  return { ...totalOf(sports), sports };
}

export const addTotals = (...totals) => sportTotals(totals.flatMap(({ sports }) => sports));
