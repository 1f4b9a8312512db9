import { writeCalendarFile } from '@tercet/core';
import { selectFormat, selectToday } from '../device/selectors.js';
import { selectPlan, selectPlanSessions } from '../training/index.js';
import { selectBlockDescriber } from '../zones/index.js';
import { shareText } from './share.js';

const lineOf = ({ length, name, targets, recovery }) =>
  [length, name, targets[0].text, recovery].filter(Boolean).join(' · ');

export const shareCalendar =
  planId =>
  (_dispatch, getState, { i18n, clock, sharing }) => {
    const state = getState();
    const format = selectFormat(state, i18n);
    const plan = selectPlan(state, planId);
    const sessions = selectPlanSessions(state, planId)
      .filter(({ date, status }) => date >= selectToday(state) && status !== 'skipped')
      .map(session => ({
        id: session.id,
        date: session.date,
        title: `${i18n.t(`workouts.${session.title}.title`)} · ${format.duration(session.plannedDurationS).text}`,
        description: session.blocks
          .map(selectBlockDescriber(state, session, i18n))
          .map(lineOf)
          .join('\n'),
      }));
    const raceDay = {
      id: `${plan.id}-race`,
      date: plan.raceDate,
      title: i18n.t('exports.raceDay', { race: format.raceName(plan) }),
    };
    const file = { name: 'tercet-plan.ics', type: 'text/calendar' };
    return shareText(sharing, file, writeCalendarFile([...sessions, raceDay], clock.now()));
  };
