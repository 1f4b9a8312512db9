import { aGoal } from '../support/goals.js';

export async function ownWeek({ app, press, type, stop, overlay }) {
  await app.signIn({ goal: aGoal({ raceDate: '2027-03-14', raceName: 'Lac d’Annecy' }) });
  await app.show('Today');
  await press('session.adjust.title');
  await press('swap.title');
  await press('swap.ways.otherSport', 'radio');
  await overlay('Swap');
  await press('session.adjust.title');
  await press('lengthen.title');
  await app.phone.getByTestId('week-effect').waitFor();
  await overlay('Lengthen');

  await app.show('Plan');
  await press('addSession.title');
  await stop('Add a session');
  await press('workouts.runEasy.title');
  await overlay('Workout library');
  await press('ownWeek.title');
  await app.phone.getByTestId('own-2027-01-13').getByRole('radio').first().click();
  await stop('Change this week');
  await press('ownWeek.others');
  await press('ownWeek.weeks', 'radio', { count: 3 });
  await stop('Change this week, repeated');
  await press('ownWeek.apply');
  await app.toast.waitFor();

  await app.setClock('2027-01-16T20:00');
  await app.show('Activities', 'ActivityForm', { sport: 'run' });
  await type('activities.form.durationS', '50');
  await press('common.save');
  await app.phone.getByTestId('activity').first().waitFor();
  await app.show('Today');
  await app.phone.getByTestId('credit-question').scrollIntoViewIfNeeded();
  await stop('Today, a session done on another day');
}

export async function twoRaces({ app, press, choose, type, visit, stop }) {
  await app.signIn({ goal: aGoal({ raceDate: '2027-03-14', raceName: 'Lac d’Annecy' }) });
  await app.show('Profile', 'Plans');
  await press('plans.new');
  await press('premium.subscribe');
  await choose('planTypes.half');
  await press('common.next');
  await choose('noRace.title');
  await stop('Onboarding, no race yet');
  await choose('noRace.hasRace');
  for (let step = 0; step < 3; step += 1) await app.phone.getByTestId('next-step').click();
  await stop('Preview of a plan that waits');
  await app.phone.getByTestId('generate').click();
  await app.phone.getByTestId('plan-waiting').waitFor();
  await stop('Plans, a season');

  await app.setClock('2027-03-15T08:00');
  await visit('Today, the next plan', 'Today');
  await press('result.row.unknown');
  await press('result.enter');
  const parts = { swim: '28:00', t1: '3:10', bike: '1:15:00', t2: '1:50', run: '50:00' };
  for (const [part, time] of Object.entries(parts)) await type(`result.parts.${part}`, time);
  await stop('Race result, typed');
  await press('common.save');
  await app.phone.getByRole('dialog').waitFor({ state: 'detached' });
  await stop('Race result');
}
