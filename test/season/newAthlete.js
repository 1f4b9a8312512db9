import { addDays, sportSeconds, sportsOfSession } from '@tercet/core';
import * as training from '../../app/src/store/training/index.js';
import { startTraining } from '../support/training.js';

export const GOAL = { raceDate: '2027-05-09' };

const phones = [];
export const closePhones = () => Promise.all(phones.splice(0).map(phone => phone.close()));

export const outline = sessions =>
  sessions.map(
    ({ date, title, plannedDurationS, status }) =>
      `${date} ${title} ${plannedDurationS / 60} ${status}`,
  );

/** Starts on Tuesday, 12 January, for an Olympic triathlon on 9 May. */
export async function newAthlete(goal) {
  const phone = await startTraining({ ...GOAL, ...goal }, '2027-01-12');
  phones.push(phone);
  const preview = (...args) => phone.dispatch(training.previewScheduleChange(...args));
  return Object.assign(phone, {
    preview,
    change: (...args) => phone.dispatch(training.applyScheduleChange(preview(...args))),
    between: (from, to) => phone.select(training.selectSessionsBetween, from, to),
    ahead: () => outline(phone.sessions().filter(({ date }) => date >= phone.today())),
    reasons: () =>
      phone.select(training.selectPlanChanges).filter(({ until }) => until >= phone.today()),
    weeksS: () => phone.select(training.selectSeasonWeeks, phone.planId).map(week => week.plannedS),
    weekS: monday =>
      phone
        .between(monday, addDays(monday, 6))
        .reduce((sumS, each) => sumS + each.plannedDurationS, 0),
    async recordAll(sessions) {
      for (const session of sessions) {
        for (const [leg, sport] of sportsOfSession(session).entries()) {
          const time = `${10 + 4 * leg + 6 * session.order}:00`;
          await phone.record(sport, sportSeconds(session, sport), { date: session.date, time });
        }
      }
    },
  });
}
