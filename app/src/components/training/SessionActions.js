import { useNavigation } from '@react-navigation/native';
import { canMove } from '@tercet/core';
import { compact } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectLiveSession } from '../../store/live/index.js';
import { reopenSession, selectPlan, skipSession } from '../../store/training/index.js';
import { Button, Stack } from '../ui/index.js';
import { AdjustSheet, adjustmentsFor } from './AdjustSheet.js';
import { BackToLive, MainActions } from './MainActions.js';
import { MoveSheet } from './MoveSheet.js';
import { SessionNote } from './SessionNote.js';
import { useMove } from './useMove.js';

const SKIP = {
  title: 'training.actions.skip',
  thunk: skipSession,
  toast: 'training.toasts.skipped',
};
const PUT_BACK = {
  title: 'training.actions.putBack',
  thunk: reopenSession,
  toast: 'training.toasts.reopened',
};
const MOVE = { title: 'training.actions.move', Sheet: MoveSheet };
const ADJUST = { title: 'session.adjust.title', Sheet: AdjustSheet };

function actionsFor(session, today, raceDate) {
  const { status } = session;
  const adjustments = adjustmentsFor(session, today);
  const lesserActions = compact([
    status !== 'done' && !session.excused && (status === 'skipped' ? PUT_BACK : SKIP),
    status !== 'done' && canMove(session) && today < raceDate && MOVE,
    adjustments.length > 0 && ADJUST,
  ]);
  return { adjustments, lesserActions };
}

/** All that the athlete can do with a session as it stands. */
export function SessionActions({ session }) {
  const t = useTranslate();
  const run = useRun();
  const { navigate } = useNavigation();
  const move = useMove();
  const today = useSelector(selectToday);
  const raceDate = useSelector(state => selectPlan(state, session.planId).raceDate);
  const isUnderWay = useSelector(state => selectLiveSession(state)?.id === session.id);
  const [open, setOpen] = useState(null);
  const { adjustments, lesserActions } = useMemo(
    () => actionsFor(session, today, raceDate),
    [session, today, raceDate],
  );
  const { id, date, status } = session;
  if (isUnderWay) return <BackToLive sessionId={id} />;
  if (!session.followed) return null;
  if (session.activityId) return <MainActions session={session} />;

  // Midnight or an import may come while a sheet is open.
  if (open && ![...lesserActions, ...adjustments].includes(open)) setOpen(null);

  function take(action) {
    setOpen(action.Sheet ? action : null);
    if (action.screen) return navigate(action.screen);
    // The week may have changed since a session was skipped, so it returns under a move's rules.
    if (action === PUT_BACK && date >= today && canMove(session)) return move(session, date);
    return action.thunk && run(action.thunk(id), t(action.toast));
  }

  return (
    <Stack gap={8}>
      <MainActions session={session} />
      {status !== 'planned' && <SessionNote session={session} />}
      <Stack row wrap gap={8}>
        {lesserActions.map((action, place) => (
          <Button
            key={place}
            small
            grow
            variant="secondary"
            label={t(action.title)}
            onPress={() => take(action)}
          />
        ))}
      </Stack>
      {status === 'planned' && <SessionNote session={session} />}
      {open && (
        <open.Sheet
          session={session}
          adjustments={adjustments}
          onChoose={take}
          onClose={() => setOpen(null)}
        />
      )}
    </Stack>
  );
}
