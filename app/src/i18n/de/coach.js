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
  refusals: {
    goalIncomplete: 'Bei deinem Ziel fehlt etwas. Geh zurück und prüfe jeden Schritt.',
    raceDistanceMissing: 'Wähle die Distanz deines Rennens.',
    raceDateOutOfRange: 'Wähle ein Renndatum in {{min}} bis {{max}} Wochen.',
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
