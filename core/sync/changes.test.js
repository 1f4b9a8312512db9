import { range } from 'es-toolkit';
import { filterChange, joinPages, splitChange, touchesRecords } from './changes.js';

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

test('in joined pages, the last word on each record stands', () => {
  const merged = joinPages([
    { put: { test: [{ id: 'gone' }, { id: 'edited', v: 1 }] }, remove: { test: ['back'] } },
    { put: { test: [{ id: 'back' }, { id: 'edited', v: 2 }] }, remove: { test: ['gone'] } },
  ]);
  expect(merged).toEqual({
    put: { test: [{ id: 'edited', v: 2 }, { id: 'back' }] },
    remove: { test: ['gone'] },
  });
});

test('splitting loses nothing, and keeps each record with what was edited in it', () => {
  const edited = { source: [{ id: '119', parts: ['name'] }] };
  const change = { put: { source: records(120) }, remove: { mark: ['0'] }, edited };
  const pieces = splitChange(change, 50);

  expect(pieces.flatMap(piece => piece.put.source)).toEqual(change.put.source);
  expect(pieces.map(piece => piece.remove)).toEqual([{}, {}, change.remove]);
  expect(pieces.map(piece => piece.edited)).toEqual([{}, {}, edited]);
});

test('splitting puts a plan before what names it', () => {
  const pieces = splitChange({ put: { following: records(1), plan: records(1) } }, 1);
  expect(pieces.flatMap(piece => Object.keys(piece.put))).toEqual(['plan', 'following']);
});
