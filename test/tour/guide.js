import { escapeRegExp } from 'es-toolkit';

/** Drives the app by the keys of its texts, so that a tour runs in any language. */
export function guide(app, inspect) {
  const page = app.phone.page();
  const textOf = (key, values) =>
    page.evaluate(text => window.tercet.runtime.i18n.t(...text), [key, values]);
  const overlay = app.phone.getByRole('dialog').or(app.phone.getByRole('alertdialog'));

  async function press(key, role = 'button', values) {
    const name = await textOf(key, values);
    const start = new RegExp(`^${escapeRegExp(name.trim()).replace(/\s/g, '\\s')}`);
    await app.phone.getByRole(role, { name: start }).first().click();
  }

  async function stop(name) {
    await app.phone.evaluate(cameToRest);
    await inspect(name);
  }

  return {
    app,
    page,
    press,
    choose: key => press(key, 'radio'),
    stop,

    async signInSample({ premium } = {}) {
      await app.signIn({ name: 'Sam Okafor', sample: { years: 1 } });
      await app.phone.getByTestId('race-countdown').waitFor();
      if (premium) await page.evaluate(() => window.tercet.services.localStore.startTrial());
    },

    async setTheme(colorScheme) {
      await page.emulateMedia({ colorScheme });
      await app.phone.evaluate(cameToRest);
    },

    async setTextSize(scale) {
      await page.evaluate(value => window.tercet.services.textSize.set(value), scale);
      await app.phone.evaluate(cameToRest);
    },

    async type(key, text) {
      await app.phone.getByRole('textbox', { name: await textOf(key) }).fill(text);
    },

    async visit(name, ...screen) {
      await app.show(...screen);
      await stop(name);
    },

    /** Stops at the sheet or dialog that was just opened, then leaves it by the button `exit`. */
    async overlay(name, exit = 'common.close') {
      await overlay.last().waitFor();
      await stop(name);
      await overlay.getByRole('button', { name: await textOf(exit), exact: true }).click();
      await overlay.waitFor({ state: 'detached' });
    },
  };
}

function cameToRest(phone) {
  const QUIET_FRAMES = 8;
  return new Promise(resolve => {
    let quiet = 0;
    const observer = new MutationObserver(() => (quiet = 0));
    observer.observe(phone, { subtree: true, childList: true, attributes: true });
    requestAnimationFrame(function count() {
      if (++quiet < QUIET_FRAMES) return requestAnimationFrame(count);
      observer.disconnect();
      resolve();
    });
  });
}
