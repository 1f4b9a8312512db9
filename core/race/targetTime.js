import { clamp } from 'es-toolkit';
import { daysBetween } from '../calendar/index.js';
import { Refusal } from '../model/Refusal.js';
import { parseDuration } from '../typed/index.js';
import { THRESHOLD_FIELDS, thresholdsOn } from '../zones/thresholds.js';
import { measurableZoneSets, ZONE_KIND_OF_SPORT } from '../zones/zoneSets.js';
import { POWER_PER_SPEED_EXPONENT } from './bikeSpeed.js';
import { speedRatioFor, supportedRace } from './legs.js';

// Speed that a taper and steady training can add.
const GAIN = { fromTaper: 0.02, perWeek: 0.004, most: 0.12 };
// Beyond this ratio the thresholds that a target needs are no longer worth naming.
const FANCIFUL_SPEED_RATIO = 1.3;

/** Seconds from a typed target time, or null from an empty field. The race tells 3:30 from 3:30:00. */
export function parseTargetTime(text, { type, raceDistanceM, raceDate }) {
  if (!text.trim()) return null;
  const race = { type, raceDistanceM, level: 'intermediate' };
  const typicalS = supportedRace(race, thresholdsOn([], raceDate, race)).finishS;
  const targetS = parseDuration(text, { typicalS });
  if (targetS < 0.35 * typicalS || targetS > 3 * typicalS)
    throw new Refusal('impossibleTargetTime');
  return targetS;
}

const faster = ({ ftpW, runSpeedMps, cssMps }, ratio) => ({
  ftpW: ftpW * ratio ** POWER_PER_SPEED_EXPONENT,
  runSpeedMps: runSpeedMps * ratio,
  cssMps: cssMps * ratio,
});

function thresholdsForTarget(plan, thresholds) {
  let needed = thresholds;
  for (let round = 0; round < 8; round++) {
    needed = faster(needed, speedRatioFor(plan.targetTime, supportedRace(plan, needed)));
  }
  return needed;
}

function verdictWithinThresholds(targetS, { fastS, slowS }, readiness) {
  // No time is on track while the finish itself is in doubt.
  if (readiness.some(({ verdict }) => verdict === 'atRisk')) return 'needsEndurance';
  if (targetS >= slowS) return 'comfortable';
  // Only missing training puts the middle of the range behind what the thresholds support.
  return targetS >= Math.floor((fastS + slowS) / 2) ? 'onTrack' : 'needsEndurance';
}

/**
 * A verdict on the plan's target time, with the thresholds that it would take where today's
 * aren't enough.
 */
export function judgeTargetTime(plan, { prediction, thresholds, readiness = [] }, today) {
  const gapS = prediction.finishS - plan.targetTime;
  if (gapS <= 0)
    return {
      verdict: verdictWithinThresholds(plan.targetTime, prediction, readiness),
      gapS,
      needs: [],
    };
  const ratio = speedRatioFor(plan.targetTime, prediction);
  if (ratio > FANCIFUL_SPEED_RATIO) return { verdict: 'unlikely', gapS, needs: [] };

  const weeksLeft = daysBetween(today, plan.raceDate) / 7;
  const gain = clamp(GAIN.fromTaper + GAIN.perWeek * weeksLeft, GAIN.fromTaper, GAIN.most);
  const needed = thresholdsForTarget(plan, thresholds);
  const needs = prediction.legs.flatMap(({ sport }) => {
    const kind = ZONE_KIND_OF_SPORT[sport];
    if (!measurableZoneSets(sport, plan.equipment).includes(kind)) return [];
    const field = THRESHOLD_FIELDS[kind];
    return { kind, now: thresholds[field], needed: needed[field] };
  });
  return { verdict: ratio <= 1 + gain ? 'stretch' : 'unlikely', gapS, needs };
}
