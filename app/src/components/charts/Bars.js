import { groupBy } from 'es-toolkit';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { roundedRect } from '../ui/roundedRect.js';

const Shapes = memo(Path);

const outlineOf = (bar, radius) =>
  roundedRect(bar, Math.min(radius, bar.width / 2, bar.height / 2));

/** Rounded `{x, y, width, height, color}`, as one path for each colour: a shape is a native view. */
export const Bars = ({ bars, radius = 3 }) =>
  Object.entries(groupBy(bars, bar => bar.color)).map(([color, own]) => (
    <Shapes key={color} d={own.map(bar => outlineOf(bar, radius)).join('')} fill={color} />
  ));
