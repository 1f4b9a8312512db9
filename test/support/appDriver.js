import { randomUUID } from 'node:crypto';

/** A Tuesday morning. */
export const START = '2027-01-12T08:00';

/** The few things that every browser test and benchmark does with the app. */
export function appDriver(page, url) {
  const phone = page.locator('#phone');
  const loaded = () => page.waitForFunction(() => window.tercet?.runtime.start().then(Boolean));

  const app = {
    phone,
    toast: phone.getByTestId('toast'),
    text: (text, options) => phone.getByText(text, options).filter({ visible: true }),
    button: name => phone.getByRole('button', { name, exact: true }),
    tab: name => phone.getByRole('tab', { name }).click(),

    async open(at = START) {
      await page.goto(url);
      await loaded();
      await app.setClock(at);
    },

    async reload() {
      await page.reload();
      await loaded();
    },

    /** A fresh account, unless `login` names a `subject`. */
    signIn: login =>
      page.evaluate(chosen => window.tercet.signInAs(chosen), {
        subject: randomUUID(),
        name: 'Alex Moreau',
        ...login,
      }),

    /** Takes Onboarding's defaults from the present step on, in any language. */
    async finishOnboarding(stepsLeft) {
      for (let step = 0; step < stepsLeft; step += 1) await phone.getByTestId('next-step').click();
      await phone.getByTestId('generate').click();
      await phone.getByTestId('race-countdown').waitFor();
      await phone.getByRole('dialog').waitFor({ state: 'detached' });
    },

    async chooseBothSensors() {
      const sensors = phone.getByTestId('sensors').getByRole('checkbox');
      for (const place of [0, 1]) await sensors.nth(place).click();
    },

    /** A new athlete on Today: Olympic distance in 16 weeks, six sessions, Mondays off, both sensors. */
    async startWithPlan(login) {
      await app.signIn(login);
      for (let step = 0; step < 2; step += 1) await phone.getByTestId('next-step').click();
      await app.chooseBothSensors();
      await app.finishOnboarding(2);
    },

    /** Takes one of the rows of a session's Adjust sheet. */
    async adjust(name) {
      const sheet = phone.getByRole('dialog', { name: 'Adjust' });
      await app.button('Adjust').click();
      await sheet.getByRole('button', { name }).click();
      await sheet.waitFor({ state: 'detached' });
    },

    /** Goes straight to a screen, as a notification does. */
    show: (tab, name, params) =>
      page.evaluate(
        payload =>
          window.tercet.runtime.getStore().dispatch({ type: 'device/screenRequested', payload }),
        { tab, name, params },
      ),

    setClock: at => page.evaluate(instant => window.tercet.services.clock.set(instant), at),
    setOnline: online =>
      page.evaluate(value => window.tercet.services.network.online.set(value), online),

    /** What one of the training selectors gives. */
    select: (...call) =>
      page.evaluate(([name, ...args]) => {
        const { runtime, training } = window.tercet;
        return training[name](runtime.getStore().getState(), ...args);
      }, call),
    plan: () => app.select('selectLastPlan'),
    sessions: async () => app.select('selectPlanSessions', (await app.plan()).id),

    records: kind =>
      page.evaluate(
        name => Object.values(window.tercet.runtime.getStore().getState().records[name]),
        kind,
      ),

    async inPanel(act) {
      await page.keyboard.press('F2');
      await act(page.locator('#panel'));
      await page.keyboard.press('F2');
    },
  };
  return app;
}
