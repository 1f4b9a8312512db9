import { TEST_OF_ZONE_SET } from '@tercet/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, Screen, Text } from '../../components/ui/index.js';
import { KnownNumberFields } from '../../components/zones/KnownNumberFields.js';
import { useSaveTest } from '../../components/zones/useSaveTest.js';
import { readKnownNumbers } from '../../format/zoneInput.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useHeldFormat } from '../../hooks/useHeldFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';

export function KnownNumbersScreen({ navigation }) {
  const t = useTranslate();
  const saveTest = useSaveTest();
  const today = useSelector(selectToday);
  const [texts, setTexts] = useState({});
  const [hasTried, setHasTried] = useState(false);
  const typedSet = Object.keys(texts).find(name => texts[name].trim());
  const format = useHeldFormat(typedSet);
  const markSaved = useDiscardGuard(Boolean(typedSet));
  const { results, refusals } = readKnownNumbers(format, texts, today);

  async function save() {
    setHasTried(true);
    if (Object.keys(refusals).length > 0 || !(await saveTest(...results))) return;
    markSaved();
    navigation.popTo('Zones', { zoneSet: typedSet });
  }

  return (
    <Screen
      title={t('zones.known.title')}
      footer={<Button label={t('common.save')} disabled={!typedSet} onPress={save} />}
    >
      <Text tone="second">{t('zones.known.intro')}</Text>
      <KnownNumberFields
        names={Object.keys(TEST_OF_ZONE_SET)}
        format={format}
        texts={texts}
        refusals={hasTried ? refusals : {}}
        onChange={(name, text) => setTexts({ ...texts, [name]: text })}
      />
    </Screen>
  );
}
