import { canAddPlan, FREE_STATUS, unconfirmedStatus } from './index.js';

test('unconfirmed, Premium holds for three days past its end and no longer', () => {
  const status = { ...FREE_STATUS, premium: true, premiumUntil: '2027-01-07T12:00:00.000Z' };
  expect(unconfirmedStatus(status, new Date('2027-01-10T12:00:00Z'))).toBe(status);
  expect(unconfirmedStatus(status, new Date('2027-01-10T12:00:01Z'))).toBe(FREE_STATUS);
  expect(unconfirmedStatus(FREE_STATUS, new Date('2027-01-01'))).toBe(FREE_STATUS);
});

test.each([
  [[], false, true],
  [['active'], false, false],
  [['archived', 'completed'], false, true],
  [['active', 'active'], true, true],
])('with the plans %j and Premium %s, adding one is %s', (statuses, isPremium, allowed) => {
  const plans = statuses.map(status => ({ status }));
  expect(canAddPlan(plans, isPremium)).toBe(allowed);
});
