// The best race that an athlete's thresholds support, given the endurance for its distance.
import { clamp, inverseLerp, lerp, sum, sumBy } from 'es-toolkit';
import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { isTriathlon, raceLegsM } from '../model/vocabulary.js';
import { runTimeAtThresholdS } from '../zones/riegel.js';
import { levelInSport } from '../zones/thresholds.js';
import { bikeSpeedMps } from './bikeSpeed.js';

// Each pair is for a fast finisher and a slow one: the longer the day, the lower the share of
// FTP and of threshold speed.
const TRIATHLONS = {
  sprint: { hours: [1, 1.7], bike: [0.97, 0.9], run: [1, 0.97], t1Min: [1.5, 4], t2Min: [1, 3] },
  olympic: {
    hours: [2, 3.5],
    bike: [0.93, 0.85],
    run: [0.97, 0.92],
    t1Min: [1.5, 4],
    t2Min: [1, 3],
  },
  half: { hours: [4.5, 7.5], bike: [0.84, 0.76], run: [0.9, 0.8], t1Min: [3, 7], t2Min: [2, 5] },
  ironman: {
    hours: [10, 16],
    bike: [0.75, 0.66],
    run: [0.83, 0.74],
    t1Min: [4, 11],
    t2Min: [3, 9],
  },
};

const CSS_DISTANCE_M = 1500;
const SWIM_SLOWING_EXPONENT = 0.03;
const TRIATHLON_SWIM_SHARE = 0.99;
const POWER_FALL_EXPONENT = 0.19;

// Riegel's rule flatters most runners beyond the half marathon.
const HALF_MARATHON_M = 21097;
const MARATHON_SLOWING_EXPONENT = 0.07;

const RUN_TIME_BY_COURSE = { flat: 1, rolling: 1.025, hilly: 1.06 };

const leg = (sport, distanceM, speedMps) => ({
  sport,
  distanceM,
  speedMps,
  durationS: distanceM / speedMps,
});

const swimLeg = (distanceM, cssMps) =>
  leg('swim', distanceM, cssMps * (CSS_DISTANCE_M / distanceM) ** SWIM_SLOWING_EXPONENT);

const bikeLeg = (race, powerW) => ({
  ...leg('bike', raceLegsM(race).bike, bikeSpeedMps(powerW, levelInSport(race, 'bike'), race)),
  powerW,
});

function runLeg(distanceM, thresholdMps) {
  const slowing = Math.max(distanceM / HALF_MARATHON_M, 1) ** MARATHON_SLOWING_EXPONENT;
  return leg(
    'run',
    distanceM,
    distanceM / (runTimeAtThresholdS(distanceM, thresholdMps) * slowing),
  );
}

function singleSportLasting(hours, race, { cssMps, ftpW, runSpeedMps }) {
  const legOf = {
    swim: () => swimLeg(race.raceDistanceM, cssMps),
    bike: () => bikeLeg(race, ftpW / Math.max(hours, 1) ** POWER_FALL_EXPONENT),
    run: () => runLeg(race.raceDistanceM, runSpeedMps),
  };
  return { legs: [legOf[race.type]()], transitionsS: [] };
}

function triathlonLasting(hours, race, { cssMps, ftpW, runSpeedMps }) {
  const { bike, run, t1Min, t2Min, ...typical } = TRIATHLONS[race.type];
  const slowness = clamp(inverseLerp(...typical.hours, hours), 0, 1);
  const between = ([fast, slow]) => lerp(fast, slow, slowness);
  const distancesM = raceLegsM(race);
  return {
    legs: [
      swimLeg(distancesM.swim, cssMps * TRIATHLON_SWIM_SHARE),
      bikeLeg(race, ftpW * between(bike)),
      leg('run', distancesM.run, runSpeedMps * between(run)),
    ],
    transitionsS: [t1Min, t2Min].map(minutes => between(minutes) * MINUTE_S),
  };
}

/** Hills add to a run's time. Its `speedMps` stays that of the same effort on level ground. */
const overHills = (each, { course }) =>
  each.sport === 'run'
    ? { ...each, durationS: each.durationS * RUN_TIME_BY_COURSE[course ?? 'flat'] }
    : each;

/** `race` is a plan, or a tune-up with the plan's levels. */
export function supportedRace(race, thresholds) {
  const lasting = isTriathlon(race.type) ? triathlonLasting : singleSportLasting;
  let result = { finishS: HOUR_S };
  // Effort depends on how long the race takes, and that on the effort; a few rounds settle both.
  for (let round = 0; round < 6; round++) {
    const { transitionsS, ...level } = lasting(result.finishS / HOUR_S, race, thresholds);
    const legs = level.legs.map(each => overHills(each, race));
    const finishS = sumBy(legs, ({ durationS }) => durationS) + sum(transitionsS);
    result = { legs, transitionsS, finishS };
  }
  return result;
}

/** How much faster than `supported` every leg must be, as a ratio, to finish in `targetS`. */
export function speedRatioFor(targetS, { finishS, transitionsS }) {
  const standingS = sum(transitionsS);
  return (finishS - standingS) / Math.max(targetS - standingS, 1);
}
