import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Button, Notice, PageGlow, Ring, Screen, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { signOut } from '../../store/account/signOut.js';
import { selectHasAllRecords } from '../../store/records/selectors.js';
import {
  selectRescue,
  selectRestoreProgress,
  selectSyncStatus,
  syncEverything,
} from '../../store/sync/index.js';
import { DarkTheme } from '../../theme/index.js';

export function RestoreScreen() {
  const t = useTranslate();
  const { bottom } = useSafeAreaInsets();
  const format = useFormat();
  const run = useRun();
  const progress = useSelector(selectRestoreProgress);
  const hasAllRecords = useSelector(selectHasAllRecords);
  const cause = useSelector(selectRescue) ? 'rescue' : 'restore';
  const status = useSelector(selectSyncStatus);
  const isStalled = ['offline', 'failing'].includes(status);

  return (
    <DarkTheme>
      <Screen backdrop={<PageGlow />}>
        <Stack gap={28} align="center" style={styles.middle}>
          <Stack
            accessible
            role="progressbar"
            aria-label={t(`account.${cause}.message`)}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(progress * 100)}
          >
            <Ring progress={progress} size={148} thickness={12}>
              <Text variant="figure">{format.percent(progress)}</Text>
            </Ring>
          </Stack>
          <Stack gap={8}>
            <Text variant="title" center>
              {t(`account.${cause}.title`)}
            </Text>
            <Text tone="second" center>
              {t(`account.${cause}.message`)}
            </Text>
          </Stack>
        </Stack>
        <Stack style={{ paddingBottom: bottom }}>
          {status === 'outdated' && <Notice tone="warning" message={t('account.sync.outdated')} />}
          {isStalled && <Notice tone="warning" message={t('account.restore.stalled')} />}
          {isStalled && <Button label={t('common.retry')} onPress={() => run(syncEverything())} />}
          <Button
            small
            variant="plain"
            label={t('account.signOut.action')}
            disabled={!hasAllRecords}
            onPress={() => run(signOut())}
          />
        </Stack>
      </Screen>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
