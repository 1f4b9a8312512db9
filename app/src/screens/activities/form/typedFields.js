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

const distanceText = (distanceM, sport, format) =>
  distanceM
    ? format.number(distanceM / format.distanceUnit(sport).metres, sport === 'swim' ? 0 : 3)
    : '';

/** A stored entry as the athlete would type it again, in their units. */
export function fieldsOf(source, detail, format) {
  const typed = (value, digits) => (value ? format.number(value, digits) : '');
  const { sport, durationS } = source;
  return {
    sport,
    date: source.localDate,
    time: startClockOf(source),
    // With the hours, so that it can be read only one way.
    durationS:
      durationS < HOUR_S
        ? `0:${format.clock(durationS).padStart(5, '0')}`
        : format.clock(durationS),
    distanceM: distanceText(source.distanceM, sport, format),
    elevationM: typed(source.elevationM / format.elevationUnit().metres),
    avgHr: typed(source.avgHr),
    avgPowerW: typed(source.avgPowerW),
    calories: typed(detail?.calories),
  };
}

// What could be swum as well as run. A typed 1500 outside it was meant for the other sport's unit.
const SHARED_LENGTHS_M = [100, 25_000];

/** The text for a distance once the sport has changed its unit: 5 km become 5000 m. */
export function distanceFor(sport, { text, distanceM, unit, isStored }, format) {
  const [least, most] = SHARED_LENGTHS_M;
  const isLength = isStored ? distanceM : distanceM >= least && distanceM < most;
  const hasOtherUnit = format.distanceUnit(sport).metres !== unit.metres;
  return isLength && hasOtherUnit ? distanceText(distanceM, sport, format) : text;
}
