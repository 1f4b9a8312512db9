import { addDays, sportSeconds, sportsOfSession, weekdayOf } from '@tercet/core';
import { startTraining } from '../../../../test/support/training.js';
import * as training from './index.js';

const week = number => addDays('2027-01-11', 7 * (number - 1));
const isLong = session => session.long;

let phone;
const sessionsIn = number => phone.select(training.selectWeek, week(number)).sessions;
const volumeS = number => phone.select(training.selectWeek, week(number)).plannedS;
const lengths = sessions => sessions.map(session => session.plannedDurationS);
const changes = reason =>
  phone.select(training.selectPlanChanges).filter(each => each.reason === reason);
const missed = () => phone.sessions().filter(session => session.status === 'missed');
const change = edits =>
  phone.dispatch(
    training.applyScheduleChange(phone.dispatch(training.previewScheduleChange(edits))),
  );

async function restart(goal) {
  await phone.close();
  phone = await startTraining(goal);
}

/** Records a share of every session before a date. */
async function recordUntil(date, share) {
  while (phone.today() < date) {
    for (const session of phone.select(training.selectSessionsOn, phone.today())) {
      for (const [leg, sport] of sportsOfSession(session).entries()) {
        await phone.record(sport, Math.round(share * sportSeconds(session, sport)), {
          time: `1${4 * leg}:00`,
        });
      }
    }
    await phone.openOn(addDays(phone.today(), 1));
  }
}

beforeEach(async () => {
  phone = await startTraining();
});
afterEach(() => phone.close());

test('nothing is judged before seven days of plan', async () => {
  await phone.trainUntil(addDays(week(2), -1), () => false);
  expect(changes('cut')).toEqual([]);
});

test('under 70%, next week drops by 10% and keeps its long sessions, however often it runs', async () => {
  const [thisWeek, nextWeek, nextWeekS] = [sessionsIn(2), sessionsIn(3), volumeS(3)];
  await phone.trainUntil(addDays(week(2), 3), session => session.long || session.test === 'css');
  for (let run = 0; run < 3; run++) await phone.openOn(phone.today());

  expect(sessionsIn(2).map(({ id }) => id)).toEqual(thisWeek.map(({ id }) => id));
  expect(Math.abs(volumeS(3) - 0.9 * nextWeekS)).toBeLessThanOrEqual(150);
  expect(lengths(sessionsIn(3).filter(isLong))).toEqual(lengths(nextWeek.filter(isLong)));
  expect(changes('cut')).toMatchObject([{ figures: { beforeS: nextWeekS, afterS: volumeS(3) } }]);
});

test('cuts never pile up below 81% of the season’s line, and the peak is still reached', async () => {
  const line = [5, 6, 7, 9, 14].map(volumeS);
  await phone.trainUntil(addDays(week(9), -1), isLong);

  const shares = [5, 6, 7, 9, 14].map((number, index) => volumeS(number) / line[index]);
  expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.81);
  expect(Math.max(...shares.slice(0, 2))).toBeLessThan(0.91);
  expect(volumeS(10)).toBeLessThanOrEqual(1.1 * volumeS(9));
  expect(shares.at(-1)).toBeCloseTo(1, 1);
});

test('late marks lift a cut, also from a week that has begun', async () => {
  const fullS = volumeS(3);
  await phone.trainUntil(week(3), isLong);
  expect(volumeS(3)).toBeLessThan(fullS);

  // A flight across the date line brings Sunday back.
  const cutS = volumeS(3);
  await phone.openOn(addDays(week(3), -1));
  expect(volumeS(3)).toBe(cutS);

  await phone.openOn(week(3));
  for (const { id } of missed()) await phone.dispatch(training.markDone(id));
  expect([volumeS(3), changes('cut')]).toEqual([fullS, []]);
});

test('days on which the app was closed keep what was last planned for them', async () => {
  const planned = lengths([1, 2, 3].flatMap(sessionsIn));
  await phone.openOn(week(4));
  expect(lengths(missed())).toEqual(planned);
});

