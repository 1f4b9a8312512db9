import { poolUnitOf } from '../../format/zoneFigures.js';

/** The field that holds each sport's longest session: a swim's distance, or else the time. */
export const LONGEST_FIELDS = { swim: 'swimM', bike: 'bikeS', run: 'runS' };

export const longestFigure = (format, goal, sport, value) =>
  sport === 'swim' ? format.distance(value, sport, poolUnitOf(goal)) : format.duration(value);
