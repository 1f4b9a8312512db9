import { range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { sourceCurve, sourceDetail } from '../model/activityRecords.js';
import { recordingRecords, summariseRecording, unpackRecording } from './index.js';

/** Stretches of `[seconds, speedMps, powerW]`. One without a speed is a pause, with no samples. */
function recorded(sport, stretches, stepS = 1) {
  const recording = { sport, timeS: [], distanceM: [], speedMps: [], powerW: [] };
  let clockS = 0;
  let reachedM = 0;
  for (const [seconds, speedMps, powerW] of stretches) {
    for (let t = 0; speedMps != null && t <= seconds; t += stepS) {
      recording.timeS.push(clockS + t);
      recording.distanceM.push(reachedM + t * speedMps);
      recording.speedMps.push(speedMps);
      recording.powerW.push(powerW);
    }
    clockS += seconds;
    reachedM += seconds * (speedMps ?? 0);
  }
  return recording;
}

const bestsOf = (...made) => summariseRecording(recorded(...made)).bests;
const kept = samples => unpackRecording(summariseRecording(samples).curve);
const easy = [1000, 2.5];
const fast = [1250, 4];

test('the best effort is found inside a run', () => {
  expect(bestsOf('run', [easy, fast, easy], 10)).toEqual({ fastest5k: 1250, fastest10k: 3250 });
});

test('a pause inside an effort counts, and one before it does not', () => {
  const half = [625, 4];
  expect(bestsOf('run', [half, [120], half])).toEqual({ fastest5k: 1370 });
  expect(bestsOf('run', [easy, [120], fast])).toEqual({ fastest5k: 1250 });
});

test('a pause inside twenty minutes counts as no power', () => {
  const push = [600, 9, 300];
  expect(bestsOf('bike', [push, [600], push])).toEqual({ best20minPower: 150 });
});

test('running power, a short ride and a broken meter give no best power', () => {
  expect(bestsOf('run', [[1300, 3, 330]])).toEqual({});
  expect(bestsOf('bike', [[1100, 9, 300]])).toEqual({});
  expect(bestsOf('bike', [[1300, 9, 2000]])).toEqual({});
});

test('a car ride and a leap of the satellite fix set no record', () => {
  expect(bestsOf('run', [[600, 10]])).toEqual({});
  expect(bestsOf('run', [easy, [2, 400], easy])).toEqual({ fastest5k: 2002 });
});

test('speed stands in for a missing distance, even at a sample a minute', () => {
  const { distanceM, ...speedOnly } = recorded('run', [[1800, 4]], 60);
  expect(summariseRecording(speedOnly).bests).toEqual({ fastest5k: 1250 });
});

test('a recording of exactly twenty minutes has a best twenty minutes', () => {
  expect(bestsOf('bike', [[1199, 9, 240]])).toEqual({ best20minPower: 240 });
});

test('a repeat of 30 seconds and a pause are kept as they were', () => {
  const { stepS, speedMps, powerW } = kept(
    recorded('bike', [[60, 8, 150], [30, 11, 400], [60], [3600, 8, 150]]),
  );
  expect(stepS).toBe(5);
  expect(powerW.slice(11, 20)).toEqual([150, 400, 400, 400, 400, 400, 400, null, null]);
  expect(speedMps.slice(16, 20)).toEqual([11, 11, 0, 0]);
  expect(sum(speedMps) * stepS).toBe(29_610);
});

test('a sample stamped in 1970 changes nothing', () => {
  const ride = recorded('bike', [[1500, 9, 210]]);
  const misdated = { ...ride, timeS: [-1.8e9, ...ride.timeS.slice(1)] };
  expect(summariseRecording(misdated).bests).toEqual({ best20minPower: 210 });
  expect(kept(misdated).powerW).toEqual(kept(ride).powerW);
});

test('a trainer ride keeps its power and has no speed', () => {
  const ride = kept(recorded('bike', [[1500, 0, 210]]));
  expect(ride).toEqual({ stepS: 5, powerW: Array(300).fill(210), laps: [], weightedPowerW: 210 });
});

test('surges weigh more than their average', () => {
  const surges = range(10).flatMap(() => [
    [180, 9, 300],
    [180, 9, 100],
  ]);
  expect(kept(recorded('bike', surges)).weightedPowerW).toBe(249);
});

test('the best power and pace are kept for each duration that the recording holds', () => {
  const peaksOf = (...made) => summariseRecording(recorded(...made)).curve.peaks;
  expect(
    peaksOf('bike', [
      [55, 9, 200],
      [5, 9, 800],
    ]),
  ).toEqual({ powerW: { 5: 800, 15: 400, 30: 300, 60: 250 } });
  expect(
    peaksOf('run', [
      [120, 3],
      [60, 5],
    ]),
  ).toEqual({ speedMps: { 60: 5, 120: 4 } });
  expect(peaksOf('run', [[600, 10]])).toEqual({});
});

test('a lap keeps its own figures, and takes the others from the samples', () => {
  const laps = [
    { startS: 0, durationS: 280, elapsedS: 300, distanceM: 2412.5 },
    { startS: 300, elapsedS: 60 },
  ];
  expect(
    kept({
      ...recorded('bike', [
        [300, 8, 150],
        [60, 10, 320],
      ]),
      laps,
    }).laps,
  ).toEqual([
    { ...laps[0], avgPowerW: 150 },
    { ...laps[1], durationS: 60, distanceM: 600, avgPowerW: 320 },
  ]);
});

test.each([1, 4, 30])('%i noisy hours with a lap each minute take 20 kB at most', hours => {
  const timeS = range(hours * 3600);
  const noise = most => timeS.map(t => most * Math.abs(Math.sin(t * t)));
  const laps = range(0, timeS.length, 60).map(startS => ({ startS, elapsedS: 60 }));
  const samples = {
    timeS,
    speedMps: noise(20),
    hr: noise(190),
    powerW: noise(900),
    altitudeM: noise(800),
  };
  const summary = summariseRecording({ sport: 'bike', laps, ...samples });
  expect(JSON.stringify(recordingRecords('x'.repeat(300), summary).curve).length).toBeLessThan(
    20_000,
  );
});

test('whatever the sensors gave, the summary can be stored', () => {
  const reading = fc.oneof(fc.integer({ min: -50, max: 20000 }), fc.constantFrom(null, NaN, 0.5));
  const readings = fc.array(reading, { maxLength: 40 });
  const recordings = fc.record(
    {
      sport: fc.constantFrom('swim', 'bike', 'run', 'other'),
      timeS: fc.oneof(
        readings,
        readings.map(times => times.sort((a, b) => a - b)),
      ),
      distanceM: readings,
      speedMps: readings,
      powerW: readings,
      hr: readings,
      altitudeM: readings,
      laps: fc.array(fc.record({ startS: reading, elapsedS: reading, distanceM: reading })),
    },
    { requiredKeys: ['sport', 'timeS'] },
  );
  const property = fc.property(recordings, recording => {
    const { detail, curve } = recordingRecords('file:a', summariseRecording(recording));
    expect(sourceCurve.optional().safeParse(curve).error).toBeUndefined();
    expect(sourceDetail.safeParse(detail).error).toBeUndefined();
  });
  fc.assert(property, { seed: 5, numRuns: 1000 });
});
