export default {
  connections: {
    title: 'Connections',
    syncNow: 'Sync now',
    sync: {
      unconnected: {
        title: 'Train, and Tercet keeps the log',
        message: 'Connect one or both. Each workout arrives once and ticks off its session.',
      },
      synced: { title: 'Last synced {{moment}}' },
      unsynced: { title: 'Not synced yet', message: 'Your latest weeks come first.' },
      offline: {
        title: 'Offline, last synced {{moment}}',
        message: 'Everything on this phone still works. The rest syncs when you’re back online.',
      },
      offlineUnsynced: {
        title: 'Offline, not synced yet',
        message: 'Health data can be read offline. Strava waits until you’re back online.',
      },
    },
    status: { connected: 'Connected', syncing: 'Syncing', expired: 'Expired', error: 'Error' },
    imported_one: '{{count, number}} activity',
    imported_other: '{{count, number}} activities',
    history: {
      title: 'Importing your history',
      detail: 'You can leave this screen. It picks up where it stopped.',
    },
    details: {
      title: 'Curves and records: {{done, number}} of {{total, number}}',
      running: 'Newest first. An activity that you open loads at once.',
      paused:
        'Strava sets the pace: continues {{moment}}. An activity that you open loads at once.',
    },
    stalled: {
      title: 'Workouts have stopped arriving',
      detail: 'A connection needs your attention.',
    },
    keepOrRemove: 'Keep or remove activities',
    remedies: { reconnect: 'Reconnect', settings: 'Open settings', install: 'Get Health Connect' },
    disclosure: {
      title: 'Connect {{name}}',
      reads: {
        title: 'Tercet reads your workouts',
        detail:
          'With their distance, speed, heart rate, power, altitude, laps and calories. It never keeps where you were.',
      },
      background: {
        title: 'Also in the background',
        detail: 'While the app is closed, they tick off sessions and adapt your plan.',
      },
      backup: {
        title: 'They are backed up',
        detail: 'In your account on Tercet’s server, and shown only to you.',
      },
      recovery: {
        title: 'Recovery is asked for separately',
        detail:
          'Heart rate variability, resting heart rate and sleep stay on this phone, and are never backed up.',
      },
      confirm: 'Continue',
    },
    health: {
      name: { ios: 'Apple Health', android: 'Health Connect' },
      about: 'Workouts from your watch and apps',
      hint: 'Tercet only reads workouts, and never keeps where you were.',
      empty: 'No workouts found on this phone',
      directions: {
        ios: 'Allow Tercet to read your workouts in Health’s settings: tap your picture, then Apps, then Tercet.',
        android:
          'Allow Tercet to read your exercise in the system settings: Health Connect, then App permissions, then Tercet.',
      },
      removal:
        'They leave your history, load and records on every phone. Connecting again brings back those that this phone’s health data still holds.',
    },
    strava: {
      name: 'Strava',
      about: 'Connect with Strava',
      hint: 'Powered by Strava. Tercet never posts, and only you see what it imports.',
      removal:
        'They leave your history, load and records on every phone. They stay on Strava, and connecting again brings them back.',
    },
    disconnect: {
      title: 'Disconnect Strava?',
      plain: 'Tercet gives up its access to your Strava account.',
      question_one:
        'Tercet gives up its access. Should the activity that came from Strava stay in Tercet? Nothing changes on Strava.',
      question_other:
        'Tercet gives up its access. Should the {{count, number}} activities that came from Strava stay in Tercet? Nothing changes on Strava.',
      confirm: 'Disconnect',
      keep: 'Disconnect and keep',
      remove: 'Disconnect and remove',
    },
    remove: {
      title: 'Remove what was imported',
      question: 'Remove the activities from {{name}}?',
      confirm: 'Remove',
      done: 'Imported activities removed',
    },
    importedBefore_one: '{{count, number}} from an earlier import',
    importedBefore_other: '{{count, number}} from earlier imports',
    lastRead: 'Last read {{moment}}',
    neverRead: 'Not read yet',
  },
  refusals: {
    healthDenied: 'Access was denied. {{directions}}',
    healthEmpty: 'Expected some? {{directions}}',
    healthUnasked: '{{name}} needs your permission on this phone.',
    healthOutdated: 'Health Connect is missing or out of date. Install it, then switch this on.',
    healthUnavailable: 'This device has no {{name}}. You can use Strava or import files instead.',
    healthBusy: '{{name}} can’t be read just now. Tercet will carry on by itself.',
    stravaExpired:
      'Tercet’s access to Strava has ended. Reconnect to go on importing. If you ended it yourself, choose whether what came from Strava stays here.',
    stravaScope:
      'Strava wasn’t allowed to share your activities. Reconnect, and leave the box for your activities ticked.',
    stravaTooSlow: 'Strava’s approval ran out. Please connect again.',
    stravaBusy: 'Strava is limiting requests. Tercet tries again by itself: {{moment}}.',
    stravaUnreachable: 'Strava can’t be reached. Check your connection, or try again later.',
    stravaFailing: 'Strava is having trouble. Tercet will try again by itself.',
    stravaRejectsApp:
      'Strava isn’t accepting requests from Tercet at the moment. The fault is ours, and your account is fine.',
    healthHidden:
      '{{name}} showed workouts before, and now shows none. Access may have been switched off. {{directions}}',
    stravaPublicOnly:
      'Strava shares only your public activities, so those set to “Only you” are left out. Reconnect, and tick the box for private activities.',
    serverFailing:
      'Tercet’s server is having trouble. Your connection is fine, so try again in a little while.',
  },
};
