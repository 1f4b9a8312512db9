import { HOUR_S } from '@tercet/core';
import { range, sumBy } from 'es-toolkit';

const SOURCE = 'com.acme.watch';
// One bad night tends to follow another, and to show in all three readings.
const CARRY_OVER = 0.4;
const SHARED = 0.6;

const bell = random => sumBy(range(12), () => random.between(0, 1)) - 6;
const blend = (known, share, fresh) => share * known + Math.sqrt(1 - share ** 2) * fresh;

/**
 * What one athlete's watch records on the mornings of `dates`, as samples by kind. From
 * `strainedFrom` on, HRV is 1.5 standard deviations lower and resting heart rate 7 bpm higher,
 * or so many `times` that.
 */
export function sampleNights(dates, random, { strainedFrom, times = 1 } = {}) {
  const usual = {
    hrv: random.between(35, 95),
    restingHr: random.between(44, 62),
    sleep: random.between(6.5, 8) * HOUR_S,
  };
  const spread = {
    hrv: random.between(0.1, 0.3),
    restingHr: random.between(1.5, 3.5),
    sleep: random.between(0.5, 1.1) * HOUR_S,
  };
  const samples = { hrv: [], restingHr: [], sleep: [] };
  let tiredness = 0;
  for (const date of dates) {
    tiredness = blend(tiredness, CARRY_OVER, bell(random));
    const [hrv, restingHr, sleep] = Object.values(spread).map(
      size => size * blend(tiredness, SHARED, bell(random)),
    );
    const strain = date >= strainedFrom ? times : 0;
    const waking = new Date(`${date}T06:00`);
    const taken = { source: SOURCE, at: waking.toISOString() };
    samples.hrv.push({ ...taken, value: usual.hrv * Math.exp(-hrv - 1.5 * strain * spread.hrv) });
    samples.restingHr.push({
      ...taken,
      value: Math.round(usual.restingHr + restingHr + 7 * strain),
    });
    const bedtime = new Date(waking - (usual.sleep - sleep) * 1000);
    samples.sleep.push({ ...taken, at: bedtime.toISOString(), endAt: taken.at });
  }
  return samples;
}
