import { sumBy } from 'es-toolkit';
import { sportNamed } from '../sportNames.js';
import { numberOf, pointReader, timeOf } from './values.js';

const readPoint = pointReader({
  latitudedegrees: 'latitude',
  longitudedegrees: 'longitude',
  altitudemeters: 'altitudeM',
  distancemeters: 'distanceM',
  value: 'hr',
  speed: 'speedMps',
  watts: 'powerW',
});

const LAP_FIELDS = new Map([
  ['lap/totaltimeseconds', 'durationS'],
  ['lap/distancemeters', 'distanceM'],
  ['lap/calories', 'calories'],
  ['averageheartratebpm/value', 'avgHr'],
  ['lx/avgwatts', 'avgPowerW'],
]);

function totalsOf(laps) {
  const total = field => sumBy(laps, lap => lap[field] || 0);
  const average = field => {
    const measured = laps.filter(lap => lap[field] && lap.durationS);
    const weighted = sumBy(measured, lap => lap[field] * lap.durationS);
    return weighted / sumBy(measured, lap => lap.durationS);
  };
  return {
    durationS: total('durationS'),
    distanceM: total('distanceM'),
    calories: total('calories'),
    avgHr: average('avgHr'),
    avgPowerW: average('avgPowerW'),
  };
}

/** A lap states only its timer, and lasts until the next begins. */
const withElapsed = laps =>
  laps.map((lap, index) => ({ ...lap, elapsedS: (laps[index + 1]?.atMs - lap.atMs) / 1000 }));

/** Collects a TCX file's activities from its elements. Courses and transitions are left out. */
export function tcxCollector() {
  const tracks = [];
  let track;
  let laps;
  let point;
  return {
    tracks,
    open(element, { sport = '', starttime }) {
      if (element === 'activity') {
        track = { sport: sportNamed(sport), points: [] };
        laps = [];
      } else if (track && element === 'lap') laps.push(timeOf(starttime));
      else if (track && element === 'trackpoint') point = {};
    },
    close(element, text, parent) {
      if (!track) return;
      if (element === 'trackpoint' && point) {
        track.points.push(point);
        point = undefined;
      } else if (point) readPoint(point, element, text);
      else if (element === 'activity') {
        const { atMs, utcOffsetS } = laps[0] ?? {};
        tracks.push({
          ...track,
          startMs: atMs,
          utcOffsetS,
          laps: withElapsed(laps),
          totals: totalsOf(laps),
        });
        track = undefined;
      } else if (parent === 'creator' && element === 'name') track.device = text;
      else if (laps.length && LAP_FIELDS.has(`${parent}/${element}`)) {
        laps.at(-1)[LAP_FIELDS.get(`${parent}/${element}`)] = numberOf(text);
      }
    },
  };
}
