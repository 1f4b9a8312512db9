import { HOUR_S, startClockOf } from '@tercet/core';

export const blankFields = (sport, date) => ({
  sport,
  date,
  time: null,
  durationS: '',
  distanceM: '',
  elevationM: '',
  avgHr: '',
  avgPowerW: '',
  calories: '',
});

/** A stored entry as the athlete would type it again, in their units. */
export function fieldsOf(source, detail, format) {
  const typed = (value, digits) => (value ? format.number(value, digits) : '');
  const { sport, durationS } = source;
  const { metres } = format.distanceUnit(sport);
  return {
    sport,
    date: source.localDate,
    time: startClockOf(source),
    // With the hours, so that it can be read only one way.
    durationS:
      durationS < HOUR_S
        ? `0:${format.clock(durationS).padStart(5, '0')}`
        : format.clock(durationS),
    distanceM: typed(source.distanceM / metres, sport === 'swim' ? 0 : 3),
    elevationM: typed(source.elevationM / format.elevationUnit().metres),
    avgHr: typed(source.avgHr),
    avgPowerW: typed(source.avgPowerW),
    calories: typed(detail?.calories),
  };
}
