import { compact, groupBy, meanBy, range, sortBy, sum } from 'es-toolkit';
import { believableSpeedMps } from '../activities/index.js';
import { addDays, mondayOf } from '../calendar/index.js';
import { movingSteps } from '../debrief/stretches.js';
import { ZONES } from '../model/index.js';
import { ZONE_KIND_OF_SPORT, heartZoneSetOf, zoneWithin } from '../zones/zoneSets.js';
import { CHART_WEEKS } from './weeklyLoad.js';

export const CHANNEL_OF_KIND = { pace: 'speedMps', swim: 'speedMps', power: 'powerW', hr: 'hr' };

const INTENSITY_OF_ZONE = ['easy', 'easy', 'moderate', 'hard', 'hard', 'hard'];
// Over less, a satellite's pace strays into the next zone and back.
const STEADYING_S = 15;

function sharedOut(totalS, weights) {
  const whole = sum(weights);
  return weights.map(weight => (weight * totalS) / whole);
}

function secondsByZone({ sport, durationS }, recording, { kind, bounds }) {
  const channel = CHANNEL_OF_KIND[kind];
  const steps = movingSteps(sport, recording, { channel });
  if (!steps.length) return null;
  const counts = ZONES.map(() => 0);
  const stretches = groupBy(steps, ({ startS }) => Math.floor(startS / STEADYING_S));
  for (const stretch of Object.values(stretches)) {
    const zone = zoneWithin(
      bounds,
      meanBy(stretch, step => step.value),
    );
    counts[ZONES.indexOf(zone)] += stretch.length;
  }
  const isMeasured = value => (channel === 'powerW' ? value !== null : value);
  const measuredS = recording[channel].filter(isMeasured).length * recording.stepS;
  return sharedOut(Math.min(durationS, measuredS), counts);
}

/**
 * Each zone set that an activity was measured in, with the `seconds` of motion in each zone. Tested
 * zones come before estimated ones, and the sport's own measure before the pulse.
 */
export function timeInZones(activity, recording, zones) {
  const { sport } = activity;
  const sets = compact([zones[ZONE_KIND_OF_SPORT[sport]], zones[heartZoneSetOf(sport)]]);
  return sortBy(sets, [set => Number(set.estimated)])
    .map(set => ({ ...set, seconds: secondsByZone(activity, recording, set) }))
    .filter(set => set.seconds);
}

function asOneStep(activity) {
  const { durationS: stepS, avgPowerW, avgHr } = activity;
  const once = value => (value ? [value] : undefined);
  return {
    stepS,
    speedMps: once(believableSpeedMps(activity)),
    powerW: once(avgPowerW),
    hr: once(avgHr),
  };
}

function plannedSeconds({ blocks }, sport) {
  const seconds = ZONES.map(() => 0);
  for (const block of blocks.filter(each => (each.sport ?? sport) === sport)) {
    seconds[ZONES.indexOf(block.zone)] += block.repeat * block.durationS;
    seconds[0] += block.repeat * (block.recovery?.durationS ?? 0);
  }
  return seconds;
}

/**
 * An outing's time as `{easy, moderate, hard}`: by its recording, else by its averages, and by the
 * plan where it was only marked Done. What nothing measured, such as a swimmer's rests, is easy.
 */
export function timeByIntensity(outing, recording, zones) {
  const measured = each => each && timeInZones(outing, each, zones)[0]?.seconds;
  const seconds = outing.session
    ? sharedOut(outing.durationS, plannedSeconds(outing.session, outing.sport))
    : (measured(recording) ?? measured(asOneStep(outing)) ?? []);
  const at = intensity => sum(seconds.filter((_, zone) => INTENSITY_OF_ZONE[zone] === intensity));
  const [moderate, hard] = [at('moderate'), at('hard')];
  return { easy: Math.max(0, outing.durationS - moderate - hard), moderate, hard };
}

export const intensityMondays = today =>
  range(CHART_WEEKS).map(week => addDays(mondayOf(today), 7 * (week + 1 - CHART_WEEKS)));

/** The latest weeks, oldest first, from `[{localDate, easy, moderate, hard}]`. */
export const weeklyIntensity = (outings, today) =>
  intensityMondays(today).map(monday => {
    const next = addDays(monday, 7);
    const own = outings.filter(({ localDate }) => localDate >= monday && localDate < next);
    const total = intensity => sum(own.map(outing => outing[intensity]));
    return { monday, easy: total('easy'), moderate: total('moderate'), hard: total('hard') };
  });
