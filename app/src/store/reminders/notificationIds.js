const KINDS = {
  session: {
    setting: 'sessionReminders',
    screen: sessionId => ({
      tab: 'Today',
      ...(sessionId && { name: 'Session', params: { sessionId } }),
    }),
  },
  week: { setting: 'progressNotifications', screen: () => ({ tab: 'Progress' }) },
  change: {
    setting: 'progressNotifications',
    screen: () => ({ tab: 'Plan', name: 'PlanChanges' }),
  },
  record: {
    setting: 'progressNotifications',
    screen: activityId => ({ tab: 'Activities', name: 'Activity', params: { activityId } }),
  },
};

/** The id is all that the phone gives back, so it carries the kind, the time and the subject. */
export const notificationId = (kind, at, subject = '') => [kind, at.getTime(), subject].join('/');

export function readNotificationId(id) {
  const [kind, atMs, ...subject] = id.split('/');
  const { setting, screen } = KINDS[kind] ?? KINDS.session;
  return { setting, at: new Date(Number(atMs)), screen: screen(subject.join('/')) };
}
