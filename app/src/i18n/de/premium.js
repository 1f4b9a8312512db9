export default {
  premium: {
    name: 'Tercet Premium',
    headlines: {
      any: 'Starte in Bestform',
      plans: 'Plane jedes Rennen',
      analyses: 'Topfit am Renntag',
      zones: 'Deine eigenen Zonen',
    },
    benefits: {
      plans: {
        title: 'Unbegrenzt adaptive Pläne',
        detail: 'Einer für jedes Rennen. Wechsle, wann du willst.',
      },
      analyses: {
        title: 'Erweiterte Analysen',
        detail: 'Fitness, Ermüdung und Form bis zum Renntag.',
      },
      zones: { title: 'Eigene Zonen', detail: 'Mit den Grenzen aus Labortest oder Coaching.' },
    },
    plans: { yearly: 'Jährlich', monthly: 'Monatlich' },
    prices: { yearly: '{{displayPrice}} pro Jahr', monthly: '{{displayPrice}} pro Monat' },
    yearlySaving: 'Jährlich · {{saving}} günstiger als monatlich',
    billingPeriod: 'Abrechnungszeitraum',
    loadingPrices: 'Preise werden geladen',
    trialLengths: {
      day_one: '1 Tag',
      day_other: '{{count}} Tage',
      week_one: '1 Woche',
      week_other: '{{count}} Wochen',
      month_one: '1 Monat',
      month_other: '{{count}} Monate',
      year_one: '1 Jahr',
      year_other: '{{count}} Jahre',
    },
    trialOffered: '{{trial}} gratis testen',
    noTrial: 'Kein Gratistest mehr verfügbar',
    termsWithTrial: '{{trial}} gratis, danach {{price}}, bis du kündigst.',
    termsWithoutTrial: '{{price}}, ab heute und bis du kündigst.',
    subscribe: 'Abonnieren',
    restore: 'Käufe wiederherstellen',
    pending: 'Deine Zahlung wartet auf Freigabe. Sobald sie bestätigt ist, startet Premium.',
    welcome: 'Willkommen bei Premium',
    restored: 'Dein Abo ist wiederhergestellt',
    stayFreeTitle: 'Lieber kostenlos bleiben?',
    stayFreeMessage:
      'Ein aktiver Plan ist immer kostenlos. Archiviere deinen, um Platz zu schaffen.',
    archiveInstead_one: 'Aktuellen Plan archivieren',
    archiveInstead_other: '{{count}} aktive Pläne archivieren',
    smallPrint:
      'Dein Konto ({{store}}) wird bei der Bestätigung oder am Ende des Gratistests belastet. Das Abo verlängert sich automatisch, wenn du nicht spätestens 24 Stunden vor Ablauf kündigst. Kündigen kannst du jederzeit unter „Abos“ in diesem Konto.',
    stores: { apple: 'App Store', google: 'Google Play' },
    memberTitle: 'Du hast Premium',
    active: 'Aktiv',
    onTrial: 'Gratistest',
    firstPayment: 'Ende des Tests und erste Zahlung am',
    renews: 'Verlängert sich am',
    ends: 'Gekündigt. Premium bleibt bis',
    manage: 'Abo verwalten',
    managedElsewhere:
      'Ändern oder kündigen kannst du es dort, wo du es abgeschlossen hast: {{store}}.',
  },
  plans: {
    title: 'Pläne',
    new: 'Neuer Plan',
    sections: {
      followed: 'Dein aktueller Plan',
      active: 'Startbereit',
      archived: 'Archiviert',
      completed: 'Abgeschlossen',
      waiting: 'Kommt danach',
    },
    summary: '{{date}} · {{sessions}} Einheiten pro Woche',
    daysLeft_one: 'Noch 1 Tag',
    daysLeft_other: 'Noch {{count}} Tage',
    chooseOne:
      'Du folgst gerade keinem Plan. Wähle einen, um seine Einheiten unter „Heute“ zu sehen.',
    freeHint: 'Ein aktiver Plan ist kostenlos. Mit Premium hast du beliebig viele.',
    premiumHint: 'Du folgst immer nur einem Plan, damit sich dein Training nie verdoppelt.',
    follow: 'Folgen',
    reactivate: 'Reaktivieren',
    followTitle: '„{{name}}“ folgen?',
    followMessage:
      'Er geht ab heute von deinem bisherigen Training aus weiter und löst den Plan ab, dem du gerade folgst.',
    followConfirm: 'Diesem Plan folgen',
    switched: 'Ab heute folgst du diesem Plan',
    archive: 'Archivieren',
    archived: 'Plan archiviert',
    archiveTitle: '„{{names}}“ archivieren?',
    archiveMessage:
      'Ein archivierter Plan bleibt mit allem Erledigten lesbar und lässt sich vor seinem Rennen reaktivieren.',
  },
  legal: { terms: 'AGB', privacy: 'Datenschutz' },
  refusals: {
    planLimit:
      'Ein aktiver Plan ist kostenlos. Archiviere zuerst deinen oder hol dir Premium für mehrere.',
    purchaseFailed:
      'Der Kauf hat nicht geklappt. Prüfe Verbindung und Zahlungsmethode und versuch es erneut.',
    purchaseUnconfirmed:
      'Dein Kauf ist noch nicht bestätigt. Tercet versucht es von selbst erneut, oder tippe auf „Käufe wiederherstellen“.',
    purchaseOfOtherAccount:
      'Dieses Abo gehört zu einem anderen Tercet-Konto. Melde dich damit an, um es zu nutzen.',
    nothingToRestore: 'Kein aktives Abo gefunden. Prüfe, welches Konto im Store angemeldet ist.',
    storeUnreachable:
      'Der Store ist nicht erreichbar. Prüfe deine Verbindung und versuch es erneut.',
  },
};
