import fc from 'fast-check';
import {
  anyAthlete,
  anyChange,
  anyShare,
  forAll,
  plainAthlete,
  plainChange,
} from '../../../test/support/goals.js';
import {
  minutesOf,
  runJumps,
  scheduleBreaches,
  trainingWeeks,
  volumeBreaches,
} from '../../../test/support/planRules.js';
import { addDays, daysBetween } from '../../calendar/index.js';
import { generatePlan } from '../generatePlan.js';
import { changeProblems } from './changeProblems.js';
import { previewReschedule } from './previewReschedule.js';
import { planChange, reschedulePlan } from './reschedulePlan.js';

function underWay({ goal, today }, share) {
  const day = Math.floor(daysBetween(today, goal.raceDate) * share);
  return { before: generatePlan(goal, today), today: addDays(today, day) };
}

const pastOf = ({ sessions }, today) => JSON.stringify(sessions.filter(({ date }) => date < today));
const firstWholeWeek = (result, today) =>
  trainingWeeks(result).length - trainingWeeks(result, today).length + 1;
const tells = ({ notices }, code) => notices.some(notice => notice.code.startsWith(code));

test('any change keeps the past and the rules, and says what else it could not keep', () =>
  forAll(anyAthlete, anyChange, anyShare, (athlete, changes, share) => {
    const { before, today } = underWay(athlete, share);
    fc.pre(!changeProblems(before.plan, changes, today).some(problem => problem.blocking));
    const after = reschedulePlan(before, changes, today);
    const [had, has] = [before, after].map(result => trainingWeeks(result, today));

    expect(pastOf(after, today)).toBe(pastOf(before, today));
    expect(scheduleBreaches(after, today)).toEqual([]);
    expect(tells(after, 'runsJump') ? [] : runJumps(after, today)).toEqual([]);
    has.forEach((week, index) => {
      const kept = minutesOf(week) / minutesOf(had[index]);
      expect(kept).toBeLessThanOrEqual(1);
      expect(kept >= 0.95 || tells(after, 'weeksShrink')).toBe(true);
      expect(week.length === after.plan.sessionsPerWeek || tells(after, 'fewerSessions')).toBe(
        true,
      );
    });
    expect(previewReschedule(before, after, today).notices).toBe(after.notices);
  }));

test('lighter weeks never let a run jump, or a week pass the 10% or the 70%', () =>
  forAll(plainAthlete, plainChange, anyShare, (athlete, changes, share) => {
    const { before, today } = underWay(athlete, share);
    const after = reschedulePlan(before, changes, today, { lighter: true });
    const weeks = volumeBreaches(after, firstWholeWeek(after, today) + 2);
    expect([...runJumps(after), ...weeks.filter(breach => breach.startsWith('over'))]).toEqual([]);
    expect(tells(after, 'runsJump')).toBe(false);
  }));

test('sessions done or skipped stay as they are, and the others keep their distance', () =>
  forAll(plainAthlete, plainChange, anyShare, (athlete, { sessionsPerWeek }, share) => {
    const { before, today } = underWay(athlete, share);
    const done = before.sessions.filter(({ date }, index) => date >= today && index % 5 === 0);
    const marks = done.map(session => ({ id: session.id, session, trainedOn: session.date }));
    const { plan, season } = planChange(
      before.plan,
      { sessionsPerWeek },
      { today, marks, didAll: true },
    );
    expect(season.sessions).toEqual(expect.arrayContaining(done));
    expect(scheduleBreaches({ plan, sessions: season.sessions }, today)).toEqual([]);
  }));

test('a new race date keeps every rule', () =>
  forAll(plainAthlete, anyShare, anyShare, (athlete, share, distance) => {
    const { before, today } = underWay(athlete, share);
    const raceDate = addDays(today, 28 + Math.round(distance * 200));
    const after = reschedulePlan(before, { raceDate }, today);
    expect(pastOf(after, today)).toBe(pastOf(before, today));
    expect(after.phases[3].endDate).toBe(raceDate);
    expect([
      ...scheduleBreaches(after, today),
      ...runJumps(after, today),
      ...volumeBreaches(
        after,
        Math.max(firstWholeWeek(after, today), 2) + (today > before.phases[3].startDate ? 2 : 0),
      ),
    ]).toEqual([]);
  }));
