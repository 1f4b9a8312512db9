export default {
  debrief: {
    title: 'Bilan de la séance',
    sentence: '{{figures}}\u00a0: {{verdict}}.',
    inLeg: '{{sport}}, {{figures}}',
    against: '{{value}} pour une cible de {{target}}',
    hits: '{{hits}} sur {{total}} répétitions dans la cible',
    verdicts: {
      muchTooHard: 'beaucoup trop dur',
      tooHard: 'plus dur que prévu',
      hardInParts: 'facile en moyenne, mais avec {{hard}} au seuil ou au-delà',
      hardBetween: 'mais les parties faciles étaient trop dures',
      legMissing: 'cette partie n’a pas d’enregistrement',
      incomplete: 'l’enregistrement en montre {{found}}',
      short: 'plus court que prévu',
      noRepeats: 'les parties rapides n’apparaissent pas dans l’enregistrement',
      tooEasy: 'en deçà de l’effort prévu',
      aboveEstimate: 'plus dur que votre cible estimée',
      long: 'bien plus long que prévu',
      belowEstimate: 'plus facile que votre cible estimée',
      unsure: 'cohérent dans l’ensemble',
      unmeasured: 'la durée est bonne, et rien n’a mesuré l’effort',
      byFeel: 'fait comme prévu',
      onTarget: 'juste ce qu’il fallait',
      nearTarget: 'assez près',
      gentle: 'plutôt tranquille, ce qui ne fait aucun mal',
    },
    notes: {
      whole:
        'Tercet n’a pas pu repérer la série avec certitude\u00a0: c’est donc la moyenne de toute la séance. Un tour par répétition aide.',
      laps: 'D’après vos tours.',
      recording: 'Repérées dans votre enregistrement, sans les arrêts.',
      hills:
        'Repérées dans votre enregistrement. Les allures sont celles du même effort sur le plat.',
    },
    estimated:
      'Vos zones sont estimées\u00a0: c’est peut-être la cible qui est fausse. Un test tranchera.',
    addTest: 'Ajouter un test',
    outcomes: {
      hit: 'Dans la cible',
      missing: 'Introuvable',
      pace: { over: 'Plus vite', under: 'Moins vite' },
      level: { over: 'Au-dessus', under: 'En dessous' },
    },
  },
  feel: {
    question: 'Quel ressenti\u00a0?',
    answers: { easy: 'Facile', right: 'Bien', tooHard: 'Trop dur', pain: 'Douleur' },
    holdsStep: 'La prochaine séance de ce type ne sera pas plus dure.',
    goSlower:
      'Ralentissez la prochaine fois, quelle que soit la cible. Une séance facile doit sembler facile.',
    maybeFitter: 'Si les séances dures restent faciles, un nouveau test relèvera vos cibles.',
    painAdvice:
      'Ne vous entraînez pas malgré la douleur. Si elle est vive, modifie vos gestes ou dure plus de quelques jours, voyez un médecin ou un kiné. Une douleur dans la poitrine ou un malaise est une urgence.',
    timeOff: {
      swim: 'Faire une pause en natation',
      bike: 'Faire une pause à vélo',
      run: 'Faire une pause en course',
      brick: 'Faire une pause',
      strength: 'Faire une pause',
    },
    note: 'Note',
    addNote: 'Ajouter une note',
    editNote: 'Modifier la note',
    notePlaceholder: 'Jambes, météo, ce qu’il faut retenir',
    noteSaved: 'Note enregistrée',
  },
  ease: {
    tired: 'Fatigue aujourd’hui',
    tiredDetail: 'Alléger la séance ou se reposer',
    label: 'Avant la séance',
    offers: {
      pain: { title: 'Avez-vous encore mal\u00a0?', message: 'Vous avez eu mal le {{date}}.' },
      strained: {
        title: 'Vous n’avez peut-être pas récupéré',
        message:
          'Vos mesures s’écartent de vos habitudes. Si vous le sentez aussi, allégez «\u00a0{{session}}\u00a0».',
      },
      hard: {
        title: 'Hier était une journée dure',
        message:
          'Elle comptait {{hard}} au seuil ou au-delà. Enchaîner avec «\u00a0{{session}}\u00a0», c’est beaucoup.',
      },
      tooHard: {
        title: 'Hier vous a semblé trop dur',
        message: 'Enchaîner avec «\u00a0{{session}}\u00a0», c’est beaucoup.',
      },
    },
    accept: 'Faire {{duration}} en douceur',
    move: 'Un autre jour',
    keep: 'Garder',
    painGone: 'C’est passé',
    change: '{{title}}, {{duration}}',
    message: 'Une journée facile ne vous coûte rien, et il n’y a rien à rattraper.',
    confirm: 'Faire ceci à la place',
    rest: 'Repos aujourd’hui',
    restore: 'Revenir à la séance prévue',
    eased: 'La journée est allégée',
    restoreDetail: 'Si vous vous sentez mieux',
  },
};
