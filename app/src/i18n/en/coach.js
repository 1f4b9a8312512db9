export default {
  notices: {
    tooShort:
      '{{weeks}} weeks is too short to reach this distance safely from where you are. This is the safest plan for the time, but a shorter or later race would serve you better.',
    tooFar:
      'Even in {{weeks}} weeks, your longest sessions can’t safely grow to what this distance needs. Consider a shorter race first.',
    briefPlan:
      'This race usually gets {{usualWeeks}} weeks. In {{weeks}}, the plan sharpens the fitness you have but can’t add much to it.',
    daysTooShort_swim:
      'This race calls for swims of about {{minutes}} minutes. Allow more time on one swimming day to be ready for the distance.',
    daysTooShort_bike:
      'This race calls for rides of about {{minutes}} minutes. Allow more time on one riding day to be ready for the distance.',
    daysTooShort_run:
      'This race calls for runs of about {{minutes}} minutes. Allow more time on one running day to be ready for the distance.',
    learnToSwim:
      'Your first {{weeks}} weeks of swimming are short, supervised repeats, and lessons will help most. Do no swim test and no open water until you can swim {{metres}} m without stopping.',
    gentleStart:
      'Your first {{weeks}} weeks are all easy, with no tests, while your body gets used to training.',
    startsBelowHours:
      'The plan starts below your current hours, since these sessions can’t safely hold them. More sessions, or more time a day, would.',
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
  },
  readiness: {
    title: 'Ready for the race?',
    verdicts: { onTrack: 'On track', behind: 'Behind', atRisk: 'At risk' },
    alerts: {
      behind: '{{sport}}: you have fallen behind',
      atRisk: '{{sport}}: your race is at risk',
    },
    figures_swim: 'Longest swim {{longest}}; this race asks for about {{needed}}.',
    figures_bike: 'Longest ride {{longest}}; this race asks for about {{needed}}.',
    figures_run: 'Longest run {{longest}}; this race asks for about {{needed}}.',
    nothingYet_swim: 'No swim in the last six weeks; this race asks for about {{needed}}.',
    nothingYet_bike: 'No ride in the last six weeks; this race asks for about {{needed}}.',
    nothingYet_run: 'No run in the last six weeks; this race asks for about {{needed}}.',
    steps: {
      none: 'Keep to your long sessions: they take you to {{reach}}.',
      reached: 'Your longest session is behind you.',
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
  },
};
