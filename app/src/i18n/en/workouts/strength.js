export const strength = {
  strengthFoundation: {
    title: 'Foundation strength',
    purpose: 'Basic movements that make your body tougher for training.',
    cues: 'Move slowly and well. End each set with two good repetitions left.',
  },
  strengthSingleLeg: {
    title: 'Single-leg strength',
    purpose: 'Evens out left and right, and steadies hips and knees.',
    cues: 'Change sides halfway through each set. Keep the knee over the foot.',
  },
  strengthShoulders: {
    title: 'Shoulders and back',
    purpose: 'Protects your shoulders and holds your posture late in a race.',
    cues: 'A resistance band is enough. Keep your shoulders away from your ears.',
  },
  strengthCore: {
    title: 'Core and hips',
    purpose: 'A strong belly, back and hips keep you steady when you tire.',
    cues: 'Keep breathing, and stop a set when your back starts to sag.',
  },
};
