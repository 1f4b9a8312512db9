import { groupBy } from 'es-toolkit';
import { Path } from 'react-native-svg';

function outlineOf({ x, y, width, height }, radius) {
  const r = Math.min(radius, width / 2, height / 2);
  const turn = (dx, dy) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const top = `M${x} ${y + r}${turn(1, -1)}H${x + width - r}${turn(1, 1)}`;
  return `${top}V${y + height - r}${turn(-1, 1)}H${x + r}${turn(-1, -1)}z`;
}

/** Rounded `{x, y, width, height, color}`, as one path for each colour: a shape is a native view. */
export const Bars = ({ bars, radius = 3 }) =>
  Object.entries(groupBy(bars, bar => bar.color)).map(([color, own]) => (
    <Path key={color} d={own.map(bar => outlineOf(bar, radius)).join('')} fill={color} />
  ));
