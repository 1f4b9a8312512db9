export default {
  glossary: {
    title: 'Einfach erklärt',
    stepHint: 'Tipp auf einen Schritt, um ihn erklärt zu bekommen.',
    allOut:
      'Das ist ein Test, also gib so viel, wie ohne Einbruch geht. Beginn etwas langsamer, als du möchtest, und gib am Ende den Rest.',
    zones: {
      Z1: 'Zone 1 ist die sanfteste von sechs Stufen der Anstrengung. Sie soll sich fast zu langsam anfühlen.',
      Z2: 'Zone 2 ist die zweite von sechs Stufen: Du atmest ruhig und könntest lange weitermachen. Hier entsteht der größte Teil deiner Fitness.',
      Z3: 'Zone 3 ist die dritte von sechs Stufen: zügig, mit tieferem Atem. Sie verlangt Konzentration, tut aber nicht weh.',
      Z4: 'Zone 4 ist die vierte von sechs Stufen: das Härteste, was du gleichmäßig halten kannst. Nach jeder Wiederholung sollte noch eine möglich sein.',
      Z5: 'Zone 5 ist die fünfte von sechs Stufen und nur wenige Minuten zu halten. Du atmest so tief und schnell es geht.',
      Z6: 'Zone 6 ist die härteste von sechs Stufen, für höchstens eine Minute. Nimm dir danach die ganze Pause.',
    },
  },
  terms: {
    effort: {
      title: 'Anstrengung',
      text: 'Wie hart es sich anfühlt, von 1 für einen Spaziergang bis 10 für alles, was geht. Das braucht kein Gerät und ist bei Hitze oder Müdigkeit dein bester Maßstab.',
    },
    zone: {
      title: 'Zonen, Z1 bis Z6',
      text: 'Sechs Stufen der Anstrengung, von Z1, sehr locker, bis Z6, Vollgas. Tipp auf einen Schritt der Einheit, um zu sehen, wie sich seine Zone anfühlt.',
    },
    pace: {
      title: 'Pace',
      text: 'Deine Zeit für einen Kilometer oder eine Meile, im Wasser für 100 Meter oder Yards. Eine kleinere Zahl ist schneller.',
    },
    power: {
      title: 'Leistung',
      text: 'Wie stark du in die Pedale trittst, in Watt (W). Du brauchst dafür einen Leistungsmesser oder Smarttrainer, und Wind oder Berge verfälschen nichts.',
    },
    heartRate: {
      title: 'Puls',
      text: 'Deine Herzschläge pro Minute. Der Puls folgt der Anstrengung mit ein bis zwei Minuten Verzug und steigt bei Hitze und Müdigkeit.',
    },
    threshold: {
      title: 'Schwelle',
      text: 'Die höchste Anstrengung, die du etwa eine Stunde durchhalten könntest. Knapp darunter ermüdest du langsam, darüber schnell.',
    },
    ftp: {
      title: 'FTP',
      text: 'Deine Schwellenleistung: die Watt, die du auf dem Rad etwa eine Stunde halten könntest. Daraus ergeben sich deine Vorgaben.',
    },
    css: {
      title: 'CSS',
      text: 'Dein Schwellentempo im Wasser, das du im Rennen 20 bis 30 Minuten halten könntest. Daraus ergeben sich deine Vorgaben.',
    },
    tempo: {
      title: 'Tempo',
      text: 'Eine zügige, gleichmäßige Anstrengung zwischen locker und hart. Du arbeitest, könntest aber deutlich länger als verlangt.',
    },
    vo2max: {
      title: 'VO₂max',
      text: 'So viel Sauerstoff kann dein Körper höchstens nutzen. Wenige sehr harte Minuten am Stück heben den Wert, und jedes langsamere Tempo fällt dann leichter.',
    },
    intervals: {
      title: 'Intervalle',
      text: 'Belastungen, auf die jeweils eine Pause oder ein lockeres Stück folgt. „4 × 3 min“ heißt viermal drei Minuten Arbeit.',
    },
    mainSet: {
      title: 'Hauptteil',
      text: 'Der Teil, um den es in der Einheit geht. Das Aufwärmen bereitet den Körper vor, und im Ausklang beruhigt sich der Puls.',
    },
    racePace: {
      title: 'Renntempo',
      text: 'Die Anstrengung, die du im Rennen halten willst. In kurzen Stücken wirkt sie vielleicht leicht, aber werde nicht schneller.',
    },
    cadence: {
      title: 'Frequenz',
      text: 'Wie schnell sich deine Beine bewegen. Auf dem Rad zählen die Umdrehungen pro Minute (U/min), beim Laufen die Schritte.',
    },
    brick: {
      title: 'Koppeltraining',
      text: 'Eine Radfahrt mit einem Lauf direkt danach, wie im Triathlon. Die Beine sind anfangs schwer, mit jedem Mal weniger.',
    },
    transition: {
      title: 'Wechsel',
      text: 'Der Übergang von einer Sportart zur nächsten, dort, wo deine Sachen warten. Im Rennen läuft die Uhr dabei weiter.',
    },
    fartlek: {
      title: 'Fahrtspiel',
      text: 'Ein Spiel mit dem Tempo. Du wechselst zwischen schnellem und lockerem Laufen, ohne anzuhalten.',
    },
    surge: {
      title: 'Tempospitze',
      text: 'Ein kurzes, weiches Anziehen des Tempos. Danach machst du ohne Halt weiter wie zuvor.',
    },
    ladder: {
      title: 'Treppen und Pyramiden',
      text: 'Bei einer Treppe oder Leiter ist jede Belastung kürzer als die vorige. Bei einer Pyramide werden sie erst länger, dann wieder kürzer.',
    },
    timeTrial: {
      title: 'Zeitfahren',
      text: 'Du fährst allein gegen die Uhr, ohne Windschatten. Die Kunst ist, die Kraft gleichmäßig zu verteilen.',
    },
    trainer: {
      title: 'Rolle',
      text: 'Ein Gestell, auf dem du dein Rad drinnen fährst. Ein Ergometer tut es auch.',
    },
    fuel: {
      title: 'Verpflegung',
      text: 'Zucker und Stärke für unterwegs, etwa Banane, Gel oder Sportgetränk. Wichtig wird das ab etwa 75 Minuten.',
    },
    catch: {
      title: 'Wasserfassen',
      text: 'Der Beginn des Armzugs, wenn Hand und Unterarm das Wasser greifen. Richtig gemacht, drückt er es nach hinten, nicht nach unten.',
    },
    rotation: {
      title: 'Rotation',
      text: 'Beim Kraulen rollt der Körper mit jedem Zug etwas zur Seite. Das verlängert die Reichweite und erleichtert das Atmen.',
    },
    towFloat: {
      title: 'Schwimmboje',
      text: 'Ein leuchtender Luftsack, den du im Freiwasser an der Hüfte hinterherziehst. Man sieht dich, und du kannst dich daran ausruhen.',
    },
    tuneUp: {
      title: 'Testrennen',
      text: 'Ein kleineres Rennen auf dem Weg zum großen. Es dient der Übung, das Ergebnis zählt weniger als das, was du lernst.',
    },
  },
};
