import { weakMapMemoize } from '@reduxjs/toolkit';
import { MILE_M, isTriathlon } from '@tercet/core';
import { dateFormats } from './dates.js';
import { figureFormats } from './figures.js';

// Organisers round: 40 km is their 25 miles, and 160 km their 100.
const ORGANISERS_MILE_M = 1600;

/** Every figure and date that an athlete reads goes through this. `swimUnit` is their pool's. */
export const createFormat = weakMapMemoize(
  (i18n, units, languageTag, uses24HourClock, swimUnit) => {
    const t = i18n.getFixedT(languageTag);
    const figures = figureFormats({ units, swimUnit, languageTag, t });

    /** As on the entry form: open-water swims go by metres everywhere. */
    function billedDistance(metres, sport) {
      const isInMiles = sport === 'bike' && units === 'imperial';
      const billedM = isInMiles ? Math.floor(metres / ORGANISERS_MILE_M) * MILE_M : metres;
      return figures.distance(billedM, sport, 'm').text;
    }

    /** "Olympic triathlon", "Half marathon", "100 km ride". */
    function raceKind({ type, raceDistanceM, noRace }) {
      if (noRace) return t('noRace.name');
      if (isTriathlon(type)) return t(`planTypes.${type}`);
      if (type === 'run') return t(`raceNames.run${raceDistanceM}`);
      return t(`raceNames.${type}`, { distance: billedDistance(raceDistanceM, type) });
    }

    return {
      ...figures,
      ...dateFormats({ languageTag, uses24HourClock }),
      raceKind,
      raceName: plan => plan.raceName || raceKind(plan),
    };
  },
);
