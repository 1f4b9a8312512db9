import { judgeFinish } from '@tercet/core';
import { useState } from 'react';
import { MinutesSheet } from '../../components/training/ActualTimeSheet.js';
import { Flag } from '../../components/ui/icons.js';
import { Button, useConfirm } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { discardSession, finishSession } from '../../store/live/index.js';
import { useIsTextLarge } from '../../theme/index.js';

export function FinishButton({ session, reading, onLeave }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const confirm = useConfirm();
  const isTextLarge = useIsTextLarge();
  const [asksMinutes, setAsksMinutes] = useState(false);
  const verdict = judgeFinish(reading, session);
  const elapsedS = Math.round(reading.elapsedMs / 1000);
  const duration = format.duration(elapsedS).text;

  const save = durationS => run(finishSession(durationS));
  async function discard() {
    onLeave();
    await run(discardSession());
  }

  async function finish() {
    if (verdict === 'complete') return save(elapsedS);
    if (verdict === 'forgotten') return setAsksMinutes(true);
    const choice = await confirm({
      title: t(`live.${verdict}.title`),
      message: t(`live.${verdict}.message`),
      cancelLabel: t('live.keepGoing'),
      choices: [
        ...(verdict === 'early' ? [{ value: 'save', label: t('live.save', { duration }) }] : []),
        { value: 'discard', label: t('live.discard'), variant: 'danger' },
      ],
    });
    return choice && (choice === 'save' ? save(elapsedS) : discard());
  }

  return (
    <>
      <Button
        grow
        small={session.sport !== 'swim' && !reading.isOver}
        variant={verdict === 'complete' || reading.isOver ? 'primary' : 'secondary'}
        icon={isTextLarge ? undefined : Flag}
        label={t('live.finish')}
        onPress={finish}
      />
      {asksMinutes && (
        <MinutesSheet
          dark
          session={session}
          suggestedS={session.plannedDurationS}
          hint={t('live.forgotten', { duration })}
          onSave={save}
          onClose={() => setAsksMinutes(false)}
        >
          <Button variant="danger" label={t('live.discard')} onPress={discard} />
        </MinutesSheet>
      )}
    </>
  );
}
