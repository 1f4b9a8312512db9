export default {
  season: {
    title: 'Deine Saison',
    detail: 'Alle Wettkämpfe und der nächste Plan',
    chart: 'Deine Saison · bis zu {{time}} pro Woche',
    waits:
      'Übernimmt von selbst am {{date}}, nach „{{race}}“. Er beginnt mit Erholung und baut auf deiner Form auf.',
    ready: 'Ein Plan steht bereit',
    follow: '„{{race}}“ folgen',
    nothingLogged: 'Der Wettkampf war am {{date}}. Zu diesem Plan wurde keine Einheit erfasst.',
    archiveLater:
      'Archiviert wird erst, wenn dein neuer Plan steht. Alles, was du gemacht hast, bleibt lesbar.',
    delete: '„{{race}}“ löschen',
    deleteTitle: '„{{race}}“ löschen?',
    deleteMessage:
      'Seine Einheiten und Ergebnisse werden gelöscht, auch die nur abgehakten Einheiten. Aufgezeichnete Aktivitäten bleiben.',
    deleted: 'Plan gelöscht',
  },
  noRace: {
    title: 'Noch kein Rennen',
    hasRace: 'Ich habe ein Rennen',
    name: 'Grundlagenblock',
    intro:
      'Zwölf gleichmäßige Wochen mit deinem jetzigen Umfang, ohne Tapering und Countdown. Ein Rennen wählst du, wann du willst.',
    focus: 'Schwerpunkt',
    focusHint: 'Der Schwerpunkt bekommt etwa die Hälfte deiner Einheiten.',
    allThree: 'Alle drei',
    choose: 'Du baust Grundlagen auf. Wähle jederzeit ein Rennen.',
    keepTraining: 'Noch kein Rennen: weitertrainieren',
    ended: 'Deine {{weeks}} Wochen endeten am {{date}}.',
  },
};
