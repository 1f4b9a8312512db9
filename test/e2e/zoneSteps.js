export const choose = (app, name) => app.phone.getByRole('radio', { name, exact: true }).click();
export const field = (app, name) => app.phone.getByRole('textbox', { name });
export const press = (app, name) => app.phone.getByRole('button', { name }).click();
export const shown = (app, testId) => app.phone.getByTestId(testId).filter({ visible: true });

export async function openZones(app) {
  await app.tab('Profile');
  await press(app, /^Zones/);
}

/** From the Zones screen. `results` are the texts to type, by their field's label. */
export async function addTest(app, kind, results) {
  await app.button('Add test').click();
  await choose(app, kind);
  for (const [label, text] of Object.entries(results)) await field(app, label).fill(text);
  await app.button('Save test').click();
}

/** Opens the first session that `isWanted`, and resolves to it. */
export async function openSession(app, isWanted) {
  const session = (await app.sessions()).find(isWanted);
  await app.show('Plan', 'Session', { sessionId: session.id });
  return session;
}

export const isThresholdRide = ({ sport, blocks }) =>
  sport === 'bike' &&
  blocks.some(({ zone, allOut, racePace }) => zone === 'Z4' && !allOut && !racePace);
