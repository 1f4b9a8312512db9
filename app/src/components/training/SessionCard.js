import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { RADIUS, themedStyles, useColors, useIsTextLarge } from '../../theme/index.js';
import { Check, ChevronRight } from '../ui/icons.js';
import { Icon, Pill, Stack, Text, Touchable } from '../ui/index.js';

function Outcome({ status, label }) {
  const colors = useColors();
  if (status === 'planned') return <Icon of={ChevronRight} size={18} color={colors.secondText} />;
  if (status === 'done')
    return <Icon of={Check} size={20} strokeWidth={3} color={colors.successText} />;
  return <Pill label={label} tone={status === 'missed' ? 'danger' : 'second'} />;
}

/** Opens the session, unless `isDragging()`: a mouse that lets go of a card also clicks it. */
export function SessionCard({ session, isDragging, style, children, ...props }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const format = useFormat();
  const colors = useColors();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { id, sport, status, excused, intensity } = session;

  const title = sessionTitle(session, t);
  const workout = t(`workouts.${session.title}.title`);
  const kind = title === workout ? t(`sports.${sport}`) : workout;
  const duration = format.duration(status === 'done' ? session.doneS : session.plannedDurationS);
  const detail = `${kind} · ${duration.text} · `;
  const effort = t(`intensities.${intensity}`);
  const outcome = excused ? t(`training.excused.${excused}`) : t(`statuses.${status}`);
  const isOver = status === 'skipped' || status === 'missed';

  return (
    <Touchable
      testID="session-card"
      aria-label={`${title}, ${detail}${effort}, ${outcome}`}
      onPress={() => isDragging?.() || navigation.navigate('Session', { sessionId: id })}
      style={[styles.card, style]}
      {...props}
    >
      <View
        style={[styles.edge, { backgroundColor: isOver ? colors.track : colors.sport[sport] }]}
      />
      <Stack row wrap grow gap={6}>
        <Stack gap={1} style={[styles.words, isTextLarge && styles.largeWords]}>
          <Text variant="rowTitle" tone={isOver ? 'second' : 'main'}>
            {title}
          </Text>
          <Text variant="caption" tone="second">
            {detail}
            <Text
              variant="caption"
              tone="second"
              style={intensity === 'hard' && !isOver && styles.hard}
            >
              {effort}
            </Text>
          </Text>
        </Stack>
        <Outcome status={status} label={outcome} />
      </Stack>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  edge: { width: 5, alignSelf: 'stretch', borderRadius: 3 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  largeWords: { flexBasis: '80%' },
  hard: { fontWeight: '700', color: colors.text },
}));
