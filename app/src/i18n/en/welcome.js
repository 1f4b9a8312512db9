export default {
  welcome: {
    name: 'Tercet',
    headline: 'Your coach, all the way to ',
    headlineAccent: 'race day.',
    promise:
      'A plan for your race and your week, exact targets for today, and changes when life gets in the way.',
    apple: 'Continue with Apple',
    google: 'Continue with Google',
  },
};
