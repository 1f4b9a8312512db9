import { anActivity } from '../../test/support/sources.js';
import { isDoubtfulMatch, matchDay } from './index.js';

const planned = (id, sport, minutes, mark) => ({
  id,
  sport,
  plannedDurationS: minutes * 60,
  ...mark,
});
const did = (name, sport, minutes, at = '07:00:00') =>
  anActivity(`strava:${name}`, { name, sport, durationS: minutes * 60, at });

/** The matches by name, checked to be the same in the opposite order of arrival. */
function matched(sessions, activities) {
  const named = matches =>
    Object.fromEntries([...matches].map(([id, all]) => [id, all.map(each => each.name).join('+')]));
  const result = named(matchDay(sessions, activities));
  expect(named(matchDay([...sessions].reverse(), [...activities].reverse()))).toEqual(result);
  return result;
}

test('an activity takes the session of its sport with the closest duration', () => {
  const day = [
    planned('short', 'run', 30),
    planned('long', 'run', 80),
    planned('spin', 'bike', 70),
  ];
  expect(matched(day, [did('a', 'run', 70)])).toEqual({ long: 'a' });
});

test('a warm-up does not take the session', () => {
  const runs = [did('warmUp', 'run', 4, '18:00:00'), did('main', 'run', 45, '18:04:30')];
  expect(matched([planned('run', 'run', 45)], runs)).toEqual({ run: 'main' });
});

test('the pairing is the best for the whole day, not for the first arrival', () => {
  const day = [planned('short', 'run', 30), planned('long', 'run', 60)];
  const runs = [did('a', 'run', 50), did('b', 'run', 90, '17:00:00')];
  expect(matched(day, runs)).toEqual({ short: 'a', long: 'b' });
});

test('the minutes given with Done say which session an activity was', () => {
  const day = [planned('short', 'run', 30), planned('long', 'run', 60, { actualDurationS: 2400 })];
  expect(matched(day, [did('a', 'run', 40)])).toEqual({ long: 'a' });
});

test.each(['first', 'second'])('of two equal sessions the %s, marked Done, takes the ride', id => {
  const day = ['first', 'second'].map(each =>
    planned(each, 'bike', 60, { status: each === id ? 'done' : 'planned' }),
  );
  expect(matched(day, [did('a', 'bike', 58)])).toEqual({ [id]: 'a' });
});

test('other sports are never matched', () => {
  const session = planned('run', 'run', 45, { linkedSourceIds: ['strava:hike'] });
  expect(matched([session], [did('hike', 'other', 45)])).toEqual({});
});

describe('a brick', () => {
  const brick = planned('brick', 'brick', 90);
  const ride = did('ride', 'bike', 70, '09:00:00');

  test('takes the ride and the run after it, not the run before', () => {
    const runs = [did('before', 'run', 20, '07:00:00'), did('after', 'run', 15, '10:12:00')];
    expect(matched([brick], [ride, ...runs])).toEqual({ brick: 'ride+after' });
  });

  test('takes the run even when the ride alone fills it', () => {
    const legs = [did('ride', 'bike', 95), did('run', 'run', 20, '08:40:00')];
    expect(matched([brick], legs)).toEqual({ brick: 'ride+run' });
  });

  test('takes a ride alone, but not a run alone', () => {
    expect(matched([brick], [ride])).toEqual({ brick: 'ride' });
    expect(matched([brick], [did('run', 'run', 90)])).toEqual({});
  });

  test('shares a day with a planned run by what fits', () => {
    const day = [brick, planned('run', 'run', 45)];
    const withRunOf = minutes => matched(day, [ride, did('run', 'run', minutes, '10:15:00')]);
    expect(withRunOf(20)).toEqual({ brick: 'ride+run' });
    expect(withRunOf(45)).toEqual({ brick: 'ride', run: 'run' });
  });
});

describe('by hand', () => {
  const activities = [did('run', 'run', 45), did('jog', 'run', 20, '12:00:00')];

  test('a link wins over a closer duration, and over the sport', () => {
    const swim = planned('swim', 'swim', 20, { linkedSourceIds: ['strava:run'] });
    expect(matched([swim, planned('run', 'run', 45)], activities)).toEqual({
      swim: 'run',
      run: 'jog',
    });
  });

  test('an unlinked activity leaves the session to the next best', () => {
    const session = planned('run', 'run', 45, { unlinkedSourceIds: ['strava:run'] });
    expect(matched([session], activities)).toEqual({ run: 'jog' });
  });

  test('an unlinked activity does not tick off the day’s other session', () => {
    const day = [
      planned('early', 'swim', 40, { unlinkedSourceIds: ['strava:a'] }),
      planned('late', 'swim', 30),
    ];
    expect(matched(day, [did('a', 'swim', 40)])).toEqual({});
  });

  test('a linked ride whose sources came apart counts once', () => {
    const session = planned('ride', 'bike', 90, {
      linkedSourceIds: ['strava:whole', 'strava:cropped'],
    });
    const rides = [did('whole', 'bike', 90), did('cropped', 'bike', 60, '07:20:00')];
    expect(matched([session], rides)).toEqual({ ride: 'whole' });
  });

  test('a link to a deleted activity no longer holds the session', () => {
    const session = planned('run', 'run', 45, { linkedSourceIds: ['strava:gone'] });
    expect(matched([session], activities)).toEqual({ run: 'run' });
  });
});

test('a match under 60% of the planned time is doubtful', () => {
  const session = planned('run', 'run', 50);
  expect(isDoubtfulMatch(session, [did('a', 'run', 29)])).toBe(true);
  expect(isDoubtfulMatch(session, [did('a', 'run', 30)])).toBe(false);
});

test('an absurdly full day is still matched', () => {
  const minutes = Array.from({ length: 60 }, (_, index) => 10 + index);
  const day = minutes.slice(0, 12).map(each => planned(`${each}`, 'run', each));
  const runs = minutes.map(each => did(`${each}`, 'run', each));
  expect(matched(day, runs)).toEqual(Object.fromEntries(day.map(({ id }) => [id, id])));
});
