import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useWidth } from '../../hooks/useWidth.js';
import { faded, useColors } from '../../theme/index.js';
import { Scrubber } from '../charts/Scrubber.js';
import { Stack } from '../ui/index.js';
import { PhaseLegend } from './PhaseLegend.js';

const BAR_HEIGHT = 48;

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
  const t = useTranslate();
  const [width, onLayout] = useWidth();
  const mostS = Math.max(1, ...weeks.map(each => each.plannedS));

  return (
    <Stack gap={10}>
      <Scrubber
        label={t('training.plan.season')}
        count={weeks.length}
        selected={weeks.indexOf(week)}
        valueText={position}
        indexAt={x => Math.floor((x / width) * weeks.length)}
        onSelect={index => onChange(weeks[index].monday)}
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
      </Scrubber>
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
