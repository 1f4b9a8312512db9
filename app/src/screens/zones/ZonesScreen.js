import { isTriathlon, measurableZoneSets, testsOfZoneSet } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Plus, RotateCcw, SlidersHorizontal } from '../../components/ui/icons.js';
import { Button, Group, Pill, Row, Screen } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectIsPremium } from '../../store/premium/index.js';
import {
  resetCustomZones,
  selectLevelPlan,
  selectTests,
  selectThresholds,
  selectZoneSets,
} from '../../store/zones/index.js';
import { useIsTextLarge } from '../../theme/index.js';
import { KnownNumbersRow } from './KnownNumbersRow.js';
import { TestHistory } from './TestHistory.js';
import { ThresholdCard } from './ThresholdCard.js';
import { ZoneSetChoice } from './ZoneSetChoice.js';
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
      <KnownNumbersRow onPress={() => navigation.navigate('KnownNumbers')} />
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

function firstZoneSet(plan) {
  if (!plan) return 'power';
  if (isTriathlon(plan.type)) return plan.equipment?.powerMeter === false ? 'pace' : 'power';
  return measurableZoneSets(plan.type, plan.equipment)[0] ?? 'bikeHr';
}

export function ZonesScreen({ navigation, route }) {
  const t = useTranslate();
  const plan = useSelector(selectLevelPlan);
  const name = route.params?.zoneSet ?? firstZoneSet(plan);
  const zoneSet = useSelector(selectZoneSets)[name];
  const { kind } = zoneSet;
  const isEstimated = useSelector(selectThresholds).estimated[kind];
  const tests = testsOfZoneSet(useSelector(selectTests), name);
  const addTest = () => navigation.navigate('AddTest', { zoneSet: name });

  return (
    <Screen
      title={t('zones.title')}
      footer={<Button icon={Plus} label={t('zones.addTest')} onPress={addTest} />}
    >
      <ZoneSetChoice
        value={name}
        heartSport={plan?.type}
        onChange={chosen => navigation.setParams({ zoneSet: chosen })}
      />
      <ThresholdCard name={name} zoneSet={zoneSet} lastTest={tests[0]} isEstimated={isEstimated} />
      <ZoneTable {...zoneSet} />
      <CustomZoneRows {...zoneSet} navigation={navigation} />
      {tests.length > 0 && <TestHistory key={name} kind={kind} tests={tests} />}
    </Screen>
  );
}
