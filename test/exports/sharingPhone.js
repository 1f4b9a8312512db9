import { createPlan } from '../../app/src/store/plans/index.js';
import { startOfflinePhone } from '../support/phone.js';

const DAYS = [0, 2, 3, 4, 5, 6];

const GOAL = {
  type: 'olympic',
  raceDate: '2027-05-02',
  level: 'intermediate',
  weeklyHours: 6,
  sessionsPerWeek: 6,
  restDay: 1,
  sportDays: { swim: DAYS, bike: DAYS, run: DAYS },
};

/** A phone with a plan. `shared(thunk)` resolves to the file that reached the share sheet. */
export async function startSharingPhone(goal) {
  const files = [];
  const phone = await startOfflinePhone({ sharing: { shareFile: file => files.push(file) } });
  const plan = await phone.store.dispatch(createPlan({ ...GOAL, ...goal }));

  async function shared(thunk) {
    await phone.store.dispatch(thunk);
    const { base64, ...file } = files.pop();
    return { ...file, bytes: Buffer.from(base64, 'base64') };
  }
  return { ...phone, plan, shared };
}
