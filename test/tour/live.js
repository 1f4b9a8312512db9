import { NEW_RUNNER, trainUntil } from '../support/liveDriver.js';

export async function runWalk({ app, press, stop, overlay }) {
  const date = await trainUntil(app, NEW_RUNNER);
  await press('reminderOffer.accept');
  await stop('Today, a lesson');
  await app.phone.getByTestId('open-session').click();
  await press('glossary.title');
  await overlay('Terms sheet');
  await press('exports.title');
  await overlay('Export sheet');
  await press('live.start');
  await press('live.next');
  await press('live.pause');
  await stop('Live, paused');
  await press('live.explain');
  await overlay('Step sheet');
  await press('live.finish');
  await overlay('False start dialog', 'live.keepGoing');
  await press('live.resume');
  await stop('Live');
  await app.setClock(`${date}T11:00`);
  await stop('Live, over');
  await press('live.finish');
  await overlay('Forgotten finish sheet', 'common.save');
  await stop('Live, finished');
}

export async function poolside({ app, press, stop }) {
  await trainUntil(app, { type: 'swim', raceDistanceM: 1500 });
  await press('live.start');
  await stop('Live, poolside');
}
