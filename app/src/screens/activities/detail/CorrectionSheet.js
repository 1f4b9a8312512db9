import { useState } from 'react';
import { activityTitle } from '../../../components/activities/activityTitle.js';
import { Button, Sheet, TextField } from '../../../components/ui/index.js';
import { useRun } from '../../../hooks/useRun.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { correctActivity } from '../../../store/activities/index.js';
import { SportField } from '../SportField.js';

/** The sport and name of an imported activity. */
export function CorrectionSheet({ activity, onClose }) {
  const t = useTranslate();
  const run = useRun();
  const [sport, setSport] = useState(activity.sport);
  const [name, setName] = useState(activity.name ?? '');

  async function save() {
    const { ok } = await run(
      correctActivity(activity, { sport, name }),
      t('activities.form.saved'),
    );
    if (ok) onClose();
  }
  return (
    <Sheet title={t('activities.form.edit')} onClose={onClose}>
      <SportField value={sport} onChange={setSport} />
      <TextField
        label={t('activities.form.name')}
        placeholder={activityTitle({ ...activity, sport, name: null }, t)}
        hint={t('activities.form.onlyHere')}
        value={name}
        onChangeText={setName}
      />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
