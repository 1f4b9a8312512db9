import { changedTable, listOf, tableOf } from './table.js';

const [a, b, c] = ['a', 'b', 'c'].map(id => ({ id }));

test('a change leaves the table before it as it was', () => {
  const before = tableOf([a, b]);
  expect(changedTable(before, [c], ['a'])).toEqual({ b, c });
  expect([before, listOf(before)]).toEqual([{ a, b }, [a, b]]);
});

test('a record that is put twice, or removed and put, is listed once as it was put last', () => {
  const last = { id: 'a', name: 'last' };
  const after = changedTable(tableOf([a, b]), [{ id: 'a', name: 'first' }, last], ['a']);
  expect([after, listOf(after)]).toEqual([{ a: last, b }, [b, last]]);
});
