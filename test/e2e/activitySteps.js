import { fitBytes, steadyPoints } from '../support/activityFiles.js';

/** On the screen in front: other tabs stay in the page, hidden only from screen readers. */
export const shown = (app, testId) =>
  app.phone.locator(`[data-testid="${testId}"]:visible:not([aria-hidden="true"] *)`);
export const chooseSport = (app, name) => app.phone.getByRole('radio', { name }).click();
export const field = (app, name) => app.phone.getByRole('textbox', { name });

export function rideFile(date, durationS) {
  const points = steadyPoints({ startAt: `${date}T06:00:00Z`, durationS, speedMps: 8 });
  return fitBytes({ legs: [{ sport: 'cycling', points }] });
}

/** `files` holds each file's content under its name. */
export async function importFiles(app, files, cardCount = Object.keys(files).length) {
  await app.tab('Activities');
  await app.button('Import files').click();
  const chooser = app.phone.page().waitForEvent('filechooser');
  await app.button('Choose files').click();
  const picked = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await (await chooser).setFiles(picked);
  await app.text(`${cardCount} of ${cardCount} file`).waitFor();
}

/** `typed` holds each field's text under its label. */
export async function addByHand(app, sport, typed) {
  await app.tab('Activities');
  await app.button('Add activity').click();
  await chooseSport(app, sport);
  for (const [label, text] of Object.entries(typed)) await field(app, label).fill(text);
  await app.button('Save').click();
}
