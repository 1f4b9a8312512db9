import { anActivity } from '../../test/support/sources.js';
import { activityLoad } from './index.js';

const thresholds = { ftpW: 200, lthrBpm: 160, bikeLthrBpm: 160, runSpeedMps: 4, cssMps: 1 };

test.each([
  ['bike power before heart rate', { sport: 'bike', avgPowerW: 200, avgHr: 120 }, 100],
  ['time in motion, not elapsed', { sport: 'bike', avgPowerW: 150, elapsedS: 36000 }, 56],
  ['heart rate where power reads zero', { sport: 'bike', avgPowerW: 0, avgHr: 160 }, 100],
  ['heart rate, never running power', { avgPowerW: 330, avgHr: 160, distanceM: 14400 }, 100],
  ['an endurance heart rate, near the plan’s 49', { avgHr: 137 }, 52],
  ['the zone of a run’s pace', { distanceM: 14000 }, 94],
  ['the zone of a swim’s pace', { sport: 'swim', distanceM: 2400 }, 30],
  ['an easy zone when nothing was measured', { sport: 'bike' }, 49],
  ['an easy zone when the pace is a car’s', { distanceM: 90000 }, 49],
])('an hour is scored by %s', (_, fields, load) => {
  expect(activityLoad(anActivity('strava:a', fields), thresholds)).toBe(load);
});
