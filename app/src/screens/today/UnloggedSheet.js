import { idsOf } from '@tercet/core';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { CheckRow } from '../../components/CheckRow.js';
import { Button, Group, Sheet } from '../../components/ui/index.js';
import { sessionLine } from '../../format/sessionLine.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { dismissSilence } from '../../store/training/index.js';

/** Marks at once those of a silence's `missed` sessions that were done after all. */
export function UnloggedSheet({ missed, onClose }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const [doneIds, setDoneIds] = useState([]);
  const count = doneIds.length;
  const isAll = count === missed.length;
  const [label, toast] = ['mark', 'marked'].map(key =>
    t(`training.silence.${key}${count ? '' : 'None'}`, { count }),
  );

  return (
    <Sheet title={t('training.silence.which')} onClose={onClose}>
      <Group>
        <CheckRow
          title={t('training.silence.all')}
          value={isAll}
          onChange={() => setDoneIds(isAll ? [] : idsOf(missed))}
        />
        {missed.map(session => (
          <CheckRow
            key={session.id}
            title={sessionTitle(session, t)}
            detail={`${format.date(session.date)} · ${sessionLine(session, { t, format })}`}
            value={doneIds.includes(session.id)}
            onChange={() => setDoneIds(xor(doneIds, [session.id]))}
          />
        ))}
      </Group>
      <Button
        variant={count ? 'primary' : 'secondary'}
        label={label}
        onPress={() => run(dismissSilence(doneIds), toast)}
      />
    </Sheet>
  );
}
