import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { ComparisonCard } from '../../../components/activities/ComparisonCard.js';
import { UnlinkOffer } from '../../../components/activities/UnlinkOffer.js';
import { useLink } from '../../../components/activities/useLink.js';
import { Button, Group, Row, SportTile } from '../../../components/ui/index.js';
import { sessionTitle } from '../../../format/sessionTitle.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectLinkableSessions, selectSessionOfActivity } from '../../../store/training/index.js';
import { useIsTextLarge } from '../../../theme/index.js';

function SessionRow({ session, ...row }) {
  const t = useTranslate();
  const format = useFormat();
  const isTextLarge = useIsTextLarge();
  const length = format.duration(session.plannedDurationS).text;
  return (
    <Row
      leading={!isTextLarge && <SportTile sport={session.sport} />}
      title={sessionTitle(session, t)}
      detail={`${format.date(session.date)} · ${length} · ${t(`statuses.${session.status}`)}`}
      {...row}
    />
  );
}

function LinkOffer({ session, onLink }) {
  const t = useTranslate();
  const label = t('activities.link');
  if (useIsTextLarge()) return <SessionRow session={session} value={label} onPress={onLink} />;
  return (
    <SessionRow session={session}>
      <Button small variant="secondary" label={label} onPress={onLink} />
    </SessionRow>
  );
}

/** The session that an activity counts for or, without one, those around its day that it could. */
export function LinkedSession({ activity }) {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const link = useLink();
  const linked = useSelector(state => selectSessionOfActivity(state, activity));
  const near = useSelector(state => selectLinkableSessions(state, activity), shallowEqual);

  if (linked) {
    return (
      <>
        <Group label={t('activities.linkedSession')}>
          <SessionRow
            testID="linked-session"
            session={linked}
            onPress={() => navigate('Session', { sessionId: linked.id })}
          />
        </Group>
        <ComparisonCard session={linked}>
          <UnlinkOffer session={linked} activity={activity} />
        </ComparisonCard>
      </>
    );
  }
  if (!near.length) return null;
  return (
    <Group label={t('activities.plannedThatDay')} hint={t('activities.unplanned')}>
      {near.map(session => (
        <LinkOffer key={session.id} session={session} onLink={() => link(session, activity)} />
      ))}
    </Group>
  );
}
