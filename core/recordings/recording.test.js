import { range } from 'es-toolkit';
import { activityRecording, chartPoints, summariseRecording, unpackRecording } from './index.js';

const timeS = range(601);
const steady = value => timeS.map(() => value);
const curveOf = samples => summariseRecording({ sport: 'bike', timeS, ...samples }).curve;
const RELEASED = { speedSeries: range(40).map(slice => ({ t: 8 + slice * 15, v: 7.5 })) };
const RIDE = {
  startAt: '2027-01-05T07:00:00.000Z',
  sources: [{ startAt: '2027-01-05T07:00:00.000Z' }, { startAt: '2027-01-05T07:00:10.000Z' }],
};

test('a curve stored by the first release opens whole', () => {
  const points = chartPoints(activityRecording(RIDE, [RELEASED]));
  expect(points.map(({ t, speedMps: v }) => ({ t, v }))).toEqual(RELEASED.speedSeries);
});

test('a watch’s pulse joins a bike computer’s power, on the same clock', () => {
  const computer = curveOf({ speedMps: steady(8), powerW: steady(200) });
  const watch = curveOf({ speedMps: steady(9), hr: steady(140) });
  const { speedMps, powerW, hr } = activityRecording(RIDE, [computer, watch]);
  expect([speedMps[0], powerW[0], ...hr.slice(0, 3)]).toEqual([8, 200, null, null, 140]);
});

test('a full recording goes before the first release’s speed', () => {
  const recording = activityRecording(RIDE, [RELEASED, curveOf({ speedMps: steady(8) })]);
  expect([recording.stepS, recording.speedMps[5]]).toEqual([5, 8]);
});

test('an activity without a curve has no recording', () => {
  expect(activityRecording(RIDE, [false, undefined])).toBeNull();
});

test('a chart gets 240 points at most', () => {
  const hours = range(4 * 3600);
  const points = chartPoints(unpackRecording(curveOf({ timeS: hours, hr: hours.map(() => 130) })));
  expect(points).toHaveLength(240);
  expect(points[1]).toEqual({ t: 90, hr: 130 });
});
