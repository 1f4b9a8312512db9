import { useNavigation } from '@react-navigation/native';
import { testTypeOfKind, ZONE_KIND_OF_SPORT } from '@tercet/core';
import { Button, Notice, Stack } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';

export function EstimateNotice({ legs }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const sports = legs.filter(leg => leg.estimated).map(leg => leg.sport);
  if (sports.length === 0) return null;

  const addTest = () =>
    navigation.navigate('AddTest', { type: testTypeOfKind(ZONE_KIND_OF_SPORT[sports[0]]) });
  return (
    <Notice
      tone="warning"
      title={t('race.estimated.title')}
      message={t('race.estimated.message', {
        sports: sports.map(sport => t(`sports.${sport}`)).join(', '),
      })}
    >
      <Stack row>
        <Button small variant="secondary" label={t('zones.addTest')} onPress={addTest} />
      </Stack>
    </Notice>
  );
}
