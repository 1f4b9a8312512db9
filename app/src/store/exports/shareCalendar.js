import { calendarEventIds, idsOf, writeCalendarFile } from '@tercet/core';
import { unionBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { sessionTitle } from '../../format/sessionTitle.js';
import { shownBlocks } from '../../format/shownBlocks.js';
import { selectToday, selectWording } from '../device/selectors.js';
import { selectSeasonPlans } from '../plans/index.js';
import { selectAll } from '../records/selectors.js';
import { write } from '../records/write.js';
import { selectPlanSessions } from '../training/index.js';
import { selectBlockDescriber } from '../zones/index.js';
import { shareText } from './share.js';

const lineOf = ({ length, name, targets, recovery }) =>
  [length, name, targets[0].text, recovery].filter(Boolean).join(' · ');

function comingEvents(state, plan, i18n) {
  const { t, format } = selectWording(state, i18n);
  const sessions = selectPlanSessions(state, plan.id);
  const ids = calendarEventIds(sessions.map(({ coached }) => coached));
  const eventOf = session => ({
    id: ids.get(session.id),
    date: session.date,
    title: t('exports.event', {
      sport: t(`sports.${session.sport}`),
      title: sessionTitle(session, t),
      duration: format.duration(session.plannedDurationS).text,
    }),
    description: shownBlocks(session)
      .map(selectBlockDescriber(state, session, i18n))
      .map(lineOf)
      .join('\n'),
  });
  const raceDay = t('exports.raceDay', { race: format.raceName(plan) });
  return [
    ...sessions
      .filter(
        ({ date, status, excused, followed }) =>
          followed && date >= selectToday(state) && status !== 'skipped' && !excused,
      )
      .map(eventOf),
    ...(plan.noRace ? [] : [{ id: `${plan.id}-race`, date: plan.raceDate, title: raceDay }]),
  ];
}

// Version 1.0 kept each plan's exported events on the phone alone.
const keptOnPhone = ({ local }) =>
  Object.keys(local).flatMap(key => (key.startsWith('exportedEvents/') ? local[key] : []));

/** What any phone exported before, of any plan, goes out as cancelled unless the season holds it. */
export const shareCalendar =
  () =>
  async (dispatch, getState, { i18n, clock, sharing }) => {
    const state = getState();
    const exports = selectAll('calendarExport')(state);
    const title = i18n.t('exports.cancelled');
    const earlier = [...exports.flatMap(each => each.events), ...keptOnPhone(state)]
      .filter(({ date }) => date >= selectToday(state))
      .map(event => ({ ...event, title, cancelled: true }));
    const coming = selectSeasonPlans(state).flatMap(plan => comingEvents(state, plan, i18n));
    const events = unionBy(coming, earlier, ({ id }) => id);
    // A record of its own, so that two phones which export offline don't overwrite each other.
    const record = { id: uuid(), events };
    await dispatch(
      write({ put: { calendarExport: [record] }, remove: { calendarExport: idsOf(exports) } }),
    );
    const file = { name: 'tercet-plan.ics', type: 'text/calendar' };
    await shareText(sharing, file, writeCalendarFile(events, clock.now()));
  };
