import fc from 'fast-check';
import { sourceCurve, sourceDetail } from '../model/activityRecords.js';
import { summariseRecording } from './index.js';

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

test('the curve is reduced, and keeps the shape and the stops', () => {
  const { speedSeries } = summariseRecording(recorded('bike', [[9000, 8], [1800], [9000, 10]]));
  expect(speedSeries).toHaveLength(240);
  expect([10, 120, 230].map(index => speedSeries[index].v)).toEqual([8, 0, 10]);
});

test('a trainer ride has best power and no curve', () => {
  expect(summariseRecording(recorded('bike', [[1500, 0, 210]]))).toEqual({
    speedSeries: [],
    bests: { best20minPower: 210 },
  });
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
    },
    { requiredKeys: ['sport', 'timeS'] },
  );
  const property = fc.property(recordings, recording => {
    const summary = { id: 'file:a', hasCurve: true, ...summariseRecording(recording) };
    expect(sourceCurve.safeParse(summary).error).toBeUndefined();
    expect(sourceDetail.safeParse(summary).error).toBeUndefined();
  });
  fc.assert(property, { seed: 5, numRuns: 1000 });
});
