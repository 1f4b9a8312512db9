import {
  importRun,
  isSetOfRepeats,
  raceTheDayBefore,
  runnerBefore,
  sleepBadly,
  speedIn,
  unfold,
} from '../e2e/debriefSteps.js';

export async function afterASession(tour) {
  const { app, press, choose, type, visit, stop, overlay } = tour;
  const session = await runnerBefore(tour, isSetOfRepeats);
  await press('session.adjust.title');
  await press('ease.tired');
  await overlay('Tired sheet');
  const fading = (block, repeat) =>
    speedIn(block) * (block.zone === 'Z4' ? 1.08 - 0.03 * repeat : 1);
  await importRun(tour, session, fading);
  await choose('feel.answers.tooHard');
  await press('feel.addNote');
  await type('feel.note', 'Went out too fast, and the left calf tightened.');
  await overlay('Note sheet', 'common.save');
  await stop('Today, debrief');
  await choose('feel.answers.pain');
  await visit('Session, debrief', 'Today', 'Session', { sessionId: session.id });
  const next = (await app.sessions()).find(({ date }) => date > session.date);
  await app.setClock(`${next.date}T08:00`);
  await app.show('Today');
  await unfold(tour, 'pain-question');
  await stop('Today, pain question');
}

export async function nextMorning(tour) {
  const { app, page, press, choose, stop } = tour;
  await raceTheDayBefore(tour, await runnerBefore(tour, session => session.long));
  await app.phone.getByTestId('ease-offer').waitFor();
  await stop('Today, after a hard day');
  await sleepBadly(tour);
  await app.show('Profile', 'Connections');
  await press('recovery.title', 'switch');
  await stop('Connections, recovery signs');
  await app.show('Today');
  await unfold(tour, 'ease-offer');
  await stop('Today, recovery signs');
  await page.evaluate(() => window.tercet.services.localStore.startTrial());
  await app.show('Progress');
  await choose('progress.views.analyses');
  await app.phone.getByTestId('recovery-trend').scrollIntoViewIfNeeded();
  await stop('Recovery trend');
  await choose('recovery.trend.kinds.sleep');
  await stop('Recovery trend, sleep');
}
