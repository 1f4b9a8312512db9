export default {
  connections: {
    title: 'Verbindungen',
    syncNow: 'Jetzt synchronisieren',
    sync: {
      unconnected: {
        title: 'Du trainierst, Tercet führt Buch',
        message:
          'Verbinde eine Quelle oder beide. Jedes Training kommt einmal an und hakt seine Einheit ab.',
      },
      synced: { title: 'Synchronisiert am {{moment}}' },
      unsynced: {
        title: 'Noch nicht synchronisiert',
        message: 'Deine letzten Wochen kommen zuerst.',
      },
      offline: {
        title: 'Offline, zuletzt synchronisiert am {{moment}}',
        message:
          'Auf diesem Handy läuft alles weiter. Der Rest folgt, sobald du wieder online bist.',
      },
      offlineUnsynced: {
        title: 'Offline, noch nicht synchronisiert',
        message:
          'Gesundheitsdaten sind auch offline lesbar. Strava wartet, bis du wieder online bist.',
      },
    },
    status: { connected: 'Verbunden', syncing: 'Lädt', expired: 'Abgelaufen', error: 'Fehler' },
    imported_one: '{{count, number}} Aktivität',
    imported_other: '{{count, number}} Aktivitäten',
    history: {
      title: 'Dein Verlauf wird importiert',
      detail: 'Du kannst diese Seite verlassen. Der Import macht weiter, wo er war.',
    },
    details: {
      title: 'Kurven und Rekorde: {{done, number}} von {{total, number}}',
      running: 'Die neuesten zuerst. Eine Aktivität, die du öffnest, lädt sofort.',
      paused:
        'Strava gibt das Tempo vor: weiter am {{moment}}. Eine Aktivität, die du öffnest, lädt sofort.',
    },
    stalled: {
      title: 'Es kommen keine Trainings mehr an',
      detail: 'Eine Verbindung braucht deine Hilfe.',
    },
    keepOrRemove: 'Aktivitäten behalten oder entfernen',
    remedies: {
      reconnect: 'Neu verbinden',
      settings: 'Einstellungen öffnen',
      install: 'Health Connect holen',
    },
    disclosure: {
      title: '{{name}} verbinden',
      reads: {
        title: 'Tercet liest deine Trainings',
        detail:
          'Samt Distanz, Tempo, Puls, Leistung, Höhe, Runden und Kalorien. Wo du warst, speichert es nie.',
      },
      background: {
        title: 'Auch im Hintergrund',
        detail: 'Selbst bei geschlossener App haken sie Einheiten ab und passen deinen Plan an.',
      },
      backup: {
        title: 'Sie werden gesichert',
        detail: 'In deinem Konto auf Tercets Server. Nur dir werden sie gezeigt.',
      },
      recovery: {
        title: 'Erholung wird eigens erfragt',
        detail: 'HRV, Ruhepuls und Schlaf bleiben auf diesem Handy und werden nie gesichert.',
      },
      confirm: 'Fortfahren',
    },
    health: {
      name: { ios: 'Apple Health', android: 'Health Connect' },
      about: 'Trainings von Uhr und Apps',
      hint: 'Tercet liest nur Trainings und speichert nie, wo du warst.',
      empty: 'Keine Trainings auf diesem Handy',
      directions: {
        ios: 'Erlaube Tercet in den Einstellungen von Health, deine Trainings zu lesen: Tippe auf dein Bild, dann auf Apps, dann auf Tercet.',
        android:
          'Erlaube Tercet in den Einstellungen deines Handys, deine Trainings zu lesen: Health Connect, dann App-Berechtigungen, dann Tercet.',
      },
      removal:
        'Sie verschwinden auf allen Handys aus Verlauf, Belastung und Rekorden. Verbindest du neu, kommen die zurück, die noch in den Gesundheitsdaten dieses Handys stehen.',
    },
    strava: {
      name: 'Strava',
      about: 'Mit Strava verbinden',
      hint: 'Powered by Strava. Tercet postet nie, und nur du siehst, was es importiert.',
      removal:
        'Sie verschwinden auf allen Handys aus Verlauf, Belastung und Rekorden. Auf Strava bleiben sie, und wenn du neu verbindest, kommen sie zurück.',
    },
    disconnect: {
      title: 'Strava trennen?',
      plain: 'Tercet gibt den Zugriff auf dein Strava-Konto ab.',
      question_one:
        'Tercet gibt den Zugriff ab. Soll die Aktivität von Strava in Tercet bleiben? Auf Strava ändert sich nichts.',
      question_other:
        'Tercet gibt den Zugriff ab. Sollen die {{count, number}} Aktivitäten von Strava in Tercet bleiben? Auf Strava ändert sich nichts.',
      confirm: 'Trennen',
      keep: 'Trennen und behalten',
      remove: 'Trennen und entfernen',
    },
    remove: {
      title: 'Importiertes entfernen',
      question: 'Aktivitäten von {{name}} entfernen?',
      confirm: 'Entfernen',
      done: 'Importierte Aktivitäten entfernt',
    },
    importedBefore_one: '{{count, number}} aus einem früheren Import',
    importedBefore_other: '{{count, number}} aus früheren Importen',
    lastRead: 'Zuletzt gelesen am {{moment}}',
    neverRead: 'Noch nicht gelesen',
  },
  refusals: {
    healthDenied: 'Der Zugriff wurde verweigert. {{directions}}',
    healthEmpty: 'Du hast welche erwartet? {{directions}}',
    healthUnasked: '{{name}} braucht auf diesem Handy deine Erlaubnis.',
    healthOutdated:
      'Health Connect fehlt oder ist veraltet. Installiere es und schalte die Verbindung dann ein.',
    healthUnavailable:
      'Auf diesem Gerät gibt es kein {{name}}. Nutze Strava oder importiere Dateien.',
    healthBusy: '{{name}} ist gerade nicht lesbar. Tercet macht von selbst weiter.',
    stravaExpired:
      'Tercets Zugriff auf Strava ist beendet. Verbinde neu, um weiter zu importieren. Hast du ihn selbst beendet, entscheide, ob die Aktivitäten von Strava hier bleiben.',
    stravaScope:
      'Strava durfte deine Aktivitäten nicht teilen. Verbinde neu und lass das Häkchen bei deinen Aktivitäten stehen.',
    stravaTooSlow: 'Stravas Freigabe ist abgelaufen. Bitte verbinde noch einmal.',
    stravaBusy: 'Strava begrenzt die Anfragen. Tercet versucht es von selbst wieder: {{moment}}.',
    stravaUnreachable:
      'Strava ist nicht erreichbar. Prüfe deine Verbindung oder versuche es später.',
    stravaFailing: 'Strava hat gerade Probleme. Tercet versucht es von selbst wieder.',
    stravaRejectsApp:
      'Strava nimmt gerade keine Anfragen von Tercet an. Das liegt an uns, nicht an deinem Konto.',
    healthHidden:
      '{{name}} hat bisher Trainings gezeigt und zeigt jetzt keine mehr. Vielleicht wurde der Zugriff entzogen. {{directions}}',
    stravaPublicOnly:
      'Strava teilt nur deine öffentlichen Aktivitäten. Alles mit „Nur du“ fehlt. Verbinde neu und setze das Häkchen bei den privaten Aktivitäten.',
    serverFailing:
      'Der Server von Tercet hat gerade Probleme. Deine Verbindung ist in Ordnung, versuche es gleich noch einmal.',
  },
};
