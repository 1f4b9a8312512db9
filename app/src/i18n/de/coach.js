export default {
  notices: {
    tooShort:
      '{{weeks}} Wochen reichen nicht, um diese Distanz sicher zu erreichen. Dies ist der sicherste Plan für die Zeit, doch ein kürzeres oder späteres Rennen wäre besser für dich.',
    tooFar:
      'Auch in {{weeks}} Wochen können deine langen Einheiten nicht sicher auf das wachsen, was diese Distanz verlangt. Erwäge zuerst ein kürzeres Rennen.',
    briefPlan:
      'Für dieses Rennen sind {{usualWeeks}} Wochen üblich. In {{weeks}} schärft der Plan deine Form, kann sie aber kaum steigern.',
    daysTooShort_swim:
      'Dieses Rennen verlangt Schwimmeinheiten von etwa {{minutes}} Minuten. Plane an einem Schwimmtag mehr Zeit ein.',
    daysTooShort_bike:
      'Dieses Rennen verlangt Ausfahrten von etwa {{minutes}} Minuten. Plane an einem Radtag mehr Zeit ein.',
    daysTooShort_run:
      'Dieses Rennen verlangt Läufe von etwa {{minutes}} Minuten. Plane an einem Lauftag mehr Zeit ein.',
    learnToSwim:
      'In den ersten {{weeks}} Wochen schwimmst du kurze Strecken unter Aufsicht; ein Kurs hilft am meisten. Kein Test und kein Freiwasser, bevor du {{metres}} m am Stück schaffst.',
    gentleStart:
      'Deine ersten {{weeks}} Wochen sind locker und ohne Tests, damit sich dein Körper ans Training gewöhnt.',
    startsBelowHours:
      'Der Plan beginnt unter deinem jetzigen Umfang, weil diese Einheiten ihn nicht sicher fassen. Mehr Einheiten oder mehr Zeit pro Tag würden helfen.',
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
  },
  readiness: {
    title: 'Bereit für den Wettkampf?',
    verdicts: { onTrack: 'Im Plan', behind: 'Im Rückstand', atRisk: 'In Gefahr' },
    alerts: {
      behind: '{{sport}}: Du liegst zurück',
      atRisk: '{{sport}}: Dein Wettkampf ist in Gefahr',
    },
    figures_swim: 'Längstes Schwimmen {{longest}}; dieser Wettkampf verlangt etwa {{needed}}.',
    figures_bike: 'Längste Ausfahrt {{longest}}; dieser Wettkampf verlangt etwa {{needed}}.',
    figures_run: 'Längster Lauf {{longest}}; dieser Wettkampf verlangt etwa {{needed}}.',
    nothingYet_swim:
      'Kein Schwimmen in den letzten sechs Wochen; dieser Wettkampf verlangt etwa {{needed}}.',
    nothingYet_bike:
      'Keine Ausfahrt in den letzten sechs Wochen; dieser Wettkampf verlangt etwa {{needed}}.',
    nothingYet_run:
      'Kein Lauf in den letzten sechs Wochen; dieser Wettkampf verlangt etwa {{needed}}.',
    steps: {
      none: 'Bleib bei deinen langen Einheiten: Sie bringen dich auf {{reach}}.',
      reached: 'Deine längste Einheit liegt hinter dir.',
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
  },
};
