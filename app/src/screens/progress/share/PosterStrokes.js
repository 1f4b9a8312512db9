import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { selectWeeklyLoad } from '../../../store/progress/index.js';

const [WIDTH, HEIGHT, THICKNESS] = [320, 104, 13];
const SLANT = 0.28;
const RISE = HEIGHT - THICKNESS;

/** Twelve weeks of load over what was planned, leaning like the strokes of the logo. */
export function PosterStrokes({ color }) {
  const weeks = useSelector(selectWeeklyLoad);
  const highest = Math.max(1, ...weeks.flatMap(week => [week.load, week.plannedLoad]));
  const step = (WIDTH - THICKNESS - RISE * SLANT) / (weeks.length - 1);

  function stroke(load, index) {
    const rise = (RISE * load) / highest;
    return `M${THICKNESS / 2 + index * step} ${HEIGHT - THICKNESS / 2}l${rise * SLANT} ${-rise}`;
  }
  const planned = weeks.map((week, index) => stroke(week.plannedLoad, index)).join('');
  const done = weeks.map((week, index) => (week.load ? stroke(week.load, index) : '')).join('');
  const pen = { stroke: color, strokeWidth: THICKNESS, strokeLinecap: 'round' };

  return (
    <View aria-hidden style={styles.strokes}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path {...pen} d={planned} strokeOpacity={0.25} />
        <Path {...pen} d={done} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strokes: { height: HEIGHT, flexShrink: 1 },
});
