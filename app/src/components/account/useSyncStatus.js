import { useSelector } from 'react-redux';
import { useTranslate } from '../../hooks/useTranslate.js';
import {
  selectIsBackedUp,
  selectRefusedCount,
  selectSyncStatus,
  selectUnsentCount,
} from '../../store/sync/index.js';
import { CloudAlert, CloudCheck, CloudOff, CloudUpload } from '../ui/icons.js';

const ICONS = {
  synced: CloudCheck,
  sending: CloudUpload,
  offline: CloudOff,
  failing: CloudOff,
  refused: CloudAlert,
  outdated: CloudAlert,
};

export function useSyncStatus() {
  const t = useTranslate();
  const status = useSelector(selectSyncStatus);
  const unsentCount = useSelector(selectUnsentCount);
  const refusedCount = useSelector(selectRefusedCount);
  const isBackedUp = useSelector(selectIsBackedUp);

  function summarise() {
    if (refusedCount) return t('account.sync.refused', { count: refusedCount });
    if (unsentCount) return t('account.sync.unsent', { count: unsentCount });
    return t(isBackedUp ? 'account.sync.synced' : 'account.sync.unchecked');
  }

  return { status, icon: ICONS[status], summary: summarise() };
}
