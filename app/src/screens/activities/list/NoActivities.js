import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, SPORT_ICONS } from '../../../components/ui/index.js';
import { useTranslate } from '../../../hooks/useTranslate.js';

export function NoActivities({ sport }) {
  const t = useTranslate();
  const { navigate } = useNavigation();
  if (sport) {
    return (
      <EmptyState
        icon={SPORT_ICONS[sport]}
        title={t('activities.empty.sportTitle')}
        message={t('activities.empty.sportMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={SPORT_ICONS.other}
      title={t('activities.empty.title')}
      message={t('activities.empty.message')}
    >
      <Button label={t('activities.empty.connect')} onPress={() => navigate('Connections')} />
      <Button
        variant="secondary"
        label={t('activities.empty.files')}
        onPress={() => navigate('FileImport')}
      />
      <Button
        variant="plain"
        label={t('activities.empty.manual')}
        onPress={() => navigate('ActivityForm')}
      />
    </EmptyState>
  );
}
