import { createRuntime } from '../../app/src/runtime.js';
import { signIn } from '../../app/src/store/account/signIn.js';
import { write } from '../../app/src/store/records/write.js';
import { syncNow } from '../../app/src/store/sync/index.js';
import { phoneServices } from './phone.js';
import { sampleRecord } from './sampleRecords.js';

const passOn = (request, send) => send(request);

/**
 * The app without its screens, signed out and within reach of a server. Each request goes through
 * `phone.wire(request, send)`, which a test may replace and later `mend()`.
 */
export async function startOnlinePhone(apiUrl, adaptServices = services => services) {
  const services = await phoneServices({ apiUrl });
  const send = services.http.defaults.adapter;
  services.http.defaults.adapter = request => phone.wire(request, send);
  let runtime;

  const phone = {
    services,
    wire: passOn,
    mend: () => (phone.wire = passOn),
    state: () => runtime.getStore().getState(),
    dispatch: action => runtime.getStore().dispatch(action),
    put: (kind, fields) => phone.dispatch(write({ put: { [kind]: [sampleRecord(kind, fields)] } })),
    sync: () => phone.dispatch(syncNow()),
    close: () => runtime.close(),

    async launch() {
      runtime = createRuntime(adaptServices(services));
      await runtime.start();
    },

    async signIn(subject) {
      await services.signIn.login.set({ subject });
      await phone.dispatch(signIn('google'));
    },
  };
  await phone.launch();
  return phone;
}
