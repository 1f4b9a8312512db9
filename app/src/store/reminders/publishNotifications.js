import { isEqual, keyBy } from 'es-toolkit';
import { lastHanded } from './lastHanded.js';
import { readNotificationId } from './notificationIds.js';
import { phoneChanged, selectIsNotifying } from './phoneSlice.js';
import { plannedNotifications } from './plannedNotifications.js';

export const notify =
  ({ id, title, body }) =>
  (_dispatch, _getState, { notifier, i18n }) => {
    const { at, setting } = readNotificationId(id);
    const channel = { id: setting, name: i18n.t(`settings.${setting}.title`) };
    return notifier.schedule(id, at, title, body, channel);
  };

/** Makes what the phone holds agree with the plan, touching only what differs. */
export const publishNotifications =
  wording =>
  async (dispatch, getState, { notifier, clock }) => {
    const [permission, isPunctual, heldIds] = await Promise.all([
      notifier.permission(),
      notifier.isPunctual(),
      notifier.ids(),
    ]);
    dispatch(phoneChanged({ permission, isPunctual }));

    const state = getState();
    const planned = keyBy(plannedNotifications(state, wording), ({ id }) => id);
    const isToCome = id => readNotificationId(id).at > clock.now();
    // A reminder goes with its session, but news that has arrived stays to be read.
    const isDeliveredNews = id =>
      readNotificationId(id).setting === 'progressNotifications' &&
      selectIsNotifying(state, 'progressNotifications') &&
      !isToCome(id);

    const staleIds = heldIds.filter(id => !planned[id] && !isDeliveredNews(id));
    await Promise.all(staleIds.map(id => notifier.cancel(id)));

    const handed = lastHanded(getState);
    const isHeld = each =>
      heldIds.includes(each.id) && isEqual(each, handed.notifications[each.id]);
    const changed = Object.values(planned).filter(each => isToCome(each.id) && !isHeld(each));
    await Promise.all(changed.map(each => dispatch(notify(each))));
    handed.notifications = planned;
  };
