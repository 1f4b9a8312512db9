const at = '2027-01-04T07:00:00.000Z';
const date = '2027-01-04';

const session = {
  planId: 'plan',
  date,
  order: 0,
  sport: 'run',
  title: 'easyRun',
  intensity: 'easy',
  plannedDurationS: 1800,
  plannedTss: 25,
  blocks: [{ repeat: 1, durationS: 1800, zone: 'Z2', part: 'main' }],
};

const SAMPLES = {
  profile: { units: 'metric' },
  avatar: { mediaId: '0b9f3c52-7d0e-4b55-9d5c-2f6f1c1f6a11' },
  reminders: { dailyTime: '07:00', sessionReminders: true, progressNotifications: true },
  plan: {
    type: 'run',
    raceDate: '2027-04-25',
    raceDistanceM: 10_000,
    level: 'beginner',
    weeklyHours: 3,
    sessionsPerWeek: 3,
    restDay: 1,
    sportDays: { run: [2, 4, 6] },
    startDate: date,
    status: 'active',
    createdAt: at,
  },
  phase: { planId: 'plan', name: 'base', startDate: date, endDate: '2027-02-14' },
  session,
  mark: { session: { id: 'session', ...session }, status: 'done' },
  day: {
    id: date,
    planId: 'plan',
    sessions: [{ id: 'session', ...session }],
    doneCount: 0,
    seenOn: date,
    storedOn: '2027-01-05',
  },
  following: { planId: 'plan', startDate: date },
  adaptation: {
    planId: 'plan',
    weekStart: date,
    factor: 0.9,
    doneS: 600,
    plannedS: 3600,
    days: 14,
    date,
  },
  timeOff: { reason: 'illness', startDate: date, endDate: null, blockedSports: ['run'] },
  planChange: { planId: 'plan', at, date, reason: 'schedule', figures: {} },
  changeReply: { seen: true, keepOriginal: false },
  ownWeek: { id: date, minutes: [null, 0, 30, 60, 90, 0, null], poolDays: [2], kept: [] },
  raceResult: { finishS: 3120, partsS: {} },
  calendarExport: { events: [{ id: 'plan-race', date }] },
  test: { type: 'ftp20', date, values: { avgPower20: 250 }, createdAt: at },
  declinedOffer: { id: 'ftp20', date, threshold: 250 },
  customZones: { id: 'hr', bounds: [130, 140, 150, 160, 170], updatedAt: at },
  source: {
    provider: 'health',
    externalId: 'workout',
    device: 'Watch',
    sport: 'run',
    startAt: at,
    localDate: date,
    durationS: 2700,
    elapsedS: 2760,
    distanceM: 8250.5,
    elevationM: 64,
    avgHr: 148,
  },
  sourceDetail: { calories: 540, bests: { fastest5k: 1580 }, hasCurve: true },
  sourceCurve: { speedSeries: [{ t: 0, v: 3.05 }] },
  sourceDecision: { deleted: true },
};

/** A valid record of any kind. Its id is the kind's name unless `fields` gives another. */
export const sampleRecord = (kind, fields) => ({ id: kind, ...SAMPLES[kind], ...fields });

export const sampleReplan = (raceName, sessionIds) => ({
  replan: 'plan',
  put: {
    session: sessionIds.map(id => sampleRecord('session', { id })),
    phase: [sampleRecord('phase', { id: raceName })],
    plan: [sampleRecord('plan', { raceName })],
  },
});

export const SAMPLE_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4ulAOAARDAbWtTjxDAAAAAElFTkSuQmCC',
  'base64',
);
