export { lastDateIn, RECOVERY_KINDS, recoveryLog, renewedLog } from './readings.js';
export { RECOVERY_HISTORY_DAYS, recoveryOn, recoveryTrend } from './signs.js';
