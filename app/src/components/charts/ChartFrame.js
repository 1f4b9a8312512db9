import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/index.js';
import { Text } from '../ui/index.js';
import { Scrubber } from './Scrubber.js';

const X_LABEL_WIDTH = 96;
const EDGE = 24;

const AxisLabel = ({ text, place }) => (
  <Text
    variant="caption"
    tone="second"
    numberOfLines={1}
    maxFontSizeMultiplier={1.15}
    style={[styles.label, place]}
  >
    {text}
  </Text>
);

const yPlace = (at, plot) => ({ top: at - 9, width: plot.labelWidth, textAlign: 'right' });

const xPlace = (at, plot) => ({
  top: plot.bottom + 6,
  width: X_LABEL_WIDTH,
  ...(at > plot.width - EDGE
    ? { right: 0, textAlign: 'right' }
    : { left: at - X_LABEL_WIDTH / 2, textAlign: 'center' }),
});

/** Grid, axes and scrubber around a chart's marks, which are its children. */
export function ChartFrame({ plot, xTicks, children, ...scrubber }) {
  const colors = useColors();
  const grid = plot.yTicks.map(({ at }) => `M${plot.left} ${at}H${plot.right}`).join('');
  return (
    <Scrubber {...scrubber} onLayout={plot.onLayout} style={{ height: plot.height }}>
      {plot.width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <Svg width={plot.width} height={plot.height}>
            <Path d={grid} stroke={colors.hairline} />
            {children}
          </Svg>
          {plot.yTicks.map(({ at, text }) => (
            <AxisLabel key={at} text={text} place={yPlace(at, plot)} />
          ))}
          {xTicks.map(({ at, text }) => (
            <AxisLabel key={at} text={text} place={xPlace(at, plot)} />
          ))}
        </View>
      )}
    </Scrubber>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute' },
});
