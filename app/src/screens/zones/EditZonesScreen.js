import { ZONES } from '@tercet/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, Screen, Text } from '../../components/ui/index.js';
import { MeasureField } from '../../components/zones/MeasureField.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useHeldFormat } from '../../hooks/useHeldFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { saveCustomZones, selectZoneSets } from '../../store/zones/index.js';
import { boundFields, readBounds } from '../../format/zoneInput.js';

export function EditZonesScreen({ navigation, route }) {
  const t = useTranslate();
  const run = useRun();
  const { kind } = route.params;
  const zoneSet = useSelector(selectZoneSets)[kind];
  const [edits, setEdits] = useState({});
  const [hasTried, setHasTried] = useState(false);
  const isEdited = Object.keys(edits).length > 0;
  const format = useHeldFormat(isEdited);
  const markSaved = useDiscardGuard(isEdited);

  const fields = boundFields(format, zoneSet);
  const texts = fields.map(({ show }, index) => edits[index] ?? show(zoneSet.bounds[index]).value);
  const { result, refusals } = readBounds(kind, fields, texts);

  async function save() {
    setHasTried(true);
    if (!result || !(await run(saveCustomZones(kind, result), t('zones.edit.saved'))).ok) return;
    markSaved();
    navigation.goBack();
  }

  return (
    <Screen
      label={t(`zones.kinds.${kind}`)}
      title={t('zones.edit.title')}
      footer={<Button label={t('common.save')} disabled={!isEdited} onPress={save} />}
    >
      <Text tone="second">{t('zones.edit.intro')}</Text>
      {ZONES.slice(1).map((zone, index) => (
        <MeasureField
          key={zone}
          label={t('zones.edit.startsAt', { zone, name: t(`zones.names.${zone}`) })}
          measure={fields[index]}
          refusal={hasTried ? refusals[index] : undefined}
          value={texts[index]}
          onChangeText={text => setEdits({ ...edits, [index]: text })}
        />
      ))}
    </Screen>
  );
}
