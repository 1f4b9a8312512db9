import { difference, isEqual, mapValues, once, pick, union } from 'es-toolkit';
import { idsOf } from '../model/index.js';
import { groupSources } from './groupSources.js';

/** The decisions to store so that these sources, and their later twins, stay out of history. */
export const decideDeleted = (sources, decisions) =>
  sources.map(({ id }) => ({ ...decisions[id], id, deleted: true }));

/** The function from ids to their sources and those sources' twins. */
function twinFinder(allSources, decisions) {
  const groups = once(() => groupSources(allSources, decisions));
  return ids => {
    const isNamed = group => group.some(({ id }) => ids.includes(id));
    return ids.length ? groups().filter(isNamed).flat() : [];
  };
}

/** The decisions to store so that what these sources hide stays hidden once they are removed. */
export function decideHandedOn(ids, allSources, decisions) {
  const isDeleted = id => decisions[id]?.deleted;
  const withTwins = twinFinder(allSources, decisions);
  const hidden = withTwins(ids.filter(isDeleted)).filter(({ id }) => !isDeleted(id));
  return decideDeleted(hidden, decisions);
}

/** The marks to store so that these sources' links and unlinks hold once they are removed. */
export function linksHandedOn(ids, allSources, decisions, marks) {
  const leaving = new Set(ids);
  const withTwins = twinFinder(allSources, decisions);
  const heirsOf = named => withTwins(named.filter(id => leaving.has(id))).map(({ id }) => id);
  return marks.flatMap(mark => {
    const before = pick(mark, ['linkedSourceIds', 'unlinkedSourceIds']);
    const after = mapValues(before, named => named && union(named, heirsOf(named)));
    return isEqual(after, before) ? [] : [{ ...mark, ...after }];
  });
}

/** The decisions to store so that the sources with these ids are no longer hidden by a delete. */
export function decideRestored(ids, allSources, decisions) {
  const withTwins = twinFinder(allSources, decisions);
  return withTwins(ids)
    .filter(({ id }) => decisions[id]?.deleted)
    .map(({ id }) => ({ ...decisions[id], deleted: false }));
}

/** Each source names the others under `field`, and no longer under `opposite`. */
const decideRelated = (field, opposite) => (sources, decisions) =>
  sources.map(({ id }) => {
    const others = idsOf(sources).filter(otherId => otherId !== id);
    const { [field]: named = [], [opposite]: unnamed = [] } = decisions[id] ?? {};
    return {
      ...decisions[id],
      id,
      [field]: union(named, others),
      [opposite]: difference(unnamed, others),
    };
  });

/** The decisions to store so that each of these sources is an activity of its own. */
export const decideUnmerged = decideRelated('separateFrom', 'sameAs');

/** The decisions to store so that these sources are one activity, however they differ. */
export const decideMerged = decideRelated('sameAs', 'separateFrom');

/** The decisions to store for a sport and a name. What the provider says anyway goes on following it. */
export const decideCorrected = (sources, decisions, { sport, name }) =>
  sources.map(({ id }) => ({
    ...decisions[id],
    id,
    sport: sources.every(source => source.sport === sport) ? null : sport,
    name: name === sources.find(source => source.name)?.name ? null : name,
  }));

/** The marks to store so that no session is linked by hand to these sources. */
export const linksDropped = (ids, marks) =>
  marks
    .filter(mark => mark.linkedSourceIds?.some(id => ids.includes(id)))
    .map(mark => ({ ...mark, linkedSourceIds: difference(mark.linkedSourceIds, ids) }));
