import jwt from 'jsonwebtoken';
import { createCertificateChain, createKeyPair } from '../../dev/server/certificateChain.js';
import { startShop } from '../support/shop.js';

const stranger = createCertificateChain();
const chainOf = receipt => ({ x5c: jwt.decode(receipt, { complete: true }).header.x5c });

const FORGERIES = {
  'signed under another root': receipt => stranger.sign(jwt.decode(receipt)),
  "signed by another key, with Apple's chain attached": receipt =>
    jwt.sign(jwt.decode(receipt), createKeyPair().privateKey, {
      algorithm: 'ES256',
      header: chainOf(receipt),
    }),
  'not signed': receipt =>
    jwt.sign(jwt.decode(receipt), null, { algorithm: 'none', header: chainOf(receipt) }),
  'changed after signing': receipt => {
    const [header, , signature] = receipt.split('.');
    const changed = JSON.stringify({ ...jwt.decode(receipt), productId: 'premium.yearly' });
    return [header, Buffer.from(changed).toString('base64url'), signature].join('.');
  },
};

let shop, athlete;
beforeAll(async () => (shop = await startShop('apple')));
beforeEach(async () => (athlete = await shop.customer()));
afterAll(() => shop.close());

test.each(Object.entries(FORGERIES))('a receipt %s grants nothing', async (_, forge) => {
  await athlete.claim(forge(shop.receiptOf(athlete.buy()))).expect(422);
  expect(await athlete.status()).toMatchObject({ premium: false });
});

test.each([
  [{ environment: 'Sandbox' }, true],
  [{ environment: 'Xcode' }, false],
  [{ environment: 'LocalTesting' }, false],
  [{ bundleId: 'app.other' }, false],
])('a well-signed receipt with %j grants Premium: %s', async (fields, premium) => {
  await athlete.claim(shop.receiptOf(athlete.buy(fields))).expect(premium ? 200 : 422);
  expect(await athlete.status()).toMatchObject({ premium });
});

test('a forged or empty notification is refused', async () => {
  const { body } = shop.notificationOf(athlete.buy());
  const signedPayload = stranger.sign(jwt.decode(body.signedPayload));
  await shop.deliver({ body: { signedPayload } }).expect(422);
  await shop.deliver({}).expect(422);
  expect(await athlete.status()).toMatchObject({ premium: false });
});

test('subscribing again from another account moves the subscription there', async () => {
  const other = await shop.customer();
  await shop.change(await athlete.subscribe(), { accountId: other.user.id });
  expect(await other.status()).toMatchObject({ premium: true });
  expect((await athlete.api.get('/account')).body.premium).toBe(false);
});
