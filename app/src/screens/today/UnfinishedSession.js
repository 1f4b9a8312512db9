import { useSelector } from 'react-redux';
import { BackToLive } from '../../components/training/MainActions.js';
import { CardHeader, HeroCard, Text } from '../../components/ui/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectLiveSession } from '../../store/live/index.js';
import { selectSessionsOn } from '../../store/training/index.js';

function selectUnfinished(state) {
  const session = selectLiveSession(state);
  const isTodays =
    session && selectSessionsOn(state, selectToday(state)).some(({ id }) => id === session.id);
  return isTodays ? undefined : session;
}

/** A session that was started, and that midnight or a change of plan has since taken off Today. */
export function UnfinishedSession() {
  const t = useTranslate();
  const session = useSelector(selectUnfinished);
  if (!session) return null;
  return (
    <HeroCard>
      <CardHeader label={t('live.underWay')} />
      <Text variant="section">{sessionTitle(session, t)}</Text>
      <BackToLive sessionId={session.id} />
    </HeroCard>
  );
}
