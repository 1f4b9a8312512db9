// The library writes a set as a coach would on a whiteboard, its efforts parted by commas:
//
//   4x5min Z4 r90s         four times five minutes in zone 4, each with 90 s of recovery
//   8x50 Z1 r15s catchUp   a bare number is metres, or the pool's unit; a last word, a label
//   *x200 Z2 r20s          as many repeats as there is time for
//   25% RP                 a quarter of the session at race pace
//   20min MAX              a test's best effort
import { memoize } from 'es-toolkit';
import { MINUTE_S } from '../calendar/index.js';
import { ZONES } from '../model/vocabulary.js';

const EFFORT = /^(?:(\d+|\*)x)?(\d+)(min|s|%)? (Z[1-6]|RP|MAX)(?: r(\d+)(min|s))?(?: (\w+))?$/;
const UNIT_S = { min: MINUTE_S, s: 1 };

// Any other label names a drill or a skill, where a pace would mean nothing.
const PACED_LABELS = new Set([
  'aero',
  'bilateral',
  'climb',
  'countStrokes',
  'lowCadence',
  'negativeSplit',
  'pull',
  'sighting',
]);

const recoveryOf = (durationS, after) =>
  after === 'jog' ? { durationS, label: 'walk' } : { durationS };

function parseEffort(text) {
  const match = EFFORT.exec(text);
  if (!match) throw new SyntaxError(`Not an effort: "${text}"`);
  const [, repeat = '1', amount, unit, zone, recovery, recoveryUnit, label] = match;
  const recoveryS = recovery ? recovery * UNIT_S[recoveryUnit] : 0;
  return {
    fills: repeat === '*',
    repeat: Number(repeat) || 1,
    durationS: amount * (UNIT_S[unit] ?? 0),
    share: unit === '%' ? amount / 100 : 0,
    distance: unit ? 0 : Number(amount),
    zone: zone === 'MAX' ? 'Z4' : ZONES.find(name => name === zone),
    racePace: zone === 'RP',
    allOut: zone === 'MAX',
    recoveryS,
    recovery: recoveryS ? recoveryOf(recoveryS, label) : null,
    label,
    byFeel: label !== undefined && !PACED_LABELS.has(label),
  };
}

// Most efforts come up many times, and the whole library is read at launch.
const effortOf = memoize(parseEffort);

export const parseSet = text => text.split(', ').map(effortOf);

/** A set that goes through several efforts a number of times. */
export const rounds = (count, set) => Array(count).fill(set).join(', ');
