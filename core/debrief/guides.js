// A guide is a measure that the athlete was given targets in, and that was recorded.
import { sortBy } from 'es-toolkit';
import { believableSpeedMps } from '../activities/index.js';
import { HOUR_S } from '../calendar/index.js';
import { blockTargets } from '../zones/index.js';

// Shares of a value: `leeway` is what a sensor may be off by, `farOver` takes an easy effort up to
// threshold, and `restDrop` is more than the road alone takes off a steady effort.
const SPEED = { channel: 'speedMps', leeway: 0.02, farOver: 0.07, restDrop: 0.11 };
const POWER = { channel: 'powerW', leeway: 0.04, farOver: 0.2, restDrop: 0.25 };
const PULSE = { channel: 'hr', leeway: 0.02, farOver: 0.07, restDrop: 0.06 };
const MEASURES = {
  pace: { ...SPEED, averageOf: believableSpeedMps },
  swim: { ...SPEED, averageOf: believableSpeedMps },
  power: { ...POWER, averageOf: ({ avgPowerW }) => avgPowerW },
  hr: { ...PULSE, averageOf: ({ avgHr }) => avgHr },
};

/** An activity's guides, the best first. `context` is what `blockTargets` takes. */
export function guidesOf(activity, context) {
  const targetsIn = ({ zone, racePace }) =>
    blockTargets({ zone, racePace, sport: activity.sport, durationS: HOUR_S }, context);
  const guides = targetsIn({ zone: 'Z2' })
    .filter(({ kind }) => MEASURES[kind]?.averageOf(activity))
    .map(({ kind, estimated }) => ({
      kind,
      ...MEASURES[kind],
      isEstimated: estimated,
      targetOf: block => targetsIn(block).find(target => target.kind === kind),
    }));
  return sortBy(guides, [guide => Number(guide.isEstimated)]);
}

/** `under`, `hit` or `over`. */
export function outcomeOf(value, { low, high }, { leeway }) {
  if (value < low * (1 - leeway)) return 'under';
  return value > high * (1 + leeway) ? 'over' : 'hit';
}
