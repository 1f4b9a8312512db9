import { damageFile, planElsewhere } from '../support/syncMishaps.js';

export async function rescues({ app, page, press, stop }) {
  await app.startWithPlan();
  await page.evaluate(damageFile);
  await app.setOnline(false);
  // The damage is reported as a crash, as it should be.
  page.removeAllListeners('console');
  await app.reload();
  await app.phone.getByRole('progressbar').waitFor();
  await stop('Repairing a damaged file, offline');

  await app.setOnline(true);
  await app.phone.getByTestId('race-countdown').waitFor();
  await stop('Today, file replaced');
  await press('account.rescue.dismiss');

  await page.evaluate(planElsewhere);
  await app.phone.getByTestId('rival-plan').first().waitFor();
  await stop('Today, a plan from each phone');
}
