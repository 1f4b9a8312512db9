import { useSelector } from 'react-redux';
import { RefreshCw } from '../../components/ui/icons.js';
import { Button, HeroCard, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectIsOnline } from '../../store/device/selectors.js';
import {
  importActivities,
  selectHasConnection,
  selectLastImportAt,
} from '../../store/imports/index.js';
import { useColors, useIsTextLarge } from '../../theme/index.js';
import { Links } from './Links.js';

function stateOf({ online, hasConnection, lastAt }) {
  if (!online) return lastAt ? 'offline' : 'offlineUnsynced';
  if (!hasConnection) return 'unconnected';
  return lastAt ? 'synced' : 'unsynced';
}

export function SyncCard() {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const isTextLarge = useIsTextLarge();
  const online = useSelector(selectIsOnline);
  const hasConnection = useSelector(selectHasConnection);
  const lastAt = useSelector(selectLastImportAt);
  const state = stateOf({ online, hasConnection, lastAt });
  const moment = lastAt && format.moment(lastAt).replaceAll(' ', '\u00a0');
  return (
    <HeroCard tint={useColors().accent}>
      <Links />
      <Stack gap={4} aria-live="polite">
        <Text variant="section" center>
          {t(`connections.sync.${state}.title`, { moment })}
        </Text>
        {state !== 'synced' && (
          <Text tone="second" center>
            {t(`connections.sync.${state}.message`)}
          </Text>
        )}
      </Stack>
      {hasConnection && (
        <Button
          small={isTextLarge}
          icon={!isTextLarge && RefreshCw}
          label={t('connections.syncNow')}
          onPress={() => run(importActivities())}
        />
      )}
    </HeroCard>
  );
}
