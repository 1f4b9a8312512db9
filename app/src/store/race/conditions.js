import { writeFrom } from '../records/write.js';

/** The course and the athlete's weight shape the forecast, and change no session. */
export const setRaceConditions = (planId, { course, bodyWeightKg }) =>
  writeFrom(({ records }) => ({
    put: { plan: [{ ...records.plan[planId], course, bodyWeightKg }] },
  }));
