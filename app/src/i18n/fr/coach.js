export default {
  notices: {
    tooFar:
      'Une date plus lointaine et plus de temps ces jours-là n’y changeraient rien. Envisagez d’abord une course plus courte.',
    briefPlan:
      'Cette course se prépare d’ordinaire en {{usualWeeks}} semaines. En {{weeks}}, le plan affûte votre forme sans pouvoir beaucoup l’augmenter.',
    learnToSwim:
      'Vos {{weeks}} premières semaines de natation se font en courtes répétitions, sous surveillance ; des cours vous aideront beaucoup. Ni test ni eau libre avant de nager {{metres}} m sans arrêt.',
    gentleStart:
      'Vos {{weeks}} premières semaines sont faciles et sans test, le temps que le corps s’habitue.',
    startsAboveHours:
      'Autant de séances dépassent votre volume actuel. En choisir moins ferait un début plus doux.',
    holdsHours:
      'Votre volume suffit déjà pour cette course : il n’augmente donc pas. Vous progresserez grâce à des séances plus exigeantes.',
    noBikeTest:
      'Sans capteur de puissance ni cardio, il n’y a pas de test à vélo : vous roulez à la sensation.',
    runsJump:
      'Pour garder votre volume, une sortie à pied passerait à {{minutes}} minutes, pour une limite sûre de {{limit}}. Des semaines allégées évitent ce risque de blessure.',
    swimsJump:
      'Pour garder votre volume, une séance de natation passerait à {{minutes}} minutes, pour une limite sûre de {{limit}}. Des semaines allégées ménagent vos épaules.',
    movesGivenUp_one:
      'Une séance que vous avez déplacée ne peut pas rester à sa date. Sa semaine est planifiée sans elle.',
    movesGivenUp_other:
      '{{count}} séances que vous avez déplacées ne peuvent pas rester à leur date. Leurs semaines sont planifiées sans elles.',
    ridesJump:
      'Pour garder votre volume, une sortie à vélo passerait à {{minutes}} minutes, alors que la limite raisonnable est de {{limit}}. Des semaines allégées la respectent.',
    weeksLightened:
      'Certaines semaines sont plus légères qu’avant, pour qu’aucune sortie à pied ou à vélo ne s’allonge trop vite.',
    weeksShrink:
      'Si peu de séances ne peuvent contenir vos plus grosses semaines, qui diminueraient. Il en faut {{count}} par semaine pour les garder.',
    weeksShrinkForTime:
      'Vos journées ne peuvent contenir vos plus grosses semaines, qui diminueraient. Prévoyez plus de jours ou plus de temps.',
    fewerSessions:
      'Certaines semaines manquent de temps ou de place pour {{wanted}} séances. Elles gardent leur volume, parfois en {{fewest}} seulement.',
    hardDowngraded_one:
      'Une séance dure devient modérée, pour garder 48 heures entre les jours durs.',
    hardDowngraded_other:
      '{{count}} séances dures deviennent modérées, pour garder 48 heures entre les jours durs.',
    fewerHardSessions:
      'La suite du plan compte {{to}} séances dures au lieu de {{from}}, pour que l’essentiel reste facile.',
    fallsShort_swim:
      'Votre plus longue nage atteint {{reachS}}, et cette course demande environ {{neededS}}.',
    fallsShort_bike:
      'Votre plus longue sortie à vélo atteint {{reachS}}, et cette course demande environ {{neededS}}.',
    fallsShort_run:
      'Votre plus longue sortie à pied atteint {{reachS}}, et cette course demande environ {{neededS}}.',
    swimsFallShort:
      'Votre plus longue nage atteint {{reachM}}, et cette course demande {{neededM}}.',
    stillLearning: 'Vous seriez encore en train d’apprendre à nager juste avant la course.',
    notEnough:
      'Avec {{remedy}}, le plan vous y prépare. Sinon, voici le plan le plus sûr possible.',
    startsBelowHours_sessions:
      'Le plan démarre sous votre volume actuel, que si peu de séances ne peuvent contenir sans risque. Avec {{remedy}}, il s’en rapproche.',
    startsBelowHours_days:
      'Le plan démarre sous votre volume actuel, que vos jours ne peuvent contenir. Il faudrait plus de jours, ou plus de temps par jour.',
    startsBelowHours_growth:
      'Le plan démarre sous votre volume actuel, pour qu’aucune séance ne dépasse ce qui est sûr et utile aujourd’hui.',
    ceilingCosts_kept:
      'Votre plus grosse semaine fait {{peakS}} au lieu de {{freeS}}, soit {{percent}} % d’entraînement en moins au total. Vos plus longues séances restent entières.',
    ceilingCosts_shorter:
      'Votre plus grosse semaine fait {{peakS}} au lieu de {{freeS}}, soit {{percent}} % d’entraînement en moins au total.',
    longestShrinks_swim: 'Votre plus longue nage dure {{reachS}} au lieu de {{freeS}}.',
    longestShrinks_bike: 'Votre plus longue sortie à vélo dure {{reachS}} au lieu de {{freeS}}.',
    longestShrinks_run: 'Votre plus longue sortie à pied dure {{reachS}} au lieu de {{freeS}}.',
    noTimeForTest_swim:
      'Aucun test de natation ne tient : il lui faut {{neededS}} dans une journée.',
    noTimeForTest_bike: 'Aucun test à vélo ne tient : il lui faut {{neededS}} dans une journée.',
    noTimeForTest_run: 'Aucun test de course ne tient : il lui faut {{neededS}} dans une journée.',
    regularJumps:
      '« {{name}} » dépasse {{limitS}}, le palier sûr pour vous aujourd’hui. La séance reste telle quelle : écourtez-la au début.',
  },
  readiness: {
    title: 'Prêt pour la course\u00a0?',
    verdicts: { onTrack: 'En bonne voie', behind: 'En retard', atRisk: 'En danger' },
    alerts: {
      behind: '{{sport}}\u00a0: vous avez pris du retard',
      atRisk: '{{sport}}\u00a0: votre course est en danger',
    },
    figures_swim:
      'Plus longue nage\u00a0: {{longest}}\u00a0; cette course demande environ {{needed}} à l’entraînement.',
    figures_bike:
      'Plus longue sortie à vélo\u00a0: {{longest}}\u00a0; cette course demande environ {{needed}} à l’entraînement.',
    figures_run:
      'Plus longue sortie à pied\u00a0: {{longest}}\u00a0; cette course demande environ {{needed}} à l’entraînement.',
    nothingYet_swim:
      'Pas de natation enregistrée depuis six semaines\u00a0; cette course demande environ {{needed}} à l’entraînement.',
    nothingYet_bike:
      'Pas de vélo enregistré depuis six semaines\u00a0; cette course demande environ {{needed}} à l’entraînement.',
    nothingYet_run:
      'Pas de course à pied enregistrée depuis six semaines\u00a0; cette course demande environ {{needed}} à l’entraînement.',
    steps: {
      none: 'Tenez vos séances longues\u00a0: elles vous mènent à {{reach}}.',
      reached: 'Cette durée suffit déjà.',
      longest:
        'Le plan en serait déjà à {{line}}. Faites la séance longue chaque semaine, même seule, et vous atteindrez encore {{reach}}.',
      volume:
        'Vous avez fait {{done}} sur {{due}} en quatre semaines. Faites la séance longue chaque semaine, même seule.',
      reach:
        'Même avec toutes les séances, vous n’atteignez sans risque que {{reach}}. Choisissez une date plus tardive ou une distance plus courte.',
      learning:
        'Vous n’aurez pas nagé 400 m sans arrêt à temps pour préparer la course. Choisissez une date plus tardive.',
    },
    chart: 'Plus longue séance de chaque semaine',
    week: 'Semaine du {{date}}',
    needed: 'La course demande',
    postpone: 'Reporter la course',
    shorter: 'Viser plus court',
    open: 'Faire le point',
  },
  refusals: {
    goalIncomplete: 'Il manque quelque chose à votre objectif. Revenez vérifier chaque étape.',
    raceDistanceMissing: 'Choisissez la distance de votre course.',
    raceDateOutOfRange: 'Choisissez une date de course dans {{min}} à {{max}} semaines.',
    newRaceDateOutOfRange:
      'Choisissez un jour après aujourd’hui, de {{min}} à {{max}} semaines après le début de votre plan.',
    tuneUpInTimeOff:
      'Cette course tombe pendant votre pause, ou dans les jours faciles qui suivent. Choisissez-en une plus tardive.',
    raceIsOver: 'La course de ce plan est passée. Créez un plan pour la prochaine.',
    weeklyHoursOutOfRange:
      'Le volume doit être compris entre {{min}} et {{max}} heures par semaine.',
    sessionsOutOfRange: 'Choisissez de {{min}} à {{max}} séances par semaine.',
    noDayForSport_swim:
      'Choisissez un jour de natation, hors jour de repos, avec au moins 15 minutes.',
    noDayForSport_bike: 'Choisissez un jour de vélo, hors jour de repos, avec au moins 15 minutes.',
    noDayForSport_run:
      'Choisissez un jour de course, hors jour de repos, avec au moins 15 minutes.',
    sportsShareTooFewDays:
      'Ces jours ne peuvent pas accueillir les trois sports. Ajoutez un jour pour l’un d’eux.',
    tooFewDays: 'Ces jours ne peuvent pas accueillir trois séances par semaine. Ajoutez un jour.',
    tooManySessions:
      'Vos jours accueillent {{count}} séances au plus : deux par jour, ou une sous 40 minutes. Choisissez-en moins, ou ajoutez des jours ou du temps.',
    manySessionsToStart:
      'C’est un grand saut depuis une heure par semaine ou moins. Jusqu’à {{count}} séances, le début est plus sûr.',
    noRoomForStrength:
      'Le renforcement occupe une de vos séances : il en faut au moins {{count}} par semaine.',
    longDayUnavailable_swim:
      'Vous ne pouvez pas nager le jour choisi pour la séance longue : elle ira un autre jour.',
    longDayUnavailable_bike:
      'Vous ne pouvez pas rouler le jour choisi pour la sortie longue : elle ira un autre jour.',
    longDayUnavailable_run:
      'Vous ne pouvez pas courir le jour choisi pour la sortie longue : elle ira un autre jour.',
    tuneUpOutsidePlan:
      'Une course de préparation doit se situer entre aujourd’hui et votre objectif. Changez la date ou retirez-la.',
    tuneUpInTaper:
      'Une course de préparation pendant l’affûtage vous fatiguerait avant votre objectif. Changez la date ou retirez-la.',
    tuneUpOnRestDay:
      'Une course de préparation ne peut pas tomber le jour de repos. Changez l’un des deux.',
    tuneUpNotShorter:
      'Une course de préparation doit être plus courte, dans un sport de votre plan.',
    tuneUpsTooClose: 'Laissez au moins {{days}} jours entre deux courses de préparation.',
    tuneUpTooSoon:
      'Votre entraînement ne suffira pas encore pour cette course. Choisissez-en une plus courte ou plus tardive.',
    tuneUpRunTooLong:
      'Cette course représente environ {{minutes}} minutes à pied, pour une limite sûre de {{limit}} à cette date. Choisissez-en une plus courte ou plus tardive.',
    sessionsShareDays:
      'Avec autant de séances, certaines se partagent un jour court ou doublent un sport. Avec {{count}}, elles seraient plus complètes.',
    needsAnotherDay:
      'Un plan compte au moins trois séances par semaine : deux se partageront un jour. Un jour de plus l’éviterait.',
    firstMarathonTakes:
      'À moins de 4 heures par semaine, prévoyez {{weeks}} semaines pour un premier marathon. Une course plus tardive laisserait de la marge.',
    ceilingTooLow:
      'Ces séances demandent au moins {{hours, number}} heures par semaine. Accordez-les, ou choisissez moins de séances.',
    tooFewForRegulars:
      'Vos séances fixes et les autres sports demandent au moins {{count}} séances par semaine.',
    regularOnRestDay: '« {{name}} » tombe sur votre jour de repos. Déplacez l’un des deux.',
    regularOfOtherSport:
      '« {{name}} » relève d’un sport absent de ce plan. Modifiez ou retirez cette séance.',
    regularThirdOfDay:
      '« {{name}} » serait la troisième séance du jour. Un jour en compte deux au plus.',
    regularTooLong: '« {{name}} » peut durer {{hours}} heures au plus.',
    regularIsAJump:
      '« {{name}} » dépasse {{minutes}} minutes, le palier sûr pour vous aujourd’hui. La séance reste telle quelle : écourtez-la au début.',
    regularEased:
      '« {{name}} » est à moins de 48 heures d’une autre séance dure : le plan vous demande de la faire en modéré.',
  },
};
