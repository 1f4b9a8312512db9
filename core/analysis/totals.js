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
  count: efforts.length,
  durationS: sumBy(efforts, effort => effort.durationS),
  distanceM: sumBy(efforts, effort => effort.distanceM ?? 0),
  elevationM: sumBy(efforts, effort => effort.elevationM ?? 0),
});

/** Totals overall and by sport. Strength is listed only where there was some. */
export function sportTotals(efforts) {
  const counted = efforts.filter(effort => effort.sport !== 'other');
  const bySport = groupBy(counted, effort => effort.sport);
  const sports = bySport.strength ? [...ENDURANCE_SPORTS, 'strength'] : ENDURANCE_SPORTS;
  return {
    ...totalOf(counted),
    sports: sports.map(sport => ({ sport, ...totalOf(bySport[sport] ?? []) })),
  };
}
