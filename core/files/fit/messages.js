import FitParser from 'fit-file-parser';
import { Refusal } from '../../model/Refusal.js';
import { packedMotionReader } from './packedFields.js';
import { fitParts, fitSlices } from './slices.js';

const KINDS = ['file_id', 'activity', 'course', 'sport', 'session', 'lap', 'length', 'hr'];

const pointOf = (record, packed) => ({
  atMs: Number(record.timestamp),
  latitude: record.position_lat,
  longitude: record.position_long,
  altitudeM: record.enhanced_altitude ?? record.altitude,
  distanceM: record.distance ?? packed?.distanceM,
  speedMps: record.enhanced_speed ?? record.speed ?? packed?.speedMps,
  hr: record.heart_rate,
  powerW: record.power,
});

// Some apps name no type for their file.
const mayBeActivity = ({ file_id: [id], course }) =>
  (id?.type ?? 'activity') === 'activity' && !course.length;

async function readPart(part, onProgress) {
  const parser = new FitParser();
  const readMotion = packedMotionReader();
  const messages = Object.fromEntries([...KINDS, 'points'].map(kind => [kind, []]));
  for (const { file, reached } of fitSlices(part)) {
    const slice = await parser.parseAsync(file).catch(() => {
      throw new Refusal('fileDamaged');
    });
    KINDS.forEach(kind => slice.messages[kind]?.forEach(message => messages[kind].push(message)));
    // Most files of a Garmin export hold a day's steps and sleep.
    if (!mayBeActivity(messages)) return null;
    slice.records.forEach(record =>
      messages.points.push(pointOf(record, readMotion(record.compressed_speed_distance))),
    );
    await onProgress(reached);
  }
  return { ...messages, isCut: part.isCut };
}

/** For each activity in a FIT file, its messages by kind, with its records turned into `points`. */
export async function readFitMessages(bytes, onProgress) {
  const activities = [];
  for (const part of fitParts(bytes)) {
    const messages = await readPart(part, reached =>
      onProgress((part.start + reached) / bytes.length),
    );
    if (messages?.points.length || messages?.session.length) activities.push(messages);
    // A strap that stored its beats under water adds them afterwards, as files of their own.
    else if (activities.length) messages?.hr.forEach(beats => activities.at(-1).hr.push(beats));
    else if (messages?.isCut) throw new Refusal('fileDamaged');
  }
  return activities;
}
