import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { prepareHistory, selectPersonalRecords } from '../store/activities/index.js';

/** Null until all history has been merged, which is done in short stretches. */
export function usePersonalRecords() {
  const dispatch = useDispatch();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    dispatch(prepareHistory()).finally(() => setIsReady(true));
  }, [dispatch]);
  return useSelector(state => (isReady ? selectPersonalRecords(state) : null));
}
