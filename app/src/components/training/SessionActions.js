import { useNavigation } from '@react-navigation/native';
import { canMove } from '@tercet/core';
import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { markDone, reopenSession, selectPlan, skipSession } from '../../store/training/index.js';
import { selectMissingResults } from '../../store/zones/index.js';
import { Button, Stack } from '../ui/index.js';
import { AdjustSheet, adjustmentsFor } from './AdjustSheet.js';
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

/** All that the athlete can do with a session as it stands. */
export function SessionActions({ session }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const run = useRun();
  const move = useMove();
  const today = useSelector(selectToday);
  const raceDate = useSelector(state => selectPlan(state, session.planId).raceDate);
  const lacksResult = useSelector(state => selectMissingResults(state, session).length > 0);
  const [open, setOpen] = useState(null);
  const { id, date, status } = session;
  if (!session.followed) return null;

  const adjustments = adjustmentsFor(session, today);
  const lesserActions = compact([
    status !== 'done' && !session.excused && (status === 'skipped' ? PUT_BACK : SKIP),
    status !== 'done' && canMove(session) && today < raceDate && MOVE,
    adjustments.length > 0 && ADJUST,
  ]);
  // Midnight or an import may come while a sheet is open.
  if (open && ![...lesserActions, ...adjustments].includes(open)) setOpen(null);

  function take(action) {
    setOpen(action.Sheet ? action : null);
    // The week may have changed since a session was skipped, so it returns under a move's rules.
    if (action === PUT_BACK && date >= today && canMove(session)) return move(session, date);
    return action.thunk && run(action.thunk(id), t(action.toast));
  }

  const addResult = () => navigation.navigate('AddTest', { sessionId: id });

  async function finish() {
    const { ok } = await run(markDone(id), t('training.toasts.done'));
    if (ok && lacksResult) addResult();
  }

  return (
    <Stack gap={8}>
      <SessionNote session={session} />
      {date <= today && ['planned', 'missed'].includes(status) && (
        <Button icon={Check} label={t('training.actions.done')} onPress={finish} />
      )}
      {status === 'done' && lacksResult && (
        <Button label={t('training.actions.addResult')} onPress={addResult} />
      )}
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
