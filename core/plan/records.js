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
