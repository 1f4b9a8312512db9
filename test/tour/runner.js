import { planDriver } from '../support/planDriver.js';

export async function runner({ app, page, press, choose, visit, stop }) {
  await app.signIn({ name: 'Maximiliane-Charlotte von Hohenzollern' });
  await choose('planTypes.run');
  await press('common.next');
  await stop('Onboarding, distance');
  await press('common.next');
  await press('common.next');
  await press('goal.fineTune');
  await press('goal.strength', 'switch');
  await app.finishOnboarding(1);

  const sessions = await app.sessions();
  const hard = sessions.find(({ intensity, test }) => intensity === 'hard' && !test);
  const strength = sessions.find(({ sport }) => sport === 'strength');
  await visit('Session, strength', 'Plan', 'Session', { sessionId: strength.id });
  await visit('Race, one sport', 'Plan', 'Race');
  await visit('Profile, long name', 'Profile');

  await app.setClock(`${hard.date}T08:00`);
  await app.show('Today');
  await press('today.steps');
  await stop('Today, step by step');

  await app.show('Plan');
  const plan = planDriver(app, page);
  const held = await plan.grab(plan.cards(hard.date).first(), 'mouse');
  await held.moveBy(24);
  await stop('Plan, dragging');
  await held.release();
}
