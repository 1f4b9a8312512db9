/** A workout as a session, at its place in a plan. */
export function newSession({ id, planId, revision, date, order }, workout) {
  const session = {
    id,
    planId,
    revision,
    date,
    order,
    sport: workout.sport,
    title: workout.title,
    intensity: workout.intensity,
    plannedDurationS: workout.plannedDurationS,
    plannedTss: workout.plannedTss,
    blocks: workout.blocks,
    recipe: workout.recipe,
  };
  if (workout.test) session.test = workout.test;
  return session;
}

/** The date on which a session is due: where it was trained, else moved, else planned. */
export const dueDateOf = (session, mark) => mark?.trainedOn ?? mark?.movedTo ?? session.date;

/** Field by field, and no deeper: a tap compares hundreds of records. */
export function isAlike(a, b) {
  if (a === b || !a || !b || typeof a !== 'object') return a === b;
  for (const key in a) if (a[key] !== b[key]) return false;
  for (const key in b) if (!(key in a)) return false;
  return true;
}
