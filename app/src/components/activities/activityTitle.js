import { startClockOf } from '@tercet/core';
import { upperFirst } from 'es-toolkit';
import { sessionTitle } from '../../format/sessionTitle.js';

const DAY_PARTS = [
  ['04:00', 'night'],
  ['11:00', 'morning'],
  ['14:00', 'midday'],
  ['17:00', 'afternoon'],
  ['22:00', 'evening'],
  ['24:00', 'night'],
];

/** The athlete's own name for it, or else "Morning run". */
export function activityTitle(activity, t) {
  if (activity.session) return sessionTitle(activity.session, t);
  if (activity.name) return activity.name;
  const clock = startClockOf(activity);
  const workout = t(`activities.workouts.${activity.sport}`);
  const part = clock && DAY_PARTS.find(([until]) => clock < until)[1];
  return upperFirst(part ? t(`activities.titles.${part}`, { workout }) : workout);
}

/** A session that was only marked Done has no screen as an activity. */
export const activityRoute = ({ id, session }) =>
  session ? ['Session', { sessionId: session.id }] : ['Activity', { activityId: id }];
