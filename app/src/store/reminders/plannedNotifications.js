import { weakMapMemoize } from '@reduxjs/toolkit';
import { addDays, datesBetween, mondayOf } from '@tercet/core';
import dayjs from 'dayjs';
import { sessionLine } from '../../format/sessionLine.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { selectToday } from '../device/selectors.js';
import { selectWeekTotal } from '../progress/index.js';
import { selectReminderSettings } from '../settings/index.js';
import {
  describeChange,
  selectLastPlan,
  selectPlanChanges,
  selectSessionsOn,
  selectTimeOffOn,
} from '../training/index.js';
import { notificationId } from './notificationIds.js';
import { selectIsNotifying } from './phoneSlice.js';

// One a day leaves ample room within the 64 that iOS holds.
const DAYS_AHEAD = 30;

// Next week's factor can change until Monday, and often at night, so its news waits for Sunday.
const CHANGE_TIME = '18:00';
const SUMMARY_TIME = '20:00';

function notification(kind, date, time, { subject, ...texts }) {
  const at = dayjs(`${date}T${time}`).toDate();
  return { id: notificationId(kind, at, subject), ...texts };
}

const reminderOf = weakMapMemoize((ofDay, wording) => {
  const { t } = wording;
  const sessions = ofDay.filter(({ status }) => status === 'planned');
  if (sessions.length === 0) return null;
  const titles = sessions.map(session => sessionTitle(session, t)).join(' + ');
  return {
    subject: sessions[0].id,
    title: t('notifications.session', { titles }),
    body: sessions.map(session => sessionLine(session, wording)).join(', '),
  };
});

function sessionReminders(state, wording) {
  const today = selectToday(state);
  const { dailyTime } = selectReminderSettings(state);
  return datesBetween(today, addDays(today, DAYS_AHEAD)).flatMap(date => {
    const reminder = reminderOf(selectSessionsOn(state, date), wording);
    return reminder ? notification('session', date, dailyTime, reminder) : [];
  });
}

function weekSummary(state, { t, format }) {
  const monday = mondayOf(selectToday(state));
  const sunday = addDays(monday, 6);
  const { doneCount, plannedCount, doneS } = selectWeekTotal(state, monday);
  if (doneS === 0) return [];
  // What a dropped plan or time off took away is no longer counted, but it wasn't done either.
  const hasPlan = plannedCount > 0 && Boolean(selectLastPlan(state));
  const isWhole = !datesBetween(monday, sunday).some(date => selectTimeOffOn(state, date));
  const isFull = hasPlan && isWhole && doneCount === plannedCount;
  return notification('week', sunday, SUMMARY_TIME, {
    title: t(isFull ? 'notifications.fullWeek' : 'notifications.week'),
    body: t(hasPlan ? 'notifications.weekFigures' : 'notifications.weekTime', {
      done: doneCount,
      count: plannedCount,
      time: format.duration(doneS).text,
    }),
  });
}

const adaptedWeeks = (state, wording) =>
  selectPlanChanges(state)
    .filter(change => ['cut', 'raise'].includes(change.reason) && !change.seen)
    .filter(change => change.weekStart > selectToday(state))
    .map(change => {
      const sunday = addDays(change.weekStart, -1);
      const { title, message } = describeChange(change, { ...wording, today: sunday });
      return notification('change', sunday, CHANGE_TIME, { title, body: message });
    });

const PLANNERS = {
  sessionReminders: [sessionReminders],
  progressNotifications: [weekSummary, adaptedWeeks],
};

/** `{id, title, body}` for all that the phone should deliver from today on, if nothing changes. */
export const plannedNotifications = (state, wording) =>
  Object.keys(PLANNERS)
    .filter(setting => selectIsNotifying(state, setting))
    .flatMap(setting => PLANNERS[setting].flatMap(plan => plan(state, wording)));
