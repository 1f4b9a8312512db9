// A reading is one way to look for repeats: in which stretches, and what size a repeat has there.
import { MINUTE_S } from '../calendar/index.js';
import { movingSteps, onTheFlat, pressedLaps, readEveryS, swimEfforts } from './stretches.js';

// The share of a repeat that is judged. It takes a moment to get going, and the pulse far longer.
const HEART_OF = { pace: 0.85, power: 0.85, hr: 0.45 };
const SHORTEST_BY_PULSE_S = 3 * MINUTE_S;
const FEWEST_READINGS = 4;
const HILLY_SLOPE = 0.005;

const fieldOf = block => (block.distanceM ? 'distanceM' : 'durationS');

const byWholes = (basis, sport, stretches) => ({
  basis,
  stretches,
  fit: block => ({
    field: fieldOf(block),
    size: block[fieldOf(block)],
    slack: 0.15 * block[fieldOf(block)],
    // Two fifties with a rest between them are no hundred.
    ...(sport === 'swim' && { mostStoppedS: 8 + 0.05 * block.durationS }),
  }),
});

const bySteps = (basis, sport, recording, guide) => ({
  basis,
  stretches: movingSteps(sport, recording, guide),
  fit(block) {
    const field = recording.speedMps ? fieldOf(block) : 'durationS';
    const step = (recording.stepS * block[field]) / block.durationS;
    const heart = HEART_OF[guide.kind];
    const betweenS = (block.recovery?.durationS ?? 0) + (1 - heart) * block.durationS;
    return {
      field,
      size: heart * block[field] - step,
      slack: step,
      gapS: Math.max(betweenS / 2, 15),
    };
  },
});

/** The ways in which repeats could be read from a recording, the most exact first. */
export function readingsOf({ sport, elevationM, distanceM }, recording, guide, repeats) {
  const laps = byWholes('laps', sport, pressedLaps(sport, recording, guide));
  const shortestS = Math.min(...repeats.map(block => block.durationS));
  if (sport === 'swim') {
    const showsRests = repeats.every(block => block.recovery?.durationS >= 2 * recording.stepS);
    const efforts = showsRests ? swimEfforts(recording) : [];
    return [laps, byWholes('recording', sport, efforts)];
  }
  const steps = bySteps('recording', sport, recording, guide);
  const isSharp = shortestS >= FEWEST_READINGS * readEveryS(recording, guide);
  // A lap's average pulse includes its climb from the recovery before.
  if (guide.kind === 'hr') return isSharp && shortestS >= SHORTEST_BY_PULSE_S ? [steps] : [];
  if (!isSharp) return [laps];
  const isHilly = sport === 'run' && recording.altitudeM && elevationM > HILLY_SLOPE * distanceM;
  return isHilly && recording.speedMps
    ? [laps, steps, bySteps('hills', sport, onTheFlat(recording), guide)]
    : [laps, steps];
}
