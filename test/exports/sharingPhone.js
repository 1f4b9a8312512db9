import { createPlan } from '../../app/src/store/plans/index.js';
import { aGoal } from '../support/goals.js';
import { startOfflinePhone } from '../support/phone.js';

/** A phone with a plan. `shared(thunk)` resolves to the file that reached the share sheet. */
export async function startSharingPhone(goal) {
  const files = [];
  const phone = await startOfflinePhone({ sharing: { shareFile: file => files.push(file) } });
  const plan = await phone.store.dispatch(createPlan(aGoal(goal)));

  async function shared(thunk) {
    await phone.store.dispatch(thunk);
    const { base64, ...file } = files.pop();
    return { ...file, bytes: Buffer.from(base64, 'base64') };
  }
  return { ...phone, plan, shared };
}
