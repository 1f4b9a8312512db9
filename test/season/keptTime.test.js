import { dayNumber, sportSeconds } from '@tercet/core';
import { sumBy, windowed } from 'es-toolkit';
import { selectCalendar } from '../../app/src/store/training/facts.js';
import * as training from '../../app/src/store/training/index.js';
import { closePhones, newAthlete } from './newAthlete.js';

const TODAY = '2027-02-24';
const OLYMPIC = { weeklyHours: 5, sessionsPerWeek: 6 };
const MARATHON = { type: 'run', raceDistanceM: 42_195, weeklyHours: 4, sessionsPerWeek: 5 };
const AWAY = { startDate: '2027-02-08', endDate: '2027-02-21', blockedSports: ['run'] };
const LIVES = {
  behind: { isDone: ({ long }) => !long },
  cut: { isDone: ({ long, sport }) => long && sport !== 'swim' },
  returning: { timeOff: { ...AWAY, reason: 'illness', startDate: '2027-02-12' } },
  injured: { timeOff: { ...AWAY, reason: 'injury' } },
};

async function athlete(life, goal) {
  const phone = await newAthlete(goal);
  const { timeOff, isDone } = LIVES[life];
  if (timeOff) await phone.takeTimeOff(timeOff);
  await phone.trainUntil(TODAY, isDone);
  return phone;
}

const codesOf = ({ notices }) => notices.map(({ code }) => code);
const longestRunS = sessions => Math.max(...sessions.map(each => sportSeconds(each, 'run')));

afterEach(closePhones);

test.each([
  ['behind', OLYMPIC],
  ['behind', MARATHON],
  ['cut', OLYMPIC],
  ['returning', OLYMPIC],
])('an athlete who is %s keeps each week within 5%% on a new schedule (%#)', async (life, goal) => {
  const phone = await athlete(life, goal);
  for (const more of [-2, 2]) {
    const { weeks } = phone.preview({ sessionsPerWeek: goal.sessionsPerWeek + more });
    expect(weeks.filter(week => Math.abs(week.afterS / week.beforeS - 1) > 0.05)).toEqual([]);
  }
});

test('a runner who is behind hears of the jump, and may have lighter weeks instead', async () => {
  const phone = await athlete('behind', MARATHON);
  const [kept, lighter] = [false, true].map(is =>
    phone.preview({ sessionsPerWeek: 3 }, { lighter: is }),
  );
  expect(codesOf(kept)).toContain('runsJump');
  expect(codesOf(lighter)).toContain('weeksLightened');
  expect(longestRunS(lighter.after)).toBeLessThanOrEqual(longestRunS(lighter.before));
});

test('runs on the way back from an injury never jump, and the preview says what that costs', async () => {
  const preview = (await athlete('injured', MARATHON)).preview({ sessionsPerWeek: 3 });
  expect(longestRunS(preview.after)).toBeLessThanOrEqual(longestRunS(preview.before));
  expect(codesOf(preview)).toContain('weeksShrink');
});

test('an import after the change brings the full weeks back', async () => {
  const fullS = (await newAthlete(MARATHON)).weeksS().slice(-9);
  const phone = await newAthlete(MARATHON);
  await phone.trainUntil(TODAY, ({ date }) => date !== '2027-02-21');
  await phone.change({ sessionsPerWeek: 7 });
  await phone.recordAll(phone.between('2027-02-21', '2027-02-21'));
  expect(phone.weeksS().slice(-9)).toEqual(fullS);
});

test.each([
  ['seven short weeks, by 10% a week', '2027-03-15', 145],
  ['one short week, at once', '2027-02-08', 245],
])('the hours come back after %s', async (_how, monday, minutes) => {
  const phone = await newAthlete(OLYMPIC);
  await phone.trainUntil('2027-02-01');
  await phone.change({ sessionsPerWeek: 3, dayMinutes: Array(7).fill(45) });
  await phone.trainUntil(monday);
  await phone.change({ sessionsPerWeek: 6, dayMinutes: Array(7).fill(null) });
  expect(phone.weekS(monday)).toBe(60 * minutes);
});

test('a new rest day in the middle of a cut week doesn’t cut it again', async () => {
  const phone = await newAthlete(OLYMPIC);
  await phone.trainUntil(
    '2027-02-04',
    ({ long, date }) => long || date < '2027-01-21' || date >= '2027-02-01',
  );
  const cut = () => phone.reasons().find(({ weekStart }) => weekStart === '2027-02-01').figures;
  const before = cut();
  await phone.change({ restDay: 2 });
  expect(cut()).toEqual(before);
});

test('a swap or an added session in a cut week changes no other', async () => {
  const phone = await athlete('cut', OLYMPIC);
  const week = () => phone.between('2027-03-01', '2027-03-07');
  const [swapped, ...others] = week();
  const { planId, date } = swapped;
  const { build, plain } = phone.select(training.selectLibrary, planId, date, 'bike');
  await phone.dispatch(training.placeSession(phone.select(training.selectSwaps, swapped)[1]));
  await phone.dispatch(
    training.placeSession(training.addedSession({ planId, date, key: 1 }, build(plain, 3600))),
  );
  const lengths = sessions => sessions.map(({ id, plannedDurationS }) => [id, plannedDurationS]);
  expect(lengths(week())).toEqual(expect.arrayContaining(lengths(others)));
});

test('a race postponed on Monday and put back on Wednesday leaves the plan as it was', async () => {
  const phone = await newAthlete(OLYMPIC);
  const weeksS = phone.weeksS();
  await phone.trainUntil('2027-02-15');
  await phone.change({ raceDate: '2027-06-20' });
  await phone.trainUntil('2027-02-17');
  await phone.change({ raceDate: '2027-05-09' });
  expect(phone.weeksS()).toEqual(weeksS);
});

test.each(['behind', 'cut', 'returning', 'injured'])(
  'lighter weeks of an athlete who is %s grow back by 10%% at most',
  async life => {
    const phone = await athlete(life, { ...OLYMPIC, weeklyHours: 7, sessionsPerWeek: 9 });
    await phone.change({ sessionsPerWeek: 4 }, { lighter: true });
    const { weeks } = phone.select(selectCalendar, phone.planId).season;
    const loading = weeks.filter(
      ({ week, sessions }) =>
        week.kind === 'loading' &&
        week.monday > dayNumber(TODAY) &&
        sessions.every(({ adjustment }) => adjustment !== 'comeback'),
    );
    const weeksS = loading.map(({ sessions }) => sumBy(sessions, each => each.plannedDurationS));
    expect(weeksS.length).toBeGreaterThan(2);
    expect(windowed(weeksS, 2).filter(([lastS, nextS]) => nextS > 1.1 * lastS + 1)).toEqual([]);
  },
);
