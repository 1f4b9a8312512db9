import FitParser from 'fit-file-parser';
import { Refusal } from '../../model/Refusal.js';
import { fitSlices } from './slices.js';

const pointOf = record => ({
  atMs: Number(record.timestamp),
  latitude: record.position_lat,
  longitude: record.position_long,
  altitudeM: record.enhanced_altitude ?? record.altitude,
  distanceM: record.distance,
  speedMps: record.enhanced_speed ?? record.speed,
  hr: record.heart_rate,
  powerW: record.power,
});

/** The messages of a FIT file that tell of an activity, with its records turned into points. */
export async function readFitMessages(bytes, onProgress) {
  const parser = new FitParser();
  const messages = {
    fileId: undefined,
    activity: undefined,
    sessions: [],
    lengths: [],
    points: [],
  };
  for (const { file, share } of fitSlices(bytes)) {
    const slice = await parser.parseAsync(file).catch(() => {
      throw new Refusal('fileDamaged');
    });
    messages.fileId ??= slice.file_ids[0];
    messages.activity ??= slice.activity;
    slice.sessions.forEach(session => messages.sessions.push(session));
    slice.lengths.forEach(length => messages.lengths.push(length));
    slice.records.forEach(record => messages.points.push(pointOf(record)));
    await onProgress(share);
  }
  return messages;
}
