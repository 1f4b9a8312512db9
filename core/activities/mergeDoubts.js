import { overlap } from './twins.js';

const names = (field, sources, others, decisions) =>
  sources.some(({ id }) => others.some(other => decisions[id]?.[field]?.includes(other.id)));

const areKeptApart = (a, b, decisions) =>
  names('separateFrom', a.sources, b.sources, decisions) ||
  names('separateFrom', b.sources, a.sources, decisions);

const tookInTypedEntry = ({ sources }, decisions) =>
  sources.length > 1 &&
  sources.some(each => each.provider === 'manual' && !names('sameAs', [each], sources, decisions));

/**
 * What only the athlete can settle about an activity, as `{kind, activities}`, or null: `typed`
 * where a typed entry merged without their word, `overlap` where one of `nearby` shares its time.
 */
export function mergeDoubt(activity, nearby, decisions) {
  if (tookInTypedEntry(activity, decisions)) return { kind: 'typed', activities: [activity] };
  const other = nearby.find(
    each =>
      each.id !== activity.id &&
      overlap(each, activity) &&
      !areKeptApart(each, activity, decisions),
  );
  return other ? { kind: 'overlap', activities: [activity, other] } : null;
}
