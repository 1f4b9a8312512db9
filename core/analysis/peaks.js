import { maxBy } from 'es-toolkit';
import { addDays } from '../calendar/index.js';
import { PEAKS, peaksOf } from '../recordings/bestEfforts.js';
import { bestRatesOf } from '../recordings/bestRates.js';
import { unpackRecording } from '../recordings/index.js';
import { accumulate } from '../recordings/series.js';

export const PEAK_DAYS = { recent: 42, year: 365 };

/** The first release kept no peaks, but a speed curve and the best 20 minutes of power. */
function peaksOfFirstRelease({ sport, bests }, curve) {
  if (sport === 'bike') return bests.best20minPower && { 1200: bests.best20minPower };
  const { stepS, speedMps = [] } = unpackRecording(curve ?? {});
  const times = speedMps.map((_, step) => (step + 1) * stepS);
  return peaksOf(sport, bestRatesOf(accumulate({ times, values: speedMps, stepS }))).speedMps;
}

/** `[seconds, value]` for the best power or speed that an activity's stored `curves` held for that long. */
export function activityPeaks(activity, curves) {
  const { channel } = PEAKS[activity.sport];
  return curves
    .flatMap(curve =>
      Object.entries(curve?.peaks?.[channel] ?? peaksOfFirstRelease(activity, curve) ?? {}),
    )
    .map(([seconds, value]) => [Number(seconds), value]);
}

/**
 * For each duration, the best of the last six weeks and of the last year: `{durationS, recent, year}`,
 * each `{value, activity}`. `held` is `[{activity, peaks}]`, of one sport and that year.
 */
export function bestsByDuration(sport, held, today) {
  const efforts = held.flatMap(({ activity, peaks }) =>
    peaks.map(([seconds, value]) => ({ seconds, value, activity })),
  );
  const since = addDays(today, -PEAK_DAYS.recent);
  const best = among => maxBy(among, effort => effort.value);
  return PEAKS[sport].durationsS.flatMap(durationS => {
    // What was held for longer was held for this long too.
    const lasting = efforts.filter(({ seconds }) => seconds >= durationS);
    if (!lasting.some(({ seconds }) => seconds === durationS)) return [];
    const recent = lasting.filter(({ activity }) => activity.localDate > since);
    return { durationS, year: best(lasting), recent: best(recent) };
  });
}
