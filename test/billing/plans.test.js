import {
  archivePlans,
  createPlan,
  selectActivePlans,
  switchToPlan,
} from '../../app/src/store/plans/index.js';
import { buyPremium, refreshPremium } from '../../app/src/store/premium/index.js';
import {
  selectFollowedPlan,
  selectPlanSessions,
  selectWeek,
} from '../../app/src/store/training/index.js';
import { phonesWithStore } from './localPhone.js';

const GOAL = {
  type: 'olympic',
  raceDate: '2027-05-02',
  level: 'intermediate',
  weeklyHours: 6,
  sessionsPerWeek: 6,
  restDay: 1,
  sportDays: { swim: [2, 4], bike: [3, 6], run: [5, 0] },
};

const startPhoneWithStore = phonesWithStore();
let runtime, services, store, shop, first;
const create = options => store.dispatch(createPlan(GOAL, options));
const followedId = () => selectFollowedPlan(store.getState())?.id;
const expectLimit = thunk =>
  expect(store.dispatch(thunk)).rejects.toMatchObject({ code: 'planLimit' });

beforeEach(async () => {
  ({ runtime, services, store, shop } = await startPhoneWithStore());
  first = await create();
});
afterEach(() => runtime.close());

describe('a free athlete', () => {
  test('gets no second plan, followed or not', async () => {
    await expectLimit(createPlan(GOAL));
    await expectLimit(createPlan(GOAL, { follow: false }));
    expect(selectActivePlans(store.getState())).toHaveLength(1);
  });

  test('makes room by archiving, and can then neither reactivate nor undo', async () => {
    const { undo } = await store.dispatch(archivePlans([first.id]));
    const second = await create();

    await expectLimit(switchToPlan(first.id));
    await expectLimit(undo);
    expect(selectActivePlans(store.getState())).toMatchObject([{ id: second.id }]);
  });

  test('takes an archived plan back while its place is free', async () => {
    const { undo } = await store.dispatch(archivePlans([first.id]));
    expect(followedId()).toBeUndefined();
    await store.dispatch(undo);
    expect(followedId()).toBe(first.id);

    await store.dispatch(archivePlans([first.id]));
    await services.clock.set('2027-02-03T08:00');
    await store.dispatch(switchToPlan(first.id));
    expect(followedId()).toBe(first.id);
    expect(selectWeek(store.getState(), '2027-01-25').sessions).toEqual([]);
  });

  test('plans the next race once this one is over', async () => {
    await services.clock.set('2027-05-03T08:00');
    const next = await store.dispatch(createPlan({ ...GOAL, raceDate: '2027-08-01' }));
    expect(followedId()).toBe(next.id);
  });
});

describe('with Premium', () => {
  let second;
  beforeEach(async () => {
    await store.dispatch(buyPremium('monthly'));
    second = await create({ follow: false });
  });

  test('one plan is followed at a time', async () => {
    expect(followedId()).toBe(first.id);
    await store.dispatch(switchToPlan(second.id));
    const { sessions } = selectWeek(store.getState(), '2027-01-18');
    expect(new Set(sessions.map(session => session.planId))).toEqual(new Set([second.id]));
  });

  test('a lapse leaves both readable, and switching takes archiving', async () => {
    await shop.localStore.lapse();
    await store.dispatch(refreshPremium());

    expect(followedId()).toBe(first.id);
    expect(selectPlanSessions(store.getState(), second.id)).not.toEqual([]);
    await expectLimit(switchToPlan(second.id));

    await store.dispatch(archivePlans([first.id]));
    await store.dispatch(switchToPlan(second.id));
    expect(followedId()).toBe(second.id);
  });
});
