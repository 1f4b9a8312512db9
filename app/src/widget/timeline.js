import { addDays, datesBetween, mondayOf } from '@tercet/core';
import { COBALT, PALETTES } from '../theme/tokens.js';

const DAYS_AHEAD = 27;
const colors = PALETTES.light;

const message = (t, name) => ({
  label: t('widget.name'),
  title: t(`widget.${name}.title`),
  detail: t(`widget.${name}.detail`),
  color: COBALT,
  week: null,
});

/** The next session to do; with none left, the last one done. */
function sessionFace(sessions, { t, format }) {
  const toDo = sessions.filter(({ status }) => status === 'planned');
  const session = toDo[0] ?? sessions.findLast(({ status }) => status === 'done') ?? sessions[0];
  const { status, sport, title, doneS, plannedDurationS } = session;
  const today =
    toDo.length > 1 ? t('widget.todayAndMore', { more: toDo.length - 1 }) : t('widget.today');
  return {
    label: status === 'planned' ? today : t(`statuses.${status}`),
    title: t(`workouts.${title}.title`),
    detail: `${t(`sports.${sport}`)} · ${format.duration(doneS || plannedDurationS).text}`,
    color: colors.sport[sport],
  };
}

function dayFace(date, { plan, sessionsOn, isTimeOff }, words) {
  const { t, format } = words;
  const today = (name, values) => ({ ...message(t, name), label: t('widget.today'), ...values });
  const sessions = sessionsOn(date);
  if (date === plan.raceDate) return today('race', { detail: format.raceName(plan) });
  if (sessions.length > 0) return sessionFace(sessions, words);
  return today(isTimeOff(date) ? 'timeOff' : 'rest');
}

function weekOf({ doneCount: done, plannedCount: planned }, { t }) {
  if (planned === 0) return null;
  return {
    done,
    planned,
    count: `${done}/${planned}`,
    caption: t('widget.thisWeek'),
    spoken: t('widget.weekSpoken', { done, planned }),
  };
}

export const signedOutTimeline = t => ({ days: {}, otherwise: message(t, 'signedOut') });

/**
 * What both widgets show: a finished face for each coming day, so that they turn over at midnight
 * without the app, and one for any other day.
 */
export function widgetTimeline(training, words) {
  const { today, plan, weekOn } = training;
  if (!plan) return { days: {}, otherwise: message(words.t, 'noPlan') };

  const horizon = addDays(today, DAYS_AHEAD);
  const endsSooner = plan.raceDate <= horizon;
  const days = datesBetween(today, endsSooner ? plan.raceDate : horizon).map(date => [
    date,
    { ...dayFace(date, training, words), week: weekOf(weekOn(mondayOf(date)), words) },
  ]);
  return {
    days: Object.fromEntries(days),
    otherwise: message(words.t, endsSooner ? 'noPlan' : 'outOfDate'),
  };
}

export const faceOn = (timeline, date) => timeline.days[date] ?? timeline.otherwise;
