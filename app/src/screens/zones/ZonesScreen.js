import { testTypeOfKind, ZONE_KIND_OF_SPORT, zoneKindOfTest } from '@tercet/core';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useSelector } from 'react-redux';
import { BelowFold, Button, Group, Pill, Row, Screen } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectIsPremium } from '../../store/premium/index.js';
import {
  resetCustomZones,
  selectLevelPlan,
  selectTests,
  selectZoneSets,
} from '../../store/zones/index.js';
import { useIsTextLarge } from '../../theme/index.js';
import { KindSegments } from './KindSegments.js';
import { TestHistory } from './TestHistory.js';
import { ThresholdCard } from './ThresholdCard.js';
import { ZoneTable } from './ZoneTable.js';

function CustomZoneRows({ kind, custom, navigation }) {
  const t = useTranslate();
  const run = useRun();
  const isTextLarge = useIsTextLarge();
  const isPremium = useSelector(selectIsPremium);
  const hasStored = useSelector(state => kind in state.records.customZones);
  const edit = () =>
    isPremium
      ? navigation.navigate('EditZones', { kind })
      : navigation.navigate('Paywall', { reason: 'zones' });

  return (
    <Group hint={hasStored && !isPremium && t('zones.lapsed')}>
      <Row
        icon={SlidersHorizontal}
        title={t('zones.edit.title')}
        detail={!isPremium && isTextLarge && t('zones.premium')}
        onPress={edit}
      >
        {!isPremium && !isTextLarge && <Pill tone="accent" label={t('zones.premium')} />}
      </Row>
      {custom && (
        <Row
          icon={RotateCcw}
          title={t('zones.reset')}
          chevron={false}
          onPress={() => run(resetCustomZones(kind), t('zones.wasReset'))}
        />
      )}
    </Group>
  );
}

export function ZonesScreen({ navigation, route }) {
  const t = useTranslate();
  const plan = useSelector(selectLevelPlan);
  const kind = route.params?.kind ?? ZONE_KIND_OF_SPORT[plan?.type] ?? 'power';
  const zoneSet = useSelector(selectZoneSets)[kind];
  const tests = useSelector(selectTests).filter(test => zoneKindOfTest(test) === kind);
  const addTest = () => navigation.navigate('AddTest', { type: testTypeOfKind(kind) });

  return (
    <Screen
      title={t('zones.title')}
      footer={<Button icon={Plus} label={t('zones.addTest')} onPress={addTest} />}
    >
      <KindSegments value={kind} onChange={chosen => navigation.setParams({ kind: chosen })} />
      <ThresholdCard zoneSet={zoneSet} lastTest={tests[0]} plan={plan} />
      <ZoneTable {...zoneSet} />
      <BelowFold>
        <CustomZoneRows {...zoneSet} navigation={navigation} />
        {tests.length > 0 && <TestHistory key={kind} kind={kind} tests={tests} />}
      </BelowFold>
    </Screen>
  );
}
