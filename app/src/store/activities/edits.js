import {
  asLabel,
  decideCorrected,
  decideDeleted,
  decideMerged,
  decideRestored,
  decideUnmerged,
  idsOf,
  linksDropped,
} from '@tercet/core';
import { listOf } from '../records/table.js';
import { write, writeUndoable } from '../records/write.js';

/** Stores what `decision` gives for `sources`, and takes `unlinked` off the sessions linked to them. */
const decide =
  (decision, sources, unlinked = []) =>
  (dispatch, getState) => {
    const { sourceDecision, mark } = getState().records;
    const put = {
      sourceDecision: decision(sources, sourceDecision),
      mark: linksDropped(idsOf(unlinked), listOf(mark)),
    };
    return dispatch(writeUndoable({ put }));
  };

const sourcesOf = activities => activities.flatMap(activity => activity.sources);

export const deleteActivity = activity => decide(decideDeleted, activity.sources);

export const mergeActivities = activities => decide(decideMerged, sourcesOf(activities));

/** A link made by hand stays with the first source that it names, so that the time counts once. */
export const unmergeActivity =
  ({ sources }) =>
  (dispatch, getState) => {
    const linkedIds = listOf(getState().records.mark).flatMap(mark => mark.linkedSourceIds ?? []);
    const linked = sources.filter(({ id }) => linkedIds.includes(id));
    return dispatch(decide(decideUnmerged, sources, linked.slice(1)));
  };

/** Answers a merge doubt with "two workouts". Recordings that are merged stay so. */
export function keepApart({ kind, activities }) {
  if (kind === 'overlap') return decide(decideUnmerged, activities);
  const { sources } = activities[0];
  const typed = sources.at(-1);
  const decideTyped = (all, decisions) => decideUnmerged(all, decisions).slice(-1);
  return decide(decideTyped, sources, [typed]);
}

/** A link that was made for one sport doesn't hold for another. */
export const correctActivity = (activity, { sport, name }) =>
  decide(
    (sources, decisions) => decideCorrected(sources, decisions, { sport, name: asLabel(name) }),
    activity.sources,
    sport === activity.sport ? [] : activity.sources,
  );

/** Takes back the deletes that hide these sources. */
export const restoreSources = ids => (dispatch, getState) => {
  const { source, sourceDecision } = getState().records;
  const restored = decideRestored(ids, Object.values(source), sourceDecision);
  return dispatch(write({ put: { sourceDecision: restored } }));
};
