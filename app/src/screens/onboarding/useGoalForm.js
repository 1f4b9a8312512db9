import {
  RACE_DISTANCES_M,
  WEEKDAYS,
  addDays,
  defaultSessionsPerWeek,
  goalProblems,
  mondayOf,
  parseTargetTime,
  sportsOfPlan,
} from '@tercet/core';
import { pick } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectToday, selectUnits } from '../../store/device/selectors.js';
import { selectCurrentHours, selectPlans } from '../../store/training/index.js';

const USUAL_WEEKS = { sprint: 12, olympic: 16, half: 20, ironman: 28, run: 16, bike: 14, swim: 12 };
const USUAL_HOURS = {
  swim: { beginner: 1.5, intermediate: 2.5, advanced: 3.5 },
  run: { beginner: 2.5, intermediate: 4, advanced: 5 },
  other: { beginner: 2.5, intermediate: 5, advanced: 7 },
};

// What a second plan takes over from the first.
const HABITS = ['level', 'restDay', 'equipment', 'pool', 'dayMinutes', 'strength'];

const firstAnswers = state => ({
  type: 'olympic',
  level: 'intermediate',
  weeklyHours: selectCurrentHours(state),
  restDay: 1,
  equipment: { powerMeter: true, heartRate: true },
  pool: selectUnits(state) === 'imperial' ? '25yd' : '25m',
  raceName: '',
  targetTimeText: '',
  ...pick(selectPlans(state)[0] ?? {}, HABITS),
});

function goalOf({ targetTimeText, raceName, ...answers }, today) {
  const { type } = answers;
  const sports = sportsOfPlan(answers);
  const distances = RACE_DISTANCES_M[type];
  const weeklyHours =
    answers.weeklyHours ?? (USUAL_HOURS[type] ?? USUAL_HOURS.other)[answers.level];
  return {
    raceDate: addDays(mondayOf(addDays(today, 6)), 7 * USUAL_WEEKS[type] - 1),
    sessionsPerWeek: defaultSessionsPerWeek({ ...answers, weeklyHours }),
    ...answers,
    weeklyHours,
    raceName: raceName.trim() || null,
    raceDistanceM: distances?.find(metres => metres === answers.raceDistanceM) ?? distances?.[1],
    sportDays: Object.fromEntries(
      sports.map(sport => [sport, answers.sportDays?.[sport] ?? WEEKDAYS]),
    ),
    sportLevels: sports.length > 1 ? answers.sportLevels : undefined,
  };
}

function readTargetTime(text, goal) {
  try {
    return { targetTime: parseTargetTime(text, goal), problems: [] };
  } catch ({ code, values }) {
    return { problems: [{ field: 'targetTime', code, values, blocking: true }] };
  }
}

/** The goal that the answers so far add up to. What isn't answered yet follows from what is. */
export function useGoalForm() {
  const today = useSelector(selectToday);
  const store = useStore();
  const [answers, setAnswers] = useState(() => firstAnswers(store.getState()));

  return useMemo(() => {
    const goal = goalOf(answers, today);
    const { targetTime, problems } = readTargetTime(answers.targetTimeText, goal);
    return {
      answers,
      goal: { ...goal, targetTime },
      problems: [...goalProblems(goal, today), ...problems],
      onChange: changes => setAnswers(last => ({ ...last, ...changes })),
    };
  }, [answers, today]);
}
