import assert from 'node:assert/strict';
import { RECORD_KINDS } from '@tercet/core';
import { mapValues, omitBy } from 'es-toolkit';

const noRecords = () => Object.fromEntries(RECORD_KINDS.map(kind => [kind, {}]));

export function withChange(before, { put = {}, remove = {}, replan }) {
  const after = mapValues(before, (byId, kind) =>
    omitBy(byId, (record, id) => {
      const isReplanned = ['phase', 'session'].includes(kind) && record.planId === replan;
      return isReplanned || Boolean(remove[kind]?.includes(id));
    }),
  );
  for (const [kind, records] of Object.entries(put)) {
    for (const record of records) after[kind][record.id] = record;
  }
  return after;
}

/**
 * What one account should hold, worked out apart from the sync code: every write that a phone
 * saved, once, in the order in which they first reached the server. Of an entry it reads only the id.
 */
export function createLedger(phones) {
  const waiting = new Map(phones.map(phone => [phone, []]));
  const arrivedIds = new Set();

  const ledger = {
    records: noRecords(),
    waitingOn: phone => waiting.get(phone),
    saved: (phone, change) => waiting.get(phone).push(change),
    arrived(phone, entries) {
      for (const { id } of entries.filter(entry => !arrivedIds.has(entry.id))) {
        const change = waiting.get(phone).shift();
        assert(change, 'An entry arrived that this phone never saved for this account');
        arrivedIds.add(id);
        ledger.records = withChange(ledger.records, change);
      }
    },
  };
  return ledger;
}
