const JOGGER = {
  scene: 'ground',
  head: [85, 15],
  near: 'M83 24 79 49 90 62 85 79 91 80M82 28 73 37 81 44',
  far: 'M79 49 75 66 61 70M82 28 89 38 98 33',
};

export const run = {
  walk: {
    scene: 'ground',
    head: [82, 15],
    near: 'M81 24 79 50 87 65 92 80 97 78M81 28 74 38 72 49',
    far: 'M79 50 75 66 65 78 69 80M81 28 87 39 96 44',
  },
  jog: JOGGER,
  strides: {
    scene: 'ground',
    head: [90, 14],
    near: 'M86 23 79 47 96 52 92 68 98 71M85 27 71 30 69 42',
    far: 'M79 47 69 63 55 75 58 80M85 27 95 35 103 26',
    arrows: [[112, 46, 142, 46]],
  },
  quickFeet: { ...JOGGER, marks: 'M22 80q7-9 14 0q7-9 14 0M102 80q7-9 14 0q7-9 14 0q7-9 14 0' },
  hill: {
    scene: 'slope',
    head: [88, 9],
    near: 'M84 17 77 39 92 45 89 61 95 60M83 21 71 25 72 35',
    far: 'M77 39 71 55 60 67 65 69M83 21 92 29 100 22',
    arrows: [[112, 44, 140, 35]],
  },
};
