import { randomUUID } from 'node:crypto';
import { SAMPLE_LOGINS } from '../../dev/athletes/logins.js';
import { seedAccount } from '../../dev/athletes/seedAccount.js';
import { beforeEachPhone } from './eachPhone.js';

let phone;
let world;
beforeEachPhone((...given) => ([phone, world] = given));

test('a sample login finds its year of training on the server', async () => {
  const login = { ...SAMPLE_LOGINS[0], provider: 'google', subject: randomUUID() };
  await seedAccount(phone, login);
  const sample = await world.startPhone(login.subject);
  await sample.close();
  expect(sample.activities()).toHaveLength(330);
});
