export default {
  notices: {
    tooFar:
      'A later date and more time on these days wouldn’t change that. Consider a shorter race first.',
    briefPlan:
      'This race usually gets {{usualWeeks}} weeks. In {{weeks}}, the plan sharpens the fitness you have but can’t add much to it.',
    learnToSwim:
      'Your first {{weeks}} weeks of swimming are short, supervised repeats, and lessons will help most. Do no swim test and no open water until you can swim {{metres}} m without stopping.',
    gentleStart:
      'Your first {{weeks}} weeks are all easy, with no tests, while your body gets used to training.',
    startsAboveHours:
      'So many sessions add up to more than you train now. Fewer would be a gentler start.',
    holdsHours:
      'You already train as much as this race needs, so your hours don’t rise. Your progress comes from harder workouts.',
    noBikeTest:
      'With no power meter or heart-rate sensor there is no bike test, and you ride by feel.',
    runsJump:
      'To keep your volume, a run would jump to {{minutes}} minutes where {{limit}} is the safe limit. Lighter weeks avoid that risk of injury.',
    swimsJump:
      'To keep your volume, a swim would jump to {{minutes}} minutes where {{limit}} is the safe limit. Lighter weeks spare your shoulders that.',
    movesGivenUp_one:
      'A session that you moved can’t stay on its day. Its week is planned without it.',
    movesGivenUp_other:
      '{{count}} sessions that you moved can’t stay on their days. Their weeks are planned without them.',
    ridesJump:
      'To keep your volume, a ride would jump to {{minutes}} minutes where {{limit}} is a sensible limit. Lighter weeks keep your rides within it.',
    weeksLightened: 'Some weeks are lighter than before, so that no run or ride grows too fast.',
    weeksShrink:
      'So few sessions can’t hold your biggest weeks, which would shrink. It takes {{count}} sessions a week to keep them.',
    weeksShrinkForTime:
      'Your days can’t hold your biggest weeks, which would shrink. Allow more days, or more time on them, to keep the volume.',
    fewerSessions:
      'Some weeks have too little time or room for {{wanted}} sessions. They keep their volume, in as few as {{fewest}}.',
    hardDowngraded_one: 'One hard session becomes moderate, to keep 48 hours between hard days.',
    hardDowngraded_other:
      '{{count}} hard sessions become moderate, to keep 48 hours between hard days.',
    fewerHardSessions:
      'The rest of your plan has {{to}} hard sessions instead of {{from}}, so that most of your training stays easy.',
    fallsShort_swim:
      'Your longest swim reaches {{reachS}}, and this race asks for about {{neededS}}.',
    fallsShort_bike:
      'Your longest ride reaches {{reachS}}, and this race asks for about {{neededS}}.',
    fallsShort_run:
      'Your longest run reaches {{reachS}}, and this race asks for about {{neededS}}.',
    swimsFallShort: 'Your longest swim reaches {{reachM}}, and this race asks for {{neededM}}.',
    stillLearning: 'You would still be learning to swim just before the race.',
    notEnough:
      'With {{remedy}}, the plan gets you ready. Without, this is the safest plan there is.',
    startsBelowHours_sessions:
      'The plan starts below your current hours, since so few sessions can’t safely hold them. With {{remedy}} it starts nearer to them.',
    startsBelowHours_days:
      'The plan starts below your current hours, since your days can’t hold them. More days, or more time on them, would.',
    startsBelowHours_growth:
      'The plan starts below your current hours, so that no session is longer than is safe and useful for you now.',
    ceilingCosts_kept:
      'Your biggest week is {{peakS}} instead of {{freeS}}, and you train {{percent}}% less in all. Your longest sessions keep their length.',
    ceilingCosts_shorter:
      'Your biggest week is {{peakS}} instead of {{freeS}}, and you train {{percent}}% less in all.',
    longestShrinks_swim: 'Your longest swim is {{reachS}} instead of {{freeS}}.',
    longestShrinks_bike: 'Your longest ride is {{reachS}} instead of {{freeS}}.',
    longestShrinks_run: 'Your longest run is {{reachS}} instead of {{freeS}}.',
    noTimeForTest_swim: 'No swim test fits: it needs {{neededS}} of a day to itself.',
    noTimeForTest_bike: 'No bike test fits: it needs {{neededS}} of a day to itself.',
    noTimeForTest_run: 'No run test fits: it needs {{neededS}} of a day to itself.',
    regularJumps:
      '“{{name}}” is longer than the {{limitS}} that is a safe step for you now. It stays as you set it, so leave early at first.',
  },
  readiness: {
    title: 'Ready for the race?',
    verdicts: { onTrack: 'On track', behind: 'Behind', atRisk: 'At risk' },
    alerts: {
      behind: '{{sport}}: you have fallen behind',
      atRisk: '{{sport}}: your race is at risk',
    },
    figures_swim: 'Longest swim {{longest}}; this race asks for about {{needed}} in training.',
    figures_bike: 'Longest ride {{longest}}; this race asks for about {{needed}} in training.',
    figures_run: 'Longest run {{longest}}; this race asks for about {{needed}} in training.',
    nothingYet_swim:
      'No swim logged in the last six weeks; this race asks for about {{needed}} in training.',
    nothingYet_bike:
      'No ride logged in the last six weeks; this race asks for about {{needed}} in training.',
    nothingYet_run:
      'No run logged in the last six weeks; this race asks for about {{needed}} in training.',
    steps: {
      none: 'Keep to your long sessions: they take you to {{reach}}.',
      reached: 'You have already gone far enough for it.',
      longest:
        'By now the plan would have reached {{line}}. Do the long session every week, even if nothing else, and you still get to {{reach}}.',
      volume:
        'You did {{done}} of {{due}} in four weeks. Do the long session every week, even if nothing else.',
      reach:
        'Even with every session done, you safely reach only {{reach}}. Choose a later date or a shorter distance.',
      learning:
        'You won’t have swum 400 m without stopping in time to practise for the race. Choose a later date.',
    },
    chart: 'Longest session of each week',
    week: 'Week of {{date}}',
    needed: 'Race asks for',
    postpone: 'Choose a later date',
    shorter: 'Plan a shorter race',
    open: 'See where you stand',
  },
  refusals: {
    goalIncomplete: 'Something is missing from your goal. Go back and check each step.',
    raceDistanceMissing: 'Choose the distance of your race.',
    raceDateOutOfRange: 'Choose a race date {{min}} to {{max}} weeks from today.',
    newRaceDateOutOfRange:
      'Choose a day after today, and {{min}} to {{max}} weeks from the start of your plan.',
    tuneUpInTimeOff:
      'That race falls in your time off, or in the easy days after it. Choose a later one.',
    raceIsOver: 'This plan’s race is over. Create a plan for your next one.',
    weeklyHoursOutOfRange: 'Weekly hours must be between {{min}} and {{max}}.',
    sessionsOutOfRange: 'Choose {{min}} to {{max}} sessions a week.',
    noDayForSport_swim:
      'Choose a day for swimming that isn’t your rest day and has at least 15 minutes.',
    noDayForSport_bike:
      'Choose a day for riding that isn’t your rest day and has at least 15 minutes.',
    noDayForSport_run:
      'Choose a day for running that isn’t your rest day and has at least 15 minutes.',
    sportsShareTooFewDays: 'These days can’t hold all three sports. Add a day for one of them.',
    tooFewDays: 'These days can’t hold three sessions a week. Add another day.',
    tooManySessions:
      'Your days hold {{count}} sessions at most: two a day, or one on a day under 40 minutes. Choose fewer, or add days or time.',
    manySessionsToStart:
      'That is a big step from an hour a week or less. Up to {{count}} sessions is a safer start.',
    noRoomForStrength:
      'Strength work takes one of your sessions, so it needs at least {{count}} a week.',
    longDayUnavailable_swim:
      'You can’t swim on the day of your long swim, so it goes to another day.',
    longDayUnavailable_bike:
      'You can’t ride on the day of your long ride, so it goes to another day.',
    longDayUnavailable_run: 'You can’t run on the day of your long run, so it goes to another day.',
    tuneUpOutsidePlan:
      'A tune-up race must lie between today and your main race. Change the date, or remove the tune-up.',
    tuneUpInTaper:
      'A tune-up race in the taper would leave you tired for your main race. Change the date, or remove the tune-up.',
    tuneUpOnRestDay: 'A tune-up race can’t fall on your rest day. Change one of the two.',
    tuneUpNotShorter: 'A tune-up must be a shorter race in one of your plan’s sports.',
    tuneUpsTooClose: 'Leave at least {{days}} days between tune-up races.',
    tuneUpTooSoon:
      'Your training won’t be ready for that race by then. Choose a shorter or a later one.',
    tuneUpRunTooLong:
      'That race means about {{minutes}} minutes of running, and by then {{limit}} is your safe limit. Choose a shorter or a later one.',
    sessionsShareDays:
      'With so many, sessions share short days or repeat a sport in one day. {{count}} would be fuller sessions.',
    needsAnotherDay:
      'A plan has three sessions a week at least, so two will share a day. One more day would avoid that.',
    firstMarathonTakes:
      'From under 4 hours a week, give a first marathon {{weeks}} weeks. A later race would leave room for a cold or a busy week.',
    ceilingTooLow:
      'These sessions need {{hours, number}} hours a week at least. Allow that much, or choose fewer.',
    tooFewForRegulars:
      'Your regular sessions and the other sports need {{count}} sessions a week at least.',
    regularOnRestDay: '“{{name}}” is on your rest day. Move one of the two.',
    regularOfOtherSport:
      '“{{name}}” is in a sport that this plan doesn’t have. Change or remove it.',
    regularThirdOfDay: '“{{name}}” would be the third session of its day. A day has two at most.',
    regularTooLong: '“{{name}}” can last {{hours}} hours at most.',
    regularIsAJump:
      '“{{name}}” is longer than the {{minutes}} minutes that are a safe step for you now. It stays as you set it, so leave early at first.',
    regularEased:
      '“{{name}}” is within 48 hours of another hard session, so the plan asks you to keep it moderate.',
  },
};
