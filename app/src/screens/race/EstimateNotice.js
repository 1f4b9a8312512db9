import { useNavigation } from '@react-navigation/native';
import { measurableZoneSets, ZONE_KIND_OF_SPORT } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Button, Notice, Stack } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectLevelPlan } from '../../store/zones/index.js';

export function EstimateNotice({ legs }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const { equipment } = useSelector(selectLevelPlan);
  const canTest = sport => measurableZoneSets(sport, equipment).includes(ZONE_KIND_OF_SPORT[sport]);
  const sports = legs.filter(leg => leg.estimated && canTest(leg.sport)).map(leg => leg.sport);
  if (sports.length === 0) return null;

  const addTest = () => navigation.navigate('AddTest', { zoneSet: ZONE_KIND_OF_SPORT[sports[0]] });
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
