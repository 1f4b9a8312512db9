/** Every rebuild raises the plan's revision, so a new session never takes an earlier one's id. */
export const sessionIdPrefix = (planId, revision = 0) => `${planId}.${revision}.`;

/** The function that makes a workout one of this plan's sessions. */
export function sessionMaker({ id: planId, revision }) {
  const prefix = sessionIdPrefix(planId, revision);
  return (date, order, workout) => {
    const session = {
      id: `${prefix}${date}.${order}`,
      planId,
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
  };
}

export function inCalendarOrder(sessions) {
  return [...sessions].sort((a, b) => {
    if (a.date === b.date) return a.order - b.order;
    return a.date < b.date ? -1 : 1;
  });
}
