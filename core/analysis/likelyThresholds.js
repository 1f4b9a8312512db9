// Everyday training holds few best efforts, so a threshold is at least what the best one proves,
// and at least what would make the usual session an easy one.
import { compact, median, pickBy } from 'es-toolkit';
import { believableSpeedMps } from '../activities/metrics.js';
import { MINUTE_S } from '../calendar/index.js';
import { isPossibleThreshold, thresholdOfTest } from '../zones/protocols.js';
import { thresholdOfRunMps } from '../zones/riegel.js';

const FEWEST_WORKOUTS = 3;
const SHORTEST_S = 20 * MINUTE_S;
// The usual session as a share of threshold: near the top of Z2.
const USUAL_SHARE = { power: 0.72, pace: 0.87, swim: 0.93, hr: 0.88 };
const CSS_SHARE_OF_400 = 0.96;

function likely(workouts, { usual, share, proven }) {
  const usuals = compact(workouts.map(usual));
  if (usuals.length < FEWEST_WORKOUTS) return undefined;
  return Math.max(median(usuals) / share, ...compact(workouts.flatMap(proven)));
}

const POWER = {
  usual: ({ avgPowerW }) => avgPowerW,
  share: USUAL_SHARE.power,
  proven: ({ bests }) =>
    thresholdOfTest({ type: 'ftp20', values: { avgPower20: bests?.best20minPower } }),
};
const PACE = {
  usual: believableSpeedMps,
  share: USUAL_SHARE.pace,
  proven: ({ bests }) => [
    thresholdOfRunMps(5000, bests?.fastest5k),
    thresholdOfRunMps(10000, bests?.fastest10k),
  ],
};
const SWIM = {
  usual: believableSpeedMps,
  share: USUAL_SHARE.swim,
  proven: ({ bests }) => (CSS_SHARE_OF_400 * 400) / bests?.fastest400swim,
};
const PULSE = { usual: ({ avgHr }) => avgHr, share: USUAL_SHARE.hr, proven: ({ avgHr }) => avgHr };

/** The likely threshold of each zone set that these workouts, by sport, say enough about. */
export function likelyThresholds(bySport) {
  const of = sport => (bySport[sport] ?? []).filter(({ durationS }) => durationS >= SHORTEST_S);
  const thresholds = {
    power: likely(of('bike'), POWER),
    pace: likely(of('run'), PACE),
    swim: likely(of('swim'), SWIM),
    hr: likely(of('run'), PULSE),
    bikeHr: likely(of('bike'), PULSE),
  };
  return pickBy(thresholds, (threshold, name) => isPossibleThreshold(name, threshold));
}
