import { useSelector } from 'react-redux';
import { ResultRow } from '../../components/race/ResultRow.js';
import { SessionActions } from '../../components/training/SessionActions.js';
import { CalendarX, Lightbulb } from '../../components/ui/icons.js';
import {
  Button,
  Card,
  CardHeader,
  EmptyState,
  FurtherDown,
  HeroCard,
  Pill,
  Screen,
  SPORT_ICONS,
  Text,
} from '../../components/ui/index.js';
import { KeyTargets, WorkoutBlocks, WorkoutProfile } from '../../components/workout/index.js';
import { sessionTitle, textsOf } from '../../format/sessionTitle.js';
import { shownBlocks } from '../../format/shownBlocks.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectSession } from '../../store/training/index.js';
import { useColors } from '../../theme/index.js';
import { PlannedVsActual } from './PlannedVsActual.js';
import { SessionTools } from './SessionTools.js';
import { TestPrompt } from './TestPrompt.js';

const STATUS_TONES = { planned: 'accent', done: 'success', skipped: 'second', missed: 'danger' };

export function SessionScreen({ navigation, route }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const { isTall, fitsProfile } = useRoom();
  const session = useSelector(state => selectSession(state, route.params.sessionId));

  if (!session) {
    return (
      <Screen>
        <EmptyState
          icon={CalendarX}
          title={t('session.goneTitle')}
          message={t('session.goneMessage')}
        >
          <Button label={t('common.back')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  const { sport, intensity, excused } = session;
  const tint = colors.sport[sport];
  const purpose = <Text tone="second">{t(`${textsOf(session)}.purpose`)}</Text>;
  const profile = <WorkoutProfile blocks={shownBlocks(session)} height={isTall ? 88 : 48} />;
  const kind = `${t(`sports.${sport}`)} · ${t(`intensities.${intensity}`)}`;
  // On the shortest phones the card's header gives its room to Start.
  const hasHeader = fitsProfile || session.status !== 'planned' || Boolean(excused);
  const label = hasHeader
    ? format.date(session.date, 'long')
    : `${format.date(session.date)} · ${kind}`;
  return (
    <Screen
      label={label}
      title={sessionTitle(session, t)}
      actions={<SessionTools session={session} />}
    >
      {isTall && purpose}
      <HeroCard tint={tint}>
        {hasHeader && (
          <CardHeader icon={SPORT_ICONS[sport]} tint={tint} label={kind}>
            <Pill
              tone={STATUS_TONES[session.status]}
              label={t(excused ? `training.excused.${excused}` : `statuses.${session.status}`)}
            />
          </CardHeader>
        )}
        {fitsProfile && profile}
        <KeyTargets session={session} />
      </HeroCard>
      <SessionActions session={session} />
      {!isTall && purpose}
      {!fitsProfile && profile}
      {session.tuneUpId && <ResultRow raceId={session.tuneUpId} />}
      <PlannedVsActual session={session} />
      <WorkoutBlocks session={session} />
      <FurtherDown>
        <TestPrompt session={session} navigation={navigation} />
        <Card tint={colors.accent}>
          <CardHeader icon={Lightbulb} label={t('session.cues')} />
          <Text>{t(`${textsOf(session)}.cues`)}</Text>
        </Card>
      </FurtherDown>
    </Screen>
  );
}
