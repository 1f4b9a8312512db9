export const run = {
  runWalk: {
    title: 'Laufen und Gehen',
    purpose: 'Gehpausen geben Knochen und Sehnen Zeit, sich ans Laufen zu gewöhnen.',
    cues: 'Trabe so langsam, dass du reden kannst. Nimm jede Pause, auch wenn du sie nicht brauchst.',
  },
  runWalkWaves: {
    title: 'Lauf-Geh-Wellen',
    purpose: 'Längere Abschnitte, solange du frisch bist, danach kürzere.',
    cues: 'Mach kurze, leise Schritte. Geh dazwischen zügig.',
  },
  runRecovery: {
    title: 'Erholungslauf',
    purpose: 'Lockert müde Beine, ohne sie weiter zu ermüden.',
    cues: 'Es darf sich zu langsam anfühlen. Wähle flachen, weichen Boden.',
  },
  runEasy: {
    title: 'Lockerer Lauf',
    purpose: 'Schafft die Ausdauer, auf der alles schnellere Laufen aufbaut.',
    cues: 'Lauf so, dass du in ganzen Sätzen sprechen kannst. Nimm bergauf Tempo heraus.',
  },
  runStrides: {
    title: 'Lauf mit Steigerungen',
    purpose: 'Ein paar kurze Antritte halten den Schritt lebendig und kosten kaum Kraft.',
    cues: 'Steigere gleichmäßig, ohne zu sprinten. Gesicht und Schultern bleiben locker.',
  },
  runCadence: {
    title: 'Leichte Füße',
    purpose: 'Schnellere, kürzere Schritte dämpfen die Landung und sparen Energie.',
    cues: 'Erhöhe die Schrittfrequenz etwas, aber nicht das Tempo. Lande unter der Hüfte.',
  },
  runHillSprints: {
    title: 'Bergsprints',
    purpose: 'Sehr kurze Sprints bergauf kräftigen Waden und Hüfte.',
    cues: 'Such dir einen steilen Anstieg und halte dich beim ersten zurück. Geh langsam wieder hinunter.',
  },
  runTempoBlocks: {
    title: 'Tempoblöcke',
    purpose: 'Zügige Abschnitte mit Pausen heben das Tempo, das sich locker anfühlt.',
    cues: 'Ein paar Worte gehen noch. Lauf den letzten Block wie den ersten.',
  },
  runProgression: {
    title: 'Gesteigerter Lauf',
    purpose: 'Du lernst, geduldig zu beginnen und stark zu enden.',
    cues: 'Gleite in den schnelleren Teil hinein. Am Ende solltest du noch Reserven haben.',
  },
  runTempo: {
    title: 'Tempolauf',
    purpose: 'Eine Belastung am Stück schult Stehvermögen und Konzentration.',
    cues: 'Wähle eine Strecke ohne Stopps. Finde deinen Rhythmus und halte ihn.',
  },
  runRaceRhythm: {
    title: 'Lauf im Renntempo',
    purpose: 'Dein Renntempo wird so vertraut, dass du es ohne Uhr findest.',
    cues: 'Trag deine Wettkampfschuhe. Heute fühlt es sich leicht an; werde nicht schneller.',
  },
  runRaceFinish: {
    title: 'Finale im Renntempo',
    purpose: 'Übt, das Renntempo zu finden, wenn die Beine nicht mehr frisch sind.',
    cues: 'Lauf den ersten Teil wirklich locker, finde dann das Tempo und werde nicht schneller.',
  },
  runFartlek: {
    title: 'Fahrtspiel',
    purpose: 'Spielerische Tempowechsel bereiten dich auf längere Belastungen vor.',
    cues: 'Lauf die Abschnitte flott, aber kontrolliert. Trabe dazwischen weiter.',
  },
  runHills: {
    title: 'Bergläufe',
    purpose: 'Stärkt Beine und Herz, mit weniger Stößen als Tempo im Flachen.',
    cues: 'Bleib aufrecht und nimm die Arme mit. Trabe sanft zurück.',
  },
  runCruise: {
    title: 'Intervalle an der Schwelle',
    purpose: 'Mit kurzen Pausen kannst du länger hart laufen als am Stück.',
    cues: 'Angenehm hart, kein Rennen. Wirken die Pausen zu kurz, lauf langsamer.',
  },
  runLadder: {
    title: 'Treppe abwärts',
    purpose: 'Hartes Laufen, bei dem jeder Abschnitt kürzer ist als der vorige.',
    cues: 'Bleib beim ersten geduldig. Heb dir den saubersten Schritt für den letzten auf.',
  },
  runThreshold: {
    title: 'Schwellenlauf',
    purpose: 'Zwei lange Abschnitte heben das Tempo, das du eine Stunde halten kannst.',
    cues: 'Beginne am langsamen Ende des Bereichs. Atme tief und gleichmäßig.',
  },
  runVo2: {
    title: 'VO₂max-Intervalle',
    purpose: 'Wenige sehr harte Minuten stärken dein Herz und erleichtern jedes langsamere Tempo.',
    cues: 'Lauf alle gleich schnell. Hör früher auf, wenn der Laufstil zerfällt.',
  },
  runSpeed: {
    title: 'Kurz und schnell',
    purpose: 'Kurze, schnelle Läufe mit langen Pausen lehren dich, weniger Kraft zu vergeuden.',
    cues: 'Schnell und locker, auf der Bahn oder einem glatten Weg. Nutze die ganze Pause.',
  },
  runRaceRepeats: {
    title: 'Intervalle im Renntempo',
    purpose: 'Übt genau dein Renntempo, in Stücken, von denen du dich gut erholst.',
    cues: 'Triff das Tempo, statt es zu unterbieten. Stell dir das letzte Renndrittel vor.',
  },
  runBrokenRace: {
    title: 'Leiter im Renntempo',
    purpose: 'Renntempo in Abschnitten, die kürzer werden, während du ermüdest.',
    cues: 'Lauf jeden Abschnitt gleich schnell. Trag deine Wettkampfschuhe.',
  },
  runLong: {
    title: 'Langer Lauf',
    purpose: 'Zeit auf den Beinen bringt Ausdauer und macht sie belastbar.',
    cues: 'Beginne langsamer, als du möchtest. Nimm ab 75 Minuten Getränk und Verpflegung mit.',
  },
  runLongHills: {
    title: 'Langer Hügellauf',
    purpose: 'Anstiege geben deiner Ausdauer Kraft.',
    cues: 'Lauf bergauf nach Gefühl, nicht nach Tempo. Bergab bleibst du leichtfüßig.',
  },
  runLongSurges: {
    title: 'Langer Lauf mit Wechseln',
    purpose: 'Kurzes Anziehen des Tempos hält die Beine im langen Lauf munter.',
    cues: 'Schalte weich hoch und kehre ganz ins lockere Tempo zurück.',
  },
  runLongFinish: {
    title: 'Langer Lauf, starkes Ende',
    purpose: 'Übt, auch mit müden Beinen gut zu laufen.',
    cues: 'Lauf den ersten Teil wirklich locker. Verpflege dich, bevor du anziehst.',
  },
  runLongRacePace: {
    title: 'Langer Lauf mit Renntempo',
    purpose: 'Erprobt Tempo, Verpflegung und Ausrüstung, wenn du schon müde bist.',
    cues: 'Iss und trink wie im Rennen und merk dir, was funktioniert.',
  },
  runSharpener: {
    title: 'Lauf in der Rennwoche',
    purpose: 'Erinnert die Beine ans Renntempo, während sie sich erholen.',
    cues: 'Hör auf, solange du noch Lust hast. Schwere Beine sind diese Woche normal.',
  },
  runOpener: {
    title: 'Auftaktlauf',
    purpose: 'Weckt die Beine fürs Rennen, ohne sie zu ermüden.',
    cues: 'Ein paar leichte Antritte, dann leg die Füße hoch.',
  },
  runTest: {
    title: 'Lauftest',
    purpose: 'Misst, wie schnell du laufen kannst, damit deine Vorgaben zu dir passen.',
    cues: 'Lauf 30 Minuten flach, so schnell du es gleichmäßig kannst. Notiere das mittlere Tempo und den mittleren Puls der letzten 20.',
  },
  runTempoRepeats: {
    title: 'Zügige Wiederholungen',
    purpose: 'Dieselbe Strecke mehrmals lehrt dich ein gleichmäßiges Tempo.',
    cues: 'Nimm eine Bahn mit 400\u00a0m pro Runde oder ein vermessenes Stück. Lauf die letzte so schnell wie die erste.',
  },
  runKilometres: {
    title: 'Intervalle nach Strecke',
    purpose: 'Feste Strecken in starkem Tempo zeigen, wie deine Form wächst.',
    cues: 'Nimm eine Bahn mit 400\u00a0m pro Runde oder ein flaches, vermessenes Stück. Alle sollen auf wenige Sekunden gleich sein.',
  },
  runTrack: {
    title: 'Intervalle auf der Bahn',
    purpose: 'Kurze, schnelle Runden machen das Renntempo leichter.',
    cues: 'Eine Runde hat 400\u00a0m. Schnell, aber locker; hör auf, wenn du die Zeit nicht mehr hältst.',
  },
  runRegular: {
    title: 'Fester Lauf',
    purpose: 'Dein wöchentlicher Lauf. Der Rest der Woche richtet sich danach.',
    cues: 'Mach das Programm deiner Gruppe, etwa in dieser Intensität.',
  },
};
