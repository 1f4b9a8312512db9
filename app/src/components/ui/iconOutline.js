import { mapValues, memoize } from 'es-toolkit';
import { roundedRect } from './roundedRect.js';

const RELATIVE_START = /^m ?(-?\d*\.?\d+)[ ,]?(-?\d*\.?\d+) ?([a-zA-Z])?/;

const SHAPES = {
  // After another shape, a relative start would count from where that one ended.
  path: ({ d }) => d.replace(RELATIVE_START, (_, x, y, next = 'l') => `M${x} ${y}${next}`),
  line: ({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`,
  circle: ({ cx, cy, r }) =>
    `M${cx - r} ${cy}a${r} ${r} 0 0 1 ${2 * r} 0a${r} ${r} 0 0 1 ${-2 * r} 0z`,
  rect: ({ rx, ...box }) => roundedRect(mapValues(box, Number), Number(rx)),
};

/** All of an icon's shapes as one SVG path. */
export const iconOutline = memoize(({ node }) =>
  node.map(([shape, attributes]) => SHAPES[shape](attributes)).join(''),
);
