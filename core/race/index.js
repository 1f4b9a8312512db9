export { parseBodyWeight, WEIGHT_UNITS } from './bodyWeight.js';
export { raceChecklist } from './checklist.js';
export { recentTrainingStart } from './endurance.js';
export { raceFoodToPractise, raceFuelling } from './fuelling.js';
export { raceOfSession, racePacing } from './pacing.js';
export { forecastOn, predictRace, raceCheckpoints } from './prediction.js';
export { againstForecast, racePartsOf, readResult, recordedResult } from './result.js';
export { judgeTargetTime, parseTargetTime } from './targetTime.js';
