import { union } from 'es-toolkit';

/** The decisions to store so that these sources, and their later twins, stay out of history. */
export const decideDeleted = (sources, decisions, deleted = true) =>
  sources.map(({ id }) => ({ ...decisions[id], id, deleted }));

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
