import { sumBy } from 'es-toolkit';
import { CHART_WEEKS } from './weeklyLoad.js';

function trendState(load, usualLoad) {
  if (load > usualLoad * 1.5) return 'spike';
  if (load > usualLoad * 1.1) return 'building';
  return load >= usualLoad * 0.8 ? 'steady' : 'easing';
}

/** For each recent day of a fitness history: its 7-day load, beside the week that fitness implies. */
export function loadTrend(history) {
  const skipped = Math.max(0, history.length - CHART_WEEKS * 7);
  return history.slice(skipped).map(({ date, fitness }, offset) => {
    const end = skipped + offset + 1;
    const week = history.slice(Math.max(0, end - 7), end);
    const load = sumBy(week, day => day.load);
    const usualLoad = fitness * 7;
    return {
      date,
      load,
      usualLoad,
      state: week.length < 7 ? 'early' : trendState(load, usualLoad),
    };
  });
}
