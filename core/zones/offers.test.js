import { thresholdOffer, thresholdsOn } from './index.js';

const TODAY = '2027-01-07';
const ftpTest = { type: 'ftp20', date: '2026-12-01', values: { avgPower20: 250 }, createdAt: '' };
const effort = (bests, localDate = '2027-01-05') => ({
  id: JSON.stringify(bests),
  localDate,
  bests,
});

function offerFor(activities, { tests = [ftpTest], declined = {} } = {}) {
  const thresholds = thresholdsOn(tests, TODAY, { level: 'intermediate' });
  return thresholdOffer({ activities, tests, thresholds, declined }, TODAY);
}

test('the best 20 minutes above the last test are offered with their activity', () => {
  const best = effort({ best20minPower: 280.4 });
  expect(offerFor([effort({ best20minPower: 262 }), best])).toEqual({
    kind: 'power',
    from: 237.5,
    to: 266,
    test: { type: 'ftp20', date: '2027-01-05', values: { avgPower20: 280 }, activityId: best.id },
  });
});

test('a 5 km counts only if it shows more than a short race at the present threshold', () => {
  expect(offerFor([effort({ fastest5k: 25 * 60 })])).toBeNull();
  expect(offerFor([effort({ fastest5k: 23 * 60 })]).test.values).toEqual({
    distanceM: 5000,
    durationS: 1380,
  });
});

test.each([
  ['within the error of a meter', effort({ best20minPower: 253 })],
  ['lower', effort({ best20minPower: 200 })],
  ['older than the last test', effort({ best20minPower: 300 }, '2026-11-30')],
  ['from a faulty meter', effort({ best20minPower: 900 })],
  ['without best efforts', effort({})],
])('an effort %s is not offered', (_name, activity) => {
  expect(offerFor([activity])).toBeNull();
});

test('after a refusal only a clearly better effort is offered, for four weeks', () => {
  const declinedOn = date => ({ declined: { ftp20: { date, threshold: 266 } } });
  const lesser = [effort({ best20minPower: 280 }), effort({ best20minPower: 270 })];
  expect(offerFor(lesser, declinedOn(TODAY))).toBeNull();
  expect(offerFor([effort({ best20minPower: 290 })], declinedOn(TODAY)).to).toBe(275.5);
  expect(offerFor(lesser, declinedOn('2026-12-05')).to).toBe(266);
});

test('a refusal dated by a clock that ran ahead holds no offer back', () => {
  const declined = { ftp20: { date: '2028-01-07', threshold: 266 } };
  expect(offerFor([effort({ best20minPower: 280 })], { declined }).to).toBe(266);
});
