import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import { activityTitle } from '../../../components/activities/activityTitle.js';
import { Button, Screen, Text, useConfirm } from '../../../components/ui/index.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useRun } from '../../../hooks/useRun.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { saveManualEntry, selectTwinOfEntry } from '../../../store/activities/index.js';
import { SportField } from '../SportField.js';
import { FigureFields } from './FigureFields.js';
import { StartFields } from './StartFields.js';
import { useEntryForm } from './useEntryForm.js';

/** Asks whether an entry is a workout that is already there. False if the athlete goes on editing. */
function useTwinQuestion() {
  const t = useTranslate();
  const format = useFormat();
  const confirm = useConfirm();
  const store = useStore();
  return ({ entry, source }) => {
    const twin = selectTwinOfEntry(store.getState(), entry, source);
    if (!twin) return {};
    return confirm({
      title: t('merging.question'),
      message: t('merging.resembles', {
        title: activityTitle(twin, t),
        duration: format.duration(twin.durationS).text,
        provider: t(`activities.providers.${twin.sources[0].provider}`),
      }),
      choices: [
        { label: t('merging.keepBoth'), value: { isSame: false } },
        { label: t('merging.merge'), value: { isSame: true }, variant: 'secondary' },
      ],
      cancelLabel: t('common.keepEditing'),
    });
  };
}

export function ActivityFormScreen({ route, navigation }) {
  const t = useTranslate();
  const run = useRun();
  const askAboutTwin = useTwinQuestion();
  const form = useEntryForm(route.params ?? {});
  const markSaved = useDiscardGuard(form.hasInput);

  async function save() {
    // The keyboard could be covering the field that is at fault.
    Keyboard.dismiss();
    if (!form.check()) return;
    const answer = await askAboutTwin(form);
    if (!answer) return;
    const { ok } = await run(
      saveManualEntry(form.entry, form.source, answer),
      t('activities.form.saved'),
    );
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
      <SportField value={form.typed.sport} onChange={form.chooseSport} />
      <StartFields form={form} />
      <FigureFields form={form} />
    </Screen>
  );
}
