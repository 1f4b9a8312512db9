import { chartPoints } from '@tercet/core';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useRecordings } from '../../../hooks/useRecordings.js';
import { useRun } from '../../../hooks/useRun.js';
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
export function useSpeedSeries(activity) {
  const { sources } = activity;
  const run = useRun();
  const isOnline = useSelector(selectIsOnline);
  const awaitsStrava = useSelector(state => selectAwaitsStrava(state, sources));
  const [hasAsked, setHasAsked] = useState(false);
  const recordings = useRecordings([activity]);

  useEffect(() => {
    const ask = async () => isOnline && run(importDetails(sources.map(source => source.id)));
    ask().then(() => setHasAsked(true));
  }, [run, sources, isOnline]);

  if (recordings?.[0]?.speedMps) {
    return {
      series: chartPoints(recordings[0]).map(({ t, speedMps }) => ({ t, v: speedMps ?? 0 })),
    };
  }
  const isLoading = !recordings || (awaitsStrava && !hasAsked);
  if (isLoading) return { absence: 'loading' };
  return { absence: awaitsStrava ? 'waiting' : 'unrecorded' };
}
