// What release 1.0 showed of a stored plan. Frozen: it only reads old data.
import { groupBy, keyBy, sortBy, sumBy } from 'es-toolkit';
import { addDays, datesBetween, mondayOf } from '../calendar/index.js';
import { sportsOfPlan } from '../model/index.js';
import { blocksSport, planWeeks } from '../plan/index.js';
import { isFinished, settleDay, shownSession } from '../training/outcome.js';
import { sessionsBetween } from '../training/tally.js';
import { hindranceOn } from '../training/timeOff.js';
import {
  MIN_SESSION_S,
  SAFE_SWIM_M,
  learnersSwim,
  limitWorkoutRun,
  paceSwim,
  resizeWorkout,
  roundToStepS,
  sportSeconds,
  swapWorkoutSport,
  unbrokenM,
} from '../workouts/index.js';
import { WORKOUTS } from '../workouts/library/index.js';
import { rebuilt, resizing } from '../workouts/reshape.js';
import { thresholdOfTest } from '../zones/index.js';
import {
  LONG_ABSENCE_DAYS,
  absencesOf,
  afterTimeOff,
  comebackEnd,
  comebackLimits,
} from './releasedComebacks.js';
import {
  NO_PROGRESS,
  longestRunOn,
  progressAfter,
  recentRuns,
  runLimits,
  sizeWeek,
} from './releasedWeeks.js';

const NONE = [];

const isTraining = ({ sport, tuneUpId }) => sport === 'swim' && !tuneUpId;

/** `swimTests` are newest first. A test never changes the swims before it. */
function testedCssMps(swimTests, date) {
  const test = swimTests.find(each => each.date <= date);
  return test && thresholdOfTest(test);
}

const atTestedPace = (session, cssMps) =>
  cssMps && isTraining(session) ? paceSwim(session, cssMps) : session;

/** Until the athlete has swum the safe distance or a test, every swim is a learner's. */
const withinReach = (session, swimM, cssMps) =>
  swimM < SAFE_SWIM_M && !cssMps && isTraining(session) ? learnersSwim(session, swimM) : session;

const openingSwimM = plan => plan.longestRecent?.swimM ?? SAFE_SWIM_M;

/** A learner's longest unbroken swim, after a day's swims that were done or are still to come. */
function swimMAfter(swimM, sessions) {
  if (swimM >= SAFE_SWIM_M) return swimM;
  const swims = sessions.filter(
    ({ sport, status }) => sport === 'swim' && (status === 'done' || status === 'planned'),
  );
  return Math.max(swimM, ...swims.map(unbrokenM));
}

function aroundTimeOff({ plan, timeOff }, date, coached) {
  const hindrance = hindranceOn(date, coached, timeOff);
  if (!hindrance) return undefined;
  const [sport] = hindrance.openSports;
  if (!sport || coached.tuneUpId) return { coached, excused: hindrance.reason };
  const leg = resizeWorkout(swapWorkoutSport(coached, sport, plan), sportSeconds(coached, sport));
  return { coached: leg, adjustment: 'oneLeg' };
}

function beforeTimeOff(context, { prescribed, date }, lengthS, soFar) {
  if (!lengthS) return { coached: resizeWorkout(prescribed, MIN_SESSION_S), excused: 'tuneUp' };
  const limitS = context.mostRunS(prescribed, date, soFar.runs);
  if (prescribed.tuneUpId && sportSeconds(prescribed, 'run') > limitS) {
    return { coached: prescribed, adjustment: 'unready' };
  }

  const cssMps = testedCssMps(context.swimTests, date);
  const safe = limitWorkoutRun(prescribed, limitS);
  const coached = limitWorkoutRun(resizeWorkout(atTestedPace(safe, cssMps), lengthS), limitS);
  const lesson = withinReach(coached, soFar.swimM, cssMps);
  if (lesson !== coached) return { coached: lesson, adjustment: 'stillLearning' };

  const isHeldBack = safe !== prescribed && sportSeconds(coached, 'run') >= limitS;
  const change = Math.sign(coached.plannedDurationS - prescribed.plannedDurationS);
  const adjustment = isHeldBack ? 'runLimit' : ['lighter', undefined, 'longer'][change + 1];
  return { coached, adjustment };
}

/** `{coached, adjustment?, excused?}`: the session that the coach now asks for, and why. */
function coachSession(context, slot, lengthS, soFar) {
  const { mark, date } = slot;
  const usual = beforeTimeOff(context, slot, lengthS, soFar);
  const possible = usual.excused ? usual : (aroundTimeOff(context, date, usual.coached) ?? usual);
  const asked = afterTimeOff(context, possible, soFar) ?? possible;
  // What was marked done or linked stays as it was when the athlete did it.
  if (mark.status === 'done') return { coached: mark.session, adjustment: asked.adjustment };
  return isFinished(mark) ? { ...asked, coached: mark.session } : asked;
}

function shortened(session, { shortenedToS }) {
  if (!shortenedToS) return undefined;
  const resized = resizeWorkout(session, shortenedToS);
  const options = { ...resizing(session, shortenedToS), tight: true };
  const tighter =
    resized.recipe.step !== session.recipe.step &&
    rebuilt(session, [WORKOUTS[session.title]], options);
  return { ...(tighter || resized), adjustment: 'shortened' };
}

