import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ActivityRow } from '../../../components/activities/ActivityRow.js';
import { Merge } from '../../../components/ui/icons.js';
import { Button, Group, Sheet } from '../../../components/ui/index.js';
import { useRun } from '../../../hooks/useRun.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { mergeActivities, selectActivitiesBetween } from '../../../store/activities/index.js';

/** Merges an activity with another of its day and sport. */
export function MergeOffer({ activity }) {
  const t = useTranslate();
  const run = useRun();
  const [isChoosing, setIsChoosing] = useState(false);
  const { id, sport, localDate } = activity;
  const others = useSelector(state => selectActivitiesBetween(state, localDate, localDate)).filter(
    other => other.id !== id && other.sport === sport,
  );
  if (others.length === 0) return null;

  function merge(other) {
    setIsChoosing(false);
    run(mergeActivities([activity, other]), t('merging.merged'));
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={Merge}
        label={t('merging.mergeWith')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('merging.which')} onClose={() => setIsChoosing(false)}>
          <Group>
            {others.map(other => (
              <ActivityRow key={other.id} activity={other} onPress={() => merge(other)} />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
