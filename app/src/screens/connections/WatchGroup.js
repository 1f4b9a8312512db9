import { useSelector } from 'react-redux';
import { FolderDown, Watch } from '../../components/ui/icons.js';
import { Group, Row, SwitchRow } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectSendsToWatch, sendToWatch, shareComingWorkouts } from '../../store/exports/index.js';
import { selectWatchAuthorization, selectWatchCount } from '../../store/reminders/phoneSlice.js';

export function WatchGroup() {
  const t = useTranslate();
  const run = useRun();
  const isOn = useSelector(selectSendsToWatch);
  const authorization = useSelector(selectWatchAuthorization);
  const count = useSelector(selectWatchCount);
  const state =
    authorization === 'granted' ? t('watch.sent', { count }) : t('refusals.watchDenied');

  return (
    <Group label={t('watch.title')}>
      {authorization !== 'unsupported' && (
        <SwitchRow
          icon={Watch}
          title={t('watch.send')}
          detail={isOn ? state : t('watch.sendDetail')}
          value={isOn}
          onChange={on => run(sendToWatch(on))}
        />
      )}
      <Row
        icon={FolderDown}
        title={t('watch.export')}
        detail={t('watch.exportDetail')}
        onPress={() => run(shareComingWorkouts())}
      />
    </Group>
  );
}
