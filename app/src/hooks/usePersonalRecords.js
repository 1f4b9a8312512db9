import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { personalRecordsIn } from '../store/activities/history.js';
import { selectFacts } from '../store/activities/selectors.js';

/** They follow a moment behind any change, since they take a look at every source. */
export const usePersonalRecords = () =>
  personalRecordsIn(useDeferredValue(useSelector(selectFacts)));
