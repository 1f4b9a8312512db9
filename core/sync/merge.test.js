import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { sampleRecord } from '../../test/support/sampleRecords.js';
import { mergeCopies } from './merge.js';
import { editedParts } from './parts.js';
import { partedMarks } from './repeats.js';

const OPEN = sampleRecord('mark', { status: null });
const doneOn = (phone, fields) => ({ ...OPEN, status: 'done', doneIds: [phone], ...fields });

/** Each copy that the server goes through as these `[before, after]` edits arrive. */
function history(kind, first, edits) {
  const copies = [{ record: first, stamps: { '*': 1 } }];
  for (const [before, record] of edits) {
    const parts = ['id', ...editedParts(kind, before, record)];
    const stamps = Object.fromEntries(parts.map(part => [part, copies.length + 1]));
    copies.push(mergeCopies(kind, copies.at(-1), { record, stamps }));
  }
  return copies;
}

const after = (...parameters) => history(...parameters).at(-1).record;

const inBothOrders = (kind, first, ...records) =>
  [records, [...records].reverse()].map(order =>
    after(
      kind,
      first,
      order.map(record => [first, record]),
    ),
  );

test.each([
  ['a skip', { status: 'skipped' }, {}],
  ['a move', { movedTo: '2027-01-06' }, {}],
  ['a shortening', { shortenedToS: 900 }, { shortenedToS: 900, actualDurationS: 1800 }],
  ['a Done with minutes', doneOn('b', { actualDurationS: 1500 }), { actualDurationS: 1500 }],
])('Done holds against %s that crossed it', (_, other, expected) => {
  for (const mark of inBothOrders('mark', OPEN, doneOn('a'), { ...OPEN, ...other })) {
    expect(mark).toMatchObject({ status: 'done', ...expected });
    expect(mark).not.toHaveProperty('movedTo');
  }
});

test('Done on both phones counts once, and minutes that were taken back not at all', () => {
  const slip = doneOn('b', { actualDurationS: 4200 });
  const crossed = [
    [OPEN, doneOn('a')],
    [OPEN, slip],
  ];
  expect(partedMarks(after('mark', OPEN, crossed))).toEqual([{ ...slip, doneIds: ['b', 'a'] }]);
  expect(after('mark', OPEN, [...crossed, [slip, OPEN]])).toEqual(doneOn('a'));
});

describe('Done on two days', () => {
  const [first, moved] = [doneOn('a'), doneOn('b', { movedTo: '2027-01-06' })];
  const crossed = [
    [OPEN, first],
    [OPEN, moved],
  ];

  test('keeps both, the earlier day first', () => {
    for (const mark of inBothOrders('mark', OPEN, first, moved)) {
      expect(partedMarks(mark)).toMatchObject([first, { status: 'done', trainedOn: '2027-01-06' }]);
    }
  });

  test('keeps both of two phones of the first release', () => {
    const unnamed = [first, moved].map(mark => omit(mark, ['doneIds']));
    for (const mark of inBothOrders('mark', OPEN, ...unnamed)) {
      expect(partedMarks(mark)).toMatchObject([{ status: 'done' }, { trainedOn: '2027-01-06' }]);
    }
  });

  test('leaves the other when one is taken back', () => {
    expect(after('mark', OPEN, [...crossed, [first, OPEN]])).toEqual(moved);
    expect(after('mark', OPEN, [...crossed, [moved, OPEN]])).toEqual(first);
  });

  test('gives a phone’s later edit to its own day', () => {
    const edited = { ...moved, actualDurationS: 600, feel: 'easy' };
    expect(partedMarks(after('mark', OPEN, [...crossed, [moved, edited]]))).toEqual([
      first,
      expect.objectContaining({ actualDurationS: 600, feel: 'easy' }),
    ]);
  });
});

test('the time that a Done kept against a shortening returns after a restore', () => {
  const [backedUp, offered] = history('mark', doneOn('a', { actualDurationS: null }), [
    [OPEN, { ...OPEN, shortenedToS: 900 }],
  ]);
  expect(mergeCopies('mark', backedUp, offered).record.actualDurationS).toBe(1800);
});

test('a phone takes back the Done that it saw, and no other', () => {
  const slip = [
    [null, doneOn('b')],
    [doneOn('b'), null],
  ];
  expect(after('mark', null, slip)).toBeNull();
  expect(after('mark', doneOn('a'), slip)).toEqual(doneOn('a'));
  expect(after('mark', doneOn('a'), [[doneOn('a'), OPEN]])).toEqual(OPEN);
});

test('links made on two phones both hold, and one taken away stays away', () => {
  const linked = (...linkedSourceIds) => ({ ...OPEN, linkedSourceIds });
  for (const mark of inBothOrders('mark', linked('old'), linked('ride'), linked('old', 'run'))) {
    expect(mark.linkedSourceIds.sort()).toEqual(['ride', 'run']);
  }
});

test('time off never comes to end before it starts', () => {
  const off = fields => sampleRecord('timeOff', { endDate: '2027-01-20', ...fields });
  const [late, brief] = [off({ startDate: '2027-01-15' }), off({ endDate: '2027-01-06' })];
  expect(inBothOrders('timeOff', off(), late, brief)).toEqual([brief, late]);
});

test('whichever earlier copies are offered after a restore, and in any order, the last one returns', () => {
  const decision = fc.record(
    { id: fc.constant('run'), deleted: fc.boolean(), separateFrom: fc.subarray([...'abc']) },
    { requiredKeys: ['id'] },
  );
  const edits = fc.array(fc.tuple(decision, fc.option(decision, { freq: 4 })), { maxLength: 8 });
  const shuffled = edits.chain(each => {
    const copies = history('sourceDecision', { id: 'run' }, each);
    return fc.tuple(
      fc.constant(copies.at(-1)),
      fc.shuffledSubarray(copies, { minLength: copies.length }),
    );
  });
  fc.assert(
    fc.property(shuffled, ([last, offers]) => {
      const merged = offers.reduce((stored, offer) => mergeCopies('sourceDecision', stored, offer));
      expect(editedParts('sourceDecision', merged.record, last.record)).toEqual([]);
    }),
    { seed: 16, numRuns: 500 },
  );
});
