import { idsOf } from '@tercet/core';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Notice } from '../../../../components/ui/index.js';
import { useRun } from '../../../../hooks/useRun.js';
import { useTranslate } from '../../../../hooks/useTranslate.js';
import { selectIsOnline } from '../../../../store/device/selectors.js';
import { importDetails } from '../../../../store/imports/index.js';
import { CurveCard } from './CurveCard.js';
import { LapsCard } from './LapsCard.js';
import { ZonesCard } from './ZonesCard.js';

const selectAwaitsStrava = ({ records: { sourceDetail } }, sources) =>
  sources.some(
    ({ id, provider }) => provider === 'strava' && (!sourceDetail[id] || sourceDetail[id].retryAt),
  );

/** Asks the providers for what these sources lack, and tells whether they have answered. */
function useHasAsked(sources) {
  const run = useRun();
  const isOnline = useSelector(selectIsOnline);
  const [hasAsked, setHasAsked] = useState(false);
  useEffect(() => {
    run(importDetails(idsOf(sources))).then(() => setHasAsked(true));
  }, [run, sources, isOnline]);
  return hasAsked;
}

/** The curves, then `children`, then time in zones and laps. `recording` is undefined while it is read. */
export function RecordingCards({ activity, recording, children }) {
  const t = useTranslate();
  const hasAsked = useHasAsked(activity.sources);
  const awaitsStrava = useSelector(state => selectAwaitsStrava(state, activity.sources));
  const isLoading =
    (activity.curveSourceId && recording === undefined) || (awaitsStrava && !hasAsked);
  const absence = awaitsStrava ? 'waiting' : 'unrecorded';
  return (
    <>
      {activity.sources[0].incomplete && (
        <Notice tone="warning" message={t('recording.incomplete')} />
      )}
      <CurveCard
        activity={activity}
        recording={recording}
        absence={isLoading ? 'loading' : absence}
      />
      {children}
      {recording && <ZonesCard activity={activity} recording={recording} />}
      {recording?.laps.length > 1 && <LapsCard sport={activity.sport} laps={recording.laps} />}
    </>
  );
}
