export default {
  result: {
    title: 'Ergebnis',
    yours: 'Deine Zeit',
    row: {
      confirmed: 'Dein Ergebnis: {{time}}',
      recorded: 'Warst du nach {{time}} im Ziel?',
      unknown: 'Trage dein Ergebnis ein',
    },
    parts: {
      finish: 'Zielzeit',
      swim: 'Schwimmen',
      t1: 'Wechsel 1',
      bike: 'Rad',
      t2: 'Wechsel 2',
      run: 'Laufen',
    },
    partsHint: 'Teilzeiten und Wechsel sind freiwillig.',
    fromRecordings:
      'Diese Zeiten stammen aus deinen Aufzeichnungen. Korrigiere sie, wenn die offiziellen abweichen.',
    nothingRecorded:
      'Keine Aufzeichnung deckt den ganzen Wettkampf ab. Gib deine Zeit ein oder importiere die Aufzeichnung, dann trägt Tercet sie ein.',
    enter: 'Zeit eingeben',
    confirm: 'Bestätigen',
    correct: 'Korrigieren',
    share: 'Teilen',
    saved: 'Ergebnis gespeichert',
    remove: 'Ergebnis entfernen',
    removed: 'Ergebnis entfernt',
    forecast: {
      title: 'Gegen die Prognose',
      faster: 'Etwa {{gap}} schneller als erwartet',
      within: 'Genau wie erwartet',
      slower: 'Etwa {{gap}} über der Prognose',
      expected: 'Prognose',
      estimated: 'Diese Prognose beruhte auf geschätzten Schwellen.',
    },
    target: {
      met: 'Du hast dein Ziel von {{target}} erreicht, mit {{gap}} Vorsprung.',
      missed: 'Zu deinem Ziel von {{target}} fehlten {{gap}}.',
    },
  },
  refusals: {
    impossibleResult: 'Diese Zeit passt nicht zur Distanz. Schreibe sie als h:mm:ss.',
    resultLacksFinish: 'Gib deine Zielzeit ein.',
    resultParts:
      'Die Teilzeiten ergeben {{sum}}. Korrigiere eine oder lass eine Zeit leer, dann rechnet Tercet sie aus.',
  },
};
