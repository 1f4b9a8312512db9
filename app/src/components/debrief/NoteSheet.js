import { LONGEST_NOTE } from '@tercet/core';
import { useState } from 'react';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { saveNote } from '../../store/training/index.js';
import { Button, Sheet, TextField } from '../ui/index.js';

/** However the sheet is left, what was typed is saved. */
export function NoteSheet({ session, onClose }) {
  const t = useTranslate();
  const run = useRun();
  const [typed, setTyped] = useState(null);

  async function save() {
    if (typed === null || (await run(saveNote(session.id, typed), t('feel.noteSaved'))).ok)
      onClose();
  }

  return (
    <Sheet
      label={sessionTitle(session, t)}
      title={t('feel.question')}
      onClose={() => save().then(onClose)}
    >
      <TextField
        multiline
        autoCorrect
        autoFocus
        rows={4}
        label={t('feel.note')}
        placeholder={t('feel.notePlaceholder')}
        maxLength={LONGEST_NOTE}
        value={typed ?? session.note ?? ''}
        onChangeText={setTyped}
      />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
