import { HOUR_S } from '../../calendar/index.js';
import { Refusal } from '../../model/Refusal.js';
import { hasPosition } from './distance.js';

const EARLIEST_MS = Date.parse('1998-01-01');
const LATEST_MS = Date.parse('2200-01-01');
const ZONE_STEP_S = HOUR_S / 4;
// No country's clocks stray further from the sun.
const FURTHEST_FROM_SUN_H = 3.5;

const phoneOffsetS = atMs => 0 - new Date(atMs).getTimezoneOffset() * 60;

// A ride on a trainer has the positions of the world on its screen.
const isVirtual = ({ virtual, name, device }) =>
  virtual || /virtual|zwift|rouvy|mywhoosh/i.test(`${name} ${device}`);

/**
 * The file's own offset from UTC. Without one, or with a 0 that may only mean "unknown", this
 * phone's, unless the track lies in another part of the world: then the sun's there.
 */
function offsetOf(track, startMs) {
  const writtenS = track.utcOffsetS ?? track.points[0]?.utcOffsetS;
  const statedS = Math.round(writtenS / ZONE_STEP_S) * ZONE_STEP_S;
  if (statedS && Math.abs(statedS) <= 14 * HOUR_S) return statedS;

  const guessesS = [...(statedS === 0 ? [0] : []), phoneOffsetS(startMs)];
  const place = track.points.find(hasPosition);
  if (!place || isVirtual(track)) return guessesS[0];
  // The date line bends east around Tonga and Samoa.
  const isPastDateLine = place.longitude < -171 && place.latitude < 0;
  const sunH = place.longitude / 15 + (isPastDateLine ? 24 : 0);
  const fromSunH = offsetS => Math.abs(offsetS / HOUR_S - sunH);
  return guessesS.find(each => fromSunH(each) <= FURTHEST_FROM_SUN_H) ?? Math.round(sunH) * HOUR_S;
}

/** When a track began, as an instant and on the calendar where it happened. */
export function startOf(track, recordedMs) {
  // A watch that never saw a satellite knows only the time on its face.
  const faceMs = recordedMs + track.wallClockAheadMs;
  const startMs = faceMs ? faceMs - phoneOffsetS(faceMs) * 1000 : recordedMs;
  if (!(startMs >= EARLIEST_MS && startMs < LATEST_MS)) throw new Refusal('fileUndated');
  const utcOffsetS = faceMs ? phoneOffsetS(faceMs) : offsetOf(track, startMs);
  return {
    startAt: new Date(startMs).toISOString(),
    localDate: new Date(startMs + utcOffsetS * 1000).toISOString().slice(0, 10),
    utcOffsetS,
  };
}
