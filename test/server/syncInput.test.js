import { randomUUID } from 'node:crypto';
import { RECORD_KINDS } from '@tercet/core';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { sampleRecord } from '../support/sampleRecords.js';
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

const putting = put => ({ cursor: 0, entries: [{ id: randomUUID(), put }] });
const post = body => athlete.api.post('/sync').type('json').send(body);

test.each([
  ['a wrong field', { source: [sampleRecord('source', { sport: 'golf' })] }, /put.source.0.sport/],
  [
    '200,000 faults',
    { sourceCurve: [{ id: 'a', speedSeries: Array(100_000).fill({}) }] },
    /speedSeries/,
  ],
  ['an unknown kind', { shoe: [{ id: 'left' }] }, /shoe/],
  ['a session of no plan', { session: [sampleRecord('session')] }, /foreign key/],
  ['the year 0', { test: [sampleRecord('test', { date: '0000-01-01' })] }, /out of range/],
  ['a huge record', { test: [sampleRecord('test', { x: 'x'.repeat(200_000) })] }, /size_limit/],
])('an entry with %s is refused whole, and alone', async (_, put, problem) => {
  const bad = { id: randomUUID(), put: { profile: [sampleRecord('profile')], ...put } };
  const entries = [entryPutting('mark'), bad, entryPutting('timeOff')];

  for (let attempt = 0; attempt < 2; attempt += 1) {
    const { refused } = await sync(athlete, { entries });
    expect(refused).toEqual([{ id: bad.id, problems: [expect.stringMatching(problem)] }]);
  }
  expect(Object.keys((await sync(athlete)).put)).toEqual(['mark', 'timeOff']);
});

test.each([
  ["'); DROP TABLE users; --", "'); DROP TABLE users; --"],
  ['Läufchen 🏃 {"a", \\u0000}', 'Läufchen 🏃 {"a", \\u0000}'],
  ['Edge 530\0\0', 'Edge 530'],
  ['Cut short \\\ud83c', 'Cut short \\'],
])('the text %j is stored as %j', async (name, stored) => {
  await sync(athlete, { entries: [entryPutting('source', { id: name, name })] });
  expect((await pullAll(athlete)).source[stored].name).toBe(stored);

  await sync(athlete, { entries: [{ id: randomUUID(), remove: { source: [name] } }] });
  expect((await pullAll(athlete)).source).toEqual({});
});

test('nesting without end is refused', async () => {
  const body = JSON.stringify({ cursor: 0, entries: [entryPutting('test', { deep: 'HERE' })] });
  const reply = await post(body.replace('"HERE"', '['.repeat(100_000) + ']'.repeat(100_000)));
  expect(reply.body.refused).toHaveLength(1);
});

test.each([
  ['cut short', '{"cursor": 0, "entr', 400],
  ['with no cursor', { entries: [] }, 400],
  ['of too many entries', { cursor: 0, entries: range(51).map(() => entryPutting('test')) }, 400],
  ['of 100,000 records', putting({ test: Array(100_000).fill({}) }), 413],
  ['of a million values', { cursor: 0, entries: [], padding: Array(1_000_000).fill({}) }, 413],
  ['over 5 MB', { cursor: 0, entries: [], padding: 'x'.repeat(5_300_000) }, 413],
])('a body %s is turned down', async (_, body, status) => {
  expect((await post(body)).status).toBe(status);
});

test('no body makes the server fail', async () => {
  const anything = fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 });
  const kinds = fc.constantFrom(...RECORD_KINDS, '__proto__', 'constructor');
  const damaged = kinds.chain(kind =>
    fc
      .tuple(fc.constantFrom(...Object.keys(sampleRecord(kind))), anything)
      .map(([field, value]) => ({ [kind]: [sampleRecord(kind, { [field]: value })] })),
  );
  const entry = fc.record(
    {
      id: fc.uuid(),
      put: fc.oneof(damaged, damaged, anything),
      remove: fc.dictionary(kinds, fc.array(fc.string({ unit: 'binary', minLength: 1 }))),
    },
    { requiredKeys: ['id'] },
  );
  const request = fc.record({ cursor: fc.constant(0), entries: fc.array(entry) });

  await fc.assert(
    fc.asyncProperty(fc.oneof(request, request, anything), async body => {
      expect([200, 400]).toContain((await post(JSON.stringify(body))).status);
    }),
    { seed: 7, numRuns: 300 },
  );
});
