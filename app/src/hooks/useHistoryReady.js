import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { prepareHistory } from '../store/activities/index.js';

/** Whether selectors over all history, such as the personal records, are now quick to run. */
export function useHistoryReady() {
  const dispatch = useDispatch();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    dispatch(prepareHistory()).finally(() => setIsReady(true));
  }, [dispatch]);
  return isReady;
}
