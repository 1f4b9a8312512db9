// A recording read as stretches of movement, `{startS, endS, durationS, distanceM?, value}`: its
// steps, its laps, or a swimmer's efforts between rests. `value` is in a guide's measure.
import { clamp, meanBy, median, sum, sumBy } from 'es-toolkit';

const STANDING_MPS = { run: 0.7, bike: 1, swim: 0.15 };
// A longer plateau is a treadmill or a trainer that holds its setting.
const RAREST_READING_S = 150;
const SLOPE_OVER_S = 30;
const STEEPEST = 0.15;

function isStopped(sport, { speedMps, powerW }, step) {
  if (powerW?.[step] > 0) return false;
  return speedMps ? speedMps[step] < STANDING_MPS[sport] : Boolean(powerW);
}

/** Without stops, and without the steps beside them, which are part stop. */
export function movingSteps(sport, recording, { channel }) {
  const { stepS, speedMps, [channel]: values = [] } = recording;
  const isMoving = values.map(
    (value, step) => value !== null && !isStopped(sport, recording, step),
  );
  const steps = [];
  values.forEach((value, step) => {
    if (!isMoving[step] || isMoving[step - 1] === false || isMoving[step + 1] === false) return;
    steps.push({
      startS: step * stepS,
      endS: (step + 1) * stepS,
      durationS: stepS,
      distanceM: stepS * (speedMps?.[step] ?? 0),
      value,
    });
  });
  return steps;
}

/** A health store may hold one reading a minute, which shows as plateaus of one length. */
export function readEveryS(recording, { channel }) {
  const { stepS, [channel]: values = [] } = recording;
  const plateaus = [];
  values.forEach((value, step) => {
    if (value === null) return;
    plateaus.push(value === values[step - 1] ? plateaus.pop() + 1 : 1);
  });
  const usual = median(plateaus.filter(steps => steps > 1));
  const areAlike =
    sum(plateaus.filter(steps => steps > 1 && Math.abs(steps - usual) <= 1)) > 0.7 * sum(plateaus);
  return areAlike && usual * stepS < RAREST_READING_S ? usual * stepS : stepS;
}

/** A run at the speeds that the same effort would have given on the flat. */
export function onTheFlat(recording) {
  const { stepS, speedMps, altitudeM } = recording;
  const reach = Math.ceil(SLOPE_OVER_S / 2 / stepS);
  function flatSpeed(speed, step) {
    const [from, to] = [altitudeM[step - reach], altitudeM[step + reach]];
    if (!speed || from == null || to == null) return speed;
    const slope = clamp((to - from) / (2 * reach * stepS * speed), -STEEPEST, STEEPEST);
    // A climb of 1% costs 3%, and a descent gives back less the steeper it is.
    return speed * (1 + 2.9 * slope + 15 * slope ** 2);
  }
  return { ...recording, speedMps: speedMps.map(flatSpeed) };
}

/** A treadmill run's total is corrected afterwards, and its samples are not. */
export function calibrated(recording, { distanceM, elapsedS }) {
  const { stepS, speedMps } = recording;
  if (!speedMps || speedMps.length * stepS < 0.97 * elapsedS) return recording;
  const factor = distanceM / (sum(speedMps) * stepS);
  return { ...recording, speedMps: speedMps.map(speed => speed && speed * factor) };
}

/** A watch that laps by itself, every kilometre or five minutes, knows nothing of the workout. */
const areAutomatic = laps =>
  ['distanceM', 'durationS'].some(size =>
    laps.slice(0, -1).every(lap => Math.abs(lap[size] / laps[0][size] - 1) < 0.01),
  );

export function pressedLaps(sport, { laps }, { averageOf }) {
  if (laps.length < 3 || areAutomatic(laps)) return [];
  return laps
    .map(lap => ({ ...lap, endS: lap.startS + lap.elapsedS, value: averageOf({ ...lap, sport }) }))
    .filter(lap => lap.value);
}

export function swimEfforts({ stepS, speedMps = [] }) {
  const swimmingMps = 0.4 * median(speedMps.filter(Boolean));
  const efforts = [];
  let first = 0;
  [...speedMps, 0].forEach((speed, step) => {
    if (speed > swimmingMps) return;
    if (step - first > 2) {
      const value = meanBy(speedMps.slice(first + 1, step - 1), Number);
      const distanceM = stepS * sum(speedMps.slice(Math.max(0, first - 1), step + 1));
      const [startS, endS] = [first * stepS, step * stepS];
      efforts.push({ startS, endS, durationS: distanceM / value, distanceM, value });
    }
    first = step + 1;
  });
  return efforts;
}

export const meanOf = stretches =>
  sumBy(stretches, each => each.value * each.durationS) / sumBy(stretches, each => each.durationS);
