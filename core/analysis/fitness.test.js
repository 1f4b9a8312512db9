import { addDays, datesBetween } from '../calendar/index.js';
import { fitnessForecast, fitnessHistory, formState } from './fitness.js';

const today = '2027-01-07';
const outing = (offset, tss) => ({ localDate: addDays(today, offset), tss });
const planned = (offset, plannedTss) => ({
  date: addDays(today, offset),
  plannedTss,
  status: 'planned',
});
const firstPlan = { startDate: today, weeklyHours: 6 };

describe('history', () => {
  test('a steady load brings each average to 63% of it in its own time', () => {
    const outings = datesBetween(addDays(today, -41), today).map(localDate => ({
      localDate,
      tss: 100,
    }));
    const days = fitnessHistory({ outings, today });
    expect(days[6].fatigue).toBeCloseTo(63.21);
    expect(days[41].fitness).toBeCloseTo(63.21);
    expect(days[41].form).toBeCloseTo(-36.54);
  });

  test('rest days count, and two outings in a day add up', () => {
    const days = fitnessHistory({ outings: [outing(-7, 60), outing(-7, 40)], today });
    expect(days.map(day => day.load)).toEqual([100, 0, 0, 0, 0, 0, 0, 0]);
    expect(days[7].fatigue).toBeCloseTo(days[0].fatigue / Math.E);
  });

  test('a new athlete sets out from their weekly hours, whatever they recorded years ago', () => {
    const days = fitnessHistory({ outings: [outing(-700, 80), outing(0, 42)], firstPlan, today });
    expect(days).toEqual([{ date: today, load: 42, fitness: 42, fatigue: 42, form: 0 }]);
  });

  test('recorded training before the first plan outweighs the hours given', () => {
    const outings = [outing(-240, 10), outing(-160, 10), outing(-80, 10)];
    const days = fitnessHistory({ outings, firstPlan, today });
    expect(days).toHaveLength(241);
    expect(days.at(-1).fitness).toBeLessThan(1);
  });

  test('today is there with no training, and after flying back across the date line', () => {
    expect(fitnessHistory({ outings: [], today })).toMatchObject([{ date: today, fitness: 0 }]);
    expect(fitnessHistory({ outings: [], firstPlan, today: '2027-01-06' })).toHaveLength(1);
  });
});

describe('forecast', () => {
  const [current] = fitnessHistory({ outings: [outing(0, 30)], firstPlan, today });
  const raceDate = addDays(today, 5);

  test('it comes true for an athlete who does what is planned, the rest of today included', () => {
    const sessions = [planned(0, 50), planned(2, 90), planned(4, 20)];
    const outings = [outing(0, 30), outing(0, 50), outing(2, 90), outing(4, 20)];
    const eve = fitnessHistory({ outings, firstPlan, today: addDays(raceDate, -1) }).at(-1);

    const days = fitnessForecast({ current, sessions, raceDate });

    expect(days.map(day => day.date)).toEqual(datesBetween(addDays(today, 1), raceDate));
    expect(days.at(-1).fitness).toBeCloseTo(eve.fitness, 8);
    expect(days.at(-1).form).toBeCloseTo(eve.form, 8);
  });

  test('done and skipped sessions add nothing', () => {
    const sessions = [
      { ...planned(0, 30), status: 'done' },
      { ...planned(1, 90), status: 'skipped' },
    ];
    expect(fitnessForecast({ current, sessions, raceDate })).toEqual(
      fitnessForecast({ current, sessions: [], raceDate }),
    );
  });

  test('it holds only the start line on the eve, and nothing on race day', () => {
    const onEve = fitnessForecast({ current, sessions: [], raceDate: addDays(today, 1) });
    expect(onEve).toMatchObject([{ form: current.form }]);
    expect(fitnessForecast({ current, sessions: [], raceDate: today })).toEqual([]);
  });
});

test.each([
  [26, 'rested'],
  [25, 'fresh'],
  [5, 'fresh'],
  [-9, 'balanced'],
  [-10, 'productive'],
  [-30, 'productive'],
  [-31, 'overloaded'],
])('a form of %d is %s', (form, state) => {
  expect(formState(form)).toBe(state);
});
