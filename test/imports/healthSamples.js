import { range } from 'es-toolkit';

/** A steady workout with its recordings, as the health stand-in takes it. */
export function healthEntry({ startAt, durationS, speedMps = 3, hr, powerW, ...fields }) {
  const timeS = range(0, durationS + 1, 10);
  return {
    workout: {
      workoutId: startAt,
      sport: 'run',
      device: 'Acme Watch',
      startAt,
      endAt: new Date(Date.parse(startAt) + durationS * 1000).toISOString(),
      utcOffsetS: 3600,
      durationS,
      distanceM: speedMps * durationS,
      elevationM: 40,
      calories: durationS / 5,
      avgHr: hr,
      avgPowerW: powerW,
      ...fields,
    },
    recordings: {
      speed: { timeS, speedMps: timeS.map(() => speedMps) },
      distance: { timeS, distanceM: timeS.map(t => t * speedMps) },
      hr: hr ? { timeS, hr: timeS.map(() => hr) } : null,
      power: powerW ? { timeS, powerW: timeS.map(() => powerW) } : null,
    },
  };
}

/** Follows a health store's pages to the end, with the cursor stored as JSON between them. */
export async function readAllChanges(health, cursor) {
  const page = JSON.parse(JSON.stringify(await health.listChanges(cursor)));
  if (!page.hasMore) return page;
  const rest = await readAllChanges(health, page.cursor);
  return {
    cursor: rest.cursor,
    workouts: [...page.workouts, ...rest.workouts],
    deletedIds: [...page.deletedIds, ...rest.deletedIds],
  };
}
