import { StyleSheet, View } from 'react-native';
import { WorkoutProfile } from '../../components/workout/index.js';
import { profileBars } from '../../format/profileBars.js';
import { useWidth } from '../../hooks/useWidth.js';
import { faded, PALETTES } from '../../theme/index.js';

const HEIGHT = 48;

/** The whole session's profile, dimmed up to where the athlete is. */
export function LiveProfile({ blocks, steps, reading: { index, inStepMs } }) {
  const [width, onLayout] = useWidth();
  const barsBehind = steps.slice(0, index).filter(({ kind }) => kind !== 'transition').length;
  const bar = profileBars(blocks, { width, height: HEIGHT })[barsBehind];
  const lengthS = steps[index]?.durationS;
  const share = lengthS ? Math.min(1, inStepMs / 1000 / lengthS) : 0;
  return (
    <View onLayout={onLayout}>
      <WorkoutProfile blocks={blocks} height={HEIGHT} />
      <View style={[styles.behind, { width: bar ? bar.x + share * bar.width : width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  behind: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRightWidth: 2,
    borderColor: PALETTES.dark.text,
    backgroundColor: faded(PALETTES.dark.page, 0.65),
    pointerEvents: 'none',
  },
});
