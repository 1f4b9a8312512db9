import { omit, omitBy, orderBy, partition } from 'es-toolkit';
import { remembered } from './remembered.js';
import { createTaps } from './taps.js';

/** A phone's notification centre. A notification is delivered once the dev clock reaches its time. */
export async function createNotifier({ storage, clock }) {
  const [notifications, permission, exactAlarms] = await Promise.all([
    remembered(storage, 'notifications', {}),
    remembered(storage, 'notificationPermission', 'unasked'),
    remembered(storage, 'exactAlarms', true),
  ]);
  const put = held => notifications.set({ ...notifications.get(), [held.id]: held });

  return {
    state: { notifications, permission, exactAlarms },

    tray() {
      const byTime = orderBy(Object.values(notifications.get()), ['atMs'], ['asc']);
      const [delivered, waiting] = partition(byTime, ({ atMs }) => atMs <= clock.now());
      return { delivered: delivered.reverse(), waiting };
    },

    schedule: (id, at, title, body) => put({ id, atMs: at.getTime(), title, body }),
    cancel(id) {
      const held = notifications.get()[id];
      // One that was delivered stays in the dev panel's list.
      if (held?.atMs <= clock.now()) return put({ ...held, cleared: true });
      return notifications.set(omit(notifications.get(), [id]));
    },
    ids: async () => Object.keys(omitBy(notifications.get(), ({ cleared }) => cleared)),

    permission: async () => permission.get(),
    async requestPermission() {
      if (permission.get() === 'unasked') await permission.set('granted');
      return permission.get();
    },
    isPunctual: async () => exactAlarms.get(),
    openAlarmSettings: () => exactAlarms.set(true),
    ...createTaps(),
  };
}
