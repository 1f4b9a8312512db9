import { ACTIVITY_SPORTS } from '@tercet/core';
import { Keyboard } from 'react-native';
import { Button, Chips, Field, Screen, Text } from '../../../components/ui/index.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useRun } from '../../../hooks/useRun.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { saveManualEntry } from '../../../store/activities/index.js';
import { FigureFields } from './FigureFields.js';
import { StartFields } from './StartFields.js';
import { useEntryForm } from './useEntryForm.js';

export function ActivityFormScreen({ route, navigation }) {
  const t = useTranslate();
  const run = useRun();
  const form = useEntryForm(route.params ?? {});
  const markSaved = useDiscardGuard(form.hasInput);
  const sports = ACTIVITY_SPORTS.map(value => ({ value, label: t(`sports.${value}`) }));

  async function save() {
    // The keyboard could be covering the field that is at fault.
    Keyboard.dismiss();
    if (!form.check()) return;
    const { ok } = await run(saveManualEntry(form.entry, form.source), t('activities.form.saved'));
    if (!ok) return;
    markSaved();
    navigation.goBack();
  }
  return (
    <Screen
      title={form.source ? t('activities.form.edit') : t('activities.form.add')}
      footer={
        <>
          {form.faultyFields.length > 0 && (
            <Text variant="caption" tone="danger" center>
              {t('activities.form.check', {
                fields: form.faultyFields.map(field => t(`activities.form.${field}`)).join(', '),
              })}
            </Text>
          )}
          <Button label={t('common.save')} onPress={save} />
        </>
      }
    >
      <Field label={t('activities.form.sport')}>
        <Chips
          fill
          label={t('activities.form.sport')}
          options={sports}
          value={form.typed.sport}
          onChange={form.set('sport')}
        />
      </Field>
      <StartFields form={form} />
      <FigureFields form={form} />
    </Screen>
  );
}
