import { FOOT_M, HOUR_S, MILE_M, MINUTE_S, YARD_M } from '@tercet/core';
import { memoize } from 'es-toolkit';

const UNKNOWN = '–';

const SYSTEMS = {
  metric: { road: 'km', pool: 'm', height: 'm' },
  imperial: { road: 'mi', pool: 'yd', height: 'ft' },
};
const METRES_IN = { km: 1000, m: 1, mi: MILE_M, yd: YARD_M, ft: FOOT_M };

const twoDigits = value => String(value).padStart(2, '0');

/** `5:00`, or `1:02:03` from an hour up. */
function clock(durationS) {
  if (!Number.isFinite(durationS)) return UNKNOWN;
  const total = Math.round(durationS);
  const [hours, minutes] = [Math.floor(total / HOUR_S), Math.floor(total / MINUTE_S) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(total % 60)}`;
}

/** Most of these give `{value, unit, text}`: the parts for a big figure, the text for a sentence. */
export function figureFormats({ units, swimUnit = SYSTEMS[units].pool, languageTag, t }) {
  const system = { ...SYSTEMS[units], pool: swimUnit };
  const numberFormat = memoize(
    digits => new Intl.NumberFormat(languageTag, { maximumFractionDigits: digits }),
  );
  const unitName = memoize(key => t(`units.${key}`));

  // Adding zero turns a rounded -0 into 0.
  const number = (value, digits = 0) =>
    Number.isFinite(value)
      ? numberFormat(digits).format(Math.round(value * 10 ** digits) / 10 ** digits + 0)
      : UNKNOWN;
  const joined = (value, unit) => ({ value, unit, text: `${value}\u00a0${unit}` });
  const figure = (value, unitKey) => joined(value, unitName(unitKey));
  const length = (metres, unit, digits) =>
    figure(number((metres ?? NaN) / METRES_IN[unit], digits), unit);

  function hours(durationS) {
    const minutes = Math.round(durationS / MINUTE_S);
    return figure(`${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`, 'h');
  }

  function duration(durationS) {
    const minutes = Math.round(durationS / MINUTE_S);
    return minutes < 60 ? figure(number(minutes), 'min') : hours(durationS);
  }

  const speed = speedMps =>
    figure(number((speedMps * HOUR_S) / METRES_IN[system.road], 1), `${system.road}PerHour`);

  const pace = (speedMps, sport, poolUnit = system.pool) =>
    sport === 'swim'
      ? figure(clock((100 * METRES_IN[poolUnit]) / speedMps), `per100${poolUnit}`)
      : figure(clock(METRES_IN[system.road] / speedMps), `per_${system.road}`);

  const distanceUnitKey = (sport, poolUnit = system.pool) =>
    sport === 'swim' ? poolUnit : system.road;
  const typedUnit = key => ({ name: unitName(key), metres: METRES_IN[key] });

  return {
    number,
    clock,
    hours,
    duration,
    speed,
    pace,
    /** Pace for runs and swims, speed for everything else. */
    velocity: (speedMps, sport) =>
      ['run', 'swim'].includes(sport) ? pace(speedMps, sport) : speed(speedMps),
    distance: (metres, sport, poolUnit) =>
      length(metres, distanceUnitKey(sport, poolUnit), sport === 'swim' ? 0 : 1),
    elevation: metres => length(metres, system.height),
    power: watts => figure(number(watts), 'W'),
    heartRate: bpm => figure(number(bpm), 'bpm'),
    calories: kcal => figure(number(kcal), 'kcal'),
    percent: ratio =>
      Number.isFinite(ratio) ? t('units.percent', { value: number(ratio * 100) }) : UNKNOWN,
    range: (from, to) =>
      joined(from.value === to.value ? to.value : `${from.value}–${to.value}`, to.unit),
    /** The units that distances and climbs are typed in. */
    distanceUnit: (sport, poolUnit) => typedUnit(distanceUnitKey(sport, poolUnit)),
    elevationUnit: () => typedUnit(system.height),
  };
}
