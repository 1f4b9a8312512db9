export default {
  progress: {
    title: 'Progress',
    views: { overview: 'Overview', analyses: 'Analyses' },
    emptyTitle: 'Your progress starts here',
    emptyMessage: 'Follow a plan or bring in your workouts to see your load, totals and records.',
    connect: 'Import workouts',
    explain: 'Explain: {{title}}',
    today: 'Today',
    thisWeek: 'This week',
    period: 'Period',
    periods: { week: 'Week', month: 'Month', year: 'Year', all: 'All time' },
    load: {
      title: 'Weekly load',
      chart: 'Load by week, against the plan',
      unit: 'load',
      ofPlanned: 'of {{planned}} planned',
      ahead: 'planned',
      firstWeek: 'The bars fill with colour as you finish sessions and import workouts.',
    },
    consistency: {
      title: 'Consistency',
      window: 'Last 28 days',
      tally: '{{done}} done · {{missed}} missed',
      verdicts: {
        none: 'It starts with your first session.',
        high: 'You are keeping to your plan.',
        fair: 'Most sessions are getting done.',
        low: 'Busy weeks? Fewer sessions may fit better.',
      },
      breakdown: 'Consistency by week and sport',
      chart: 'Sessions done by week',
      bySport: 'Last 12 weeks',
    },
    totals: {
      title: 'Totals',
      time: 'Time',
      count: 'Workouts',
      workouts_one: '{{count, number}} workout',
      workouts_other: '{{count, number}} workouts',
    },
    records: {
      title: 'Personal records',
      one: 'Personal record',
      none: 'Import or add workouts, and your fastest 5K, 10K and 400 m swim, your longest ride and your best 20-minute power appear here.',
      unset: 'No record yet',
      history: 'How it fell',
      first: 'First',
      open: 'Open activity',
    },
    fitness: {
      title: 'Fitness, fatigue and form',
      chart: 'Fitness and fatigue by day',
      formChart: 'Form by day',
      spans: { quarter: 'Last 3 months', year: 'Last 12 months' },
    },
    formStates: {
      rested: 'Very rested',
      fresh: 'Fresh',
      balanced: 'Balanced',
      productive: 'Productive',
      overloaded: 'Overloaded',
    },
    raceDay: {
      title: 'Race-day forecast',
      hint: 'What you bring to the start line if you do every planned session.',
    },
    trend: {
      title: 'Load trend',
      chart: 'Load of the last seven days, by day',
      unit: 'in 7 days',
      load: '7-day load',
      usualLoad: 'Your usual week',
      states: {
        early: 'First week',
        easing: 'Easing',
        steady: 'Steady',
        building: 'Building',
        spike: 'Sharp rise',
      },
      firstDay: 'The line begins tomorrow, and the trend shows after a week.',
    },
    intensity: {
      title: 'Easy, moderate and hard',
      chart: 'Hours by week and intensity',
      unit: 'easy',
      overall:
        'Since {{date}}, {{share}} of your time was easy. Most endurance athletes do well near 80%.',
      none: 'The bars fill as you swim, ride and run.',
    },
    peaks: {
      title: 'Best power and pace',
      sport: 'Sport',
      power: 'Best power for {{duration}}',
      pace: 'Best pace for {{duration}}',
      recent: 'Last 6 weeks',
      year: 'Last 12 months',
      open: 'Open the best: {{date}}',
      none: 'Import a recorded run or swim, or a ride with power, to see what you can hold for how long.',
    },
    preview: {
      title: 'Will you be ready on race day?',
      fitness: {
        title: 'Fitness, fatigue and form',
        detail: 'See each day whether to push or recover.',
      },
      raceDay: {
        title: 'Race-day forecast',
        detail: 'Where your plan takes you by the start line.',
      },
      trend: { title: 'Load trend', detail: 'Spot a week that is far above your usual.' },
      consistency: {
        title: 'Consistency by week and sport',
        detail: 'Find out which sessions tend to slip.',
      },
      recovery: {
        title: 'Recovery trend',
        detail: 'HRV, resting heart rate and sleep over twelve weeks.',
      },
      intensity: {
        title: 'Easy, moderate and hard',
        detail: 'Check that your easy days are easy.',
      },
      peaks: { title: 'Best power and pace', detail: 'What you can hold, from a sprint to hours.' },
      unlock: 'Unlock with Premium',
    },
    share: {
      title: 'Share progress',
      action: 'Share image',
      brand: 'Tercet',
      goal: 'Next up: {{race}}',
      look: 'Style',
      looks: { cobalt: 'Cobalt', night: 'Night', paper: 'Paper' },
    },
    glossary: {
      intensity: {
        title: 'Intensity',
        text: 'Easy is zones 1 and 2, moderate is zone 3, and hard is zone 4 and above. Keeping most of your time easy lets the hard sessions be really hard. A thick middle often means that easy days are too fast.',
      },
      intensitySource: {
        title: 'What counts',
        text: 'Each recording counts minute by minute, by power, pace or heart rate and the zones of its day. A workout without one counts at its average, and a session marked Done as it was planned.',
      },
      peaks: {
        title: 'Best by duration',
        text: 'The highest average that you held for each length of time, within any workout. The clock runs on through pauses. Where the two lines meet, your best of the year is a recent one. Tap or drag to read another duration.',
      },
      hrv: {
        title: 'Heart rate variability (HRV)',
        text: 'How much the time between heartbeats varies at night. Single nights jump about, so the line is the average of seven. A dip below your own usual range can mean hard training, stress or a coming cold.',
      },
      restingHr: {
        title: 'Resting heart rate',
        text: 'Five beats above your usual counts as a sign. Your usual is the month before the last seven days.',
      },
      sleep: {
        title: 'Sleep',
        text: 'Two hours under your usual counts as a sign. One sign alone says little; with two, Tercet offers an easier day.',
      },
      load: {
        title: 'Load',
        text: 'One number for how long and how hard you trained. An hour at your threshold scores 100, an easy hour about 50. It comes from power, heart rate or pace, or from the plan when you only mark a session Done.',
      },
      weekBars: {
        title: 'The bars',
        text: 'Each is a week from Monday to Sunday. Grey is what the plan asks for, and your sports fill it in. Once you pass the plan, a line marks where it was. Tap or drag to read another week.',
      },
      consistency: {
        title: 'Consistency',
        text: 'The sessions you did, as a share of those done or missed. A session that you skip on purpose, or that falls in time off, doesn’t count against you. Anything above 80% is very good.',
      },
      totals: {
        title: 'What counts',
        text: 'Every swim, ride, run and strength workout of this calendar week, month or year. A session marked Done adds its time until a recording replaces it; only recordings and manual entries add distance.',
      },
      records: {
        title: 'Best efforts',
        text: 'A record is your best stretch within any workout, so a fast 5K counts inside a longer run. The clock keeps running through pauses, as in a race. Tap a record to see how it fell.',
      },
      fitness: {
        title: 'Fitness',
        text: 'Your average daily load over about six weeks. It builds slowly and fades slowly. Until Tercet has seen that much, it leans on the weekly hours you gave.',
      },
      fatigue: {
        title: 'Fatigue',
        text: 'Your average daily load over about a week. It jumps after a big day and drops with a few easy ones.',
      },
      form: {
        title: 'Form',
        text: 'Fitness minus fatigue. From −10 to −30, the blue band, you are training productively; lower than that, rest. From +5 to +25, the green band, you are fresh enough to race.',
      },
      forecast: {
        title: 'Forecast',
        text: 'Today’s fitness and fatigue, carried through every session left in your plan: the dashed line in the chart. It changes whenever your training or your plan does.',
      },
      trend: {
        title: 'Trend',
        text: 'The load of your last seven days, beside your usual week over about six weeks. A little above usual builds fitness. Half as much again is a sharp rise: follow it with easier days.',
      },
    },
  },
};
