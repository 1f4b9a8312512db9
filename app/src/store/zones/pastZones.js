import { createSelector } from '@reduxjs/toolkit';
import { zoneSets } from '@tercet/core';
import { memoize, pickBy } from 'es-toolkit';
import { selectZoneSets } from './selectors.js';
import { selectThresholdsAt } from './thresholds.js';

/** From a date to its zone sets. The athlete's own zones hold for every date. */
export const selectZonesAt = createSelector(
  [selectThresholdsAt, selectZoneSets],
  (thresholdsAt, present) => {
    const zonesOf = memoize(thresholds =>
      zoneSets(
        thresholds,
        pickBy(present, set => set.custom),
      ),
    );
    return date => zonesOf(thresholdsAt(date));
  },
);
