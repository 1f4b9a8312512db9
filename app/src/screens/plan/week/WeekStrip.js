import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { Flag } from '../../../components/ui/icons.js';
import { Icon, Stack, Text, Touchable } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { RADIUS, themedStyles, TOUCH_SIZE, useColors } from '../../../theme/index.js';

const Day = memo(function Day({ day, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const { date, number, sessions, isToday, isRaceDay, isInPlan } = day;

  function dotOf({ sport, status }, index) {
    const color = ['planned', 'done'].includes(status) ? colors.sport[sport] : colors.track;
    return (
      <View
        key={index}
        style={[
          styles.dot,
          { borderColor: color },
          status === 'done' && { backgroundColor: color },
        ]}
      />
    );
  }

  return (
    <Touchable
      aria-label={format.date(date, 'long')}
      disabled={!isInPlan}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <Text variant="caption" tone="second" maxFontSizeMultiplier={1.2}>
        {format.date(date, 'weekdayShort')}
      </Text>
      {/* Android would make this view only once it has a colour, and without its radius. */}
      <View collapsable={false} style={[styles.circle, isToday && styles.today]}>
        <Text variant="button" tone={isToday ? 'onAccent' : 'main'} maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      </View>
      <View style={styles.dots}>
        {isRaceDay ? (
          <Icon of={Flag} size={12} strokeWidth={3} color={colors.accentText} />
        ) : (
          sessions.map(dotOf)
        )}
      </View>
    </Touchable>
  );
}, isEqual);

/** The week at a glance: a dot for each session, filled once it is done. */
export function WeekStrip({ days, onPress }) {
  return (
    <Stack row gap={0} style={useStyles().week}>
      {days.map(day => (
        <Day key={day.weekday} day={day} onPress={onPress} />
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  week: { alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH_SIZE },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  today: { backgroundColor: colors.accent },
  dots: { height: 12, flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 2 },
}));
