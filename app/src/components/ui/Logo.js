import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/index.js';

/** Three rising strokes: three lines of a tercet, three sports. */
export function Logo({ size = 48 }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.accent} />
      <Path
        d="M25 72l5-18M44 72l8.6-31M63 72l12.2-44"
        stroke={colors.onAccent}
        strokeWidth={12}
        strokeLinecap="round"
      />
    </Svg>
  );
}
