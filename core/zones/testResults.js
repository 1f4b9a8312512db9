import { compact, mean, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../calendar/index.js';
import { testsOfZoneSet } from './protocols.js';
import { heartZoneSetOf, measurableZoneSets } from './zoneSets.js';

const LEADING_CHANNELS = { ftp20: 'powerW', threshold_pace: 'speedMps', lthr: 'hr' };
const PULSE_WINDOW_S = 20 * MINUTE_S;
const LAP_TOLERANCE_M = 5;

/** The zone sets that a test session measures, and for which no result has been entered since. */
export function missingResults({ test, sport, date }, tests, equipment) {
  if (!test) return [];
  const used = { powerMeter: test === 'ftp20', heartRate: test === 'lthr' || equipment?.heartRate };
  return measurableZoneSets(sport, used).filter(
    name => !testsOfZoneSet(tests, name).some(each => each.date >= date),
  );
}

/** `{end, average}` of the `count` steps with the highest average. A pause counts as zero. */
function bestStretch(figures = [], count) {
  let best = {};
  let total = 0;
  figures.forEach((figure, index) => {
    total += figure - (figures[index - count] ?? 0);
    if (index + 1 >= count && total / count > (best.average ?? 0))
      best = { end: index + 1, average: total / count };
  });
  return best;
}

function fastestLapS(laps, distanceM) {
  const times = laps
    .filter(lap => Math.abs(lap.distanceM - distanceM) <= LAP_TOLERANCE_M)
    .map(lap => lap.durationS);
  return times.length ? Math.min(...times) : undefined;
}

/**
 * The values that a test session's recording holds, by zone set. Those it lacks are undefined.
 * `poolUnitM` is the length of a metre or a yard.
 */
export function recordedResults({ test, sport, blocks }, recording, poolUnitM) {
  if (test === 'css') {
    const [t400, t200] = [400, 200].map(length => fastestLapS(recording.laps, length * poolUnitM));
    return { swim: { t400, t200 } };
  }
  const steps = durationS => Math.round(durationS / recording.stepS);
  const effortS = sumBy(blocks, block => (block.allOut ? block.durationS : 0));
  const { end, average } = bestStretch(recording[LEADING_CHANNELS[test]], steps(effortS));
  if (!end) return {};
  const beats = compact(recording.hr?.slice(end - steps(PULSE_WINDOW_S), end) ?? []);
  return {
    ...(test === 'ftp20' && { power: { avgPower20: average } }),
    ...(test === 'threshold_pace' && { pace: { paceSPerKm: 1000 / average } }),
    [heartZoneSetOf(sport)]: { avgHr: mean(beats) || undefined },
  };
}
