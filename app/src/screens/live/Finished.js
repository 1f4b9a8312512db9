import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { FeelPicker } from '../../components/debrief/FeelPicker.js';
import { Check } from '../../components/ui/icons.js';
import { Button, EmptyState, Screen, Stack } from '../../components/ui/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { screenRequested } from '../../store/device/deviceSlice.js';
import { selectSession } from '../../store/training/index.js';
import { selectMissingResults } from '../../store/zones/index.js';

export function Finished({ sessionId, onLeave }) {
  const t = useTranslate();
  const format = useFormat();
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const session = useSelector(state => selectSession(state, sessionId));
  const isDone = session?.status === 'done';
  const lacksResult = useSelector(
    state => isDone && selectMissingResults(state, session).length > 0,
  );
  const addResult = () =>
    dispatch(
      screenRequested({
        tab: 'Today',
        name: 'AddTest',
        params: { sessionId },
      }),
    );
  // A discarded session leaves nothing to show while its screen slides away.
  if (!useIsFocused() && !isDone) return <Screen topBar={false} />;

  const footer = (
    <Stack gap={8} style={{ paddingBottom: bottom }}>
      {lacksResult && <Button label={t('training.actions.addResult')} onPress={addResult} />}
      <Button
        variant={lacksResult ? 'secondary' : 'primary'}
        label={t('common.close')}
        onPress={onLeave}
      />
    </Stack>
  );
  return (
    <Screen topBar={false} footer={footer}>
      {isDone ? (
        <EmptyState
          icon={Check}
          title={t('training.actions.doneIn', { duration: format.duration(session.doneS).text })}
          message={sessionTitle(session, t)}
        />
      ) : (
        <EmptyState icon={Check} title={t('live.kept.title')} message={t('live.kept.message')} />
      )}
      {isDone && <FeelPicker session={session} />}
    </Screen>
  );
}
