import { scaleLinear } from 'd3-scale';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Legend } from '../../components/charts/index.js';
import { Stack } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useWidth } from '../../hooks/useWidth.js';
import { useColors } from '../../theme/index.js';

const HEIGHT = 22;
const TRACK = { y: 6, height: 10, rx: 5 };

/** Where the target lies against the predicted range, faster to the left. */
export function TargetScale({ targetS, fastS, slowS }) {
  const t = useTranslate();
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const x = scaleLinear(
    [Math.min(targetS, fastS), Math.max(targetS, slowS)],
    [width * 0.12, width * 0.88],
  );
  const items = [
    { label: t('race.target.title'), color: colors.text },
    { label: t('race.predicted'), color: colors.accentText },
  ];
  return (
    <Stack aria-hidden gap={4} onLayout={onLayout}>
      <Svg width={width} height={HEIGHT}>
        <Rect {...TRACK} width={width} fill={colors.inset} />
        <Rect {...TRACK} x={x(fastS)} width={x(slowS) - x(fastS)} fill={colors.accentText} />
        <Circle
          cx={x(targetS)}
          cy={HEIGHT / 2}
          r={9}
          fill={colors.text}
          stroke={colors.card}
          strokeWidth={3}
        />
      </Svg>
      <Legend items={items} />
    </Stack>
  );
}
