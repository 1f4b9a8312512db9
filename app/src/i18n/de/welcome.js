export default {
  welcome: {
    name: 'Tercet',
    headline: 'Dein Coach bis zum ',
    headlineAccent: 'Wettkampf.',
    promise:
      'Ein Plan für dein Rennen und deine Woche, genaue Vorgaben für heute und Anpassungen, wenn etwas dazwischenkommt.',
    apple: 'Mit Apple fortfahren',
    google: 'Mit Google fortfahren',
  },
};
