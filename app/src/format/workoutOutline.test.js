import { keyBlock, sectionsOf } from './workoutOutline.js';

const block = (zone, minutes, more) => ({
  part: 'main',
  repeat: 1,
  zone,
  durationS: minutes * 60,
  ...more,
});
const warmUp = block('Z1', 10, { part: 'warmUp' });
const [easy, under, over] = [block('Z2', 30), block('Z4', 3), block('Z5', 1)];

test('a session is about its hardest real work, unless it is easy', () => {
  const blocks = [warmUp, easy, under, block('Z6', 0.25, { repeat: 6 })];
  expect(keyBlock({ blocks, intensity: 'moderate' })).toBe(under);
  expect(keyBlock({ blocks, intensity: 'easy' })).toBe(easy);
});

test('a sequence that comes round again is given once', () => {
  expect(sectionsOf([warmUp, easy, under, over, under, over, under, over, easy, over])).toEqual([
    { part: 'warmUp', rounds: 1, blocks: [warmUp] },
    { part: 'main', rounds: 1, blocks: [easy] },
    { part: 'main', rounds: 3, blocks: [under, over] },
    { part: 'main', rounds: 1, blocks: [easy, over] },
  ]);
});

test('a brick is set out by its legs', () => {
  const blocks = [
    { ...warmUp, sport: 'bike' },
    { ...easy, sport: 'bike' },
    { ...easy, sport: 'run' },
  ];
  expect(sectionsOf(blocks).map(({ sport }) => sport)).toEqual(['bike', 'run']);
});
