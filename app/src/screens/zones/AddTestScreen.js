import { testTypeOfKind, thresholdOfTest, zoneKindOfTest } from '@tercet/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, DateField, Notice, Screen } from '../../components/ui/index.js';
import { useSaveTest } from '../../components/zones/useSaveTest.js';
import { poolUnitOf, zoneFigure } from '../../format/zoneFigures.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useHeldFormat } from '../../hooks/useHeldFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectLevelPlan, selectZoneSets } from '../../store/zones/index.js';
import { KindSegments } from './KindSegments.js';
import { MeasureField } from './MeasureField.js';
import { ProtocolCard } from './ProtocolCard.js';
import { readTest, testFields } from '../../format/zoneInput.js';
import { WayChips, WAYS } from './WayChips.js';

function Outcome({ test, format }) {
  const t = useTranslate();
  const kind = zoneKindOfTest(test);
  const { anchor } = useSelector(selectZoneSets)[kind];
  const [next, now] = [thresholdOfTest(test), anchor].map(
    value => zoneFigure(format, kind, value).text,
  );
  return (
    <Notice
      tone="success"
      title={t(`zones.thresholds.${kind}`)}
      message={t('zones.outcome', { next, now })}
    />
  );
}

export function AddTestScreen({ navigation, route: { params } }) {
  const t = useTranslate();
  const saveTest = useSaveTest();
  const today = useSelector(selectToday);
  const plan = useSelector(selectLevelPlan);
  const [type, setType] = useState(params?.type ?? 'ftp20');
  const [ways, setWays] = useState(plan && poolUnitOf(plan) === 'yd' ? { css: 'yards' } : {});
  const [date, setDate] = useState(params?.date < today ? params.date : today);
  const [texts, setTexts] = useState({});
  const [triedWay, setTriedWay] = useState(null);
  const hasInput = Object.values(texts).some(Boolean);
  const format = useHeldFormat(hasInput);
  const markSaved = useDiscardGuard(hasInput);

  const way = ways[type] ?? Object.keys(WAYS[type])[0];
  const given = WAYS[type][way];
  const fields = testFields(format, type, given);
  const { result, refusals } = readTest({ type, date, given, fields, texts }, today);
  const shownRefusals = triedWay === way ? refusals : {};

  async function save() {
    setTriedWay(way);
    if (!result || !(await saveTest(result))) return;
    markSaved();
    navigation.popTo('Zones', { kind: zoneKindOfTest(result) });
  }

  return (
    <Screen
      title={t('zones.addTest')}
      footer={<Button label={t('zones.saveTest')} onPress={save} />}
    >
      <KindSegments
        value={zoneKindOfTest({ type })}
        onChange={kind => setType(testTypeOfKind(kind))}
      />
      <WayChips type={type} value={way} onChange={chosen => setWays({ ...ways, [type]: chosen })} />
      {Object.entries(fields).map(([name, measure]) => (
        <MeasureField
          key={name}
          label={t(`zones.fields.${name}`)}
          placeholder={measure.isTime ? t('zones.timeShape') : undefined}
          measure={measure}
          refusal={shownRefusals[name]}
          value={texts[name] ?? ''}
          onChangeText={text => setTexts({ ...texts, [name]: text })}
        />
      ))}
      {result && <Outcome test={result} format={format} />}
      <DateField
        label={t('zones.testDate')}
        value={date}
        max={today}
        onChange={setDate}
        error={shownRefusals.date && t('refusals.testInFuture')}
      />
      <ProtocolCard protocol={given.distanceM ? 'race' : type} />
    </Screen>
  );
}
