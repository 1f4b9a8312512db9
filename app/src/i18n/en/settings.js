export default {
  settings: {
    title: 'Settings',
    notifications: 'Notifications',
    sessionReminders: {
      title: 'Session reminders',
      detail: 'On training days, until you’re done',
    },
    reminderTime: 'Reminder time',
    progressNotifications: {
      title: 'Progress updates',
      detail: 'Records, weekly recaps, plan changes',
    },
    denied: {
      title: 'Notifications are off',
      message: 'To get reminders, allow notifications for Tercet in your phone’s settings.',
    },
    late: {
      title: 'Reminders may come late',
      message:
        'Android can hold them back for an hour. Allow “Alarms & reminders” to get yours at {{time}} sharp.',
    },
    openSettings: 'Open phone settings',
    display: 'Display',
    displayHint:
      'Light and dark follow your phone. For today’s session at a glance, add Tercet’s widget to your home screen.',
    units: 'Units',
    metric: {
      title: 'Metric',
      detail: 'Kilometres and metres',
    },
    imperial: {
      title: 'Imperial',
      detail: 'Miles, yards and feet',
    },
    language: 'Language',
    languageName: 'English',
    automatic: {
      title: 'Automatic',
      detail: 'Same as your phone',
    },
    subscription: 'Subscription',
    tiers: {
      free: 'Free',
      trial: 'Premium trial',
      premium: 'Premium',
    },
    pages: {
      support: 'Help and contact',
      privacy: 'Privacy policy',
      terms: 'Terms of use',
    },
    version: 'Tercet {{version}}',
  },
  reminderOffer: {
    label: 'Reminders',
    message: 'Get your session at {{time}} on training days, and hear when you set a record.',
    accept: 'Remind me',
    decline: 'Not now',
    declined: 'You can turn reminders on in Settings.',
  },
  notifications: {
    session: 'Today: {{titles}}',
    week: 'Your week in training',
    fullWeek: 'Every session done this week',
    weekFigures_one: '{{done}} of {{count}} session, {{time}} in all.',
    weekFigures_other: '{{done}} of {{count}} sessions, {{time}} in all.',
    record_one: 'New personal record',
    record_other: '{{count}} new personal records',
    recordFigures: '{{name}}: {{now}} (was {{before}})',
    weekTime: '{{time}} of training in all.',
  },
  widget: {
    name: 'Tercet',
    today: 'Today',
    todayAndMore: 'Today · +{{more}} more',
    thisWeek: 'this week',
    weekSpoken: '{{done}} of {{planned}} done this week, {{time}} in all',
    rest: {
      title: 'Rest day',
      detail: 'Time to recover',
    },
    timeOff: {
      title: 'Time off',
      detail: 'Your plan will wait',
    },
    raceDay: 'Race day',
    noPlan: {
      title: 'Create a plan',
      detail: 'Pick a race, and today’s session shows here.',
    },
    signedOut: {
      title: 'Sign in',
      detail: 'Today’s session will show here.',
    },
    outOfDate: {
      title: 'Open Tercet',
      detail: 'Bring your plan up to date.',
    },
    free: {
      title: 'No session',
      detail: 'Nothing is planned today',
    },
  },
  crash: {
    title: 'Something went wrong',
    message: 'That screen couldn’t be shown. Your plan and activities are safe.',
    restart: 'Back to Tercet',
  },
};
