import { HOUR_S } from '../calendar/index.js';
import { ZONE_LOAD_FACTORS, zoneOfSpeed } from '../zones/index.js';
import { believableSpeedMps } from './metrics.js';

const ASSUMED_ZONES = { swim: 'Z2', bike: 'Z2', run: 'Z2', strength: 'Z2', other: 'Z1' };

function intensityOf(activity, thresholds) {
  const { sport, avgPowerW, avgHr } = activity;
  if (sport === 'bike' && avgPowerW) return avgPowerW / thresholds.ftpW;
  if (avgHr) return avgHr / thresholds.lthrBpm;
  const speedMps = believableSpeedMps(activity);
  const zone = speedMps && zoneOfSpeed(sport, speedMps, thresholds);
  return ZONE_LOAD_FACTORS[zone ?? ASSUMED_ZONES[sport]];
}

/** An hour in motion at threshold scores 100. */
export const activityLoad = (activity, thresholds) =>
  Math.round((activity.durationS / HOUR_S) * intensityOf(activity, thresholds) ** 2 * 100);
