// How one week's volume bears on the next. The progress is `{levelS, scale, holds}`: the last
// loading week's volume, its share of what was prescribed, and whether the next may not grow.
import { MAX_WEEKLY_GROWTH } from '../plan/index.js';
import { DURATION_STEP_S, roundToStepS } from '../workouts/index.js';

export const NO_PROGRESS = { levelS: Infinity, scale: 1, holds: false };

// Under 50 minutes a week, 10% is less than one step, and the plan could never grow back.
const growthLimitS = levelS => Math.max(MAX_WEEKLY_GROWTH * levelS, levelS + DURATION_STEP_S);

/** A week's volume before its own factor. */
export function baseVolumeS({ kind, prescribedS }, { levelS, scale, holds }) {
  if (kind === 'loading') {
    // A rebuild around moved sessions can leave a dip in the prescription, which is no setback.
    const fromS = Math.max(levelS, (scale * prescribedS) / MAX_WEEKLY_GROWTH);
    return Math.min(prescribedS, holds ? fromS : growthLimitS(fromS));
  }
  const share = kind === 'taper' ? Math.min(scale, 1) : scale;
  return prescribedS + roundToStepS(prescribedS * (share - 1));
}

export const mostVolumeS = ({ kind }, { levelS }, baseS) =>
  kind === 'taper' ? baseS : Math.max(baseS, growthLimitS(levelS));

export const adaptedVolumeS = (week, progress, baseS, factor) =>
  Math.min(baseS + roundToStepS(baseS * (factor - 1)), mostVolumeS(week, progress, baseS));

export function progressAfter(week, progress, { volumeS, wasCut, isInterrupted, isComeback }) {
  const holds = wasCut || isComeback;
  if (week.kind !== 'loading' || !week.prescribedS) {
    return { ...progress, holds: holds || progress.holds };
  }
  // Time off kept the athlete from a week's volume, so the next one can't build on it.
  const levelS = isInterrupted ? Math.min(volumeS, progress.levelS) : volumeS;
  return { levelS, scale: levelS / week.prescribedS, holds };
}
