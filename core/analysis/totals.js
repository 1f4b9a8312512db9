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

const totalOf = efforts => ({
  count: sumBy(efforts, effort => effort.count ?? 1),
  durationS: sumBy(efforts, effort => effort.durationS),
  distanceM: sumBy(efforts, effort => effort.distanceM ?? 0),
  elevationM: sumBy(efforts, effort => effort.elevationM ?? 0),
});

/** Totals overall and by sport. Strength is listed only where there was some. */
export function sportTotals(efforts) {
  const bySport = groupBy(efforts, effort => effort.sport);
  const listed = bySport.strength ? [...ENDURANCE_SPORTS, 'strength'] : ENDURANCE_SPORTS;
  const sports = listed.map(sport => ({ sport, ...totalOf(bySport[sport] ?? []) }));
  return { ...totalOf(sports), sports };
}

export const addTotals = (...totals) => sportTotals(totals.flatMap(({ sports }) => sports));
