export const swim = {
  swimFirstLengths: {
    title: 'Erste Bahnen',
    purpose: 'Du lernst, ruhig zu schwimmen, jedes Mal etwas weiter.',
    cues: 'Schwimm nur unter Aufsicht und pausiere so lange wie nötig. Mit einem Kurs kommst du am schnellsten voran.',
  },
  swimWaterConfidence: {
    title: 'Sicher im Wasser',
    purpose: 'Gute Wasserlage und Atmung kommen vor jedem Tempo.',
    cues: 'Bleib unter Aufsicht, wo du stehen oder den Rand erreichen kannst. Atme unter Wasser aus.',
  },
  swimRecovery: {
    title: 'Ausschwimmen',
    purpose: 'Lockert den ganzen Körper und erhält das Wassergefühl.',
    cues: 'Lange, gemütliche Züge. Vergiss die Uhr.',
  },
  swimCatch: {
    title: 'Wasserfassen',
    purpose: 'Mit besserem Griff ins Wasser bringt dich jeder Zug weiter.',
    cues: 'Fingerspitzen nach unten, Ellbogen hoch. Drück das Wasser nach hinten, nicht nach unten.',
  },
  swimBalance: {
    title: 'Lage und Rotation',
    purpose: 'Ein flach liegender Körper, der gut rotiert, bremst viel weniger.',
    cues: 'Schau zum Boden und lass beim Atmen ein Brillenglas im Wasser.',
  },
  swimStrokeCount: {
    title: 'Züge zählen',
    purpose: 'Das Zählen zeigt dir, was dein Schwimmen effizient macht.',
    cues: 'Zähl auf der ersten Bahn und versuch dann bei gleichem Tempo einen Zug weniger.',
  },
  swimKickAndPull: {
    title: 'Beine und Arme',
    purpose: 'Übt Beine und Arme getrennt, damit beide volle Aufmerksamkeit bekommen.',
    cues: 'Schlag aus der Hüfte, mit lockeren Füßen. Rotiere auch mit Pullbuoy weiter.',
  },
  swimEasy: {
    title: 'Lockeres Schwimmen',
    purpose: 'Entspannte Serien machen gute Technik zur Gewohnheit.',
    cues: 'Atme gleichmäßig unter Wasser aus. Stoß dich lang und schmal von jeder Wand ab.',
  },
  swimOpenWaterSkills: {
    title: 'Technik fürs Freiwasser',
    purpose: 'Übt im sicheren Becken, den Weg zu finden und ohne Wand zu wenden.',
    cues: 'Heb zum Peilen nur die Augen und atme dann zur Seite. Wende, ohne die Wand zu berühren.',
  },
  swimTempo: {
    title: 'Zügiges Schwimmen',
    purpose: 'Zügige Bahnen mit kurzen Pausen heben dein Wohlfühltempo.',
    cues: 'Finde einen Rhythmus und schwimm jede Wiederholung gleich schnell.',
  },
  swimPullStrength: {
    title: 'Armzugkraft',
    purpose: 'Kräftigt Arme und Schultern, damit sie bis zur letzten Boje halten.',
    cues: 'Nimm einen Pullbuoy. Kleine Paddles nur, wenn die Schultern sich gut anfühlen.',
  },
  swimGears: {
    title: 'Durch die Gänge',
    purpose: 'Du lernst, locker, zügig und schnell zu unterscheiden.',
    cues: 'Werde durch kräftigeren Zug schneller, nicht durch kürzere Züge.',
  },
  swimRaceRhythm: {
    title: 'Schwimmen im Renntempo',
    purpose: 'Festigt das Tempo, das du am Renntag hältst.',
    cues: 'Peile zweimal pro Bahn, ohne den Rhythmus zu verlieren.',
  },
  swimFifties: {
    title: 'Flotte Fünfziger',
    purpose: 'Auf kurzen Strecken kannst du schnell schwimmen, ohne dass der Zug zerfällt.',
    cues: 'Halte die Pausen ein und die Zeiten gleich.',
  },
  swimHundreds: {
    title: 'CSS-Hunderter',
    purpose:
      'Harte, gleichmäßige Strecken mit kurzen Pausen heben das Tempo, das du halten kannst.',
    cues: 'Die ersten sollen leicht fallen. Halte dieselbe Zeit bis zum Schluss.',
  },
  swimPyramid: {
    title: 'CSS-Pyramide',
    purpose: 'Ein Tempo über wechselnde Strecken schärft dein Tempogefühl.',
    cues: 'Überzieh die kurzen nicht. Prüfe die Zeit nach jedem Hunderter.',
  },
  swimThreshold: {
    title: 'Lange CSS-Serien',
    purpose: 'Du lernst, auch müde sauber zu schwimmen.',
    cues: 'Beginne ruhig. Wird es hart, denk an lange Züge und volles Ausatmen.',
  },
  swimSpeed: {
    title: 'Sprintserie',
    purpose: 'Nach kurzen, sehr schnellen Strecken fühlt sich dein Renntempo sanfter an.',
    cues: 'Nutze die ganze Pause. Tempo kommt vom festen Griff, nicht vom Wühlen.',
  },
  swimRaceStarts: {
    title: 'Rennstarts',
    purpose: 'Übt den schnellen Start und das Beruhigen danach.',
    cues: 'Starte ohne Wand. Atme lang und ruhig aus, wenn du dein Tempo findest.',
  },
  swimBrokenRace: {
    title: 'Rennen in Stücken',
    purpose: 'Renntempo in langen Stücken, mit gerade genug Pause für den Blick zur Uhr.',
    cues: 'Schwimm das letzte so schnell wie das erste und peile wie am Renntag.',
  },
  swimEndurance: {
    title: 'Lange Serien',
    purpose: 'Lange, gleichmäßige Serien machen die Renndistanz alltäglich.',
    cues: 'Gib jeder Wiederholung einen Gedanken: Atmung, Zug oder Rotation.',
  },
  swimLadder: {
    title: 'Ausdauertreppe',
    purpose: 'Die Strecken werden kürzer und etwas schneller, während du ermüdest.',
    cues: 'Halte dich auf den langen zurück, damit du auf den kurzen zulegen kannst.',
  },
  swimNegativeSplits: {
    title: 'Hinten schneller',
    purpose: 'Gewöhnt dir ab, zu schnell zu beginnen.',
    cues: 'Schwimm die zweite Hälfte jeder Wiederholung etwas schneller als die erste.',
  },
  swimContinuous: {
    title: 'Am Stück',
    purpose: 'Beweist dir, dass du ohne Pause am Rand durchhältst.',
    cues: 'Beginne sehr ruhig. Brauchst du Luft, werde langsamer, statt anzuhalten.',
  },
  swimRehearsal: {
    title: 'Distanzprobe',
    purpose: 'Eine lange Strecke ohne Pause, damit der Wettkampf kein großer Sprung wird.',
    cues: 'Beginne langsamer, als du möchtest, und ruh dich nicht am Rand aus. Geht dir die Luft aus, schwimm eine Bahn Brust und mach weiter.',
  },
  swimOpenWater: {
    title: 'Freiwasser',
    purpose: 'Gewöhnt dich an Neopren, Kälte und Orientierung.',
    cues: 'Schwimm nie allein: bewachtes Gewässer, helle Kappe, Schwimmboje. Geht das nicht, schwimm im Becken.',
  },
  swimSharpener: {
    title: 'Schwimmen in der Rennwoche',
    purpose: 'Erhält dein Gefühl für Wasser und Renntempo.',
    cues: 'Trag deine Wettkampfbrille. Steig aus, solange es noch rund läuft.',
  },
  swimOpener: {
    title: 'Einschwimmen',
    purpose: 'Lockert die Schultern und beruhigt die Nerven vor dem Rennen.',
    cues: 'Wenn du die Strecke sehen kannst, such dir Punkte zum Peilen.',
  },
  swimTest: {
    title: 'CSS-Test',
    purpose: 'Misst, wie schnell du schwimmen kannst, damit deine Vorgaben zu dir passen.',
    cues: 'Schwimm die 400 und die 200 so schnell, wie du es gleichmäßig kannst, ohne Startsprung. Notiere beide Zeiten.',
  },
  swimRegular: {
    title: 'Festes Schwimmen',
    purpose: 'Dein wöchentliches Schwimmen. Der Rest der Woche richtet sich danach.',
    cues: 'Schwimm das Programm deines Vereins, etwa in dieser Intensität; an lockeren Tagen auf einer langsameren Bahn.',
  },
};
