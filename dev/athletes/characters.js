// Who the sample athletes are: a goal, how far into its plan they stand, and what they record with.
import { HOUR_S, WEEKDAYS } from '@tercet/core';

const onDays = days => ({ swim: days, bike: days, run: days });

export const CHARACTERS = {
  ageGrouper: {
    weeksDone: 9,
    weeksInAll: 20,
    recordsWith: ['strava', 'health'],
    goal: {
      type: 'half',
      raceName: 'Lakeside Half',
      targetTime: 5.5 * HOUR_S,
      level: 'intermediate',
      weeklyHours: 8,
      sessionsPerWeek: 8,
      restDay: 1,
      sportDays: onDays([2, 3, 4, 5, 6, 0]),
      equipment: { powerMeter: true, heartRate: true },
    },
  },
  clubRacer: {
    weeksDone: 13,
    weeksInAll: 16,
    recordsWith: ['strava', 'health'],
    nextRace: { raceName: 'Highland 70.3', weeksLater: 12 },
    goal: {
      type: 'half',
      raceName: 'Harbour 70.3',
      level: 'advanced',
      weeklyHours: 9,
      maxWeeklyHours: 10,
      sessionsPerWeek: 7,
      restDay: 1,
      sportDays: onDays(WEEKDAYS),
      equipment: { powerMeter: true, heartRate: true },
      fixedSessions: [
        { name: 'Club swim', weekday: 2, sport: 'swim', durationS: HOUR_S, intensity: 'moderate' },
        { name: 'Group ride', weekday: 6, sport: 'bike', durationS: 3 * HOUR_S, intensity: 'easy' },
      ],
    },
  },
  shiftWorker: {
    weeksDone: 4,
    weeksInAll: 16,
    recordsWith: ['health'],
    // Every other week, from Sunday: two long shifts, and a short day after them.
    roster: { minutes: [null, null, 90, 0, 0, 60, null], poolDays: [1, 2, 5] },
    goal: {
      type: 'olympic',
      raceName: 'City Triathlon',
      level: 'intermediate',
      weeklyHours: 6,
      sessionsPerWeek: 6,
      restDay: 1,
      sportDays: onDays(WEEKDAYS),
      equipment: { powerMeter: false, heartRate: true },
    },
  },
  firstTimer: {
    weeksDone: 1,
    weeksInAll: 14,
    recordsWith: [],
    goal: {
      type: 'sprint',
      raceName: 'Parkside Sprint',
      level: 'beginner',
      weeklyHours: 2,
      sessionsPerWeek: 5,
      restDay: 1,
      sportDays: onDays(WEEKDAYS),
      longestRecent: { swimM: 100, runS: 600 },
      equipment: { powerMeter: false, heartRate: false },
    },
  },
};
