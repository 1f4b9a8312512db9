import { MINUTE_S } from '@tercet/core';
import { buildWorkout } from '../../core/workouts/buildWorkout.js';
import { WORKOUTS } from '../../core/workouts/library/index.js';

const TYPICAL_MINUTES = { swim: 50, bike: 90, run: 70, brick: 120, strength: 30 };

/** A session of every workout in the library, for an intermediate athlete in mid-season. */
export const sampleWorkouts = () =>
  Object.values(WORKOUTS).map(workout => {
    const zone = workout.racePace === 'fast' ? 'Z4' : 'Z3';
    const fields = buildWorkout(workout, TYPICAL_MINUTES[workout.sport] * MINUTE_S, {
      step: Math.ceil(workout.lastStep / 2),
      level: 'intermediate',
      raceZones: { swim: zone, bike: zone, run: zone },
      runS: 20 * MINUTE_S,
    });
    return { id: workout.title, planId: 'sample', date: '2027-01-05', order: 0, ...fields };
  });