test('commuting makes up for missed rides, and never for swims or runs', async () => {
  await phone.record('bike', 6 * 3600);
  await phone.trainUntil(week(2), () => false);
  expect(changes('cut')).toMatchObject([{ figures: { doneS: 175 * 60, plannedS: 360 * 60 } }]);
});

test('a change is shown until it is read, and the original week can be kept', async () => {
  const originalS = volumeS(3);
  await phone.trainUntil(week(2), isLong);
  await phone.dispatch(training.acknowledgeChange(phone.select(training.selectUnreadChange)));
  await phone.trainUntil(addDays(week(2), 2), isLong);
  expect(phone.select(training.selectUnreadChange)).toBeUndefined();

  await phone.dispatch(training.keepOriginalWeek(changes('cut')[0], true));
  await phone.trainUntil(addDays(week(2), 4), isLong);
  expect(volumeS(3)).toBe(originalS);
});

test('of two lighter weeks in a row, the second is told at the weekend before it', async () => {
  const unread = () => phone.select(training.selectUnreadChange);
  await phone.trainUntil(week(5), isLong);
  expect(unread()).toMatchObject({ reason: 'cut', weekStart: week(5) });
  await phone.dispatch(training.acknowledgeChange(unread()));
  expect(unread()).toBeUndefined();

  await phone.trainUntil(addDays(week(5), 5), isLong);
  expect(unread()).toMatchObject({ reason: 'cut', weekStart: week(6) });
});

test('a cut that was read is called off in so many words, and told anew if it returns', async () => {
  const readChange = async () => {
    const unread = phone.select(training.selectUnreadChange);
    if (unread) await phone.dispatch(training.acknowledgeChange(unread));
    return unread?.reason;
  };
  await phone.trainUntil(week(2), isLong);
  const left = missed();
  expect(await readChange()).toBe('cut');

  for (const { id } of left) await phone.dispatch(training.markDone(id));
  expect([await readChange(), await readChange()]).toEqual(['withdrawn', undefined]);

  for (const { id } of left) await phone.dispatch(training.reopenSession(id));
  expect(await readChange()).toBe('cut');
});

test('an athlete who stops the watch a little early sees no change', async () => {
  const planned = lengths(phone.sessions());
  await recordUntil(week(6), 0.96);
  expect(lengths(phone.sessions())).toEqual(planned);
});

test.each([
  [1.1, 'raise'],
  [1.3, 'tooMuch'],
])(
  'doing %d times the plan adds 5% at most, told as %s, and the week can be kept',
  async (share, reason) => {
    const originalS = volumeS(3);
    await recordUntil(addDays(week(2), 3), share);
    const unread = phone.select(training.selectUnreadChange);
    expect(unread).toMatchObject({ reason, figures: { beforeS: originalS, afterS: volumeS(3) } });
    expect(volumeS(3) / originalS).toBeCloseTo(1.04, 1.5);

    await phone.dispatch(training.keepOriginalWeek(unread, true));
    expect(volumeS(3)).toBe(originalS);
  },
);

test.each([
  ['run', 42195, 4, 1.1, 5],
  ['bike', 160000, 6, 1.25, 30],
  ['swim', 3800, 3, 1.25, 15],
])(
  'after missed long sessions, a %s builds on those that were done, and says so',
  async (type, raceDistanceM, weeklyHours, growth, minutes) => {
    await restart({ type, raceDistanceM, weeklyHours, sessionsPerWeek: 4 });
    await phone.trainUntil(week(9), session => !session.long || session.date < week(3));

    const longestS = Math.max(...phone.sessions().map(session => session.doneS));
    const next = sessionsIn(9).find(isLong);
    expect(next.plannedDurationS).toBeLessThanOrEqual(
      Math.max(growth * longestS, longestS + 60 * minutes),
    );
    expect(changes('growth')[0].figures).toMatchObject({
      nextDate: next.date,
      afterS: next.plannedDurationS,
    });
  },
);

