export default {
  welcome: {
    name: 'Tercet',
    headline: 'Votre coach jusqu’au ',
    headlineAccent: 'jour\u00a0J.',
    promise:
      'Un plan fait pour votre course et votre semaine, des cibles précises chaque jour, et des ajustements quand la vie s’en mêle.',
    apple: 'Continuer avec Apple',
    google: 'Continuer avec Google',
  },
};
