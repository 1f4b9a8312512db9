import fc from 'fast-check';
import { anyAthlete, anyShare, forAll, planFor } from '../../../test/support/goals.js';
import { addDays, dayNumber, daysBetween } from '../../calendar/index.js';
import { sportsOfSession } from '../../model/index.js';
import { sportSeconds } from '../../workouts/index.js';
import { planSeason } from './planSeason.js';

const outingsOf = (session, share = 1) =>
  sportsOfSession(session).map(sport => ({
    day: dayNumber(session.date),
    sport,
    durationS: share * sportSeconds(session, sport),
    sessionId: session.id,
  }));

function marking(facts, session, fields, outings = []) {
  const { id } = session;
  return {
    ...facts,
    marks: [...facts.marks.filter(mark => mark.id !== id), { id, session, ...fields }],
    outings: [...facts.outings.filter(({ sessionId }) => sessionId !== id), ...outings],
  };
}

function done(facts, session, share) {
  const date = session.date < facts.today ? session.date : facts.today;
  const outings = outingsOf({ ...session, date }, share);
  return marking(facts, session, { status: 'done', trainedOn: date }, outings);
}

const TAPS = {
  done: (facts, session) => done(facts, session, 1),
  doneOtherwise: (facts, session, n) => done(facts, session, (n + 1) / 5),
  skip: (facts, session) => marking(facts, session, { status: 'skipped' }),
  shorten: (facts, session) => marking(facts, session, { shortenedToS: 900 }),
  move: (facts, session, n) => marking(facts, session, { movedTo: addDays(facts.today, n) }),
  undo: (facts, session) => marking(facts, session, {}),
};

const anyTap = fc.tuple(fc.constantFrom(...Object.keys(TAPS)), anyShare, fc.nat(12));
const anyAbsence = fc.record({
  reason: fc.constantFrom('illness', 'injury', 'travel'),
  blockedSports: fc.subarray(['swim', 'bike', 'run'], { minLength: 1 }),
  inDays: fc.integer({ min: -30, max: 30 }),
  days: fc.nat(12),
});

function factsOn(plan, today, absences) {
  const timeOff = absences.map(({ inDays, days, ...absence }) => ({
    ...absence,
    startDate: addDays(today, inDays),
    endDate: addDays(today, inDays + days),
  }));
  const outings = planSeason(plan, { timeOff })
    .sessions.filter(({ date, excused }, index) => date < today && !excused && index % 4)
    .flatMap(session => outingsOf(session));
  return { today, timeOff, outings, marks: [] };
}

test('after any taps, a season is as if it had been planned from nothing', () =>
  forAll(
    anyAthlete,
    anyShare,
    fc.array(anyAbsence, { maxLength: 1 }),
    fc.array(anyTap, { minLength: 6, maxLength: 6 }),
    ({ goal, today: startDate }, share, absences, taps) => {
      const plan = { ...goal, id: 'plan', startDate };
      const today = addDays(startDate, Math.floor(share * daysBetween(startDate, goal.raceDate)));
      let facts = factsOn(plan, today, absences);
      const near = planSeason(plan, facts).sessions.filter(
        ({ date }) => date >= addDays(today, -7) && date <= addDays(today, 14),
      );
      for (const [tap, which, n] of taps) {
        facts = TAPS[tap](facts, near[Math.round(which * (near.length - 1))], n);
        const [remembered, afresh] = [plan, { ...plan }].map(each => planSeason(each, facts).weeks);
        expect(JSON.stringify(remembered)).toBe(JSON.stringify(afresh));
      }
    },
  ));

test('a session that is done as planned leaves all other weeks untouched', () => {
  const { plan, sessions } = planFor();
  const session = sessions[40];
  const facts = factsOn(plan, session.date, []);
  const before = planSeason(plan, facts).weeks;
  const after = planSeason(plan, TAPS.done(facts, session)).weeks;
  expect(after.filter(week => !before.includes(week))).toHaveLength(1);
});
