import { iconOutline } from './iconOutline.js';
import * as icons from './icons.js';

test('every icon is made of shapes that can be drawn', () => {
  for (const icon of Object.values(icons)) {
    expect(iconOutline(icon)).toMatch(/^M[\d .,achlmqstvz-]+$/i);
  }
});

test.each([
  ['m9 18 6-6-6-6', 'M9 18l6-6-6-6'],
  ['m16.13 7.66-.81-4.05', 'M16.13 7.66l-.81-4.05'],
  ['m7.88 16.36.8 4', 'M7.88 16.36l.8 4'],
  ['m3 12h18', 'M3 12h18'],
])('a later path, %s, starts where it would alone', (d, drawn) => {
  const first = ['line', { x1: '1', y1: '2', x2: '3', y2: '4' }];
  expect(iconOutline({ node: [first, ['path', { d }]] })).toBe(`M1 2L3 4${drawn}`);
});
