import { startClockOf } from '@tercet/core';
import { upperFirst } from 'es-toolkit';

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
  if (activity.name) return activity.name;
  const clock = startClockOf(activity);
  const workout = t(`activities.workouts.${activity.sport}`);
  const part = clock && DAY_PARTS.find(([until]) => clock < until)[1];
  return upperFirst(part ? t(`activities.titles.${part}`, { workout }) : workout);
}
