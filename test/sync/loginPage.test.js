import { importActivities, selectConnection } from '../../app/src/store/imports/index.js';
import { queueImage } from '../../app/src/store/media/index.js';
import { setUpPhones } from './phones.js';

const world = setUpPhones();
let phone;

const services = () => phone.dispatch((_dispatch, _getState, context) => context);

// Syncs get through, as they do just before a Wi-Fi's free hour ends.
beforeEach(async () => {
  phone = await world.newPhone();
  await phone.dispatch(importActivities());
  phone.wire = async (request, send) =>
    request.url === '/sync' ? send(request) : { status: 200, data: '<html>' };
});

test("a Wi-Fi's login page is not taken for the state of Strava", async () => {
  await phone.dispatch(importActivities());
  expect(selectConnection(phone.state(), 'strava').status).toBe('disconnected');
});

test("an image that only reached a Wi-Fi's login page is kept", async () => {
  await phone.dispatch(queueImage({ purpose: 'progress', type: 'image/png', base64: 'AAAA' }));
  await phone.sync();
  expect(await services().db.images.list('unsent')).toHaveLength(1);
});

test("a Wi-Fi's login page never reaches Billing as a status", async () => {
  await expect(services().backend.get('/billing/status')).rejects.toThrow('serverUnreachable');
});
