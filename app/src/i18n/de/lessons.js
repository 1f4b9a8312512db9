export default {
  lesson: {
    label: 'Gut zu wissen',
    dismiss: 'Gut, gemerkt',
  },
  lessons: {
    kitTriathlon: {
      title: 'Was du brauchst',
      text: 'Schwimmbrille und Badezeug, ein verkehrssicheres Rad, ein Helm und bequeme Laufschuhe genügen. Leih dir den Rest und kauf erst, was dir wirklich fehlt.',
    },
    kitRun: {
      title: 'Was du brauchst',
      text: 'Du brauchst Laufschuhe, die sofort bequem sind, mit einer Daumenbreite Platz vor den Zehen. Zieh dich an, als wäre es deutlich wärmer, und trag im Dunkeln ein Licht.',
    },
    kitBike: {
      title: 'Was du brauchst',
      text: 'Jedes verkehrssichere Rad genügt, dazu Helm, Licht, Flasche und eine gepolsterte Hose. Stell den Sattel so ein, dass das Knie am tiefsten Punkt leicht gebeugt ist.',
    },
    kitSwim: {
      title: 'Was du brauchst',
      text: 'Du brauchst eng anliegendes Badezeug, eine Kappe und eine Brille, die kurz auch ohne Band hält. Die meisten Bäder verleihen Bretter, also frag vor dem Kauf.',
    },
    easy: {
      title: 'Locker heißt locker',
      text: 'Die meisten Einheiten sollen sich fast zu sanft anfühlen. So baut dein Körper Ausdauer auf, ohne sich zu verletzen, also werde langsamer, sobald die Luft knapp wird.',
    },
    pain: {
      title: 'Muskelkater oder verletzt?',
      text: 'Dumpfer Muskelkater, der bei Bewegung nachlässt, ist normal. Hör auf, wenn es sticht, einseitig ist oder deine Bewegung verändert, und lass es ansehen, wenn es bleibt. Bei Brustschmerz oder Schwindel brauchst du sofort ärztliche Hilfe.',
    },
    pool: {
      title: 'Eine Bahn teilen',
      text: 'Wähl die Bahn, die zu deinem Tempo passt, und halte dich an ihre Richtung. Pausiere in der Ecke und lass Schnellere an der Wand vorbei.',
    },
    road: {
      title: 'Vor jeder Fahrt',
      text: 'Prüf Reifen und Bremsen und nimm Handy und etwas Geld mit. Der Verkehr geht immer vor, also brich eine Belastung an jeder Kreuzung ab.',
    },
    missed: {
      title: 'Wenn eine Einheit ausfällt',
      text: 'Lass sie ziehen und mach am nächsten Tag nicht das Doppelte. Fitness entsteht aus vielen gewöhnlichen Wochen, und dein Plan folgt dem, was du wirklich getan hast.',
    },
    rest: {
      title: 'Auch Ruhe ist Training',
      text: 'Fitter wirst du zwischen den Einheiten, nicht währenddessen. Darum sind manche Wochen leichter: Füg nichts hinzu und schlaf, so viel du kannst.',
    },
    test: {
      title: 'Dein erster Test',
      text: 'Bei einem Test fällt niemand durch: Er passt nur die Vorgaben an dich an. Beginn langsamer, als du möchtest, bleib gleichmäßig und trag danach das Ergebnis ein.',
    },
    brick: {
      title: 'Zum ersten Mal koppeln',
      text: 'Koppeln heißt: Rad fahren und direkt danach laufen. Stell die Schuhe bereit und überleg, wo das Rad sicher steht. Die Beine sind ein paar Minuten hölzern, also lauf mit kurzen Schritten los.',
    },
    food: {
      title: 'Essen und Trinken',
      text: 'Bis zu einer Stunde reicht Wasser. Dauert es länger, nimm alle 30 bis 40 Minuten Banane, Gel oder Sportgetränk und iss bald danach richtig. Probier im Training alles, was du am Renntag essen willst.',
    },
    puncture: {
      title: 'Die Panne zu Hause üben',
      text: 'Nimm einen Ersatzschlauch, zwei Reifenheber und eine Pumpe mit. Wechsle einmal im Warmen einen Schlauch, damit das erste Mal nicht am Straßenrand ist.',
    },
    weather: {
      title: 'Hitze, Kälte und Wind',
      text: 'Halte bei schwerem Wetter die Anstrengung und vergiss das Tempo. Trainiere bei Hitze früh und trink mehr. Bleib bei Glätte oder Gewitter drinnen.',
    },
    openWater: {
      title: 'Sicher im Freiwasser',
      text: 'Schwimm nie allein: Wähl ein bewachtes Gewässer, eine leuchtende Kappe und eine Boje. Geh langsam hinein, denn Kälte nimmt den Atem. Bei Panik drehst du dich auf den Rücken, treibst und hebst einen Arm.',
    },
    transitions: {
      title: 'Die Wechsel',
      text: 'Leg deine Sachen in der Reihenfolge bereit und übe zu Hause. Schließ den Helm, bevor du das Rad anfasst, und öffne ihn erst, wenn es wieder hängt. Steig nach der Linie auf und vor ihr ab.',
    },
    pacing: {
      title: 'Langsam beginnen',
      text: 'Fast alle starten beim ersten Mal zu schnell, weil die Aufregung die Anstrengung verdeckt. Das erste Drittel soll sich leicht anfühlen. Sieh dir jetzt Strecke und Regeln an.',
    },
    raceWeek: {
      title: 'Die Rennwoche',
      text: 'Das Training ist getan, und träge oder nervös zu sein ist normal. Probier nichts Neues, weder Ausrüstung noch Essen. Pack zwei Tage vorher, frühstücke drei Stunden vor dem Start und sei früh da.',
    },
  },
};
