import { escape, identity } from 'es-toolkit';
import { Platform } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { COBALT } from '../theme/tokens.js';

// The library refuses a time that has passed by when it looks at it.
const SOONEST_MS = 2000;

// On Android the library reads a notification's texts as HTML.
const asText = Platform.OS === 'android' ? escape : identity;

function permissionOf({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** A tap can start the app, so it is kept until a screen listens. */
function listenForTaps() {
  const listeners = new Set();
  let waitingId = null;
  const onEvent = async ({ type, detail }) => {
    if (type !== EventType.PRESS) return;
    const { id } = detail.notification;
    if (listeners.size === 0) waitingId = id;
    listeners.forEach(listener => listener(id));
  };
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  return function subscribe(listener) {
    listeners.add(listener);
    if (waitingId) listener(waitingId);
    waitingId = null;
    return () => listeners.delete(listener);
  };
}

/** Create it at start-up: the library hands out events before any screen exists. */
export const createNotifier = () => ({
  /** Shows at once what is due already. `channel` is its switch in Android's settings. */
  async schedule(id, at, title, body, channel) {
    const channelId = await notifee.createChannel({ ...channel, sound: 'default' });
    const notification = {
      id,
      title: asText(title),
      body: asText(body),
      android: { channelId, smallIcon: 'ic_notification', color: COBALT },
      ios: { sound: 'default', threadId: channel.id },
    };
    if (at - Date.now() < SOONEST_MS) {
      await notifee.displayNotification(notification);
    } else {
      const trigger = { type: TriggerType.TIMESTAMP, timestamp: at.getTime() };
      await notifee.createTriggerNotification(notification, trigger);
    }
  },

  /** Also takes it off the screen. */
  cancel: id => notifee.cancelNotification(id),

  /** Those that wait and those that show. */
  async ids() {
    const showing = await notifee.getDisplayedNotifications();
    return [...(await notifee.getTriggerNotificationIds()), ...showing.map(({ id }) => id)];
  },

  permission: async () => permissionOf(await notifee.getNotificationSettings()),
  requestPermission: async () => permissionOf(await notifee.requestPermission({ badge: false })),

  /** Android delivers up to an hour late until the athlete allows exact alarms. */
  async isPunctual() {
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  },
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  subscribe: listenForTaps(),
});
