export const bike = {
  bikeRecovery: {
    title: 'Lockeres Ausrollen',
    purpose: 'Durchblutet müde Beine und verlangt nichts von ihnen.',
    cues: 'Kleiner Gang, flache Strecke, kaum Druck auf dem Pedal.',
  },
  bikeEndurance: {
    title: 'Grundlagenfahrt',
    purpose: 'Ruhiges, gleichmäßiges Fahren lehrt deinen Körper, länger durchzuhalten.',
    cues: 'Halte gleichmäßigen Druck auf dem Pedal und lass es selten rollen.',
  },
  bikeCadence: {
    title: 'Trittfrequenz',
    purpose: 'Schnelles Treten im leichten Gang macht deinen Tritt flüssiger.',
    cues: 'Kurble im leichten Gang mit 100 bis 110 U/min. Nimm heraus, wenn du im Sattel hüpfst.',
  },
  bikeSkills: {
    title: 'Fahrtechnik',
    purpose: 'Wer sicher Kurven fährt und trinkt, spart Zeit und stürzt seltener.',
    cues: 'Übe abseits des Verkehrs. Bremse vor der Kurve und schau zum Ausgang.',
  },
  bikeSprints: {
    title: 'Ausfahrt mit Sprints',
    purpose: 'Ein paar Sekunden Sprint halten die Beine flink, ohne sie zu ermüden.',
    cues: 'Sprinte auf freier Straße und rolle dann, bis der Atem wieder ruhig ist.',
  },
  bikePosition: {
    title: 'Fahrt in Rennposition',
    purpose: 'Gewöhnt Rücken und Nacken an deine Haltung im Rennen.',
    cues: 'Bleib tief, mit lockeren Schultern. Richte dich bei Verkehr und an Kreuzungen auf.',
  },
  bikeTempo: {
    title: 'Tempofahrt',
    purpose: 'Zügige Abschnitte gewöhnen deine Beine daran, lange zu drücken.',
    cues: 'Zügig und gleichmäßig mit 85 bis 95 U/min. Der Oberkörper bleibt ruhig.',
  },
  bikeBigGear: {
    title: 'Kraftausdauer',
    purpose: 'Langsames, kräftiges Treten macht stark für Berge und Gegenwind.',
    cues: 'Bleib bei 55 bis 65 U/min im Sattel. Schalte leichter, wenn die Knie sich melden.',
  },
  bikeProgression: {
    title: 'Gesteigerte Fahrt',
    purpose: 'Du lernst, dich anfangs zu bremsen und am Ende stark zu fahren.',
    cues: 'Steigere einmal sanft und halte die Belastung dann konstant.',
  },
  bikeRaceRhythm: {
    title: 'Fahrt im Renntempo',
    purpose: 'Prägt deinen Beinen die Belastung des Rennens ein.',
    cues: 'Fahr in Rennposition. Halte die Belastung über jede Welle gleich.',
  },
  bikeRaceStretch: {
    title: 'Renntempo am Stück',
    purpose: 'Ein langer Abschnitt zeigt, ob du dein Renntempo halten kannst.',
    cues: 'Bleib in Rennposition und trink, ohne nachzulassen. Am Ende solltest du es noch einmal können.',
  },
  bikeSurges: {
    title: 'Kurz an die Schwelle',
    purpose: 'Kurze, harte Abschnitte bereiten dich auf längere vor.',
    cues: 'Rolle ohne Antritt in jede Belastung. Kurble dazwischen locker.',
  },
  bikeHills: {
    title: 'Bergintervalle',
    purpose: 'Bringt Kraft und das Gefühl, einen Anstieg einzuteilen.',
    cues: 'Bleib sitzen und beginne verhalten. Ohne Berg tun es Gegenwind oder Rolle.',
  },
  bikeThreshold: {
    title: 'Schwelle auf dem Rad',
    purpose: 'Harte, gleichmäßige Abschnitte heben das Tempo, das du eine Stunde hältst.',
    cues: 'Fahr jedes Intervall gleichmäßig. Das letzte ist hart, aber nie in Gefahr.',
  },
  bikeOverUnders: {
    title: 'Schwelle mit Spitzen',
    purpose: 'Lehrt dich, einen Antritt zu verkraften und trotzdem hart weiterzufahren.',
    cues: 'Kehre nach jeder Spitze an die Schwelle zurück, nicht darunter.',
  },
  bikeSustained: {
    title: 'Lange Schwelle',
    purpose: 'Lange Intervalle lehren Beine und Kopf, dranzubleiben.',
    cues: 'Nimm eine Strecke ohne Stopps oder die Rolle. Denk nur an die nächsten fünf Minuten.',
  },
  bikeVo2: {
    title: 'VO₂max auf dem Rad',
    purpose: 'Wenige sehr harte Minuten stärken dein Herz und machen alles andere leichter.',
    cues: 'Halte die Trittfrequenz hoch. Das erste Intervall soll nicht dein bestes sein.',
  },
  bikePyramid: {
    title: 'Rad-Pyramide',
    purpose: 'Mischt kurze und lange Belastungen, wie eine hügelige Strecke.',
    cues: 'Heb dir etwas für das lange Stück in der Mitte auf.',
  },
  bikeThirties: {
    title: 'Dreißig-dreißig',
    purpose: 'Kurze Antritte bereiten auf Kurven, Überholen und Rampen vor.',
    cues: 'Komm schnell auf Tempo und tritt in den Pausen weiter.',
  },
  bikeRaceRepeats: {
    title: 'Rennintervalle',
    purpose: 'Übt die Belastung des Rennens, bis du sie im Gefühl hast.',
    cues: 'Nutze Rad und Position fürs Rennen. Trink in jeder Pause.',
  },
  bikeTimeTrial: {
    title: 'Probezeitfahren',
    purpose: 'Renntempo ohne Pause lehrt dich, die Kraft gleichmäßig einzuteilen.',
    cues: 'Wähle eine Strecke ohne Stopps oder die Rolle. Halte dich die ersten drei Minuten zurück.',
  },
  bikeLong: {
    title: 'Lange Ausfahrt',
    purpose: 'Die größte Portion Ausdauer der Woche.',
    cues: 'Fahr Anstiege locker. Iss ab 90 Minuten jede halbe Stunde etwas.',
  },
  bikeLongHills: {
    title: 'Lange Hügeltour',
    purpose: 'Verbindet Kraft am Berg mit einem langen Tag im Sattel.',
    cues: 'Klettere sitzend und gleichmäßig. Iss und trink im Flachen.',
  },
  bikeLongTempo: {
    title: 'Lange Fahrt mit Tempo',
    purpose: 'Zügige Abschnitte in einer langen Fahrt lassen dich später müde werden.',
    cues: 'Iss vor jedem Block und fahr dazwischen locker.',
  },
  bikeLongFinish: {
    title: 'Lange Fahrt, starkes Ende',
    purpose: 'Übt, auch müde noch gut zu fahren.',
    cues: 'Kannst du am Ende nicht zulegen, iss beim nächsten Mal mehr.',
  },
  bikeRehearsal: {
    title: 'Generalprobe auf dem Rad',
    purpose: 'Erprobt Tempo, Essen und Ausrüstung für den Renntag.',
    cues: 'Nimm Kleidung und Verpflegung fürs Rennen und eine ähnliche Strecke.',
  },
  bikeSharpener: {
    title: 'Fahrt in der Rennwoche',
    purpose: 'Erhält das Renngefühl, während die Müdigkeit weicht.',
    cues: 'Hör auf, solange es gut läuft. Diese Woche gewinnst du nur noch Frische.',
  },
  bikeOpener: {
    title: 'Auftaktfahrt',
    purpose: 'Weckt die Beine und zeigt, dass das Rad bereit ist.',
    cues: 'Schalte alle Gänge durch und prüfe Bremsen und Reifen.',
  },
  bikePowerTest: {
    title: 'FTP-Test',
    purpose: 'Misst, wie hart du fahren kannst, damit deine Vorgaben zu dir passen.',
    cues: 'Fahr 20 Minuten so hart, wie du es gleichmäßig kannst, auf der Rolle oder freier Straße. Notiere die mittlere Leistung und, mit Sensor, den Puls.',
  },
  bikePulseTest: {
    title: 'Pulstest',
    purpose: 'Misst deinen Puls bei harter Fahrt, damit deine Vorgaben zu dir passen.',
    cues: 'Fahr 30 Minuten allein, so hart du es gleichmäßig kannst. Notiere den mittleren Puls der letzten 20.',
  },
  bikeRegular: {
    title: 'Feste Ausfahrt',
    purpose: 'Deine wöchentliche Ausfahrt. Der Rest der Woche richtet sich danach.',
    cues: 'Fahr mit deiner Gruppe, etwa in dieser Intensität; an lockeren Tagen im Windschatten.',
  },
};
