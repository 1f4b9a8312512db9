export default {
  account: {
    title: 'Compte',
    since: {
      apple: 'Connexion avec Apple · membre depuis {{month}}',
      google: 'Connexion avec Google · membre depuis {{month}}',
    },
    name: {
      label: 'Nom',
      hint: 'Tercet vous appelle ainsi. Personne d’autre ne le voit.',
      saved: 'Nom enregistré',
    },
    photo: {
      add: 'Ajouter une photo',
      change: 'Changer de photo',
      remove: 'Retirer la photo',
      removed: 'Photo retirée',
    },
    sync: {
      label: 'Sauvegarde',
      synced: 'Tout est sauvegardé',
      unchecked: 'Vérification de votre sauvegarde',
      outdated: '$t(refusals.appOutdated)',
      unsent_one: '{{count}} modification à sauvegarder',
      unsent_other: '{{count}} modifications à sauvegarder',
      refused_one: '{{count}} modification non sauvegardée',
      refused_other: '{{count}} modifications non sauvegardées',
      offline:
        'Vous êtes hors ligne. Les modifications restent sur ce téléphone jusqu’au retour de la connexion.',
      failing:
        'La synchronisation échoue pour le moment. Les modifications restent sur ce téléphone et Tercet réessaie.',
      last: 'Dernière synchronisation\u00a0: {{moment}}',
      now: 'Sauvegarder maintenant',
      refusedRecords:
        'Le serveur a refusé des modifications\u00a0: {{topics}}. Elles restent sur ce téléphone et Tercet réessaie à chaque ouverture.',
      accountFull:
        'L’espace de votre compte est plein et le serveur a refusé des modifications\u00a0: {{topics}}. Elles restent sur ce téléphone. Pour faire de la place, retirez des activités importées dans Connexions.',
      refusedImage:
        'Le serveur a refusé une image\u00a0: elle est illisible ou l’espace de votre compte est plein. Choisissez une autre photo ou supprimez vos images de progression.',
      topics: {
        training: 'votre plan',
        activities: 'activités',
        zones: 'zones',
        settings: 'réglages',
      },
    },
    data: 'Vos données',
    export: {
      action: 'Exporter mes données',
      detail: 'Plans, activités, tests et images dans un fichier JSON',
      notBackedUp_one:
        'Le fichier contient aussi {{count}} modification non sauvegardée, sous « notBackedUp ».',
      notBackedUp_other:
        'Le fichier contient aussi {{count}} modifications non sauvegardées, sous « notBackedUp ».',
    },
    images: {
      action: 'Supprimer les images de progression',
      detail_one: '{{count}} image partagée est conservée dans votre compte',
      detail_other: '{{count}} images partagées sont conservées dans votre compte',
      title_one: 'Supprimer l’image de progression\u00a0?',
      title_other: 'Supprimer {{count}} images de progression\u00a0?',
      message: 'Les copies enregistrées ou envoyées restent où elles sont.',
      deleted: 'Images de progression supprimées',
    },
    signOut: {
      action: 'Se déconnecter',
      title: 'Se déconnecter avant la sauvegarde\u00a0?',
      unsent_one:
        'Une modification n’existe que sur ce téléphone. Elle sera sauvegardée à votre prochaine connexion ici.',
      unsent_other:
        '{{count}} modifications n’existent que sur ce téléphone. Elles seront sauvegardées à votre prochaine connexion ici.',
      confirm: 'Se déconnecter quand même',
    },
    delete: {
      action: 'Supprimer le compte',
      title: 'Supprimer votre compte\u00a0?',
      message:
        'Vos plans, activités, tests et images seront effacés du serveur de Tercet et de vos téléphones, et Strava sera déconnecté. C’est irréversible.\n\nUn abonnement ne s’arrête pas tout seul\u00a0: résiliez-le dans l’App Store ou sur Google Play.',
      confirm: 'Tout supprimer',
    },
    signedOut: {
      expired: 'Votre session a pris fin. Reconnectez-vous pour continuer\u00a0; rien n’est perdu.',
      deleted:
        'Votre compte et ses données ont été supprimés. Si vous avez un abonnement Premium, résiliez-le dans l’App Store ou sur Google Play.',
    },
    rescue: {
      title: 'Réparation de vos données',
      message:
        'Le fichier de Tercet sur ce téléphone était endommagé. Ce qui était lisible est conservé, et le reste arrive de votre sauvegarde.',
      label: 'Fichier endommagé remplacé',
      replaced:
        'Le fichier de Tercet sur ce téléphone était endommagé. Tercet en a créé un nouveau à partir de celui-ci et de votre sauvegarde.',
      whole: 'Tout ce qui n’était pas encore sauvegardé a pu être récupéré.',
      mayHaveLost:
        'Des modifications pas encore sauvegardées peuvent manquer. Vérifiez vos dernières séances et vos connexions.',
      dismiss: 'Compris',
    },
    rivals: {
      label: 'Quel plan suivre ?',
      archived:
        'Vous avez créé ces plans sur des téléphones différents. Choisissez celui à suivre. L’autre sera archivé, et tout votre entraînement est conservé.',
      kept: 'Vous avez créé ces plans sur des téléphones différents. Choisissez celui à suivre. L’autre reste dans vos plans.',
      begun_one: 'Commencé le {{date}} · {{count}} séance faite',
      begun_other: 'Commencé le {{date}} · {{count}} séances faites',
      follow: 'Suivre {{name}}',
      followed: 'Vous suivez {{name}}',
    },
    restore: {
      title: 'Bon retour',
      message: 'Vos plans et activités arrivent sur ce téléphone.',
      stalled:
        'Le transfert est en pause. Vérifiez votre connexion et l’espace libre\u00a0; il reprendra là où il s’est arrêté.',
    },
  },
  refusals: {
    notAnImage: 'Choisissez une image JPEG, PNG, HEIC, WebP ou GIF.',
    imageDamaged: 'Cette image est endommagée. Choisissez-en une autre.',
    databaseDamaged:
      'Le fichier de Tercet sur ce téléphone est endommagé, et rien n’a été enregistré. Réessayez quand Tercet l’aura remplacé.',
    appOutdated:
      'Mettez Tercet à jour pour continuer à synchroniser. Vos modifications restent sur ce téléphone.',
    imageTooLarge: 'Cette image dépasse 5\u00a0Mo. Choisissez-en une plus petite.',
  },
};
