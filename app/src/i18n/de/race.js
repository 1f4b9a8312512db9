export default {
  race: {
    title: 'Dein Wettkampf',
    daysToGo_one: 'Morgen',
    daysToGo_other: 'Noch {{count}} Tage',
    today: 'Heute',
    pages: {
      forecast: 'Prognose',
      raceDay: 'Renntag',
      checklist: 'Checkliste',
    },
    predicted: 'Erwartete Endzeit',
    transition: 'Wechsel {{number}}',
    bikeBasis: 'Die Radzeit gilt für eine mittlere Statur.',
    estimated: {
      title: 'Beruht auf geschätzten Zonen',
      message:
        'Noch ohne Test: {{sports}}. Ein Test engt die Spanne ein und passt das Tempo an dich an.',
    },
    target: {
      title: 'Zielzeit',
      none: 'Setz dir ein Ziel und sieh, wie nah du dran bist und was es braucht.',
      set: 'Zielzeit festlegen',
      change: 'Zielzeit ändern',
      field: 'Im Ziel nach',
      shape: 'h:mm:ss',
      hint: 'Lass das Feld leer, um ohne Zielzeit zu starten.',
      verdicts: {
        comfortable: 'Sicher drin',
        onTrack: 'Auf Kurs',
        needsEndurance: 'Braucht Ausdauer',
        stretch: 'Ehrgeizig',
        unlikely: 'Kaum machbar',
      },
      advice: {
        comfortable:
          'Deine Schwellen geben {{gap}} weniger her. Das Wettkampftempo ist in Richtung deines Ziels gelockert.',
        onTrack: 'Deine Schwellen geben diese Zeit her, und das Wettkampftempo passt dazu.',
        needsEndurance:
          'Deine Schwellenwerte reichen für diese Zeit. Um das Tempo bis ins Ziel zu halten, brauchst du noch die langen Einheiten unten.',
        stretch:
          'Das ist {{gap}} schneller, als deine Schwellen heute hergeben. Training und Tapering können die Lücke schließen; das Wettkampftempo steigt nur mit deinen Tests.',
        unlikely:
          'Das ist {{gap}} schneller, als deine Schwellen hergeben, und mehr, als Training in der restlichen Zeit meist bringt. Das Wettkampftempo bleibt bei dem, was du halten kannst.',
      },
      needs: 'Was es dafür braucht',
      now: 'Derzeit',
      thresholds: {
        swim: 'CSS',
        power: 'FTP',
        pace: 'Schwellenpace',
      },
    },
    effort: 'Anstrengung',
    advice: {
      triathlon: {
        swim: 'Starte ruhig, am Rand, wenn dich Gedränge stört. Orientiere dich alle sechs bis acht Züge.',
        bike: 'Fahr die ersten zehn Minuten am unteren Ende und überzieh nicht am Berg. Was du hier sparst, hast du beim Laufen.',
        run: 'Nach dem Rad läufst du schneller, als es sich anfühlt. Beginne am langsamen Ende, mit kurzen, schnellen Schritten.',
      },
      single: {
        swim: 'Finde in den ersten Minuten deinen Atem, halte den Zug lang und steigere im letzten Viertel.',
        bike: 'Starte am unteren Ende, bleib am Berg gleichmäßig und gib im letzten Viertel, was übrig ist.',
        run: 'Lauf das erste Viertel am langsamen Ende, so leicht es sich auch anfühlt. Leg erst nach der Hälfte zu.',
      },
    },
    fuel: {
      title: 'Kohlenhydrate und Trinken pro Stunde',
      hour: 'Stunde {{fromHour}}',
      hours: 'Stunde {{fromHour}}–{{toHour}}, jeweils',
      carbohydrate: '{{grams}}\u00a0g',
      fluid: {
        metric: '{{low}}–{{high}}\u00a0ml',
        imperial: '{{low}}–{{high}}\u00a0fl\u00a0oz',
      },
      nothing: 'Noch nichts',
      hint: 'Trink nach Durst innerhalb der Spanne, mit {{low}}–{{high}}\u00a0mg Natrium pro Stunde. Über 60\u00a0g mischst du Glukose und Fruktose. Übe alles vorher in langen Einheiten.',
      noneTitle: 'Kein Essen nötig',
      noneDetail:
        'Für so ein kurzes Rennen reicht das Frühstück. Bei Durst genügt ein Schluck Wasser oder Sportgetränk.',
      practise: 'Übe deine Rennverpflegung',
      practiseDetail:
        'Iss alle 20 bis 30 Minuten, und zwar das, was du im Rennen nimmst. Steigere dich über die Wochen auf {{grams}}\u00a0g Kohlenhydrate pro Stunde.',
    },
    stages: {
      week: 'In der Wettkampfwoche',
      eve: 'Am Vortag',
      morning: 'Am Wettkampfmorgen',
    },
    checklist: {
      course: 'Strecke, Zeitlimits und Verpflegung ansehen',
      travel: 'Anreise, Parken und Startzeit klären',
      bikeCheck: 'Bremsen, Schaltung, Helm und Flickzeug prüfen',
      swimKit: 'Neoprenregel prüfen, Ersatzbrille bereitlegen',
      shoes: 'Eingelaufene Schuhe und Socken wählen',
      sleep: 'Früh schlafen, vor allem in der vorletzten Nacht',
      register: 'Startnummer und Chip abholen',
      carbs: 'Gewohntes essen: viele Kohlenhydrate, wenig Ballaststoffe',
      pack: 'Ausrüstung und Verpflegung passend zum Wetter packen',
      charge: 'Uhr laden und zwei Wecker stellen',
      transitionWalk: 'Die Wege durch die Wechselzone abgehen',
      breakfast: 'Drei Stunden vorher wie gewohnt frühstücken',
      tyres: 'Reifen aufpumpen, Flaschen füllen, leichten Gang einlegen',
      transitionSetUp: 'Helm, Schuhe und Startnummer bereitlegen',
      warmUp: 'Locker aufwärmen und nichts Neues ausprobieren',
    },
    basis: {
      flat: 'Wenn du heute starten würdest, auf flacher Strecke bei mildem Wetter.',
      rolling: 'Wenn du heute starten würdest, auf welliger Strecke bei mildem Wetter.',
      hilly: 'Wenn du heute starten würdest, auf bergiger Strecke bei mildem Wetter.',
      water: 'Wenn du heute starten würdest, in ruhigem Wasser.',
    },
    slowedByIdleWeeks:
      'Die letzten Wochen ohne Training haben Tempo gekostet, das mit dem Training zurückkommt.',
    rideFromLevel: 'Ohne Leistungsmesser folgt die Radzeit deinem Niveau.',
    courseAndWeight: 'Strecke und Gewicht',
    cutOff: {
      near: 'Nah am Zeitlimit',
      beyond: 'Heute würdest du das Zeitlimit wohl verpassen',
      swim: 'Das Schwimmen endet meist nach {{limit}}, an einem schwachen Tag brauchst du {{slow}}.',
      bike: 'Die Radstrecke schließt meist {{limit}} nach dem Start, an einem schwachen Tag brauchst du {{slow}}.',
      run: 'Das Ziel schließt meist nach {{limit}}, an einem schwachen Tag brauchst du {{slow}}.',
      check: 'Prüfe die Limits deines Rennens. Lange Einheiten bringen dir die meiste Zeit.',
    },
    asSlowAsEasy:
      'Das kann langsamer sein als dein lockeres Training, und das stimmt so: Eine lockere Einheit endet, solange du frisch bist. Hier musst du Stunden durchhalten, mit leeren Speichern und müden Beinen.',
    onLevelGround: 'Die Pace gilt im Flachen. Halte am Anstieg die Anstrengung, nicht das Tempo.',
  },
  tuneUps: {
    title: 'Testwettkämpfe',
    detail: 'Bei einem kürzeren Rennen üben',
    emptyTitle: 'Generalprobe vor dem großen Tag',
    intro:
      'Ein kürzeres Rennen prüft Tempo, Material und Nerven. Es zählt als harte Einheit, und die Tage davor und danach werden leichter.',
    add: 'Rennen hinzufügen',
    distance: 'Distanz',
    date: 'Datum des Rennens',
    dateHint: 'Am besten drei bis sechs Wochen vor deinem Hauptwettkampf.',
    name: 'Name (optional)',
    preview: 'Vorschau',
    around: 'Davor und danach',
    dayOff: 'Kein Training',
    confirm: 'In meinen Plan aufnehmen',
    added: 'Rennen in den Plan aufgenommen',
    remove: '{{name}} entfernen',
    removeTitle: '{{name}} entfernen?',
    removeMessage:
      'Die kommenden Wochen werden neu aufgebaut, mit normalem Training an dieser Stelle.',
    removeConfirm: 'Entfernen',
    removed: 'Rennen aus dem Plan entfernt',
  },
};
