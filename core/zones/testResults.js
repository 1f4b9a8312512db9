import { testsOfZoneSet } from './protocols.js';
import { measurableZoneSets } from './zoneSets.js';

/** The zone sets that a test session measures, and for which no result has been entered since. */
export function missingResults({ test, sport, date }, tests, equipment) {
  if (!test) return [];
  const used = { powerMeter: test === 'ftp20', heartRate: test === 'lthr' || equipment?.heartRate };
  return measurableZoneSets(sport, used).filter(
    name => !testsOfZoneSet(tests, name).some(each => each.date >= date),
  );
}
