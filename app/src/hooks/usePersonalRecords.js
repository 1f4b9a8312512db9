import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { findPersonalRecords, selectHistoryVersion } from '../store/activities/index.js';

/** Null at first. They follow a moment behind any change, since they take all history to find. */
export function usePersonalRecords() {
  const dispatch = useDispatch();
  const version = useSelector(selectHistoryVersion);
  const [records, setRecords] = useState(null);
  useEffect(() => {
    dispatch(findPersonalRecords()).then(setRecords);
  }, [dispatch, version]);
  return records;
}
