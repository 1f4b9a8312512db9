import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { prepareTotals } from '../../store/progress/index.js';

/** `shown` follows `chosen` once its training has been merged, which takes a moment for years. */
export function usePeriod(first) {
  const dispatch = useDispatch();
  const [chosen, setChosen] = useState(first);
  const [shown, setShown] = useState(first);
  const latest = useRef(first);

  async function choose(period) {
    setChosen(period);
    latest.current = period;
    await dispatch(prepareTotals(period));
    if (latest.current === period) setShown(period);
  }

  return { chosen, shown, choose };
}
