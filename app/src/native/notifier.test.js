import { Platform } from 'react-native';
import { createNotifier as createStandIn } from '../../../dev/standIns/notifier.js';
import { notificationCentre as centre } from '../../../test/fakes/modules/notifyKit.js';
import { memoryStorage } from '../../../test/support/phone.js';
import { clock } from './clock.js';
import { createNotifier } from './notifier.js';

const CHANNEL = { id: 'sessions', name: 'Session reminders' };
const inHours = hours => new Date(Date.now() + hours * 3_600_000);
const real = createNotifier();

beforeEach(() => centre.reset());

describe.each([
  ['notify-kit', () => real],
  ['the stand-in', () => createStandIn({ storage: memoryStorage(), clock })],
])('%s', (_name, create) => {
  test('holds one notification for each id, waiting or showing, until it is cancelled', async () => {
    const notifier = await create();
    await notifier.schedule('a', inHours(1), 'Easy run', '30 min', CHANNEL);
    await notifier.schedule('a', inHours(2), 'Long run', '90 min', CHANNEL);
    await notifier.schedule('b', inHours(0), 'New record', '5 km', CHANNEL);
    expect(await notifier.ids()).toEqual(['a', 'b']);

    await Promise.all(['a', 'b', 'unknown'].map(id => notifier.cancel(id)));
    expect(await notifier.ids()).toEqual([]);
  });

  test('permission is unasked until it is requested', async () => {
    const notifier = await create();
    expect(await notifier.permission()).toBe('unasked');
    expect(await notifier.requestPermission()).toBe('granted');
    expect(await notifier.permission()).toBe('granted');
  });
});

test('what is still to come waits for its time, and what is due shows at once', async () => {
  const at = inHours(1);
  await real.schedule('later', at, 'Easy run', '30 min', CHANNEL);
  await real.schedule('now', inHours(0), 'New record', '5 km', CHANNEL);
  expect([...centre.waiting.values()]).toMatchObject([
    { title: 'Easy run', body: '30 min', trigger: { timestamp: at.getTime() } },
  ]);
  expect([...centre.showing.keys()]).toEqual(['now']);
});

test('a reminder makes a sound, which Android takes from the channel', async () => {
  await real.schedule('run', inHours(1), 'Easy run', '30 min', CHANNEL);
  const { sound } = Platform.select({
    ios: centre.waiting.get('run').ios,
    android: centre.channels.get(CHANNEL.id),
  });
  expect(sound).toBe('default');
});

test('text is never read as markup', async () => {
  await real.schedule('race', inHours(0), 'Race day', '<b>Sea & Summit', CHANNEL);
  expect(centre.showing.get('race').body).toBe(
    Platform.select({ ios: '<b>Sea & Summit', android: '&lt;b&gt;Sea &amp; Summit' }),
  );
});

test('a refusal is denied, and only Android can be unpunctual', async () => {
  Object.assign(centre, { allows: false, exactAlarms: false });
  expect(await real.requestPermission()).toBe('denied');
  expect(await real.isPunctual()).toBe(Platform.OS === 'ios');
});

test('a tap that starts the app is handed over once, and later taps as they come', async () => {
  const [first, second] = [jest.fn(), jest.fn()];
  await centre.tap('cold', { inForeground: false });
  const stopFirst = real.subscribe(first);
  const stopSecond = real.subscribe(second);
  stopFirst();
  await centre.tap('warm', { inForeground: false });
  await centre.tap('open', { inForeground: true });
  stopSecond();
  expect(first.mock.calls).toEqual([['cold']]);
  expect(second.mock.calls).toEqual([['warm'], ['open']]);
});
