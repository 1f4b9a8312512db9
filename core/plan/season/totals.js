import { groupBy, sumBy } from 'es-toolkit';
import { dayNumber } from '../../calendar/index.js';
import { mondayOfDay } from './phases.js';

export const totalS = sessions => sumBy(sessions, session => session.plannedDurationS);

/** Sessions by the day number of their Monday. */
export const byWeek = sessions => groupBy(sessions, ({ date }) => mondayOfDay(dayNumber(date)));
