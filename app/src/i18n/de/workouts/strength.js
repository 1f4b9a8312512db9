export const strength = {
  strengthFoundation: {
    title: 'Grundkraft',
    purpose: 'Einfache Übungen machen deinen Körper robuster fürs Training.',
    cues: 'Beweg dich langsam und sauber. Lass in jedem Satz zwei Wiederholungen übrig.',
  },
  strengthSingleLeg: {
    title: 'Kraft auf einem Bein',
    purpose: 'Gleicht links und rechts an und stabilisiert Hüfte und Knie.',
    cues: 'Wechsle nach der Hälfte jedes Satzes die Seite. Das Knie bleibt über dem Fuß.',
  },
  strengthShoulders: {
    title: 'Schultern und Rücken',
    purpose: 'Schützt die Schultern und hält dich spät im Rennen aufrecht.',
    cues: 'Ein Widerstandsband genügt. Zieh die Schultern weg von den Ohren.',
  },
  strengthCore: {
    title: 'Rumpf und Hüfte',
    purpose: 'Kraft in Bauch, Rücken und Hüfte hält dich stabil, wenn du müde wirst.',
    cues: 'Atme weiter und beende den Satz, wenn der Rücken durchhängt.',
  },
};
