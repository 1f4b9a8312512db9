const circuit = (phases, exercises) => ({
  kind: 'easy',
  phases,
  frameLabel: 'mobility',
  steps: ['30s Z2 r60s', '40s Z2 r50s', '45s Z2 r45s'].map(timing =>
    exercises.map(exercise => `*x${timing} ${exercise}`).join(', '),
  ),
});

export const strength = {
  strengthFoundation: circuit(['base'], ['squat', 'pushUp', 'gluteBridge', 'row', 'plank']),
  strengthSingleLeg: circuit(
    ['base', 'build'],
    ['splitSquat', 'singleLegDeadlift', 'stepUp', 'calfRaise', 'sidePlank'],
  ),
  strengthShoulders: circuit(
    ['base', 'build', 'peak'],
    ['row', 'pushUp', 'bandPullApart', 'birdDog', 'plank'],
  ),
  strengthCore: circuit(
    ['base', 'build', 'peak'],
    ['deadBug', 'sidePlank', 'gluteBridge', 'birdDog', 'calfRaise'],
  ),
};
