import { groupBy, isEqual, memoize, sumBy } from 'es-toolkit';
import { addDays, datesBetween, mondayOf } from '../calendar/index.js';
import { sportsOfPlan } from '../model/index.js';
import { planWeeks } from '../plan/index.js';
import { absencesOf, comebackLimits } from './comeback.js';
import { liveWeek } from './liveWeek.js';
import { NO_PROGRESS } from './progression.js';
import { runLimits } from './runLimits.js';
import { openingSwimM } from './swims.js';
import { blocksSport } from './timeOff.js';

const NONE = [];

const livedWeeksOf = memoize(_prescription => new Map(), { cache: new WeakMap() });

/** All that `liveWeek` reads. A tap changes it for one week, and seldom for those that follow. */
function inputsOf({ plan, timeOff, swimTests, today, comebacks, slotCount }, week, carried) {
  const inputs = [
    carried,
    plan,
    timeOff,
    swimTests,
    slotCount,
    week.adaptation,
    ...week.slots.map(s => s.mark),
  ];
  for (const { date, slots, activities } of week.days) {
    inputs.push(date < today, ...activities);
    for (const { prescribed, mark } of slots)
      inputs.push(prescribed, mark, comebacks.get(prescribed.id));
  }
  return inputs;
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

/**
 * Walks through the weeks in which a plan is followed. It goes in order because each week builds
 * on the one before it, and each run on those that were done.
 */
export function followPeriod(facts, period, slots) {
  const { plan, timeOff, swimTests, today } = facts;
  const absences = absencesOf(facts);
  const { openingRun, mostRunS } = runLimits(
    slots.map(slot => slot.prescribed),
    period.from,
  );
  const context = {
    plan,
    timeOff,
    swimTests,
    today,
    mostRunS,
    slotCount: slots.length,
    comebacks: comebackLimits(absences, slots),
    fullStops: absences.filter(each => sportsOfPlan(plan).every(sport => blocksSport(each, sport))),
  };

  const known = livedWeeksOf(facts.sessions);
  let carried = { progress: NO_PROGRESS, runs: [openingRun], swimM: openingSwimM(plan), owedS: 0 };
  return weeksOf(facts, period, slots).map(week => {
    const key = `${period.from}/${week.monday}`;
    const inputs = inputsOf(context, week, carried);
    const lived = isEqual(known.get(key)?.inputs, inputs)
      ? known.get(key).lived
      : liveWeek(context, week, carried);
    known.set(key, { inputs, lived });
    carried = lived.carried;
    return { ...lived, adaptation: week.adaptation };
  });
}