test('a tune-up race keeps its length in a shrunken week, and carries a caution', async () => {
  await change({
    tuneUps: [{ id: '10k', type: 'run', raceDistanceM: 10_000, date: addDays(week(10), 5) }],
  });
  const race = () => phone.sessions().find(session => session.tuneUpId);
  const { plannedDurationS } = race();
  await phone.trainUntil(week(10), ({ sport }) => sport === 'swim' || sport === 'bike');
  expect(race()).toMatchObject({ status: 'planned', plannedDurationS, adjustment: 'unready' });
});

test('a missed long run is offered the nearest day that can hold it, once', async () => {
  const long = sessionsIn(2).find(session => session.long && session.sport === 'run');
  await phone.trainUntil(week(3), session => session.id !== long.id);
  const offer = phone.select(training.selectMakeUpOffer);
  expect(offer).toMatchObject({ session: { id: long.id }, date: addDays(week(3), 1) });

  const { undo } = await phone.dispatch(training.makeUpSession(offer));
  expect(sessionsIn(3)).toContainEqual(
    expect.objectContaining({
      id: long.id,
      status: 'planned',
      plannedDurationS: long.plannedDurationS,
    }),
  );
  expect([missed(), phone.select(training.selectMakeUpOffer)]).toEqual([[], undefined]);

  await phone.dispatch(undo);
  await phone.dispatch(training.acknowledgeChange(offer));
  expect(phone.select(training.selectMakeUpOffer)).toBeUndefined();
});

test('a long run that is missed on the way back from illness is not made up', async () => {
  await phone.trainUntil(week(2));
  await phone.takeTimeOff({ reason: 'illness', startDate: week(2), endDate: addDays(week(2), 6) });
  await phone.trainUntil(week(4), ({ long, sport }) => !(long && sport === 'run'));
  expect(missed()).toMatchObject([{ long: true, sport: 'run', date: addDays(week(4), -1) }]);
  expect(phone.select(training.selectMakeUpOffer)).toBeUndefined();
});

test('a missed long run doesn’t take the place of the club’s', async () => {
  const club = { name: 'Track', weekday: 2, sport: 'run', durationS: 2400, intensity: 'moderate' };
  await restart({ fixedSessions: [club] });
  const long = sessionsIn(2).find(session => session.long && session.sport === 'run');
  await phone.trainUntil(week(3), session => session.id !== long.id);
  expect(missed()).toMatchObject([{ id: long.id }]);
  expect(phone.select(training.selectMakeUpOffer)?.date).not.toBe(addDays(week(3), 1));
});

test('a weekday missed three weeks running brings the offer of a week without it', async () => {
  const isThursday = ({ date }) => weekdayOf(date) === 4;
  await phone.trainUntil(addDays(week(3), 3), session => !isThursday(session));
  expect(phone.select(training.selectWeekdayOffer)).toBeUndefined();
  await phone.openOn(addDays(week(3), 4));

  const beforeS = volumeS(6);
  await change(phone.select(training.selectWeekdayOffer).changes);
  expect([sessionsIn(6).filter(isThursday), volumeS(6)]).toEqual([[], beforeS]);
  expect(phone.select(training.selectWeekdayOffer)).toBeUndefined();
});

test('a neglected sport falls behind, then is at risk, and Today says each once', async () => {
  await restart({ type: 'half', weeklyHours: 8 });
  const alerts = [];
  for (let number = 2; number <= 15; number++) {
    await phone.trainUntil(week(number), ({ sport }) => sport === 'swim' || sport === 'run');
    const alert = phone.select(training.selectReadinessAlert);
    if (!alert) continue;
    alerts.push(`${alert.sport} ${alert.verdict}`);
    await phone.dispatch(training.acknowledgeChange(alert));
  }
  expect(alerts).toEqual(['bike behind', 'bike atRisk']);
  expect(phone.raceReadiness()).toEqual({ swim: 'onTrack', bike: 'atRisk', run: 'onTrack' });
});
