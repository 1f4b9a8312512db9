import { addDays } from '@tercet/core';
import { recordFigure } from '../../format/recordFigure.js';
import { selectActivitiesBetween, selectPersonalRecords } from '../activities/index.js';
import { selectToday } from '../device/selectors.js';
import { selectIsHistoryArriving } from '../imports/index.js';
import { write } from '../records/write.js';
import { notificationId } from './notificationIds.js';
import { selectIsNotifying } from './phoneSlice.js';
import { notify } from './publishNotifications.js';

// One for each source, so that an effort is still known when its twin arrives.
const effortKeys = (activity, metric) => activity.sources.map(({ id }) => `${metric}/${id}`);

function recordNews(records, { t, format }) {
  const lines = records.map(({ metric, history }) => {
    const [before, now] = history
      .slice(-2)
      .map(({ value }) => recordFigure({ metric, value }, format).text);
    return t('notifications.recordFigures', { name: t(`records.${metric}`), now, before });
  });
  return { title: t('notifications.record', { count: lines.length }), body: lines.join(' · ') };
}

/** Tells of each record that fell today or yesterday, once. A first effort beats nothing. */
export const announcePersonalRecords =
  wording =>
  async (dispatch, getState, { clock }) => {
    const state = getState();
    if (!selectIsNotifying(state, 'progressNotifications')) return;

    const today = selectToday(state);
    const recent = selectActivitiesBetween(state, addDays(today, -1), today);
    const isNew = (activity, metric) =>
      !effortKeys(activity, metric).some(key => state.local.judgedEfforts?.includes(key));
    const efforts = recent.flatMap(activity =>
      Object.keys(activity.bests).map(metric => [activity, metric]),
    );
    // Records take the whole history to work out, so only a new effort pays for them.
    if (!efforts.some(effort => isNew(...effort))) return;

    const judgedEfforts = efforts.flatMap(effort => effortKeys(...effort));
    await dispatch(write({ local: { judgedEfforts } }));
    if (selectIsHistoryArriving(state)) return;

    const records = selectPersonalRecords(getState());
    for (const activity of recent) {
      const fallen = records.filter(
        ({ activityId, metric, history }) =>
          activityId === activity.id && history.length > 1 && isNew(activity, metric),
      );
      const id = notificationId('record', clock.now(), activity.id);
      if (fallen.length > 0) await dispatch(notify({ id, ...recordNews(fallen, wording) }));
    }
  };
