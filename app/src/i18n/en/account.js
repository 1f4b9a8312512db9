export default {
  account: {
    title: 'Account',
    since: {
      apple: 'Signed in with Apple · member since {{month}}',
      google: 'Signed in with Google · member since {{month}}',
    },
    name: {
      label: 'Name',
      hint: 'What Tercet calls you. Nobody else sees it.',
      saved: 'Name saved',
    },
    photo: {
      add: 'Add photo',
      change: 'Change photo',
      remove: 'Remove photo',
      removed: 'Photo removed',
    },
    sync: {
      label: 'Backup',
      synced: 'Everything is backed up',
      unchecked: 'Checking your backup',
      outdated: '$t(refusals.appOutdated)',
      unsent_one: '{{count}} change to back up',
      unsent_other: '{{count}} changes to back up',
      refused_one: '{{count}} change isn’t backed up',
      refused_other: '{{count}} changes aren’t backed up',
      offline: 'You’re offline. Changes stay on this phone until you’re connected.',
      failing:
        'Syncing isn’t working just now. Changes stay on this phone, and Tercet keeps trying.',
      last: 'Last synced {{moment}}',
      now: 'Back up now',
      refusedRecords:
        'The server turned down changes to: {{topics}}. They’re safe on this phone, and Tercet tries again each time you open it.',
      accountFull:
        'Your account’s storage is full, so the server turned down changes to: {{topics}}. They’re safe on this phone. To make room, remove imported activities under Connections.',
      refusedImage:
        'The server turned down an image: it can’t be read, or your account’s image storage is full. Choose another photo, or delete your progress images.',
      topics: {
        training: 'your plan',
        activities: 'activities',
        zones: 'zones',
        settings: 'settings',
      },
    },
    data: 'Your data',
    export: {
      action: 'Export my data',
      detail: 'Plans, activities, tests and images in one JSON file',
      notBackedUp_one:
        'The file also holds {{count}} change that isn’t backed up, under “notBackedUp”.',
      notBackedUp_other:
        'The file also holds {{count}} changes that aren’t backed up, under “notBackedUp”.',
    },
    images: {
      action: 'Delete progress images',
      detail_one: '{{count}} image you shared is kept in your account',
      detail_other: '{{count}} images you shared are kept in your account',
      title_one: 'Delete the progress image?',
      title_other: 'Delete {{count}} progress images?',
      message: 'Copies that you saved or sent stay where they are.',
      deleted: 'Progress images deleted',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out before backing up?',
      unsent_one:
        'One change is only on this phone. It will be backed up when you sign in here again.',
      unsent_other:
        '{{count}} changes are only on this phone. They will be backed up when you sign in here again.',
      confirm: 'Sign out anyway',
    },
    delete: {
      action: 'Delete account',
      title: 'Delete your account?',
      message:
        'Your plans, activities, tests and images are erased from Tercet’s server and from your phones, and Strava is disconnected. This can’t be undone.\n\nA subscription doesn’t end by itself: cancel it in the App Store or Google Play.',
      confirm: 'Delete everything',
    },
    signedOut: {
      expired: 'You were signed out. Sign in again to carry on; nothing is lost.',
      deleted:
        'Your account and its data were deleted. If you subscribe to Premium, cancel it in the App Store or Google Play.',
    },
    rescue: {
      title: 'Repairing your training',
      message:
        'Tercet’s file on this phone was damaged. What could be read is saved, and the rest is coming from your backup.',
      label: 'Damaged file replaced',
      replaced:
        'Tercet’s file on this phone was damaged, so Tercet made a new one from it and from your backup.',
      whole: 'All that wasn’t backed up yet was rescued.',
      mayHaveLost:
        'Changes that weren’t backed up yet may be missing. Check your latest sessions and your connections.',
      dismiss: 'Got it',
    },
    rivals: {
      label: 'Which plan is yours?',
      archived:
        'You made these plans on different phones. Choose the one to follow. The other goes to the archive, and all your training stays.',
      kept: 'You made these plans on different phones. Choose the one to follow. The other stays among your plans.',
      begun_one: 'Begun {{date}} · {{count}} session done',
      begun_other: 'Begun {{date}} · {{count}} sessions done',
      follow: 'Follow {{name}}',
      followed: 'You’re following {{name}}',
    },
    restore: {
      title: 'Welcome back',
      message: 'Bringing your plans and activities to this phone.',
      stalled:
        'This has paused. Check your connection and free storage; it carries on where it stopped.',
    },
  },
  refusals: {
    notAnImage: 'Choose a JPEG, PNG, HEIC, WebP or GIF image.',
    imageDamaged: 'That image is damaged. Choose another one.',
    databaseDamaged:
      'Tercet’s file on this phone is damaged, so that wasn’t saved. Try again once Tercet has replaced the file.',
    appOutdated: 'Update Tercet to go on syncing. Your changes are safe on this phone.',
    imageTooLarge: 'That image is over 5 MB. Choose a smaller one.',
  },
};
