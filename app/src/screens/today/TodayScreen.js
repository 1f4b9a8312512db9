import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/index.js';

export function TodayScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.TodayTab')} />;
}
