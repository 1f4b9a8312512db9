import { afterEach, beforeEach } from '@jest/globals';
import { startOfflinePhone } from './phone.js';
import { selectActivities } from './sources.js';

/** Gives each test of the calling file a fresh offline phone. */
export function activityStore() {
  let phone;
  beforeEach(async () => (phone = await startOfflinePhone()));
  afterEach(() => phone.runtime.close());
  return {
    dispatch: thunk => phone.store.dispatch(thunk),
    activities: () => selectActivities(phone.store.getState()),
  };
}
