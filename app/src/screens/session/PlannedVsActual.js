import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { ActivityRow } from '../../components/activities/ActivityRow.js';
import { ComparisonCard } from '../../components/activities/ComparisonCard.js';
import { UnlinkOffer } from '../../components/activities/UnlinkOffer.js';
import { useLink } from '../../components/activities/useLink.js';
import { DebriefCard } from '../../components/debrief/DebriefCard.js';
import { FeelPicker } from '../../components/debrief/FeelPicker.js';
import { useDebrief } from '../../components/debrief/useDebrief.js';
import { Verdict } from '../../components/debrief/Verdict.js';
import { Link } from '../../components/ui/icons.js';
import { Button, Group, Sheet } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectLinkableActivities } from '../../store/training/index.js';

function LinkOffer({ session }) {
  const t = useTranslate();
  const link = useLink();
  const [choosing, setChoosing] = useState(false);
  const unmatched = useSelector(state => selectLinkableActivities(state, session), shallowEqual);
  if (!unmatched.length) return null;

  function choose(activity) {
    setChoosing(false);
    link(session, activity);
  }
  return (
    <>
      <Button
        small
        variant="secondary"
        icon={Link}
        label={t('activities.linkActivity')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t('activities.whichActivity')} onClose={() => setChoosing(false)}>
          <Group>
            {unmatched.map(activity => (
              <ActivityRow key={activity.id} activity={activity} onPress={() => choose(activity)} />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}

/** What was done beside what was planned, with the ways to correct the match. */
export function PlannedVsActual({ session }) {
  const t = useTranslate();
  const debrief = useDebrief(session);
  return (
    <>
      <Verdict session={session} debrief={debrief} />
      <FeelPicker session={session} />
      <DebriefCard session={session} debrief={debrief} />
      {session.activities.length > 0 && (
        <>
          <ComparisonCard session={session}>
            <UnlinkOffer session={session} />
          </ComparisonCard>
          <Group label={t('activities.recordedAs')}>
            {session.activities.map(activity => (
              <ActivityRow key={activity.id} activity={activity} />
            ))}
          </Group>
        </>
      )}
      {session.followed && <LinkOffer session={session} />}
    </>
  );
}
