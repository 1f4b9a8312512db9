export default {
  connections: {
    title: 'Connexions',
    syncNow: 'Synchroniser',
    sync: {
      unconnected: {
        title: 'Entraînez-vous, Tercet tient le carnet',
        message:
          'Connectez une source ou les deux. Chaque activité arrive une seule fois et valide sa séance.',
      },
      synced: { title: 'Synchronisé le {{moment}}' },
      unsynced: {
        title: 'Pas encore synchronisé',
        message: 'Vos dernières semaines arrivent en premier.',
      },
      offline: {
        title: 'Hors ligne, synchronisé le {{moment}}',
        message: 'Tout fonctionne sur ce téléphone. Le reste suivra au retour du réseau.',
      },
      offlineUnsynced: {
        title: 'Hors ligne, pas encore synchronisé',
        message: 'Les données de santé se lisent hors ligne. Strava attend le retour du réseau.',
      },
    },
    status: { connected: 'Connecté', syncing: 'En cours', expired: 'Expiré', error: 'Erreur' },
    imported_one: '{{count, number}} activité',
    imported_other: '{{count, number}} activités',
    history: {
      title: 'Import de votre historique',
      detail: 'Vous pouvez quitter cet écran. L’import reprend là où il s’est arrêté.',
    },
    details: {
      title: 'Courbes et records\u00a0: {{done, number}} sur {{total, number}}',
      running: 'Les plus récentes d’abord. Une activité que vous ouvrez se charge aussitôt.',
      paused:
        'Strava donne le rythme\u00a0: reprise le {{moment}}. Une activité que vous ouvrez se charge aussitôt.',
    },
    stalled: {
      title: 'Vos activités n’arrivent plus',
      detail: 'Une connexion demande votre attention.',
    },
    keepOrRemove: 'Garder ou retirer les activités',
    remedies: {
      reconnect: 'Reconnecter',
      settings: 'Ouvrir les réglages',
      install: 'Obtenir Santé Connect',
    },
    disclosure: {
      title: 'Connecter {{name}}',
      reads: {
        title: 'Tercet lit vos entraînements',
        detail:
          'Avec distance, vitesse, fréquence cardiaque, puissance, altitude, tours et calories. Votre position n’est jamais gardée.',
      },
      background: {
        title: 'Aussi en arrière-plan',
        detail: 'Même quand l’app est fermée, ils valident vos séances et adaptent votre plan.',
      },
      backup: {
        title: 'Ils sont sauvegardés',
        detail: 'Dans votre compte, sur le serveur de Tercet, et ne sont montrés qu’à vous.',
      },
      recovery: {
        title: 'La récupération est demandée à part',
        detail:
          'Variabilité cardiaque, fréquence au repos et sommeil restent sur ce téléphone, sans jamais être sauvegardés.',
      },
      confirm: 'Continuer',
    },
    health: {
      name: { ios: 'Apple Santé', android: 'Santé Connect' },
      about: 'Les activités de votre montre et de vos apps',
      hint: 'Tercet ne fait que lire vos activités et ne garde jamais votre position.',
      empty: 'Aucun entraînement sur ce téléphone',
      directions: {
        ios: 'Autorisez Tercet à lire vos entraînements dans les réglages de Santé\u00a0: touchez votre photo, puis Apps, puis Tercet.',
        android:
          'Autorisez Tercet à lire vos exercices dans les paramètres du système\u00a0: Santé Connect, puis Autorisations des applis, puis Tercet.',
      },
      removal:
        'Elles quittent votre historique, votre charge et vos records sur tous vos téléphones. Une reconnexion ramène celles qui figurent encore dans les données de santé de ce téléphone.',
    },
    strava: {
      name: 'Strava',
      about: 'Se connecter avec Strava',
      hint: 'Powered by Strava. Tercet ne publie rien, et personne d’autre ne voit ce qu’il importe.',
      removal:
        'Elles quittent votre historique, votre charge et vos records sur tous vos téléphones. Elles restent sur Strava, et une reconnexion les ramène.',
    },
    disconnect: {
      title: 'Déconnecter Strava\u00a0?',
      plain: 'Tercet renonce à son accès à votre compte Strava.',
      question_one:
        'Tercet renonce à son accès. L’activité venue de Strava doit-elle rester dans Tercet\u00a0? Rien ne change sur Strava.',
      question_other:
        'Tercet renonce à son accès. Les {{count, number}} activités venues de Strava doivent-elles rester dans Tercet\u00a0? Rien ne change sur Strava.',
      confirm: 'Déconnecter',
      keep: 'Déconnecter et garder',
      remove: 'Déconnecter et retirer',
    },
    remove: {
      title: 'Retirer ce qui a été importé',
      question: '{{name}}\u00a0: retirer les activités\u00a0?',
      confirm: 'Retirer',
      done: 'Activités importées retirées',
    },
    importedBefore_one: '{{count, number}} d’un import précédent',
    importedBefore_other: '{{count, number}} d’imports précédents',
    lastRead: 'Dernière lecture le {{moment}}',
    neverRead: 'Pas encore lu',
  },
  refusals: {
    healthDenied: 'L’accès a été refusé. {{directions}}',
    healthEmpty: 'Vous en attendiez\u00a0? {{directions}}',
    healthUnasked: '{{name}} a besoin de votre autorisation sur ce téléphone.',
    healthOutdated:
      'Santé Connect est absent ou trop ancien. Installez-le, puis activez cette connexion.',
    healthUnavailable:
      '{{name}} n’existe pas sur cet appareil. Utilisez Strava ou importez des fichiers.',
    healthBusy: '{{name}} n’est pas lisible pour l’instant. Tercet reprendra tout seul.',
    stravaExpired:
      'L’accès de Tercet à Strava a pris fin. Reconnectez-le pour continuer à importer. Si vous y avez mis fin vous-même, choisissez si ce qui vient de Strava reste ici.',
    stravaScope:
      'Strava n’a pas été autorisé à partager vos activités. Reconnectez-le en laissant cochée la case de vos activités.',
    stravaTooSlow: 'L’autorisation de Strava a expiré. Veuillez recommencer la connexion.',
    stravaBusy: 'Strava limite les requêtes. Tercet réessaiera tout seul le {{moment}}.',
    stravaUnreachable: 'Strava est injoignable. Vérifiez votre connexion ou réessayez plus tard.',
    stravaFailing: 'Strava rencontre un problème. Tercet réessaiera tout seul.',
    stravaRejectsApp:
      'Strava refuse les requêtes de Tercet pour le moment. Le problème vient de nous, pas de votre compte.',
    healthHidden:
      '{{name}} montrait des entraînements et n’en montre plus aucun. L’accès a peut-être été retiré. {{directions}}',
    stravaPublicOnly:
      'Strava ne partage que vos activités publiques\u00a0: celles réservées à «\u00a0Vous uniquement\u00a0» manquent. Reconnectez-le en cochant la case des activités privées.',
    serverFailing:
      'Le serveur de Tercet rencontre un problème. Votre connexion fonctionne\u00a0: réessayez dans un moment.',
  },
};
