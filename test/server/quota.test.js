import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { settingsSchema } from '../../server/settings.js';
import { FULL_CURVE } from '../support/sampleCurve.js';
import { sampleRecord } from '../support/sampleRecords.js';
import { startTestServer } from '../support/server.js';
import { entryPutting, pullAll, sync } from './syncCalls.js';

const QUOTA_MB = 1;

let server;
let athlete;
beforeAll(async () => {
  server = await startTestServer({ settings: { RECORD_QUOTA_MB: QUOTA_MB } });
});
beforeEach(async () => {
  athlete = await server.signIn();
});
afterAll(() => server.close());

const large = id => entryPutting('test', { id: String(id), ballast: 'x'.repeat(180_000) });
const entry = change => ({ id: randomUUID(), ...change });

async function problemsWith(...entries) {
  const { refused } = await sync(athlete, { entries, pull: false });
  return refused.flatMap(({ problems }) => problems);
}

test('a full account takes no more, but still answers a repeat and a pull', async () => {
  const filling = range(6).map(large);
  expect(await problemsWith(...filling)).toEqual([]);
  expect(await problemsWith(...filling, large(6))).toEqual(['quota_exceeded']);
  expect(Object.keys((await pullAll(athlete)).test)).toHaveLength(6);

  athlete = await server.signIn();
  expect(await problemsWith(large(6))).toEqual([]);
});

test('a full account takes removals, with what they hand on, and so has room again', async () => {
  await problemsWith(entryPutting('sourceDecision'), ...range(6).map(large));
  const removals = [
    entry({ remove: { sourceDecision: ['sourceDecision'] } }),
    { ...entryPutting('mark'), remove: { test: ['0'] } },
  ];
  expect(await problemsWith(...removals)).toEqual([]);
  expect(await problemsWith(large(6))).toEqual([]);
});

test('an edited record counts once', async () => {
  for (const letter of 'abcdefgh') {
    const edit = entryPutting('test', { ballast: letter.repeat(180_000) });
    expect(await problemsWith(edit)).toEqual([]);
  }
});

test('tombstones count', async () => {
  const ids = range(5300).map(String);
  await problemsWith(
    entry({ put: { sourceDecision: ids.map(id => ({ id })) } }),
    entry({ remove: { sourceDecision: ids } }),
  );
  expect(await problemsWith(entryPutting('test'))).toEqual(['quota_exceeded']);
});

test('entries that store nothing count', async () => {
  await problemsWith(...range(5).map(large), entryPutting('test', { x: 'x'.repeat(143_000) }));
  expect(await problemsWith(...range(50).map(() => entry()))).toEqual([]);
  expect(await problemsWith(entry())).toEqual(['quota_exceeded']);
});

test('10,000 activities with full curves take under a tenth of the default quota', async () => {
  const tenthMb = settingsSchema.shape.RECORD_QUOTA_MB.parse(undefined) / 10;
  const ids = range((10_000 * QUOTA_MB) / tenthMb).map(() => `health:${randomUUID()}`);
  const put = {
    source: ids.map(id => sampleRecord('source', { id })),
    sourceDetail: ids.map(id => sampleRecord('sourceDetail', { id })),
    sourceCurve: ids.map(id => ({ id, ...FULL_CURVE })),
  };
  expect(await problemsWith(entry({ put }))).toEqual([]);
  expect(await problemsWith(entryPutting('test'))).toEqual([]);
});
