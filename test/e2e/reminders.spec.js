import { createI18n } from '../../app/src/i18n/createI18n.js';
import { expect, test } from './fixtures.js';

const { t } = createI18n();

async function titleOn(app, date) {
  const session = (await app.sessions()).find(each => each.date === date);
  return t(`workouts.${session.title}.title`);
}

const sessionSwitch = app => app.phone.getByRole('switch', { name: 'Session reminders' });
const openTab = app => app.phone.getByRole('tab', { selected: true });

test('check 10: a reminder set for 07:00 arrives at 07:00 and names tomorrow’s session', async ({
  app,
}) => {
  await app.startWithPlan();
  await app.tab('Profile');
  await app.phone.getByTestId('open-Settings').click();
  await sessionSwitch(app).click();
  await expect(sessionSwitch(app)).toBeChecked();

  for (const time of ['06:15', '07:00']) {
    await app.phone.getByLabel('Reminder time').fill(time);
    await app.inPanel(panel => expect(panel).toContainText(`the next, Wed 13 Jan ${time}`));
  }

  await app.inPanel(async panel => {
    const delivered = panel.getByTestId('notification');
    await app.setClock('2027-01-13T06:59');
    await expect(delivered).toHaveCount(0);
    await app.setClock('2027-01-13T07:00');
    await expect(delivered).toContainText(await titleOn(app, '2027-01-13'));
    await delivered.click();
  });
  await expect(openTab(app)).toHaveText('Today');
});

test('check 12: the widget shows today’s session and the week, and follows Done', async ({
  app,
}) => {
  await app.startWithPlan();
  const planned = (await app.sessions()).filter(({ date }) => date <= '2027-01-17').length;
  const widgetShows = text =>
    app.inPanel(panel => expect(panel.getByTestId('widget-small')).toContainText(text));

  await app.inPanel(panel =>
    panel.getByRole('switch', { name: 'Widget on the home screen' }).check(),
  );
  await widgetShows(await titleOn(app, '2027-01-12'));
  await widgetShows(`0/${planned}`);

  await app.button('Done').first().click();
  await widgetShows(`1/${planned}`);
});

test('Today asks for permission once there is a plan, and for exact alarms where Android needs it', async ({
  app,
}) => {
  const exactAlarms = panel => panel.getByRole('switch', { name: 'Exact alarms allowed' });
  await app.inPanel(panel => exactAlarms(panel).uncheck());
  await app.startWithPlan();

  await app.button('Remind me').click();
  await app.button('Open phone settings').click();
  await expect(app.button('Remind me')).toBeHidden();
  await app.inPanel(panel => expect(exactAlarms(panel)).toBeChecked());
});

test('a denied permission disables the switch with a hint, until the system allows it', async ({
  app,
}) => {
  const answer = name =>
    app.inPanel(panel =>
      panel.getByRole('radiogroup', { name: 'Notification permission' }).getByText(name).click(),
    );
  await app.startWithPlan();
  await app.show('Profile', 'Settings');

  await answer('Denied');
  await expect(sessionSwitch(app)).toBeDisabled();
  await expect(app.text('allow notifications for Tercet in your phone’s settings')).toBeVisible();

  await answer('Allowed');
  await expect(sessionSwitch(app)).toBeChecked();
});
