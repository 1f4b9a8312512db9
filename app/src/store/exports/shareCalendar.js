import { weakMapMemoize } from '@reduxjs/toolkit';
import { calendarEventIds, writeCalendarFile } from '@tercet/core';
import { omit, unionBy } from 'es-toolkit';
import { sessionTitle } from '../../format/sessionTitle.js';
import { selectFormat, selectToday } from '../device/selectors.js';
import { write } from '../records/write.js';
import { selectPlan, selectPlanSessions } from '../training/index.js';
import { selectBlockDescriber } from '../zones/index.js';
import { shareText } from './share.js';

const lineOf = ({ length, name, targets, recovery }) =>
  [length, name, targets[0].text, recovery].filter(Boolean).join(' · ');

function comingEvents(state, planId, i18n) {
  const t = weakMapMemoize(i18n.t);
  const format = selectFormat(state, i18n);
  const plan = selectPlan(state, planId);
  const sessions = selectPlanSessions(state, planId);
  const ids = calendarEventIds(sessions.map(({ prescribed }) => prescribed));
  const eventOf = session => ({
    id: ids.get(session.id),
    date: session.date,
    title: t('exports.event', {
      sport: t(`sports.${session.sport}`),
      title: sessionTitle(session, t),
      duration: format.duration(session.plannedDurationS).text,
    }),
    description: session.blocks
      .map(selectBlockDescriber(state, session, i18n))
      .map(lineOf)
      .join('\n'),
  });
  const raceDay = t('exports.raceDay', { race: format.raceName(plan) });
  return [
    ...sessions
      .filter(
        ({ date, status, excused }) =>
          date >= selectToday(state) && status !== 'skipped' && !excused,
      )
      .map(eventOf),
    { id: `${planId}-race`, date: plan.raceDate, title: raceDay },
  ];
}

/** Events of earlier exports that the plan no longer holds go out again as cancelled. */
export const shareCalendar =
  planId =>
  async (dispatch, getState, { i18n, clock, sharing }) => {
    const state = getState();
    const key = `exportedEvents/${planId}`;
    const earlier = (state.local[key] ?? [])
      .filter(({ date }) => date >= selectToday(state))
      .map(event => ({ ...event, cancelled: true }));
    const events = unionBy(comingEvents(state, planId, i18n), earlier, ({ id }) => id);
    await dispatch(write({ local: { [key]: events.map(event => omit(event, ['description'])) } }));
    const file = { name: 'tercet-plan.ics', type: 'text/calendar' };
    await shareText(sharing, file, writeCalendarFile(events, clock.now()));
  };
