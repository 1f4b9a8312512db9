import { thresholdsOn, zoneSets } from '../zones/index.js';
import { timeByIntensity, timeInZones, weeklyIntensity } from './index.js';

const zonesWith = (...tests) =>
  zoneSets(
    thresholdsOn(
      tests.map(test => ({ date: '2027-01-01', ...test })),
      '2027-01-05',
    ),
  );
const FTP_200 = { type: 'ftp20', values: { avgPower20: 210.5 } };
const minutes = (count, value) => Array(12 * count).fill(value);
const about = seconds => expect.closeTo(seconds, -1);
const RIDE = { sport: 'bike', durationS: 3600, distanceM: 0, avgPowerW: 160, avgHr: 140 };
const RECORDING = {
  stepS: 5,
  powerW: [...minutes(30, 130), ...minutes(10, null), ...minutes(10, 170), ...minutes(20, 200)],
  hr: minutes(30, 120),
};

test('time in zones leaves out pauses, and claims no more than a sensor measured', () => {
  expect(timeInZones(RIDE, RECORDING, zonesWith(FTP_200))).toMatchObject([
    { kind: 'power', estimated: false, seconds: [0, 1800, 600, 1200, 0, 0].map(about) },
    { kind: 'hr', estimated: true, seconds: [1800, 0, 0, 0, 0, 0] },
  ]);
});

test('a tested pulse says more than estimated watts', () => {
  const zones = zonesWith();
  zones.bikeHr.estimated = false;
  expect(timeInZones(RIDE, RECORDING, zones)[0].kind).toBe('hr');
});

const blocks = [
  { repeat: 1, durationS: 1800, zone: 'Z2' },
  { repeat: 3, durationS: 480, zone: 'Z4', recovery: { durationS: 120 } },
];

test.each([
  ['its recording', RIDE, RECORDING, [1800, 600, 1200]],
  ['its average', RIDE, null, [0, 3600, 0]],
  ['the plan', { sport: 'bike', durationS: 1800, session: { blocks } }, null, [1080, 0, 720]],
  ['nothing', { sport: 'run', durationS: 900 }, null, [900, 0, 0]],
])('an outing is shared out by %s', (_, outing, recording, seconds) => {
  const [easy, moderate, hard] = seconds.map(about);
  expect(timeByIntensity(outing, recording, zonesWith(FTP_200))).toEqual({ easy, moderate, hard });
});

test('weeks run from Monday to Sunday', () => {
  const outings = ['2027-01-03', '2027-01-04', '2027-01-05'].map(localDate => ({
    localDate,
    easy: 60,
    moderate: 0,
    hard: 10,
  }));
  expect(weeklyIntensity(outings, '2027-01-05').slice(-2)).toEqual([
    { monday: '2026-12-28', easy: 60, moderate: 0, hard: 10 },
    { monday: '2027-01-04', easy: 120, moderate: 0, hard: 20 },
  ]);
});
