import Svg, { Path } from 'react-native-svg';
import { iconOutline } from './iconOutline.js';

/** One of `icons.js`. Lucide's own components make a native view for each of an icon's shapes. */
export function Icon({ of: icon, size, strokeWidth = 2, color, style }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={style}>
      <Path
        d={iconOutline(icon)}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
