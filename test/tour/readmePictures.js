import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { appDriver } from '../support/appDriver.js';
import { launchOptions, PHONE } from '../support/browser.js';
import { serveBuiltApp } from '../support/builtApp.js';
import { guide } from './guide.js';

const THEMES = ['light', 'dark'];
const A_FRIDAY = '2027-01-15T07:00';

const rowOfPhones = screens => `
  <style>
    body { display: inline-flex; gap: 24px; margin: 0; padding: 2px }
    img { padding: 9px; border-radius: 32px; background: #000; box-shadow: 0 0 0 2px #3a3a40 }
  </style>
  <body>${screens.map(png => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}`;

async function showcase({ app, signInSample, choose, visit, stop }) {
  await signInSample();
  await stop('Today');
  await visit('Plan', 'Plan');
  const sessions = await app.sessions();
  const { id } = sessions.find(
    ({ date, sport, intensity }) => date > A_FRIDAY && sport === 'bike' && intensity === 'hard',
  );
  await visit('Session', 'Plan', 'Session', { sessionId: id });
  await app.show('Activities');
  await choose('sports.run');
  await app.phone.getByRole('button', { name: 'Sunday miles' }).first().click();
  await app.phone.getByTestId('show-laps').waitFor();
  await stop('Activity');
  await visit('Progress', 'Progress');
}

const served = await serveBuiltApp();
const browser = await chromium.launch(launchOptions);
try {
  const page = await browser.newPage(PHONE);
  const app = appDriver(page, served.url);
  const screens = { light: [], dark: [] };
  const tour = guide(app, async () => {
    for (const theme of THEMES) {
      await tour.setTheme(theme);
      screens[theme].push(await page.screenshot());
    }
  });
  await app.open(A_FRIDAY);
  await showcase(tour);

  const canvas = await browser.newPage();
  for (const theme of THEMES) {
    const path = fileURLToPath(new URL(`../../docs/images/screens-${theme}.png`, import.meta.url));
    await canvas.setContent(rowOfPhones(screens[theme]));
    await canvas.locator('body').screenshot({ path, omitBackground: true });
  }
} finally {
  await browser.close();
  await served.close();
}
