import { HOUR_S } from '../calendar/index.js';
import { ZONE_LOAD_FACTORS, zoneOfSpeed } from '../zones/index.js';
import { believableSpeedMps } from './metrics.js';

const ASSUMED_ZONES = { swim: 'Z2', bike: 'Z2', run: 'Z2', strength: 'Z2', other: 'Z1' };

// Typical resting and highest heart rates, as shares of the threshold's, since we ask for neither.
const RESTING = 0.38;
const HIGHEST = 1.1;
const TRIMP_GROWTH = 1.92;

/**
 * From Banister's training impulse, against that at threshold. The plain ratio of heart rates would
 * score an easy hour half as high again as the plan does.
 */
function heartIntensity(share) {
  const reserveAt = rate => Math.max(0, rate - RESTING) / (HIGHEST - RESTING);
  const impulseAt = rate => reserveAt(rate) * Math.exp(TRIMP_GROWTH * reserveAt(rate));
  return Math.sqrt(impulseAt(Math.min(share, HIGHEST)) / impulseAt(1));
}

function intensityOf(activity, thresholds) {
  const { sport, avgPowerW, avgHr } = activity;
  if (sport === 'bike' && avgPowerW) return avgPowerW / thresholds.ftpW;
  const lthrBpm = sport === 'bike' ? thresholds.bikeLthrBpm : thresholds.lthrBpm;
  if (avgHr) return heartIntensity(avgHr / lthrBpm);
  const speedMps = believableSpeedMps(activity);
  const zone = speedMps && zoneOfSpeed(sport, speedMps, thresholds);
  return ZONE_LOAD_FACTORS[zone ?? ASSUMED_ZONES[sport]];
}

/** An hour in motion at threshold scores 100. */
export const activityLoad = (activity, thresholds) =>
  Math.round((activity.durationS / HOUR_S) * intensityOf(activity, thresholds) ** 2 * 100);
