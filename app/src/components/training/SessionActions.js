import { useNavigation } from '@react-navigation/native';
import { MIN_SESSION_S, canMove } from '@tercet/core';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import {
  markDone,
  reopenSession,
  selectLacksResult,
  selectPlan,
  skipSession,
} from '../../store/training/index.js';
import { Button, Stack } from '../ui/index.js';
import { ActualTimeSheet } from './ActualTimeSheet.js';
import { MoveSheet } from './MoveSheet.js';
import { SessionNote } from './SessionNote.js';
import { ShortenSheet } from './ShortenSheet.js';
import { useMove } from './useMove.js';

const SHEETS = { move: MoveSheet, shorten: ShortenSheet, editTime: ActualTimeSheet };

function lesserActions(session, today, raceDate) {
  const { status, date, coached, tuneUpId } = session;
  if (status === 'done') return session.activityId ? [] : ['editTime', 'notDone'];
  const canShorten =
    status === 'planned' && date === today && !tuneUpId && coached.plannedDurationS > MIN_SESSION_S;
  return [
    !session.excused && (status === 'skipped' ? 'putBack' : 'skip'),
    canMove(session) && today < raceDate && 'move',
    canShorten && 'shorten',
  ].filter(Boolean);
}

/** All that the athlete can do with a session as it stands. */
export function SessionActions({ session }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const run = useRun();
  const move = useMove();
  const today = useSelector(selectToday);
  const raceDate = useSelector(state => selectPlan(state, session.planId).raceDate);
  const lacksResult = useSelector(state => selectLacksResult(state, session));
  const [sheet, setSheet] = useState(null);
  const { id, date, status } = session;
  if (!session.followed) return null;

  const addResult = () => navigation.navigate('AddTest', { type: session.test, date });
  const reopen = () => run(reopenSession(id), t('training.toasts.reopened'));
  const skip = () => run(skipSession(id), t('training.toasts.skipped'));
  // The week may have changed since a session was skipped, so it returns under a move's rules.
  const putBack = () => (date >= today && canMove(session) ? move(session, date) : reopen());
  const immediate = { skip, putBack, notDone: reopen };
  const actions = lesserActions(session, today, raceDate);
  // Midnight or an import may come while a sheet is open.
  if (sheet && !actions.includes(sheet)) setSheet(null);
  const OpenSheet = SHEETS[sheet];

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
        {actions.map((action, place) => (
          <Button
            key={place}
            small
            grow
            variant="secondary"
            label={t(`training.actions.${action}`)}
            onPress={immediate[action] ?? (() => setSheet(action))}
          />
        ))}
      </Stack>
      {OpenSheet && <OpenSheet session={session} onClose={() => setSheet(null)} />}
    </Stack>
  );
}
