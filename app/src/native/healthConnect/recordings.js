import {
  distanceRecording,
  lapsOf,
  powerRecording,
  pulseRecording,
  speedRecording,
} from '../healthRecordings.js';
import { duringWorkout, readAllRecords } from './records.js';

const samplesOf = (records, valueOf) =>
  records
    .flatMap(record => record.samples)
    .map(sample => ({ atMs: Date.parse(sample.time), value: valueOf(sample) }));

const toStretch = ({ startTime, endTime, distance, length }) => ({
  fromMs: Date.parse(startTime),
  toMs: Date.parse(endTime),
  distanceM: (distance ?? length).inMeters,
});

export async function readRecordings(workout, readable) {
  const read = type => (readable.has(type) ? readAllRecords(type, duringWorkout(workout)) : []);
  const speeds = samplesOf(await read('Speed'), ({ speed }) => speed.inMetersPerSecond);
  const powerRecords = workout.sport === 'bike' ? await read('Power') : [];
  const watts = samplesOf(powerRecords, ({ power }) => power.inWatts);
  const beats = workout.avgHr ? await read('HeartRate') : [];
  return {
    speed: speedRecording(workout, speeds),
    distance: distanceRecording(workout, (await read('Distance')).map(toStretch)),
    hr: pulseRecording(
      workout,
      samplesOf(beats, sample => sample.beatsPerMinute),
    ),
    power: powerRecording(workout, watts),
    laps: lapsOf(workout, workout.laps.map(toStretch)),
  };
}
