export default {
  notices: {
    tooFar:
      'Ein späterer Termin und mehr Zeit an diesen Tagen ändern das nicht. Wähle besser erst ein kürzeres Rennen.',
    briefPlan:
      'Für dieses Rennen sind {{usualWeeks}} Wochen üblich. In {{weeks}} schärft der Plan deine Form, kann sie aber kaum steigern.',
    learnToSwim:
      'In den ersten {{weeks}} Wochen schwimmst du kurze Strecken unter Aufsicht; ein Kurs hilft am meisten. Kein Test und kein Freiwasser, bevor du {{metres}} m am Stück schaffst.',
    gentleStart:
      'Deine ersten {{weeks}} Wochen sind locker und ohne Tests, damit sich dein Körper ans Training gewöhnt.',
    startsAboveHours:
      'So viele Einheiten ergeben mehr, als du jetzt trainierst. Mit weniger wäre der Einstieg sanfter.',
    holdsHours:
      'Du trainierst schon so viel, wie dieser Wettkampf verlangt, daher steigt dein Umfang nicht. Der Fortschritt kommt aus anspruchsvolleren Einheiten.',
    noBikeTest:
      'Ohne Leistungsmesser und Pulssensor gibt es keinen Radtest, und du fährst nach Gefühl.',
    runsJump:
      'Um den Umfang zu halten, spränge ein Lauf auf {{minutes}} Minuten, sicher sind {{limit}}. Leichtere Wochen vermeiden dieses Verletzungsrisiko.',
    swimsJump:
      'Um den Umfang zu halten, spränge ein Schwimmen auf {{minutes}} Minuten, sicher sind {{limit}}. Leichtere Wochen schonen deine Schultern.',
    movesGivenUp_one:
      'Eine Einheit, die du verschoben hast, kann nicht an ihrem Tag bleiben. Ihre Woche wird ohne sie geplant.',
    movesGivenUp_other:
      '{{count}} Einheiten, die du verschoben hast, können nicht an ihren Tagen bleiben. Ihre Wochen werden ohne sie geplant.',
    ridesJump:
      'Um deinen Umfang zu halten, würde eine Radfahrt auf {{minutes}} Minuten springen, obwohl {{limit}} die sinnvolle Grenze sind. Leichtere Wochen halten sie ein.',
    weeksLightened:
      'Einige Wochen sind leichter als zuvor, damit kein Lauf und keine Radfahrt zu schnell wächst.',
    weeksShrink:
      'So wenige Einheiten fassen deine größten Wochen nicht; sie würden schrumpfen. Mit {{count}} Einheiten pro Woche bleiben sie erhalten.',
    weeksShrinkForTime:
      'Deine Tage fassen die größten Wochen nicht; sie würden schrumpfen. Gib mehr Tage oder mehr Zeit frei, um den Umfang zu halten.',
    fewerSessions:
      'Manche Wochen haben zu wenig Zeit oder Platz für {{wanted}} Einheiten. Sie behalten ihren Umfang, mit teils nur {{fewest}}.',
    hardDowngraded_one:
      'Eine harte Einheit wird zur mittleren, damit 48 Stunden zwischen harten Tagen bleiben.',
    hardDowngraded_other:
      '{{count}} harte Einheiten werden zu mittleren, damit 48 Stunden zwischen harten Tagen bleiben.',
    fewerHardSessions:
      'Der Rest deines Plans hat {{to}} statt {{from}} harte Einheiten, damit der größte Teil locker bleibt.',
    fallsShort_swim:
      'Dein längstes Schwimmen erreicht {{reachS}}, das Rennen verlangt etwa {{neededS}}.',
    fallsShort_bike:
      'Deine längste Ausfahrt erreicht {{reachS}}, das Rennen verlangt etwa {{neededS}}.',
    fallsShort_run: 'Dein längster Lauf erreicht {{reachS}}, das Rennen verlangt etwa {{neededS}}.',
    swimsFallShort: 'Dein längstes Schwimmen erreicht {{reachM}}, das Rennen verlangt {{neededM}}.',
    stillLearning: 'Du würdest kurz vor dem Rennen noch schwimmen lernen.',
    notEnough:
      'Mit {{remedy}} macht dich der Plan bereit. Sonst ist dies der sicherste mögliche Plan.',
    startsBelowHours_sessions:
      'Der Plan beginnt unter deinem jetzigen Umfang, weil so wenige Einheiten ihn nicht sicher fassen. Mit {{remedy}} kommt er ihm näher.',
    startsBelowHours_days:
      'Der Plan beginnt unter deinem jetzigen Umfang, weil deine Tage ihn nicht fassen. Mehr Tage oder mehr Zeit pro Tag würden helfen.',
    startsBelowHours_growth:
      'Der Plan beginnt unter deinem jetzigen Umfang, damit keine Einheit länger ist als jetzt sicher und sinnvoll.',
    ceilingCosts_kept:
      'Deine größte Woche hat {{peakS}} statt {{freeS}}, insgesamt trainierst du {{percent}}\u00a0% weniger. Deine längsten Einheiten bleiben erhalten.',
    ceilingCosts_shorter:
      'Deine größte Woche hat {{peakS}} statt {{freeS}}, insgesamt trainierst du {{percent}}\u00a0% weniger.',
    longestShrinks_swim: 'Dein längstes Schwimmen dauert {{reachS}} statt {{freeS}}.',
    longestShrinks_bike: 'Deine längste Ausfahrt dauert {{reachS}} statt {{freeS}}.',
    longestShrinks_run: 'Dein längster Lauf dauert {{reachS}} statt {{freeS}}.',
    noTimeForTest_swim: 'Kein Schwimmtest passt: Er braucht {{neededS}} eines Tages für sich.',
    noTimeForTest_bike: 'Kein Radtest passt: Er braucht {{neededS}} eines Tages für sich.',
    noTimeForTest_run: 'Kein Lauftest passt: Er braucht {{neededS}} eines Tages für sich.',
    regularJumps:
      '„{{name}}“ ist länger als {{limitS}}, dein derzeit sicherer Schritt. Der Termin bleibt so, also steig anfangs früher aus.',
  },
  readiness: {
    title: 'Bereit für den Wettkampf?',
    verdicts: { onTrack: 'Im Plan', behind: 'Im Rückstand', atRisk: 'In Gefahr' },
    alerts: {
      behind: '{{sport}}: Du liegst zurück',
      atRisk: '{{sport}}: Dein Wettkampf ist in Gefahr',
    },
    figures_swim:
      'Längstes Schwimmen {{longest}}; dieser Wettkampf verlangt im Training etwa {{needed}}.',
    figures_bike:
      'Längste Ausfahrt {{longest}}; dieser Wettkampf verlangt im Training etwa {{needed}}.',
    figures_run:
      'Längster Lauf {{longest}}; dieser Wettkampf verlangt im Training etwa {{needed}}.',
    nothingYet_swim:
      'Kein Schwimmen in den letzten sechs Wochen erfasst; dieser Wettkampf verlangt im Training etwa {{needed}}.',
    nothingYet_bike:
      'Keine Ausfahrt in den letzten sechs Wochen erfasst; dieser Wettkampf verlangt im Training etwa {{needed}}.',
    nothingYet_run:
      'Kein Lauf in den letzten sechs Wochen erfasst; dieser Wettkampf verlangt im Training etwa {{needed}}.',
    steps: {
      none: 'Bleib bei deinen langen Einheiten: Sie bringen dich auf {{reach}}.',
      reached: 'Diese Länge reicht dafür schon.',
      longest:
        'Der Plan wäre jetzt bei {{line}}. Mach jede Woche wenigstens die lange Einheit, dann kommst du noch auf {{reach}}.',
      volume:
        'Du hast in vier Wochen {{done}} von {{due}} trainiert. Mach jede Woche wenigstens die lange Einheit.',
      reach:
        'Selbst mit allen Einheiten kommst du sicher nur auf {{reach}}. Wähle ein späteres Datum oder eine kürzere Distanz.',
      learning:
        'Du schwimmst 400 m nicht früh genug am Stück, um für den Wettkampf zu üben. Wähle ein späteres Datum.',
    },
    chart: 'Längste Einheit jeder Woche',
    week: 'Woche ab {{date}}',
    needed: 'Wettkampf verlangt',
    postpone: 'Späteres Datum wählen',
    shorter: 'Kürzeres Rennen planen',
    open: 'Stand ansehen',
  },
  refusals: {
    goalIncomplete: 'Bei deinem Ziel fehlt etwas. Geh zurück und prüfe jeden Schritt.',
    raceDistanceMissing: 'Wähle die Distanz deines Rennens.',
    raceDateOutOfRange: 'Wähle ein Renndatum in {{min}} bis {{max}} Wochen.',
    newRaceDateOutOfRange:
      'Wähle einen Tag nach heute, {{min}} bis {{max}} Wochen nach dem Beginn deines Plans.',
    tuneUpInTimeOff:
      'Dieses Rennen liegt in deiner Auszeit oder in den lockeren Tagen danach. Wähle ein späteres.',
    raceIsOver: 'Das Rennen dieses Plans ist vorbei. Erstelle einen Plan für dein nächstes.',
    weeklyHoursOutOfRange: 'Die Wochenstunden müssen zwischen {{min}} und {{max}} liegen.',
    sessionsOutOfRange: 'Wähle {{min}} bis {{max}} Einheiten pro Woche.',
    noDayForSport_swim:
      'Wähle einen Schwimmtag, der nicht dein Ruhetag ist und mindestens 15 Minuten hat.',
    noDayForSport_bike:
      'Wähle einen Radtag, der nicht dein Ruhetag ist und mindestens 15 Minuten hat.',
    noDayForSport_run:
      'Wähle einen Lauftag, der nicht dein Ruhetag ist und mindestens 15 Minuten hat.',
    sportsShareTooFewDays:
      'An diesen Tagen haben nicht alle drei Sportarten Platz. Gib einer davon einen weiteren Tag.',
    tooFewDays: 'An diesen Tagen haben keine drei Einheiten Platz. Füge einen Tag hinzu.',
    tooManySessions:
      'Deine Tage fassen höchstens {{count}} Einheiten: zwei pro Tag, unter 40 Minuten eine. Wähle weniger oder gib mehr Tage oder Zeit frei.',
    manySessionsToStart:
      'Von höchstens einer Stunde pro Woche ist das ein großer Sprung. Bis zu {{count}} Einheiten sind ein sichererer Start.',
    noRoomForStrength:
      'Krafttraining belegt eine deiner Einheiten und braucht daher mindestens {{count}} pro Woche.',
    longDayUnavailable_swim:
      'Am Tag des langen Schwimmens kannst du nicht schwimmen; es kommt auf einen anderen Tag.',
    longDayUnavailable_bike:
      'Am Tag der langen Ausfahrt kannst du nicht fahren; sie kommt auf einen anderen Tag.',
    longDayUnavailable_run:
      'Am Tag des langen Laufs kannst du nicht laufen; er kommt auf einen anderen Tag.',
    tuneUpOutsidePlan:
      'Ein Testrennen muss zwischen heute und dem Hauptrennen liegen. Ändere das Datum oder entferne es.',
    tuneUpInTaper:
      'Ein Testrennen im Tapering würde dich vor dem Hauptrennen ermüden. Ändere das Datum oder entferne es.',
    tuneUpOnRestDay: 'Ein Testrennen kann nicht auf deinen Ruhetag fallen. Ändere eins von beiden.',
    tuneUpNotShorter: 'Ein Testrennen muss kürzer sein und zu einer Sportart deines Plans gehören.',
    tuneUpsTooClose: 'Lass mindestens {{days}} Tage zwischen zwei Testrennen.',
    tuneUpTooSoon:
      'Bis dahin reicht dein Training für dieses Rennen nicht. Wähle ein kürzeres oder späteres.',
    tuneUpRunTooLong:
      'Dieses Rennen bedeutet etwa {{minutes}} Minuten Laufen, sicher sind bis dahin {{limit}}. Wähle ein kürzeres oder späteres.',
    sessionsShareDays:
      'Bei so vielen teilen sich Einheiten kurze Tage, oder eine Sportart kommt zweimal am Tag. Bei {{count}} wären sie vollwertiger.',
    needsAnotherDay:
      'Ein Plan hat mindestens drei Einheiten pro Woche, also teilen sich zwei einen Tag. Ein weiterer Tag vermeidet das.',
    firstMarathonTakes:
      'Bei unter 4 Stunden pro Woche braucht ein erster Marathon {{weeks}} Wochen. Ein späteres Rennen ließe Luft für eine Erkältung oder eine volle Woche.',
    ceilingTooLow:
      'Diese Einheiten brauchen mindestens {{hours, number}} Stunden pro Woche. Erlaube so viel oder wähle weniger.',
    tooFewForRegulars:
      'Deine festen Termine und die übrigen Sportarten brauchen mindestens {{count}} Einheiten pro Woche.',
    regularOnRestDay: '„{{name}}“ liegt auf deinem Ruhetag. Verlege eins von beiden.',
    regularOfOtherSport:
      'Die Sportart von „{{name}}“ gehört nicht zu diesem Plan. Ändere oder entferne den Termin.',
    regularThirdOfDay: '„{{name}}“ wäre die dritte Einheit des Tages. Ein Tag hat höchstens zwei.',
    regularTooLong: '„{{name}}“ darf höchstens {{hours}} Stunden dauern.',
    regularIsAJump:
      '„{{name}}“ ist länger als {{minutes}} Minuten, dein derzeit sicherer Schritt. Der Termin bleibt so, also steig anfangs früher aus.',
    regularEased:
      '„{{name}}“ liegt keine 48 Stunden neben einer anderen harten Einheit, daher plant Tercet den Termin moderat.',
  },
};
