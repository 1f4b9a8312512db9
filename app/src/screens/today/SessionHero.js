import { recordSchemas } from '@tercet/core';
import { isEqual, pick } from 'es-toolkit';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { memo, useDeferredValue } from 'react';
import { DebriefCard } from '../../components/debrief/DebriefCard.js';
import { FeelPicker } from '../../components/debrief/FeelPicker.js';
import { useDebrief } from '../../components/debrief/useDebrief.js';
import { Verdict } from '../../components/debrief/Verdict.js';
import { SessionActions } from '../../components/training/SessionActions.js';
import { ChevronRight, ListOrdered } from '../../components/ui/icons.js';
import {
  CardHeader,
  Disclosure,
  HeroCard,
  Icon,
  Pill,
  SPORT_ICONS,
  Stack,
  Text,
  Touchable,
} from '../../components/ui/index.js';
import { KeyTargets, WorkoutBlocks, WorkoutProfile } from '../../components/workout/index.js';
import { sessionTitle, textsOf } from '../../format/sessionTitle.js';
import { shownBlocks } from '../../format/shownBlocks.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { PALETTES, TOUCH_SIZE, useIsTextLarge } from '../../theme/index.js';

const colors = PALETTES.dark;
const TONES = { easy: 'success', moderate: 'warning', hard: 'danger' };
const WORKOUT_FIELDS = [...Object.keys(recordSchemas.session.shape), 'raceName'];

/** What is asked for, which stays as it is when the session is marked. */
const Workout = memo(function Workout(session) {
  const t = useTranslate();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const { isTall, fitsProfile } = useRoom();
  const { sport, intensity } = session;
  return (
    <>
      <CardHeader icon={SPORT_ICONS[sport]} tint={colors.sport[sport]} label={t(`sports.${sport}`)}>
        <Pill tone={TONES[intensity]} label={t(`intensities.${intensity}`)} />
      </CardHeader>
      <Touchable
        testID="open-session"
        style={styles.title}
        onPress={() => navigation.navigate('Session', { sessionId: session.id })}
      >
        <Stack row>
          <Stack grow gap={4}>
            <Text variant="sheetTitle">{sessionTitle(session, t)}</Text>
            {isTall && <Text tone="second">{t(`${textsOf(session)}.purpose`)}</Text>}
          </Stack>
          {!isTextLarge && <Icon of={ChevronRight} size={22} color={colors.secondText} />}
        </Stack>
      </Touchable>
      {fitsProfile && <WorkoutProfile blocks={shownBlocks(session)} height={isTall ? 56 : 40} />}
      <KeyTargets session={session} />
    </>
  );
}, isEqual);

/** A session's steps until it is done, and then how it went. */
const Below = memo(function Below({ session, debrief }) {
  const t = useTranslate();
  return (
    <>
      <FeelPicker session={session} />
      <DebriefCard session={session} debrief={debrief} />
      {session.status === 'planned' && shownBlocks(session).length > 1 && (
        <Disclosure icon={ListOrdered} tint={colors.sport[session.sport]} title={t('today.steps')}>
          <WorkoutBlocks session={session} />
        </Disclosure>
      )}
    </>
  );
});

export function SessionHero({ session }) {
  const debrief = useDebrief(session);
  // The card that was tapped answers first.
  const below = { session: useDeferredValue(session), debrief: useDeferredValue(debrief) };
  return (
    <>
      <HeroCard testID="today-session" tint={colors.sport[session.sport]}>
        <Workout {...pick(session, WORKOUT_FIELDS)} />
        <Verdict session={session} debrief={debrief} />
        <SessionActions session={session} />
      </HeroCard>
      <Below {...below} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_SIZE, justifyContent: 'center', marginVertical: -4 },
});
