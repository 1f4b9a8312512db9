import { clamp } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useWidth } from '../../hooks/useWidth.js';
import { faded, useColors } from '../../theme/index.js';
import { Stack } from '../ui/index.js';
import { PhaseLegend } from './PhaseLegend.js';

const BAR_HEIGHT = 48;
const STEPS = { increment: 1, decrement: -1 };
const STEP_ACTIONS = Object.keys(STEPS).map(name => ({ name }));

const WeekBar = memo(function Bar({ phase, planned, done, isChosen }) {
  const colors = useColors();
  const color = isChosen ? colors.text : colors.phase[phase];
  const backgroundColor = faded(color, isChosen ? 0.75 : 0.5);
  return (
    <View style={styles.slot}>
      <View style={[styles.bar, { height: planned * BAR_HEIGHT, backgroundColor }]}>
        <View style={{ height: done * BAR_HEIGHT, backgroundColor: color }} />
      </View>
    </View>
  );
});

/** One control rather than a button a week: a year's bars are too thin to tap one by one. */
export function SeasonBars({ weeks, week, position, onChange }) {
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const index = weeks.indexOf(week);
  const mostS = Math.max(1, ...weeks.map(each => each.plannedS));

  const choose = wanted => onChange(weeks[clamp(wanted, 0, weeks.length - 1)].monday);
  const chooseAt = ({ x }) => choose(Math.floor((x / width) * weeks.length));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).failOffsetY([-12, 12]).onUpdate(chooseAt),
    Gesture.Tap().runOnJS(true).onStart(chooseAt),
  );

  return (
    <Stack gap={10}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('training.plan.season')}
          aria-valuemin={0}
          aria-valuemax={weeks.length - 1}
          aria-valuenow={index}
          aria-valuetext={position}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => choose(index + STEPS[nativeEvent.actionName])}
          onLayout={onLayout}
          style={styles.bars}
        >
          {weeks.map(({ monday, phase, plannedS, doneS }) => (
            <WeekBar
              key={monday}
              phase={phase}
              planned={plannedS / mostS}
              done={doneS / mostS}
              isChosen={monday === week.monday}
            />
          ))}
        </View>
      </GestureDetector>
      <PhaseLegend />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bars: { height: BAR_HEIGHT, flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '76%',
    minHeight: 3,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 3,
  },
});
