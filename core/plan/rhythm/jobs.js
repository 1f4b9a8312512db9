// How long a session is for its job in the week, by sport and role:
//
//   usual        its minutes when time is plentiful
//   ofLong       the most that it takes of its sport's long session
//   comfortable  the most minutes that spare hours give it
import { mapValues } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';

const MINUTES = {
  swim: {
    long: { ofLong: 1, comfortable: 90 },
    quality: { usual: 65, ofLong: 0.9, comfortable: 90 },
    easy: { usual: 55, ofLong: 0.85, comfortable: 75 },
    recovery: { usual: 35, ofLong: 0.65, comfortable: 35 },
    sharpener: { usual: 35, ofLong: 0.9, comfortable: 45 },
    opener: { usual: 15 },
  },
  bike: {
    long: { ofLong: 1, comfortable: 240 },
    quality: { usual: 90, ofLong: 0.65, comfortable: 90 },
    medium: { usual: 170, ofLong: 0.7, comfortable: 180 },
    easy: { usual: 85, ofLong: 0.6, comfortable: 150 },
    recovery: { usual: 50, ofLong: 0.45, comfortable: 55 },
    sharpener: { usual: 60, ofLong: 0.7, comfortable: 70 },
    opener: { usual: 25 },
  },
  run: {
    long: { ofLong: 1, comfortable: 120 },
    quality: { usual: 70, ofLong: 0.85, comfortable: 90 },
    medium: { usual: 80, ofLong: 0.8, comfortable: 90 },
    easy: { usual: 55, ofLong: 0.7, comfortable: 80 },
    recovery: { usual: 35, ofLong: 0.5, comfortable: 35 },
    sharpener: { usual: 35, ofLong: 0.7, comfortable: 45 },
    opener: { usual: 15 },
    runOff: { usual: 40, ofLong: 0.27, comfortable: 45 },
  },
  strength: { easy: { usual: 35, comfortable: 40 } },
};

export const JOBS = mapValues(MINUTES, roles =>
  mapValues(roles, ({ usual = Infinity, ofLong = 0, comfortable = Infinity }) => ({
    usualS: usual * MINUTE_S,
    ofLong,
    comfortableS: comfortable * MINUTE_S,
  })),
);

/** A job's usual length, in a week whose long session in that sport lasts `longS`. */
export const usualLengthS = ({ usualS, ofLong }, longS) =>
  ofLong ? Math.min(usualS, longS * ofLong) : usualS;
