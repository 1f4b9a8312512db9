import { startOfflinePhone } from '../../../../test/support/phone.js';
import { changeProfile, changeReminderSettings } from './index.js';

test('a change made while the last is still being saved keeps both', async () => {
  const { runtime, store } = await startOfflinePhone();
  const changes = [
    changeReminderSettings({ sessionReminders: false }),
    changeReminderSettings({ progressNotifications: false }),
    changeProfile({ units: 'imperial' }),
    changeProfile({ locale: 'fr' }),
  ];
  await Promise.all(changes.map(change => store.dispatch(change)));
  await runtime.close();

  expect(store.getState().records).toMatchObject({
    reminders: { reminders: { sessionReminders: false, progressNotifications: false } },
    profile: { profile: { units: 'imperial', locale: 'fr' } },
  });
});
