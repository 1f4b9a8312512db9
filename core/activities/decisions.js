import { union } from 'es-toolkit';
import { groupSources } from './groupSources.js';

/** The decisions to store so that these sources, and their later twins, stay out of history. */
export const decideDeleted = (sources, decisions) =>
  sources.map(({ id }) => ({ ...decisions[id], id, deleted: true }));

const withTwins = (ids, allSources, decisions) =>
  groupSources(allSources, decisions)
    .filter(group => group.some(({ id }) => ids.includes(id)))
    .flat();

/** The decisions to store so that what these sources hide stays hidden once they are removed. */
export function decideHandedOn(ids, allSources, decisions) {
  const isDeleted = id => decisions[id]?.deleted;
  const deletedIds = ids.filter(isDeleted);
  if (!deletedIds.length) return [];
  const hidden = withTwins(deletedIds, allSources, decisions).filter(({ id }) => !isDeleted(id));
  return decideDeleted(hidden, decisions);
}

/** The decisions to store so that the sources with these ids are no longer hidden by a delete. */
export const decideRestored = (ids, allSources, decisions) =>
  withTwins(ids, allSources, decisions)
    .filter(({ id }) => decisions[id]?.deleted)
    .map(({ id }) => ({ ...decisions[id], deleted: false }));

/** The decisions to store so that each of these sources is an activity of its own. */
export const decideUnmerged = (sources, decisions) =>
  sources.map(({ id }) => ({
    ...decisions[id],
    id,
    separateFrom: union(
      decisions[id]?.separateFrom ?? [],
      sources.map(other => other.id).filter(otherId => otherId !== id),
    ),
  }));
