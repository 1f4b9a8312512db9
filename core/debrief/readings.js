// A reading is one way to look for repeats: in which stretches, and what size a repeat has there.
import { MINUTE_S } from '../calendar/index.js';
import { movingSteps, onTheFlat, pressedLaps, readEveryS, swimEfforts } from './stretches.js';

// The share of a repeat that is judged. It takes a moment to get going, and the pulse far longer.
const HEART_OF = { pace: 0.85, power: 0.85, hr: 0.45 };
const SHORTEST_BY_PULSE_S = 3 * MINUTE_S;
const FEWEST_READINGS = 4;
const HILLY_SLOPE = 0.005;

const byDistance = (basis, stretches) => ({
  basis,
  stretches,
  field: 'distanceM',
  // Two fifties with a rest between them are no hundred.
  fit: ({ distanceM, durationS }) => ({
    size: distanceM,
    slack: 0.15 * distanceM,
    mostStoppedS: 8 + 0.05 * durationS,
  }),
});

const byLaps = stretches => ({
  basis: 'laps',
  stretches,
  field: 'durationS',
  fit: ({ durationS }) => ({ size: durationS, slack: 0.15 * durationS }),
});

function bySteps(basis, sport, recording, guide) {
  const { stepS } = recording;
  return {
    basis,
    stretches: movingSteps(sport, recording, guide),
    field: 'durationS',
    fit: ({ durationS, recovery }) => ({
      size: HEART_OF[guide.kind] * durationS - stepS,
      slack: stepS / 2,
      gapS: Math.max(((recovery?.durationS ?? 0) + (1 - HEART_OF[guide.kind]) * durationS) / 2, 15),
    }),
  };
}

/** The ways in which repeats could be read from a recording, the most exact first. */
export function readingsOf({ sport, elevationM, distanceM }, recording, guide, repeats) {
  const laps = pressedLaps(sport, recording, guide);
  const shortestS = Math.min(...repeats.map(block => block.durationS));
  if (sport === 'swim') {
    const showsRests = repeats.every(block => block.recovery?.durationS >= 2 * recording.stepS);
    const efforts = showsRests ? swimEfforts(recording) : [];
    return [byDistance('laps', laps), byDistance('recording', efforts)];
  }
  const steps = bySteps('recording', sport, recording, guide);
  const isSharp = shortestS >= FEWEST_READINGS * readEveryS(recording, guide);
  // A lap's average pulse includes its climb from the recovery before.
  if (guide.kind === 'hr') return isSharp && shortestS >= SHORTEST_BY_PULSE_S ? [steps] : [];
  if (!isSharp) return [byLaps(laps)];
  const isHilly = sport === 'run' && recording.altitudeM && elevationM > HILLY_SLOPE * distanceM;
  return isHilly && recording.speedMps
    ? [byLaps(laps), steps, bySteps('hills', sport, onTheFlat(recording), guide)]
    : [byLaps(laps), steps];
}
