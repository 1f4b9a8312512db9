import { v4 as uuid } from 'uuid';

const PUT = 'INSERT OR REPLACE INTO records (kind, id, body) VALUES (?, ?, ?)';
const REMOVE = 'DELETE FROM records WHERE kind = ? AND id = ?';
const SET_LOCAL = 'INSERT OR REPLACE INTO local_values (key, value) VALUES (?, ?)';
const ENQUEUE = 'INSERT INTO outbox (id, change) VALUES (?, ?)';

const forEachKind = (itemsByKind, statement) =>
  Object.entries(itemsByKind).flatMap(([kind, items]) => items.map(item => statement(kind, item)));

/** The rows of a change and, where it touches records, its outbox entry. */
export function changeStatements({ put = {}, remove = {}, local = {}, replan }) {
  const rows = [
    ...forEachKind(remove, (kind, id) => [REMOVE, [kind, id]]),
    ...forEachKind(put, (kind, record) => [PUT, [kind, record.id, JSON.stringify(record)]]),
  ];
  return [
    ...rows,
    ...(rows.length ? [[ENQUEUE, [uuid(), JSON.stringify({ put, remove, replan })]]] : []),
    ...Object.entries(local).map(([key, value]) => [
      SET_LOCAL,
      [key, JSON.stringify(value ?? null)],
    ]),
  ];
}
