import { range } from 'es-toolkit';
import { filterChange, mergeChanges, splitChange, touchesRecords } from './reshape.js';

const records = count => range(count).map(n => ({ id: `${n}` }));

test('a change of empty lists touches nothing', () => {
  expect(touchesRecords({ put: { mark: [] }, local: { cursor: 1 } })).toBe(false);
  expect(touchesRecords({ put: { mark: records(1) }, remove: { mark: [] } })).toBe(true);
});

test('filtering drops records and removals alike', () => {
  const change = { put: { mark: records(2), test: records(1) }, remove: { plan: ['0', '5'] } };
  expect(filterChange(change, (_kind, id) => id !== '0')).toEqual({
    put: { mark: [{ id: '1' }] },
    remove: { plan: ['5'] },
  });
});

test('in merged changes, the last word on each record stands', () => {
  const merged = mergeChanges([
    { put: { test: [{ id: 'gone' }, { id: 'edited', v: 1 }] }, remove: { test: ['back'] } },
    { put: { test: [{ id: 'back' }, { id: 'edited', v: 2 }] }, remove: { test: ['gone'] } },
  ]);
  expect(merged).toEqual({
    put: { test: [{ id: 'back' }, { id: 'edited', v: 2 }] },
    remove: { test: ['gone'] },
  });
});

test('splitting loses nothing and keeps a re-plan whole', () => {
  const replan = { plan: records(1), session: records(600) };
  const change = { put: { source: records(120), ...replan }, remove: { mark: ['0'] }, replan: '0' };
  const [first, ...rest] = splitChange(change);

  expect(first).toEqual({ ...change, put: replan });
  expect(rest).toHaveLength(3);
  expect(rest.flatMap(piece => piece.put.source)).toEqual(change.put.source);
});

test('splitting puts a plan before its sessions', () => {
  const pieces = splitChange({ put: { session: records(1), plan: records(1) } });
  expect(pieces.flatMap(piece => Object.keys(piece.put))).toEqual(['plan', 'session']);
});
