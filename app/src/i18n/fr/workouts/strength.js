export const strength = {
  strengthFoundation: {
    title: 'Renforcement de base',
    purpose: 'Des mouvements simples qui rendent le corps plus résistant.',
    cues: 'Bougez lentement et proprement. Gardez deux répétitions en réserve à chaque série.',
  },
  strengthSingleLeg: {
    title: 'Force sur une jambe',
    purpose: 'Équilibre gauche et droite, stabilise hanches et genoux.',
    cues: 'Changez de côté à mi-série. Gardez le genou au-dessus du pied.',
  },
  strengthShoulders: {
    title: 'Épaules et dos',
    purpose: 'Protège les épaules et maintient la posture en fin de course.',
    cues: 'Un élastique suffit. Gardez les épaules loin des oreilles.',
  },
  strengthCore: {
    title: 'Gainage et hanches',
    purpose: 'Un ventre, un dos et des hanches solides vous tiennent quand vient la fatigue.',
    cues: 'Continuez à respirer et arrêtez la série si le dos se creuse.',
  },
};
