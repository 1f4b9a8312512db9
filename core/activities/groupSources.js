import { twinPairs } from './twins.js';

function mustStayApart(a, b, byDay, decisions) {
  // Without a time of day, a provider's two like workouts are the way there and the way back.
  if (byDay && a.provider === b.provider) return true;
  const onA = decisions[a.id];
  const onB = decisions[b.id];
  if (onA?.separateFrom?.includes(b.id) || onB?.separateFrom?.includes(a.id)) return true;
  // Athletes delete a bad recording to type it in, and a typed entry to make way for a recording.
  return (onA?.deleted || onB?.deleted) && (a.provider === 'manual' || b.provider === 'manual');
}

/** The sources of each workout, deleted ones included. The athlete's own merges come first. */
export function groupSources(sources, decisions) {
  const groupOf = new Map();
  sources.forEach(source => groupOf.set(source.id, [source]));

  function join(first, second, byDay) {
    if (!second || first === second) return;
    if (first.some(x => second.some(y => mustStayApart(x, y, byDay, decisions)))) return;
    second.forEach(source => {
      first.push(source);
      groupOf.set(source.id, first);
    });
  }

  sources.forEach(({ id }) =>
    decisions[id]?.sameAs?.forEach(otherId => join(groupOf.get(id), groupOf.get(otherId), false)),
  );
  twinPairs(sources).forEach(({ a, b, byDay }) =>
    join(groupOf.get(a.id), groupOf.get(b.id), byDay),
  );
  return [...new Set(groupOf.values())];
}
