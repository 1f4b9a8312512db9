import { changeProblems } from '@tercet/core';
import { isEqual, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectToday } from '../../store/device/selectors.js';

/** A plan's goal as edited so far. `changes` holds the fields that now differ from the plan's. */
export function useScheduleForm(plan, suggested = {}) {
  const today = useSelector(selectToday);
  const [edits, setEdits] = useState(suggested);

  const changes = pickBy(edits, (value, field) => !isEqual(value, plan?.[field]));
  return {
    changes,
    goal: { ...plan, ...changes },
    problems: plan && changeProblems(plan, changes, today),
    onChange: more => setEdits({ ...edits, ...more }),
  };
}
