import { groupBy, memoize } from 'es-toolkit';
import { dayNumber } from '../../calendar/index.js';
import { sportsOfSession } from '../../model/vocabulary.js';
import { WORKOUTS } from '../../workouts/library/index.js';
import { newestTestsFirst, thresholdsOn } from '../../zones/thresholds.js';

const STAGE_GAIN = 0.25;
// A result entered within so many days of a planned test is that test's.
const RESULT_DAYS = 7;
const DAYS_AFTER_TWO_MISSED_TESTS = 20;

export const forEachSport = value => ({ swim: value, bike: value, run: value, brick: value });

// Years of results are sorted once, not on every tap.
const resultsOf = memoize(
  tests => {
    const newestFirst = newestTestsFirst(tests).map(test => ({
      ...test,
      day: dayNumber(test.date),
    }));
    const from = memoize(index => (index < 0 ? [] : newestFirst.slice(index)));
    return {
      ofType: groupBy(newestFirst, result => result.type),
      before: memoize(day => from(newestFirst.findIndex(result => result.day < day))),
    };
  },
  { cache: new WeakMap() },
);

/** The logbook's page for tests and hard workouts: when each was, and how it went. */
export class HardWorkLog {
  latestDay = 0;
  lastDay = forEachSport(0);
  missedDays = [];
  noTestUntil = forEachSport(0);
  mostStage = forEachSport(Infinity);
  mostStep = {};
  #athlete;
  #results;
  #thresholdsBy;
  #missedTests = forEachSport(0);
  #testDays = {};

  constructor(athlete, tests) {
    const { plan } = athlete;
    this.#athlete = athlete;
    this.#results = resultsOf(tests);
    this.#thresholdsBy = memoize(known => thresholdsOn(known, plan.raceDate, plan));
  }

  get carriedForward() {
    return [this, this.#missedTests, this.#testDays];
  }

  /** By the tests that were known on a day, so that a later one changes no week that has begun. */
  thresholdsBefore(day) {
    return this.#thresholdsBy(this.#results.before(Math.max(day, this.#athlete.firstDay + 1)));
  }

  swimTestBefore(day) {
    return this.#results.ofType.css?.find(result => result.day < day);
  }

  /** The day of the last such test before a day, whether planned or only entered; else 0. */
  lastTestBefore(day, { test: type, sport }) {
    const plannedDay = this.#testDays[type] ?? 0;
    const entered = this.#results.ofType[type]?.find(
      result =>
        (result.sport ?? sport) === sport &&
        (result.day < day || result.createdAt <= this.#athlete.plan.createdAt),
    );
    return entered?.day > plannedDay + RESULT_DAYS ? entered.day : plannedDay;
  }

  enter(session, day, { isDone, isWhole, mark }) {
    this.latestDay = Math.max(this.latestDay, dayNumber(session.date));
    if (!isDone && mark?.status !== 'skipped') this.missedDays.push(day);
    const isAsPlanned = isWhole && !mark?.eased;
    if (session.test) this.#enterTest(session, isAsPlanned);
    else this.#enterWorkout(session, isAsPlanned && !['tooHard', 'pain'].includes(mark?.feel));
  }

  #enterTest({ sport, test, date }, isDone) {
    this.#missedTests[sport] = isDone ? 0 : this.#missedTests[sport] + 1;
    if (isDone) this.#testDays[test] = this.lastDay[sport] = dayNumber(date);
    // A test that is never done must not take the place of all other hard work.
    if (this.#missedTests[sport] > 1) {
      this.noTestUntil[sport] = dayNumber(date) + DAYS_AFTER_TWO_MISSED_TESTS;
    }
  }

  #enterWorkout(session, wentWell) {
    const { title, recipe, date, tuneUpId } = session;
    this.lastDay[session.sport] = dayNumber(date);
    if (tuneUpId || session.regular) return;
    const [sport] = sportsOfSession(session);
    const stage = recipe.step / (WORKOUTS[title].lastStep || 1);
    this.mostStage[sport] = wentWell ? this.mostStage[sport] + STAGE_GAIN : stage;
    this.mostStep[title] = wentWell ? (this.mostStep[title] ?? Infinity) + 1 : recipe.step;
  }
}
