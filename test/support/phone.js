import { randomUUID } from 'node:crypto';
import { noop } from 'es-toolkit';
import initSqlJs from 'sql.js';
import { createRuntime } from '../../app/src/runtime.js';
import { rememberUser } from '../../app/src/store/account/rememberedUser.js';
import { createStandIns } from '../../dev/standIns/index.js';
import { remembered } from '../../dev/standIns/remembered.js';
import { sqlJsConnection } from '../../dev/standIns/sqlJsConnection.js';
import { START } from './appDriver.js';

export function memoryStorage() {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
  };
}

const NO_ROOM = ['INSERT INTO full_disk VALUES (1)', []];

/** Real SQLite, whose files last as long as the driver. `isFull` fails each write at its end. */
export function memoryDatabase() {
  const files = new Map();
  const driver = {
    files,
    isFull: false,
    async open(name) {
      const file = new (await initSqlJs()).Database(files.get(name));
      const connection = sqlJsConnection(file);
      let isWritten = false;
      const closing = keep => () => {
        keep();
        return connection.close();
      };
      return {
        ...connection,
        async batch(statements) {
          await connection.batch(driver.isFull ? [...statements, NO_ROOM] : statements);
          isWritten = true;
        },
        // sql.js can't export a file whose header is damaged.
        close: closing(() => isWritten && files.set(name, file.export())),
        destroy: closing(() => files.delete(name)),
      };
    },
  };
  return driver;
}

/** A phone's services in Node. With no `apiUrl` it is offline. */
export async function phoneServices({ apiUrl, now = START, ...overrides } = {}) {
  const storage = memoryStorage();
  const secrets = memoryStorage();
  const standIns = await createStandIns({ storage, apiUrl });
  await standIns.clock.set(now);
  await standIns.network.online.set(Boolean(apiUrl));
  const { get: isActive, ...foreground } = await remembered(storage, 'foreground', true);
  const errors = [];
  return {
    ...standIns,
    platform: 'ios',
    storage,
    database: memoryDatabase(),
    keychain: {
      get: () => secrets.getItem('token'),
      set: token => secrets.setItem('token', token),
      clear: () => secrets.removeItem('token'),
    },
    foreground: { isActive, ...foreground },
    locale: () => ({ languageTag: 'en-GB', usesMetric: true, uses24HourClock: true }),
    haptics: { success: noop, select: noop },
    crashReports: { errors, record: error => errors.push(error) },
    ...overrides,
  };
}

/** The app without its screens, signed in and offline. Close it with `runtime.close()`. */
export async function startOfflinePhone(options) {
  const services = await phoneServices(options);
  await rememberUser(services, {
    token: randomUUID(),
    user: { id: randomUUID(), displayName: 'Alex' },
  });
  const runtime = createRuntime(services);
  return { runtime, services, store: await runtime.start() };
}
