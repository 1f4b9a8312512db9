import { chunkBy, range, sumBy } from 'es-toolkit';
import { HOUR_S } from '../calendar/index.js';
import { sportsOfSession } from '../model/vocabulary.js';
import { supportedRace } from './legs.js';

// Grams of carbohydrate an hour. The gut takes less on the run, and less in a very long, slow day.
const CARBOHYDRATE = [
  { upToHours: 1.25, bike: 0, run: 0, swim: 0 },
  { upToHours: 2, bike: 30, run: 30, swim: 30 },
  { upToHours: 3, bike: 60, run: 60, swim: 60 },
  { upToHours: 12, bike: 80, run: 60, swim: 60 },
  { upToHours: Infinity, bike: 70, run: 50, swim: 50 },
];
const FLUID_ML_PER_HOUR = [400, 800];
const SODIUM_MG_PER_HOUR = [300, 600];
const SHORTEST_FEEDING_HOURS = 0.25;
const PRACTISED_ABOVE_HOURS = 1.5;

const gramsAnHourIn = ({ finishS }) =>
  CARBOHYDRATE.find(({ upToHours }) => finishS / HOUR_S <= upToHours);

const roundTo = (step, value) => Math.round(value / step) * step;

function timeline({ legs, transitionsS }) {
  let clockS = 0;
  return legs.map(({ sport, durationS }, index) => {
    const startS = clockS;
    clockS += durationS + (transitionsS[index] ?? 0);
    // Only a race that is all swimming has feeding stations in the water.
    return { sport, startS, endS: clockS, canFeed: sport !== 'swim' || legs.length === 1 };
  });
}

function intakeInHour(hour, spans, gramsPerHour) {
  const shareOf = ({ startS, endS }) =>
    Math.min(endS / HOUR_S, hour) - Math.max(startS / HOUR_S, hour - 1);
  const during = spans.filter(span => shareOf(span) > 0);
  const able = during.filter(span => span.canFeed);
  const feeding = sumBy(able, shareOf) >= SHORTEST_FEEDING_HOURS ? able : [];
  return {
    hour,
    sports: during.map(span => span.sport),
    carbohydrateG: roundTo(
      5,
      sumBy(feeding, span => shareOf(span) * gramsPerHour[span.sport]),
    ),
    fluidMl: FLUID_ML_PER_HOUR.map(ml => roundTo(50, ml * sumBy(feeding, shareOf))),
  };
}

/**
 * What to take in each hour of a predicted race; like hours share a row. There are no rows for a
 * race short enough to need nothing.
 */
export function raceFuelling(prediction) {
  const hours = prediction.finishS / HOUR_S;
  const gramsPerHour = gramsAnHourIn(prediction);
  const spans = timeline(prediction);
  const hourCount = gramsPerHour.bike ? Math.ceil(hours - SHORTEST_FEEDING_HOURS) : 0;
  const intakes = range(1, hourCount + 1).map(hour => intakeInHour(hour, spans, gramsPerHour));
  const rows = chunkBy(intakes, ({ hour, ...intake }) => JSON.stringify(intake)).map(alike => {
    const { hour, ...intake } = alike[0];
    return { fromHour: hour, toHour: hour + alike.length - 1, ...intake };
  });
  return { rows, sodiumMgPerHour: SODIUM_MG_PER_HOUR };
}

/** The race's grams of carbohydrate an hour, where a session is long enough to practise them; else 0. */
export function raceFoodToPractise(session, race, thresholds) {
  const [sport] = sportsOfSession(session);
  const isLong = session.plannedDurationS > PRACTISED_ABOVE_HOURS * HOUR_S;
  const canFeed = sport !== 'swim' || race.type === 'swim';
  return (isLong && canFeed && gramsAnHourIn(supportedRace(race, thresholds))[sport]) || 0;
}
