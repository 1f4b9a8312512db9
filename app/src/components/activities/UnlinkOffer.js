import { isDoubtfulMatch } from '@tercet/core';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { unlinkActivity } from '../../store/training/index.js';
import { Unlink } from '../ui/icons.js';
import { Button, Notice } from '../ui/index.js';

/** Parts a session from one activity, or from all. It speaks up when the match looks wrong. */
export function UnlinkOffer({ session, activity }) {
  const t = useTranslate();
  const run = useRun();
  const unlink = () => run(unlinkActivity(session.id, activity), t('activities.unlinked'));
  if (!isDoubtfulMatch(session, session.activities)) {
    return (
      <Button small variant="plain" icon={Unlink} label={t('activities.unlink')} onPress={unlink} />
    );
  }
  return (
    <Notice tone="warning" message={t('activities.doubtful')}>
      <Button small variant="secondary" label={t('activities.notThisSession')} onPress={unlink} />
    </Notice>
  );
}
