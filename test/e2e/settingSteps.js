export async function changeSetting(app, row, option) {
  await app.show('Profile', 'Settings');
  await app.text(row, { exact: true }).click();
  await app.phone.getByRole('radio', { name: option }).click();
  await app.phone.getByRole('dialog').waitFor({ state: 'detached' });
}
