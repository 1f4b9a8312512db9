export const tuneUps = {
  tuneUpRun: {
    title: 'Testrennen Laufen',
    purpose: 'Übt den Wettkampf und zeigt, wo du beim Laufen stehst.',
    cues: 'Starte zurückhaltend. Trag dein Ergebnis danach als Lauftest ein.',
  },
  tuneUpBike: {
    title: 'Testrennen Rad',
    purpose: 'Übt Einteilung und Verpflegung im Feld.',
    cues: 'Fahr deine eigene Belastung, egal was die anderen tun.',
  },
  tuneUpSwim: {
    title: 'Testrennen Schwimmen',
    purpose: 'Übt Start und Kurs im Gedränge.',
    cues: 'Starte am Rand, wenn du freies Wasser willst. Peile selbst.',
  },
  tuneUpTriathlon: {
    title: 'Testtriathlon',
    purpose: 'Eine vollständige Probe von Rennmorgen, Wechseln und Einteilung.',
    cues: 'Mach alles wie im Hauptrennen und notiere, was du ändern würdest.',
  },
};
