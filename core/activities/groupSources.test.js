import fc from 'fast-check';
import { activitiesOf, aSource } from '../../test/support/sources.js';
import { PROVIDERS } from '../model/vocabulary.js';
import { decideDeleted, decideUnmerged } from './index.js';

const groupsOf = (sources, decided = []) =>
  activitiesOf({ source: sources, sourceDecision: decided })
    .map(activity => activity.sources.map(source => source.id).join(' '))
    .sort();

const strava = aSource('strava:a');
const health = aSource('health:a', { at: '07:02:00' });

describe('twins', () => {
  test.each([
    ['five minutes later', { at: '07:05:00' }, 1],
    ['a second more than that', { at: '07:05:01' }, 2],
    ['10% shorter', { durationS: 3240 }, 1],
    ['a second shorter than that', { durationS: 3239 }, 2],
    ['of another sport', { sport: 'bike' }, 2],
  ])('a source %s', (_, fields, count) => {
    expect(groupsOf([strava, aSource('health:a', fields)])).toHaveLength(count);
  });

  test('agree on elapsed time though only one leaves the pauses out', () => {
    const paused = aSource('strava:a', { durationS: 3100, elapsedS: 3760 });
    expect(groupsOf([paused, aSource('health:a', { durationS: 3760 })])).toHaveLength(1);
  });

  test('never compare time in motion with elapsed time', () => {
    const shorter = aSource('strava:a', { durationS: 2400, elapsedS: 3000 });
    const longer = aSource('health:a', { durationS: 3000, elapsedS: 3800 });
    expect(groupsOf([shorter, longer])).toHaveLength(2);
  });

  test('can come from one provider', () => {
    const trainer = aSource('strava:a', { sport: 'bike', at: '18:00:00' });
    const watch = aSource('strava:b', { sport: 'bike', at: '18:00:40', durationS: 3570 });
    expect(groupsOf([trainer, watch])).toEqual(['strava:a strava:b']);
  });

  test('without a time of day need the same day, duration and distance', () => {
    const hidden = aSource('strava:a', { at: '00:00:01', startHidden: true, distanceM: 10000 });
    const beside = fields => groupsOf([hidden, aSource('health:a', fields)]);
    expect(beside({ distanceM: 10200 })).toHaveLength(1);
    expect(beside({ distanceM: 12000 })).toHaveLength(2);
    expect(beside({ distanceM: 10000, durationS: 3000 })).toHaveLength(2);
    expect(beside({ distanceM: 10000, localDate: '2027-01-06' })).toHaveLength(2);
  });

  test('without a time of day keep the way there apart from the way back', () => {
    const commutes = [
      aSource('strava:there', { startHidden: true, durationS: 1800 }),
      aSource('strava:back', { startHidden: true, durationS: 1900 }),
      aSource('health:there', { at: '08:00:00', durationS: 1810 }),
      aSource('health:back', { at: '17:00:00', durationS: 1890 }),
    ];
    expect(groupsOf(commutes)).toEqual(['strava:back health:back', 'strava:there health:there']);
  });
});

describe('decisions', () => {
  test('an unmerge holds when a third twin arrives', () => {
    const unmerged = decideUnmerged([strava, health], {});
    expect(groupsOf([strava, health], unmerged)).toEqual(['health:a', 'strava:a']);
    expect(groupsOf([strava, health, aSource('file:a')], unmerged)).toHaveLength(2);
  });

  test('a delete hides a twin that arrives later', () => {
    expect(groupsOf([strava, health], decideDeleted([strava], {}))).toEqual([]);
  });

  test('a delete outlasts the removal and return of a provider', () => {
    const deleted = decideDeleted([strava, health], {});
    expect(groupsOf([health], deleted)).toEqual([]);
    expect(groupsOf([health, strava], deleted)).toEqual([]);
  });

  test('deleting one half of an unmerged activity leaves the other', () => {
    const unmerged = decideUnmerged([strava, health], {});
    const deleted = decideDeleted([health], { [health.id]: unmerged[1] });
    expect(groupsOf([strava, health], [...unmerged, ...deleted])).toEqual(['strava:a']);
  });

  test('a typed entry and a recording can each replace the other', () => {
    const typed = aSource('manual:a', { startHidden: true });
    expect(groupsOf([strava, typed], decideDeleted([strava], {}))).toEqual(['manual:a']);
    expect(groupsOf([strava, typed], decideDeleted([typed], {}))).toEqual(['strava:a']);
  });
});

test('every source lands in one activity, whatever the order of arrival', () => {
  const crowdedMorning = fc
    .array(
      fc.record({
        provider: fc.constantFrom(...PROVIDERS),
        sport: fc.constantFrom('run', 'bike'),
        at: fc.constantFrom('07:00:00', '07:03:00', '07:06:00', '07:09:00', '07:20:00'),
        durationS: fc.constantFrom(3000, 3200, 3400, 3600),
        distanceM: fc.constantFrom(null, 9500, 10000),
        startHidden: fc.boolean(),
      }),
      { minLength: 3, maxLength: 12 },
    )
    .map(all => all.map((fields, index) => aSource(`${fields.provider}:${index}`, fields)))
    .chain(all => fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })));

  const property = fc.property(crowdedMorning, ([sources, shuffled]) => {
    const sourceDecision = decideUnmerged(sources.slice(0, 2), {});
    const activities = activitiesOf({ source: sources, sourceDecision });
    expect(activitiesOf({ source: shuffled, sourceDecision })).toEqual(activities);
    expect(activities.flatMap(activity => activity.sources)).toHaveLength(sources.length);
  });
  fc.assert(property, { seed: 5, numRuns: 400 });
});