function liveDay(context, { date, slots, activities }, { lengths, scale }, soFar) {
  const planned = slots.map(slot => {
    const { id, plannedDurationS } = slot.prescribed;
    // A session moved in from another week is as light as this one.
    const lengthS = lengths.get(id) ?? roundToStepS(Math.min(scale, 1) * plannedDurationS);
    const { coached, adjustment, excused } = coachSession(context, slot, lengthS, soFar);
    const fullS = adjustment && plannedDurationS;
    const lived = shortened(coached, slot.mark);
    return shownSession({ ...coached, adjustment, fullS }, slot.mark, {
      date: slot.date,
      excused,
      lived,
    });
  });
  const sessions = settleDay(planned, activities, context.today);
  soFar.runs.push(longestRunOn(date, sessions, activities));
  soFar.swimM = swimMAfter(soFar.swimM, sessions);
  return sessions;
}

/** What the coach asked for, whatever the athlete moved, shortened or was excused from. */
function askedVolumeS(lengths, sessions) {
  const byId = keyBy(sessions, session => session.id);
  return sumBy([...lengths], ([id, lengthS]) => {
    const isAsSized = !lengthS || !byId[id] || ['oneLeg', 'comeback'].includes(byId[id].adjustment);
    return isAsSized ? lengthS : byId[id].coached.plannedDurationS;
  });
}

function interruptionOf({ monday }, fullStops) {
  const touching = fullStops.filter(
    stop => stop.startDate <= addDays(monday, 6) && (comebackEnd(stop) ?? monday) >= monday,
  );
  const isComeback = touching.some(stop => stop.days >= LONG_ABSENCE_DAYS);
  return { isInterrupted: touching.length > 0, isComeback };
}

/**
 * One week's sessions. `carried` is all that the weeks before hand on: the volume's `progress`,
 * the recent `runs`, a learner's longest `swimM`, and `owedS`, what rounding left of a comeback.
 */
function liveWeek(context, week, carried) {
  const { monday, adaptation } = week;
  const size = sizeWeek(context, week, carried);
  const soFar = { runs: [...carried.runs], swimM: carried.swimM, owedS: carried.owedS };
  const sessions = week.days.flatMap(day => liveDay(context, day, size, soFar));
  const progress = progressAfter(week, carried.progress, {
    volumeS: askedVolumeS(size.lengths, sessions),
    wasCut: adaptation?.factor < 1 && !adaptation.keepOriginal,
    ...interruptionOf(week, context.fullStops),
  });
  return {
    sessions,
    carried: { ...soFar, progress, runs: recentRuns(soFar.runs, addDays(monday, 7)) },
  };
}

function weeksOf({ plan, adaptations, activities }, { from, to }, slots) {
  const slotsOfWeek = groupBy(slots, slot => mondayOf(slot.prescribed.date));
  const slotsOn = groupBy(slots, slot => slot.date);
  const activitiesOn = groupBy(activities, activity => activity.localDate);
  // A plan that was taken up again has a new start date, which its earlier periods lie before.
  return planWeeks(from < plan.startDate ? { ...plan, startDate: from } : plan)
    .filter(({ monday }) => mondayOf(from) <= monday && monday <= to)
    .map(({ monday, kind }) => ({
      monday,
      kind: monday < from && kind === 'loading' ? 'leadIn' : kind,
      adaptation: adaptations.find(each => each.weekStart === monday),
      slots: slotsOfWeek[monday] ?? NONE,
      prescribedS: sumBy(slotsOfWeek[monday] ?? NONE, slot => slot.prescribed.plannedDurationS),
      days: datesBetween(monday < from ? from : monday, addDays(monday, 6)).map(date => ({
        date,
        slots: slotsOn[date] ?? NONE,
        activities: activitiesOn[date] ?? NONE,
      })),
    }));
}

function followPeriod(facts, period, slots) {
  const absences = absencesOf(facts);
  const { openingRun, mostRunS } = runLimits(
    slots.map(slot => slot.prescribed),
    period.from,
  );
  const isFullStop = each => sportsOfPlan(facts.plan).every(sport => blocksSport(each, sport));
  const comebacks = comebackLimits(absences, slots);
  const context = { ...facts, mostRunS, comebacks, fullStops: absences.filter(isFullStop) };
  let carried = {
    progress: NO_PROGRESS,
    runs: [openingRun],
    swimM: openingSwimM(facts.plan),
    owedS: 0,
  };
  return weeksOf(facts, period, slots).flatMap(week => {
    const lived = liveWeek(context, week, carried);
    carried = lived.carried;
    return lived.sessions;
  });
}

/** The sessions of the days on which a plan was followed, from its stored `prescription`. */
export function releasedSessions(facts) {
  const markOf = keyBy(facts.marks, mark => mark.id);
  const slots = facts.prescription.map(prescribed => {
    const mark = markOf[prescribed.id] ?? {};
    return { prescribed, mark, date: mark.movedTo ?? prescribed.date };
  });
  const inOrder = sortBy(slots, [
    'date',
    slot => slot.prescribed.order,
    slot => slot.prescribed.id,
  ]);
  return facts.periods.flatMap(period =>
    followPeriod(facts, period, sessionsBetween(inOrder, period.from, period.to)),
  );
}
