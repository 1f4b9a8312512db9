import { moveJudge } from './moves.js';

// Week 1 begins on Monday, 11 January; week 4 is a recovery week. The tune-up is on a Tuesday.
const plan = {
  type: 'olympic',
  startDate: '2027-01-11',
  raceDate: '2027-05-02',
  restDay: 1,
  sportDays: { swim: [2, 4] },
  dayMinutes: [null, null, null, null, null, 45, null],
  tuneUps: [{ id: 'sprint', type: 'sprint', date: '2027-03-16' }],
};
const timeOff = [{ startDate: '2027-03-02', endDate: '2027-03-04', blockedSports: ['run'] }];

function session(date, { intensity = 'easy', ...fields } = {}) {
  const base = { sport: 'run', status: 'planned', plannedDurationS: 1800, doneS: 0 };
  const coached = { ...base, intensity, ...fields };
  return { ...coached, id: Symbol(), date, coached };
}
const judge = (date, moved, ...others) =>
  moveJudge(moved, { plan, timeOff, sessions: [moved, ...others], today: '2027-01-13' })(date);

test.each([
  ['2027-01-12', 'moveIntoPast'],
  ['2027-01-13', null],
  ['2027-01-18', 'moveOntoRestDay'],
  ['2027-03-03', 'moveIntoTimeOff'],
  ['2027-05-02', 'moveOntoRaceDay'],
  ['2027-05-04', 'movePastRace'],
])('a move to %s meets the refusal %s', (date, refusal) => {
  expect(judge(date, session('2027-01-14')).refusal).toBe(refusal);
});

const hard = { intensity: 'hard' };
const long = { long: true };

test.each([
  [['hardTooClose'], '2027-01-16', session('2027-01-13', hard), [session('2027-01-17', hard)]],
  [[], '2027-01-15', session('2027-01-13', hard), [session('2027-01-17', hard)]],
  [
    [],
    '2027-01-13',
    session('2027-01-16', hard),
    [session('2027-01-12', { ...hard, status: 'missed' })],
  ],
  [['hardBeforeRace'], '2027-05-01', session('2027-04-28', hard), []],
  [['sportNotPossible'], '2027-01-13', session('2027-01-14', { sport: 'swim' }), []],
  [
    ['crowdedDay'],
    '2027-01-16',
    session('2027-01-14'),
    [session('2027-01-16'), session('2027-01-16')],
  ],
  [['dayTooLong'], '2027-01-15', session('2027-01-14'), [session('2027-01-15')]],
  [['longRunsTooClose'], '2027-01-21', session('2027-01-24', long), [session('2027-01-17', long)]],
  [[], '2027-01-22', session('2027-01-24', long), [session('2027-01-17', long)]],
  [
    ['steepWeek'],
    '2027-01-19',
    session('2027-01-17'),
    [session('2027-01-14'), session('2027-01-21')],
  ],
  [['addsToRecovery'], '2027-02-02', session('2027-01-31'), []],
  [[], '2027-02-02', session('2027-02-03'), []],
  [['addsToTuneUp'], '2027-03-20', session('2027-03-23'), []],
  [['addsToTuneUp'], '2027-03-13', session('2027-03-07'), []],
  [[], '2027-03-20', session('2027-03-21'), []],
  [['addsToTaper'], '2027-04-28', session('2027-04-17'), []],
])('warns of %j for a move to %s', (warnings, date, moved, others) => {
  expect(judge(date, moved, ...others)).toEqual({ refusal: null, warnings });
});
