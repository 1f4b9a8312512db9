import { useNavigation } from '@react-navigation/native';
import { canStart } from '@tercet/core';
import { useSelector } from 'react-redux';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectLiveSession, startSession } from '../../store/live/index.js';
import { markDone } from '../../store/training/index.js';
import { selectMissingResults } from '../../store/zones/index.js';
import { Check, Play, Timer } from '../ui/icons.js';
import { Button, Stack, useToast } from '../ui/index.js';

export function BackToLive({ sessionId }) {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <Button
      icon={Timer}
      label={t('live.open')}
      onPress={() => navigation.navigate('Live', { sessionId })}
    />
  );
}

/** Start and Done, and after a test the way to its result. */
export function MainActions({ session }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const run = useRun();
  const toast = useToast();
  const today = useSelector(selectToday);
  const isStartable = useSelector(state => canStart(session, today) && !selectLiveSession(state));
  const lacksResult = useSelector(state => selectMissingResults(state, session).length > 0);
  const { id: sessionId, date, status } = session;

  const addResult = () => navigation.navigate('AddTest', { sessionId });

  async function start() {
    toast(null);
    if ((await run(startSession(session))).ok) navigation.navigate('Live', { sessionId });
  }

  async function finish() {
    const { ok } = await run(markDone(sessionId), t('training.toasts.done'));
    if (ok && lacksResult) addResult();
  }

  if (status === 'done')
    return lacksResult && <Button label={t('training.actions.addResult')} onPress={addResult} />;
  if (date > today || status === 'skipped') return null;
  return (
    <Stack row wrap gap={8}>
      {isStartable && <Button grow icon={Play} label={t('live.start')} onPress={start} />}
      <Button
        grow
        icon={isStartable ? undefined : Check}
        variant={isStartable ? 'secondary' : 'primary'}
        label={t('training.actions.done')}
        onPress={finish}
      />
    </Stack>
  );
}
