import { thresholdOfTest } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Button, DateField, Group, Notice, Screen } from '../../components/ui/index.js';
import { MeasureField } from '../../components/zones/MeasureField.js';
import { useSaveTest } from '../../components/zones/useSaveTest.js';
import { zoneFigure } from '../../format/zoneFigures.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectZoneSets } from '../../store/zones/index.js';
import { KnownNumbersRow } from './KnownNumbersRow.js';
import { ProtocolCard } from './ProtocolCard.js';
import { useTestForm } from './useTestForm.js';
import { WayChips } from './WayChips.js';
import { ZoneSetChoice } from './ZoneSetChoice.js';

function ResultFields({ entry, isOptional }) {
  const t = useTranslate();
  const plain = isOptional ? t('activities.form.optional') : undefined;
  return Object.entries(entry.fields).map(([name, measure]) => (
    <MeasureField
      key={name}
      label={t(`zones.fields.${name}`)}
      placeholder={measure.isTime ? t('zones.timeShape') : plain}
      hint={entry.isRecorded(name) && t('zones.fromRecording')}
      measure={measure}
      refusal={isOptional && !entry.texts[name] ? undefined : entry.refusals[name]}
      value={entry.texts[name]}
      onChangeText={text => entry.setText(name, text)}
    />
  ));
}

function Outcome({ entry: { name, result }, format }) {
  const t = useTranslate();
  const { kind, anchor } = useSelector(selectZoneSets)[name];
  const [next, now] = [thresholdOfTest(result), anchor].map(
    value => zoneFigure(format, kind, value).text,
  );
  return (
    <Notice
      tone="success"
      title={t(`zones.thresholds.${name}`)}
      message={t('zones.outcome', { next, now })}
    />
  );
}

export function AddTestScreen({ navigation, route }) {
  const t = useTranslate();
  const saveTest = useSaveTest();
  const today = useSelector(selectToday);
  const form = useTestForm(route.params ?? {});
  const markSaved = useDiscardGuard(form.hasInput);
  const { entry, heartEntry, filled } = form;
  const isOfRide =
    filled.length > 0 && filled.every(({ name }) => ['power', 'bikeHr'].includes(name));

  async function save() {
    const results = form.check();
    if (!results || !(await saveTest(...results))) return;
    markSaved();
    navigation.popTo('Zones', { zoneSet: (filled.includes(entry) ? entry : filled[0]).name });
  }

  return (
    <Screen
      title={t('zones.addTest')}
      footer={<Button label={t('zones.saveTest')} onPress={save} />}
    >
      <ZoneSetChoice
        value={entry.name}
        heartSport={isOfRide ? 'bike' : form.plan?.type}
        onChange={form.chooseZoneSet}
      />
      <WayChips type={entry.type} value={entry.way} onChange={form.chooseWay} />
      <ResultFields entry={entry} />
      {heartEntry && <ResultFields isOptional entry={heartEntry} />}
      {filled.map(
        each => each.result && <Outcome key={each.name} entry={each} format={form.format} />,
      )}
      <DateField
        label={t('zones.testDate')}
        value={form.date}
        max={today}
        onChange={form.setDate}
        error={entry.refusals.date && t('refusals.testInFuture')}
      />
      {!form.hasInput && (
        <Group>
          <KnownNumbersRow onPress={() => navigation.replace('KnownNumbers')} />
        </Group>
      )}
      <ProtocolCard protocol={entry.given.distanceM ? 'race' : entry.type} />
    </Screen>
  );
}
