export { consistencyBreakdown, consistencyTally } from './consistency.js';
export { outingsOf } from './outings.js';
export { fitnessForecast, fitnessHistory, FORM_RANGES, formState, roundedForm } from './fitness.js';
export { HABIT_DAYS, habitsOf } from './habits.js';
export { loadTrend } from './loadTrend.js';
export { roundedParts } from './roundedParts.js';
export { addTotals, periodStart, sportTotals, TOTAL_PERIODS } from './totals.js';
export { CHART_WEEKS, weeklyLoad } from './weeklyLoad.js';
export {
  CHANNEL_OF_KIND,
  intensityMondays,
  timeByIntensity,
  timeInZones,
  weeklyIntensity,
} from './intensity.js';
export { activityPeaks, bestsByDuration, PEAK_DAYS } from './peaks.js';
