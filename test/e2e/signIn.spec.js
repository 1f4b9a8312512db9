import { expect, test } from './fixtures.js';

const answerSignIn = (app, name) =>
  app.inPanel(panel =>
    panel.getByRole('radiogroup', { name: 'Sign-in' }).getByRole('radio', { name }).click(),
  );

test('a failed sign-in shows a toast and stays on Welcome', async ({ app }) => {
  await answerSignIn(app, 'Fails');
  await app.button('Continue with Google').click();
  await expect(app.toast).toContainText('Sign-in didn’t work');
  await expect(app.button('Continue with Apple')).toBeVisible();
});

test('a cancelled sign-in shows nothing', async ({ app }) => {
  await answerSignIn(app, 'Is cancelled');
  await app.button('Continue with Apple').click();
  await expect(app.button('Continue with Apple')).toBeEnabled();
  await expect(app.toast).toBeHidden();
});

test('signing in offline says that the server is out of reach', async ({ app }) => {
  await app.setOnline(false);
  await app.button('Continue with Apple').click();
  await expect(app.toast).toContainText('can’t be reached');
});
