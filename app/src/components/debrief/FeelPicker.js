import { FEELS } from '@tercet/core';
import { useState } from 'react';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { saveFeel } from '../../store/training/index.js';
import { Pencil } from '../ui/icons.js';
import { Card, Chips, IconButton, Notice, Stack, Text } from '../ui/index.js';
import { NoteSheet } from './NoteSheet.js';
import { TimeOffButton } from './TimeOffButton.js';

function replyTo({ feel, intensity, test, tuneUpId, regular }) {
  if (test || tuneUpId || regular) return null;
  const replies = {
    hard: { easy: 'maybeFitter', tooHard: 'holdsStep' },
    easy: { tooHard: 'goSlower' },
  };
  return replies[intensity]?.[feel];
}

/** One optional tap and a note, for a session that is done. A second tap takes the answer back. */
export function FeelPicker({ session }) {
  const t = useTranslate();
  const run = useRun();
  const [isWriting, setIsWriting] = useState(false);
  const { id, feel, note } = session;
  const reply = replyTo(session);
  if (session.status !== 'done') return null;

  return (
    <Card testID="feel">
      <Stack row>
        <Text variant="button" grow>
          {t('feel.question')}
        </Text>
        <IconButton
          icon={Pencil}
          label={t(note ? 'feel.editNote' : 'feel.addNote')}
          onPress={() => setIsWriting(true)}
        />
      </Stack>
      <Chips
        fill
        label={t('feel.question')}
        options={FEELS.map(value => ({ value, label: t(`feel.answers.${value}`) }))}
        value={feel}
        onChange={chosen => run(saveFeel(id, chosen === feel ? null : chosen))}
      />
      {reply && <Text tone="second">{t(`feel.${reply}`)}</Text>}
      {feel === 'pain' && (
        <>
          <Notice tone="warning" message={t('feel.painAdvice')} />
          <TimeOffButton session={session} />
        </>
      )}
      {note && <Text>{note}</Text>}
      {isWriting && <NoteSheet session={session} onClose={() => setIsWriting(false)} />}
    </Card>
  );
}
