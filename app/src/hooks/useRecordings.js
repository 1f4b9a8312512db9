import { useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { readRecording } from '../store/activities/index.js';
import { useRun } from './useRun.js';

const readAll = activities => dispatch =>
  Promise.all(activities.map(activity => dispatch(readRecording(activity))));

// A curve is written with its source's detail, so a new detail is the sign to read again.
const selectWanted = ({ records }, activities) => ({
  activities,
  details: activities.flatMap(({ sources }) => sources.map(({ id }) => records.sourceDetail[id])),
});
const isSame = (a, b) =>
  shallowEqual(a.activities, b.activities) && shallowEqual(a.details, b.details);

const keyOf = ({ activities }) => activities.map(({ id }) => id).join();

/** Each activity's recording, or null where it has none. Undefined until any has been read. */
export function useRecordings(activities) {
  const run = useRun();
  const wanted = useSelector(state => selectWanted(state, activities), isSame);
  const [read, setRead] = useState({});

  useEffect(() => {
    if (wanted.activities.length === 0) return;
    let isCurrent = true;
    run(readAll(wanted.activities)).then(({ result = wanted.activities.map(() => null) }) => {
      if (isCurrent) setRead({ key: keyOf(wanted), recordings: result });
    });
    return () => {
      isCurrent = false;
    };
  }, [run, wanted]);

  return read.key === keyOf(wanted) ? read.recordings : undefined;
}
