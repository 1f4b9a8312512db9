import { debriefSession } from '@tercet/core';
import { useSelector } from 'react-redux';
import { useRecordings } from '../../hooks/useRecordings.js';
import { selectTargetContext } from '../../store/zones/index.js';

/** How a session went. Undefined without an activity, and while its recordings are being read. */
export function useDebrief(session) {
  const recordings = useRecordings(session.activities);
  const context = useSelector(state => selectTargetContext(state, session));
  return recordings?.length
    ? { ...debriefSession(session, recordings, context), pool: context.pool }
    : undefined;
}
