import { recordFigure } from '../../../format/recordFigure.js';

/** By how much a record fell: "−0:12", "+8 W". */
export const gainText = (format, metric, value, previous) =>
  (value < previous ? '−' : '+') +
  recordFigure({ metric, value: Math.abs(value - previous) }, format).text;
