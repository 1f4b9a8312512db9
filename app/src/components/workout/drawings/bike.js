const wheel = x => `M${x} 51a15 15 0 1 0 .01 0`;

const RIDER = {
  scene: 'ground',
  gear: `${wheel(54)}${wheel(108)}M54 66 77 68 69 41M54 66 71 46 100 46 77 68M108 66 98 39 105 39M64 41 74 41`,
  head: [98, 13],
  near: 'M83 68 85 49 68 36 90 20 96 31 104 37',
  far: 'M68 36 78 53 71 67',
};

export const bike = {
  highCadence: {
    ...RIDER,
    marks: 'M24 36a11 11 0 1 1 11-11M24 42a17 17 0 0 1-17-17',
    arrows: [[35, 25, 35, 31]],
  },
  lowCadence: { ...RIDER, marks: 'M77 59a9 9 0 1 0 .01 0', arrows: [[134, 40, 134, 70]] },
  climb: { ...RIDER, tilt: -9, arrows: [[122, 38, 146, 38]] },
  sprint: {
    ...RIDER,
    head: [110, 16],
    near: 'M80 73 85 51 77 29 101 21 99 32 105 39',
    far: 'M77 29 90 44 75 61',
    arrows: [[124, 36, 152, 36]],
  },
  aero: {
    ...RIDER,
    head: [104, 23],
    near: 'M83 68 85 49 68 35 94 26 97 37 112 35',
    marks: 'M140 18Q100 2 56 22',
    arrows: [[56, 22, 48, 26]],
  },
  bottle: {
    ...RIDER,
    near: 'M83 68 85 49 68 36 90 20 103 28 111 19',
    far: `${RIDER.far}M90 20 96 31 104 37`,
    marks: 'M106 14 119 8 121 13 108 18z',
  },
  cornering: {
    gear: 'M14 82H84Q144 82 144 22V8M14 50H84Q112 50 112 22V8',
    marks: 'M26 69v10M34 69v10M42 69v10M50 74Q122 66 134 20',
    arrows: [[134, 20, 136, 13]],
    head: [98, 61],
  },
};
