import { guide } from '../tour/guide.js';
import { shown } from './activitySteps.js';
import {
  importRun,
  isSetOfRepeats,
  raceTheDayBefore,
  runnerBefore,
  sleepBadly,
  speedIn,
  unfold,
} from './debriefSteps.js';
import { expect, test } from './fixtures.js';

test('an easy run at 4:13 /km is much too hard, on Today and Session', async ({ app }) => {
  const tour = guide(app);
  const isEasy = ({ blocks }) => blocks.every(({ zone }) => zone < 'Z3') && blocks[1].zone === 'Z2';
  await importRun(tour, await runnerBefore(tour, isEasy), () => 1000 / 253, 172);
  const sentence = '4:13 /km against 4:55–5:33: much too hard.';
  await expect(shown(app, 'verdict')).toContainText(sentence);
  await shown(app, 'open-session').click();
  await shown(app, 'comparison').waitFor();
  await expect(shown(app, 'verdict')).toContainText(sentence);
});

test('each repeat is told, and feel and a note outlast a restart', async ({ app }) => {
  const tour = guide(app);
  const secondTooFast = (block, repeat) =>
    block.zone === 'Z4' && repeat === 1 ? 1000 / 240 : speedIn(block);
  await importRun(tour, await runnerBefore(tour, isSetOfRepeats), secondTooFast);
  await expect(shown(app, 'repeat')).toContainText([
    '4:27On target',
    '4:00Faster',
    '4:27On target',
  ]);

  await tour.choose('feel.answers.tooHard');
  await app.button('Add a note').click();
  await tour.type('feel.note', 'Into the wind');
  await app.button('Close').click();
  await expect(shown(app, 'feel')).toContainText('Into the wind');
  await app.reload();
  await expect(shown(app, 'feel')).toContainText(/won’t step up.*Into the wind/);
});

test('pain leads to time off from that sport', async ({ app }) => {
  const tour = guide(app);
  await runnerBefore(tour, session => !session.test);
  await app.button('Done').click();
  await tour.choose('feel.answers.pain');
  await expect(shown(app, 'feel')).toContainText('see a doctor or physiotherapist');
  await app.button('Take time off running').click();
  await tour.press('training.timeOff.save');
  await expect
    .poll(() => app.records('timeOff'))
    .toMatchObject([{ reason: 'injury', blockedSports: ['run'] }]);
});

test('Tired today eases a hard run, which can be had back', async ({ app }) => {
  await runnerBefore(guide(app), isSetOfRepeats);
  await app.adjust('Tired today');
  await app.button('Do this instead').click();
  await expect(shown(app, 'today-session')).toContainText('You made this session easy');
  await app.adjust('Back to the planned session');
  await expect(shown(app, 'today-session')).toContainText('Hard');
});

test('after a race, the long run is offered another day or an easier form', async ({ app }) => {
  const tour = guide(app);
  await raceTheDayBefore(tour, await runnerBefore(tour, session => session.long));
  await unfold(tour, 'ease-offer');
  await expect(shown(app, 'ease-offer')).toContainText('It held 21 min at threshold or above');
  await app.button('Another day').click();
  await app.button('Close').click();
  await app.button('Keep it').click();
  await expect(shown(app, 'ease-offer')).toBeHidden();
});

test('two recovery signs bring an offer with its figures, and none reaches the server', async ({
  app,
  page,
}) => {
  const tour = guide(app);
  const sent = [];
  page.on('request', request => sent.push(request.postData()));
  await runnerBefore(tour, isSetOfRepeats);
  await sleepBadly(tour);
  await app.show('Profile', 'Connections');
  await tour.press('recovery.title', 'switch');
  await app.tab('Today');
  await unfold(tour, 'ease-offer');
  await expect(shown(app, 'ease-offer')).toContainText(
    /Below your usual \d+\sms.*Above your usual \d+\sbpm/,
  );
  await app.button(/^Make it \d+\smin, easy/).click();
  await expect(shown(app, 'ease-offer')).toBeHidden();
  await expect.poll(() => sent.join()).toContain('"eased":true');
  expect(sent.join()).not.toMatch(/restingHr|acme\.watch/);
});
