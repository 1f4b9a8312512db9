import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { useColors } from '../theme/index.js';
import { Button, EmptyState, Stack } from './ui/index.js';

export function StartFailure({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Stack grow style={{ backgroundColor: useColors().page }}>
      <EmptyState
        icon={HardDrive}
        title={t('start.failedTitle')}
        message={t('start.failedMessage')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Stack>
  );
}
