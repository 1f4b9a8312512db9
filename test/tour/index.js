import * as athlete from './athlete.js';
import * as debrief from './debrief.js';
import * as live from './live.js';
import { mishaps } from './mishaps.js';
import * as newcomer from './newcomer.js';
import * as ownWeek from './ownWeek.js';
import { rescues } from './rescues.js';
import { runner } from './runner.js';
import { season } from './season.js';

export { guide } from './guide.js';

/** Between them, these stop at every screen, every sheet and each kind of dialog. */
export const TOURS = {
  ...newcomer,
  ...athlete,
  ...live,
  ...debrief,
  ...ownWeek,
  runner,
  season,
  mishaps,
  rescues,
};
