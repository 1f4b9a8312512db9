import { addDays } from '@tercet/core';
import { groupBy } from 'es-toolkit';
import { unfold } from '../e2e/debriefSteps.js';

export async function season({ app, signInSample, press, choose, visit, stop, overlay }) {
  await signInSample();
  const [{ raceDate }] = await app.records('plan');
  const days = Object.values(groupBy(await app.sessions(), session => session.date));
  const [double] = days.find(([{ date }, second]) => second && date > '2027-01-12');

  async function wake(date, name) {
    await app.setClock(`${date}T08:00`);
    await visit(name, 'Today');
  }

  await wake(double.date, 'Today, two sessions');
  await wake('2027-01-18', 'Today, rest day');
  await wake('2027-01-21', 'Today, after a silence');
  await unfold({ app }, 'silence');
  await stop('Today, what happened');
  await press('training.silence.trained');
  await press('training.silence.all', 'checkbox');
  await overlay('Unlogged sessions sheet');
  await press('training.timeOff.reasons.injury');
  await stop('Time off');
  await choose('training.timeOff.reasons.illness');
  await press('training.timeOff.openEnded', 'switch');
  await press('training.timeOff.save');
  await stop('Today, time off');
  await visit('Plan, time off', 'Plan');
  await app.show('Today');
  await press('training.timeOff.back');
  await stop('Today, coming back');
  await wake(addDays(raceDate, -24), 'Today, after a long silence');
  await visit('Race, at risk', 'Plan', 'Race', { isAboutReadiness: true });
  await wake(raceDate, 'Today, race day');
  await visit('Plan, race week', 'Plan');
  await wake(addDays(raceDate, 1), 'Today, after the race');
  await visit('Plan, completed', 'Plan');
  await visit('Plans, completed', 'Profile', 'Plans');
}
