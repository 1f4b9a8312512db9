import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useServices.js';
import { FailurePage } from './FailurePage.js';
import { Button } from './ui/index.js';

export function StartFailure({ onRetry }) {
  // The language that the athlete chose is in the database that wouldn't open.
  const { t } = useTranslation(undefined, { lng: useServices().locale().languageTag });
  return (
    <FailurePage icon={HardDrive} title={t('start.failedTitle')} message={t('start.failedMessage')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </FailurePage>
  );
}
