// Everything is counted before it is parsed or checked, since those take time and memory for each item.
import { MAX_SYNC_ENTRIES } from '@tercet/core';
import { sumBy } from 'es-toolkit';
import { json } from 'express';
import * as z from 'zod';
import { HttpError } from '../HttpError.js';

const MAX_JSON_VALUES = 1_000_000;
const MAX_ITEMS = { put: 10_000, remove: 50_000, edited: 50_000, stamps: 50_000 };
const MAX_KINDS = 100;
const [COMMA, BRACKET, BRACE] = Buffer.from(',[{');

const tooLarge = () => new HttpError(413, 'too_large');

function countValues(_request, _response, bytes) {
  let count = 0;
  for (let at = 0; at < bytes.length; at += 1) {
    if (bytes[at] === COMMA || bytes[at] === BRACKET || bytes[at] === BRACE) count += 1;
  }
  if (count > MAX_JSON_VALUES) throw tooLarge();
}

export const syncBody = json({ limit: '5mb', verify: countValues });

const positionSchema = z.object({
  cursor: z.int32().nonnegative(),
  lastEntryId: z.uuid().nullish(),
});
const entryId = z.object({ id: z.uuid() });

const requestSchema = z.object({
  version: z.int32().positive().default(1),
  entries: z
    .custom(Array.isArray, 'expected an array')
    .refine(entries => entries.length <= MAX_SYNC_ENTRIES, `at most ${MAX_SYNC_ENTRIES}`)
    .pipe(z.array(z.custom(entry => entryId.validate(entry), 'expected an entry with an id'))),
  pull: z.boolean().default(true),
});

function countItems(itemsByKind) {
  const lists = typeof itemsByKind === 'object' ? Object.values(itemsByKind ?? {}) : [];
  return lists.length > MAX_KINDS
    ? Infinity
    : sumBy(lists.filter(Array.isArray), list => list.length);
}

export function readRequest(body) {
  const request = requestSchema.parse(body);
  for (const [section, most] of Object.entries(MAX_ITEMS)) {
    if (sumBy(request.entries, entry => countItems(entry[section])) > most) throw tooLarge();
  }
  // From version 2 the position is nested, so that a server that can't merge turns the request down.
  return { ...request, ...positionSchema.parse(request.version > 1 ? body.position : body) };
}
