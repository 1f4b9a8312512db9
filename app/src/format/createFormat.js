import { weakMapMemoize } from '@reduxjs/toolkit';
import { isTriathlon } from '@tercet/core';
import { dateFormats } from './dates.js';
import { figureFormats } from './figures.js';

/** Every figure and date that an athlete reads goes through this. */
export const createFormat = weakMapMemoize((i18n, units, languageTag, uses24HourClock) => {
  const t = i18n.getFixedT(languageTag);
  const figures = figureFormats({ units, languageTag, t });

  /** "Olympic triathlon", "Half marathon", "100 km ride". */
  function raceKind({ type, raceDistanceM }) {
    if (isTriathlon(type)) return t(`planTypes.${type}`);
    if (type === 'run') return t(`raceNames.run${raceDistanceM}`);
    return t(`raceNames.${type}`, { distance: figures.distance(raceDistanceM, type).text });
  }

  return {
    ...figures,
    ...dateFormats({ languageTag, uses24HourClock }),
    raceKind,
    raceName: plan => plan.raceName || raceKind(plan),
  };
});
