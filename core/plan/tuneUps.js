// Shorter races inside a plan. Each is a hard session, and its week is planned around it.
import { sumBy } from 'es-toolkit';
import { dayNumber, daysBetween, HOUR_S, MINUTE_S, weekdayOf } from '../calendar/index.js';
import { Refusal } from '../model/Refusal.js';
import { isTriathlon, RACE_DISTANCES_M, raceLegsM, TRIATHLON_TYPES } from '../model/vocabulary.js';
import { supportedRace } from '../race/legs.js';
import { DURATION_STEP_S, floorToStepS } from '../workouts/limits.js';
import { sportSeconds, weighBlocks } from '../workouts/measures.js';
import { thresholdsOn } from '../zones/thresholds.js';
import { isGentle } from './goal/athlete.js';
import { demandsOf } from './goal/demands.js';
import { problem } from './goal/problems.js';
import { newSession } from './records.js';
import { phaseStartDays } from './season/phases.js';

const FEWEST_DAYS_APART = 7;
const MOST_OF_ITS_WEEK = 0.8;
const TITLES = { swim: 'tuneUpSwim', bike: 'tuneUpBike', run: 'tuneUpRun' };

/** The races short enough for a plan. The shortest of a sport also serves as its own trial. */
export function tuneUpChoices(plan) {
  const triathlons = TRIATHLON_TYPES.slice(0, Math.max(TRIATHLON_TYPES.indexOf(plan.type), 0));
  const singles = Object.entries(raceLegsM(plan)).flatMap(([type, legM]) =>
    RACE_DISTANCES_M[type]
      .slice(0, -1)
      .filter((distanceM, index) =>
        isTriathlon(plan.type) ? distanceM <= legM : index === 0 || distanceM < legM,
      )
      .map(raceDistanceM => ({ type, raceDistanceM })),
  );
  return [...triathlons.map(type => ({ type })), ...singles];
}

function problemCode(tuneUp, plan, today) {
  const { date, type, raceDistanceM } = tuneUp;
  const isChoice = choice =>
    choice.type === type && (isTriathlon(type) || choice.raceDistanceM >= raceDistanceM);
  const isNear = other =>
    other !== tuneUp && Math.abs(daysBetween(other.date, date)) < FEWEST_DAYS_APART;
  if (!(date >= today && date < plan.raceDate)) return 'tuneUpOutsidePlan';
  if (dayNumber(date) >= phaseStartDays(plan).at(-1)) return 'tuneUpInTaper';
  if (weekdayOf(date) === plan.restDay) return 'tuneUpOnRestDay';
  if (!tuneUpChoices(plan).some(isChoice)) return 'tuneUpNotShorter';
  return plan.tuneUps.some(isNear) ? 'tuneUpsTooClose' : null;
}

export const tuneUpProblems = (tuneUps, plan, today) =>
  tuneUps
    .map(tuneUp => problemCode(tuneUp, plan, today))
    .filter(Boolean)
    .map(code => problem('tuneUps', code, { days: FEWEST_DAYS_APART }));

function refuseIfUnready(session, { athlete, week, volume, abilities }, { logbook }) {
  if (session.excused) throw new Refusal('tuneUpInTimeOff');
  const swims = sportSeconds(session, 'swim') > 0;
  if (isGentle(athlete, week) || (swims && abilities.swim.isLearning)) {
    throw new Refusal('tuneUpTooSoon');
  }
  const runS = sportSeconds(session, 'run');
  const limitS =
    runS && Math.min(abilities.run.growthS, logbook.limitS('run', dayNumber(session.date), week));
  if (runS > limitS) {
    const figures = {
      minutes: Math.round(runS / MINUTE_S),
      limit: limitS / MINUTE_S,
    };
    throw new Refusal('tuneUpRunTooLong', figures);
  }
  if (session.plannedDurationS > volume.wantedS * MOST_OF_ITS_WEEK) {
    throw new Refusal('tuneUpTooSoon');
  }
}

/** Refuses any of these tune-ups that the planned season doesn't make the athlete ready for. */
export function refuseUnreadyTuneUps(tuneUps, season) {
  for (const { id, date } of tuneUps) {
    const planned = season.weeks.findLast(({ week }) => week.monday <= dayNumber(date));
    const session = planned.sessions.find(({ tuneUpId }) => tuneUpId === id);
    if (session) refuseIfUnready(session, planned, season);
  }
}

function raceBlocks(race) {
  const { legs, finishS } = supportedRace(race, thresholdsOn([], race.date, race));
  const { raceZones } = demandsOf(race);
  const leg = sport => (legs.length > 1 ? { sport } : {});
  const easy = (durationS, part, sport) => ({
    repeat: 1,
    durationS,
    zone: 'Z1',
    part,
    ...leg(sport),
  });
  const blocks = legs.map(({ sport, distanceM, durationS }) => ({
    repeat: 1,
    durationS: Math.round(durationS / MINUTE_S) * MINUTE_S,
    distanceM,
    zone: raceZones[sport],
    part: 'main',
    racePace: true,
    ...leg(sport),
  }));
  blocks.unshift(easy((finishS < HOUR_S ? 2 : 1) * DURATION_STEP_S, 'warmUp', legs[0].sport));
  const racedS = sumBy(blocks, block => block.durationS);
  const endS = floorToStepS(racedS + MINUTE_S) + DURATION_STEP_S;
  return [...blocks, easy(endS - racedS, 'coolDown', legs.at(-1).sport)];
}

export function tuneUpSession({ plan, raceZones }, tuneUp) {
  const blocks = raceBlocks({ ...tuneUp, level: plan.level, sportLevels: plan.sportLevels });
  const sport = isTriathlon(tuneUp.type) ? 'brick' : tuneUp.type;
  const recipe = { step: 0, level: plan.level, raceZones };
  if (sport === 'brick') recipe.runS = floorToStepS(sportSeconds({ sport, blocks }, 'run'));
  const plannedDurationS = sumBy(blocks, block => block.durationS);
  const { id, date, name } = tuneUp;
  const place = { id: `${plan.id}.${date}.race`, planId: plan.id, date, order: 0 };
  const session = newSession(place, {
    sport,
    title: TITLES[sport] ?? 'tuneUpTriathlon',
    intensity: 'hard',
    plannedDurationS,
    plannedTss: weighBlocks(blocks, sport, plannedDurationS).plannedTss,
    blocks,
    recipe,
  });
  return { ...session, tuneUpId: id, raceName: name };
}
