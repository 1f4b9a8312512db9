import { randomUUID } from 'node:crypto';
import { RECORD_KINDS } from '@tercet/core';
import { range } from 'es-toolkit';
import { sampleRecord, sampleReplan } from '../support/sampleRecords.js';
import { startTestServer } from '../support/server.js';
import { entryPutting, pullAll, sync } from './syncCalls.js';

let server;
let athlete;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  athlete = await server.signIn();
});
afterAll(() => server.close());

const replan = (raceName, ids) => ({ id: randomUUID(), ...sampleReplan(raceName, ids) });

test("every kind of record comes back as it was sent, with a newer app's fields", async () => {
  const entries = RECORD_KINDS.map(kind => entryPutting(kind, { newer: { field: [1, null] } }));
  const { refused } = await sync(athlete, { entries });

  expect(refused).toEqual([]);
  expect((await sync(athlete)).put).toEqual(Object.assign({}, ...entries.map(({ put }) => put)));
});

test('the later arrival wins, and a repeated entry changes nothing', async () => {
  const early = entryPutting('profile', { displayName: 'Early' });
  await sync(athlete, { entries: [early, early] });
  await sync(athlete, { entries: [entryPutting('profile', { displayName: 'Late' })] });

  const reply = await sync(athlete, { entries: [early] });
  expect(reply).toMatchObject({ latest: 2, put: { profile: [{ displayName: 'Late' }] } });
});

test('an entry that arrives many times at once, in either case, is applied once', async () => {
  const entry = entryPutting('profile', { displayName: 'Ana' });
  const edited = { profile: [{ id: 'profile', parts: ['displayName'] }] };
  const entries = [entry.id.toUpperCase(), entry.id].map(id => ({ ...entry, edited, id }));
  const replies = await Promise.all(range(5).map(() => sync(athlete, { entries })));

  const { lastEntryId } = await sync(athlete);
  for (const reply of replies) expect(reply).toMatchObject({ latest: 1, lastEntryId, refused: [] });
});

test('a phone that was up to date gets no echo, and one that was not gets what it missed', async () => {
  const first = await sync(athlete, { entries: [entryPutting('test')] });
  expect([first.cursor, first.put]).toEqual([1, {}]);

  await sync(athlete, { entries: [entryPutting('mark')] });
  const pushOnly = await sync(athlete, { cursor: 1, entries: [entryPutting('plan')], pull: false });
  expect([pushOnly.cursor, pushOnly.put]).toEqual([1, {}]);
  expect(Object.keys((await sync(athlete, { cursor: 1 })).put)).toEqual(['mark', 'plan']);
});

test('a removal leaves a tombstone, which a repeated entry does not lift', async () => {
  const added = entryPutting('test');
  await sync(athlete, { entries: [added, { id: randomUUID(), remove: { test: ['test'] } }] });

  const { put, remove } = await sync(athlete, { cursor: 1, entries: [added] });
  expect({ put, remove }).toEqual({ put: {}, remove: { test: ['test'] } });
});

test('two phones importing one activity make one record and one version', async () => {
  await Promise.all(range(2).map(() => sync(athlete, { entries: [entryPutting('source')] })));
  expect(await sync(athlete)).toMatchObject({ latest: 1, put: { source: [{ id: 'source' }] } });
});

test('a re-plan wins whole, and the marks on the old sessions stay', async () => {
  const entries = [replan('First', ['a', 'b']), entryPutting('mark'), replan('Second', ['b', 'c'])];
  await sync(athlete, { entries });

  const { plan, phase, session, mark } = await pullAll(athlete);
  expect(plan.plan.raceName).toBe('Second');
  expect([phase, session, mark].map(Object.keys)).toEqual([['Second'], ['b', 'c'], ['mark']]);
});

test('a removed plan takes its phases and sessions with it', async () => {
  const removal = { id: randomUUID(), remove: { plan: ['plan'] } };
  await sync(athlete, { entries: [replan('Gone', ['a']), removal] });
  expect((await sync(athlete)).remove).toEqual({ plan: ['plan'], phase: ['Gone'], session: ['a'] });
});

test('pages are bounded by count and by size', async () => {
  const speedSeries = range(1000).map(t => ({ t, v: 3.25 }));
  const put = {
    source: range(1200).map(n => sampleRecord('source', { id: `s${n}` })),
    sourceCurve: range(100).map(n => sampleRecord('sourceCurve', { id: `s${n}`, speedSeries })),
  };
  await sync(athlete, { entries: [{ id: randomUUID(), put }] });

  expect(await sync(athlete)).toMatchObject({ cursor: 1000, latest: 1300 });
  expect(JSON.stringify(await sync(athlete, { cursor: 1200 })).length).toBeLessThan(1_000_000);
  const { source, sourceCurve } = await pullAll(athlete);
  expect([Object.keys(source).length, Object.keys(sourceCurve).length]).toEqual([1200, 100]);
});

test('a reader misses nothing while many transactions overlap', async () => {
  const ids = range(60).map(String);
  const writes = ids.map(id => sync(athlete, { entries: [entryPutting('test', { id })] }));
  const seen = [];
  for (let cursor = 0; cursor < ids.length;) {
    const reply = await sync(athlete, { cursor });
    seen.push(...(reply.put.test ?? []).map(test => test.id));
    cursor = reply.cursor;
  }
  await Promise.all(writes);
  expect(seen.sort()).toEqual(ids.sort());
});

test('a reader sees each entry whole, and each record with its own stamps', async () => {
  const entryOf = n => ({
    id: randomUUID(),
    put: { test: [sampleRecord('test', { n })], mark: [sampleRecord('mark', { n })] },
  });
  const stampsByN = {};
  async function writeInTurn() {
    for (const n of range(40)) {
      stampsByN[n] = (await sync(athlete, { cursor: 2 * n, entries: [entryOf(n)] })).stamps;
    }
  }
  const pages = [];
  async function readMeanwhile() {
    while (!stampsByN[39]) pages.push(await sync(athlete));
  }
  await Promise.all([writeInTurn(), readMeanwhile(), readMeanwhile()]);

  const filled = pages.filter(page => page.latest);
  expect(filled.length).toBeGreaterThan(0);
  for (const { put, stamps, cursor, latest } of filled) {
    const [{ n }] = put.test;
    expect([put.mark[0].n, stamps, cursor]).toEqual([n, stampsByN[n], latest]);
  }
});

test.each([{ cursor: 5 }, { cursor: 0, lastEntryId: '0b9f3c52-7d0e-4b55-9d5c-2f6f1c1f6a11' }])(
  'a phone that has seen more than the database (%j) is told so',
  async position => {
    for (const entries of [[], [entryPutting('test')]]) {
      const { status, body } = await athlete.api.post('/sync').send({ ...position, entries });
      expect([status, body]).toEqual([409, { error: 'history_lost' }]);
    }
    expect((await sync(athlete)).latest).toBe(0);
  },
);
