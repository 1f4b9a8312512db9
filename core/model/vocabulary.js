export const TRIATHLON_TYPES = ['sprint', 'olympic', 'half', 'ironman'];
export const ENDURANCE_SPORTS = ['swim', 'bike', 'run'];
export const TRIATHLON_PARTS = ['swim', 't1', 'bike', 't2', 'run'];
export const PLAN_TYPES = [...TRIATHLON_TYPES, 'run', 'bike', 'swim'];
export const SESSION_SPORTS = [...ENDURANCE_SPORTS, 'brick', 'strength'];
export const ACTIVITY_SPORTS = [...ENDURANCE_SPORTS, 'strength', 'other'];
export const LEVELS = ['beginner', 'intermediate', 'advanced'];
export const COURSES = ['flat', 'rolling', 'hilly'];
export const PHASES = ['base', 'build', 'peak', 'taper'];
export const INTENSITIES = ['easy', 'moderate', 'hard'];
export const FEELS = ['easy', 'right', 'tooHard', 'pain'];
export const ZONES = ['Z1', 'Z2', 'Z3', 'Z4', 'Z5', 'Z6'];
export const ZONE_KINDS = ['hr', 'pace', 'power', 'swim'];
export const TEST_TYPES = ['ftp20', 'lthr', 'threshold_pace', 'css'];
export const PROVIDERS = ['strava', 'health', 'file', 'manual'];
export const LANGUAGES = ['en', 'fr', 'de'];
export const UNITS = ['metric', 'imperial'];
export const RECORD_METRICS = [
  'fastest5k',
  'fastest10k',
  'longestRide',
  'best20minPower',
  'fastest400swim',
];

export const LONGEST_NOTE = 2000;

export const YARD_M = 0.9144;
export const FOOT_M = 0.3048;
export const MILE_M = 1609.344;
export const POUND_KG = 0.45359237;

export const POOL_LENGTHS_M = { '25m': 25, '50m': 50, '25yd': 25 * YARD_M };

export const RACE_DISTANCES_M = {
  run: [5000, 10000, 21097, 42195],
  bike: [40000, 100000, 160000],
  swim: [750, 1500, 3800, 5000],
};

const TRIATHLON_LEGS_M = {
  sprint: { swim: 750, bike: 20000, run: 5000 },
  olympic: { swim: 1500, bike: 40000, run: 10000 },
  half: { swim: 1900, bike: 90000, run: 21097 },
  ironman: { swim: 3800, bike: 180000, run: 42195 },
};

export const isTriathlon = type => TRIATHLON_TYPES.includes(type);

/** The distance of each sport in a race, in race order. */
export const raceLegsM = ({ type, raceDistanceM }) =>
  TRIATHLON_LEGS_M[type] ?? { [type]: raceDistanceM };

export const sportsOfPlan = ({ type }) => (isTriathlon(type) ? ENDURANCE_SPORTS : [type]);
export const sportsOfSession = ({ sport }) => (sport === 'brick' ? ['bike', 'run'] : [sport]);

export const shareASport = (a, b) =>
  sportsOfSession(a).some(sport => sportsOfSession(b).includes(sport));

export const isRaceDay = ({ raceDate, noRace }, date) => date === raceDate && !noRace;
