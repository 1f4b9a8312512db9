export { readRecovery as catchUp } from './index.js';
