export default {
  account: {
    title: 'Konto',
    since: {
      apple: 'Mit Apple angemeldet · dabei seit {{month}}',
      google: 'Mit Google angemeldet · dabei seit {{month}}',
    },
    name: {
      label: 'Name',
      hint: 'So spricht Tercet dich an. Sonst sieht ihn niemand.',
      saved: 'Name gespeichert',
    },
    photo: {
      add: 'Foto hinzufügen',
      change: 'Foto ändern',
      remove: 'Foto entfernen',
      removed: 'Foto entfernt',
    },
    sync: {
      label: 'Sicherung',
      synced: 'Alles ist gesichert',
      unchecked: 'Deine Sicherung wird geprüft',
      outdated: '$t(refusals.appOutdated)',
      unsent_one: '{{count}} Änderung zu sichern',
      unsent_other: '{{count}} Änderungen zu sichern',
      refused_one: '{{count}} Änderung ist nicht gesichert',
      refused_other: '{{count}} Änderungen sind nicht gesichert',
      offline:
        'Du bist offline. Änderungen bleiben auf diesem Handy, bis du wieder verbunden bist.',
      failing:
        'Die Synchronisierung klappt gerade nicht. Änderungen bleiben auf diesem Handy, und Tercet versucht es weiter.',
      last: 'Zuletzt synchronisiert: {{moment}}',
      now: 'Jetzt sichern',
      refusedRecords:
        'Der Server hat Änderungen abgelehnt: {{topics}}. Sie bleiben auf diesem Handy, und Tercet versucht es bei jedem Öffnen erneut.',
      accountFull:
        'Der Speicher deines Kontos ist voll, daher hat der Server Änderungen abgelehnt: {{topics}}. Sie bleiben auf diesem Handy. Um Platz zu schaffen, entferne importierte Aktivitäten unter Verbindungen.',
      refusedImage:
        'Der Server hat ein Bild abgelehnt: Es ist nicht lesbar, oder der Bildspeicher deines Kontos ist voll. Wähle ein anderes Foto oder lösche deine Fortschrittsbilder.',
      topics: {
        training: 'dein Plan',
        activities: 'Aktivitäten',
        zones: 'Zonen',
        settings: 'Einstellungen',
      },
    },
    data: 'Deine Daten',
    export: {
      action: 'Meine Daten exportieren',
      detail: 'Pläne, Aktivitäten, Tests und Bilder in einer JSON-Datei',
      notBackedUp_one:
        'Die Datei enthält unter „notBackedUp“ auch {{count}} Änderung, die nicht gesichert ist.',
      notBackedUp_other:
        'Die Datei enthält unter „notBackedUp“ auch {{count}} Änderungen, die nicht gesichert sind.',
    },
    images: {
      action: 'Fortschrittsbilder löschen',
      detail_one: '{{count}} geteiltes Bild liegt in deinem Konto',
      detail_other: '{{count}} geteilte Bilder liegen in deinem Konto',
      title_one: 'Das Fortschrittsbild löschen?',
      title_other: '{{count}} Fortschrittsbilder löschen?',
      message: 'Gespeicherte oder gesendete Kopien bleiben, wo sie sind.',
      deleted: 'Fortschrittsbilder gelöscht',
    },
    signOut: {
      action: 'Abmelden',
      title: 'Vor dem Sichern abmelden?',
      unsent_one:
        'Eine Änderung liegt nur auf diesem Handy. Sie wird gesichert, wenn du dich hier wieder anmeldest.',
      unsent_other:
        '{{count}} Änderungen liegen nur auf diesem Handy. Sie werden gesichert, wenn du dich hier wieder anmeldest.',
      confirm: 'Trotzdem abmelden',
    },
    delete: {
      action: 'Konto löschen',
      title: 'Dein Konto löschen?',
      message:
        'Deine Pläne, Aktivitäten, Tests und Bilder werden von Tercets Server und deinen Handys gelöscht, und Strava wird getrennt. Das lässt sich nicht rückgängig machen.\n\nEin Abo endet nicht von selbst: Kündige es im App Store oder bei Google Play.',
      confirm: 'Alles löschen',
    },
    signedOut: {
      expired:
        'Du wurdest abgemeldet. Melde dich wieder an, um weiterzumachen; nichts ist verloren.',
      deleted:
        'Dein Konto und seine Daten wurden gelöscht. Falls du Premium abonniert hast, kündige es im App Store oder bei Google Play.',
    },
    rescue: {
      title: 'Deine Daten werden repariert',
      message:
        'Die Datei von Tercet auf diesem Handy war beschädigt. Was lesbar war, ist gerettet, der Rest kommt aus deiner Sicherung.',
      label: 'Beschädigte Datei ersetzt',
      replaced:
        'Die Datei von Tercet auf diesem Handy war beschädigt. Tercet hat aus ihr und deiner Sicherung eine neue angelegt.',
      whole: 'Alles, was noch nicht gesichert war, konnte gerettet werden.',
      mayHaveLost:
        'Änderungen, die noch nicht gesichert waren, können fehlen. Prüfe deine letzten Einheiten und deine Verbindungen.',
      dismiss: 'Verstanden',
    },
    rivals: {
      label: 'Welcher Plan gilt?',
      archived:
        'Du hast diese Pläne auf verschiedenen Handys erstellt. Wähle, welchem du folgst. Der andere kommt ins Archiv, und dein ganzes Training bleibt erhalten.',
      kept: 'Du hast diese Pläne auf verschiedenen Handys erstellt. Wähle, welchem du folgst. Der andere bleibt bei deinen Plänen.',
      begun_one: 'Begonnen am {{date}} · {{count}} Einheit erledigt',
      begun_other: 'Begonnen am {{date}} · {{count}} Einheiten erledigt',
      follow: '{{name}} folgen',
      followed: 'Du folgst {{name}}',
    },
    restore: {
      title: 'Willkommen zurück',
      message: 'Deine Pläne und Aktivitäten kommen auf dieses Handy.',
      stalled:
        'Die Übertragung pausiert. Prüfe Verbindung und freien Speicher; danach geht es an derselben Stelle weiter.',
    },
  },
  refusals: {
    notAnImage: 'Wähle ein Bild im Format JPEG, PNG, HEIC, WebP oder GIF.',
    imageDamaged: 'Dieses Bild ist beschädigt. Wähle ein anderes.',
    databaseDamaged:
      'Die Datei von Tercet auf diesem Handy ist beschädigt, daher wurde das nicht gespeichert. Versuche es erneut, sobald Tercet sie ersetzt hat.',
    appOutdated:
      'Aktualisiere Tercet, um weiter zu synchronisieren. Deine Änderungen bleiben auf diesem Handy.',
    imageTooLarge: 'Dieses Bild ist größer als 5\u00a0MB. Wähle ein kleineres.',
  },
};
