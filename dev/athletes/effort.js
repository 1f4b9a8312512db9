import { ZONES } from '@tercet/core';

// What the athlete holds in each zone, as a share of the threshold.
const SHARES = {
  swim: [0.86, 0.91, 0.955, 0.99, 1.03, 1.08],
  bike: [0.52, 0.67, 0.82, 0.96, 1.06, 1.3],
  run: [0.73, 0.82, 0.91, 0.97, 1.03, 1.15],
  hr: [0.75, 0.85, 0.91, 0.97, 1.01, 1.02],
};
const HILLINESS = { swim: 0.015, bike: 0.22, run: 0.045, other: 0.15 };
const CLIMB_PER_M = { bike: 0.009, run: 0.008, other: 0.05 };
const HR_BELOW_RUNNING = { swim: 10, bike: 8, run: 0, strength: 20, other: 22 };
const RESTING_BPM = 85;
const PULSE_LAG_S = 35;
const HOME_M = 180;
const GRADE_PER_CLIMB = 5;

function speedIn(sport, zone, ability) {
  if (sport === 'bike') return 8.1 * ((ability.ftpW * SHARES.bike[zone]) / 170) ** 0.38;
  if (sport === 'run') return ability.runSpeedMps * SHARES.run[zone];
  if (sport === 'swim') return ability.cssMps * SHARES.swim[zone];
  return sport === 'other' ? 1.15 : 0;
}

/** Every repeat and recovery in order, with the zone as an index. Swimmers rest at the wall. */
const stretchesOf = (sport, blocks) =>
  blocks.flatMap(({ repeat = 1, durationS, distanceM, zone, recovery }) => {
    const work = { durationS, distanceM, zone: ZONES.indexOf(zone) };
    const rest = { durationS: recovery?.durationS, zone: 0, still: sport === 'swim' };
    return Array(repeat)
      .fill(rest.durationS ? [work, rest] : [work])
      .flat();
  });

function rollingGround(random) {
  const [long, short, phase] = [
    random.between(250, 500),
    random.between(60, 130),
    random.between(0, 6),
  ];
  return t => 0.6 * Math.sin(t / long + phase) + 0.4 * Math.sin(t / short);
}

/** Plays out a workout's blocks: what a watch would record, and the totals that it would show. */
export function perform({ sport, blocks }, ability, random, sampleS = 15) {
  const slopeAt = rollingGround(random);
  const form = random.around(0.99, 0.015);
  const recording = {
    timeS: [0],
    distanceM: [0],
    powerW: [0],
    hr: [RESTING_BPM],
    altitudeM: [HOME_M],
    laps: [],
  };
  const total = { timeS: 0, distanceM: 0, workJ: 0, beats: 0, climbM: 0 };

  for (const { zone, still, ...stretch } of stretchesOf(sport, blocks)) {
    const aimMps = still ? 0 : speedIn(sport, zone, ability) * random.around(form, 0.01);
    const durationS = Math.round(
      stretch.distanceM ? stretch.distanceM / aimMps : stretch.durationS,
    );
    const speedMps = stretch.distanceM ? stretch.distanceM / durationS : aimMps;
    recording.laps.push({ startS: total.timeS, elapsedS: durationS });
    for (let leftS = durationS; leftS > 0; leftS -= sampleS) {
      const stepS = Math.min(leftS, sampleS);
      const slope = slopeAt(total.timeS);
      const ground = stretch.distanceM
        ? 1
        : random.around(1 - (HILLINESS[sport] ?? 0) * slope, 0.02);
      const powerW = ability.ftpW * SHARES.bike[zone] * form * (1 + 0.04 * slope);
      total.timeS += stepS;
      total.distanceM += speedMps * ground * stepS;
      total.workJ += powerW * stepS;
      const aimBpm = ability.lthrBpm * SHARES.hr[zone] - HR_BELOW_RUNNING[sport] + 3 * slope;
      const bpm = aimBpm + (recording.hr.at(-1) - aimBpm) * Math.exp(-stepS / PULSE_LAG_S);
      const grade = slope * GRADE_PER_CLIMB * (CLIMB_PER_M[sport] ?? 0);
      total.beats += bpm * stepS;
      total.climbM += Math.max(0, grade * speedMps * stepS);
      recording.hr.push(Math.round(bpm));
      recording.altitudeM.push(
        Math.round((recording.altitudeM.at(-1) + grade * speedMps * stepS) * 10) / 10,
      );
      recording.timeS.push(total.timeS);
      recording.distanceM.push(Math.round(total.distanceM * 10) / 10);
      recording.powerW.push(Math.round(powerW));
    }
  }

  const avgHr = Math.round(total.beats / total.timeS);
  return {
    sport,
    recording,
    avgHr,
    durationS: total.timeS,
    distanceM: Math.round(total.distanceM) || null,
    elevationM: Math.round(total.climbM) || null,
    avgPowerW: sport === 'bike' ? Math.round(total.workJ / total.timeS) : null,
    calories: Math.round(sport === 'bike' ? total.workJ / 950 : (total.timeS * (avgHr - 65)) / 420),
  };
}
