import { DeviceEventEmitter, Platform } from 'react-native';
import { install, runHeadlessTask } from './install.js';

const PRESS = 1;
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];

export const notificationCentre = {
  reset() {
    Object.assign(this, { waiting: new Map(), showing: new Map(), channels: new Map() });
    Object.assign(this, { status: NOT_DETERMINED, allows: true, exactAlarms: true });
  },

  async tap(id, { inForeground }) {
    const event = { type: PRESS, detail: { notification: { id } } };
    if (inForeground) DeviceEventEmitter.emit('app.notifee.notification-event', event);
    else if (Platform.OS === 'android')
      await runHeadlessTask('app.notifee.notification-event', event);
    else DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
  },

  /** The tap that starts the app. The library holds it until JavaScript has begun to listen. */
  tapToLaunch(id) {
    this.heldId = id;
  },
};

const centre = notificationCentre;
centre.reset();

const settings = async () => ({
  authorizationStatus: centre.status,
  android: { alarm: Number(centre.exactAlarms) },
});

async function cancel(id) {
  centre.waiting.delete(id);
  centre.showing.delete(id);
}

install('NotifeeApiModule', {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  addListener() {
    const { heldId } = centre;
    centre.heldId = null;
    if (heldId) setTimeout(() => centre.tap(heldId, { inForeground: false }));
  },
  createChannel: async channel => centre.channels.set(channel.id, channel),
  displayNotification: async notification => centre.showing.set(notification.id, notification),
  createTriggerNotification: async (notification, trigger) =>
    centre.waiting.set(notification.id, { ...notification, trigger }),
  cancelNotification: cancel,
  cancelAllNotificationsWithIds: ids => Promise.all(ids.map(cancel)),
  getTriggerNotificationIds: async () => [...centre.waiting.keys()],
  getDisplayedNotifications: async () =>
    [...centre.showing].map(([id, notification]) => ({ id, notification })),
  getNotificationSettings: settings,
  requestPermission() {
    if (centre.status === NOT_DETERMINED) centre.status = centre.allows ? AUTHORIZED : DENIED;
    return settings();
  },
});
