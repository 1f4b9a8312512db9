import { weakMapMemoize } from '@reduxjs/toolkit';
import { addDays, datesBetween, mondayOf } from '@tercet/core';
import { profileBars } from '../format/profileBars.js';
import { sessionLine } from '../format/sessionLine.js';
import { sessionTitle } from '../format/sessionTitle.js';
import { shownBlocks } from '../format/shownBlocks.js';
import { COBALT, PALETTES } from '../theme/tokens.js';

const DAYS_AHEAD = 27;
const colors = PALETTES.light;

/** The box that a face's `profile` is drawn in. FaceView.swift knows it too. */
export const PROFILE_SIZE = { width: 180, height: 30 };

const message = (t, name) => ({
  label: t('widget.name'),
  title: t(`widget.${name}.title`),
  detail: t(`widget.${name}.detail`),
  color: COBALT,
  profile: [],
  week: null,
});

/** The next session to do; with none left, the last one done. */
const sessionFace = weakMapMemoize((sessions, { t, format }) => {
  const toDo = sessions.filter(({ status }) => status === 'planned');
  const session = toDo[0] ?? sessions.findLast(({ status }) => status === 'done') ?? sessions[0];
  const { status, sport } = session;
  const today =
    toDo.length > 1 ? t('widget.todayAndMore', { more: toDo.length - 1 }) : t('widget.today');
  return {
    label: status === 'planned' ? today : t(`statuses.${status}`),
    title: sessionTitle(session, t),
    detail: sessionLine(session, { t, format }),
    color: colors.sport[sport],
    profile: profileBars(shownBlocks(session), PROFILE_SIZE).map(({ zone, ...bar }) => ({
      ...bar,
      color: colors.zone[zone],
    })),
  };
});

function dayFace(date, { plans, kindOfDay, sessionsOn, isTimeOff }, wording) {
  const { t, format } = wording;
  const label = t('widget.today');
  const plan = plans.find(({ raceDate }) => date <= raceDate);
  const kind = kindOfDay(plan, date);
  if (kind === 'race') {
    const detail = format.raceName(plan);
    return { label, title: t('widget.raceDay'), detail, color: COBALT, profile: [] };
  }
  const sessions = sessionsOn(date);
  if (sessions.length > 0) return sessionFace(sessions, wording);
  return { ...message(t, isTimeOff(date) ? 'timeOff' : kind), label };
}

const weekOf = weakMapMemoize((total, { t, format }) => {
  const { doneCount: done, plannedCount: planned, doneS } = total;
  if (planned === 0) return null;
  const time = format.duration(doneS).text;
  return {
    done,
    planned,
    count: `${done}/${planned}`,
    caption: doneS ? time : t('widget.thisWeek'),
    spoken: t('widget.weekSpoken', { done, planned, time }),
  };
});

export const signedOutTimeline = t => ({ days: {}, otherwise: message(t, 'signedOut') });

/**
 * What both widgets show: a finished face for each coming day, so that they turn over at midnight
 * without the app, and one for any other day.
 */
export function widgetTimeline(training, wording) {
  const { today, plans, weekOn } = training;
  const plan = plans.at(-1);
  if (!plan) return { days: {}, otherwise: message(wording.t, 'noPlan') };

  const horizon = addDays(today, DAYS_AHEAD);
  const endsSooner = plan.raceDate <= horizon;
  const days = datesBetween(today, endsSooner ? plan.raceDate : horizon).map(date => [
    date,
    { ...dayFace(date, training, wording), week: weekOf(weekOn(mondayOf(date)), wording) },
  ]);
  return {
    days: Object.fromEntries(days),
    otherwise: message(wording.t, endsSooner ? 'noPlan' : 'outOfDate'),
  };
}

export const faceOn = (timeline, date) => timeline.days[date] ?? timeline.otherwise;
