const LEG = 'M100 41 68 43 50 44 32 41';
const FAR_LEG = 'M68 43 51 49 34 53';
const REACH = 'M98 43 116 48 135 47';
const HIGH_ELBOW = 'M98 40 91 22 104 27';

const FLOAT = { scene: 'water', head: [109, 38], near: LEG + REACH, far: FAR_LEG };
const CRAWL = { ...FLOAT, near: LEG + HIGH_ELBOW, far: FAR_LEG + REACH };
const KICKS = [
  [22, 45, 22, 35],
  [22, 49, 22, 59],
];
const ON_SIDE = { ...FLOAT, near: `${LEG}M98 39 84 34 69 36`, far: FAR_LEG + REACH, arrows: KICKS };
const LOOKING = {
  scene: 'water',
  head: [108, 31],
  near: 'M100 39 69 47 51 50 33 49M98 41 116 46 134 46',
  far: 'M69 47 52 55 36 60M98 39 84 24 74 31',
  arrows: [[119, 29, 135, 27]],
};

export const swim = {
  bubbles: {
    scene: 'water',
    head: [103, 39],
    near: 'M94 37 72 48 76 66 72 84M93 38 104 52 120 50',
    far: 'M72 48 68 67 60 83',
    marks: 'M116 39a2 2 0 1 0 .01 0M124 29a2.5 2.5 0 1 0 .01 0M132 18a3 3 0 1 0 .01 0',
  },
  backKick: {
    ...FLOAT,
    head: [109, 35],
    near: 'M100 39 68 42 50 37 32 41M98 41 85 48 70 50',
    far: 'M68 42 51 46 34 53',
    marks: 'M109 24v-6M101 25l-3-5M117 25l3-5',
    arrows: KICKS,
  },
  glide: {
    scene: 'water',
    gear: 'M18 22V86',
    head: [100, 54],
    near: 'M24 52 60 52 91 51 108 46 126 48',
    arrows: [[84, 70, 132, 70]],
  },
  relaxed: CRAWL,
  kick: {
    ...FLOAT,
    head: [106, 32],
    near: `${LEG}M98 42 114 42 130 36`,
    marks: 'M124 33h26v5h-26z',
    arrows: KICKS,
  },
  sideKick: ON_SIDE,
  sixKickSwitch: {
    ...ON_SIDE,
    marks: 'M36 68v6M43 68v6M50 68v6M57 68v6M64 68v6M71 68v6M76 26Q102 2 128 26',
    arrows: [[128, 26, 133, 31]],
  },
  catchUp: { ...CRAWL, near: `${LEG}M98 40 106 23 122 28`, arrows: [[128, 28, 137, 40]] },
  singleArm: { ...CRAWL, near: `${LEG}M98 42 104 55 98 69`, arrows: [[88, 68, 64, 62]] },
  scull: {
    ...FLOAT,
    near: `${LEG}M98 43 116 48 128 58`,
    far: `${FAR_LEG}M98 43 120 45 136 52`,
    marks: 'M132 68c16-14 16 14 0 0s-16 14 0 0',
  },
  fist: {
    ...CRAWL,
    near: `${LEG}M98 42 111 52 110 66`,
    marks: 'M110 63a5 5 0 1 0 .01 0',
    arrows: [[100, 62, 76, 62]],
  },
  fingertipDrag: {
    ...CRAWL,
    near: `${LEG}M98 40 86 19 88 34`,
    marks: 'M64 32h3M72 32h3M80 32h2',
    arrows: [[98, 22, 122, 22]],
  },
  otherStroke: {
    ...FLOAT,
    head: [109, 36],
    near: 'M100 40 68 42 50 38 32 42M97 39 97 24 99 8',
    far: 'M68 42 51 46 34 53M98 42 92 54 80 52',
    marks: 'M108 9q16 4 22 16',
    arrows: [[130, 25, 132, 30]],
  },
  countStrokes: {
    ...CRAWL,
    marks: 'M66 63v14M73 63v14M80 63v14M87 63v14M61 74l31-8M100 63v14M107 63v14',
  },
  pull: { ...CRAWL, far: REACH, marks: 'M58 33a4.5 4.5 0 1 0 .01 0M58 45a4.5 4.5 0 1 0 .01 0' },
  bilateral: {
    ...CRAWL,
    marks:
      'M44 65a5 5 0 1 0 .01 0M58 65v10M68 65v10M82 65a5 5 0 1 0 .01 0M96 65v10M106 65v10M120 65a5 5 0 1 0 .01 0',
  },
  negativeSplit: {
    ...CRAWL,
    arrows: [
      [28, 70, 74, 70],
      [86, 70, 126, 70],
      [126, 70, 134, 70],
    ],
  },
  build: {
    ...CRAWL,
    arrows: [
      [24, 70, 38, 70],
      [48, 70, 76, 70],
      [86, 70, 138, 70],
    ],
  },
  headUp: { ...LOOKING, head: [106, 28], arrows: [[118, 26, 140, 26]] },
  sighting: { ...LOOKING, marks: 'M140 35l7-16 7 16z' },
  buoyTurn: {
    ...CRAWL,
    gear: 'M154 22V86',
    marks: 'M124 57c22 0 22 18 0 18',
    arrows: [[124, 75, 92, 75]],
  },
  deepStart: {
    scene: 'water',
    head: [70, 28],
    near: 'M68 37 62 58 74 67 66 81M68 40 80 46 93 43',
    far: 'M62 58 52 69 41 75M68 40 56 45 44 42',
    arrows: [[104, 50, 140, 50]],
  },
};
