import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useRun } from '../../../hooks/useRun.js';
import { readCurve } from '../../../store/activities/index.js';
import { selectIsOnline } from '../../../store/device/selectors.js';
import { importDetails } from '../../../store/imports/index.js';

const selectAwaitsStrava = ({ records: { sourceDetail } }, sources) =>
  sources.some(
    ({ id, provider }) => provider === 'strava' && (!sourceDetail[id] || sourceDetail[id].retryAt),
  );

/**
 * `{series}`, or else `{absence}`: `loading`, `waiting` for Strava, or `unrecorded`.
 * Opening an activity also moves it to the front of Strava's queue.
 */
export function useSpeedSeries({ sources, curveSourceId }) {
  const run = useRun();
  const isOnline = useSelector(selectIsOnline);
  const awaitsStrava = useSelector(state => selectAwaitsStrava(state, sources));
  const [hasAsked, setHasAsked] = useState(false);
  const [curve, setCurve] = useState({ id: null });

  useEffect(() => {
    const ask = async () => isOnline && run(importDetails(sources.map(source => source.id)));
    ask().then(() => setHasAsked(true));
  }, [run, sources, isOnline]);

  useEffect(() => {
    if (!curveSourceId) return;
    run(readCurve(curveSourceId)).then(({ result }) => setCurve(result ?? { id: curveSourceId }));
  }, [run, curveSourceId]);

  if (curveSourceId && curve.speedSeries) return { series: curve.speedSeries };
  const isLoading = curveSourceId ? curve.id !== curveSourceId : awaitsStrava && !hasAsked;
  if (isLoading) return { absence: 'loading' };
  return { absence: awaitsStrava ? 'waiting' : 'unrecorded' };
}
